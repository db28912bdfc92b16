import { findSoleAccountGroup, type JournalQuery } from '../../db/journal/journalConditions';
import { getNetCentsThrough } from '../../db/journal/journalRows';
import { applyAccountSign, isBalanceSheetType, type AccountType } from '../../domain/accounts';
import { compareDates, toIsoMonth, type IsoDate, type IsoMonth } from '../../domain/dates';
import { getFiscalYearId, getFiscalYearRange } from '../../domain/fiscalYears';
import type { JournalRow } from '../../domain/journal/journal';
import type { Ledger } from '../ledger/Ledger';

/**
 * Gives each of `rows`, whose amounts are debit minus credit, the balance after it. Income and
 * expense accounts restart with each fiscal year.
 */
export async function addRunningBalances(
  { db, fiscalYearStartMonth }: Ledger,
  query: JournalQuery,
  accountType: AccountType,
  rows: readonly JournalRow[],
): Promise<JournalRow[]> {
  const getStartMonth = (date: IsoDate): IsoMonth => {
    if (isBalanceSheetType(accountType)) return '0000-01';
    const fiscalYearId = getFiscalYearId(date, fiscalYearStartMonth);
    return toIsoMonth(getFiscalYearRange(fiscalYearId, fiscalYearStartMonth).startDate);
  };
  // When no entry of the account is filtered out, each balance follows from the row above.
  const areRowsConsecutive = findSoleAccountGroup(query) !== undefined;
  const positions = rows
    .map(({ id, date }, index) => ({ index, id, date, startMonth: getStartMonth(date) }))
    .filter(
      ({ startMonth }, index, all) =>
        !areRowsConsecutive || startMonth !== all[index - 1]?.startMonth,
    );
  const netCentsByIndex = await getNetCentsThrough(db, query.accountGroups[0] ?? [], positions);

  let earlierNetCents = 0;
  return (areRowsConsecutive ? [...rows].sort(compareRows) : rows).map((row, index) => {
    const netCents = netCentsByIndex.get(index) ?? earlierNetCents;
    earlierNetCents = netCents - row.amountCents;
    return { ...row, balanceCents: applyAccountSign(accountType, netCents) };
  });
}

/** Newest first. An opening entry starts its day, although it was calculated after the others. */
function compareRows(first: JournalRow, second: JournalRow): number {
  return (
    compareDates(second.date, first.date) ||
    Number(first.kind === 'opening') - Number(second.kind === 'opening') ||
    second.id - first.id
  );
}
