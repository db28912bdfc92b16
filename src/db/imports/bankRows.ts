import type { DateRange } from '../../domain/dates';
import type { ImportedLine, UnlinkedLine } from '../../domain/imports/matchRows';
import type { StatementRow } from '../../domain/imports/statement';
import type { Db } from '../Db';
import { insertRows } from '../queries';

/** The three lists have the same order. */
export interface BankRows {
  rows: readonly StatementRow[];
  lineIds: readonly number[];
  hashes: readonly string[];
  /** The lines were in the books before the import. */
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

export function insertBankRows(
  db: Db,
  batch: { id: number; accountId: number },
  { rows, lineIds, hashes, isLinked }: BankRows,
): Promise<void> {
  return insertRows(
    db,
    'bank_row',
    [
      'id',
      'import_batch_id',
      'account_id',
      'date',
      'amount_cents',
      'description',
      'fit_id',
      'hash',
      'is_linked',
    ],
    rows.map(({ date, amountCents, description, fitId }, index) => [
      lineIds[index] ?? null,
      batch.id,
      batch.accountId,
      date,
      amountCents,
      description,
      fitId,
      hashes[index] ?? null,
      Number(isLinked),
    ]),
  );
}
