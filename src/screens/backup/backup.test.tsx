import { act, screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { postEntry } from '../../../test/createTestLedger';
import { mockAppState } from '../../../test/fakes/mockAppState';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { fillField, pressControl, submitPassword } from '../../../test/screenSteps';
import { createBackup } from '../../services/backup/createBackup';

const REMINDER_TEXT = 'Time to back up your books';

async function createBackupOnScreen() {
  const app = await renderProfileApp();
  await pressControl('Settings');
  await pressControl(/^Export a backup/);
  await submitPassword('Create the backup');
  await screen.findByText('Your backup is ready');
  return app;
}

async function openRestore() {
  const app = await renderProfileApp((ledger) =>
    postEntry(ledger, '2026-06-01', 'groceries', 'checking', 420, 'Bakery'),
  );
  const { registry, store } = app.session;
  const { file } = await createBackup(registry, store.getState().openProfile, DEMO_PASSWORD);
  app.platform.userFiles.fileToPick = file;
  await pressControl('Settings');
  await pressControl('Restore a backup');
  return { ...app, file };
}

async function openPickedBackup() {
  await pressControl('Choose a file');
  await fillField('Password of the backup', DEMO_PASSWORD);
  await pressControl('Open the backup');
  await screen.findByText('This backup is intact');
}

describe('the backup screen', () => {
  it('records a saved backup', async () => {
    await createBackupOnScreen();

    await pressControl('Save to a folder');
    await pressControl('Done');

    expect(screen.getByText('Last backup on 15 June 2026')).toBeOnTheScreen();
  });

  it('records nothing when the save is cancelled', async () => {
    const { platform } = await createBackupOnScreen();
    platform.userFiles.isCancellingSave = true;

    await pressControl('Save to a folder');
    await pressControl('Back');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('records a shared backup only once the user confirms it', async () => {
    await createBackupOnScreen();

    await pressControl('Share');
    expect(screen.queryByText('Backup saved')).toBeNull();

    await pressControl('Yes, it is safely stored');
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  async function postEntryAfterThirtyDays() {
    const { ledger, platform } = await renderProfileApp();
    platform.clock.advanceSeconds(30 * 86_400);
    await act(() => postEntry(ledger, '2026-06-01', 'groceries', 'checking', 420));
  }

  it('appears with the first change after 30 days', async () => {
    await postEntryAfterThirtyDays();

    expect(await screen.findByText(REMINDER_TEXT)).toBeOnTheScreen();
  });

  it('disappears after a backup', async () => {
    await postEntryAfterThirtyDays();
    await pressControl(new RegExp(REMINDER_TEXT));
    await submitPassword('Create the backup');

    await pressControl('Save to a folder');
    await pressControl('Done');

    await waitFor(() => expect(screen.queryByText(REMINDER_TEXT)).toBeNull());
  });
});

describe('the restore screen', () => {
  it.each([
    [/is not a Foyer backup/, () => ({ bytes: new Uint8Array(64) })],
    [/damaged or incomplete/, (bytes) => ({ bytes: bytes.slice(0, -1) })],
    [/newer version of Foyer/, (bytes) => ({ bytes: bytes.with(11, 2) })],
    [/more than 256 MB/, (bytes) => ({ bytes, sizeBytes: 300e6 })],
  ])('explains a refused file with %s', async (expectedMessage, alterFile) => {
    const { platform, file } = await openRestore();
    platform.userFiles.fileToPick = { name: file.name, ...alterFile(file.bytes) };

    await pressControl('Choose a file');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('leaves no file when the user goes back from the review', async () => {
    const { platform } = await openRestore();
    const expectedFileNames = await platform.storage.listFileNames();
    await openPickedBackup();

    await pressControl('Back');

    await waitFor(async () =>
      expect(await platform.storage.listFileNames()).toEqual(expectedFileNames),
    );
  });

  it('opens the backup as a second profile', async () => {
    await openRestore();
    await openPickedBackup();

    await pressControl('Restore as a new profile');

    expect(await screen.findByText('Camille (2)')).toBeOnTheScreen();
  });

  it('keeps the books when auto-lock interrupts a replacement', async () => {
    const setAppState = mockAppState();
    const { platform, session } = await openRestore();
    const replacedFile = session.store.getState().profiles[0].dbFile;
    await openPickedBackup();
    await pressControl('Replace the current profile');
    await fillField('Current password', DEMO_PASSWORD);
    const { readFile } = platform.storage;
    let releaseRead;
    jest.spyOn(platform.storage, 'readFile').mockImplementationOnce(async (fileName) => {
      await new Promise((resolve) => (releaseRead = resolve));
      return readFile(fileName);
    });
    await pressControl('Replace with the backup');

    await setAppState('background');
    platform.clock.advanceSeconds(60);
    await setAppState('active');
    await act(async () => releaseRead());
    await waitFor(() => expect(session.store.getState().profiles[0].dbFile).not.toBe(replacedFile));
    await submitPassword();
    await pressControl('Journal', 'tab');

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  });
});
