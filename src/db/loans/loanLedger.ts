import type { IsoDate } from '../../domain/dates';
import type { OpeningTarget } from '../../domain/openingEntries';
import type { Db } from '../Db';

/** A link whose entry the current command has deleted or edited out of agreement with it. */
export interface StaleLink {
  loanId: number;
  entryId: number;
  /** Null for an instalment. */
  revisionId: number | null;
  /** Null when the entry is deleted. */
  date: IsoDate | null;
  /** What the entry now takes off the loan's account. */
  principalCents: number;
}

/**
 * Each loan's known balance, less the lines that it already accounts for:
 * - an instalment due by the day the loan was added, whenever the bank debited it;
 * - an early repayment dated by that day;
 * - a disbursement, which the bank may post at any time until the first instalment;
 * - any other line up to the moment the loan was added.
 */
export function listLoanOpeningTargets(db: Db): Promise<OpeningTarget[]> {
  return db.getAll(
    `SELECT account_id AS accountId, start_date AS earliestDate, -known_balance_cents - (
       SELECT coalesce(sum(l.debit_cents - l.credit_cents), 0)
       FROM entry_line AS l CROSS JOIN entry AS e ON e.id = l.entry_id
       LEFT JOIN loan_payment AS p ON p.entry_id = e.id AND p.loan_id = loan.id
       LEFT JOIN loan_revision AS r ON r.entry_id = e.id AND r.loan_id = loan.id
       WHERE l.account_id = loan.account_id AND e.kind <> 'opening' AND CASE
         WHEN p.id NOTNULL THEN p.period <= loan.known_period_count
         WHEN r.id NOTNULL THEN r.date <= loan.added_on
         WHEN l.credit_cents > 0 AND l.date <= date(loan.start_date, '+1 month') THEN true
         WHEN l.date = loan.added_on THEN e.id <= loan.last_entry_id OR e.import_batch_id NOTNULL
         ELSE l.date < loan.added_on
       END
     ) AS netCents
     FROM loan`,
  );
}

/** An instalment stays paid while its entry holds its principal or its interest. */
export function listStaleLinks(db: Db): Promise<StaleLink[]> {
  return db.getAll(
    `SELECT loan.id AS loanId, p.entry_id AS entryId, NULL AS revisionId, NULL AS date,
       0 AS principalCents
     FROM loan CROSS JOIN loan_payment AS p ON p.loan_id = loan.id
     WHERE p.entry_id IN (SELECT id FROM changed_entry) AND NOT EXISTS (
       SELECT 1 FROM entry_line AS l CROSS JOIN account AS a ON a.id = l.account_id
       WHERE l.entry_id = p.entry_id AND l.debit_cents > 0
         AND (a.id = loan.account_id OR a.seed_key = 'loanInterest')
     )
     UNION ALL
     SELECT loan.id, r.entry_id, r.id, l.date,
       coalesce(sum(l.debit_cents - l.credit_cents), 0) AS repaid_cents
     FROM loan_revision AS r CROSS JOIN loan ON loan.id = r.loan_id
     LEFT JOIN entry_line AS l ON l.entry_id = r.entry_id AND l.account_id = loan.account_id
     WHERE r.entry_id IN (SELECT id FROM changed_entry)
     GROUP BY r.id HAVING repaid_cents <> r.amount_cents OR l.date <> r.date`,
  );
}
