import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from '../../../test/fakes/createSqlCipherPlatformServices';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { createBackup } from '../backup/createBackup';
import { stageBackup } from '../backup/stageBackup';
import { changePassword } from './changePassword';
import { openWithPassword } from './passwords';
import { unlockProfile, unlockProfileWithBiometrics } from './unlockProfile';

const CHANGE = { currentPassword: DEMO_PASSWORD, newPassword: "l'été 2026", biometricPrompt: '' };

let platform: SqlCipherPlatformServices;

beforeEach(() => {
  platform = createSqlCipherPlatformServices();
});

afterEach(() => platform.removeDirectory());

it('keeps the books, and later writes, under the new password', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  await postEntry(openProfile.ledger, '2026-01-05', 'groceries', 'checking', 420);
  const reopenedProfile = await changePassword(registry, openProfile, CHANGE);
  await postEntry(reopenedProfile.ledger, '2026-01-06', 'groceries', 'checking', 80);
  const { ledger } = await unlockProfile(registry, id, CHANGE.newPassword);
  expect(await getBalance(ledger, 'groceries')).toBe(500);
});

it('rejects the old password afterwards', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  await changePassword(registry, openProfile, CHANGE);
  await expect(unlockProfile(registry, id, DEMO_PASSWORD)).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('keeps biometric unlock working', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform, { biometricPrompt: '' });
  await changePassword(registry, openProfile, CHANGE);
  expect(await unlockProfileWithBiometrics(registry, id, '')).not.toBeNull();
});

it('leaves an earlier backup under the old password', async () => {
  const { registry, openProfile } = await launchWithProfile(platform);
  const { file } = await createBackup(registry, openProfile, DEMO_PASSWORD);
  await changePassword(registry, openProfile, CHANGE);
  const { summary } = await stageBackup(registry, file.bytes, DEMO_PASSWORD);
  expect(summary.profileName).toBe('Martin');
});

it.each([
  [{ currentPassword: 'wrong password' }, 'wrongPassword'],
  [{ newPassword: 'short' }, 'passwordTooShort'],
])('rejects %j with %s', async (overrides, code) => {
  const { registry, openProfile } = await launchWithProfile(platform);
  await expect(
    changePassword(registry, openProfile, { ...CHANGE, ...overrides }),
  ).rejects.toMatchObject({ code });
});

it('reports a rekey that a write lock has silently prevented', async () => {
  const { registry, openProfile, id } = await launchWithProfile(platform);
  const { database: writer } = await openWithPassword(registry, id, DEMO_PASSWORD);
  await writer.exec('BEGIN IMMEDIATE');
  await expect(changePassword(registry, openProfile, CHANGE)).rejects.toMatchObject({
    code: 'passwordUnchanged',
  });
  expect(await getBalance(openProfile.ledger, 'checking')).toBe(0);
});
