import { createMemoryFileStore } from './createMemoryFileStore';
import { createSqlJsStorage } from './createSqlJsStorage';

async function createNoteDatabase() {
  const storage = createSqlJsStorage(createMemoryFileStore());
  const database = await storage.openDatabase('notes.db', 'secret');
  await database.exec('CREATE TABLE note (text)');
  const readSavedNotes = async () =>
    (await storage.openDatabase('notes.db', 'secret')).getAll('SELECT text FROM note');
  return { storage, database, readSavedNotes };
}

it('has saved a transaction by the time it resolves', async () => {
  const { database, readSavedNotes } = await createNoteDatabase();
  await database.transaction((db) => db.run('INSERT INTO note VALUES (?)', ['kept']));
  expect(await readSavedNotes()).toEqual([{ text: 'kept' }]);
});

it('saves nothing of a transaction that has not committed', async () => {
  const { database, readSavedNotes } = await createNoteDatabase();
  const savedNotes = await database.transaction(async (db) => {
    await db.run('INSERT INTO note VALUES (?)', ['pending']);
    return readSavedNotes();
  });
  expect(savedNotes).toEqual([]);
});

it('keeps temporary tables across a save', async () => {
  const { database } = await createNoteDatabase();
  await database.exec('CREATE TEMP TABLE step AS SELECT 1 AS id; INSERT INTO note VALUES (1)');
  expect(await database.getAll('SELECT id FROM step')).toEqual([{ id: 1 }]);
});

it('models a wrong passphrase', async () => {
  const { storage } = await createNoteDatabase();
  await expect(storage.openDatabase('notes.db', 'other')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});
