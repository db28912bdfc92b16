import type { Currency } from '../currencies';
import type { IsoDate } from '../dates';
import { buildLine, getNetCents, omitZeroLines, sumLines, type LineDraft } from '../entries';
import type { ExpectedPayment } from '../linkedAccounts/matchPayments';
import type { ScheduleRow } from './loanSchedule';
import type { Loan } from './loans';

export interface InstalmentSplit {
  dueDate: IsoDate;
  /** What leaves the paying account: the sum of the three parts. */
  amountCents: number;
  principalCents: number;
  interestCents: number;
  insuranceCents: number;
}

/** A debit in the books that matches an instalment, with the split that it would get. */
export interface InstalmentProposal extends InstalmentSplit {
  loanId: number;
  loanName: string;
  period: number;
  entryId: number;
  date: IsoDate;
  description: string;
  /** False when the user or a rule has already given the entry a category. */
  isUnclassified: boolean;
}

export interface SplitAccountIds {
  interest: number;
  insurance: number;
}

/** One unit of the currency. */
export function getInstalmentToleranceCents(currency: Currency): number {
  return 10 ** currency.exponent;
}

export function buildExpectedDebit(
  loan: Loan,
  date: IsoDate,
  amountCents: number,
  toleranceCents = 0,
): ExpectedPayment {
  return {
    bankAccountId: loan.payingAccountId,
    linkedAccountId: loan.accountId,
    date,
    netCents: -amountCents,
    toleranceCents,
  };
}

/** Any difference between `amountCents` and the schedule goes to interest. */
export function splitInstalment(
  { insuranceCents }: Loan,
  { dueDate, principalCents }: ScheduleRow,
  amountCents: number,
): InstalmentSplit {
  const interestCents = amountCents - principalCents - insuranceCents;
  return { dueDate, amountCents, principalCents, interestCents, insuranceCents };
}

export function buildInstalmentLines(
  loan: Loan,
  split: InstalmentSplit,
  accountIds: SplitAccountIds,
): LineDraft[] {
  return omitZeroLines([
    buildLine(loan.accountId, split.principalCents),
    buildLine(accountIds.interest, split.interestCents),
    buildLine(accountIds.insurance, split.insuranceCents),
    buildLine(loan.payingAccountId, -split.amountCents),
  ]);
}

/**
 * The lines of a recorded instalment under a changed schedule. Null leaves them as they are: the
 * principal is the same, the user has edited it, or the amount paid is not the new payment.
 */
export function resplitInstalment(
  lines: readonly LineDraft[],
  rows: { previous: ScheduleRow; next: ScheduleRow },
  accountIds: { loan: number; interest: number },
  toleranceCents: number,
): LineDraft[] | null {
  const sumAccount = (id: number): number =>
    getNetCents(sumLines(lines.filter(({ accountId }) => accountId === id)));
  const principalCents = sumAccount(accountIds.loan);
  const paymentCents = principalCents + sumAccount(accountIds.interest);
  if (
    principalCents !== rows.previous.principalCents ||
    principalCents === rows.next.principalCents ||
    Math.abs(paymentCents - rows.next.paymentCents) > toleranceCents
  ) {
    return null;
  }
  return omitZeroLines([
    buildLine(accountIds.loan, rows.next.principalCents),
    buildLine(accountIds.interest, paymentCents - rows.next.principalCents),
    ...lines.filter(({ accountId }) => !Object.values(accountIds).includes(accountId)),
  ]);
}
