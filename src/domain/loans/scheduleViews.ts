import { groupByKey } from '../collections';
import { compareDates, type IsoDate } from '../dates';
import { getFiscalYearId, getFiscalYearLabel } from '../fiscalYears';
import { buildLoanSchedule, type ScheduleInput, type ScheduleRow } from './loanSchedule';
import { sumCents } from '../money';
import { calculateRemainingCents, getLoanEndDate } from './loans';
import type { Instalment, LoanStatus } from './loanStatus';

export type ScheduleAmounts = Omit<ScheduleRow, 'period' | 'dueDate'>;

/** An instalment, or an early repayment. */
export interface ScheduleLine extends ScheduleAmounts {
  key: string;
  date: IsoDate;
  state: Instalment['state'] | 'next' | 'earlyRepayment';
  instalment: Instalment | null;
}

export interface ScheduleYear extends ScheduleAmounts {
  label: string;
  state: 'paid' | 'overdue' | 'running' | 'due';
}

export interface ScheduleSummary {
  /** Of the first instalment after the summary's date; zero when there is none. */
  paymentCents: number;
  totalInterestCents: number;
  /** On the summary's date. */
  remainingCents: number;
  instalmentCount: number;
  endDate: IsoDate;
}

const NEARBY_LINE_COUNT = 3;

export function listScheduleLines({ loan, instalments }: LoanStatus): ScheduleLine[] {
  const nextInstalment = instalments.find(({ state }) => state === 'due');
  const instalmentLines = instalments.map((instalment): ScheduleLine => ({
    ...instalment,
    key: `instalment-${instalment.period}`,
    date: instalment.dueDate,
    state: instalment === nextInstalment ? 'next' : instalment.state,
    instalment,
  }));
  const repaymentLines = loan.revisions.flatMap((revision, index): ScheduleLine[] => {
    if (revision.kind !== 'earlyRepayment') return [];
    const { id, date, amountCents } = revision;
    const revisedLoan = { ...loan, revisions: loan.revisions.slice(0, index + 1) };
    return [
      {
        key: `repayment-${id}`,
        date,
        state: 'earlyRepayment',
        instalment: null,
        paymentCents: amountCents,
        interestCents: 0,
        principalCents: amountCents,
        remainingCents: calculateRemainingCents(revisedLoan, instalments, date),
      },
    ];
  });
  // By balance first, so that a repayment follows the instalment of its day.
  return [...instalmentLines, ...repaymentLines].sort(
    (first, second) =>
      second.remainingCents - first.remainingCents || compareDates(first.date, second.date),
  );
}

/** A few lines on each side of the next instalment, or the last ones when none is to come. */
export function selectNearbyLines(lines: readonly ScheduleLine[]): ScheduleLine[] {
  const lineCount = 2 * NEARBY_LINE_COUNT + 1;
  const nextIndex = lines.findIndex(({ state }) => state === 'next');
  const lastStartIndex = lines.length - lineCount;
  const centredIndex = nextIndex < 0 ? lastStartIndex : nextIndex - NEARBY_LINE_COUNT;
  const startIndex = Math.max(Math.min(centredIndex, lastStartIndex), 0);
  return lines.slice(startIndex, startIndex + lineCount);
}

export function listScheduleYears(
  lines: readonly ScheduleLine[],
  fiscalYearStartMonth: number,
): ScheduleYear[] {
  const linesByYear = groupByKey(lines, ({ date }) => getFiscalYearId(date, fiscalYearStartMonth));
  return [...linesByYear].map(([id, yearLines]) => ({
    label: getFiscalYearLabel(id, fiscalYearStartMonth),
    state: getYearState(yearLines),
    paymentCents: sumCents(yearLines, (line) => line.paymentCents),
    interestCents: sumCents(yearLines, (line) => line.interestCents),
    principalCents: sumCents(yearLines, (line) => line.principalCents),
    remainingCents: yearLines.at(-1)?.remainingCents ?? 0,
  }));
}

export function summarizeSchedule(input: ScheduleInput, date: IsoDate): ScheduleSummary {
  const rows = buildLoanSchedule(input);
  return {
    paymentCents: rows.find(({ dueDate }) => dueDate > date)?.paymentCents ?? 0,
    totalInterestCents: sumCents(rows, (row) => row.interestCents),
    remainingCents: calculateRemainingCents(input, rows, date),
    instalmentCount: rows.length,
    endDate: getLoanEndDate(input, rows),
  };
}

/** The payment and its insurance; zero once no instalment is left. */
export function calculateDebitCents(summary: ScheduleSummary, insuranceCents: number): number {
  return summary.paymentCents > 0 ? summary.paymentCents + insuranceCents : 0;
}

function getYearState(lines: readonly ScheduleLine[]): ScheduleYear['state'] {
  const states = lines.map(({ state }) => state);
  if (states.includes('overdue')) return 'overdue';
  if (states.includes('next')) return 'running';
  return states.includes('due') ? 'due' : 'paid';
}
