import {
  addDays,
  addMonths,
  countDaysBetween,
  isDateInRange,
  shiftOffWeekend,
  type DateRange,
  type IsoDate,
} from '../../src/domain/dates';
import type { Random } from './createRandom';
import { EMPLOYER_NAMES, type SeriesTemplate } from './recurringCatalog';
import type { OwnAccountKey, Schedule } from './types';

const MONTHS_PER_INTERVAL = { monthly: 1, quarterly: 3, yearly: 12 };
const YEARLY_PRICE_RISE_PROBABILITY = 0.6;

/** The bills and benefits that this household has among `templates`. */
export function generateSchedules(
  random: Random,
  range: DateRange,
  templates: SeriesTemplate[],
): Schedule[] {
  return templates
    .filter((template) => random.drawBoolean(template.probability ?? 1))
    .map((template) => generateSchedule(random, range, template));
}

/** One or two monthly salaries that add up to `totalCents` over `range`. */
export function generateSalaries(random: Random, range: DateRange, totalCents: number): Schedule[] {
  const employerNames = EMPLOYER_NAMES.slice(0, random.drawBoolean(0.85) ? 2 : 1);
  const salaries = employerNames.map((names) =>
    generateSchedule(random, range, {
      categoryKey: 'salaries',
      names: names.map((name) => `SALAIRE ${name}`),
      interval: 'monthly',
      method: 'transferIn',
      euros: [2000, 3000],
      variation: random.drawItem([0, 0.02, 0.05]),
    }),
  );
  const payments = salaries.flatMap((salary) => salary.payments);
  const unscaledCents = payments.reduce((sum, payment) => sum + payment.amountCents, 0);
  for (const payment of payments) {
    payment.amountCents = Math.round((payment.amountCents * totalCents) / unscaledCents);
  }
  return salaries;
}

function generateSchedule(random: Random, range: DateRange, template: SeriesTemplate): Schedule {
  const { categoryKey, interval, method, variation = 0 } = template;
  const merchantId = random.drawItem(template.names);
  const accountKey: OwnAccountKey =
    method === 'card' && random.drawBoolean(0.5) ? 'secondChecking' : 'checking';
  const id = `${accountKey}:${merchantId}`;
  const activeRange = template.isCancellable ? drawActiveRange(random, range) : range;
  const getPriceCents = drawPriceHistory(random, range, template);
  const sign = method === 'transferIn' ? 1 : -1;
  // Employers pay before a weekend and creditors collect after it; cards are charged on any day.
  const shiftDirection = categoryKey === 'salaries' ? -1 : 1;

  const payments = listDueDates(random, range, template)
    .map((date) => (method === 'card' ? date : shiftOffWeekend(date, shiftDirection)))
    .filter((date) => isDateInRange(date, activeRange))
    .map((date) => ({
      accountKey,
      date,
      amountCents:
        sign * Math.round(getPriceCents(date) * random.drawNumber(1 - variation, 1 + variation)),
      categoryKey,
      merchantId,
      method,
      seriesId: id,
      transferId: null,
    }));
  const hasStopped = activeRange.endDate < range.endDate;
  return { series: { id, accountKey, merchantId, categoryKey, interval, hasStopped }, payments };
}

function drawActiveRange(random: Random, range: DateRange): DateRange {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  const changeDate = addDays(range.startDate, Math.round(dayCount * random.drawNumber(0.3, 0.85)));
  return random.drawItem([
    range,
    range,
    { ...range, startDate: changeDate },
    { ...range, endDate: changeDate },
  ]);
}

/** Covers every calendar year that `range` overlaps. */
function listDueDates(random: Random, range: DateRange, template: SeriesTemplate): IsoDate[] {
  const firstYear = Number(range.startDate.slice(0, 4));
  const yearCount = Number(range.endDate.slice(0, 4)) - firstYear + 1;
  const isSalary = template.categoryKey === 'salaries';
  const day = isSalary ? random.drawInteger(24, 31) : random.drawInteger(1, 22);
  const januaryDate = addDays(`${firstYear}-01-01`, day - 1);
  if (template.interval === 'weekly') {
    const firstDate = shiftOffWeekend(addDays(januaryDate, -21), -1);
    return Array.from({ length: yearCount * 53 + 3 }, (_, index) => addDays(firstDate, index * 7));
  }
  const monthStep = MONTHS_PER_INTERVAL[template.interval];
  const firstMonth = template.month ?? random.drawInteger(1, monthStep);
  return Array.from({ length: (yearCount * 12) / monthStep }, (_, index) =>
    addMonths(januaryDate, firstMonth - 1 + index * monthStep),
  );
}

/** A price that steps up on some anniversaries and ends within `template.euros`. */
function drawPriceHistory(
  random: Random,
  range: DateRange,
  template: SeriesTemplate,
): (date: IsoDate) => number {
  const rises: { date: IsoDate; factor: number }[] = [];
  const lastAnniversary = addDays(range.endDate, -random.drawInteger(0, 364));
  for (let date = lastAnniversary; date > range.startDate; date = addMonths(date, -12)) {
    if (template.categoryKey === 'salaries') {
      rises.push({ date, factor: random.drawNumber(1.01, 1.03) });
    } else if (random.drawBoolean(YEARLY_PRICE_RISE_PROBABILITY)) {
      rises.push({ date, factor: random.drawNumber(1.01, template.isCancellable ? 1.14 : 1.06) });
    }
  }
  const finalPriceCents = random.drawNumber(...template.euros) * 100;
  return (date) =>
    rises.reduce(
      (cents, rise) => (date < rise.date ? cents / rise.factor : cents),
      finalPriceCents,
    );
}
