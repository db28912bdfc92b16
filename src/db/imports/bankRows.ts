import type { DateRange, IsoDate } from '../../domain/dates';
import type { ImportedLine, UnlinkedLine } from '../../domain/imports/matchRows';
import type { StatementRow } from '../../domain/imports/statement';
import type { Db, SqlValue } from '../Db';
import { insertRows } from '../queries';
import { LOCKED_THROUGH_DATE } from '../subqueries';

/** A statement row, as the identity of the line that stands for it. */
export interface BankRow extends Omit<StatementRow, 'rowNumber'> {
  lineId: number;
  lineDate: IsoDate;
  importBatchId: number;
  accountId: number;
  hash: string;
  /** The line was in the books before the import. */
  isLinked: boolean;
}

export function listImportedLines(
  db: Db,
  accountId: number,
  { startDate, endDate }: DateRange,
): Promise<ImportedLine[]> {
  return db.getAll(
    `SELECT r.id AS lineId, l.entry_id AS entryId, r.date, r.amount_cents AS amountCents,
       r.description, r.fit_id AS fitId, b.format
     FROM bank_row AS r
     CROSS JOIN entry_line AS l ON l.id = r.id
     CROSS JOIN import_batch AS b ON b.id = r.import_batch_id
     WHERE r.account_id = ? AND r.date BETWEEN ? AND ? ORDER BY r.date, r.id`,
    [accountId, startDate, endDate],
  );
}

export function listUnlinkedLines(
  db: Db,
  accountId: number,
  { startDate, endDate }: DateRange,
): Promise<UnlinkedLine[]> {
  return db.getAll(
    `SELECT l.id AS lineId, l.entry_id AS entryId, l.date,
       l.debit_cents - l.credit_cents AS amountCents, e.description,
       (SELECT a.id FROM loan_payment AS p, account AS a
        WHERE p.entry_id = e.id AND a.seed_key = 'loanInterest' AND l.credit_cents > 0
       ) AS interestAccountId
     FROM entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
     WHERE l.account_id = ? AND l.date BETWEEN ? AND ? AND e.kind = 'standard'
       AND NOT EXISTS (SELECT 1 FROM bank_row WHERE id = l.id)
     ORDER BY l.date, l.entry_id`,
    [accountId, startDate, endDate],
  );
}

export function listEntryBankRows(db: Db, entryId: number): Promise<BankRow[]> {
  return listBankRowsWhere(db, 'e.id = ?', [entryId]);
}

/** The rows of other imports that are linked to the entries of this one. */
export function listSharedBankRows(db: Db, batchId: number): Promise<BankRow[]> {
  return listBankRowsWhere(db, 'e.import_batch_id = ?1 AND r.import_batch_id <> ?1', [batchId]);
}

/** The unlocked rows in `range` that are linked to a transfer of another date. */
export function listRedatedTransferRows(
  db: Db,
  accountId: number,
  { startDate, endDate }: DateRange,
): Promise<BankRow[]> {
  return listBankRowsWhere(
    db,
    `e.id IN (
       SELECT entry_id FROM bank_row CROSS JOIN entry_line USING (id)
       WHERE bank_row.account_id = ?1 AND line_date <> bank_row.date AND line_date BETWEEN ?2 AND ?3
     ) AND e.movement_cents = 0 AND r.account_id = ?1 AND r.is_linked
       AND min(r.date, r.line_date) > ${LOCKED_THROUGH_DATE}`,
    [accountId, startDate, endDate],
  );
}

async function listBankRowsWhere(
  db: Db,
  condition: string,
  params: SqlValue[],
): Promise<BankRow[]> {
  const rows = await db.getAll<BankRow>(
    `SELECT r.id AS lineId, r.line_date AS lineDate, r.import_batch_id AS importBatchId,
       r.account_id AS accountId, r.date, r.amount_cents AS amountCents, r.description,
       r.fit_id AS fitId, r.hash, r.is_linked AS isLinked
     FROM entry AS e
     CROSS JOIN entry_line AS l ON l.entry_id = e.id
     CROSS JOIN bank_row AS r ON r.id = l.id
     WHERE ${condition}`,
    params,
  );
  return rows.map((row) => ({ ...row, isLinked: Boolean(row.isLinked) }));
}

export function insertBankRows(db: Db, rows: readonly BankRow[]): Promise<void> {
  return insertRows(
    db,
    'bank_row',
    [
      'id',
      'line_date',
      'import_batch_id',
      'account_id',
      'date',
      'amount_cents',
      'description',
      'fit_id',
      'hash',
      'is_linked',
    ],
    rows.map((row) => [
      row.lineId,
      row.lineDate,
      row.importBatchId,
      row.accountId,
      row.date,
      row.amountCents,
      row.description,
      row.fitId,
      row.hash,
      Number(row.isLinked),
    ]),
  );
}

export function deleteBankRows(db: Db, rows: readonly BankRow[]): Promise<void> {
  return db.run('DELETE FROM bank_row WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(rows.map(({ lineId }) => lineId)),
  ]);
}
