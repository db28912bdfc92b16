import { addMonths, type DateRange, type IsoDate } from '../dates';

/** `elapsed` stops the running year, and the year that it is compared with, at today's date. */
export type PeriodBasis = 'fullYear' | 'elapsed';

export interface ReportPeriod {
  range: DateRange;
  /** Null when the books start in the reported year or later. */
  priorRange: DateRange | null;
  /** Both ranges stop before the end of their year. */
  isElapsedPeriod: boolean;
}

export interface ReportYear {
  yearRange: DateRange;
  priorYearRange: DateRange | null;
  today: IsoDate;
}

export function isYearRunning({ startDate, endDate }: DateRange, today: IsoDate): boolean {
  return today >= startDate && today < endDate;
}

export function getReportPeriod(year: ReportYear, basis: PeriodBasis): ReportPeriod {
  const { yearRange, priorYearRange, today } = year;
  if (basis === 'fullYear' || !isYearRunning(yearRange, today)) {
    return { range: yearRange, priorRange: priorYearRange, isElapsedPeriod: false };
  }
  return {
    range: { ...yearRange, endDate: today },
    priorRange: priorYearRange && { ...priorYearRange, endDate: addMonths(today, -12) },
    isElapsedPeriod: true,
  };
}
