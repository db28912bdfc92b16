import type { Db, SqlValue } from './Db';

export async function findRow<Row>(
  db: Db,
  sql: string,
  params?: readonly SqlValue[],
): Promise<Row | null> {
  const [row] = await db.getAll<Row>(sql, params);
  return row ?? null;
}

/** For a query that always returns a row, such as an aggregate or `INSERT ... RETURNING`. */
export async function getRow<Row>(db: Db, sql: string, params?: readonly SqlValue[]): Promise<Row> {
  const row = await findRow<Row>(db, sql, params);
  if (!row) throw new Error(`Query returned no row: sql=${sql}`);
  return row;
}

/** For a query that returns one column, named `id`. */
export async function listIds(
  db: Db,
  sql: string,
  params?: readonly SqlValue[],
): Promise<number[]> {
  const rows = await db.getAll<{ id: number }>(sql, params);
  return rows.map(({ id }) => id);
}

export async function insertRow(
  db: Db,
  table: string,
  row: Record<string, SqlValue>,
): Promise<number> {
  const columns = Object.keys(row);
  const { id } = await getRow<{ id: number }>(
    db,
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')}) RETURNING id`,
    Object.values(row),
  );
  return id;
}

export async function updateRow(
  db: Db,
  table: string,
  id: number,
  changes: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await db.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

/** Inserts any number of rows with one statement; each statement costs native calls on a phone. */
export async function insertRows(
  db: Db,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((_, index) => `value ->> ${index}`);
  await db.run(
    `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
