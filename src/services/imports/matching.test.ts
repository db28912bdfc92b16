import {
  ACCOUNT_IDS,
  createTestLedger,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import {
  buildImportRequest,
  importTestStatement,
  type RowTuple,
} from '../../../test/statementFiles';
import { buildLinePair } from '../../domain/entries';
import { updateEntry } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { recordInstalment } from '../loans/instalments';
import { createLoan } from '../loans/loans';
import { previewImport } from './previewImport';

const ROW: RowTuple = ['2026-03-10', -900, 'CB FOURNIL', 'F1'];

async function listFlags(ledger: Ledger, ...parameters: Parameters<typeof buildImportRequest>) {
  const [preview] = await previewImport(ledger, buildImportRequest(...parameters));
  return preview!.rows.map(({ flag }) => flag.kind);
}

describe('rows that match an imported line', () => {
  it.each<[string, RowTuple, string]>([
    ['the same FITID and a new name', ['2026-03-10', -900, 'FOURNIL ALBA', 'F1'], 'duplicate'],
    ['a new FITID and the same name', ['2026-03-10', -900, 'cb   fournil', 'F9'], 'duplicate'],
    ['the same FITID 7 days later', ['2026-03-17', -900, 'CB FOURNIL', 'F1'], 'similarImport'],
    ['the same FITID 8 days later', ['2026-03-18', -900, 'CB FOURNIL', 'F1'], 'new'],
    ['the same FITID and another amount', ['2026-03-10', -901, 'CB FOURNIL', 'F1'], 'new'],
    ['a new FITID and a new name', ['2026-03-10', -900, 'CB CAFÉ', 'F9'], 'new'],
  ])('flags a row with %s', async (_, row, expectedFlag) => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW]);
    expect(await listFlags(ledger, [row])).toEqual([expectedFlag]);
  });

  it('asks about the same date and amount in another format', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW]);
    const flags = await listFlags(ledger, [['2026-03-10', -900, 'Fournil Alba']], {
      format: 'csv',
    });
    expect(flags).toEqual(['similarImport']);
  });

  it('matches each line with one row at most', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW, ROW]);
    expect(await listFlags(ledger, [ROW, ROW, ROW])).toEqual(['duplicate', 'duplicate', 'new']);
  });

  it('assigns FITID matches first', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW]);
    const flags = await listFlags(ledger, [
      ['2026-03-10', -900, 'CB FOURNIL', 'F2'],
      ['2026-03-10', -900, 'FOURNIL ALBA', 'F1'],
    ]);
    expect(flags).toEqual(['new', 'duplicate']);
  });

  it('ignores the lines of other accounts', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW], { accountId: ACCOUNT_IDS.savings });
    expect(await listFlags(ledger, [ROW])).toEqual(['new']);
  });

  it('still matches an edited entry', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW]);
    const lines = buildLinePair(ACCOUNT_IDS.groceries, ACCOUNT_IDS.checking, 950);
    await updateEntry(ledger, 1, { date: '2026-01-05', description: 'Bread', lines });
    expect(await listFlags(ledger, [ROW])).toEqual(['duplicate']);
  });

  it('creates a duplicate on request', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [ROW]);
    await importTestStatement(ledger, [ROW], { decisions: new Map([[1, 'create']]) });
    expect(await getBalance(ledger, 'checking')).toBe(-1800);
  });
});

describe('rows that match a typed entry', () => {
  it.each([
    ['2026-03-03', 900, 'similarEntry'],
    ['2026-03-17', 900, 'similarEntry'],
    ['2026-03-02', 900, 'new'],
    ['2026-03-10', 901, 'new'],
  ])(
    'flags the row beside an entry of %s for %d cents as %s',
    async (date, cents, expectedFlag) => {
      const ledger = await createTestLedger();
      await postEntry(ledger, date, 'groceries', 'checking', cents);
      expect(await listFlags(ledger, [ROW])).toEqual([expectedFlag]);
    },
  );

  it('links the nearest row', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-09', 'groceries', 'checking', 900);
    const flags = await listFlags(ledger, [['2026-03-04', -900, 'CB FOURNIL'], ROW]);
    expect(flags).toEqual(['new', 'similarEntry']);
  });

  it('links by default, so the row is a duplicate from then on', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-08', 'groceries', 'checking', 900);

    expect(await importTestStatement(ledger, [ROW])).toMatchObject({
      createdCount: 0,
      linkedCount: 1,
    });
    expect(await getBalance(ledger, 'checking')).toBe(-900);
    expect(await listFlags(ledger, [ROW])).toEqual(['duplicate']);
  });
});

it('leaves out a row dated over a year ahead by default', async () => {
  const ledger = await createTestLedger();
  const result = await importTestStatement(ledger, [['2062-03-10', -900, 'CB FOURNIL']]);
  expect(result).toMatchObject({ createdCount: 0, duplicateCount: 0 });
});

describe('rows that match a recorded instalment', () => {
  /** Its first instalment, due on 5 March, is 1,000.00 of principal and no interest. */
  async function createLedgerWithInstalment() {
    const ledger = await createTestLedger({ today: '2026-03-01' });
    const loanId = await createLoan(ledger, {
      name: 'Car',
      principalCents: 1_000_000,
      annualRatePct: 0,
      termMonths: 10,
      startDate: '2026-02-05',
      payingAccountId: ACCOUNT_IDS.checking,
      insuranceCents: 0,
    });
    await recordInstalment(ledger, { loanId, period: 1 });
    return ledger;
  }

  it("takes the bank's amount, with the difference in interest", async () => {
    const ledger = await createLedgerWithInstalment();

    await importTestStatement(ledger, [['2026-03-06', -100_100, 'ECH PRET']]);

    expect(await getBalance(ledger, 'checking')).toBe(-100_100);
    expect(await getBalance(ledger, 'loanInterest')).toBe(100);
  });

  it('does not match a difference over 1.00', async () => {
    const ledger = await createLedgerWithInstalment();
    expect(await listFlags(ledger, [['2026-03-06', -100_101, 'ECH PRET']])).toEqual(['new']);
  });
});
