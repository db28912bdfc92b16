import { buildOfxText } from '../../../test/buildOfxText';
import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { importTestStatement, parseTestFile, type RowTuple } from '../../../test/statementFiles';
import { buildLinePair } from '../../domain/entries';
import { updateEntry } from '../entries/entries';
import { lockFiscalYear } from '../yearLock/yearLock';
import { deleteImport, getImportHistory } from './importHistory';
import { findRememberedAccounts } from './statementFiles';

const ROWS: RowTuple[] = [
  ['2025-03-03', -900, 'CB FOURNIL'],
  ['2025-03-10', -30000, 'VIR LIVRET'],
];

describe('import history', () => {
  it('lists what each import created and linked', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-03-02', 'groceries', 'checking', 900);
    await importTestStatement(ledger, ROWS);

    expect(await getImportHistory(ledger)).toMatchObject([
      {
        entryCount: 1,
        linkedCount: 1,
        startDate: '2025-03-03',
        endDate: '2025-03-10',
        isLocked: false,
      },
    ]);
  });

  it('remembers the account of a bank account number', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, ROWS, {
      accountId: ACCOUNT_IDS.savings,
      fields: { accountNumber: '222' },
    });
    const file = await parseTestFile(
      buildOfxText({ accountNumber: '111', rows: [] }, { accountNumber: '222', rows: [] }),
    );
    expect(await findRememberedAccounts(ledger, file)).toEqual([null, ACCOUNT_IDS.savings]);
  });
});

describe('deleteImport', () => {
  it('removes the entries and the opening balance of the import', async () => {
    const ledger = await createTestLedger();
    const tables = await dumpTables(ledger);
    await importTestStatement(ledger, ROWS, {
      fields: { closingBalance: { date: '2025-03-31', amountCents: 50000 } },
      openingAccountIds: [ACCOUNT_IDS.checking],
    });

    await deleteImport(ledger, 1);

    expect(await dumpTables(ledger)).toEqual(tables);
  });

  it('keeps a linked entry, which can then be linked again', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-03-02', 'groceries', 'checking', 900);
    await importTestStatement(ledger, ROWS);

    await deleteImport(ledger, 1);

    expect(await getBalance(ledger, 'checking')).toBe(-900);
    expect(await importTestStatement(ledger, ROWS)).toMatchObject({
      createdCount: 1,
      linkedCount: 1,
    });
  });

  it('keeps the side of a transfer that another import linked', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, ROWS);
    const lines = buildLinePair(ACCOUNT_IDS.savings, ACCOUNT_IDS.checking, 30000);
    await updateEntry(ledger, 2, { date: '2025-03-10', description: 'VIR LIVRET', lines });
    await importTestStatement(ledger, [['2025-03-11', 30000, 'VIR RECU']], {
      accountId: ACCOUNT_IDS.savings,
    });

    await deleteImport(ledger, 1);

    expect(await getBalance(ledger, 'checking')).toBe(0);
    expect(await getBalance(ledger, 'savings')).toBe(30000);
  });

  it('rejects an import that only linked rows of a locked year', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-03-02', 'groceries', 'checking', 900);
    await importTestStatement(ledger, ROWS.slice(0, 1));
    await lockFiscalYear(ledger, 2025);
    await expect(deleteImport(ledger, 1)).rejects.toMatchObject({ code: 'yearLocked' });
  });

  it('rejects an import with entries in a locked year', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, ROWS);
    await lockFiscalYear(ledger, 2025);
    await expect(deleteImport(ledger, 1)).rejects.toMatchObject({ code: 'yearLocked' });
  });
});
