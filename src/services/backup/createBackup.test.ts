import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { hasChangesSinceBackup, isBackupDue } from '../../domain/profiles';
import { getProfile } from '../profiles/profileList';
import { createBackup, recordBackup, saveBackup, shareBackup } from './createBackup';

const DAY_SECONDS = 86_400;

async function launchWithBackup(name = 'Martin') {
  const device = await launchWithProfile(createFakePlatformServices(), { name });
  await postEntry(device.openProfile.ledger, '2026-01-05', 'groceries', 'checking', 420);
  return {
    ...device,
    backup: await createBackup(device.registry, device.openProfile, DEMO_PASSWORD),
  };
}

it.each([
  ['Famille Noël', 'foyer-famille-noel-2026-06-15.foyer'],
  ['../../etc', 'foyer-etc-2026-06-15.foyer'],
  ['家計', 'foyer-2026-06-15.foyer'],
])('names the backup of %s %s', async (name, expectedFileName) => {
  expect((await launchWithBackup(name)).backup.file.name).toBe(expectedFileName);
});

it('needs the password of the profile', async () => {
  const { registry, openProfile } = await launchWithProfile(createFakePlatformServices());
  await expect(createBackup(registry, openProfile, 'wrong')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('hands over no file that fails to open again', async () => {
  const platform = createFakePlatformServices();
  const { encrypt } = platform.crypto;
  platform.crypto = {
    ...platform.crypto,
    encrypt: async (...args) => (await encrypt(...args)).reverse(),
  };
  const { registry, openProfile } = await launchWithProfile(platform);
  await expect(createBackup(registry, openProfile, DEMO_PASSWORD)).rejects.toMatchObject({
    code: 'backupVerificationFailed',
  });
});

it('leaves no temporary file', async () => {
  const { platform, openProfile } = await launchWithBackup();
  const { dbFile } = openProfile.profile;
  expect((await platform.storage.listFileNames()).sort()).toEqual([
    dbFile,
    `${dbFile}.salt`,
    'profiles.db',
  ]);
});

it('records the date of a saved backup', async () => {
  const { registry, backup } = await launchWithBackup();
  expect(await saveBackup(registry, backup)).toMatchObject({
    lastBackupAt: new Date(2026, 5, 15, 12).toISOString(),
  });
});

it('records nothing when the save is cancelled', async () => {
  const { platform, registry, backup, id } = await launchWithBackup();
  platform.userFiles.isCancellingSave = true;
  await saveBackup(registry, backup);
  expect(await getProfile(registry, id)).toMatchObject({ lastBackupAt: null });
});

it('records nothing on sharing, which may have been cancelled', async () => {
  const { platform, registry, backup, id } = await launchWithBackup();
  await shareBackup(registry, backup);
  expect(platform.userFiles.sharedFiles).toHaveLength(1);
  expect(await getProfile(registry, id)).toMatchObject({ lastBackupAt: null });
});

it('counts a change made between building and saving as not backed up', async () => {
  const { registry, openProfile, backup } = await launchWithBackup();
  await postEntry(openProfile.ledger, '2026-01-06', 'groceries', 'checking', 80);
  expect(hasChangesSinceBackup(await recordBackup(registry, backup))).toBe(true);
});

it.each([
  { dayCount: 29, isBackedUp: false, hasLaterChange: false, isDue: false },
  { dayCount: 30, isBackedUp: false, hasLaterChange: false, isDue: true },
  { dayCount: 90, isBackedUp: true, hasLaterChange: false, isDue: false },
  { dayCount: 29, isBackedUp: true, hasLaterChange: true, isDue: false },
  { dayCount: 30, isBackedUp: true, hasLaterChange: true, isDue: true },
])('applies the reminder rule to %j', async ({ dayCount, isBackedUp, hasLaterChange, isDue }) => {
  const { platform, registry, openProfile, backup, id } = await launchWithBackup();
  if (isBackedUp) await saveBackup(registry, backup);
  if (hasLaterChange) await postEntry(openProfile.ledger, '2026-01-06', 'fuel', 'checking', 80);
  platform.clock.advanceSeconds(dayCount * DAY_SECONDS);
  expect(isBackupDue(await getProfile(registry, id), platform.clock.getNow())).toBe(isDue);
});
