import type { DateRange } from '../../domain/dates';
import type { Entry } from '../../domain/entries';
import type { Db } from '../Db';
import { listEntriesById } from '../entries/entries';
import { getRow } from '../queries';

/** Small enough that a page is garbage before the collector promotes it. */
const PAGE_SIZE = 250;

/**
 * Passes the entries of `range` to `handlePage`, oldest first, holding one page at a time.
 * `progress` is the share of the entries read so far. `db` must be a transaction.
 */
export async function readEntryPages(
  db: Db,
  { startDate = '0000-01-01', endDate = '9999-12-31' }: Partial<DateRange>,
  handlePage: (entries: Entry[], progress: number) => void,
): Promise<void> {
  const { entryCount } = await getRow<{ entryCount: number }>(
    db,
    'SELECT count(*) AS entryCount FROM entry WHERE date BETWEEN ? AND ?',
    [startDate, endDate],
  );
  let cursor: Pick<Entry, 'date' | 'id'> = { date: startDate, id: 0 };
  for (let offset = 0; offset < entryCount; offset += PAGE_SIZE) {
    const rows = await db.getAll<{ id: number }>(
      'SELECT id FROM entry WHERE (date, id) > (?, ?) AND date <= ? ORDER BY date, id LIMIT ?',
      [cursor.date, cursor.id, endDate, PAGE_SIZE],
    );
    const entries = await listEntriesById(
      db,
      rows.map((row) => row.id),
    );
    handlePage(entries, (offset + entries.length) / entryCount);
    cursor = entries.at(-1) ?? cursor;
  }
}
