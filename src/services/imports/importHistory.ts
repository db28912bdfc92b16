import {
  deleteKnownBalanceById,
  listKnownBalanceRows,
  promoteToOpeningBalance,
  setKnownBalanceBatch,
} from '../../db/accounts/knownBalances';
import type { Db } from '../../db/Db';
import { deleteEntriesById } from '../../db/entries/entries';
import { listSharedBankRows } from '../../db/imports/bankRows';
import {
  deleteImportBatchById,
  findFirstBatchId,
  listBatchEntryIds,
  listImportBatches,
} from '../../db/imports/importBatches';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { AppError } from '../../domain/errors';
import type { ImportBatch } from '../../domain/imports/importBatch';
import { isOpeningEntryLocked } from '../accounts/knownBalances';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { repostBankRows } from './releaseBankRows';

export async function getImportHistory(ledger: Ledger): Promise<ImportBatch[]> {
  const { lockedThroughDate } = await getLedgerDates(ledger.db);
  return listImportBatches(ledger.db, lockedThroughDate);
}

/**
 * Deletes the entries that the import created. Those that it linked stay, without its identity.
 * The far side of a transfer that another import linked returns to suspense.
 */
export function deleteImport(ledger: Ledger, batchId: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteImport' }, async (db) => {
    const { lockedThroughDate } = await getLedgerDates(db);
    const batch = (await listImportBatches(db, lockedThroughDate)).find(({ id }) => id === batchId);
    if (!batch) throw new AppError('importNotFound', { batchId });
    // The lock triggers miss linked rows, which could not be imported again.
    if (batch.isLocked) throw new AppError('yearLocked');

    const sharedRows = await listSharedBankRows(db, batchId);
    await deleteImportBatchById(db, batchId);
    await deleteEntriesById(db, await listBatchEntryIds(db, batchId));
    await repostBankRows(db, ledger, sharedRows);
    await removeClosingBalance(db, batchId);
  });
}

/**
 * Other imports rest on an opening balance: the oldest of their closing balances replaces it, and
 * without one it stays until the last of them is deleted. It also stays while its entry is locked.
 */
async function removeClosingBalance(db: Db, deletedBatchId: number): Promise<void> {
  const balances = await listKnownBalanceRows(db);
  const balance = balances.find(({ importBatchId }) => importBatchId === deletedBatchId);
  if (!balance) return;
  const { id, accountId, isOpening } = balance;
  if (!isOpening) return deleteKnownBalanceById(db, id);
  if (await isOpeningEntryLocked(db, accountId)) return setKnownBalanceBatch(db, id, null);

  const replacement = balances.findLast(
    (other) => other !== balance && other.accountId === accountId && other.importBatchId !== null,
  );
  const otherBatchId = await findFirstBatchId(db, accountId);
  if (!replacement && otherBatchId !== null) return setKnownBalanceBatch(db, id, otherBatchId);

  await deleteKnownBalanceById(db, id);
  if (replacement) await promoteToOpeningBalance(db, replacement.id);
}
