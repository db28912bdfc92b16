import { isBalanceSheetType, type Account } from '../accounts';
import { groupByKey, indexById } from '../collections';
import { sumCents } from '../money';
import { hasLoanKeyword } from './keywords';
import { getMerchantName, type Merchant } from './merchants';
import type { Suggestion, SuggestionSubject } from './suggestions';
import {
  buildTransferPair,
  getTransferPairKey,
  pairOppositeSides,
  type TransferPair,
  type TransferSide,
} from './transfers';

/** An entry with a line on the suspense account. `accountId` is the account that it comes from. */
export interface UnclassifiedEntry extends TransferSide {
  description: string;
  lineCount: number;
}

export interface MerchantEntry extends UnclassifiedEntry {
  merchant: Merchant | null;
}

/** One merchant's entries in one direction, or a single entry whose label names nobody. */
export interface MerchantGroup {
  kind: 'group';
  key: string;
  name: string;
  /** Newest first. */
  entries: MerchantEntry[];
  amountCents: number;
  sourceAccountIds: number[];
  suggestion: Suggestion | null;
  /** Null when no rule could tell these entries from other merchants'. */
  rulePattern: string | null;
  isRememberedByDefault: boolean;
  /** These debits read like instalments, yet match no recorded loan and have no suggestion. */
  isPossibleLoan: boolean;
}

export interface TransferProposal extends TransferPair {
  kind: 'transfer';
  key: string;
  outgoing: MerchantEntry;
  incoming: MerchantEntry;
  amountCents: number;
  /** A side also looks like income or spending, so "Accept all" leaves the proposal alone. */
  isDoubtful: boolean;
}

export type ClassifyItem = MerchantGroup | TransferProposal;

export interface ClassifyQueue {
  /** The unclassified entries of unlocked years. */
  entryCount: number;
  lockedEntryCount: number;
  /** The accounts that the entries come from, most entries first. */
  sources: { accountId: number; entryCount: number }[];
  /** The entries that match a loan instalment. They are in no item. */
  instalmentEntryIds: number[];
  items: ClassifyItem[];
}

type Suggester = (subject: SuggestionSubject) => Suggestion | null;

/** Transfer proposals and merchant groups, the largest amount first. */
export function buildClassifyItems(
  entries: readonly MerchantEntry[],
  accounts: readonly Account[],
  declinedPairs: readonly TransferPair[],
  suggest: Suggester,
): ClassifyItem[] {
  const proposals = proposeTransfers(entries, indexById(accounts), declinedPairs, suggest);
  const pairedEntryIds = new Set(
    proposals.flatMap(({ outgoingEntryId, incomingEntryId }) => [outgoingEntryId, incomingEntryId]),
  );
  const otherEntries = entries.filter(({ entryId }) => !pairedEntryIds.has(entryId));
  const items: ClassifyItem[] = [...proposals, ...groupByMerchant(otherEntries, suggest)];
  return items.sort((first, second) => Math.abs(second.amountCents) - Math.abs(first.amountCents));
}

function proposeTransfers(
  entries: readonly MerchantEntry[],
  accountsById: ReadonlyMap<number, Account>,
  declinedPairs: readonly TransferPair[],
  suggest: Suggester,
): TransferProposal[] {
  const isOwnAccount = (accountId: number): boolean => {
    const account = accountsById.get(accountId);
    return account?.role === null && isBalanceSheetType(account.type);
  };
  const hasCategorySuggestion = (entry: MerchantEntry): boolean => {
    const suggestion = suggest(buildSubject(entry, [entry.accountId]));
    return suggestion !== null && !isOwnAccount(suggestion.accountId);
  };
  const declinedKeys = new Set(declinedPairs.map(getTransferPairKey));
  const sides = entries.filter((entry) => entry.lineCount === 2 && isOwnAccount(entry.accountId));

  return pairOppositeSides(
    sides.filter(({ amountCents }) => amountCents < 0),
    sides.filter(({ amountCents }) => amountCents > 0),
    (outgoing, incoming) =>
      !declinedKeys.has(getTransferPairKey(buildTransferPair(outgoing, incoming))),
  ).map(([outgoing, incoming]) => {
    const pair = buildTransferPair(outgoing, incoming);
    return {
      ...pair,
      kind: 'transfer',
      key: `transfer|${getTransferPairKey(pair)}`,
      outgoing,
      incoming,
      amountCents: incoming.amountCents,
      isDoubtful: hasCategorySuggestion(outgoing) || hasCategorySuggestion(incoming),
    };
  });
}

function groupByMerchant(entries: readonly MerchantEntry[], suggest: Suggester): MerchantGroup[] {
  const entriesByKey = groupByKey(entries, (entry) => getGroupKey(entry, entry.amountCents > 0));
  return [...entriesByKey].flatMap(([key, groupEntries]) => {
    const [latestEntry] = groupEntries;
    if (!latestEntry) return [];
    const { merchant, description, amountCents } = latestEntry;
    const sourceAccountIds = [...new Set(groupEntries.map(({ accountId }) => accountId))];
    const suggestion = suggest(buildSubject(latestEntry, sourceAccountIds));
    // A rule ignores direction, and money from a shop can be a salary as well as a refund.
    const hasOppositeGroup = entriesByKey.has(getGroupKey(latestEntry, amountCents < 0));
    return {
      kind: 'group',
      key,
      name: merchant ? getMerchantName(merchant) : description,
      entries: groupEntries,
      amountCents: sumCents(groupEntries, (entry) => entry.amountCents),
      sourceAccountIds,
      suggestion,
      rulePattern: merchant?.text ?? null,
      isRememberedByDefault:
        groupEntries.length > 1 && !hasOppositeGroup && !suggestion?.isContested,
      isPossibleLoan: amountCents < 0 && !suggestion && hasLoanKeyword(description),
    };
  });
}

function getGroupKey({ merchant, entryId }: MerchantEntry, isMoneyIn: boolean): string {
  return merchant ? `${isMoneyIn ? 'in' : 'out'}|${merchant.key}` : `entry|${entryId}`;
}

function buildSubject(entry: MerchantEntry, sourceAccountIds: number[]): SuggestionSubject {
  const { description, merchant, amountCents } = entry;
  return { description, merchant, isMoneyIn: amountCents > 0, sourceAccountIds };
}
