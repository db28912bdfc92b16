import {
  addMonths,
  compareDates,
  countDaysBetween,
  getLaterDate,
  splitDate,
  type IsoDate,
} from '../dates';
import { sumCents } from '../money';
import { calculateRemainingCents } from './loans';
import type { LoanStatus } from './loanStatus';

export interface DebtPoint {
  date: IsoDate;
  remainingCents: number;
}

export interface LoanProjection {
  remainingCents: number;
  debtFreeDate: IsoDate;
  /** From today to `debtFreeDate`. */
  points: DebtPoint[];
  /** The loans that end before `debtFreeDate`, earliest first. */
  loanEnds: (DebtPoint & { loanName: string })[];
  /** New Year's Days at even steps, for the chart's axis. */
  tickDates: IsoDate[];
}

const MAX_POINT_COUNT = 60;
const MAX_TICK_COUNT = 4;

/** Starts from the debt in the books, then follows the schedules. Null when none is running. */
export function buildLoanProjection(
  statuses: readonly LoanStatus[],
  today: IsoDate,
): LoanProjection | null {
  const owedStatuses = statuses.filter(({ remainingCents }) => remainingCents > 0);
  const debtFreeDate = owedStatuses.map(({ endDate }) => endDate).reduce(getLaterDate, today);
  if (debtFreeDate === today) return null;

  const buildPoint = (date: IsoDate): DebtPoint => ({
    date,
    remainingCents: sumCents(owedStatuses, ({ loan, instalments }) =>
      calculateRemainingCents(loan, instalments, date),
    ),
  });
  const remainingCents = sumRemainingCents(owedStatuses);
  const sampleDates = listSampleDates(today, debtFreeDate);
  return {
    remainingCents,
    debtFreeDate,
    points: [{ date: today, remainingCents }, ...sampleDates.map(buildPoint)],
    loanEnds: owedStatuses
      .filter(({ endDate }) => endDate > today && endDate < debtFreeDate)
      .sort((first, second) => compareDates(first.endDate, second.endDate))
      .map(({ loan, endDate }) => ({ ...buildPoint(endDate), loanName: loan.name })),
    tickDates: listTickDates(today, debtFreeDate),
  };
}

export function sumRemainingCents(statuses: readonly LoanStatus[]): number {
  return sumCents(statuses, (status) => status.remainingCents);
}

/** Counts back from `endDate`, so that the last step is as long as the others. */
function listSampleDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const monthStep = Math.ceil(countDaysBetween(startDate, endDate) / 30 / MAX_POINT_COUNT);
  return Array.from({ length: MAX_POINT_COUNT + 1 }, (_, index) =>
    addMonths(endDate, (index - MAX_POINT_COUNT) * monthStep),
  ).filter((date) => date > startDate);
}

function listTickDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const lastYear = splitDate(endDate).year;
  const yearStep = Math.max(Math.ceil((lastYear - splitDate(startDate).year) / MAX_TICK_COUNT), 1);
  const earliestDate = addMonths(startDate, 8 * yearStep);
  return Array.from(
    { length: MAX_TICK_COUNT - 1 },
    (_, index) => `${lastYear - (MAX_TICK_COUNT - 1 - index) * yearStep}-01-01`,
  ).filter((date) => date > earliestDate);
}
