import { ACCOUNTS_SCHEMA } from './version1/accounts';
import { CLASSIFY_SCHEMA } from './version1/classify';
import { ENTRIES_SCHEMA } from './version1/entries';
import { FISCAL_YEARS_SCHEMA } from './version1/fiscalYears';
import { FIXED_ASSETS_SCHEMA } from './version1/fixedAssets';
import { IMPORTS_SCHEMA } from './version1/imports';
import { LOANS_SCHEMA } from './version1/loans';
import { PLANNING_SCHEMA } from './version1/planning';
import { TOTALS_SCHEMA } from './version1/totals';

/**
 * The SQL that leads to each format version, in order. A released migration never changes: append
 * a new one.
 *
 * Undo deletes and reinserts rows by id. So every table has `id INTEGER PRIMARY KEY`, except the
 * `*_total` tables that triggers maintain; no foreign key cascades; and nothing uses `OR REPLACE`.
 */
export const LEDGER_MIGRATIONS: readonly string[] = [
  [
    ACCOUNTS_SCHEMA,
    ENTRIES_SCHEMA,
    TOTALS_SCHEMA,
    FISCAL_YEARS_SCHEMA,
    IMPORTS_SCHEMA,
    CLASSIFY_SCHEMA,
    LOANS_SCHEMA,
    FIXED_ASSETS_SCHEMA,
    PLANNING_SCHEMA,
  ].join(''),
];
