import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFakePlatformServices } from '../../../test/fakes/createFakePlatformServices';
import { createTestProfile, launchWithProfile } from '../../../test/createTestProfile';
import { openProfileRegistry } from './openProfileRegistry';
import { getProfile, listProfiles, renameProfile, updatePreferences } from './profileList';
import { unlockProfile } from './unlockProfile';

it('lists the most recently opened profile first', async () => {
  const { platform, registry, id } = await launchWithProfile(createFakePlatformServices());
  await createTestProfile(registry, { name: 'Durand' });
  platform.clock.advanceSeconds(1);
  await unlockProfile(registry, id, DEMO_PASSWORD);
  expect(await listProfiles(registry)).toMatchObject([{ name: 'Martin' }, { name: 'Durand' }]);
});

it('keeps preferences across a relaunch', async () => {
  const { platform, registry, id } = await launchWithProfile(createFakePlatformServices());
  const preferences = { theme: 'dark', autoLockSeconds: 0, blockScreenCapture: false } as const;
  await updatePreferences(registry, id, preferences);
  expect(await getProfile(await openProfileRegistry(platform), id)).toMatchObject(preferences);
});

it.each(['MARTIN', "L'atelier; DROP TABLE profile"])('renames a profile to %s', async (name) => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  expect(await renameProfile(registry, id, name)).toMatchObject({ name });
});

it('refuses to rename a profile to the name of another', async () => {
  const { registry, id } = await launchWithProfile(createFakePlatformServices());
  await createTestProfile(registry, { name: 'Durand' });
  await expect(renameProfile(registry, id, 'Durand')).rejects.toMatchObject({
    code: 'profileNameTaken',
  });
});

it('deletes no database at launch when the profile list has been lost', async () => {
  const { platform, openProfile } = await launchWithProfile(createFakePlatformServices());
  await platform.storage.deleteFile('profiles.db');
  await openProfileRegistry(platform);
  expect(await platform.storage.listFileNames()).toContain(openProfile.profile.dbFile);
});
