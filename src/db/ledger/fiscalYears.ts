import type { IsoDate } from '../../domain/dates';
import type { FiscalYear } from '../../domain/fiscalYears';
import type { Db } from '../Db';
import { getRow } from '../queries';

/** Each date is null when the books have no such entry or no locked year. */
export interface LedgerDates {
  firstEntryDate: IsoDate | null;
  lastEntryDate: IsoDate | null;
  firstLockedDate: IsoDate | null;
  lockedThroughDate: IsoDate | null;
}

export function getLedgerDates(db: Db): Promise<LedgerDates> {
  return getRow(
    db,
    `SELECT (SELECT min(date) FROM entry) AS firstEntryDate,
       (SELECT max(date) FROM entry) AS lastEntryDate,
       min(start_date) AS firstLockedDate, max(end_date) AS lockedThroughDate
     FROM fiscal_year WHERE locked_at IS NOT NULL`,
  );
}

/** Makes the stored years exactly `fiscalYears`. Those that already exist keep their lock. */
export async function replaceFiscalYears(
  db: Db,
  fiscalYears: readonly FiscalYear[],
): Promise<void> {
  const params = [JSON.stringify(fiscalYears)];
  await db.run(
    `DELETE FROM fiscal_year WHERE id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
    params,
  );
  await db.run(
    `INSERT INTO fiscal_year (id, start_date, end_date)
     SELECT value ->> 'id', value ->> 'startDate', value ->> 'endDate' FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    params,
  );
}

export function lockYearsThrough(db: Db, fiscalYearId: number, lockedAt: Date): Promise<void> {
  return db.run('UPDATE fiscal_year SET locked_at = ? WHERE id <= ? AND locked_at IS NULL', [
    lockedAt.toISOString(),
    fiscalYearId,
  ]);
}

export function unlockYearsFrom(db: Db, fiscalYearId: number): Promise<void> {
  return db.run('UPDATE fiscal_year SET locked_at = NULL WHERE id >= ? AND locked_at IS NOT NULL', [
    fiscalYearId,
  ]);
}

/** The lock triggers abort with this message. */
export function isYearLockedError(error: unknown): boolean {
  return String(error).includes('yearLocked');
}
