import { countDaysBetween, getMonthRange, shiftMonth, toIsoMonth, type IsoDate } from '../dates';
import { sumCents } from '../money';
import { getObservedDate, type CashHistory } from './cashHistory';
import type { RecurringSeries } from './recurringSeries';

/**
 * The next payment of `series` if it settles a deferred-debit card, else null. It does when its
 * last payment was the card's debt at the end of the month before. The next one is then the debt
 * so far, plus the usual spending for the days of that month that the books do not cover yet.
 */
export function estimateSettlementCents(
  history: CashHistory,
  series: RecurringSeries,
): number | null {
  const { lastPayment, nextDate, interval, isAmountFixed } = series;
  if (interval !== 'monthly' || isAmountFixed || lastPayment.amountCents > 0) return null;
  const lastCutOffDate = getMonthRange(shiftMonth(toIsoMonth(lastPayment.date), -1)).endDate;
  const card = [...history.accountsById.values()].find(
    ({ id, type }) =>
      type === 'liability' &&
      history.observedDates.has(id) &&
      getBalanceCents(history, id, lastCutOffDate) === lastPayment.amountCents,
  );
  if (!card) return null;

  const { startDate, endDate } = getMonthRange(shiftMonth(toIsoMonth(nextDate), -1));
  const observedDate = getObservedDate(history, card.id);
  if (observedDate < lastPayment.date) return null;
  const missingShare =
    Math.max(countDaysBetween(observedDate, endDate), 0) /
    (countDaysBetween(startDate, endDate) + 1);
  const debtCents = getBalanceCents(history, card.id, endDate);
  return Math.min(debtCents + Math.round(series.amountCents * missingShare), 0);
}

function getBalanceCents(history: CashHistory, accountId: number, date: IsoDate): number {
  const laterCents = sumCents(history.pastMovements, (movement) =>
    movement.accountId === accountId && movement.date > date ? movement.amountCents : 0,
  );
  return (history.balancesCents.get(accountId) ?? 0) - laterCents;
}
