import type { DateRange } from '../../domain/dates';
import type { Entry } from '../../domain/entries';
import type { Db } from '../Db';
import { listEntriesById } from '../entries/entries';

const PAGE_SIZE = 2000;

/** Passes the entries of `range` to `handlePage`, oldest first, holding one page at a time. */
export async function readEntryPages(
  db: Db,
  { startDate = '0000-01-01', endDate = '9999-12-31' }: Partial<DateRange>,
  handlePage: (entries: Entry[]) => void,
): Promise<void> {
  let cursor: Pick<Entry, 'date' | 'id'> | undefined = { date: startDate, id: 0 };
  while (cursor) {
    const rows = await db.getAll<{ id: number }>(
      'SELECT id FROM entry WHERE (date, id) > (?, ?) AND date <= ? ORDER BY date, id LIMIT ?',
      [cursor.date, cursor.id, endDate, PAGE_SIZE],
    );
    const entries: Entry[] = await listEntriesById(
      db,
      rows.map((row) => row.id),
    );
    handlePage(entries);
    cursor = entries[PAGE_SIZE - 1];
  }
}
