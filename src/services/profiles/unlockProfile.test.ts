import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from '../../../test/fakes/createSqlCipherPlatformServices';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { closeProfile } from './OpenProfile';
import { openProfileRegistry } from './openProfileRegistry';
import { unlockProfile } from './unlockProfile';

let platform: SqlCipherPlatformServices;

beforeEach(() => {
  platform = createSqlCipherPlatformServices();
});

afterEach(() => platform.removeDirectory());

it('opens the books after a relaunch', async () => {
  const { openProfile, id } = await launchWithProfile(platform);
  await postEntry(openProfile.ledger, '2026-01-05', 'groceries', 'checking', 420);
  await closeProfile(openProfile);
  const { ledger } = await unlockProfile(await openProfileRegistry(platform), id, DEMO_PASSWORD);
  expect(await getBalance(ledger, 'groceries')).toBe(420);
});

it('rejects a wrong password while the profile is open', async () => {
  const { registry, id } = await launchWithProfile(platform);
  await expect(unlockProfile(registry, id, 'wrong password')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('leaves nothing readable after the profile is closed', async () => {
  const { openProfile } = await launchWithProfile(platform);
  await closeProfile(openProfile);
  await expect(getBalance(openProfile.ledger, 'checking')).rejects.toThrow('Database closed');
});

it('does not create a database in place of a missing one', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  await platform.storage.deleteFile(openProfile.profile.dbFile);
  await expect(unlockProfile(registry, id, DEMO_PASSWORD)).rejects.toMatchObject({
    code: 'profileFilesMissing',
  });
  expect(await platform.storage.listFileNames()).not.toContain(openProfile.profile.dbFile);
});

it('does not take an emptied file for empty books', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  await platform.storage.writeFile(openProfile.profile.dbFile, new Uint8Array());
  await expect(unlockProfile(registry, id, 'any password')).rejects.toMatchObject({
    code: 'profileFilesMissing',
  });
});

it('leaves a database of a newer version untouched', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  await openProfile.database.exec('PRAGMA user_version = 999');
  const expectedBytes = await platform.storage.readFile(openProfile.profile.dbFile);
  await expect(unlockProfile(registry, id, DEMO_PASSWORD)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
  expect(
    Buffer.compare(await platform.storage.readFile(openProfile.profile.dbFile), expectedBytes),
  ).toBe(0);
});

it('unlocks when the profile list cannot be written', async () => {
  const { registry, id } = await launchWithProfile(platform);
  await registry.db.exec('PRAGMA query_only = ON');
  expect((await unlockProfile(registry, id, DEMO_PASSWORD)).profile.name).toBe('Martin');
});
