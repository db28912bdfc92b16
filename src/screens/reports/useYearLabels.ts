import { useFiscalYears, useLedger } from '../../contexts/LedgerContext';
import { getFiscalYearLabel } from '../../domain/fiscalYears';

/** The labels of the selected year and of the one before it, which may not exist. */
export function useYearLabels(): { year: string; priorYear: string } {
  const { fiscalYearStartMonth } = useLedger();
  const { id, label } = useFiscalYears().selectedYear;
  return { year: label, priorYear: getFiscalYearLabel(id - 1, fiscalYearStartMonth) };
}
