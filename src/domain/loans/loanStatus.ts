import { addDays, type IsoDate } from '../dates';
import { isDateLocked } from '../fiscalYears';
import { MATCH_WINDOW_DAYS } from '../matchWindow';
import { buildLoanSchedule, type ScheduleRow } from './loanSchedule';
import { sumCents } from '../money';
import { getLoanEndDate, sumEarlyRepayments, type Loan } from './loans';

export interface Instalment extends ScheduleRow {
  state: 'paid' | 'due' | 'overdue';
  /** Null when unpaid, or when it counts as paid because it fell due before the loan was added. */
  entryId: number | null;
  /** The payment with its insurance. */
  totalCents: number;
}

export interface LoanStatus {
  loan: Loan;
  instalments: Instalment[];
  /** The earliest unpaid one. */
  nextInstalment: Instalment | null;
  paidCount: number;
  overdueCount: number;
  /** The debt in the books, before any early repayment that is dated in the future. */
  remainingCents: number;
  /** The books' debt minus what the schedule leaves after the payments made. */
  gapCents: number;
  /** 0 to 1. */
  repaidRatio: number;
  currentRatePct: number;
  totalInterestCents: number;
  endDate: IsoDate;
}

export function buildLoanStatus(loan: Loan, today: IsoDate): LoanStatus {
  const instalments = buildInstalments(loan, today);
  const paidInstalments = instalments.filter(({ state }) => state === 'paid');
  const repaidCents =
    sumCents(paidInstalments, (row) => row.principalCents) + sumEarlyRepayments(loan.revisions);
  const remainingCents =
    loan.bookBalanceCents + sumEarlyRepayments(loan.revisions.filter(({ date }) => date > today));
  const pastRates = loan.revisions.flatMap((revision) =>
    revision.kind === 'rateChange' && revision.date <= today ? revision.annualRatePct : [],
  );
  return {
    loan,
    instalments,
    nextInstalment: instalments.find(({ state }) => state !== 'paid') ?? null,
    paidCount: paidInstalments.length,
    overdueCount: instalments.filter(({ state }) => state === 'overdue').length,
    remainingCents,
    gapCents: loan.bookBalanceCents - Math.max(loan.principalCents - repaidCents, 0),
    repaidRatio: Math.min(Math.max(1 - remainingCents / loan.principalCents, 0), 1),
    currentRatePct: pastRates.at(-1) ?? loan.annualRatePct,
    totalInterestCents: sumCents(instalments, (row) => row.interestCents),
    endDate: getLoanEndDate(loan, instalments),
  };
}

export function buildInstalments(loan: Loan, today: IsoDate): Instalment[] {
  const entryIdsByPeriod = new Map(loan.payments.map(({ period, entryId }) => [period, entryId]));
  return buildLoanSchedule(loan).map((row) => {
    const entryId = entryIdsByPeriod.get(row.period) ?? null;
    const unpaidState = row.dueDate < today ? 'overdue' : 'due';
    return {
      ...row,
      entryId,
      state: entryId !== null || row.dueDate <= loan.addedOn ? 'paid' : unpaidState,
      totalCents: row.paymentCents + loan.insuranceCents,
    };
  });
}

/** The instalments with no entry whose debit may already be in the books. */
export function listUnlinkedInstalments(loan: Loan, today: IsoDate): Instalment[] {
  const lastDueDate = addDays(today, 2 * MATCH_WINDOW_DAYS);
  return buildInstalments(loan, today).filter(
    ({ entryId, dueDate, totalCents }) =>
      entryId === null && dueDate <= lastDueDate && totalCents > 0,
  );
}

export function isLoanRepaid({ remainingCents, nextInstalment }: LoanStatus): boolean {
  return remainingCents === 0 && nextInstalment === null;
}

/** The principal that the schedule has repaid by today and the books have not. */
export function sumOverduePrincipalCents({ instalments }: LoanStatus): number {
  return sumCents(instalments, (row) => (row.state === 'overdue' ? row.principalCents : 0));
}

/** The earliest unpaid instalment that can be recorded on its due date. */
export function findPayableInstalment(
  { instalments }: LoanStatus,
  lockedThroughDate: IsoDate | null,
): Instalment | undefined {
  return instalments.find(
    ({ state, dueDate }) => state !== 'paid' && !isDateLocked(dueDate, lockedThroughDate),
  );
}

/** A whole percentage that reaches 100 only when nothing remains. */
export function getRepaidPercent({ repaidRatio }: LoanStatus): number {
  return repaidRatio === 1 ? 100 : Math.min(Math.round(repaidRatio * 100), 99);
}
