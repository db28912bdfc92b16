import { compareDates, countDaysBetween, type IsoDate } from '../dates';
import type { StatementRow } from '../imports/statement';
import { MATCH_WINDOW_DAYS } from '../matchWindow';

/** A movement that a loan or an asset expects on a bank account. */
export interface ExpectedPayment {
  bankAccountId: number;
  /** The account of the loan or asset. */
  linkedAccountId: number;
  date: IsoDate;
  /** Debit minus credit on the bank account: negative for money going out. */
  netCents: number;
  toleranceCents: number;
}

/** An entry whose bank line is close to an expected payment in date and amount. */
export interface PaymentMatch {
  /** The index of that payment. */
  paymentIndex: number;
  entryId: number;
  date: IsoDate;
  description: string;
  netCents: number;
  isUnclassified: boolean;
  isLocked: boolean;
}

/**
 * Pairs payments and entries one to one: the closest amounts first, then unclassified entries,
 * then the closest dates. The result is in date order.
 */
export function selectBestMatches<Match extends Omit<PaymentMatch, 'isLocked'>>(
  payments: readonly ExpectedPayment[],
  candidates: readonly Match[],
): Match[] {
  const rankedCandidates = candidates
    .flatMap((match) => {
      const payment = payments[match.paymentIndex];
      if (!payment) return [];
      const amountDistance = Math.abs(match.netCents - payment.netCents);
      const dateDistance = Math.abs(countDaysBetween(match.date, payment.date));
      return { match, amountDistance, dateDistance };
    })
    .sort(
      (first, second) =>
        first.amountDistance - second.amountDistance ||
        Number(second.match.isUnclassified) - Number(first.match.isUnclassified) ||
        first.dateDistance - second.dateDistance,
    );

  const matchesByPaymentIndex = new Map<number, Match>();
  const matchedEntryIds = new Set<number>();
  for (const { match } of rankedCandidates) {
    if (matchesByPaymentIndex.has(match.paymentIndex) || matchedEntryIds.has(match.entryId)) {
      continue;
    }
    matchesByPaymentIndex.set(match.paymentIndex, match);
    matchedEntryIds.add(match.entryId);
  }
  return [...matchesByPaymentIndex.values()].sort((first, second) =>
    compareDates(first.date, second.date),
  );
}

/** The numbers of the rows, at most one a payment, that would match `payments` once imported. */
export function matchPaymentRows(
  payments: readonly ExpectedPayment[],
  rows: readonly StatementRow[],
): number[] {
  const candidates = payments.flatMap(({ date, netCents, toleranceCents }, paymentIndex) =>
    rows
      .filter((row) => Math.abs(row.amountCents - netCents) <= toleranceCents)
      .filter((row) => Math.abs(countDaysBetween(row.date, date)) <= MATCH_WINDOW_DAYS)
      .map((row) => ({
        ...row,
        paymentIndex,
        entryId: row.rowNumber,
        netCents: row.amountCents,
        isUnclassified: true,
      })),
  );
  return selectBestMatches(payments, candidates).map(({ entryId }) => entryId);
}
