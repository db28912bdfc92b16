import { createDbConnection } from '../../db/createDbConnection';
import type { DbDriver, SqlValue } from '../../db/Db';
import { AppError } from '../../domain/errors';
import type { AppStorage, DatabaseFile, FileStore } from '../AppStorage';

const BUSY_TIMEOUT_MILLISECONDS = 2000;

/** The part of expo-sqlite's `SQLiteDatabase` that the adapter uses. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface SqliteModule {
  openDatabaseAsync(
    fileName: string,
    options: { useNewConnection?: boolean },
    directoryPath: string,
  ): Promise<SqliteDatabase>;
}

export interface StorageDirectory extends FileStore {
  /** Absolute path, with no URI scheme. */
  path: string;
  /** Creates the directory if it is missing, and excludes it from the system's backups. */
  prepare(): Promise<void>;
}

export function createSqlCipherStorage(
  sqlite: SqliteModule,
  directory: StorageDirectory,
): AppStorage {
  const { path, prepare, ...fileStore } = directory;

  async function openDatabase(fileName: string, passphrase: string | null): Promise<DatabaseFile> {
    await prepare();
    // The cached connection of an open file is already keyed, so any passphrase would pass on it.
    const database = await sqlite.openDatabaseAsync(fileName, { useNewConnection: true }, path);
    try {
      await configureConnection(database, passphrase);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    const connection = createDbConnection(createDriver(database));
    return {
      ...connection,
      copyTo: (copyFileName) => connection.run('VACUUM INTO ?', [`${path}/${copyFileName}`]),
      changePassphrase: (newPassphrase) =>
        connection.exec(`PRAGMA rekey = ${quoteText(newPassphrase)}`),
    };
  }

  return { ...fileStore, openDatabase };
}

async function configureConnection(
  database: SqliteDatabase,
  passphrase: string | null,
): Promise<void> {
  if (passphrase !== null) {
    // A build without SQLCipher ignores the key and would write the books in clear.
    const versionRows = await database.getAllAsync('PRAGMA cipher_version', []);
    if (versionRows.length === 0) throw new AppError('encryptionUnavailable');
    await database.execAsync(`PRAGMA key = ${quoteText(passphrase)}`);
  }
  try {
    // The key is checked by the first read.
    await database.execAsync(`
      PRAGMA busy_timeout = ${BUSY_TIMEOUT_MILLISECONDS};
      SELECT count(*) FROM sqlite_schema;
      PRAGMA foreign_keys = ON;
    `);
  } catch (error) {
    const isWrongKey = passphrase !== null && String(error).includes('file is not a database');
    throw isWrongKey ? new AppError('wrongPassword', {}, { cause: error }) : error;
  }
}

function createDriver(database: SqliteDatabase): DbDriver {
  // Auto-lock can close a profile that a running operation then closes too.
  let closing: Promise<void> | undefined;
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params = []) => void (await database.runAsync(sql, [...params])),
    getAll: (sql, params = []) => database.getAllAsync(sql, [...params]),
    close: () => (closing ??= database.closeAsync()),
  };
}

/** A PRAGMA takes no bound parameter. */
function quoteText(text: string): string {
  return `'${text.replaceAll("'", "''")}'`;
}
