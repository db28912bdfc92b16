import { useFiscalYears } from '../../contexts/LedgerContext';
import { findFirstUnlockedDate } from '../../domain/fiscalYears';
import type { Dashboard } from '../../domain/reports/dashboard';
import type { YearSummary } from '../../domain/reports/yearSummaries';
import {
  getDashboard,
  getUnclassifiedSummary,
  getYearSummaries,
} from '../../services/reports/dashboard';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';

export function useDashboard(): LedgerQuery<Dashboard> {
  const { id } = useFiscalYears().selectedYear;
  return useLedgerQuery(['dashboard', id], (ledger) => getDashboard(ledger, id));
}

export function useYearSummaries(): LedgerQuery<YearSummary[]> {
  return useLedgerQuery(['yearSummaries'], getYearSummaries);
}

/** The entries that Classify can still change: those of every unlocked year. */
export function useClassifiableCount(): number {
  const { lockedThroughDate } = useFiscalYears();
  const startDate = findFirstUnlockedDate(lockedThroughDate);
  const { data } = useLedgerQuery(['classifiableSummary', startDate], (ledger) =>
    getUnclassifiedSummary(ledger, { startDate }),
  );
  return data?.entryCount ?? 0;
}
