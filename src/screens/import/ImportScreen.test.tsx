import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildOfxText } from '../../../test/buildOfxText';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { importTestStatement } from '../../../test/statementFiles';
import { yieldToEventLoop } from '../../domain/chunks';
import type { Ledger } from '../../services/ledger/Ledger';

const ROW: [string, number, string, string] = ['2026-06-10', -900, 'CB FOURNIL', 'F1'];

async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => fireEvent.press(control));
}

async function openImport(arrange?: (ledger: Ledger) => Promise<unknown>) {
  const app = await renderProfileApp(arrange);
  await press('Journal', 'tab');
  await press(/^Import/);
  return app;
}

async function pickFile(text: string, arrange?: (ledger: Ledger) => Promise<unknown>) {
  const { ledger, platform } = await openImport(arrange);
  platform.userFiles.fileToPick = { name: 'statement', bytes: Buffer.from(text) };
  await press('Choose a file');
  await act(yieldToEventLoop);
  return ledger;
}

async function chooseChecking() {
  await press(/^Import into/);
  await press(/^Checking/, 'radio');
  await press('Continue');
}

describe('Import', () => {
  it('names the limit for a file that is too large', async () => {
    const { platform } = await openImport();
    platform.userFiles.fileToPick = { name: 'big.csv', bytes: new Uint8Array(), sizeBytes: 11e6 };

    await press('Choose a file');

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

    await press('Review rows');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeDisabled();
  });

  it('imports a linked row as a new entry on request', async () => {
    await pickFile(buildOfxText({ rows: [ROW] }), (ledger) =>
      postEntry(ledger, '2026-06-09', 'groceries', 'checking', 900),
    );
    await chooseChecking();

    await press(/^CB FOURNIL.*Linked$/);
    await press(/^Import as a new entry/, 'radio');

    expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeEnabled();
  });

  it('deletes an import from the history', async () => {
    const { ledger } = await openImport((newLedger) => importTestStatement(newLedger, [ROW]));
    await press('Import history');

    await press('Delete the import of statement.ofx');
    await press('Delete this import');

    expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
    expect(await getBalance(ledger, 'checking')).toBe(0);
  });
});
