import type { DateRange } from '../dates';

/** The entries behind a figure. Every condition that is present must hold. */
export interface JournalDrillDown {
  /** Entries with a line on one of these accounts or on a descendant. */
  accountIds?: number[];
  /** Leaves out the descendants of `accountIds`, for a figure that counts a parent's own lines. */
  excludesDescendants?: boolean;
  /** A missing bound is open. */
  range: Partial<DateRange>;
  /** Entries that the monthly cash flow counts in this direction. */
  cashFlow?: 'inflow' | 'outflow' | 'both';
  /** Names a selection of several accounts, such as the donut's "Other". */
  title?: string;
}
