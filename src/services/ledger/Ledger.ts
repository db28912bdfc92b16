import type { DbConnection } from '../../db/Db';
import type { UndoTables } from '../../db/ledger/undoLog';
import type { Currency } from '../../domain/currencies';
import { toIsoDate, type IsoDate } from '../../domain/dates';
import type { Clock } from '../../platform/Clock';
import type { UndoHistoryStore } from '../../stores/undoHistoryStore';

/** The books of the open profile. Every service takes it as its first parameter. */
export interface Ledger {
  /** For reads. Writes go through `runLedgerCommand`. */
  db: DbConnection;
  clock: Clock;
  currency: Currency;
  /** 1 to 12. */
  fiscalYearStartMonth: number;
  history: UndoHistoryStore;
  undoTables: UndoTables;
}

export function getToday(ledger: Ledger): IsoDate {
  return toIsoDate(ledger.clock.getNow());
}
