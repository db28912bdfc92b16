import type { Account } from '../accounts';
import { groupByKey, indexById } from '../collections';
import { findKeywordSeedKey } from './keywords';
import { isCashWithdrawal, type Merchant } from './merchants';

/** Enough to outvote an exception, and few enough to follow a change of habit after three entries. */
export const RECENT_CHOICE_COUNT = 5;

/** The colon keeps it apart from every merchant key. */
const CASH_WITHDRAWAL_KEY = ':cash';

export interface Suggestion {
  accountId: number;
  source: 'history' | 'keyword';
  /** The user's recent entries for this merchant went to several accounts. */
  isContested: boolean;
}

/** Ids of the accounts that recent entries went to, newest first. */
export interface PastChoices {
  moneyInAccountIds: readonly number[];
  moneyOutAccountIds: readonly number[];
}

export interface ChoiceHistory {
  byKey: ReadonlyMap<string, PastChoices>;
  /** The choices for every merchant whose key starts with the stem. */
  byStem: ReadonlyMap<string, PastChoices>;
}

export interface SuggestionSubject {
  description: string;
  merchant: Merchant | null;
  isMoneyIn: boolean;
  /** The accounts that the entries come from, which cannot also be their other side. */
  sourceAccountIds: readonly number[];
}

/** The key that past choices are filed under. Cheques have none: one says nothing of the next. */
export function getChoiceKey(description: string, merchant: Merchant | null): string | null {
  return merchant?.key ?? (isCashWithdrawal(description) ? CASH_WITHDRAWAL_KEY : null);
}

/** Suggests from past choices for the merchant, then for its other branches, then from keywords. */
export function createSuggester(
  accounts: readonly Account[],
  history: ChoiceHistory,
): (subject: SuggestionSubject) => Suggestion | null {
  const usableAccounts = accounts.filter((account) => !account.isArchived && !account.role);
  const accountsById = indexById(usableAccounts);
  const accountIdsBySeedKey = new Map(usableAccounts.map(({ seedKey, id }) => [seedKey, id]));

  /** A refund or a repayment goes where the payment went, but a payment is never income. */
  function isReversible(accountId: number): boolean {
    return accountsById.get(accountId)?.type !== 'income';
  }

  return ({ description, merchant, isMoneyIn, sourceAccountIds }) => {
    const isUsable = (id: number): boolean =>
      accountsById.has(id) && !sourceAccountIds.includes(id);
    const suggestFromHistory = (choices: PastChoices | undefined): Suggestion | null => {
      if (!choices) return null;
      const sameIds = isMoneyIn ? choices.moneyInAccountIds : choices.moneyOutAccountIds;
      const oppositeIds = isMoneyIn ? choices.moneyOutAccountIds : choices.moneyInAccountIds;
      return (
        suggestMostFrequentAccount(sameIds.filter(isUsable)) ??
        suggestMostFrequentAccount(oppositeIds.filter(isUsable).filter(isReversible))
      );
    };
    const suggestFromKeywords = (): Suggestion | null => {
      const seedKey = findKeywordSeedKey(description, isMoneyIn);
      const accountId = seedKey && accountIdsBySeedKey.get(seedKey);
      if (!accountId || !isUsable(accountId)) return null;
      return { accountId, source: 'keyword', isContested: false };
    };

    return (
      suggestFromHistory(history.byKey.get(getChoiceKey(description, merchant) ?? '')) ??
      suggestFromHistory(history.byStem.get(merchant?.stem ?? '')) ??
      suggestFromKeywords()
    );
  };
}

/** The most frequent of `accountIds`, and the most recent in a tie. */
function suggestMostFrequentAccount(accountIds: readonly number[]): Suggestion | null {
  const votes = [...groupByKey(accountIds, (accountId) => accountId)];
  const mostVoteCount = Math.max(...votes.map(([, ids]) => ids.length));
  const winner = votes.find(([, ids]) => ids.length === mostVoteCount);
  return winner ? { accountId: winner[0], source: 'history', isContested: votes.length > 1 } : null;
}
