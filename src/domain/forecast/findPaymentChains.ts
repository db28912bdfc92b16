import { groupByKey } from '../collections';
import { INTERVAL_RULES, INTERVALS, type Interval } from './intervals';
import type { Movement } from './movements';
import { getMedian, getRelativeDifference, listConsecutivePairs } from './statistics';

/** Payments that follow one another at an interval, oldest first. */
export interface PaymentChain {
  interval: Interval;
  payments: Movement[];
}

/** A payment and a possible next one. */
interface Link {
  from: Movement;
  to: Movement;
  isRegular: boolean;
  /** The distance in days from one whole interval. */
  dayOffset: number;
  amountDifference: number;
}

const MAX_CHAINS_PER_PAYEE = 4;
/** A shop has chance regularities; a payee of bills has few payments outside its series. */
const MIN_COVERED_SHARE = 0.75;
const MIN_REGULAR_SHARE = 0.7;
/** From this many payments, regular dates prove a series whatever its amounts. */
const LONG_CHAIN_LENGTH = 6;
/** What a weekend and the length of a month explain. */
const PUNCTUAL_DAY_OFFSET = 3.5;
const STABLE_AMOUNT_DIFFERENCE = 0.08;
const MAX_PRICE_CHANGE = 0.25;

/** The series among the payments of one payee on one account, which are oldest first. */
export function findPaymentChains(payments: readonly Movement[]): PaymentChain[] {
  const chains = findCoveringChains(payments);
  return chains.length > 0 ? chains : findFixedPriceChains(payments);
}

function findCoveringChains(payments: readonly Movement[]): PaymentChain[] {
  const spanInDays = (payments.at(-1)?.dayNumber ?? 0) - (payments[0]?.dayNumber ?? 0);
  const minCoveredCount = payments.length * MIN_COVERED_SHARE;
  for (const interval of INTERVALS) {
    const { dayCount, minPaymentCount } = INTERVAL_RULES[interval];
    const capacity = MAX_CHAINS_PER_PAYEE * (spanInDays / dayCount + 2);
    if (payments.length < minPaymentCount || minCoveredCount > capacity) continue;

    const candidates = linkPayments(payments, interval).filter((chain) => isCredible(chain));
    // Any busy shop can be cut into several monthly chains, so each one needs more evidence.
    const chains = candidates.length > 1 ? candidates.filter(isSteady) : candidates;
    const coveredCount = chains.reduce((count, chain) => count + chain.payments.length, 0);
    if (chains.length <= MAX_CHAINS_PER_PAYEE && coveredCount >= minCoveredCount) return chains;
  }
  return [];
}

/** A subscription among the purchases at one shop shows as an amount that repeats exactly. */
function findFixedPriceChains(payments: readonly Movement[]): PaymentChain[] {
  const freePayments = new Set(payments);
  const chains: PaymentChain[] = [];
  for (const group of groupByKey(payments, ({ amountCents }) => amountCents).values()) {
    if (group.length < 3) continue;
    for (const chain of findCoveringChains(group.filter((item) => freePayments.has(item)))) {
      const isLongEnough = chain.payments.length > INTERVAL_RULES[chain.interval].minPaymentCount;
      if (!isLongEnough || !isSteady(chain)) continue;
      const extendedChain = extendChain(chain, [...freePayments]);
      for (const payment of extendedChain.payments) freePayments.delete(payment);
      chains.push(extendedChain);
    }
  }
  return chains;
}

/** Follows a chain past a change of price. */
function extendChain(chain: PaymentChain, payments: readonly Movement[]): PaymentChain {
  const lastPayments = chain.payments.slice(-1);
  const [link] = lastPayments
    .flatMap((from) => payments.map((to) => buildLink(from, to, chain.interval)))
    .filter(({ isRegular, dayOffset }) => isRegular && dayOffset <= PUNCTUAL_DAY_OFFSET)
    .filter(({ amountDifference }) => amountDifference <= MAX_PRICE_CHANGE)
    .sort(compareLinks);
  return link ? extendChain({ ...chain, payments: [...chain.payments, link.to] }, payments) : chain;
}

/** Gives each payment at most one successor and one predecessor, best links first. */
function linkPayments(payments: readonly Movement[], interval: Interval): PaymentChain[] {
  const successors = new Map<Movement, Movement>();
  const linkedPayments = new Set<Movement>();
  for (const { from, to } of listPossibleLinks(payments, interval).sort(compareLinks)) {
    if (successors.has(from) || linkedPayments.has(to)) continue;
    successors.set(from, to);
    linkedPayments.add(to);
  }
  return payments
    .filter((payment) => !linkedPayments.has(payment))
    .map((firstPayment) => {
      const chainPayments = [firstPayment];
      for (let next = successors.get(firstPayment); next; next = successors.get(next)) {
        chainPayments.push(next);
      }
      return { interval, payments: chainPayments };
    });
}

/** Regular links, and those that bridge skipped payments or a new debit day at a similar price. */
function listPossibleLinks(payments: readonly Movement[], interval: Interval): Link[] {
  const { dayCount, toleranceDays } = INTERVAL_RULES[interval];
  const links: Link[] = [];
  for (const [index, from] of payments.entries()) {
    for (let next = index + 1, to = payments[next]; to; next += 1, to = payments[next]) {
      const gapInDays = to.dayNumber - from.dayNumber;
      if (gapInDays > 3 * dayCount + toleranceDays) break;
      const link = buildLink(from, to, interval);
      const isBridge = gapInDays > dayCount / 2 && link.amountDifference <= MAX_PRICE_CHANGE;
      if (link.isRegular || isBridge) links.push(link);
    }
  }
  return links;
}

function buildLink(from: Movement, to: Movement, interval: Interval): Link {
  const { dayCount, toleranceDays } = INTERVAL_RULES[interval];
  const dayOffset = Math.abs(to.dayNumber - from.dayNumber - dayCount);
  const amountDifference = getRelativeDifference(from.amountCents, to.amountCents);
  return { from, to, isRegular: dayOffset <= toleranceDays, dayOffset, amountDifference };
}

function compareLinks(first: Link, second: Link): number {
  if (first.isRegular !== second.isRegular) return first.isRegular ? -1 : 1;
  const amountOrder = first.isRegular ? first.amountDifference - second.amountDifference : 0;
  return amountOrder || first.dayOffset - second.dayOffset;
}

function listLinks({ payments, interval }: PaymentChain): Link[] {
  return listConsecutivePairs(payments).map(([from, to]) => buildLink(from, to, interval));
}

/** The shorter the chain, the more exact its dates or its amounts must be. */
function isCredible(chain: PaymentChain): boolean {
  const { length } = chain.payments;
  if (length < INTERVAL_RULES[chain.interval].minPaymentCount) return false;
  const links = listLinks(chain);
  const regularCount = links.filter(({ isRegular }) => isRegular).length;
  if (regularCount < links.length * MIN_REGULAR_SHARE) return false;
  if (length >= LONG_CHAIN_LENGTH) return true;

  const isPunctual = links.every(({ dayOffset }) => dayOffset <= PUNCTUAL_DAY_OFFSET);
  const isStable = links.every((link) => link.amountDifference <= STABLE_AMOUNT_DIFFERENCE);
  const isFixed = links.every(({ amountDifference }) => amountDifference === 0);
  return length > 2 ? isPunctual || isStable : (isPunctual && isStable) || isFixed;
}

function isSteady(chain: PaymentChain): boolean {
  const links = listLinks(chain);
  const punctualCount = links.filter(({ dayOffset }) => dayOffset <= PUNCTUAL_DAY_OFFSET).length;
  return (
    punctualCount >= links.length * MIN_REGULAR_SHARE &&
    getMedian(links.map((link) => link.amountDifference)) <= STABLE_AMOUNT_DIFFERENCE
  );
}
