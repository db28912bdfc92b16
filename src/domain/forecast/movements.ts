import type { Account } from '../accounts';
import { listSubtreeIds } from '../accountTree';
import { findMerchant } from '../classify/merchants';
import { getChoiceKey } from '../classify/suggestions';
import { groupByKey } from '../collections';
import { addDays, getLaterDate, toDayNumber, type IsoDate } from '../dates';

/** A line on a bank account or a card, other than an opening balance. */
export interface MovementRow {
  entryId: number;
  accountId: number;
  date: IsoDate;
  /** Positive for money in. */
  amountCents: number;
  /** The bank's, where there is one. */
  description: string;
  /** The merchant's key, when classifying the entry has already computed it. */
  choiceKey: string | null;
  /** The largest opposite line's account, or the far account of a transfer. Null if unclassified. */
  counterAccountId: number | null;
  isImported: 0 | 1;
  /** The entry has a line on a loan's account, or pays an instalment. */
  isLoanPayment: 0 | 1;
}

export interface Movement extends MovementRow {
  dayNumber: number;
  /** Equal for the payments to one payee, or for those from one. */
  payeeKey: string;
}

/** Books that end longer ago than this describe another situation than today's. */
export const MAX_HISTORY_AGE_IN_DAYS = 90;
const RECENT_MOVEMENT_COUNT = 30;
// Labels such as "SALAIRE MARS" name the period, which is no part of the payee.
const MONTH_NAME_PATTERN =
  / (janvier|f[eé]vrier|mars|avril|mai|juin|juillet|ao[uû]t|septembre|octobre|novembre|d[eé]cembre|january|february|march|april|may|june|july|august|september|october|november|december)\b/gi;

/** Cash accounts, and the liabilities that can be cards. */
export function listTrackedAccounts(
  accounts: readonly Account[],
  loanAccountIds: readonly number[],
): Account[] {
  const loanGroup = accounts.find(({ seedKey }) => seedKey === 'loans');
  const excludedIds = [
    ...loanAccountIds,
    ...(loanGroup ? listSubtreeIds(accounts, loanGroup.id) : []),
  ];
  return accounts.filter(
    ({ id, type, isCash, role, isArchived }) =>
      (isCash || type === 'liability') && !role && !isArchived && !excludedIds.includes(id),
  );
}

export function removeMonthNames(payeeName: string): string {
  return payeeName.replace(MONTH_NAME_PATTERN, '');
}

/** A label that names nobody, such as a cheque's or an empty one, is identified by its category. */
export function toMovement(row: MovementRow): Movement {
  const key = row.choiceKey ?? getChoiceKey(row.description, findMerchant(row.description));
  const name = key === null ? `#${row.counterAccountId}` : removeMonthNames(key);
  const direction = row.amountCents > 0 ? 'in' : 'out';
  return { ...row, dayNumber: toDayNumber(row.date), payeeKey: `${direction}:${name}` };
}

/**
 * The day up to which each account's books are complete. After it, a missing payment only means
 * that nothing was imported. `movements` are past ones, oldest first.
 */
export function findObservedDates(movements: readonly Movement[]): {
  /** That of the account with the most recent activity; null without any movement. */
  mainDate: IsoDate | null;
  datesByAccountId: Map<number, IsoDate>;
} {
  const lastDate = movements.at(-1)?.date;
  if (!lastDate) return { mainDate: null, datesByAccountId: new Map() };

  const activeStartDate = addDays(lastDate, -MAX_HISTORY_AGE_IN_DAYS);
  const histories = [...groupByKey(movements, ({ accountId }) => accountId)]
    .map(([accountId, items]) => {
      const recentItems = items.slice(-RECENT_MOVEMENT_COUNT);
      const importedItems = recentItems.filter(({ isImported }) => isImported);
      const isImported = importedItems.length * 2 > recentItems.length;
      const date = (isImported ? importedItems : items).at(-1)?.date ?? lastDate;
      const activeCount = items.filter((item) => item.date >= activeStartDate).length;
      return { accountId, isImported, date, activeCount };
    })
    .sort((first, second) => second.activeCount - first.activeCount);

  const mainDate = histories[0]?.date ?? lastDate;
  const dormantDate = addDays(mainDate, -MAX_HISTORY_AGE_IN_DAYS);
  // An account kept by hand, or one that no longer moves, is as up to date as the main one.
  const dates = histories.map(({ accountId, isImported, date }): [number, IsoDate] => [
    accountId,
    isImported && date >= dormantDate ? date : getLaterDate(date, mainDate),
  ]);
  return { mainDate, datesByAccountId: new Map(dates) };
}
