import { addDays } from '../../domain/dates';
import type { ExpectedPayment, PaymentMatch } from '../../domain/linkedAccounts/matchPayments';
import { MATCH_WINDOW_DAYS } from '../../domain/matchWindow';
import type { Db } from '../Db';
import { listIds } from '../queries';
import { LOCKED_THROUGH_DATE } from '../subqueries';

/**
 * The entries that could be one of `payments`. The other side of such an entry is a single line
 * or includes the linked account; it is never a transfer, or another loan's or asset's.
 */
export async function listPaymentCandidates(
  db: Db,
  payments: readonly ExpectedPayment[],
): Promise<PaymentMatch[]> {
  if (payments.length === 0) return [];
  const windows = payments.map((payment) => [
    payment.bankAccountId,
    addDays(payment.date, -MATCH_WINDOW_DAYS),
    addDays(payment.date, MATCH_WINDOW_DAYS),
    payment.netCents - payment.toleranceCents,
    payment.netCents + payment.toleranceCents,
    payment.linkedAccountId,
  ]);
  const otherLines = `entry_line AS o CROSS JOIN account AS a ON a.id = o.account_id
    WHERE o.entry_id = e.id AND o.id <> l.id`;
  const rows = await db.getAll<PaymentMatch>(
    `WITH w (payment_index, bank_id, start_date, end_date, min_cents, max_cents, linked_id)
     AS MATERIALIZED (
       SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM json_each(?)
     )
     SELECT w.payment_index AS paymentIndex, e.id AS entryId, e.date, e.description,
       l.debit_cents - l.credit_cents AS netCents,
       EXISTS (SELECT 1 FROM ${otherLines} AND a.role = 'suspense') AS isUnclassified,
       e.date <= ${LOCKED_THROUGH_DATE} AS isLocked
     FROM w
     CROSS JOIN entry_line AS l
       ON l.account_id = w.bank_id AND l.date BETWEEN w.start_date AND w.end_date
       AND l.debit_cents - l.credit_cents BETWEEN w.min_cents AND w.max_cents
     CROSS JOIN entry AS e ON e.id = l.entry_id
     WHERE e.kind = 'standard'
       AND NOT EXISTS (SELECT 1 FROM loan_payment WHERE entry_id = e.id)
       AND NOT EXISTS (SELECT 1 FROM loan_revision WHERE entry_id = e.id)
       AND (SELECT count(*) = 1 OR max(a.id = w.linked_id) FROM ${otherLines})
       AND NOT EXISTS (
         SELECT 1 FROM ${otherLines} AND a.id <> w.linked_id AND (
           a.is_cash OR o.id IN (SELECT id FROM bank_row)
           OR a.id IN (SELECT account_id FROM loan UNION SELECT account_id FROM fixed_asset)
         )
       )
     ORDER BY w.payment_index, e.id`,
    [JSON.stringify(windows)],
  );
  return rows.map((row) => ({
    ...row,
    isUnclassified: Boolean(row.isUnclassified),
    isLocked: Boolean(row.isLocked),
  }));
}

/** Those of `entryIds` that have a line with a statement row's identity. */
export function listImportedEntryIds(db: Db, entryIds: readonly number[]): Promise<number[]> {
  return listIds(
    db,
    `SELECT DISTINCT l.entry_id AS id FROM entry_line AS l CROSS JOIN bank_row AS r ON r.id = l.id
     WHERE l.entry_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entryIds)],
  );
}
