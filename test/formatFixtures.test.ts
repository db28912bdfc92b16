import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PASSWORD } from '../dev/demoLogin';
import { restoreAsNewProfile } from '../src/services/backup/restoreBackup';
import { stageBackup } from '../src/services/backup/stageBackup';
import { openProfileRegistry } from '../src/services/profiles/openProfileRegistry';
import { listProfiles } from '../src/services/profiles/profileList';
import { unlockProfile } from '../src/services/profiles/unlockProfile';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from './fakes/createSqlCipherPlatformServices';
import { createTestLedger, getBalance } from './createTestLedger';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/format-1');
let platform: SqlCipherPlatformServices;

beforeEach(() => {
  platform = createSqlCipherPlatformServices();
});

afterEach(() => platform.removeDirectory());

async function openDeviceFixture() {
  cpSync(join(FIXTURE_DIRECTORY, 'device'), platform.directoryPath, { recursive: true });
  const registry = await openProfileRegistry(platform);
  const [profile] = await listProfiles(registry);
  return unlockProfile(registry, profile.id, DEMO_PASSWORD);
}

async function restoreBackupFixture() {
  const registry = await openProfileRegistry(platform);
  const bytes = readFileSync(join(FIXTURE_DIRECTORY, 'backup.foyer'));
  return restoreAsNewProfile(registry, await stageBackup(registry, bytes, DEMO_PASSWORD));
}

describe.each([
  ['database', openDeviceFixture],
  ['backup', restoreBackupFixture],
])('the format-version-1 %s', (_name, openFixture) => {
  it('has its balances', async () => {
    const { ledger } = await openFixture();
    const accounts = ['checking', 'salaries', 'groceries', 'fuel'] as const;
    expect(await Promise.all(accounts.map((account) => getBalance(ledger, account)))).toEqual([
      239_755, 250_000, 4_235, 6_010,
    ]);
  });

  it('has the schema of a new profile, so no released migration has changed', async () => {
    const schemaSql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
    const { ledger } = await openFixture();
    const newLedger = await createTestLedger();
    expect(await ledger.db.getAll(schemaSql)).toEqual(await newLedger.db.getAll(schemaSql));
  });

  it('has its entries', async () => {
    const { ledger } = await openFixture();
    expect(await ledger.db.getAll('SELECT date, description FROM entry ORDER BY id')).toEqual([
      { date: '2025-12-29', description: 'Salaire de décembre' },
      { date: '2026-01-05', description: 'Marché des Lices' },
      { date: '2026-02-11', description: 'Station du port' },
    ]);
  });
});
