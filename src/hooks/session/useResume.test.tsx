import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { buildOfxText } from '../../../test/buildOfxText';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { createTestProfile } from '../../../test/createTestProfile';
import { renderLockableApp } from '../../../test/renderLockableApp';
import { fillField, pressControl, submitPassword } from '../../../test/screenSteps';
import { closeProfile } from '../../services/profiles/OpenProfile';
import { createSessionActions } from './createSessionActions';

async function openNewAccountSheet() {
  await pressControl('Wealth', 'tab');
  await pressControl('Accounts', 'tab');
  await pressControl('New account');
}

async function postRentAndGroceries(ledger) {
  await postEntry(ledger, '2026-03-02', 'rent', 'checking', 40_000, 'March rent');
  await postEntry(ledger, '2026-04-03', 'groceries', 'checking', 1000, 'Bakery');
}

describe('unlocking after auto-lock', () => {
  it('restores an unsaved form, which still asks before it is discarded', async () => {
    const { leaveApp } = await renderLockableApp();
    await pressControl('New entry');
    await fillField('Description', 'Bakery');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByDisplayValue('Bakery')).toBeOnTheScreen();
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reopens a sheet with its text, which still asks before it is discarded', async () => {
    const { leaveApp } = await renderLockableApp();
    await openNewAccountSheet();
    await fillField('Name', 'Joint account');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByDisplayValue('Joint account')).toBeOnTheScreen();
    await pressControl('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves an opening balance that was typed before the lock', async () => {
    const { leaveApp, session } = await renderLockableApp();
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
    const { leaveApp } = await renderLockableApp();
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
    const { leaveApp } = await renderLockableApp(postRentAndGroceries);
    await pressControl('Journal', 'tab');
    await userEvent.paste(await screen.findByRole('searchbox'), 'bakery');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
    expect(screen.queryByText('March rent')).toBeNull();
  });

  it('restores the filters of the Journal', async () => {
    const { leaveApp } = await renderLockableApp(postRentAndGroceries);
    await pressControl('Journal', 'tab');
    await pressControl(/^Month/);
    await pressControl(/^March/, 'radio');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('March rent')).toBeOnTheScreen();
    expect(screen.queryByText('Bakery')).toBeNull();
  });

  it('does not apply again a drill-down that the user removed', async () => {
    const { leaveApp } = await renderLockableApp(postRentAndGroceries);
    await pressControl(/^Housing/);
    await pressControl('Remove filter: Housing');
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  });

  it('restores no password', async () => {
    const { leaveApp } = await renderLockableApp();
    await pressControl('Settings');
    await pressControl('Change password');
    await fillField('Current password', DEMO_PASSWORD);
    await leaveApp(60);

    await submitPassword();

    expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('');
  });

  it('delivers the file that was being picked', async () => {
    const { leaveApp, platform } = await renderLockableApp();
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
    const { leaveApp, session } = await renderLockableApp();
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
