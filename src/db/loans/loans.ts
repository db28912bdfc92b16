import type { IsoDate } from '../../domain/dates';
import type { Loan, LoanFields } from '../../domain/loans/loans';
import type { ScheduleRevision } from '../../domain/loans/loanSchedule';
import type { Db, SqlValue } from '../Db';
import { insertRow, insertRows, updateRow } from '../queries';
import { LOCKED_THROUGH_DATE } from '../subqueries';

type LoanRow = Omit<Loan, 'revisions' | 'payments'> & { revisions: string; payments: string };

export interface PaymentLink {
  loanId: number;
  period: number;
  entryId: number;
}

/** Oldest first. */
export async function listLoans(db: Db): Promise<Loan[]> {
  const rows = await db.getAll<LoanRow>(
    `SELECT id, name, principal_cents AS principalCents, annual_rate_pct AS annualRatePct,
       term_months AS termMonths, start_date AS startDate, account_id AS accountId,
       paying_account_id AS payingAccountId, insurance_cents AS insuranceCents, added_on AS addedOn,
       (SELECT json_group_array(json_object('id', id, 'kind', kind, 'date', date,
          'amountCents', amount_cents, 'effect', effect, 'annualRatePct', annual_rate_pct,
          'entryId', entry_id) ORDER BY date, id)
        FROM loan_revision WHERE loan_id = loan.id) AS revisions,
       (SELECT json_group_array(json_object('period', period, 'entryId', entry_id) ORDER BY period)
        FROM loan_payment WHERE loan_id = loan.id) AS payments,
       (SELECT coalesce(sum(credit_cents - debit_cents), 0)
        FROM account_month_total WHERE account_id = loan.account_id) AS bookBalanceCents,
       EXISTS (
         SELECT 1 FROM entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
         WHERE l.account_id = loan.account_id
           AND l.date <= ${LOCKED_THROUGH_DATE}
           AND (e.kind = 'opening' OR e.id IN (SELECT entry_id FROM loan_payment)
             OR e.id IN (SELECT entry_id FROM loan_revision))
       ) AS isLocked
     FROM loan ORDER BY start_date, id`,
  );
  return rows.map((row) => ({
    ...row,
    revisions: JSON.parse(row.revisions) as Loan['revisions'],
    payments: JSON.parse(row.payments) as Loan['payments'],
    isLocked: Boolean(row.isLocked),
  }));
}

export function insertLoan(
  db: Db,
  fields: LoanFields,
  origin: { accountId: number; addedOn: IsoDate; lastEntryId: number },
): Promise<number> {
  return insertRow(db, 'loan', {
    ...toLoanRow(fields),
    account_id: origin.accountId,
    added_on: origin.addedOn,
    last_entry_id: origin.lastEntryId,
  });
}

export function rewriteLoan(db: Db, id: number, fields: LoanFields): Promise<void> {
  return updateRow(db, 'loan', id, toLoanRow(fields));
}

export function saveKnownLoanBalance(
  db: Db,
  id: number,
  known: { balanceCents: number; periodCount: number },
): Promise<void> {
  return updateRow(db, 'loan', id, {
    known_balance_cents: known.balanceCents,
    known_period_count: known.periodCount,
  });
}

export async function deleteLoanById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM loan_payment WHERE loan_id = ?', [id]);
  await db.run('DELETE FROM loan_revision WHERE loan_id = ?', [id]);
  await db.run('DELETE FROM loan WHERE id = ?', [id]);
}

export function insertPaymentLinks(db: Db, links: readonly PaymentLink[]): Promise<void> {
  return insertRows(
    db,
    'loan_payment',
    ['loan_id', 'period', 'entry_id'],
    links.map(({ loanId, period, entryId }) => [loanId, period, entryId]),
  );
}

export async function deletePaymentLinks(db: Db, entryIds: readonly number[]): Promise<void> {
  await db.run('DELETE FROM loan_payment WHERE entry_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entryIds),
  ]);
}

export async function insertRevision(
  db: Db,
  loanId: number,
  revision: ScheduleRevision,
  entryId: number | null,
): Promise<void> {
  const details: Record<string, SqlValue> =
    revision.kind === 'rateChange'
      ? { annual_rate_pct: revision.annualRatePct }
      : { amount_cents: revision.amountCents, effect: revision.effect };
  await insertRow(db, 'loan_revision', {
    loan_id: loanId,
    kind: revision.kind,
    date: revision.date,
    entry_id: entryId,
    ...details,
  });
}

export function rewriteRepayment(
  db: Db,
  id: number,
  { date, amountCents }: { date: IsoDate; amountCents: number },
): Promise<void> {
  return updateRow(db, 'loan_revision', id, { date, amount_cents: amountCents });
}

export async function deleteRevisionById(db: Db, id: number): Promise<void> {
  await db.run('DELETE FROM loan_revision WHERE id = ?', [id]);
}

function toLoanRow(fields: LoanFields): Record<string, SqlValue> {
  return {
    name: fields.name,
    principal_cents: fields.principalCents,
    annual_rate_pct: fields.annualRatePct,
    term_months: fields.termMonths,
    start_date: fields.startDate,
    paying_account_id: fields.payingAccountId,
    insurance_cents: fields.insuranceCents,
  };
}
