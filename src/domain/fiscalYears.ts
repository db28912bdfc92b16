import { addDays, addMonths, splitDate, type DateRange, type IsoDate } from './dates';

export interface FiscalYear extends DateRange {
  /** The calendar year in which it starts. */
  id: number;
  label: string;
  isLocked: boolean;
}

export function getFiscalYearId(date: IsoDate, startMonth: number): number {
  const { year, month } = splitDate(date);
  return month >= startMonth ? year : year - 1;
}

export function getFiscalYearRange(id: number, startMonth: number): DateRange {
  const startDate = `${id}-${String(startMonth).padStart(2, '0')}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 12), -1) };
}

export function getFiscalYearLabel(id: number, startMonth: number): string {
  return startMonth === 1 ? String(id) : `${id}–${id + 1}`;
}

/** The contiguous fiscal years that cover all `dates`, oldest first. */
export function buildFiscalYears(
  dates: readonly IsoDate[],
  startMonth: number,
  lockedThroughDate: IsoDate | null,
): FiscalYear[] {
  const ids = dates.map((date) => getFiscalYearId(date, startMonth));
  const fiscalYears: FiscalYear[] = [];
  for (let id = Math.min(...ids); id <= Math.max(...ids); id += 1) {
    const range = getFiscalYearRange(id, startMonth);
    const isLocked = isDateLocked(range.endDate, lockedThroughDate);
    fiscalYears.push({ id, label: getFiscalYearLabel(id, startMonth), ...range, isLocked });
  }
  return fiscalYears;
}

/** `lockedThroughDate` is the last day of the last locked year, or null when none is locked. */
export function isDateLocked(date: IsoDate, lockedThroughDate: IsoDate | null): boolean {
  return lockedThroughDate !== null && date <= lockedThroughDate;
}

/** Undefined when no year is locked. */
export function findFirstUnlockedDate(lockedThroughDate: IsoDate | null): IsoDate | undefined {
  return lockedThroughDate === null ? undefined : addDays(lockedThroughDate, 1);
}

/** Locking a year locks every earlier one, whose entries would otherwise change its balances. */
export function listYearsToLock(fiscalYears: readonly FiscalYear[], id: number): FiscalYear[] {
  return fiscalYears.filter((fiscalYear) => fiscalYear.id <= id && !fiscalYear.isLocked);
}

/** Unlocking a year unlocks every later one, for the same reason. */
export function listYearsToUnlock(fiscalYears: readonly FiscalYear[], id: number): FiscalYear[] {
  return fiscalYears.filter((fiscalYear) => fiscalYear.id >= id && fiscalYear.isLocked);
}
