import { createSqlCipherModule } from '../../../test/fakes/createSqlCipherModule';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from '../../../test/fakes/createSqlCipherPlatformServices';
import type { SqliteModule } from './createSqlCipherStorage';

let platform: SqlCipherPlatformServices;

afterEach(() => platform.removeDirectory());

async function createNoteDatabase(sqlite?: SqliteModule) {
  platform = createSqlCipherPlatformServices(sqlite);
  const database = await platform.storage.openDatabase('notes.db', "it's secret");
  await database.exec(
    `CREATE TABLE note (text); INSERT INTO note VALUES ('Boulangerie'); PRAGMA user_version = 7`,
  );
  return database;
}

async function readAsText(fileName: string) {
  return Buffer.from(await platform.storage.readFile(fileName)).toString('latin1');
}

it('writes no plaintext, not even the SQLite header', async () => {
  await createNoteDatabase();
  expect(await readAsText('notes.db')).not.toMatch(/Boulangerie|CREATE TABLE|SQLite format/);
});

it('rejects a wrong passphrase while the file is open', async () => {
  await createNoteDatabase();
  await expect(platform.storage.openDatabase('notes.db', 'wrong')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('enforces foreign keys', async () => {
  const database = await createNoteDatabase();
  expect(await database.getAll('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

it('accepts a second close', async () => {
  const database = await createNoteDatabase();
  await database.close();
  await expect(database.close()).resolves.toBeUndefined();
});

it('encrypts a snapshot', async () => {
  await (await createNoteDatabase()).copyTo('copy.db');
  expect(await readAsText('copy.db')).not.toMatch(/Boulangerie|SQLite format/);
});

it('keeps the passphrase and the schema version in a snapshot', async () => {
  await (await createNoteDatabase()).copyTo('copy.db');
  const copy = await platform.storage.openDatabase('copy.db', "it's secret");
  expect(await copy.getAll('SELECT * FROM note, pragma_user_version')).toEqual([
    { text: 'Boulangerie', user_version: 7 },
  ]);
});

it('refuses to open an encrypted database on a build without SQLCipher', async () => {
  const sqlCipher = createSqlCipherModule();
  const plainSqlite: SqliteModule = {
    // Plain SQLite answers an unknown PRAGMA with no row.
    openDatabaseAsync: async (...args) => ({
      ...(await sqlCipher.openDatabaseAsync(...args)),
      getAllAsync: async () => [],
    }),
  };
  await expect(createNoteDatabase(plainSqlite)).rejects.toMatchObject({
    code: 'encryptionUnavailable',
  });
});
