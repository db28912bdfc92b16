import { getMonthRange, isDateInRange, toIsoMonth, type DateRange, type IsoMonth } from '../dates';
import type { JournalDrillDown } from './journalDrillDown';
import type { JournalFilter } from './journal';
import type { SearchTerm } from './parseJournalSearch';

/** What the Journal's chips hold. With no `month` and no `range`, it shows the selected year. */
export interface JournalChoices extends Partial<JournalDrillDown> {
  bankId?: number;
  /** A month of the selected year. */
  month?: IsoMonth;
}

export const ALL_YEARS: Partial<DateRange> = {};

export function isAllYears(range: Partial<DateRange>): boolean {
  return range.startDate === undefined && range.endDate === undefined;
}

/** Expresses the range with the year and month chips when it is that year or one of its months. */
export function convertDrillDown(
  { range, ...conditions }: JournalDrillDown,
  selectedYear: DateRange,
): JournalChoices {
  const isSameRange = (other: DateRange): boolean =>
    range.startDate === other.startDate && range.endDate === other.endDate;
  if (isSameRange(selectedYear)) return conditions;
  if (range.startDate && isDateInRange(range.startDate, selectedYear)) {
    const month = toIsoMonth(range.startDate);
    if (isSameRange(getMonthRange(month))) return { ...conditions, month };
  }
  return { ...conditions, range };
}

/** A search for a date of another year looks in all years, since it could not match otherwise. */
export function widenToSearchedDates(
  choices: JournalChoices,
  searchTerms: readonly SearchTerm[],
  { startDate, endDate }: DateRange,
): JournalChoices {
  const isOtherYear = ({ datePattern }: SearchTerm): boolean =>
    datePattern !== null &&
    !datePattern.startsWith('?') &&
    !isDateInRange(`${toIsoMonth(datePattern)}-01`, { startDate, endDate });
  return !choices.range && searchTerms.some(isOtherYear)
    ? { ...choices, month: undefined, range: ALL_YEARS }
    : choices;
}

export function buildJournalFilter(
  { month, range, title, ...conditions }: JournalChoices,
  searchTerms: readonly SearchTerm[],
  { startDate, endDate }: DateRange,
): JournalFilter {
  const period = month ? getMonthRange(month) : (range ?? { startDate, endDate });
  return { ...conditions, searchTerms, range: period };
}
