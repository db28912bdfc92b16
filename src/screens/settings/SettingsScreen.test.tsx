import { act, screen } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { createTestProfile } from '../../../test/createTestProfile';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { fillField, pressControl, submitPassword } from '../../../test/screenSteps';
import { createSessionActions } from '../../hooks/session/createSessionActions';
import { closeProfile } from '../../services/profiles/OpenProfile';
import { updatePreferences } from '../../services/profiles/profileList';

async function openSettings() {
  const app = await renderProfileApp();
  await pressControl('Settings');
  return app;
}

it('passes the theme to the native controls', async () => {
  const { platform } = await openSettings();
  const setTheme = jest.spyOn(platform.appearance, 'setTheme');

  await pressControl('Dark', 'radio');

  expect(setTheme).toHaveBeenLastCalledWith('dark');
});

it('blocks screen capture by default, on the lock screen too', async () => {
  const { platform } = await openSettings();

  await pressControl('Lock now');

  expect(platform.screenProtection.isEnabled).toBe(true);
});

it('allows screen capture once it is turned off', async () => {
  const { platform } = await openSettings();

  await pressControl(/^Block screen capture/, 'switch');

  expect(platform.screenProtection.isEnabled).toBe(false);
});

it('renames the profile', async () => {
  await openSettings();
  await pressControl(/^Rename profile/);
  await fillField('Profile name', 'Durand');

  await pressControl('Save');

  expect(await screen.findByText('Durand')).toBeOnTheScreen();
});

it('refuses to delete the profile until its name is typed', async () => {
  await openSettings();
  await pressControl('Delete profile');

  await fillField('Type “Camille” to confirm', 'Cam');
  await fillField('Password', 'any password');

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

it('replays the tour, which the system back action skips', async () => {
  const { session } = await openSettings();
  await pressControl('Replay the tour');
  await screen.findByText('Step 1 of 6');

  await act(async () => screen.getByLabelText('Guided tour').props.onRequestClose());

  expect(screen.queryByText('Step 1 of 6')).toBeNull();
  expect(session.store.getState().profiles[0].tourDone).toBe(true);
});

describe('switching profiles', () => {
  async function renderTwoProfiles() {
    const app = await renderProfileApp();
    const otherProfile = await createTestProfile(app.session.registry);
    await updatePreferences(app.session.registry, otherProfile.profile.id, { tourDone: true });
    await act(createSessionActions(app.session).refreshProfiles);
    return { ...app, otherProfile };
  }

  async function switchToOtherProfile() {
    await pressControl('Settings');
    await pressControl('Switch profile');
    await pressControl(/^Martin/);
    await submitPassword();
  }

  it('shows no entry, search, undo step or snackbar of the first profile', async () => {
    const { ledger, otherProfile } = await renderTwoProfiles();
    await closeProfile(otherProfile);
    await act(() => postEntry(ledger, '2026-06-01', 'groceries', 'checking', 420, 'Bakery'));
    await pressControl('Journal', 'tab');
    await fillField('Search description, date or amount', 'Bak');
    await screen.findByText('Bakery');

    await switchToOtherProfile();
    await pressControl('Journal', 'tab');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Bak')).toBeNull();
    // The snackbar would add a second Undo button.
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('leads back to the picker from a profile whose books fail to load', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { otherProfile } = await renderTwoProfiles();
    await otherProfile.database.exec(
      'ALTER TABLE account RENAME COLUMN custom_name TO unknown_name',
    );
    await closeProfile(otherProfile);
    await switchToOtherProfile();
    await screen.findByText('Something went wrong');

    await pressControl('Switch profile');

    expect(screen.getByText('Choose a profile')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
