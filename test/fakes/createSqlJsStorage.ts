import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { createDbConnection } from '../../src/db/createDbConnection';
import type { Db, DbDriver } from '../../src/db/Db';
import { getRow } from '../../src/db/queries';
import { concatBytes } from '../../src/domain/bytes';
import { AppError } from '../../src/domain/errors';
import type { AppStorage, DatabaseFile, FileStore } from '../../src/platform/AppStorage';
import { openSqlJsDriver } from './openSqlJsDriver';

const PASSPHRASE_FIELD_LENGTH = 128;

/**
 * Storage without encryption. sql.js ignores `PRAGMA key`, so a database file starts with its
 * passphrase in clear, which opening compares. A write resolves once it is in `fileStore`.
 */
export function createSqlJsStorage(fileStore: FileStore): AppStorage {
  return {
    ...fileStore,
    openDatabase: (fileName, passphrase) => openDatabase(fileStore, fileName, passphrase),
  };
}

async function openDatabase(
  fileStore: FileStore,
  fileName: string,
  passphrase: string | null,
): Promise<DatabaseFile> {
  let passphraseField = encodePassphrase(passphrase);
  const driver = await openSqlJsDriver(await readDatabase(fileStore, fileName, passphraseField));
  await driver.exec('PRAGMA foreign_keys = ON');

  async function saveSnapshot(db: Db, targetFileName: string): Promise<void> {
    const bytes = concatBytes([passphraseField, await takeSnapshot(db)]);
    await fileStore.writeFile(targetFileName, bytes);
  }

  const connection = createDbConnection(
    await observeCommits(driver, () => saveSnapshot(driver, fileName)),
  );
  return {
    ...connection,
    copyTo: (targetFileName) => saveSnapshot(connection, targetFileName),
    changePassphrase: (newPassphrase) => {
      passphraseField = encodePassphrase(newPassphrase);
      return saveSnapshot(connection, fileName);
    },
  };
}

function encodePassphrase(passphrase: string | null): Uint8Array {
  return new TextEncoder().encode((passphrase ?? '').padEnd(PASSPHRASE_FIELD_LENGTH));
}

async function readDatabase(
  fileStore: FileStore,
  fileName: string,
  passphraseField: Uint8Array,
): Promise<Uint8Array | undefined> {
  if (!(await fileStore.listFileNames()).includes(fileName)) return undefined;
  const bytes = await fileStore.readFile(fileName);
  if (passphraseField.some((byte, index) => byte !== bytes[index])) {
    throw new AppError('wrongPassword');
  }
  return bytes.subarray(passphraseField.length);
}

/** `export()` reopens its database and so drops TEMP tables: export a vacuumed copy instead. */
async function takeSnapshot(db: Db): Promise<Uint8Array> {
  const sqlJs = await initSqlJs();
  const copy = new sqlJs.Database();
  try {
    const [result] = copy.exec("SELECT file FROM pragma_database_list WHERE name = 'main'");
    await db.run('VACUUM INTO ?', [String(result?.values[0])]);
    return copy.export();
  } finally {
    copy.close();
  }
}

/** Awaits `onCommit` after each statement that leaves changes committed. */
async function observeCommits(driver: DbDriver, onCommit: () => Promise<void>): Promise<DbDriver> {
  let committedRevision = await readRevision(driver);
  let isInTransaction = false;

  async function observeStatement<Result>(
    sql: string,
    execution: Promise<Result>,
  ): Promise<Result> {
    if (sql === 'BEGIN') isInTransaction = true;
    if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
    const result = await execution;
    if (!isInTransaction && (await readRevision(driver)) !== committedRevision) {
      await onCommit();
      committedRevision = await readRevision(driver);
    }
    return result;
  }

  return {
    exec: (sql) => observeStatement(sql, driver.exec(sql)),
    run: (sql, params) => observeStatement(sql, driver.run(sql, params)),
    getAll: (sql, params) => observeStatement(sql, driver.getAll(sql, params)),
    close: driver.close,
  };
}

async function readRevision(db: Db): Promise<string> {
  const { revision } = await getRow<{ revision: string }>(
    db,
    `SELECT json_array(total_changes(), schema_version, user_version) AS revision
     FROM pragma_schema_version, pragma_user_version`,
  );
  return revision;
}
