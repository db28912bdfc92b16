import { addMonths, type IsoDate } from '../../src/domain/dates';
import { generateHousehold } from '../../test/household/generateHousehold';
import type { ExternalPayment, Household } from '../../test/household/types';
import { getLastDueDate } from './seedLoansAndAssets';

const SEED = 15;
const YEAR_COUNT = 5;

/**
 * The joint account keeps room for the loans, whose own seeding step must post their instalments:
 * the mortgage's over the whole history, and the car loan's over the last 33 months.
 */
export function generateDemoHousehold(today: IsoDate): Household {
  const externalPayments = [
    ...listInstalments(today, { day: '05', monthCount: 12 * YEAR_COUNT, amountCents: -100_844 }),
    ...listInstalments(today, { day: '10', monthCount: 33, amountCents: -34_003 }),
  ];
  return generateHousehold({ seed: SEED, endDate: today, yearCount: YEAR_COUNT, externalPayments });
}

function listInstalments(
  today: IsoDate,
  { day, monthCount, amountCents }: { day: string; monthCount: number; amountCents: number },
): ExternalPayment[] {
  const lastDueDate = getLastDueDate(today, day);
  return Array.from({ length: monthCount }, (_, index) => ({
    date: addMonths(lastDueDate, -index),
    amountCents,
  }));
}
