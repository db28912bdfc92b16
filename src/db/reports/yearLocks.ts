import type { Db } from '../Db';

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
