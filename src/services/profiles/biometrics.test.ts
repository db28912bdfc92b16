import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { launchWithProfile } from '../../../test/createTestProfile';
import { disableBiometrics, enableBiometrics } from './biometrics';
import { verifyPassword } from './passwords';
import { getProfile } from './profileList';
import { unlockProfileWithBiometrics } from './unlockProfile';

const DAY_SECONDS = 86_400;

function launchWithBiometrics() {
  return launchWithProfile(createFakePlatformServices(), { biometricPrompt: 'Unlock' });
}

it('unlocks with one prompt', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  platform.keystore.promptCount = 0;
  const openProfile = await unlockProfileWithBiometrics(registry, id, 'Unlock');
  expect([openProfile?.profile.name, platform.keystore.promptCount]).toEqual(['Martin', 1]);
});

it('stays on after a refused prompt', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  platform.keystore.isRefusing = true;
  expect(await unlockProfileWithBiometrics(registry, id, 'Unlock')).toBeNull();
  expect(await getProfile(registry, id)).toMatchObject({ biometric: true });
});

it('turns off when the enrolled biometrics have changed', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  platform.keystore.secrets.clear();
  await expect(unlockProfileWithBiometrics(registry, id, 'Unlock')).rejects.toMatchObject({
    code: 'biometricsChanged',
  });
  expect(await getProfile(registry, id)).toMatchObject({ biometric: false });
});

it('asks for the password after 30 days, despite biometric unlocks in between', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  platform.clock.advanceSeconds(29 * DAY_SECONDS);
  await unlockProfileWithBiometrics(registry, id, 'Unlock');
  platform.clock.advanceSeconds(DAY_SECONDS);
  await expect(unlockProfileWithBiometrics(registry, id, 'Unlock')).rejects.toMatchObject({
    code: 'passwordDue',
  });
});

it('works again once the due password has been typed', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  platform.clock.advanceSeconds(30 * DAY_SECONDS);
  await verifyPassword(registry, id, DEMO_PASSWORD);
  expect(await unlockProfileWithBiometrics(registry, id, 'Unlock')).not.toBeNull();
});

it('is enabled with the right password', async () => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  await enableBiometrics(registry, id, DEMO_PASSWORD, 'Unlock');
  expect(await unlockProfileWithBiometrics(registry, id, 'Unlock')).not.toBeNull();
});

it('is not enabled with a wrong password', async () => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  await expect(enableBiometrics(registry, id, 'wrong', 'Unlock')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

it('removes the keystore item when disabled', async () => {
  const { platform, registry, id } = await launchWithBiometrics();
  await disableBiometrics(registry, id);
  expect(platform.keystore.secrets.size).toBe(0);
});
