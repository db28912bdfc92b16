import { addDays, compareDates, toDayNumber, type IsoDate } from '../dates';
import { MATCH_WINDOW_DAYS } from '../matchWindow';
import { estimateSettlementCents } from './cardSettlements';
import { getBalanceDate, getObservedDate, isCashAccount, type CashHistory } from './cashHistory';
import { listDueDates } from './dueDates';
import { INTERVAL_RULES } from './intervals';
import type { Movement } from './movements';
import type { RecurringSeries } from './recurringSeries';
import { getRelativeDifference } from './statistics';

export interface ExpectedInstalment {
  loanName: string;
  date: IsoDate;
  payingAccountId: number;
  loanAccountId: number;
  /** Positive, with insurance. */
  totalCents: number;
}

/** A dated movement that the forecast expects on a cash account. */
export interface ForecastItem {
  /** `entry` is one that the user dated in the future. */
  source: RecurringSeries['kind'] | 'instalment' | 'entry';
  accountId: number;
  counterAccountId: number | null;
  name: string | null;
  dueDate: IsoDate;
  /** The day on which it is counted. A payment that the books show to be late counts tomorrow. */
  date: IsoDate;
  isLate: boolean;
  amountCents: number;
}

type DueItem = Omit<ForecastItem, 'date' | 'isLate'>;

const SAME_PAYMENT_DIFFERENCE = 0.02;

/** In date order. It includes what fell due between the end of the books and today. */
export function listForecastItems(
  history: CashHistory,
  instalments: readonly ExpectedInstalment[],
  endDate: IsoDate,
): ForecastItem[] {
  return [
    ...listSeriesItems(history, endDate),
    ...instalments.map(toInstalmentItem),
    ...history.futureMovements.map(toEntryItem),
  ]
    .filter(({ accountId, dueDate }) => isCashAccount(history, accountId) && dueDate <= endDate)
    .flatMap((item) => scheduleItem(history, item) ?? [])
    .sort((first, second) => compareDates(first.date, second.date));
}

function listSeriesItems(history: CashHistory, endDate: IsoDate): DueItem[] {
  const unmatchedEntries = new Set(history.futureMovements);
  const isAlreadyEntered = (series: RecurringSeries, dueDate: IsoDate): boolean => {
    const entry = [...unmatchedEntries].find((item) => isPaymentOf(series, dueDate, item));
    return entry !== undefined && unmatchedEntries.delete(entry);
  };

  return history.seriesList
    .filter(({ status, dismissalId }) => status !== 'stopped' && dismissalId === null)
    .flatMap((series) => {
      const { kind, accountId, counterAccountId, name, nextDate } = series;
      const nextCents = estimateSettlementCents(history, series) ?? series.amountCents;
      return listDueDates(series, endDate)
        .filter((dueDate) => dueDate >= nextDate && !isAlreadyEntered(series, dueDate))
        .map((dueDate) => {
          const amountCents = dueDate === nextDate ? nextCents : series.amountCents;
          return { source: kind, accountId, counterAccountId, name, dueDate, amountCents };
        })
        .filter(({ amountCents }) => amountCents !== 0);
    });
}

/** An entry typed ahead rarely has the bank's label, so its amount can identify it instead. */
function isPaymentOf(series: RecurringSeries, dueDate: IsoDate, entry: Movement): boolean {
  const { toleranceDays } = INTERVAL_RULES[series.interval];
  return (
    entry.accountId === series.accountId &&
    Math.abs(entry.dayNumber - toDayNumber(dueDate)) <= toleranceDays &&
    (entry.payeeKey === series.lastPayment.payeeKey ||
      getRelativeDifference(entry.amountCents, series.amountCents) <= SAME_PAYMENT_DIFFERENCE)
  );
}

function toInstalmentItem(instalment: ExpectedInstalment): DueItem {
  return {
    source: 'instalment',
    accountId: instalment.payingAccountId,
    counterAccountId: instalment.loanAccountId,
    name: instalment.loanName,
    dueDate: instalment.date,
    amountCents: -instalment.totalCents,
  };
}

function toEntryItem(movement: Movement): DueItem {
  const { accountId, counterAccountId, description, date, amountCents } = movement;
  const name = description || null;
  return { source: 'entry', accountId, counterAccountId, name, dueDate: date, amountCents };
}

/** Null for an item that the account's balance already includes, or that is no longer expected. */
function scheduleItem(history: CashHistory, item: DueItem): ForecastItem | null {
  const { accountId, dueDate, source } = item;
  const observedDate = getObservedDate(history, accountId);
  const balanceDate = getBalanceDate(history, accountId);
  if (dueDate > balanceDate) return { ...item, date: dueDate, isLate: false };
  if (balanceDate > observedDate) return null;
  if (source === 'instalment' && dueDate < addDays(observedDate, -MATCH_WINDOW_DAYS)) return null;
  return { ...item, date: addDays(observedDate, 1), isLate: dueDate < observedDate };
}
