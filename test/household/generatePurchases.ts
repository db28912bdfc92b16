import {
  addDays,
  countDaysBetween,
  splitDate,
  type DateRange,
  type IsoDate,
} from '../../src/domain/dates';
import type { Random } from './createRandom';
import {
  LOCAL_SUFFIXES,
  OPAQUE_PREFIXES,
  SECONDARY_CATEGORY_KEYS,
  SPENDING_TEMPLATES,
  SURNAMES,
  type SpendingTemplate,
} from './spendingCatalog';
import type { OwnAccountKey, Payment } from './types';

const DAYS_PER_YEAR = 365.25;
const YEARLY_INFLATION = 0.02;
// With the merchants of bills, which stay, about 15% of a year's merchants are new.
const YEARLY_MERCHANT_REPLACEMENT_RATE = 0.22;
const SECONDARY_CATEGORY_PROBABILITY = 0.15;
const OPAQUE_NAME_PROBABILITY = 0.3;
const PEAK_MONTH_WEIGHT = 3;

// prettier-ignore
const WEIGHTED_ACCOUNT_KEYS: OwnAccountKey[] = [
  'checking', 'checking', 'checking', 'checking', 'checking', 'creditCard', 'creditCard', 'secondChecking',
];

/** Card purchases and their refunds: the usual number, or `minimumCount` when that is greater. */
export function generatePurchases(
  random: Random,
  range: DateRange,
  minimumCount: number,
): Payment[] {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(range.startDate, index));
  const usedNames = new Set<string>();
  const weightedSources = SPENDING_TEMPLATES.flatMap((template) => {
    const source = {
      template,
      weightedDates: dates.flatMap((date) => repeatInPeakMonth(date, template)),
      drawMerchant: createMerchantPool(random, range, template, usedNames),
    };
    const weight = Math.round(template.purchasesPerYear * random.drawNumber(0.8, 1.2));
    return Array.from({ length: weight }, () => source);
  });
  const usualCount = (weightedSources.length * dayCount) / DAYS_PER_YEAR;

  const payments: Payment[] = [];
  while (payments.length < Math.max(usualCount, minimumCount)) {
    const { template, weightedDates, drawMerchant } = random.drawItem(weightedSources);
    const date = random.drawItem(weightedDates);
    const ageInYears = countDaysBetween(date, range.endDate) / DAYS_PER_YEAR;
    const merchantId = drawMerchant(date);
    const secondaryKey = SECONDARY_CATEGORY_KEYS[merchantId];
    const isSecondary = secondaryKey && random.drawBoolean(SECONDARY_CATEGORY_PROBABILITY);
    const purchase: Payment = {
      accountKey: random.drawItem(WEIGHTED_ACCOUNT_KEYS),
      date,
      amountCents: -Math.round(drawCents(random, template) / (1 + YEARLY_INFLATION * ageInYears)),
      categoryKey: isSecondary ? secondaryKey : template.categoryKey,
      merchantId,
      method: 'card',
      seriesId: null,
      transferId: null,
    };
    payments.push(purchase);
    if (random.drawBoolean(template.refundProbability ?? 0)) {
      const refund = createRefund(random, purchase);
      if (refund.date <= range.endDate) payments.push(refund);
    }
  }
  return payments;
}

function repeatInPeakMonth(date: IsoDate, { peakMonths }: SpendingTemplate): IsoDate[] {
  const isPeak = peakMonths?.includes(splitDate(date).month);
  return isPeak ? Array<IsoDate>(PEAK_MONTH_WEIGHT).fill(date) : [date];
}

function drawCents(random: Random, { euros: [minimum, maximum] }: SpendingTemplate): number {
  const fraction = random.drawNumber(0, 1);
  return (minimum + (maximum - minimum) * fraction * fraction) * 100;
}

function createRefund(random: Random, purchase: Payment): Payment {
  const date = addDays(purchase.date, random.drawInteger(3, 18));
  if (purchase.categoryKey !== 'medicalCare') {
    return { ...purchase, date, amountCents: -purchase.amountCents, method: 'cardRefund' };
  }
  return {
    ...purchase,
    accountKey: 'checking',
    date,
    amountCents: Math.round(-purchase.amountCents * 0.7),
    merchantId: 'CPAM REMBOURSEMENT SOINS',
    method: 'transferIn',
  };
}

/** Each slot of the pool holds one merchant at a time. The first slots get the most purchases. */
function createMerchantPool(
  random: Random,
  range: DateRange,
  template: SpendingTemplate,
  usedNames: Set<string>,
): (date: IsoDate) => string {
  function drawUnusedName(): string {
    const name = drawMerchantName(random, template);
    if (usedNames.has(name)) return drawUnusedName();
    usedNames.add(name);
    return name;
  }

  const slots = Array.from({ length: template.merchantCount }, () => ({
    firstName: drawUnusedName(),
    replacements: [] as { date: IsoDate; name: string }[],
  }));
  for (let date = range.startDate; date <= range.endDate; date = addDays(date, 30)) {
    for (const slot of slots) {
      if (random.drawBoolean(YEARLY_MERCHANT_REPLACEMENT_RATE / 12)) {
        slot.replacements.unshift({ date, name: drawUnusedName() });
      }
    }
  }
  const weightedSlots = slots.flatMap((_, index) => slots.slice(0, index + 1));

  return (date) => {
    const { firstName, replacements } = random.drawItem(weightedSlots);
    return replacements.find((replacement) => replacement.date <= date)?.name ?? firstName;
  };
}

function drawMerchantName(random: Random, { chainNames, trades }: SpendingTemplate): string {
  if (random.drawBoolean(chainNames.length / (chainNames.length + trades.length))) {
    return random.drawItem(chainNames);
  }
  if (random.drawBoolean(OPAQUE_NAME_PROBABILITY)) {
    return `${random.drawItem(OPAQUE_PREFIXES)} ${random.drawItem(SURNAMES)}`;
  }
  return `${random.drawItem(trades)} ${random.drawItem([...LOCAL_SUFFIXES, ...SURNAMES])}`;
}
