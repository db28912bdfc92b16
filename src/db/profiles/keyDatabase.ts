import type { Db, DbConnection } from '../Db';
import { getRow } from '../queries';

export function insertArchiveKey(connection: DbConnection, keyHex: string): Promise<void> {
  return connection.transaction(async (db) => {
    await db.exec('CREATE TABLE archive_key (key_hex TEXT NOT NULL)');
    await db.run('INSERT INTO archive_key (key_hex) VALUES (?)', [keyHex]);
  });
}

export async function getArchiveKey(db: Db): Promise<string> {
  const row = await getRow<{ keyHex: string }>(db, 'SELECT key_hex AS keyHex FROM archive_key');
  return row.keyHex;
}
