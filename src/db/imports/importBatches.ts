import type { IsoDate } from '../../domain/dates';
import type { ImportBatch } from '../../domain/imports/importBatch';
import type { StatementFormat } from '../../domain/imports/statement';
import type { Db } from '../Db';
import { findRow, insertRow, listIds, updateRow } from '../queries';

interface NewImportBatch {
  fileName: string;
  format: StatementFormat;
  accountId: number;
  accountNumber: string | null;
  importedAt: Date;
  rowCount: number;
  duplicateCount: number;
}

export function insertImportBatch(db: Db, batch: NewImportBatch): Promise<number> {
  return insertRow(db, 'import_batch', {
    file_name: batch.fileName,
    format: batch.format,
    account_id: batch.accountId,
    account_number: batch.accountNumber,
    imported_at: batch.importedAt.toISOString(),
    row_count: batch.rowCount,
    skipped_duplicate_count: batch.duplicateCount,
  });
}

/** Newest first. */
export async function listImportBatches(
  db: Db,
  lockedThroughDate: IsoDate | null,
): Promise<ImportBatch[]> {
  const batches = await db.getAll<ImportBatch>(
    `SELECT b.id, b.file_name AS fileName, b.format, b.account_id AS accountId,
       b.imported_at AS importedAt, b.skipped_duplicate_count AS duplicateCount,
       (SELECT count(*) FROM entry WHERE import_batch_id = b.id) AS entryCount,
       (SELECT count(*) FROM bank_row WHERE import_batch_id = b.id AND is_linked) AS linkedCount,
       (SELECT min(date) FROM bank_row WHERE import_batch_id = b.id) AS startDate,
       (SELECT max(date) FROM bank_row WHERE import_batch_id = b.id) AS endDate,
       EXISTS (SELECT 1 FROM entry WHERE import_batch_id = b.id AND date <= ?1)
         OR EXISTS (SELECT 1 FROM bank_row WHERE import_batch_id = b.id AND date <= ?1) AS isLocked
     FROM import_batch AS b ORDER BY b.id DESC`,
    [lockedThroughDate],
  );
  return batches.map((batch) => ({ ...batch, isLocked: Boolean(batch.isLocked) }));
}

export async function findFirstBatchId(db: Db, accountId: number): Promise<number | null> {
  const batch = await findRow<{ id: number }>(
    db,
    'SELECT id FROM import_batch WHERE account_id = ? ORDER BY id LIMIT 1',
    [accountId],
  );
  return batch?.id ?? null;
}

/** The unarchived account that last received each bank account number. */
export async function getAccountIdsByNumber(db: Db): Promise<Map<string, number>> {
  const rows = await db.getAll<{ accountNumber: string; accountId: number }>(
    `SELECT b.account_number AS accountNumber, b.account_id AS accountId
     FROM import_batch AS b CROSS JOIN account AS a ON a.id = b.account_id
     WHERE b.account_number IS NOT NULL AND NOT a.is_archived ORDER BY b.id`,
  );
  return new Map(rows.map(({ accountNumber, accountId }) => [accountNumber, accountId]));
}

export function listBatchEntryIds(db: Db, batchId: number): Promise<number[]> {
  return listIds(db, 'SELECT id FROM entry WHERE import_batch_id = ?', [batchId]);
}

export function detachEntryFromBatch(db: Db, entryId: number): Promise<void> {
  return updateRow(db, 'entry', entryId, { import_batch_id: null });
}

/** Deletes the batch with its bank identities. */
export async function deleteImportBatchById(db: Db, batchId: number): Promise<void> {
  await db.run('DELETE FROM bank_row WHERE import_batch_id = ?', [batchId]);
  await db.run('DELETE FROM import_batch WHERE id = ?', [batchId]);
}
