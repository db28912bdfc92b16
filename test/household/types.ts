import type { DateRange, IsoDate } from '../../src/domain/dates';
import type { SeedKey } from '../../src/domain/seedAccounts';

/** `secondChecking` is at another bank than the other three. */
export const OWN_ACCOUNT_KEYS = ['checking', 'secondChecking', 'savings', 'creditCard'] as const;
export type OwnAccountKey = (typeof OWN_ACCOUNT_KEYS)[number];

export type RecurrenceInterval = 'weekly' | 'monthly' | 'quarterly' | 'yearly';

export type PaymentMethod =
  'card' | 'cardRefund' | 'directDebit' | 'transferIn' | 'transferOut' | 'bankOperation';

/** A statement row (the first four fields) with its ground truth. */
export interface HouseholdTransaction {
  accountKey: OwnAccountKey;
  date: IsoDate;
  /** Positive for money in. */
  amountCents: number;
  description: string;
  /** `transferClearing` on both sides of a transfer. */
  categoryKey: SeedKey;
  /** The counterparty's name, the same at every bank and in every label style. */
  merchantId: string;
  seriesId: string | null;
  /** Shared by the two sides of a transfer. */
  transferId: string | null;
}

/** A transaction before its bank has written a label for it. */
export interface Payment extends Omit<HouseholdTransaction, 'description'> {
  method: PaymentMethod;
}

export interface RecurringSeries {
  id: string;
  accountKey: OwnAccountKey;
  merchantId: string;
  /** `transferClearing` for each side of a standing order or of the card settlement. */
  categoryKey: SeedKey;
  interval: RecurrenceInterval;
  /** A series that starts late or stops early can have too few occurrences to be detected. */
  occurrenceCount: number;
  hasStopped: boolean;
}

export interface Schedule {
  series: Omit<RecurringSeries, 'occurrenceCount'>;
  payments: Payment[];
}

export interface ExternalPayment {
  date: IsoDate;
  /** Negative for money out. */
  amountCents: number;
}

export interface HouseholdOptions {
  seed: number;
  endDate: IsoDate;
  yearCount: number;
  /**
   * The exact number of transactions. Above the unscaled number (about 900 a year), everyday
   * spending and income grow to reach it; below, the history starts later.
   */
  entryCount?: number;
  /**
   * Loan instalments and other payments that the caller posts on `checking`. The household can
   * afford them and pays no rent; they are not among the returned transactions.
   */
  externalPayments?: ExternalPayment[];
}

export interface Household extends DateRange {
  /** Before the first transaction, signed like `amountCents`: a card debt is negative. */
  openingBalancesCents: Record<OwnAccountKey, number>;
  /** In date order. */
  transactions: HouseholdTransaction[];
  series: RecurringSeries[];
}
