import { findSoleAccountGroup, type JournalQuery } from '../../db/journal/journalConditions';
import { getNetCentsThrough, listJournalRows, sumJournalRows } from '../../db/journal/journalRows';
import { applyAccountSign, isBalanceSheetType, type AccountType } from '../../domain/accounts';
import { toIsoMonth, type IsoDate, type IsoMonth } from '../../domain/dates';
import { getFiscalYearId, getFiscalYearRange } from '../../domain/fiscalYears';
import type {
  JournalCursor,
  JournalFilter,
  JournalPage,
  JournalRow,
  JournalSummary,
} from '../../domain/journal/journal';
import type { Ledger } from '../ledger/Ledger';
import { resolveJournalFilter } from './resolveJournalFilter';

const DEFAULT_PAGE_SIZE = 50;

/** The matching entries that follow `cursor`, newest first. */
export async function getJournalPage(
  ledger: Ledger,
  filter: JournalFilter,
  cursor: JournalCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<JournalPage> {
  const { query, accountType, applyRowSign } = await resolveJournalFilter(ledger.db, filter);
  const rows = await listJournalRows(ledger.db, query, cursor, pageSize + 1);
  const [nextRow] = rows.splice(pageSize);
  const lastRow = rows.at(-1);

  const balances =
    accountType && filter.accountIds?.length === 1
      ? await calculateRunningBalances(ledger, query, accountType, rows)
      : [];
  const splitDay =
    nextRow && nextRow.date === lastRow?.date
      ? await sumJournalRows(ledger.db, {
          ...query,
          range: { startDate: nextRow.date, endDate: nextRow.date },
        })
      : null;

  return {
    rows: rows.map((row, index) => ({
      ...row,
      amountCents: applyRowSign(row.amountCents),
      balanceCents: balances[index],
    })),
    nextCursor: nextRow && lastRow ? { date: lastRow.date, id: lastRow.id } : null,
    splitDayTotalCents: splitDay && applyRowSign(splitDay.amountCents),
  };
}

/** The count and total of all matching entries. It reads them all, so ask for the page first. */
export async function getJournalSummary(
  ledger: Ledger,
  filter: JournalFilter,
): Promise<JournalSummary> {
  const { query, accountType, applyRowSign } = await resolveJournalFilter(ledger.db, filter);
  const { entryCount, amountCents } = await sumJournalRows(ledger.db, query);
  const totalCents = accountType
    ? applyAccountSign(accountType, amountCents)
    : applyRowSign(amountCents);
  return { entryCount, totalCents, accountType };
}

/** The balance after each of `rows`. Income and expense accounts restart with each fiscal year. */
async function calculateRunningBalances(
  { db, fiscalYearStartMonth }: Ledger,
  query: JournalQuery,
  accountType: AccountType,
  rows: readonly JournalRow[],
): Promise<number[]> {
  const getStartMonth = (date: IsoDate): IsoMonth => {
    if (isBalanceSheetType(accountType)) return '0000-01';
    const fiscalYearId = getFiscalYearId(date, fiscalYearStartMonth);
    return toIsoMonth(getFiscalYearRange(fiscalYearId, fiscalYearStartMonth).startDate);
  };
  // When no entry of the account is filtered out, each balance follows from the row above.
  const areRowsConsecutive = findSoleAccountGroup(query) !== undefined;
  const positions = rows
    .map(({ id, date }) => ({ id, date, startMonth: getStartMonth(date) }))
    .filter(
      ({ startMonth }, index, all) =>
        !areRowsConsecutive || startMonth !== all[index - 1]?.startMonth,
    );
  const netCentsById = await getNetCentsThrough(db, query.accountGroups[0] ?? [], positions);

  let earlierNetCents = 0;
  return rows.map(({ id, amountCents }) => {
    const netCents = netCentsById.get(id) ?? earlierNetCents;
    earlierNetCents = netCents - amountCents;
    return applyAccountSign(accountType, netCents);
  });
}
