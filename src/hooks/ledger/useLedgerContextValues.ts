import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger, type Accounts, type FiscalYears } from '../../contexts/LedgerContext';
import { nameAccounts } from '../../domain/accountNames';
import { indexById } from '../../domain/collections';
import { getFiscalYearId } from '../../domain/fiscalYears';
import { getAccounts } from '../../services/accounts/accounts';
import { getFiscalCalendar } from '../../services/ledger/fiscalYears';
import { createFiscalYearStore } from '../../stores/fiscalYearStore';
import { useResumableState } from '../session/useResume';
import { useLedgerQuery } from './useLedgerQuery';

/** Null while it loads. A failure goes to the error boundary: no screen works without accounts. */
export function useAccountsValue(): Accounts | null {
  const { language } = useFormatters();
  const { data, error } = useLedgerQuery(['accounts'], getAccounts);
  if (error && !data) throw error;
  return useMemo(() => {
    if (!data) return null;
    const accounts = nameAccounts(data, language);
    return { accounts, accountsById: indexById(accounts) };
  }, [data, language]);
}

export function useFiscalYearsValue(): FiscalYears | null {
  const { fiscalYearStartMonth } = useLedger();
  const [store] = useResumableState('fiscalYear', createFiscalYearStore);
  const selectedId = useStore(store, (state) => state.selectedId);
  const { data: calendar, error } = useLedgerQuery(['fiscalCalendar'], getFiscalCalendar);
  if (error && !calendar) throw error;

  const findYear = (id: number | null | undefined) =>
    calendar?.fiscalYears.find((fiscalYear) => fiscalYear.id === id);
  const selectedYear = findYear(selectedId) ?? findYear(calendar?.defaultFiscalYearId);

  return useMemo(() => {
    if (!calendar || !selectedYear) return null;

    const selectYear = (id: number): void => store.setState({ selectedId: id });
    return {
      fiscalYears: calendar.fiscalYears,
      lockedThroughDate: calendar.lockedThroughDate,
      selectedYear,
      selectYear,
      selectYearOfDate: (date) => selectYear(getFiscalYearId(date, fiscalYearStartMonth)),
    };
  }, [calendar, selectedYear, store, fiscalYearStartMonth]);
}
