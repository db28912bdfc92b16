import { MAX_ACCOUNT_NAME_LENGTH } from '../accountRules';
import { isIsoDate, type IsoDate } from '../dates';
import { AppError } from '../errors';
import {
  buildLoanSchedule,
  type LoanTerms,
  type ScheduleInput,
  type ScheduleRevision,
  type ScheduleRow,
} from './loanSchedule';
import { isValidAmount, sumCents } from '../money';

const MAX_RATE_PCT = 100;
const MAX_TERM_MONTHS = 600;

export interface LoanFields extends LoanTerms {
  name: string;
  payingAccountId: number;
  /** Debited with each instalment, on top of the schedule's payment. */
  insuranceCents: number;
}

export type LoanRevision = ScheduleRevision & {
  id: number;
  /** Null for a rate change, and for a repayment made before the books begin. */
  entryId: number | null;
};

export interface Loan extends LoanFields {
  id: number;
  accountId: number;
  /** Instalments due by this day count as paid. */
  addedOn: IsoDate;
  /** In date order. */
  revisions: LoanRevision[];
  payments: { period: number; entryId: number }[];
  /** The account's balance over all dates. */
  bookBalanceCents: number;
  /** Its opening entry or one of its payments is in a locked year, which freezes its terms. */
  isLocked: boolean;
}

function isValidRate(annualRatePct: number): boolean {
  return annualRatePct >= 0 && annualRatePct <= MAX_RATE_PCT;
}

function isValidTerm(termMonths: number): boolean {
  return Number.isInteger(termMonths) && termMonths >= 1 && termMonths <= MAX_TERM_MONTHS;
}

/** Reads a typed percentage with a comma or a point and up to four decimals. */
export function parseRatePct(text: string): number | null {
  const compactText = text.replace(/[\s%]/g, '').replace(',', '.');
  const isNumber = /^(\d+\.?\d{0,4}|\.\d{1,4})$/.test(compactText);
  return isNumber && isValidRate(Number(compactText)) ? Number(compactText) : null;
}

export function parseTermMonths(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) && isValidTerm(Number(text)) ? Number(text) : null;
}

export function assertValidLoan(fields: LoanFields): void {
  const { name, principalCents, annualRatePct, termMonths, startDate, insuranceCents } = fields;
  if (!isIsoDate(startDate)) throw new AppError('dateInvalid', { value: startDate });
  const isValid =
    name.trim() !== '' &&
    name.length <= MAX_ACCOUNT_NAME_LENGTH &&
    isValidAmount(principalCents, 1) &&
    isValidAmount(insuranceCents, 0) &&
    isValidRate(annualRatePct) &&
    isValidTerm(termMonths);
  if (!isValid) {
    throw new AppError('loanTermsInvalid', { principalCents, annualRatePct, termMonths });
  }
}

export function hasSameTerms(first: LoanTerms, second: LoanTerms): boolean {
  return (
    first.principalCents === second.principalCents &&
    first.annualRatePct === second.annualRatePct &&
    first.termMonths === second.termMonths &&
    first.startDate === second.startDate
  );
}

export function listLoanEntryIds({ payments, revisions }: Loan): number[] {
  return [...payments, ...revisions].flatMap(({ entryId }) => entryId ?? []);
}

/** The schedule's remaining principal at the end of `date`. `rows` is the schedule of `input`. */
export function calculateRemainingCents(
  input: ScheduleInput,
  rows: readonly ScheduleRow[],
  date: IsoDate,
): number {
  const repaidCents =
    sumCents(rows, (row) => (row.dueDate <= date ? row.principalCents : 0)) +
    sumEarlyRepayments((input.revisions ?? []).filter((revision) => revision.date <= date));
  return Math.max(input.principalCents - repaidCents, 0);
}

export function sumEarlyRepayments(revisions: readonly ScheduleRevision[]): number {
  return sumCents(revisions, (item) => (item.kind === 'earlyRepayment' ? item.amountCents : 0));
}

/** The date of the last instalment, or of the early repayment that clears the loan. */
export function getLoanEndDate(input: ScheduleInput, rows: readonly ScheduleRow[]): IsoDate {
  const lastRow = rows.at(-1);
  if (lastRow?.remainingCents === 0) return lastRow.dueDate;
  const repayments = input.revisions?.filter(({ kind }) => kind === 'earlyRepayment');
  return repayments?.at(-1)?.date ?? input.startDate;
}

/** Puts `revision` after the others of its date. */
export function addScheduleRevision(
  input: ScheduleInput,
  revision: ScheduleRevision,
): ScheduleInput {
  const { revisions = [] } = input;
  return {
    ...input,
    revisions: [
      ...revisions.filter(({ date }) => date <= revision.date),
      revision,
      ...revisions.filter(({ date }) => date > revision.date),
    ],
  };
}

/** The first revision that falls outside the life of the loan or repays more than remains. */
export function findRevisionError(input: ScheduleInput): AppError | null {
  const { revisions = [] } = input;
  for (const [index, revision] of revisions.entries()) {
    const earlierInput = { ...input, revisions: revisions.slice(0, index) };
    const { date } = revision;
    const rows = buildLoanSchedule(earlierInput);
    const remainingCents = calculateRemainingCents(earlierInput, rows, date);
    if (!isIsoDate(date) || date < input.startDate || remainingCents === 0) {
      return new AppError('revisionOutsideTerms', { revisionDate: date });
    }
    if (revision.kind === 'earlyRepayment' && revision.amountCents > remainingCents) {
      return new AppError('repaymentTooLarge', { repaymentDate: date, remainingCents });
    }
  }
  return null;
}

export function findNewRevisionError(
  input: ScheduleInput,
  revision: ScheduleRevision,
): AppError | null {
  const isValid =
    revision.kind === 'rateChange'
      ? isValidRate(revision.annualRatePct)
      : isValidAmount(revision.amountCents, 1);
  if (!isValid) return new AppError('loanTermsInvalid');
  const error = findRevisionError(addScheduleRevision(input, revision));
  const hasInvalidDate = error?.params.revisionDate === revision.date;
  return hasInvalidDate ? new AppError('revisionDateInvalid', { value: revision.date }) : error;
}
