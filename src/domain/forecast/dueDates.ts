import { fromDayNumber, isWeekend, shiftOffWeekend, toDayNumber, type IsoDate } from '../dates';
import type { PaymentChain } from './findPaymentChains';
import { addIntervals, INTERVAL_RULES } from './intervals';
import { getMedian } from './statistics';

const SAMPLE_SIZE = 7;

/** The dates of the payments that would follow `chain`, up to the first one after `endDate`. */
export function listDueDates(chain: PaymentChain, endDate: IsoDate): IsoDate[] {
  const direction = findWeekendDirection(chain);
  const dates: IsoDate[] = [];
  for (let step = 1; (dates.at(-1) ?? '') <= endDate; step += 1) {
    const date = fromDayNumber(getMedian(projectPayments(chain, step)));
    dates.push(direction === 0 ? date : shiftOffWeekend(date, direction));
  }
  return dates;
}

/**
 * The day numbers on which the recent payments would repeat, `step` intervals after the last one.
 * Most were not shifted by a weekend, so their median is the day that the payee intends.
 */
function projectPayments({ payments, interval }: PaymentChain, step: number): number[] {
  const lastDayNumber = payments.at(-1)?.dayNumber ?? 0;
  const { dayCount, toleranceDays } = INTERVAL_RULES[interval];
  return payments.slice(-SAMPLE_SIZE).flatMap(({ date, dayNumber }) => {
    const ageInDays = lastDayNumber - dayNumber;
    const intervalCount = Math.round(ageInDays / dayCount);
    const isOnCurrentDay = Math.abs(ageInDays - intervalCount * dayCount) <= toleranceDays;
    return isOnCurrentDay ? toDayNumber(addIntervals(date, interval, intervalCount + step)) : [];
  });
}

/** -1 for a payer who pays before a weekend, 1 after it, and 0 when no shift was ever seen. */
function findWeekendDirection(chain: PaymentChain): number {
  if (chain.payments.some(({ dayNumber }) => isWeekend(dayNumber))) return 0;
  const dayNumbers = projectPayments(chain, 0);
  const usualDayNumber = getMedian(dayNumbers);
  return Math.sign(dayNumbers.reduce((sum, dayNumber) => sum + dayNumber - usualDayNumber, 0));
}
