import { addDays, addMonths, type IsoDate } from '../dates';

/** Shortest first, the order in which detection tries them. */
export const INTERVALS = ['weekly', 'fortnightly', 'monthly', 'quarterly', 'yearly'] as const;
export type Interval = (typeof INTERVALS)[number];

interface IntervalRule {
  countPerYear: number;
  /** The average length. */
  dayCount: number;
  /** How far a gap can be from `dayCount`: months differ, and weekends and holidays shift dates. */
  toleranceDays: number;
  minPaymentCount: number;
  /** How long after its date a missing payment is still expected. */
  lateDays: number;
  /** How long after its date a missing payment means that the series has stopped. */
  stopDays: number;
}

// prettier-ignore
export const INTERVAL_RULES: Record<Interval, IntervalRule> = {
  weekly: { countPerYear: 52, dayCount: 7, toleranceDays: 1, minPaymentCount: 5, lateDays: 3, stopDays: 21 },
  fortnightly: { countPerYear: 26, dayCount: 14, toleranceDays: 1, minPaymentCount: 5, lateDays: 5, stopDays: 21 },
  monthly: { countPerYear: 12, dayCount: 30.4, toleranceDays: 5, minPaymentCount: 3, lateDays: 10, stopDays: 10 },
  quarterly: { countPerYear: 4, dayCount: 91.3, toleranceDays: 8, minPaymentCount: 3, lateDays: 20, stopDays: 20 },
  yearly: { countPerYear: 1, dayCount: 365.25, toleranceDays: 12, minPaymentCount: 2, lateDays: 30, stopDays: 30 },
};

export function addIntervals(date: IsoDate, interval: Interval, count: number): IsoDate {
  const { countPerYear, dayCount } = INTERVAL_RULES[interval];
  return countPerYear > 12
    ? addDays(date, count * dayCount)
    : addMonths(date, (count * 12) / countPerYear);
}
