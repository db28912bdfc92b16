import type { Db } from '../../db/Db';
import { getLedgerDates, replaceFiscalYears, type LedgerDates } from '../../db/ledger/fiscalYears';
import { getEarlierDate, type IsoDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import {
  buildFiscalYears,
  getFiscalYearId,
  isDateLocked,
  type FiscalYear,
} from '../../domain/fiscalYears';
import { getToday, type Ledger } from './Ledger';

export interface FiscalCalendar {
  /** Oldest first. The running year is always there, even before its first entry. */
  fiscalYears: FiscalYear[];
  /** The year to show first: the latest entry's, unless that entry is locked or after today. */
  defaultFiscalYearId: number;
  /** The last day of the last locked year. */
  lockedThroughDate: IsoDate | null;
}

export async function getFiscalCalendar(ledger: Ledger): Promise<FiscalCalendar> {
  const dates = await getLedgerDates(ledger.db);
  const today = getToday(ledger);
  const latestDate = getEarlierDate(dates.lastEntryDate ?? today, today);
  const defaultDate = isDateLocked(latestDate, dates.lockedThroughDate) ? today : latestDate;
  return {
    fiscalYears: buildCoveringYears(ledger, dates, [today]),
    defaultFiscalYearId: getFiscalYearId(defaultDate, ledger.fiscalYearStartMonth),
    lockedThroughDate: dates.lockedThroughDate,
  };
}

/** Stores the contiguous years that the entries, the locks and `extraDates` need, and no other. */
export async function synchronizeFiscalYears(
  db: Db,
  ledger: Ledger,
  extraDates: readonly IsoDate[] = [],
): Promise<void> {
  await replaceFiscalYears(db, buildCoveringYears(ledger, await getLedgerDates(db), extraDates));
}

/** For a dated row that is not an entry: the lock triggers guard only entries and their lines. */
export async function assertDateUnlocked(db: Db, date: IsoDate): Promise<void> {
  const { lockedThroughDate } = await getLedgerDates(db);
  if (isDateLocked(date, lockedThroughDate)) throw new AppError('yearLocked');
}

function buildCoveringYears(
  ledger: Ledger,
  dates: LedgerDates,
  extraDates: readonly IsoDate[],
): FiscalYear[] {
  const { firstEntryDate, lastEntryDate, firstLockedDate, lockedThroughDate } = dates;
  const ledgerDates = [firstEntryDate, lastEntryDate, firstLockedDate, lockedThroughDate];
  return buildFiscalYears(
    [...ledgerDates.filter((date) => date !== null), ...extraDates],
    ledger.fiscalYearStartMonth,
    lockedThroughDate,
  );
}
