import { isBalanceSheetType, type Account, type AccountType } from '../accounts';
import { addDays, type DateRange } from '../dates';
import type { JournalDrillDown } from '../journal/journalDrillDown';

/** A balance-sheet account's figure includes every earlier year; any other covers `range` alone. */
export function getAccountDrillDown(
  { id, type }: Account,
  range: DateRange,
  excludesDescendants: boolean,
): JournalDrillDown {
  return {
    accountIds: [id],
    range: isBalanceSheetType(type) ? { endDate: range.endDate } : range,
    excludesDescendants,
  };
}

export function getTypesDrillDown(
  accounts: readonly Account[],
  types: readonly AccountType[],
  range: Partial<DateRange>,
  title: string,
): JournalDrillDown {
  const roots = accounts.filter(({ type, parentId }) => parentId === null && types.includes(type));
  return { accountIds: roots.map((account) => account.id), range, title };
}

export function getRetainedEarningsDrillDown(
  accounts: readonly Account[],
  { startDate }: DateRange,
  title: string,
): JournalDrillDown {
  const range = { endDate: addDays(startDate, -1) };
  return getTypesDrillDown(accounts, ['income', 'expense'], range, title);
}
