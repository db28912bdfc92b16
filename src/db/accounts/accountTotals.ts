import type { AccountTotals } from '../../domain/accounts';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  toIsoMonth,
  type DateRange,
} from '../../domain/dates';
import type { Db } from '../Db';

const SELECT_MONTH_TOTALS = `
  SELECT a.id AS accountId, sum(t.debit_cents) AS debitCents, sum(t.credit_cents) AS creditCents,
    sum(t.line_count) AS lineCount
  FROM account AS a CROSS JOIN account_month_total AS t ON t.account_id = a.id
  WHERE t.month > ? AND t.month < ? GROUP BY a.id`;

const ADD_LINE_TOTALS = `
  UNION ALL SELECT a.id, sum(l.debit_cents), sum(l.credit_cents), count(*)
  FROM account AS a CROSS JOIN entry_line AS l ON l.account_id = a.id
  WHERE l.date BETWEEN ? AND ? GROUP BY a.id`;

/**
 * Debit and credit totals by account id, for the accounts that have lines in `range`. A missing
 * bound is open. Whole months come from the stored totals, and only partial months from lines.
 */
export async function getAccountTotals(
  db: Db,
  { startDate = '1000-01-01', endDate = '9999-12-31' }: Partial<DateRange> = {},
): Promise<Map<number, AccountTotals>> {
  // The whole months lie strictly between the months of the days just outside the range.
  const monthBefore = toIsoMonth(addDays(startDate, -1));
  const monthAfter = endDate === '9999-12-31' ? '9999-13' : toIsoMonth(addDays(endDate, 1));
  const partialRanges = [
    { startDate, endDate: getEarlierDate(`${monthBefore}-31`, endDate) },
    { startDate: getLaterDate(`${monthAfter}-01`, `${monthBefore}-32`), endDate },
  ].filter((range) => range.startDate <= range.endDate);

  const rows = await db.getAll<AccountTotals & { accountId: number }>(
    SELECT_MONTH_TOTALS + ADD_LINE_TOTALS.repeat(partialRanges.length),
    [
      monthBefore,
      monthAfter,
      ...partialRanges.flatMap((range) => [range.startDate, range.endDate]),
    ],
  );
  const totals = new Map<number, AccountTotals>();
  for (const { accountId, debitCents, creditCents, lineCount } of rows) {
    const earlier = totals.get(accountId) ?? { debitCents: 0, creditCents: 0, lineCount: 0 };
    totals.set(accountId, {
      debitCents: earlier.debitCents + debitCents,
      creditCents: earlier.creditCents + creditCents,
      lineCount: earlier.lineCount + lineCount,
    });
  }
  return totals;
}
