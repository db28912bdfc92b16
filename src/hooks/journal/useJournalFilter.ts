import { useCallback, useDeferredValue, useMemo } from 'react';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { JournalFilter } from '../../domain/journal/journal';
import {
  buildJournalFilter,
  convertDrillDown,
  widenToSearchedDates,
  type JournalChoices,
} from '../../domain/journal/journalChoices';
import { parseJournalSearch } from '../../domain/journal/parseJournalSearch';
import type { JournalDrillDown } from '../../domain/journal/journalDrillDown';
import { useResumableState } from '../session/useResume';

export interface JournalFilterControls {
  choices: JournalChoices;
  filter: JournalFilter;
  changeChoices(changes: JournalChoices): void;
  clearAll(): void;
}

interface JournalFilterState {
  searchText: string;
  setSearchText(text: string): void;
  /** Lags behind `searchText`, so that a keystroke paints before the list renders. */
  controls: JournalFilterControls;
}

/** The search and the chips. A new `drillDown` replaces them, and a new year resets the period. */
export function useJournalFilter(drillDown: JournalDrillDown | undefined): JournalFilterState {
  const { dateOrder, currency } = useFormatters();
  const { selectedYear } = useFiscalYears();
  const [searchText, setSearchText] = useResumableState('journal/searchText', '');
  const [storedChoices, setStoredChoices] = useResumableState<JournalChoices>(
    'journal/choices',
    {},
  );

  const [appliedYearId, setAppliedYearId] = useResumableState('journal/yearId', selectedYear.id);
  if (selectedYear.id !== appliedYearId) {
    setAppliedYearId(selectedYear.id);
    setStoredChoices({ ...storedChoices, month: undefined, range: undefined });
  }
  const [appliedDrillDown, setAppliedDrillDown] = useResumableState<JournalDrillDown | null>(
    'journal/drillDown',
    null,
  );
  if (drillDown && drillDown !== appliedDrillDown) {
    setAppliedDrillDown(drillDown);
    setStoredChoices(convertDrillDown(drillDown, selectedYear));
    setSearchText('');
  }

  const changeChoices = useCallback(
    (changes: JournalChoices) => setStoredChoices((current) => ({ ...current, ...changes })),
    [setStoredChoices],
  );
  const clearAll = useCallback(() => {
    setStoredChoices({});
    setSearchText('');
  }, [setStoredChoices, setSearchText]);

  const deferredText = useDeferredValue(searchText);
  const controls = useMemo(() => {
    const terms = parseJournalSearch(deferredText, { dateOrder, exponent: currency.exponent });
    const choices = widenToSearchedDates(storedChoices, terms, selectedYear);
    const filter = buildJournalFilter(choices, terms, selectedYear);
    return { choices, filter, changeChoices, clearAll };
  }, [deferredText, dateOrder, currency, storedChoices, selectedYear, changeChoices, clearAll]);

  return { searchText, setSearchText, controls };
}
