import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { buildLinePair } from '../../domain/entries';
import { updateAccount } from '../accounts/accounts';
import { setOpeningBalances } from '../accounts/knownBalances';
import { createEntries } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { createExportFile, type ExportRequest } from './createExportFile';

const CSV_OPTIONS = { language: 'en', dialect: 'en', fiscalYearId: 2026 } as const;
const JOURNAL = { ...CSV_OPTIONS, kind: 'journal' } as const;
const HLEDGER = { kind: 'hledger', language: 'en' } as const;

async function exportLines(ledger: Ledger, request: ExportRequest): Promise<string[]> {
  const { bytes } = await createExportFile(ledger, request);
  return new TextDecoder().decode(bytes).trimEnd().split(/\r?\n/);
}

async function createTwoYearLedger(): Promise<Ledger> {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2025-03-01', 'checking', 'salaries', 100000);
  await postEntry(ledger, '2026-03-01', 'checking', 'salaries', 90000);
  await postEntry(ledger, '2026-03-02', 'rent', 'checking', 40000);
  return ledger;
}

describe('journal CSV', () => {
  it('starts with a UTF-8 byte order mark', async () => {
    const { bytes } = await createExportFile(await createTestLedger(), JOURNAL);

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('writes the lines of the year for a French spreadsheet', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-12-31', 'groceries', 'checking', 100);
    await postEntry(ledger, '2026-01-01', 'groceries', 'checking', 1250, 'Marché');

    expect(await exportLines(ledger, { ...JOURNAL, language: 'fr', dialect: 'fr' })).toEqual([
      '"Écriture";"Date";"Libellé";"Code";"Compte";"Débit (EUR)";"Crédit (EUR)"',
      '2;"2026-01-01";"Marché";"6010";"Alimentation";12,50;',
      '2;"2026-01-01";"Marché";"5110";"Compte courant";;12,50',
    ]);
  });

  it('neutralises a formula in a description and in an account name', async () => {
    const ledger = await createTestLedger();
    await updateAccount(ledger, ACCOUNT_IDS.groceries, { customName: '@food' });
    await postEntry(ledger, '2026-01-01', 'groceries', 'checking', 100, '=1+1');

    expect(await exportLines(ledger, JOURNAL)).toContain(
      `1,"2026-01-01","'=1+1","6010","'@food",1.00,`,
    );
  });

  it('labels an opening entry', async () => {
    const ledger = await createTestLedger();
    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: '2026-06-15', balanceCents: 500 },
    ]);

    expect(await exportLines(ledger, JOURNAL)).toContain(
      '1,"2026-06-15","Opening balance","5110","Checking",5.00,',
    );
  });

  it('exports each entry once when a date spans several pages', async () => {
    const ledger = await createTestLedger();
    const lines = buildLinePair(ACCOUNT_IDS.groceries, ACCOUNT_IDS.checking, 100);
    await createEntries(ledger, Array(4001).fill({ date: '2026-01-01', description: '', lines }));

    const exportedLines = await exportLines(ledger, { ...JOURNAL, fiscalYearId: null });

    expect([exportedLines.length, new Set(exportedLines).size]).toEqual([8003, 8003]);
  });
});

describe('report CSV', () => {
  it('writes the balance sheet', async () => {
    const ledger = await createTwoYearLedger();

    expect(await exportLines(ledger, { ...CSV_OPTIONS, kind: 'balanceSheet' })).toEqual([
      '"Section","Code","Account","2026-12-31 (EUR)"',
      '"Assets","5110","Checking",1500.00',
      '"Assets",,"Total Cash and savings",1500.00',
      '"Assets",,"Total",1500.00',
      '"Liabilities",,"Total",0.00',
      '"Equity",,"Retained earnings",1000.00',
      '"Equity",,"Total",1000.00',
      '"Surplus",,"Total",500.00',
      '"Liabilities and equity",,"Total",1500.00',
      '"Net worth",,"Total",1500.00',
    ]);
  });

  it('writes the P&L', async () => {
    const ledger = await createTwoYearLedger();

    expect(await exportLines(ledger, { ...CSV_OPTIONS, kind: 'profitAndLoss' })).toEqual([
      '"Section","Code","Account","2026 (EUR)","2025 (EUR)","Change (EUR)","Change (%)"',
      '"Income","7010","Salaries",900.00,1000.00,-100.00,-10.0',
      '"Income",,"Total",900.00,1000.00,-100.00,-10.0',
      '"Expenses","6021","Rent and charges",400.00,0.00,400.00,',
      '"Expenses",,"Total Housing",400.00,0.00,400.00,',
      '"Expenses",,"Total",400.00,0.00,400.00,',
      '"Surplus",,"Total",500.00,1000.00,-500.00,-50.0',
    ]);
  });

  it('writes the trial balance', async () => {
    const ledger = await createTwoYearLedger();

    const [, ...rows] = await exportLines(ledger, { ...CSV_OPTIONS, kind: 'trialBalance' });

    expect(rows).toEqual([
      '"Assets","5110","Checking",1900.00,400.00,1500.00,1000.00,0.00,1000.00',
      '"Expenses","6021","Rent and charges",400.00,0.00,400.00,0.00,0.00,0.00',
      '"Income","7010","Salaries",0.00,900.00,900.00,0.00,1000.00,1000.00',
      '"Equity",,"Retained earnings",0.00,1000.00,1000.00,0.00,0.00,0.00',
      ',,"Total",2300.00,2300.00,0.00,1000.00,1000.00,0.00',
    ]);
  });

  it('ends with the unclassified entries', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-02', 'suspense', 'checking', 700);

    const lines = await exportLines(ledger, { ...CSV_OPTIONS, kind: 'profitAndLoss' });

    expect(lines.slice(-3)).toEqual([
      '"To classify",,"Number of entries",1',
      '"To classify",,"Money in",0.00',
      '"To classify",,"Money out",7.00',
    ]);
  });

  it('names the file after the report and the fiscal year', async () => {
    const ledger = await createTestLedger({ fiscalYearStartMonth: 9 });

    const file = await createExportFile(ledger, { ...CSV_OPTIONS, kind: 'trialBalance' });

    expect(file.name).toBe('foyer-trial-balance-2026-2027.csv');
  });
});

describe('hledger journal', () => {
  it('writes an entry with the full names of its accounts', async () => {
    const ledger = await createTestLedger({ currencyCode: 'TND' });
    await postEntry(ledger, '2026-03-02', 'rent', 'checking', 1000, 'March');

    expect((await exportLines(ledger, HLEDGER)).slice(-3)).toEqual([
      '2026-03-02 (1) March',
      '    expenses:Housing:Rent and charges  1.000 TND',
      '    assets:Cash and savings:Checking  -1.000 TND',
    ]);
  });

  it('replaces the characters that hledger reserves in a description', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-02', 'rent', 'checking', 100, '*a; b|c\n  d');

    expect(await exportLines(ledger, HLEDGER)).toContain('2026-03-02 (1) *a, b/c d');
  });

  it('keeps two accounts with the same name apart', async () => {
    const ledger = await createTestLedger();
    await updateAccount(ledger, ACCOUNT_IDS.groceries, { customName: 'A:  B' });
    await updateAccount(ledger, ACCOUNT_IDS.pets, { customName: 'A- B' });

    expect(await exportLines(ledger, HLEDGER)).toEqual(
      expect.arrayContaining([
        'account expenses:A- B  ; type: X',
        'account expenses:A- B (6110)  ; type: X',
      ]),
    );
  });
});
