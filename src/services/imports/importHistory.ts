import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import { deleteEntriesById, listEntriesById, replaceEntryLines } from '../../db/entries/entries';
import {
  deleteImportBatchById,
  hasImportBatch,
  listBatchEntryIds,
  listImportBatches,
  listSharedLines,
  moveEntriesToBatches,
  type SharedLine,
} from '../../db/imports/importBatches';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { buildLine, getNetCents, sumLines } from '../../domain/entries';
import { AppError } from '../../domain/errors';
import type { ImportBatch } from '../../domain/imports/importBatch';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';

export async function getImportHistory(ledger: Ledger): Promise<ImportBatch[]> {
  const { lockedThroughDate } = await getLedgerDates(ledger.db);
  return listImportBatches(ledger.db, lockedThroughDate);
}

/** Deletes the entries that the import created. Those that it linked stay, without its identity. */
export function deleteImport(ledger: Ledger, batchId: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteImport' }, async (db) => {
    if (!(await hasImportBatch(db, 'id', batchId)))
      throw new AppError('importNotFound', { batchId });
    const sharedLines = await listSharedLines(db, batchId);
    await deleteImportBatchById(db, batchId);
    await keepSharedLines(db, sharedLines);
    await deleteEntriesById(db, await listBatchEntryIds(db, batchId));
  });
}

/** The far side of a transfer belongs to another statement: it stays, against suspense. */
async function keepSharedLines(db: Db, sharedLines: readonly SharedLine[]): Promise<void> {
  if (sharedLines.length === 0) return;
  const suspenseAccountId = await getSystemAccountId(db, 'suspense');
  const lineIds = new Set(sharedLines.map(({ lineId }) => lineId));
  const entryIds = [...new Set(sharedLines.map(({ entryId }) => entryId))];
  const changes = (await listEntriesById(db, entryIds)).map((entry) => {
    const keptLines = entry.lines.filter(({ id }) => lineIds.has(id));
    const netCents = getNetCents(sumLines(keptLines));
    const suspenseLines = netCents === 0 ? [] : [buildLine(suspenseAccountId, -netCents)];
    return { entry, lines: [...keptLines, ...suspenseLines] };
  });
  await replaceEntryLines(db, changes);
  await moveEntriesToBatches(db, sharedLines);
}
