import type { IsoDate } from '../../domain/dates';
import type { OpeningEntry } from '../../domain/openingEntries';
import type { Db } from '../Db';
import { findRow } from '../queries';

export function listOpeningEntries(db: Db): Promise<OpeningEntry[]> {
  return db.getAll(
    `SELECT e.id AS entryId, l.account_id AS accountId, e.date,
       l.debit_cents - l.credit_cents AS netCents
     FROM entry AS e
     CROSS JOIN entry_line AS l ON l.entry_id = e.id
     CROSS JOIN account AS a ON a.id = l.account_id
     WHERE e.kind = 'opening' AND a.role IS NOT 'openingBalance'`,
  );
}

export async function findFirstOtherEntryDate(db: Db): Promise<IsoDate | null> {
  const row = await findRow<{ date: IsoDate }>(
    db,
    `SELECT date FROM entry WHERE kind <> 'opening' ORDER BY date LIMIT 1`,
  );
  return row?.date ?? null;
}
