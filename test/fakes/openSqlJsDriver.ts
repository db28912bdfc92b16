import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { DbDriver, SqlValue } from '../../src/db/Db';

/** An unencrypted in-memory SQLite database, empty or loaded from `fileBytes`. */
export async function openSqlJsDriver(fileBytes?: Uint8Array): Promise<DbDriver> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database(fileBytes);
  return {
    exec: async (sql) => void database.exec(sql),
    run: async (sql, params) => void readRows(database, sql, params),
    getAll: async (sql, params) => readRows(database, sql, params),
    close: async () => database.close(),
  };
}

function readRows<Row>(database: Database, sql: string, params: readonly SqlValue[] = []): Row[] {
  const statement = database.prepare(sql, [...params]);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
