import { join } from 'node:path';
import { Database, type Statement } from '@signalapp/sqlcipher';
import type { SqlValue } from '../src/db/Db';
import type { SqliteDatabase, SqliteModule } from '../src/platform/expo/createSqlCipherStorage';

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
  database.exec('PRAGMA foreign_keys = OFF');

  function readRows<Row>(sql: string, params: SqlValue[]): Row[] {
    const statement: Statement = database.prepare(sql);
    try {
      return statement.all(params) as Row[];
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
