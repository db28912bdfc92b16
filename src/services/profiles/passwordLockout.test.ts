import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { createTestProfile, launchWithProfile } from '../../../test/createTestProfile';
import { createBackup } from '../backup/createBackup';
import { restoreInPlace } from '../backup/restoreBackup';
import { stageBackup } from '../backup/stageBackup';
import { enableBiometrics } from './biometrics';
import { changePassword } from './changePassword';
import { deleteProfile } from './deleteProfile';
import { getLockoutDeadline } from './passwordLockout';
import { verifyPassword } from './passwords';
import { unlockProfile, unlockProfileWithBiometrics } from './unlockProfile';

type Device = Awaited<ReturnType<typeof launchWithBiometrics>>;

function launchWithBiometrics() {
  return launchWithProfile(createFakePlatformServices(), { biometricPrompt: 'Unlock' });
}

/** Resolves to the error of each attempt. */
async function enterWrongPasswords({ registry, id }: Device, attemptCount: number) {
  const errors = [];
  for (let index = 0; index < attemptCount; index += 1) {
    errors.push(await verifyPassword(registry, id, 'wrong').catch((error) => error));
  }
  return errors;
}

it('counts down the attempts, then locks out on the fifth', async () => {
  expect(await enterWrongPasswords(await launchWithBiometrics(), 5)).toMatchObject([
    { code: 'wrongPassword', params: { remainingAttemptCount: 4 } },
    { code: 'wrongPassword', params: { remainingAttemptCount: 3 } },
    { code: 'wrongPassword', params: { remainingAttemptCount: 2 } },
    { code: 'wrongPassword', params: { remainingAttemptCount: 1 } },
    { code: 'passwordLockedOut', params: { seconds: 30 } },
  ]);
});

it('exposes a deadline 30 seconds ahead', async () => {
  const device = await launchWithBiometrics();
  await enterWrongPasswords(device, 5);
  expect(getLockoutDeadline(device.registry, device.id)).toEqual(new Date(2026, 5, 15, 12, 0, 30));
});

it('accepts the right password after 30 seconds', async () => {
  const device = await launchWithBiometrics();
  await enterWrongPasswords(device, 5);
  device.platform.clock.advanceSeconds(30);
  const { profile } = await unlockProfile(device.registry, device.id, DEMO_PASSWORD);
  expect(profile.name).toBe('Martin');
});

it('resets the count after the right password', async () => {
  const device = await launchWithBiometrics();
  await enterWrongPasswords(device, 4);
  await verifyPassword(device.registry, device.id, DEMO_PASSWORD);
  await enterWrongPasswords(device, 4);
  expect(getLockoutDeadline(device.registry, device.id)).toBeNull();
});

it('does not lock out another profile', async () => {
  const device = await launchWithBiometrics();
  const { profile } = await createTestProfile(device.registry, { name: 'Durand' });
  await enterWrongPasswords(device, 5);
  expect(getLockoutDeadline(device.registry, profile.id)).toBeNull();
});

it.each<[string, (device: Device) => Promise<unknown>]>([
  ['unlocking', ({ registry, id }) => unlockProfile(registry, id, DEMO_PASSWORD)],
  ['biometric unlock', ({ registry, id }) => unlockProfileWithBiometrics(registry, id, '')],
  ['enabling biometrics', ({ registry, id }) => enableBiometrics(registry, id, DEMO_PASSWORD, '')],
  ['a backup', ({ registry, openProfile }) => createBackup(registry, openProfile, DEMO_PASSWORD)],
  [
    'deletion',
    ({ registry, id }) =>
      deleteProfile(registry, id, { password: DEMO_PASSWORD, typedName: 'Martin' }),
  ],
  [
    'a password change',
    ({ registry, openProfile }) =>
      changePassword(registry, openProfile, {
        currentPassword: DEMO_PASSWORD,
        newPassword: 'new password',
        biometricPrompt: '',
      }),
  ],
])('refuses %s in the last second of the lockout', async (_name, attempt) => {
  const device = await launchWithBiometrics();
  await enterWrongPasswords(device, 5);
  device.platform.clock.advanceSeconds(29);
  await expect(attempt(device)).rejects.toMatchObject({
    code: 'passwordLockedOut',
    params: { seconds: 1 },
  });
});

it('refuses a restore in place during the lockout', async () => {
  const device = await launchWithBiometrics();
  const { registry, openProfile } = device;
  const { file } = await createBackup(registry, openProfile, DEMO_PASSWORD);
  const backup = await stageBackup(registry, file.bytes, DEMO_PASSWORD);
  await enterWrongPasswords(device, 5);
  await expect(restoreInPlace(registry, backup, openProfile, DEMO_PASSWORD)).rejects.toMatchObject({
    code: 'passwordLockedOut',
  });
});
