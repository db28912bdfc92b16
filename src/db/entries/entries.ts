import { groupByKey } from '../../domain/collections';
import {
  assignLineIds,
  type Entry,
  type EntryDraft,
  type EntryKind,
  type EntryLine,
} from '../../domain/entries';
import { normalizeSearchText } from '../../domain/text';
import type { Db } from '../Db';
import { getRow, insertRows, updateRow } from '../queries';

export interface EntryOrigin {
  createdAt: Date;
  kind?: EntryKind;
  importBatchId?: number;
}

/** Calculated entries have no description; a search finds them by their label in either language. */
const SEARCH_TEXT_BY_KIND: Partial<Record<EntryKind, string>> = {
  opening: "opening balance solde d'ouverture",
  valuation: 'revaluation reevaluation',
};

const LINE_COLUMNS = ['id', 'entry_id', 'account_id', 'date', 'debit_cents', 'credit_cents'];

/** Inserts any number of entries with three statements, and returns them with their ids. */
export async function insertEntries(
  db: Db,
  drafts: readonly EntryDraft[],
  origin: EntryOrigin,
): Promise<Entry[]> {
  if (drafts.length === 0) return [];
  const { kind = 'standard', importBatchId = null } = origin;
  let { lastEntryId, lastLineId } = await getLastIds(db);
  const entries = drafts.map(({ date, description, lines }): Entry => {
    const numberedLines = lines.map((line) => ({ ...line, id: ++lastLineId }));
    return { id: ++lastEntryId, date, description, kind, importBatchId, lines: numberedLines };
  });

  await db.run(
    `INSERT INTO entry (id, date, description, search_text, kind, import_batch_id, created_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?, ?, ? FROM json_each(?)`,
    [
      kind,
      importBatchId,
      origin.createdAt.toISOString(),
      JSON.stringify(
        entries.map((entry) => [entry.id, entry.date, entry.description, getSearchText(entry)]),
      ),
    ],
  );
  await insertRows(
    db,
    'entry_line',
    LINE_COLUMNS,
    entries.flatMap(({ id, date, lines }) =>
      lines.map((line) => [line.id, id, line.accountId, date, line.debitCents, line.creditCents]),
    ),
  );
  return entries;
}

/** Ids are never reused, so a higher entry id always means a later entry. */
export function getLastIds(db: Db): Promise<{ lastEntryId: number; lastLineId: number }> {
  return getRow(
    db,
    `SELECT coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'entry'), 0) AS lastEntryId,
       coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'entry_line'), 0) AS lastLineId`,
  );
}

/** In the order of `ids`, without those that do not exist. */
export async function listEntriesById(db: Db, ids: readonly number[]): Promise<Entry[]> {
  const params = [JSON.stringify(ids)];
  const entries = await db.getAll<Omit<Entry, 'lines'>>(
    `SELECT e.id, e.date, e.description, e.kind, e.import_batch_id AS importBatchId
     FROM json_each(?) AS ids CROSS JOIN entry AS e ON e.id = ids.value`,
    params,
  );
  const lines = await db.getAll<EntryLine & { entryId: number }>(
    `SELECT id, entry_id AS entryId, account_id AS accountId,
       debit_cents AS debitCents, credit_cents AS creditCents
     FROM entry_line WHERE entry_id IN (SELECT value FROM json_each(?))`,
    params,
  );
  const linesByEntryId = groupByKey(lines, (line) => line.entryId);
  return entries.map((entry) => ({
    ...entry,
    lines: (linesByEntryId.get(entry.id) ?? []).map(
      ({ id, accountId, debitCents, creditCents }) => ({ id, accountId, debitCents, creditCents }),
    ),
  }));
}

export async function rewriteEntry(db: Db, entry: Entry, draft: EntryDraft): Promise<void> {
  await updateRow(db, 'entry', entry.id, {
    date: draft.date,
    description: draft.description,
    search_text: getSearchText({ ...entry, description: draft.description }),
  });
  await replaceEntryLines(db, [{ entry: { ...entry, date: draft.date }, lines: draft.lines }]);
}

/** Replaces the lines of any number of entries. Lines that carry on keep their bank identity. */
export async function replaceEntryLines(
  db: Db,
  changes: readonly { entry: Entry; lines: EntryDraft['lines'] }[],
): Promise<void> {
  const rows = changes.flatMap(({ entry, lines }) =>
    assignLineIds(entry.lines, lines).map(({ id, accountId, debitCents, creditCents }) => [
      id,
      entry.id,
      accountId,
      entry.date,
      debitCents,
      creditCents,
    ]),
  );
  const keptLineIds = new Set(rows.map(([id]) => id));
  const storedLineIds = changes.flatMap(({ entry }) => entry.lines.map((line) => line.id));
  const removedLineIds = storedLineIds.filter((id) => !keptLineIds.has(id));

  await deleteLines(db, 'id', removedLineIds);
  await db.run(
    `INSERT INTO entry_line (${LINE_COLUMNS.join(', ')})
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET account_id = excluded.account_id, date = excluded.date,
       debit_cents = excluded.debit_cents, credit_cents = excluded.credit_cents`,
    [JSON.stringify(rows)],
  );
}

export async function deleteEntriesById(db: Db, ids: readonly number[]): Promise<void> {
  if (ids.length === 0) return;
  await deleteLines(db, 'entry_id', ids);
  await db.run('DELETE FROM entry WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

async function deleteLines(
  db: Db,
  column: 'id' | 'entry_id',
  ids: readonly number[],
): Promise<void> {
  if (ids.length === 0) return;
  const lines = `entry_line WHERE ${column} IN (SELECT value FROM json_each(?))`;
  const params = [JSON.stringify(ids)];
  await db.run(`DELETE FROM bank_row WHERE id IN (SELECT id FROM ${lines})`, params);
  await db.run(`DELETE FROM ${lines}`, params);
}

function getSearchText({ kind, description }: Entry): string {
  return SEARCH_TEXT_BY_KIND[kind] ?? normalizeSearchText(description);
}
