import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from '../../../test/fakes/createSqlCipherPlatformServices';
import { dumpTables, getBalance, postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { openProfileRegistry } from '../profiles/openProfileRegistry';
import { listProfiles, updatePreferences } from '../profiles/profileList';
import type { ProfileRegistry } from '../profiles/ProfileRegistry';
import { unlockProfile } from '../profiles/unlockProfile';
import { createBackup } from './createBackup';
import { getLedgerSummary, restoreAsNewProfile, restoreInPlace } from './restoreBackup';
import { discardStagedBackup, stageBackup } from './stageBackup';

const DESCRIPTION = 'Boulangerie Kerbrat';
const CURRENT_PASSWORD = 'current password';
let backupBytes: Uint8Array;
let originalTables: object;
let platform: SqlCipherPlatformServices;

beforeEach(() => {
  platform = createSqlCipherPlatformServices();
});

afterEach(() => platform.removeDirectory());

beforeAll(async () => {
  const source = await launchWithProfile(createSqlCipherPlatformServices(), {
    biometricPrompt: '',
  });
  const { ledger } = source.openProfile;
  await postEntry(ledger, '2025-03-01', 'checking', 'salaries', 250_000, 'Salaire');
  await postEntry(ledger, '2026-01-05', 'groceries', 'checking', 420, DESCRIPTION);
  await updatePreferences(source.registry, source.id, { language: 'fr', theme: 'dark' });
  backupBytes = (await createBackup(source.registry, source.openProfile, DEMO_PASSWORD)).file.bytes;
  originalTables = await dumpTables(ledger);
  source.platform.removeDirectory();
});

async function restoreOn(registry: ProfileRegistry) {
  return restoreAsNewProfile(registry, await stageBackup(registry, backupBytes, DEMO_PASSWORD));
}

async function stageOnCurrentProfile() {
  const device = await launchWithProfile(platform, {
    name: 'Durand',
    password: CURRENT_PASSWORD,
    biometricPrompt: '',
  });
  await postEntry(device.openProfile.ledger, '2026-04-01', 'fuel', 'checking', 6000);
  return { ...device, backup: await stageBackup(device.registry, backupBytes, DEMO_PASSWORD) };
}

describe('as a new profile', () => {
  it('equals the original in every table on an empty device', async () => {
    const { ledger } = await restoreOn(await openProfileRegistry(platform));
    expect(await dumpTables(ledger)).toEqual(originalTables);
  });

  it('brings the name and the settings, with biometrics off', async () => {
    const registry = await openProfileRegistry(platform);
    await restoreOn(registry);
    expect(await listProfiles(registry)).toMatchObject([
      { name: 'Martin', language: 'fr', theme: 'dark', biometric: false },
    ]);
  });

  it('numbers a name that is taken', async () => {
    const { registry } = await launchWithProfile(platform);
    expect((await restoreOn(registry)).profile.name).toBe('Martin (2)');
  });

  it('survives discarding the staged backup afterwards', async () => {
    const { registry, backup } = await stageOnCurrentProfile();
    const { profile } = await restoreAsNewProfile(registry, backup);
    await discardStagedBackup(registry, backup);
    const { ledger } = await unlockProfile(registry, profile.id, DEMO_PASSWORD);
    expect(await getBalance(ledger, 'groceries')).toBe(420);
  });
});

describe('in place', () => {
  it('summarises both sides for the confirmation', async () => {
    const { openProfile, backup } = await stageOnCurrentProfile();
    expect([backup.summary, await getLedgerSummary(openProfile.ledger)]).toMatchObject([
      {
        profileName: 'Martin',
        entryCount: 2,
        firstEntryDate: '2025-03-01',
        lastEntryDate: '2026-01-05',
      },
      { currencyCode: 'EUR', entryCount: 1, lastEntryDate: '2026-04-01' },
    ]);
  });

  it('replaces the books and the password', async () => {
    const { registry, openProfile, backup, id } = await stageOnCurrentProfile();
    await restoreInPlace(registry, backup, openProfile, CURRENT_PASSWORD);
    const { ledger } = await unlockProfile(registry, id, DEMO_PASSWORD);
    expect(await dumpTables(ledger)).toEqual(originalTables);
  });

  it('turns biometrics off and removes the old keystore item', async () => {
    const { registry, openProfile, backup } = await stageOnCurrentProfile();
    await restoreInPlace(registry, backup, openProfile, CURRENT_PASSWORD);
    expect(await listProfiles(registry)).toMatchObject([{ biometric: false }]);
    expect(platform.keystore.secrets.size).toBe(0);
  });

  it('keeps the books without the password of the current profile', async () => {
    const { registry, openProfile, backup } = await stageOnCurrentProfile();
    await expect(
      restoreInPlace(registry, backup, openProfile, DEMO_PASSWORD),
    ).rejects.toMatchObject({ code: 'wrongPassword' });
    expect(await getBalance(openProfile.ledger, 'fuel')).toBe(6000);
  });
});

it('writes no plaintext to the backup or to any file, even in the middle of a write', async () => {
  const registry = await openProfileRegistry(platform);
  const { database } = await restoreOn(registry);
  await stageBackup(registry, backupBytes, DEMO_PASSWORD);
  await database.exec("BEGIN; UPDATE entry SET description = description || '!'");

  const fileNames = await platform.storage.listFileNames();
  const files = [backupBytes, ...(await Promise.all(fileNames.map(platform.storage.readFile)))];
  expect(fileNames).toContainEqual(expect.stringMatching(/-journal$/));
  expect(Buffer.concat(files).toString('latin1')).not.toMatch(/kerbrat|groceries/i);
});
