import type { IsoDate } from '../../domain/dates';
import type { ImportBatch } from '../../domain/imports/importBatch';
import type { StatementFormat } from '../../domain/imports/statement';
import type { Db } from '../Db';
import { findRow, insertRow } from '../queries';

interface NewImportBatch {
  fileName: string;
  format: StatementFormat;
  accountId: number;
  accountNumber: string | null;
  importedAt: Date;
  rowCount: number;
  duplicateCount: number;
  balanceDate: IsoDate | null;
  isOpeningBalance: boolean;
}

/** An entry of one import with a line that another import has linked since. */
export interface SharedLine {
  entryId: number;
  lineId: number;
  importBatchId: number;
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
    balance_date: batch.balanceDate,
    is_opening_balance: Number(batch.isOpeningBalance),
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
       (SELECT count(*) FROM bank_row AS r
        CROSS JOIN entry_line AS l ON l.id = r.id CROSS JOIN entry AS e ON e.id = l.entry_id
        WHERE r.import_batch_id = b.id AND r.is_linked AND e.import_batch_id IS NOT b.id
       ) AS linkedCount,
       (SELECT min(date) FROM bank_row WHERE import_batch_id = b.id) AS startDate,
       (SELECT max(date) FROM bank_row WHERE import_batch_id = b.id) AS endDate,
       EXISTS (SELECT 1 FROM entry WHERE import_batch_id = b.id AND date <= ?) AS isLocked
     FROM import_batch AS b ORDER BY b.id DESC`,
    [lockedThroughDate],
  );
  return batches.map((batch) => ({ ...batch, isLocked: Boolean(batch.isLocked) }));
}

export async function hasImportBatch(
  db: Db,
  column: 'id' | 'account_id',
  id: number,
): Promise<boolean> {
  return (
    (await findRow(db, `SELECT 1 FROM import_batch WHERE ${column} = ? LIMIT 1`, [id])) !== null
  );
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

export async function listBatchEntryIds(db: Db, batchId: number): Promise<number[]> {
  const rows = await db.getAll<{ id: number }>('SELECT id FROM entry WHERE import_batch_id = ?', [
    batchId,
  ]);
  return rows.map(({ id }) => id);
}

export function listSharedLines(db: Db, batchId: number): Promise<SharedLine[]> {
  return db.getAll(
    `SELECT e.id AS entryId, l.id AS lineId, r.import_batch_id AS importBatchId
     FROM entry AS e
     CROSS JOIN entry_line AS l ON l.entry_id = e.id
     CROSS JOIN bank_row AS r ON r.id = l.id
     WHERE e.import_batch_id = ?1 AND r.import_batch_id <> ?1`,
    [batchId],
  );
}

export function moveEntriesToBatches(db: Db, lines: readonly SharedLine[]): Promise<void> {
  return db.run(
    `UPDATE entry SET import_batch_id = moved.value ->> 1
     FROM json_each(?) AS moved WHERE entry.id = moved.value ->> 0`,
    [JSON.stringify(lines.map(({ entryId, importBatchId }) => [entryId, importBatchId]))],
  );
}

/**
 * Deletes the batch with its bank identities and the known balance that it recorded. An opening
 * balance stays while the account has other imports, whose balances rest on it.
 */
export async function deleteImportBatchById(db: Db, batchId: number): Promise<void> {
  await db.run(
    `DELETE FROM known_balance
     WHERE (account_id, date) = (SELECT account_id, balance_date FROM import_batch WHERE id = ?1)
       AND EXISTS (
         SELECT 1 FROM import_batch WHERE id = ?1 AND is_opening_balance = known_balance.is_opening)
       AND NOT (is_opening AND EXISTS (
         SELECT 1 FROM import_batch WHERE account_id = known_balance.account_id AND id <> ?1))`,
    [batchId],
  );
  await db.run('DELETE FROM bank_row WHERE import_batch_id = ?', [batchId]);
  await db.run('DELETE FROM import_batch WHERE id = ?', [batchId]);
}
