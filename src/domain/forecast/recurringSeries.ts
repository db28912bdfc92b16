import { isPaymentAccount, type Account } from '../accounts';
import { findMerchant, getMerchantName } from '../classify/merchants';
import { groupByKey } from '../collections';
import { addDays, addMonths, compareDates, type IsoDate } from '../dates';
import { sumCents } from '../money';
import { listDueDates } from './dueDates';
import { findPaymentChains, type PaymentChain } from './findPaymentChains';
import { INTERVAL_RULES } from './intervals';
import { removeMonthNames, type Movement } from './movements';
import { getMedian, listConsecutivePairs } from './statistics';

export const SERIES_GROUPS = ['bill', 'income', 'transfer', 'stopped', 'dismissed'] as const;
export type SeriesGroup = (typeof SERIES_GROUPS)[number];

/** Names a series by its payee and one of its payments. */
export type SeriesReference = Pick<Movement, 'accountId' | 'payeeKey' | 'date' | 'amountCents'>;

export interface Dismissal extends SeriesReference {
  id: number;
}

export interface RecurringSeries extends PaymentChain {
  key: string;
  accountId: number;
  /** Null when the labels name nobody, and for a transfer, which its other account names. */
  name: string | null;
  /** That of the latest classified payment. */
  counterAccountId: number | null;
  /** A transfer stays in the household: it goes to savings, or settles a card. */
  kind: 'bill' | 'income' | 'transfer';
  lastPayment: Movement;
  /** The expected payment, positive for money in. */
  amountCents: number;
  yearlyCents: number;
  isAmountFixed: boolean;
  /** The first expected payment that is not in the books. */
  nextDate: IsoDate;
  status: 'active' | 'late' | 'stopped';
  priceRise: { date: IsoDate; previousCents: number } | null;
  dismissalId: number | null;
}

interface SeriesContext {
  accountsById: ReadonlyMap<number, Account>;
  observedDates: ReadonlyMap<number, IsoDate>;
  dismissals: readonly Dismissal[];
}

const AMOUNT_SAMPLE_SIZE = 7;
const PRICE_RISE_MONTH_COUNT = 6;

/** `movements` are past ones, oldest first. The result is ordered by next date. */
export function detectRecurringSeries(
  movements: readonly Movement[],
  context: SeriesContext,
): RecurringSeries[] {
  const groups = groupByKey(movements, ({ accountId, payeeKey }) => `${accountId}:${payeeKey}`);
  return [...groups.values()]
    .flatMap((payments) => {
      const chains = findPaymentChains(payments);
      return chains.flatMap((chain) => describeChain(chain, chains.length === 1, context) ?? []);
    })
    .sort((first, second) => compareDates(first.nextDate, second.nextDate));
}

export function getSeriesGroup({ dismissalId, status, kind }: RecurringSeries): SeriesGroup {
  if (dismissalId !== null) return 'dismissed';
  return status === 'stopped' ? 'stopped' : kind;
}

/** The yearly total of a group, without its sign. */
export function sumYearlyCents(seriesList: readonly RecurringSeries[], group: SeriesGroup): number {
  return sumCents(seriesList, (series) =>
    getSeriesGroup(series) === group ? Math.abs(series.yearlyCents) : 0,
  );
}

export function getMonthlyCents(yearlyCents: number): number {
  return Math.round(yearlyCents / 12);
}

function describeChain(
  chain: PaymentChain,
  isOnlySeriesOfPayee: boolean,
  { accountsById, observedDates, dismissals }: SeriesContext,
): RecurringSeries | null {
  const { payments, interval } = chain;
  const lastPayment = payments.at(-1);
  if (!lastPayment) return null;
  const { accountId, payeeKey, entryId, description } = lastPayment;
  const observedDate = observedDates.get(accountId) ?? lastPayment.date;

  const counterAccountId =
    payments.findLast((payment) => payment.counterAccountId !== null)?.counterAccountId ?? null;
  const kind = getKind(lastPayment, accountsById.get(counterAccountId ?? 0));
  const isAmountFixed = hasFixedAmount(chain);
  const amountCents = estimateAmountCents(chain, isAmountFixed);
  const merchant = kind === 'transfer' ? null : findMerchant(description);
  const dismissal = dismissals.find(
    (item) =>
      item.accountId === accountId &&
      item.payeeKey === payeeKey &&
      (isOnlySeriesOfPayee ||
        payments.some(
          (other) => other.date === item.date && other.amountCents === item.amountCents,
        )),
  );

  return {
    ...chain,
    ...getSchedule(chain, observedDate),
    key: `${accountId}:${entryId}:${lastPayment.amountCents}`,
    accountId,
    name: merchant && removeMonthNames(getMerchantName(merchant)),
    counterAccountId,
    kind,
    lastPayment,
    amountCents,
    yearlyCents: amountCents * INTERVAL_RULES[interval].countPerYear,
    isAmountFixed,
    priceRise: kind === 'bill' && isAmountFixed ? findPriceRise(chain, observedDate) : null,
    dismissalId: dismissal?.id ?? null,
  };
}

function getKind(payment: Movement, counterAccount: Account | undefined): RecurringSeries['kind'] {
  const isLoanGroup = counterAccount?.seedKey === 'loans';
  if (counterAccount && isPaymentAccount(counterAccount) && !isLoanGroup) return 'transfer';
  return payment.amountCents > 0 ? 'income' : 'bill';
}

function getSchedule(
  chain: PaymentChain,
  observedDate: IsoDate,
): Pick<RecurringSeries, 'nextDate' | 'status'> {
  const { lateDays, stopDays } = INTERVAL_RULES[chain.interval];
  const [firstDueDate = observedDate] = listDueDates(chain, '');
  if (firstDueDate < addDays(observedDate, -stopDays)) {
    return { nextDate: firstDueDate, status: 'stopped' };
  }
  const oldestDate = addDays(observedDate, -lateDays);
  const nextDate = listDueDates(chain, oldestDate).find((date) => date >= oldestDate) ?? oldestDate;
  return { nextDate, status: nextDate < observedDate ? 'late' : 'active' };
}

/** A yearly bill has a new price each time, and its last one is still the best estimate. */
function hasFixedAmount({ payments, interval }: PaymentChain): boolean {
  const pairs = listConsecutivePairs(payments.slice(-AMOUNT_SAMPLE_SIZE));
  const repeatCount = pairs.filter(([from, to]) => from.amountCents === to.amountCents).length;
  return interval === 'yearly' || repeatCount * 2 >= pairs.length;
}

/** A fixed bill takes its new price at once; income waits for a second, as it may be a bonus. */
function estimateAmountCents({ payments }: PaymentChain, isAmountFixed: boolean): number {
  const amounts = payments.slice(-AMOUNT_SAMPLE_SIZE).map(({ amountCents }) => amountCents);
  if (!isAmountFixed) return getMedian(amounts);
  const lastCents = amounts.at(-1) ?? 0;
  return lastCents < 0 ? lastCents : getMedian(amounts.slice(-3));
}

function findPriceRise(
  { payments, interval }: PaymentChain,
  observedDate: IsoDate,
): RecurringSeries['priceRise'] {
  const change = listConsecutivePairs(payments).findLast(
    ([from, to]) => from.amountCents !== to.amountCents,
  );
  if (!change) return null;
  const [from, to] = change;
  const monthCount = interval === 'yearly' ? 12 : PRICE_RISE_MONTH_COUNT;
  const isRecent = to.date >= addMonths(observedDate, -monthCount);
  // Bills are negative, so a higher price is a lower amount.
  return isRecent && to.amountCents < from.amountCents
    ? { date: to.date, previousCents: from.amountCents }
    : null;
}
