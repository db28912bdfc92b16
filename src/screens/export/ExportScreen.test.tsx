import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openExportFromBalanceSheet() {
  const { platform } = await renderProfileApp((ledger) =>
    postEntry(ledger, '2026-03-01', 'checking', 'salaries', 1000),
  );
  await pressControl('tab', 'Reports');
  await pressControl('button', 'Export this report');
  return platform.userFiles;
}

describe('ExportScreen', () => {
  it('saves the report that it was opened from, once the user confirms', async () => {
    await openExportFromBalanceSheet();

    await pressControl('button', 'Save');
    await pressControl('button', 'Save unencrypted');

    expect(await screen.findByText('Saved as foyer-balance-sheet-2026.csv')).toBeOnTheScreen();
  });

  it('shares the chosen content', async () => {
    const userFiles = await openExportFromBalanceSheet();

    await pressControl('radio', /^hledger journal/);
    await pressControl('button', 'Share');
    await pressControl('button', 'Share unencrypted');

    await waitFor(() =>
      expect(userFiles.sharedFiles).toMatchObject([{ name: 'foyer-ledger-2026-06-15.journal' }]),
    );
  });
});
