import type { AccountType } from '../../domain/accounts';
import type { IsoDate } from '../../domain/dates';
import type { Db } from '../Db';
import { findRow, getRow, insertRow, listIds, updateRow } from '../queries';

export interface NewKnownBalance {
  accountId: number;
  date: IsoDate;
  balanceCents: number;
  /** For a balance of the current moment: entries typed after this one on `date` come after it. */
  lastEntryId: number | null;
  /** Null for a balance that the user typed. */
  importBatchId: number | null;
  isOpening: boolean;
}

export interface KnownBalanceRow extends Omit<NewKnownBalance, 'lastEntryId'> {
  id: number;
  accountType: AccountType;
  /**
   * Debit minus credit of the account's lines up to that moment, without its opening entries. A
   * line with a bank identity counts on the bank's date, as it does in the bank's balance.
   */
  linesNetCents: number;
}

const SUM_NET = 'SELECT coalesce(sum(debit_cents - credit_cents), 0)';

/** The lines of the day of `k`, a known balance, that were typed after it. */
const LATER_TYPED_LINES = `entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
  WHERE l.account_id = k.account_id AND l.date = k.date AND l.entry_id > k.last_entry_id
    AND e.kind <> 'opening' AND e.import_batch_id IS NULL
    AND NOT EXISTS (SELECT 1 FROM bank_row AS r WHERE r.id = l.id AND r.line_date <> r.date)`;

/** What the bank's dates add to the balance of `k.account_id` at the end of `k.date`. */
const SELECT_TIMING_CENTS = `
  SELECT coalesce(sum(iif(r.date <= k.date, 1, -1) * (l.debit_cents - l.credit_cents)), 0)
  FROM bank_row AS r INDEXED BY bank_row_redated CROSS JOIN entry_line AS l ON l.id = r.id
  WHERE r.account_id = k.account_id AND r.line_date <> r.date
    AND (r.date <= k.date) <> (r.line_date <= k.date)`;

export function listOpeningBalanceRows(db: Db): Promise<KnownBalanceRow[]> {
  return listKnownBalancesWhere(db, 'k.is_opening');
}

/** Newest first. */
export function listKnownBalanceRows(db: Db): Promise<KnownBalanceRow[]> {
  return listKnownBalancesWhere(db, 'true');
}

export async function hasKnownBalanceRow(db: Db): Promise<boolean> {
  return (await findRow(db, 'SELECT 1 FROM known_balance LIMIT 1')) !== null;
}

/** The imported accounts, and the cash accounts in use, that have no known balance. */
export function listAccountIdsWithoutKnownBalance(db: Db): Promise<number[]> {
  return listIds(
    db,
    `SELECT id FROM account AS a
     WHERE id NOT IN (SELECT account_id FROM known_balance) AND role IS NULL
       AND (id IN (SELECT account_id FROM import_batch)
         OR (is_cash AND EXISTS (SELECT 1 FROM account_month_total
                                 WHERE account_id = a.id AND line_count > 0)))`,
  );
}

// Most statements close at a month's end, so the sum goes back from there and reads no line.
async function listKnownBalancesWhere(db: Db, condition: string): Promise<KnownBalanceRow[]> {
  const rows = await db.getAll<KnownBalanceRow>(
    `SELECT k.id, k.account_id AS accountId, a.type AS accountType, k.date,
       k.balance_cents AS balanceCents, k.is_opening AS isOpening,
       k.import_batch_id AS importBatchId,
       (${SUM_NET} FROM account_month_total
        WHERE account_id = k.account_id AND month <= substr(k.date, 1, 7))
       - (${SUM_NET} FROM entry_line WHERE account_id = k.account_id
            AND date > k.date AND date <= substr(k.date, 1, 7) || '-31')
       - (${SUM_NET} FROM ${LATER_TYPED_LINES})
       + (${SELECT_TIMING_CENTS})
       - (${SUM_NET} FROM entry AS e CROSS JOIN entry_line AS l ON l.entry_id = e.id
          WHERE e.kind = 'opening' AND e.date <= k.date
            AND l.account_id = k.account_id AND l.date = e.date)
       AS linesNetCents
     FROM known_balance AS k CROSS JOIN account AS a ON a.id = k.account_id
     WHERE ${condition} ORDER BY k.date DESC, k.id DESC`,
  );
  return rows.map((row) => ({ ...row, isOpening: Boolean(row.isOpening) }));
}

/** Debit minus credit of the lines that only the bank dates by `date`, less those only the books do. */
export async function getTimingCents(db: Db, accountId: number, date: IsoDate): Promise<number> {
  const { timingCents } = await getRow<{ timingCents: number }>(
    db,
    `SELECT (${SELECT_TIMING_CENTS}) AS timingCents FROM (SELECT ? AS account_id, ? AS date) AS k`,
    [accountId, date],
  );
  return timingCents;
}

/** The lines dated on the day of the account's opening balance that come after it. */
export function listLaterTypedLineIds(db: Db, accountId: number): Promise<number[]> {
  return listIds(
    db,
    `SELECT l.id FROM known_balance AS k CROSS JOIN ${LATER_TYPED_LINES}
       AND k.account_id = ? AND k.is_opening`,
    [accountId],
  );
}

/** Replaces the account's opening balance, or its assertion of the same date. */
export async function saveKnownBalance(db: Db, knownBalance: NewKnownBalance): Promise<void> {
  const { accountId, date, isOpening } = knownBalance;
  await db.run(
    'DELETE FROM known_balance WHERE account_id = ? AND is_opening = ? AND (is_opening OR date = ?)',
    [accountId, Number(isOpening), date],
  );
  await insertRow(db, 'known_balance', {
    account_id: accountId,
    date,
    balance_cents: knownBalance.balanceCents,
    last_entry_id: knownBalance.lastEntryId,
    import_batch_id: knownBalance.importBatchId,
    is_opening: Number(isOpening),
  });
}

export function addToOpeningBalance(db: Db, accountId: number, cents: number): Promise<void> {
  return db.run(
    'UPDATE known_balance SET balance_cents = balance_cents + ? WHERE account_id = ? AND is_opening',
    [cents, accountId],
  );
}

export function promoteToOpeningBalance(db: Db, id: number): Promise<void> {
  return updateRow(db, 'known_balance', id, { is_opening: 1 });
}

export function setKnownBalanceBatch(db: Db, id: number, batchId: number | null): Promise<void> {
  return updateRow(db, 'known_balance', id, { import_batch_id: batchId });
}

export async function deleteKnownBalanceById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM known_balance WHERE id = ?', [id]);
}
