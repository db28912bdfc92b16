import type { Db } from '../Db';

export async function insertDisposableFile(db: Db, dbFile: string): Promise<void> {
  await db.run('INSERT INTO disposable_file (db_file) VALUES (?)', [dbFile]);
}

export async function deleteDisposableFileRow(db: Db, dbFile: string): Promise<void> {
  await db.run('DELETE FROM disposable_file WHERE db_file = ?', [dbFile]);
}

export async function listDisposableFiles(db: Db): Promise<string[]> {
  const rows = await db.getAll<{ dbFile: string }>('SELECT db_file AS dbFile FROM disposable_file');
  return rows.map((row) => row.dbFile);
}
