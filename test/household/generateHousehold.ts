import { groupByKey } from '../../src/domain/collections';
import { addDays, addMonths, listMonths, type DateRange } from '../../src/domain/dates';
import { compareByDate } from './compareByDate';
import { createLabelFormatter } from './createLabelFormatter';
import { createRandom, type Random } from './createRandom';
import { generatePurchases } from './generatePurchases';
import { generateSalaries, generateSchedules } from './generateSchedules';
import {
  generateSavingsTransfers,
  generateTransferSchedules,
  roundUpCents,
  sumAmountCents,
} from './generateTransfers';
import {
  COMMON_TEMPLATES,
  OWNER_TEMPLATES,
  PARENT_TEMPLATES,
  RENT_TEMPLATE,
  type SeriesTemplate,
} from './recurringCatalog';
import type { Household, HouseholdOptions, Payment, Schedule } from './types';

/** A synthetic household's bank transactions with their ground truth. Equal options, equal result. */
export function generateHousehold(options: HouseholdOptions): Household {
  const { seed, endDate, yearCount, entryCount, externalPayments = [] } = options;
  const random = createRandom(seed);
  const range = { startDate: addDays(addMonths(endDate, -12 * yearCount), 1), endDate };
  const formatLabel = createLabelFormatter(random);

  const bills = generateSchedules(
    random,
    range,
    drawTemplates(random, externalPayments.length > 0),
  );
  // Every month has at least one salary and both sides of two transfers; a margin covers the bounds.
  const minimumScheduledCount = listPayments(bills).length + 5 * (12 * yearCount - 2);
  const purchases = generatePurchases(random, range, (entryCount ?? 0) - minimumScheduledCount);
  const spending = [...listPayments(bills), ...purchases];
  const incomeCents =
    -sumAmountCents([...spending, ...externalPayments]) * random.drawNumber(1.04, 1.08);
  const schedules = [
    ...bills,
    ...generateSalaries(random, range, incomeCents),
    ...generateTransferSchedules(random, range, spending),
  ];

  const monthlyIncomeCents = incomeCents / (12 * yearCount);
  const openingBalancesCents = {
    checking: Math.round(monthlyIncomeCents * random.drawNumber(0.7, 0.9)),
    secondChecking: Math.round(monthlyIncomeCents * random.drawNumber(0.2, 0.3)),
    savings: roundUpCents(monthlyIncomeCents * random.drawNumber(1, 2)),
    creditCard: 0,
  };
  const payments = [...listPayments(schedules), ...purchases];
  const savingsTransfers = generateSavingsTransfers(
    random,
    range,
    [...payments.filter((payment) => payment.accountKey === 'checking'), ...externalPayments],
    openingBalancesCents.checking,
    monthlyIncomeCents,
  );
  const interest = generateInterest(range, openingBalancesCents.savings, savingsTransfers);
  const allPayments = [...payments, ...savingsTransfers, ...interest.payments].sort(compareByDate);

  // The oldest payments beyond `entryCount` become part of the opening balances.
  const excessCount = allPayments.length - (entryCount ?? allPayments.length);
  for (const payment of allPayments.slice(0, excessCount)) {
    openingBalancesCents[payment.accountKey] += payment.amountCents;
  }
  const transactions = allPayments.slice(excessCount).map((payment) => {
    const { method, ...transaction } = payment;
    return { ...transaction, description: formatLabel(payment) };
  });

  const occurrencesBySeries = groupByKey(transactions, (transaction) => transaction.seriesId);
  const series = [...schedules, interest].flatMap((schedule) => {
    const occurrences = occurrencesBySeries.get(schedule.series.id);
    return occurrences ? [{ ...schedule.series, occurrenceCount: occurrences.length }] : [];
  });
  const startDate = transactions[0]?.date ?? endDate;
  return { startDate, endDate, openingBalancesCents, transactions, series };
}

function drawTemplates(random: Random, hasLoans: boolean): SeriesTemplate[] {
  const isOwner = random.drawBoolean(0.4) || hasLoans;
  return [
    ...COMMON_TEMPLATES,
    ...(isOwner ? OWNER_TEMPLATES : [RENT_TEMPLATE]),
    ...(random.drawBoolean(0.65) ? PARENT_TEMPLATES : []),
  ];
}

function listPayments(schedules: Schedule[]): Payment[] {
  return schedules.flatMap((schedule) => schedule.payments);
}

/** 2% of the balance of `savings`, paid on 31 December. */
function generateInterest(range: DateRange, openingCents: number, transfers: Payment[]): Schedule {
  const id = 'savings:interest';
  const source = {
    accountKey: 'savings',
    merchantId: 'INTERETS CREDITEURS',
    categoryKey: 'interestIncome',
  } as const;
  const payments = listMonths(range)
    .map((month) => `${month}-31`)
    .filter((date) => date.endsWith('12-31') && date <= range.endDate)
    .map((date): Payment => {
      const sides = transfers.filter((side) => side.accountKey === 'savings' && side.date <= date);
      const amountCents = Math.round((openingCents + sumAmountCents(sides)) * 0.02);
      return {
        ...source,
        date,
        amountCents,
        method: 'bankOperation',
        seriesId: id,
        transferId: null,
      };
    })
    .filter((payment) => payment.amountCents > 0);
  return { series: { ...source, id, interval: 'yearly', hasStopped: false }, payments };
}
