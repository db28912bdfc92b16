import type { IsoDate } from './dates';
import type { Timestamp } from './profiles';

export const MAX_BACKUP_MEGABYTES = 256;

/** What the user compares before a backup replaces a profile. */
export interface LedgerSummary {
  currencyCode: string;
  entryCount: number;
  /** Null when there is no entry. */
  firstEntryDate: IsoDate | null;
  lastEntryDate: IsoDate | null;
}

export interface BackupSummary extends LedgerSummary {
  profileName: string;
  createdAt: Timestamp;
}
