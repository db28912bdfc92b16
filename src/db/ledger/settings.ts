import type { Db } from '../Db';
import { getRow, insertRow } from '../queries';

export interface LedgerSettings {
  currencyCode: string;
  currencyExponent: number;
  fiscalYearStartMonth: number;
}

/** Negative sizes are in KiB. The default holds the search index of 200,000 entries. */
const DEFAULT_CACHE_SIZE = -32_000;
const SMALL_CACHE_SIZE = -2000;

/** Must run outside a transaction, where SQLite ignores `foreign_keys`. */
export async function configureConnection(db: Db): Promise<void> {
  // SQLCipher does not encrypt temporary files, so temporary tables and sorts stay in memory.
  await db.exec(
    `PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = ${DEFAULT_CACHE_SIZE}`,
  );
}

/** For work that reads each page once, and needs the memory for its own output. */
export async function withSmallPageCache(db: Db, work: () => Promise<void>): Promise<void> {
  await db.exec(`PRAGMA cache_size = ${SMALL_CACHE_SIZE}`);
  try {
    await work();
  } finally {
    await db.exec(`PRAGMA cache_size = ${DEFAULT_CACHE_SIZE}`);
  }
}

export async function insertLedgerSettings(db: Db, settings: LedgerSettings): Promise<void> {
  await insertRow(db, 'ledger_setting', {
    currency_code: settings.currencyCode,
    currency_exponent: settings.currencyExponent,
    fiscal_year_start_month: settings.fiscalYearStartMonth,
  });
}

export function getLedgerSettings(db: Db): Promise<LedgerSettings> {
  return getRow(
    db,
    `SELECT currency_code AS currencyCode, currency_exponent AS currencyExponent,
       fiscal_year_start_month AS fiscalYearStartMonth
     FROM ledger_setting`,
  );
}
