import { openSqlJsDriver } from '../../../test/fakes/openSqlJsDriver';
import { createDbConnection } from '../createDbConnection';
import { getFormatVersion, runMigrations } from './runMigrations';

const FIRST_MIGRATION = 'CREATE TABLE item (id); INSERT INTO item VALUES (1);';

async function createVersion1Database() {
  const connection = createDbConnection(await openSqlJsDriver());
  await runMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

it('applies only the pending migrations', async () => {
  const connection = await createVersion1Database();

  await runMigrations(connection, [FIRST_MIGRATION, 'INSERT INTO item VALUES (2)']);

  expect(await connection.getAll('SELECT id FROM item')).toEqual([{ id: 1 }, { id: 2 }]);
});

it('keeps the data and the version when a later migration fails', async () => {
  const connection = await createVersion1Database();

  const migration = runMigrations(connection, [FIRST_MIGRATION, 'DELETE FROM item', 'INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.getAll('SELECT id FROM item')).toEqual([{ id: 1 }]);
  expect(await getFormatVersion(connection)).toBe(1);
});

it('rejects a database from a newer version', async () => {
  const connection = await createVersion1Database();

  await expect(runMigrations(connection, [])).rejects.toMatchObject({ code: 'databaseTooNew' });
});
