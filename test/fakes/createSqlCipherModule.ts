import { join } from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import type { SqlValue } from '../../src/db/Db';
import type { SqliteDatabase, SqliteModule } from '../../src/platform/expo/createSqlCipherStorage';

/** Real SQLCipher behind expo-sqlite's API, with its connection cache and foreign keys off. */
export function createSqlCipherModule(): SqliteModule {
  const cachedDatabases = new Map<string, SqliteDatabase>();
  return {
    async openDatabaseAsync(fileName, { useNewConnection }, directoryPath) {
      const path = join(directoryPath, fileName);
      if (useNewConnection) return openConnection(path, () => {});
      const database =
        cachedDatabases.get(path) ?? openConnection(path, () => cachedDatabases.delete(path));
      cachedDatabases.set(path, database);
      return database;
    },
  };
}

function openConnection(path: string, onClose: () => void): SqliteDatabase {
  const database = new Database(path);
  // SQLCipher would print three lines for every wrong key.
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA cipher_log_level = NONE');

  function readRows<Row>(sql: string, params: SqlValue[]): Row[] {
    const query = toAnonymousParams(sql, params);
    const statement = database.prepare(query.sql);
    try {
      return statement.all(query.params) as Row[];
    } finally {
      statement.close();
    }
  }

  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => readRows(sql, params),
    getAllAsync: async (sql, params) => readRows(sql, params),
    async closeAsync() {
      onClose();
      database.close();
    },
  };
}

/** The driver binds an array to `?` only, so each `?N` becomes a `?` with its own value. */
function toAnonymousParams(sql: string, params: SqlValue[]): { sql: string; params: SqlValue[] } {
  const anonymousParams: SqlValue[] = [];
  let highestNumber = 0;
  const anonymousSql = sql.replace(/'[^']*'|--.*|\?(\d*)/g, (token, digits?: string) => {
    if (digits === undefined) return token;
    const number = digits === '' ? highestNumber + 1 : Number(digits);
    highestNumber = Math.max(highestNumber, number);
    anonymousParams.push(params[number - 1] ?? null);
    return '?';
  });
  if (params.length > highestNumber) {
    throw new RangeError(`Too many parameters: paramCount=${params.length}, sql=${sql}`);
  }
  return { sql: anonymousSql, params: anonymousParams };
}
