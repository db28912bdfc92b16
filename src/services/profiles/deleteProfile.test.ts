import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { createTestProfile, launchWithProfile } from '../../../test/createTestProfile';
import { deleteProfile } from './deleteProfile';
import { listProfiles } from './profileList';
import { unlockProfile } from './unlockProfile';

const CONFIRMATION = { password: DEMO_PASSWORD, typedName: 'Martin' };

it('removes the database, its journal, the salt and the keystore item', async () => {
  const { platform, registry, openProfile, id } = await launchWithProfile(
    createFakePlatformServices(),
    { biometricPrompt: 'Unlock' },
  );
  await platform.storage.writeFile(`${openProfile.profile.dbFile}-journal`, new Uint8Array());
  await deleteProfile(registry, id, CONFIRMATION);
  expect(await platform.storage.listFileNames()).toEqual(['profiles.db']);
  expect(platform.keystore.secrets.size).toBe(0);
});

it('leaves another profile usable', async () => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  const durand = await createTestProfile(registry, { name: 'Durand' });
  await deleteProfile(registry, id, CONFIRMATION);
  const { profile } = await unlockProfile(registry, durand.profile.id, DEMO_PASSWORD);
  expect(profile.name).toBe('Durand');
});

it.each([
  [{ password: 'wrong' }, 'wrongPassword'],
  [{ typedName: 'Marti' }, 'profileNameMismatch'],
])('keeps the profile given %j', async (overrides, code) => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  await expect(
    deleteProfile(registry, id, { ...CONFIRMATION, ...overrides }),
  ).rejects.toMatchObject({ code });
  expect(await listProfiles(registry)).toHaveLength(1);
});

it('removes a profile whose database is gone', async () => {
  const { platform, registry, openProfile, id } = await launchWithProfile(
    createFakePlatformServices(),
  );
  await platform.storage.deleteFile(openProfile.profile.dbFile);
  await deleteProfile(registry, id, CONFIRMATION);
  expect(await listProfiles(registry)).toEqual([]);
});
