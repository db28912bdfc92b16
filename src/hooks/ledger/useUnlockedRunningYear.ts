import { useFiscalYears } from '../../contexts/LedgerContext';
import { isDateInRange } from '../../domain/dates';
import type { FiscalYear } from '../../domain/fiscalYears';
import { useToday } from '../useToday';

/** The year that holds today, or undefined while it is locked. */
export function useUnlockedRunningYear(): FiscalYear | undefined {
  const today = useToday();
  return useFiscalYears().fiscalYears.find((year) => !year.isLocked && isDateInRange(today, year));
}
