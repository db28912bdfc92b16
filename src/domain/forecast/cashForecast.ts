import { addDays, compareDates, countDaysBetween, toDayNumber, type IsoDate } from '../dates';
import { sumCents } from '../money';
import { getBalanceDate, isCashAccount, type CashHistory } from './cashHistory';
import { calculateDailyAverages, MIN_HISTORY_DAY_COUNT } from './dailyAverages';
import { listForecastItems, type ExpectedInstalment, type ForecastItem } from './forecastItems';
import { MAX_HISTORY_AGE_IN_DAYS } from './movements';

export const FORECAST_DAY_COUNT = 90;
export const FORECAST_PARTS = [
  'income',
  'bill',
  'instalment',
  'transfer',
  'entry',
  'other',
] as const;
type ForecastPart = (typeof FORECAST_PARTS)[number];

export interface BalancePoint {
  date: IsoDate;
  balanceCents: number;
}

export interface Projection {
  /** Null for all cash. */
  accountId: number | null;
  /** Today's balance in the books. */
  bookCents: number;
  /** The estimated balance at the end of today and of each of the next 90 days. */
  points: BalancePoint[];
  lowestPoint: BalancePoint;
  firstNegativeDate: IsoDate | null;
  items: ForecastItem[];
  /** They add up to the last point minus `bookCents`. */
  partsCents: Record<ForecastPart, number>;
}

export interface ReadyForecast {
  status: 'ready';
  /** The day up to which the main account's books are complete. */
  lastDate: IsoDate;
  allCash: Projection;
  accounts: Projection[];
}

export type CashForecast =
  | ReadyForecast
  /** `progress` is the share, 0 to 1, of the three months that the books hold. */
  | { status: 'shortHistory'; progress: number }
  | { status: 'outdated'; lastDate: IsoDate };

/** A steady daily movement that starts after `balanceDate`. */
interface Drift {
  balanceDate: IsoDate;
  dailyCents: number;
}

export function buildCashForecast(
  history: CashHistory,
  instalments: readonly ExpectedInstalment[],
): CashForecast {
  const { today, firstDate, lastDate, balancesCents } = history;
  const historyDayCount = countDaysBetween(firstDate, lastDate);
  if (historyDayCount < MIN_HISTORY_DAY_COUNT) {
    return { status: 'shortHistory', progress: historyDayCount / MIN_HISTORY_DAY_COUNT };
  }
  if (countDaysBetween(lastDate, today) > MAX_HISTORY_AGE_IN_DAYS) {
    return { status: 'outdated', lastDate };
  }

  const items = listForecastItems(history, instalments, addDays(today, FORECAST_DAY_COUNT));
  const averages = calculateDailyAverages(history).map((average) => ({
    ...average,
    balanceDate: getBalanceDate(history, average.accountId),
  }));
  const cashAccounts = [...history.accountsById.values()].filter(({ isCash }) => isCash);
  const bankAccounts = cashAccounts.filter(
    ({ id, role, seedKey, isArchived }) =>
      balancesCents.has(id) && !role && !isArchived && seedKey !== 'wallet',
  );
  const dates = Array.from({ length: FORECAST_DAY_COUNT + 1 }, (_, day) => addDays(today, day));

  return {
    status: 'ready',
    lastDate,
    allCash: projectBalance(dates, {
      accountId: null,
      bookCents: sumCents(cashAccounts, ({ id }) => balancesCents.get(id) ?? 0),
      items: items.filter(({ counterAccountId }) => !isCashAccount(history, counterAccountId)),
      drifts: averages.map((average) => ({ ...average, dailyCents: average.externalCents })),
    }),
    accounts: bankAccounts.map(({ id }) =>
      projectBalance(dates, {
        accountId: id,
        bookCents: balancesCents.get(id) ?? 0,
        items: items.filter(({ accountId }) => accountId === id),
        drifts: averages
          .filter(({ accountId }) => accountId === id)
          .map((item) => ({ ...item, dailyCents: item.externalCents + item.withdrawalCents })),
      }),
    ),
  };
}

/** The bank account that is the first to go below zero. */
export function findFirstOverdraft(forecast: ReadyForecast): Projection | undefined {
  return forecast.accounts
    .filter(({ firstNegativeDate }) => firstNegativeDate !== null)
    .sort((first, second) =>
      compareDates(first.firstNegativeDate ?? '', second.firstNegativeDate ?? ''),
    )[0];
}

export function getProjectedCents(projection: Projection, dayCount: number): number {
  return projection.points[dayCount]?.balanceCents ?? projection.bookCents;
}

function projectBalance(
  dates: readonly IsoDate[],
  {
    drifts,
    ...source
  }: Pick<Projection, 'accountId' | 'bookCents' | 'items'> & { drifts: Drift[] },
): Projection {
  const { bookCents, items } = source;
  const sumItems = (isCounted: (item: ForecastItem) => boolean): number =>
    sumCents(items, (item) => (isCounted(item) ? item.amountCents : 0));
  const sumDrifts = (date: IsoDate): number =>
    sumCents(drifts, ({ balanceDate, dailyCents }) =>
      Math.round(dailyCents * (toDayNumber(date) - toDayNumber(balanceDate))),
    );
  const sumSource = (part: ForecastPart): number => sumItems((item) => item.source === part);

  const points = dates.map((date) => ({
    date,
    balanceCents: bookCents + sumItems((item) => item.date <= date) + sumDrifts(date),
  }));
  return {
    ...source,
    points,
    lowestPoint: points.reduce((lowest, point) =>
      point.balanceCents < lowest.balanceCents ? point : lowest,
    ),
    firstNegativeDate: points.find(({ balanceCents }) => balanceCents < 0)?.date ?? null,
    partsCents: {
      income: sumSource('income'),
      bill: sumSource('bill'),
      instalment: sumSource('instalment'),
      transfer: sumSource('transfer'),
      entry: sumSource('entry'),
      other: sumDrifts(dates.at(-1) ?? ''),
    },
  };
}
