import type { LedgerSummary } from '../../domain/backups';
import type { Db } from '../Db';
import { findRow, getRow } from '../queries';

/** Reads every page, and checks every index, constraint and foreign key. */
export async function isDatabaseIntact(db: Db): Promise<boolean> {
  const row = await getRow<{ integrity_check: string }>(db, 'PRAGMA integrity_check(1)');
  return row.integrity_check === 'ok' && !(await findRow(db, 'PRAGMA foreign_key_check'));
}

export async function areEntriesBalanced(db: Db): Promise<boolean> {
  const unbalancedEntry = await findRow(
    db,
    `SELECT entry_id FROM entry_line
     GROUP BY entry_id HAVING sum(debit_cents) <> sum(credit_cents) LIMIT 1`,
  );
  return unbalancedEntry === null;
}

export function summarizeLedger(db: Db): Promise<LedgerSummary> {
  return getRow(
    db,
    `SELECT (SELECT currency_code FROM ledger_setting) AS currencyCode, count(*) AS entryCount,
       min(date) AS firstEntryDate, max(date) AS lastEntryDate
     FROM entry`,
  );
}
