import type { FiscalYear } from '../fiscalYears';

/** Locking a year locks every earlier one, whose entries would otherwise change its balances. */
export function listYearsToLock(fiscalYears: readonly FiscalYear[], id: number): FiscalYear[] {
  return fiscalYears.filter((fiscalYear) => fiscalYear.id <= id && !fiscalYear.isLocked);
}

/** Unlocking a year unlocks every later one, for the same reason. */
export function listYearsToUnlock(fiscalYears: readonly FiscalYear[], id: number): FiscalYear[] {
  return fiscalYears.filter((fiscalYear) => fiscalYear.id >= id && fiscalYear.isLocked);
}
