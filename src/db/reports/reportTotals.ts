import { toIsoMonth, type DateRange, type IsoMonth } from '../../domain/dates';
import type { MonthlyCashFlow, UnclassifiedSummary } from '../../domain/reports/dashboard';
import type { YearMovement } from '../../domain/reports/yearSummaries';
import type { Db } from '../Db';
import { getRow } from '../queries';
import { SUSPENSE_ACCOUNT_ID } from '../subqueries';

/** The months of `range` that have an inflow or an outflow. */
export function listCashFlowTotals(db: Db, range: DateRange): Promise<MonthlyCashFlow[]> {
  return db.getAll(
    `SELECT month, inflow_cents AS inflowCents, outflow_cents AS outflowCents
     FROM cash_flow_month_total WHERE month BETWEEN ? AND ?`,
    [toIsoMonth(range.startDate), toIsoMonth(range.endDate)],
  );
}

/** The net change of the cash accounts, opening entries included, in each month that has one. */
export function listCashMovements(db: Db): Promise<{ month: IsoMonth; netCents: number }[]> {
  return db.getAll(
    `SELECT t.month, sum(t.debit_cents - t.credit_cents) AS netCents
     FROM account AS a CROSS JOIN account_month_total AS t ON t.account_id = a.id
     WHERE a.is_cash GROUP BY t.month`,
  );
}

/** The fiscal years that have entries. Each monthly total is read once, and none is sorted. */
export function listYearMovements(db: Db): Promise<YearMovement[]> {
  const sumNetCents = (accountTypes: string): string => `(
    SELECT coalesce(sum(t.debit_cents - t.credit_cents), 0)
    FROM account AS a CROSS JOIN account_month_total AS t ON t.account_id = a.id
    WHERE a.type IN (${accountTypes}) AND t.month BETWEEN substr(y.start_date, 1, 7) AND y.end_date)`;
  return db.getAll(
    `SELECT id AS fiscalYearId, -${sumNetCents("'income'")} AS incomeCents,
       ${sumNetCents("'expense'")} AS expenseCents,
       ${sumNetCents("'asset', 'liability'")} AS netWorthChangeCents
     FROM fiscal_year AS y`,
  );
}

/** A missing bound is open. Money that came in is a credit on the suspense account. */
export function sumSuspenseLines(
  db: Db,
  { startDate = '0000-01-01', endDate = '9999-12-31' }: Partial<DateRange>,
): Promise<UnclassifiedSummary> {
  return getRow(
    db,
    `SELECT count(DISTINCT entry_id) AS entryCount,
       coalesce(sum(credit_cents), 0) AS inflowCents, coalesce(sum(debit_cents), 0) AS outflowCents
     FROM entry_line
     WHERE account_id = ${SUSPENSE_ACCOUNT_ID} AND date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}
