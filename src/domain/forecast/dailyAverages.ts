import { groupByKey } from '../collections';
import { addDays, countDaysBetween, getLaterDate } from '../dates';
import { sumCents } from '../money';
import { getObservedDate, isCashAccount, type CashHistory } from './cashHistory';
import type { Movement } from './movements';

/** Three months, less the few days by which a statement's rows fall short of its period. */
export const MIN_HISTORY_DAY_COUNT = 85;
const AVERAGE_DAY_COUNT = 365;
const DAYS_PER_MONTH = 30.4;
const MIN_HABIT_COUNT = 3;

/** What an account gains or loses on an average day, outside its series and loans. */
export interface DailyAverage {
  accountId: number;
  externalCents: number;
  /** Cash withdrawals, which leave the account and stay in the household's cash. */
  withdrawalCents: number;
}

/**
 * Occasional transfers are left out: they are how the user reacts to a low balance, which the
 * forecast is there to show. A dismissed series is ordinary spending again.
 */
export function calculateDailyAverages(history: CashHistory): DailyAverage[] {
  const startDate = getLaterDate(
    history.completeFromDate,
    addDays(history.lastDate, 1 - AVERAGE_DAY_COUNT),
  );
  const seriesPayments = new Set(
    history.seriesList
      .filter(({ dismissalId, status }) => dismissalId === null || status === 'stopped')
      .flatMap(({ payments }) => payments),
  );
  const movements = history.pastMovements.filter(
    ({ accountId, date }) => date >= startDate && isCashAccount(history, accountId),
  );
  const dayCount = countDaysBetween(getLaterDate(startDate, history.firstDate), history.lastDate);
  const oneOffs = findOneOffs(history, movements, dayCount + 1);

  return [...groupByKey(movements, ({ accountId }) => accountId)].map(([accountId, items]) => {
    const observedDate = getObservedDate(history, accountId);
    const firstDate = history.pastMovements.find((item) => item.accountId === accountId)?.date;
    const accountDayCount = Math.max(
      countDaysBetween(getLaterDate(startDate, firstDate ?? startDate), observedDate) + 1,
      MIN_HISTORY_DAY_COUNT,
    );
    const otherItems = items.filter(
      (item) => item.date <= observedDate && !seriesPayments.has(item) && !oneOffs.has(item),
    );
    const getAverage = (isCounted: (item: Movement) => boolean): number =>
      sumCents(otherItems.filter(isCounted), (item) => item.amountCents) / accountDayCount;
    return {
      accountId,
      externalCents: getAverage((item) => !isCashAccount(history, item.counterAccountId)),
      withdrawalCents: getAverage(
        (item) => history.accountsById.get(item.counterAccountId ?? 0)?.seedKey === 'wallet',
      ),
    };
  });
}

/** A car or an inheritance: a rare payee, and more than the household spends in a whole month. */
function findOneOffs(
  history: CashHistory,
  movements: readonly Movement[],
  dayCount: number,
): Set<Movement> {
  const outflowCents = sumCents(movements, ({ amountCents, counterAccountId }) =>
    isCashAccount(history, counterAccountId) ? 0 : Math.max(-amountCents, 0),
  );
  const monthlyOutflowCents = (outflowCents * DAYS_PER_MONTH) / dayCount;
  const largeMovements = movements.filter(
    ({ amountCents }) => Math.abs(amountCents) > monthlyOutflowCents,
  );
  const groups = [...groupByKey(largeMovements, ({ payeeKey }) => payeeKey).values()];
  return new Set(groups.filter(({ length }) => length < MIN_HABIT_COUNT).flat());
}
