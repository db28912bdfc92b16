import type { BudgetChange, MonthlySpending } from '../../domain/budget/budgetReport';
import type { DateRange, IsoDate, IsoMonth } from '../../domain/dates';
import type { Db } from '../Db';
import { findRow } from '../queries';

/** Oldest first. */
export function listBudgetChanges(db: Db): Promise<BudgetChange[]> {
  return db.getAll(
    `SELECT account_id AS accountId, start_month AS startMonth, amount_cents AS amountCents
     FROM budget_change ORDER BY start_month`,
  );
}

export async function upsertBudgetChanges(db: Db, changes: readonly BudgetChange[]): Promise<void> {
  await db.run(
    `INSERT INTO budget_change (account_id, start_month, amount_cents)
     SELECT value ->> 'accountId', value ->> 'startMonth', value ->> 'amountCents'
     FROM json_each(?) WHERE true
     ON CONFLICT (account_id, start_month) DO UPDATE SET amount_cents = excluded.amount_cents`,
    [JSON.stringify(changes)],
  );
}

/** Leaves the account without a budget in `startMonth` and in every later month. */
export async function endBudget(db: Db, accountId: number, startMonth: IsoMonth): Promise<void> {
  const params = [accountId, startMonth];
  await db.run('DELETE FROM budget_change WHERE account_id = ? AND start_month >= ?', params);
  await db.run(
    `INSERT INTO budget_change (account_id, start_month) SELECT ?1, ?2 WHERE (
       SELECT amount_cents FROM budget_change WHERE account_id = ?1 ORDER BY start_month DESC
     ) NOTNULL`,
    params,
  );
}

/** Each expense account's own debits minus credits, for the months in which it has lines. */
export function listMonthlySpending(
  db: Db,
  months: readonly IsoMonth[],
): Promise<MonthlySpending[]> {
  return db.getAll(
    `SELECT a.id AS accountId, t.month, t.debit_cents - t.credit_cents AS spentCents
     FROM account AS a CROSS JOIN account_month_total AS t ON t.account_id = a.id
     WHERE a.type = 'expense' AND t.month IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(months)],
  );
}

/** The dates of the first and the last expense up to `endDate`. */
export function findSpendingRange(db: Db, endDate: IsoDate): Promise<DateRange | null> {
  const lines = 'entry_line WHERE account_id = a.id AND date <= ?1';
  return findRow(
    db,
    `SELECT min((SELECT min(date) FROM ${lines})) AS startDate,
       max((SELECT max(date) FROM ${lines})) AS endDate
     FROM account AS a WHERE a.type = 'expense' HAVING startDate NOTNULL`,
    [endDate],
  );
}
