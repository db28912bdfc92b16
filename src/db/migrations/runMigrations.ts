import { AppError } from '../../domain/errors';
import type { Db, DbConnection } from '../Db';
import { getRow } from '../queries';

/** Applies the pending migrations in one transaction, so that a failure changes nothing. */
export async function runMigrations(
  connection: DbConnection,
  migrations: readonly string[],
): Promise<void> {
  const version = await getFormatVersion(connection);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new AppError('databaseTooNew', { version, supportedVersion: migrations.length });
  }
  await connection.transaction(async (db) => {
    for (const migration of migrations.slice(version)) await db.exec(migration);
    await db.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Zero for an empty database. */
export async function getFormatVersion(db: Db): Promise<number> {
  const row = await getRow<{ user_version: number }>(db, 'PRAGMA user_version');
  return row.user_version;
}
