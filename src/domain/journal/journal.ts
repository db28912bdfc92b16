import type { AccountType } from '../accounts';
import type { IsoDate } from '../dates';
import type { Entry } from '../entries';
import { isDateLocked } from '../fiscalYears';
import type { JournalDrillDown } from './journalDrillDown';
import type { SearchTerm } from './parseJournalSearch';

/** Every condition that is present must hold. */
export interface JournalFilter extends Omit<JournalDrillDown, 'title'> {
  /** Entries with a line on an account of this bank. */
  bankId?: number;
  searchTerms?: readonly SearchTerm[];
}

/** A position in the Journal, which is ordered by date and then by id, newest first. */
export interface JournalCursor {
  date: IsoDate;
  id: number;
}

export interface JournalRow extends Entry {
  /**
   * Positive for money received and negative for money paid, counting only the filtered accounts
   * when there are some. Zero for an entry that only moves money.
   */
  amountCents: number;
  /** The balance after this entry, when one account is selected. */
  balanceCents?: number;
}

export interface JournalPage {
  rows: JournalRow[];
  /** Null on the last page. */
  nextCursor: JournalCursor | null;
  /** The whole total of the day of `nextCursor`, when that day goes on in the next page. */
  splitDayTotalCents: number | null;
}

export interface JournalSummary {
  entryCount: number;
  /** With an `accountType` it has that type's sign, as in reports; otherwise that of the rows. */
  totalCents: number;
  /** The type that all the filtered accounts share. */
  accountType: AccountType | null;
}

/** Entries of a locked year, and those that Foyer calculates, are read-only. */
export function isEntryEditable(entry: Entry, lockedThroughDate: IsoDate | null): boolean {
  return entry.kind === 'standard' && !isDateLocked(entry.date, lockedThroughDate);
}
