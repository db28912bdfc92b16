import type { IsoDate } from '../../domain/dates';
import type { MovementRow } from '../../domain/forecast/movements';
import type { Db } from '../Db';
import { findRow } from '../queries';

export interface MovementWindow {
  accountIds: readonly number[];
  /** Every entry from this day to `endDate` is read. */
  completeFromDate: IsoDate;
  endDate: IsoDate;
  /** From this earlier day, only classified entries whose merchant is rare. */
  startDate: IsoDate;
}

/** A monthly bill over three years, with a margin. */
const MAX_RARE_MERCHANT_ENTRY_COUNT = 40;
const MAX_RARE_ENTRY_COUNT = 2000;

/** The date of the entry that has `offset` newer ones up to `endDate`. */
export async function findEntryDate(
  db: Db,
  endDate: IsoDate,
  offset: number,
): Promise<IsoDate | null> {
  const row = await findRow<{ date: IsoDate }>(
    db,
    'SELECT date FROM entry WHERE date <= ? ORDER BY date DESC LIMIT 1 OFFSET ?',
    [endDate, offset],
  );
  return row?.date ?? null;
}

/** Oldest first. */
export function listMovementRows(db: Db, bounds: MovementWindow): Promise<MovementRow[]> {
  const olderDates = 'date >= ?4 AND date < ?2';
  return db.getAll(
    `WITH rare_merchant AS (
       SELECT is_money_in, merchant_key FROM merchant_choice WHERE ?4 < ?2 AND date >= ?4
       GROUP BY is_money_in, merchant_key HAVING count(*) <= ${MAX_RARE_MERCHANT_ENTRY_COUNT}
     ), selected_entry AS (
       SELECT id FROM entry WHERE date BETWEEN ?2 AND ?3
       UNION ALL SELECT id FROM (
         SELECT id FROM rare_merchant CROSS JOIN merchant_choice USING (is_money_in, merchant_key)
         WHERE ${olderDates} ORDER BY date DESC LIMIT ${MAX_RARE_ENTRY_COUNT}
       )
     )
     SELECT e.id AS entryId, l.account_id AS accountId, e.date,
       l.debit_cents - l.credit_cents AS amountCents,
       coalesce(r.description, e.description) AS description, m.merchant_key AS choiceKey,
       r.id NOTNULL AS isImported,
       (
         SELECT CASE a.role WHEN 'suspense' THEN NULL WHEN 'transferClearing' THEN coalesce((
           SELECT far.account_id FROM transfer_pair AS p CROSS JOIN entry_line AS far
             ON far.entry_id = p.outgoing_entry_id + p.incoming_entry_id - e.id
           WHERE (p.outgoing_entry_id = e.id OR p.incoming_entry_id = e.id)
             AND +far.account_id <> a.id
         ), a.id) ELSE a.id END
         FROM entry_line AS o CROSS JOIN account AS a ON a.id = o.account_id
         WHERE o.entry_id = e.id AND (o.debit_cents > 0) <> (l.debit_cents > 0)
         ORDER BY o.debit_cents + o.credit_cents DESC
       ) AS counterAccountId,
       EXISTS (SELECT 1 FROM loan_payment WHERE entry_id = e.id) OR EXISTS (
         SELECT 1 FROM entry_line AS o
         WHERE o.entry_id = e.id AND +o.account_id IN (SELECT account_id FROM loan)
       ) AS isLoanPayment
     FROM selected_entry AS s
     CROSS JOIN entry AS e ON e.id = s.id AND e.kind = 'standard'
     CROSS JOIN entry_line AS l ON l.entry_id = e.id
       AND +l.account_id IN (SELECT value FROM json_each(?1))
     LEFT JOIN bank_row AS r ON r.id = l.id
     LEFT JOIN merchant_choice AS m ON m.id = e.id
     ORDER BY e.date, l.id`,
    [JSON.stringify(bounds.accountIds), bounds.completeFromDate, bounds.endDate, bounds.startDate],
  );
}

export function listOpeningBalanceDates(db: Db): Promise<{ accountId: number; date: IsoDate }[]> {
  return db.getAll('SELECT account_id AS accountId, date FROM known_balance WHERE is_opening');
}
