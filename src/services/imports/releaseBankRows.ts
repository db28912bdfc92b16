import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { insertEntries, listEntriesById } from '../../db/entries/entries';
import { type BankRow, deleteBankRows, insertBankRows } from '../../db/imports/bankRows';
import { detachEntryFromBatch } from '../../db/imports/importBatches';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { groupByKey } from '../../domain/collections';
import { isDateLocked } from '../../domain/fiscalYears';
import { assignBankLines, buildRowEntry } from '../../domain/imports/rowEntries';
import type { Ledger } from '../ledger/Ledger';

/**
 * Follows an edit of an entry that held `rows`. A line that left its account loses that account's
 * identity, so that the statement of its new account can link to it. A row that only shared the
 * entry, with the user's typing or with another statement, is still owed to its own account.
 */
export async function releaseMovedBankRows(
  db: Db,
  ledger: Ledger,
  entryId: number,
  rows: readonly BankRow[],
): Promise<void> {
  const [entry] = await listEntriesById(db, [entryId]);
  const movedRows = rows.filter(
    (row) =>
      !entry?.lines.some(({ id, accountId }) => id === row.lineId && accountId === row.accountId),
  );
  if (movedRows.length === 0) return;

  await deleteBankRows(db, movedRows);
  if (movedRows.some(({ isLinked }) => !isLinked)) await detachEntryFromBatch(db, entryId);
  if (rows.some(({ isLinked }) => isLinked)) await repostBankRows(db, ledger, movedRows);
}

/** Gives each row that lost its line an unclassified entry, on the bank's date unless that is locked. */
export async function repostBankRows(
  db: Db,
  ledger: Ledger,
  rows: readonly BankRow[],
): Promise<void> {
  const suspenseAccountId = await getSystemAccountId(db, 'suspense');
  const { lockedThroughDate } = await getLedgerDates(db);

  for (const [importBatchId, batchRows] of groupByKey(rows, (row) => row.importBatchId)) {
    const drafts = batchRows.map((row) => ({
      ...buildRowEntry(row, row.accountId, suspenseAccountId),
      date: isDateLocked(row.date, lockedThroughDate) ? row.lineDate : row.date,
    }));
    const origin = { createdAt: ledger.clock.getNow(), importBatchId };
    const entries = await insertEntries(db, drafts, origin);
    await insertBankRows(db, assignBankLines(batchRows, entries));
  }
}
