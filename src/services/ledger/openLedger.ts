import { insertSeedAccounts } from '../../db/accounts/accounts';
import type { DbConnection } from '../../db/Db';
import { createChangedEntryLog } from '../../db/ledger/changedEntries';
import {
  configureConnection,
  getLedgerSettings,
  insertLedgerSettings,
} from '../../db/ledger/settings';
import { createUndoLog } from '../../db/ledger/undoLog';
import { LEDGER_MIGRATIONS } from '../../db/migrations/ledgerMigrations';
import { getFormatVersion, runMigrations } from '../../db/migrations/runMigrations';
import { getCurrency } from '../../domain/currencies';
import type { Clock } from '../../platform/Clock';
import { createUndoHistoryStore } from '../../stores/undoHistoryStore';
import type { Ledger } from './Ledger';

export interface NewLedgerOptions {
  currencyCode: string;
  fiscalYearStartMonth: number;
}

/** Creates the schema and the seeded chart of accounts in an empty database. */
export async function initializeLedger(
  connection: DbConnection,
  options: NewLedgerOptions,
): Promise<void> {
  const currencyExponent = getCurrency(options.currencyCode).exponent;
  await runMigrations(connection, LEDGER_MIGRATIONS);
  await connection.transaction(async (db) => {
    await insertLedgerSettings(db, { ...options, currencyExponent });
    await insertSeedAccounts(db);
  });
}

/** Migrates an existing database. The undo history lasts as long as `connection` stays open. */
export async function openLedger(connection: DbConnection, clock: Clock): Promise<Ledger> {
  if ((await getFormatVersion(connection)) === 0) {
    throw new Error('The database holds no ledger: user_version=0');
  }
  await configureConnection(connection);
  await runMigrations(connection, LEDGER_MIGRATIONS);
  const settings = await getLedgerSettings(connection);
  const undoTables = await createUndoLog(connection);
  await createChangedEntryLog(connection);
  return {
    db: connection,
    clock,
    currency: { ...getCurrency(settings.currencyCode), exponent: settings.currencyExponent },
    fiscalYearStartMonth: settings.fiscalYearStartMonth,
    history: createUndoHistoryStore(),
    undoTables,
  };
}
