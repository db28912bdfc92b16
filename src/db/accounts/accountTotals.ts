import type { AccountTotals } from '../../domain/accounts';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  toIsoMonth,
  type DateRange,
} from '../../domain/dates';
import type { Db } from '../Db';

/**
 * Debit and credit totals by account id, for the accounts that have lines in `range`. A missing
 * bound is open. Whole months come from the stored totals, and only partial months from lines.
 */
export async function getAccountTotals(
  db: Db,
  { startDate = '1000-01-02', endDate = '9999-12-30' }: Partial<DateRange> = {},
): Promise<Map<number, AccountTotals>> {
  // The whole months lie strictly between the months of the days just outside the range.
  const monthBefore = toIsoMonth(addDays(startDate, -1));
  const monthAfter = toIsoMonth(addDays(endDate, 1));
  const headEndDate = getEarlierDate(`${monthBefore}-31`, endDate);
  const tailStartDate = getLaterDate(`${monthAfter}-01`, `${monthBefore}-32`);
  const selectLines = (firstDate: string, lastDate: string): string => `
    SELECT a.id, sum(l.debit_cents), sum(l.credit_cents), count(*)
    FROM account AS a CROSS JOIN entry_line AS l ON l.account_id = a.id
    WHERE ${firstDate} <= ${lastDate} AND l.date BETWEEN ${firstDate} AND ${lastDate} GROUP BY a.id`;

  const rows = await db.getAll<AccountTotals & { accountId: number }>(
    `WITH part (id, debit_cents, credit_cents, line_count) AS (
       SELECT a.id, sum(t.debit_cents), sum(t.credit_cents), sum(t.line_count)
       FROM account AS a CROSS JOIN account_month_total AS t ON t.account_id = a.id
       WHERE t.month > ?1 AND t.month < ?2 GROUP BY a.id
       UNION ALL ${selectLines('?3', '?4')}
       UNION ALL ${selectLines('?5', '?6')}
     )
     SELECT id AS accountId, sum(debit_cents) AS debitCents, sum(credit_cents) AS creditCents,
       sum(line_count) AS lineCount
     FROM part GROUP BY id`,
    [monthBefore, monthAfter, startDate, headEndDate, tailStartDate, endDate],
  );
  return new Map(rows.map(({ accountId, ...totals }) => [accountId, totals]));
}
