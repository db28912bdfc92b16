import { lockYearsThrough, unlockYearsFrom } from '../../db/ledger/fiscalYears';
import { getFiscalYearRange } from '../../domain/fiscalYears';
import { synchronizeFiscalYears } from '../ledger/fiscalYears';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';

/** Also locks every earlier year, and clears the undo history. */
export function lockFiscalYear(ledger: Ledger, fiscalYearId: number): Promise<void> {
  const { startDate } = getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth);
  return runLedgerCommand(ledger, null, async (db) => {
    // A year without entries has no row yet to hold its lock.
    await synchronizeFiscalYears(db, ledger, [startDate, getToday(ledger)]);
    await lockYearsThrough(db, fiscalYearId, ledger.clock.getNow());
  });
}

/** Also unlocks every later year, and clears the undo history. The caller checks the password. */
export function unlockFiscalYear(ledger: Ledger, fiscalYearId: number): Promise<void> {
  return runLedgerCommand(ledger, null, (db) => unlockYearsFrom(db, fiscalYearId));
}
