import { fireEvent, screen } from '@testing-library/react-native';
import { buildOfxText } from '../../../test/buildOfxText';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { importTestStatement } from '../../../test/statementFiles';
import type { Ledger } from '../../services/ledger/Ledger';

const ROW: [string, number, string, string] = ['2026-06-10', -900, 'CB FOURNIL', 'F1'];

async function openImport(arrange?: (ledger: Ledger) => Promise<unknown>) {
  const app = await renderProfileApp(arrange);
  await pressControl('Journal', 'tab');
  await pressControl(/^Import/);
  return app;
}

async function pickFile(text: string, arrange?: (ledger: Ledger) => Promise<unknown>) {
  const { ledger, platform } = await openImport(arrange);
  platform.userFiles.fileToPick = { name: 'statement', bytes: Buffer.from(text) };
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await screen.findAllByRole('button', { name: /^Import into/ });
  return ledger;
}

async function chooseChecking() {
  await pressControl(/^Import into/);
  await pressControl(/^Checking/, 'radio');
  await pressControl('Continue');
}

describe('Import', () => {
  it('names the limit for a file that is too large', async () => {
    const { platform } = await openImport();
    platform.userFiles.fileToPick = { name: 'big.csv', bytes: new Uint8Array(), sizeBytes: 11e6 };

    await pressControl('Choose a file');

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
  });

  it('asks for the date order before the review', async () => {
    await pickFile('Date,Name,Amount\n03/04/2026,CB FOURNIL,-9.00');
    await chooseChecking();

    expect(await screen.findByText('Which date is “03/04/2026”?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review rows' })).toBeDisabled();
  });

  it('has the user decide on a row that resembles an earlier import', async () => {
    await pickFile('Date,Name,Amount\n2026-06-10,Fournil Alba,-9.00', (ledger) =>
      importTestStatement(ledger, [ROW]),
    );
    await chooseChecking();

    await pressControl('Review rows');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeDisabled();
  });

  it('imports a linked row as a new entry on request', async () => {
    await pickFile(buildOfxText({ rows: [ROW] }), (ledger) =>
      postEntry(ledger, '2026-06-09', 'groceries', 'checking', 900),
    );
    await chooseChecking();

    await pressControl(/^CB FOURNIL.*Linked$/);
    await pressControl(/^Import as a new entry/, 'radio');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
  });

  it('deletes an import from the history', async () => {
    const { ledger } = await openImport((newLedger) => importTestStatement(newLedger, [ROW]));
    await pressControl('Import history');

    await pressControl('Delete the import of statement.ofx');
    await pressControl('Delete this import');

    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
    expect(await getBalance(ledger, 'checking')).toBe(0);
  });
});
