import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { buildOfxText } from '../../../test/buildOfxText';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { createTestProfile } from '../../../test/createTestProfile';
import { mockAppState } from '../../../test/fakes/mockAppState';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { fillField, pressControl, submitPassword } from '../../../test/screenSteps';
import { closeProfile } from '../../services/profiles/OpenProfile';
import { createSessionActions } from './createSessionActions';

const UNLOCK_TEXT = 'Enter your password to open this profile';

async function renderApp(arrange?) {
  const setAppState = mockAppState();
  const app = await renderProfileApp(arrange);
  async function leaveApp(seconds: number, state: 'background' | 'inactive' = 'background') {
    await setAppState(state);
    app.platform.clock.advanceSeconds(seconds);
    await setAppState('active');
  }
  return { ...app, setAppState, leaveApp };
}

async function openNewAccountSheet() {
  await pressControl('Wealth', 'tab');
  await pressControl('Accounts', 'tab');
  await pressControl('New account');
}

async function postRentAndGroceries(ledger) {
  await postEntry(ledger, '2026-03-02', 'rent', 'checking', 40_000, 'March rent');
  await postEntry(ledger, '2026-04-03', 'groceries', 'checking', 1000, 'Bakery');
}

async function renderAppWithBiometrics() {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl('Biometric unlock', 'switch');
  await submitPassword('Turn on');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true });
  app.platform.keystore.promptCount = 0;
  return app;
}

describe('auto-lock', () => {
  it.each([
    [59, 'background', false],
    [60, 'background', true],
    [-3600, 'background', true],
    [3600, 'inactive', false],
  ] as const)('after %i s as %s, isLocked=%s', async (seconds, state, isLocked) => {
    const { leaveApp } = await renderApp();

    await leaveApp(seconds, state);

    expect(screen.queryByText(UNLOCK_TEXT) !== null).toBe(isLocked);
  });

  it('closes the database', async () => {
    const { leaveApp, ledger } = await renderApp();

    await leaveApp(60);

    await expect(ledger.db.getAll('SELECT 1')).rejects.toBeDefined();
  });

  it('stays locked when a password change ends after it', async () => {
    const { leaveApp, session } = await renderApp();
    const previousProfile = session.store.getState().openProfile;
    await leaveApp(60);
    const nextProfile = await createTestProfile(session.registry);

    await act(() => createSessionActions(session).enterProfile(nextProfile, previousProfile));

    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
  });
});

describe('the biometric prompt', () => {
  it('waits for the foreground after an immediate lock', async () => {
    const { platform, setAppState } = await renderAppWithBiometrics();
    await pressControl(/^Auto-lock/);
    await pressControl(/^Immediately/, 'radio');

    await setAppState('background');
    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
    expect(platform.keystore.promptCount).toBe(0);

    await setAppState('active');
    expect(await screen.findByText('Appearance')).toBeOnTheScreen();
  });

  it('does not come back after a refusal', async () => {
    const { platform, leaveApp } = await renderAppWithBiometrics();
    platform.keystore.isRefusing = true;
    await leaveApp(60);

    await leaveApp(1, 'inactive');

    expect(platform.keystore.promptCount).toBe(1);
  });

  it('does not show after "Lock now"', async () => {
    const { platform } = await renderAppWithBiometrics();

    await pressControl('Lock now');

    expect(screen.getByText(UNLOCK_TEXT)).toBeOnTheScreen();
    expect(platform.keystore.promptCount).toBe(0);
  });
});

describe('unlocking after auto-lock', () => {
  it('restores an unsaved form, which still asks before it is discarded', async () => {
    const { leaveApp } = await renderApp();
    await pressControl('New entry');
    await fillField('Description', 'Bakery');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByDisplayValue('Bakery')).toBeOnTheScreen();
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reopens a sheet with its text, which still asks before it is discarded', async () => {
    const { leaveApp } = await renderApp();
    await openNewAccountSheet();
    await fillField('Name', 'Joint account');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByDisplayValue('Joint account')).toBeOnTheScreen();
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves an opening balance that was typed before the lock', async () => {
    const { leaveApp, session } = await renderApp();
    await pressControl(/opening balances/i);
    await pressControl(/^Checking/);
    await fillField('Balance', '1250');
    await leaveApp(60);
    await submitPassword();

    await pressControl('Save');

    const { ledger } = session.store.getState().openProfile!;
    await waitFor(async () => expect(await getBalance(ledger, 'checking')).toBe(125_000));
  });

  it('does not restore the text of a discarded sheet', async () => {
    const { leaveApp } = await renderApp();
    await openNewAccountSheet();
    await fillField('Name', 'Joint account');
    await pressControl('Close');
    await pressControl('Discard');
    await leaveApp(60);
    await submitPassword();

    await pressControl('New account');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('restores the search of the Journal', async () => {
    const { leaveApp } = await renderApp(postRentAndGroceries);
    await pressControl('Journal', 'tab');
    await userEvent.paste(await screen.findByRole('searchbox'), 'bakery');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
    expect(screen.queryByText('March rent')).toBeNull();
  });

  it('restores the filters of the Journal', async () => {
    const { leaveApp } = await renderApp(postRentAndGroceries);
    await pressControl('Journal', 'tab');
    await pressControl(/^Month/);
    await pressControl(/^March/, 'radio');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('March rent')).toBeOnTheScreen();
    expect(screen.queryByText('Bakery')).toBeNull();
  });

  it('does not apply again a drill-down that the user removed', async () => {
    const { leaveApp } = await renderApp(postRentAndGroceries);
    await pressControl(/^Housing/);
    await pressControl('Remove filter: Housing');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  });

  it('restores no password', async () => {
    const { leaveApp } = await renderApp();
    await pressControl('Settings');
    await pressControl('Change password');
    await fillField('Current password', DEMO_PASSWORD);
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('');
  });

  it('delivers the file that was being picked', async () => {
    const { leaveApp, platform } = await renderApp();
    const bytes = Buffer.from(buildOfxText({ rows: [['2026-06-10', -900, 'CB FOURNIL']] }));
    platform.userFiles.fileToPick = { name: 'june.ofx', bytes };
    const pickedFile = await platform.userFiles.pickFile();
    let resolvePick;
    platform.userFiles.pickFile = () => new Promise((resolve) => (resolvePick = resolve));
    await pressControl('Import a statement');
    await pressControl('Choose a file');
    await leaveApp(60);
    await act(async () => resolvePick(pickedFile));

    await submitPassword();

    expect(await screen.findByText('OFX · 1 row')).toBeOnTheScreen();
  });

  it('drops the unsaved form when another profile opens', async () => {
    const { leaveApp, session } = await renderApp();
    await closeProfile(await createTestProfile(session.registry));
    await act(createSessionActions(session).refreshProfiles);
    await pressControl('New entry');
    await fillField('Description', 'Bakery');
    await leaveApp(60);

    await pressControl('Switch profile');
    await pressControl(/^Martin/);
    await submitPassword();

    expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
    expect(session.store.getState().resumeState).toBeNull();
  });
});
