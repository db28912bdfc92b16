import { screen, waitFor } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';

async function openExportFromBalanceSheet() {
  const { platform } = await renderProfileApp((ledger) =>
    postEntry(ledger, '2026-03-01', 'checking', 'salaries', 1000),
  );
  await pressControl('Reports', 'tab');
  await pressControl('Export this report');
  return platform.userFiles;
}

describe('ExportScreen', () => {
  it('saves the report that it was opened from, once the user confirms', async () => {
    await openExportFromBalanceSheet();

    await pressControl('Save');
    await pressControl('Save unencrypted');

    expect(await screen.findByText('Saved as foyer-balance-sheet-2026.csv')).toBeOnTheScreen();
  });

  it('shares the chosen content', async () => {
    const userFiles = await openExportFromBalanceSheet();

    await pressControl(/^hledger journal/, 'radio');
    await pressControl('Share');
    await pressControl('Share unencrypted');

    await waitFor(() =>
      expect(userFiles.sharedFiles).toMatchObject([{ name: 'foyer-ledger-2026-06-15.journal' }]),
    );
  });
});
