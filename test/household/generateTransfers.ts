import { groupByKey } from '../../src/domain/collections';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isDateInRange,
  listMonths,
  shiftMonth,
  shiftOffWeekend,
  toIsoMonth,
  type DateRange,
  type IsoDate,
} from '../../src/domain/dates';
import { compareByDate } from './compareByDate';
import type { Random } from './createRandom';
import type { ExternalPayment, OwnAccountKey, Payment, Schedule } from './types';

/** A transfer between `checking` and another own account. */
interface Transfer {
  date: IsoDate;
  /** Positive from `checking` to the other account. */
  amountCents: number;
}

type OtherAccountKey = Exclude<OwnAccountKey, 'checking'>;

const SETTLEMENT_NAME = 'RELEVE CARTE DEBIT DIFFERE';
const ROUNDING_STEP_CENTS = 5000;

export function sumAmountCents(payments: { amountCents: number }[]): number {
  return payments.reduce((sum, payment) => sum + payment.amountCents, 0);
}

export function roundUpCents(cents: number): number {
  return Math.ceil(cents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS;
}

/** The card's monthly settlement, and the standing order that funds `secondChecking`. */
export function generateTransferSchedules(
  random: Random,
  range: DateRange,
  payments: Payment[],
): Schedule[] {
  const months = listMonths(range);
  const cardPaymentsByMonth = groupByKey(
    payments.filter((payment) => payment.accountKey === 'creditCard'),
    (payment) => toIsoMonth(payment.date),
  );
  const settlementDay = random.drawInteger(1, 5);
  const settlements = months.map((month) => ({
    date: shiftOffWeekend(`${shiftMonth(month, 1)}-0${settlementDay}`, 1),
    amountCents: -sumAmountCents(cardPaymentsByMonth.get(month) ?? []),
  }));

  // The standing order is revised every twelve months, to cover the spending of those months.
  const orderDay = random.drawInteger(1, 9);
  const getPeriodIndex = (date: IsoDate) => Math.floor(months.indexOf(toIsoMonth(date)) / 12);
  const secondPaymentsByPeriod = groupByKey(
    payments.filter((payment) => payment.accountKey === 'secondChecking'),
    (payment) => getPeriodIndex(payment.date),
  );
  const standingOrders = months.map((month) => {
    const periodIndex = Math.min(getPeriodIndex(month), Math.floor(months.length / 12) - 1);
    const spentCents = -sumAmountCents(secondPaymentsByPeriod.get(periodIndex) ?? []);
    return {
      date: shiftOffWeekend(`${month}-0${orderDay}`, 1),
      amountCents: Math.ceil(spentCents / 12 / 1000) * 1000,
    };
  });

  return [
    ...createSchedules(random, range, 'creditCard', settlements),
    ...createSchedules(random, range, 'secondChecking', standingOrders),
  ];
}

/**
 * Irregular transfers that keep the balance of `checking` above a floor, and move its excess to
 * `savings`. `checkingPayments` are all the other movements of `checking`.
 */
export function generateSavingsTransfers(
  random: Random,
  range: DateRange,
  checkingPayments: ExternalPayment[],
  openingBalanceCents: number,
  monthlyIncomeCents: number,
): Payment[] {
  const transfers: Transfer[] = [];
  let balanceCents = openingBalanceCents;
  const paymentsByDate = groupByKey([...checkingPayments].sort(compareByDate), ({ date }) => date);
  for (const [date, payments] of paymentsByDate) {
    balanceCents += sumAmountCents(payments);
    const balanceRatio = balanceCents / monthlyIncomeCents;
    const isLow = balanceRatio < 0.08;
    if (!isLow && !(balanceRatio > 1.3 && random.drawBoolean(0.3))) continue;
    const targetCents = monthlyIncomeCents * (isLow ? 0.25 : 1.15);
    const amountCents = roundUpCents(balanceCents - targetCents);
    const transferDate = isLow ? getLaterDate(addDays(date, -2), range.startDate) : date;
    transfers.push({ date: transferDate, amountCents });
    balanceCents -= amountCents;
  }
  return transfers.flatMap((transfer, index) =>
    createSides(random, range, 'savings', transfer, index),
  );
}

function createSchedules(
  random: Random,
  range: DateRange,
  otherKey: OtherAccountKey,
  transfers: Transfer[],
): Schedule[] {
  const sides = transfers
    .filter((transfer) => isDateInRange(transfer.date, range) && transfer.amountCents > 0)
    .flatMap((transfer, index) => createSides(random, range, otherKey, transfer, index));
  return [...groupByKey(sides, (side) => side.accountKey)].map(([accountKey, payments]) => {
    const merchantId = getCounterpartyName(accountKey, otherKey);
    const id = `${accountKey}:${merchantId}`;
    return {
      series: {
        id,
        accountKey,
        merchantId,
        categoryKey: 'transferClearing',
        interval: 'monthly',
        hasStopped: false,
      },
      payments: payments.map((payment) => ({ ...payment, seriesId: id })),
    };
  });
}

function createSides(
  random: Random,
  range: DateRange,
  otherKey: OtherAccountKey,
  { date, amountCents }: Transfer,
  index: number,
): Payment[] {
  const isSettlement = otherKey === 'creditCard';
  const delayInDays = isSettlement ? 0 : random.drawInteger(otherKey === 'savings' ? 0 : 1, 2);
  const arrivalDate = getEarlierDate(addDays(date, delayInDays), range.endDate);

  function createSide(accountKey: OwnAccountKey, sideCents: number): Payment {
    const transferMethod = sideCents > 0 ? 'transferIn' : 'transferOut';
    return {
      accountKey,
      date: sideCents > 0 ? arrivalDate : date,
      amountCents: sideCents,
      categoryKey: 'transferClearing',
      merchantId: getCounterpartyName(accountKey, otherKey),
      method: isSettlement ? 'bankOperation' : transferMethod,
      seriesId: null,
      transferId: `${otherKey}:${index}`,
    };
  }
  return [createSide('checking', -amountCents), createSide(otherKey, amountCents)];
}

function getCounterpartyName(accountKey: OwnAccountKey, otherKey: OtherAccountKey): string {
  if (otherKey === 'creditCard') return SETTLEMENT_NAME;
  if (accountKey !== 'checking') return 'COMPTE JOINT';
  return otherKey === 'savings' ? 'LIVRET A' : 'COMPTE PERSONNEL';
}
