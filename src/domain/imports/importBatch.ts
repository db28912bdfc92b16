import { isPaymentAccount, type Account } from '../accounts';
import type { IsoDate } from '../dates';
import type { StatementFormat } from './statement';

/** The rows of one file that went into one account. */
export interface ImportBatch {
  id: number;
  fileName: string;
  format: StatementFormat;
  accountId: number;
  /** An ISO 8601 instant. */
  importedAt: string;
  /** Entries of this import that still exist. */
  entryCount: number;
  /** Existing entries that took a row's identity. */
  linkedCount: number;
  duplicateCount: number;
  /** The bank's dates of the first and last rows that remain. */
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  /** True when an entry or a row of this import is in a locked fiscal year. */
  isLocked: boolean;
}

/** A bank account, a savings account or a card. */
export function canReceiveStatement(account: Account): boolean {
  return isPaymentAccount(account) && account.role === null && !account.isArchived;
}
