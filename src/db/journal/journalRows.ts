import type { IsoMonth } from '../../domain/dates';
import type { JournalCursor, JournalRow } from '../../domain/journal/journal';
import type { Db } from '../Db';
import { getRow } from '../queries';
import {
  buildAmountExpression,
  buildEntryCondition,
  buildRangeCondition,
  createParameters,
  findSoleAccountGroup,
  type BindParameter,
  type JournalQuery,
} from './journalConditions';

type LineTuple = [id: number, accountId: number, debitCents: number, creditCents: number];

/** The `limit` matching entries that follow `cursor`, with their lines, in one statement. */
export async function listJournalRows(
  db: Db,
  query: JournalQuery,
  cursor: JournalCursor | null,
  limit: number,
): Promise<JournalRow[]> {
  const { params, bind } = createParameters();
  const rows = await db.getAll<Omit<JournalRow, 'lines'> & { linesJson: string }>(
    `SELECT e.id, e.date, e.description, e.kind, e.import_batch_id AS importBatchId,
       ${buildAmountExpression(query, bind)} AS amountCents,
       (SELECT json_group_array(json_array(id, account_id, debit_cents, credit_cents))
        FROM entry_line WHERE entry_id = e.id) AS linesJson
     FROM (${buildPageSelect(query, cursor, bind(limit), bind)}) AS page
     CROSS JOIN entry AS e ON e.id = page.id
     ORDER BY page.date DESC, page.id DESC`,
    params,
  );
  return rows.map(({ linesJson, ...row }) => ({
    ...row,
    lines: (JSON.parse(linesJson) as LineTuple[]).map(
      ([id, accountId, debitCents, creditCents]) => ({
        id,
        accountId,
        debitCents,
        creditCents,
      }),
    ),
  }));
}

function buildPageSelect(
  query: JournalQuery,
  cursor: JournalCursor | null,
  limit: string,
  bind: BindParameter,
): string {
  const newestFirst = `ORDER BY e.date DESC, e.id DESC LIMIT ${limit}`;
  const accountIds = findSoleAccountGroup(query);
  if (!accountIds) {
    return `SELECT e.id, e.date FROM entry AS e
      WHERE ${buildEntryCondition(query, cursor, bind)} ${newestFirst}`;
  }
  // Takes one page from the index of each account, then the newest entries among those.
  return `SELECT DISTINCT e.id, e.date FROM json_each(${bind(JSON.stringify(accountIds))}) AS account_ids
    CROSS JOIN entry AS e ON e.id IN (
      SELECT l.entry_id FROM entry_line AS l
      WHERE l.account_id = account_ids.value
        AND ${buildRangeCondition(['l.date', 'l.entry_id'], query.range, cursor, bind)}
      GROUP BY l.date, l.entry_id ORDER BY l.date DESC, l.entry_id DESC LIMIT ${limit}
    ) ${newestFirst}`;
}

export function sumJournalRows(
  db: Db,
  query: JournalQuery,
): Promise<{ entryCount: number; amountCents: number }> {
  const { params, bind } = createParameters();
  const [accountIds, ...otherGroups] = query.accountGroups;
  if (!accountIds) {
    const sql = `SELECT count(*) AS entryCount,
        coalesce(sum(${buildAmountExpression(query, bind)}), 0) AS amountCents
      FROM entry AS e WHERE ${buildEntryCondition(query, null, bind)}`;
    return getRow(db, sql, params);
  }

  // Starting from the accounts' lines reads two covering indexes, and no table.
  const entryCondition = findSoleAccountGroup(query)
    ? 'true'
    : `EXISTS (
        SELECT 1 FROM entry AS e INDEXED BY entry_by_date WHERE e.date = l.date AND e.id = l.entry_id
          AND ${buildEntryCondition({ ...query, accountGroups: otherGroups }, null, bind)})`;
  const sql = `SELECT count(DISTINCT entry_id) AS entryCount,
      coalesce(sum(debit_cents - credit_cents), 0) AS amountCents
    FROM entry_line AS l
    WHERE account_id IN (SELECT value FROM json_each(${bind(JSON.stringify(accountIds))}))
      AND ${buildRangeCondition(['l.date', 'l.entry_id'], query.range, null, bind)}
      AND ${entryCondition}`;
  return getRow(db, sql, params);
}

/**
 * For each position, debit minus credit on `accountIds` from the start of `startMonth` through
 * that entry, by `index`. Earlier months come from the stored totals.
 */
export async function getNetCentsThrough(
  db: Db,
  accountIds: readonly number[],
  positions: readonly (JournalCursor & { index: number; startMonth: IsoMonth })[],
): Promise<Map<number, number>> {
  const rows = await db.getAll<{ rowIndex: number; netCents: number }>(
    `WITH position (row_index, id, date, month, start_month) AS MATERIALIZED (
       SELECT value ->> 'index', value ->> 'id', value ->> 'date', substr(value ->> 'date', 1, 7),
         value ->> 'startMonth'
       FROM json_each(?2)
     )
     SELECT p.row_index AS rowIndex, (
       SELECT coalesce(sum(debit_cents - credit_cents), 0) FROM account_month_total AS t
       WHERE account_id IN (SELECT value FROM json_each(?1))
         AND t.month >= p.start_month AND t.month < p.month
     ) + (
       SELECT coalesce(sum(debit_cents - credit_cents), 0) FROM entry_line AS l
       WHERE account_id IN (SELECT value FROM json_each(?1))
         AND l.date BETWEEN p.month AND p.date AND (l.date < p.date OR l.entry_id <= p.id)
     ) AS netCents
     FROM position AS p`,
    [JSON.stringify(accountIds), JSON.stringify(positions)],
  );
  return new Map(rows.map(({ rowIndex, netCents }) => [rowIndex, netCents]));
}
