import { render, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatformServices } from '../test/fakes/createFakePlatformServices';
import { launchWithProfile } from '../test/createTestProfile';
import { submitPassword } from '../test/screenSteps';
import { App } from './App';
import { closeProfile } from './services/profiles/OpenProfile';
import { updatePreferences } from './services/profiles/profileList';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

async function createPlatformWithProfile() {
  const { platform, registry, openProfile } = await launchWithProfile(createFakePlatformServices());
  await updatePreferences(registry, openProfile.profile.id, { tourDone: true });
  await closeProfile(openProfile);
  return platform;
}

it('keeps the splash screen until the first screen is rendered', async () => {
  const onReady = jest.fn();
  render(<App platformServices={await createPlatformWithProfile()} onReady={onReady} />);
  expect(onReady).not.toHaveBeenCalled();

  await screen.findByLabelText('Password');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('hides the splash screen when the launch fails', async () => {
  const onReady = jest.fn();
  const platform = createFakePlatformServices();
  jest.spyOn(platform.storage, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));
  render(<App platformServices={platform} onReady={onReady} />);

  await screen.findByRole('button', { name: 'Try again' });

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('closes the open profile when the system unmounts the app', async () => {
  const platform = await createPlatformWithProfile();
  const openDatabase = jest.spyOn(platform.storage, 'openDatabase');
  render(<App platformServices={platform} />);
  await submitPassword();
  await screen.findByRole('tab', { name: 'Dashboard' });
  const database = await openDatabase.mock.results.at(-1)?.value;

  screen.unmount();

  await waitFor(() => expect(database.getAll('SELECT 1')).rejects.toBeDefined());
});
