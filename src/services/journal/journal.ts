import { listJournalRows, sumJournalRows } from '../../db/journal/journalRows';
import { applyAccountSign } from '../../domain/accounts';
import type {
  JournalCursor,
  JournalFilter,
  JournalPage,
  JournalSummary,
} from '../../domain/journal/journal';
import type { Ledger } from '../ledger/Ledger';
import { addRunningBalances } from './addRunningBalances';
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

  const displayedRows =
    accountType && filter.accountIds?.length === 1
      ? await addRunningBalances(ledger, query, accountType, rows)
      : rows;
  const splitDay =
    nextRow && nextRow.date === lastRow?.date
      ? await sumJournalRows(ledger.db, {
          ...query,
          range: { startDate: nextRow.date, endDate: nextRow.date },
        })
      : null;

  return {
    rows: displayedRows.map((row) => ({ ...row, amountCents: applyRowSign(row.amountCents) })),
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
