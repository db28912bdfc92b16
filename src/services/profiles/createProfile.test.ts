import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { createTestProfile, launchWithProfile } from '../../../test/createTestProfile';
import { listProfiles } from './profileList';

it('starts with the protective settings on', async () => {
  const { registry } = await launchWithProfile(createFakePlatformServices());
  expect(await listProfiles(registry)).toMatchObject([
    {
      name: 'Martin',
      autoLockSeconds: 60,
      blockScreenCapture: true,
      biometric: false,
      tourDone: false,
    },
  ]);
});

it('opens a ledger with the chosen currency and fiscal-year start', async () => {
  const { openProfile } = await launchWithProfile(createFakePlatformServices(), {
    currencyCode: 'JPY',
    fiscalYearStartMonth: 4,
  });
  expect(openProfile.ledger).toMatchObject({ currency: { code: 'JPY' }, fiscalYearStartMonth: 4 });
});

it('gives two profiles different keys for the same password', async () => {
  const options = { biometricPrompt: 'Unlock' };
  const { platform, registry } = await launchWithProfile(createFakePlatformServices(), options);
  await createTestProfile(registry, { ...options, name: 'Durand' });
  expect(new Set(platform.keystore.secrets.values()).size).toBe(2);
});

it('creates the profile without biometrics when the prompt is refused', async () => {
  const platform = createFakePlatformServices();
  platform.keystore.isRefusing = true;
  const { registry } = await launchWithProfile(platform, { biometricPrompt: 'Unlock' });
  expect(await listProfiles(registry)).toMatchObject([{ biometric: false }]);
});

it.each([
  [{ name: '  ' }, 'profileNameInvalid'],
  [{ name: 'x'.repeat(61) }, 'profileNameInvalid'],
  [{ name: ' martin ' }, 'profileNameTaken'],
  [{ name: 'Durand', password: '1234567' }, 'passwordTooShort'],
])('rejects %j with %s', async (overrides, code) => {
  const { registry } = await launchWithProfile(createFakePlatformServices());
  await expect(createTestProfile(registry, overrides)).rejects.toMatchObject({ code });
});
