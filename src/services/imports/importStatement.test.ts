import fc from 'fast-check';

import {
  ACCOUNT_IDS,
  createTestLedger,
  dumpTables,
  getBalance,
} from '../../../test/createTestLedger';
import {
  buildImportRequest,
  buildStatement,
  importTestStatement,
  type RowTuple,
} from '../../../test/statementFiles';
import type { Db } from '../../db/Db';
import { insertRow } from '../../db/queries';
import { addDays } from '../../domain/dates';
import { lockFiscalYear } from '../yearLock/yearLock';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand, undoLastStep } from '../ledger/runLedgerCommand';
import { previewImport } from './previewImport';

const ROWS: RowTuple[] = [
  ['2026-03-03', -4280, 'CB CAVE SAINT-ÉLOI', 'A1'],
  ['2026-03-10', 183000, 'VIR FONDERIE MALBEC', 'A2'],
  ['2026-03-18', -99, 'FRAIS', 'A3'],
];

function addRule(ledger: Ledger, pattern: string, accountId: number) {
  return runLedgerCommand(ledger, { action: 'saveRule' }, (db) =>
    insertRow(db, 'classify_rule', { pattern, account_id: accountId }),
  );
}

/** Calls `onStatement` before each SQL statement of a transaction. */
function observeStatements(ledger: Ledger, onStatement: () => void): Ledger {
  async function runObserved<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    onStatement();
    return runStatement();
  }
  const observeDb = (db: Db): Db => ({
    exec: (sql) => runObserved(() => db.exec(sql)),
    run: (sql, params) => runObserved(() => db.run(sql, params)),
    getAll: (sql, params) => runObserved(() => db.getAll(sql, params)),
  });
  const transaction: Ledger['db']['transaction'] = (work) =>
    ledger.db.transaction((db) => work(observeDb(db)));
  return { ...ledger, db: { ...ledger.db, transaction } };
}

describe('importStatement', () => {
  it('posts each row against suspense', async () => {
    const ledger = await createTestLedger();

    const result = await importTestStatement(ledger, ROWS);

    expect(result).toEqual({
      createdCount: 3,
      linkedCount: 0,
      duplicateCount: 0,
      unclassifiedCount: 3,
      lastDate: '2026-03-18',
    });
    expect(await getBalance(ledger, 'checking')).toBe(178621);
    expect(await getBalance(ledger, 'suspense')).toBe(178621);
  });

  it('stores the SHA-256 hash of the account, date, amount and description', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [['2026-03-18', -99, 'FRAIS']]);

    expect(await ledger.db.getAll('SELECT hash FROM bank_row')).toEqual([
      { hash: '69af808ab8cb01949656e419114bfa73895b518e3e56758f572142a072621676' },
    ]);
  });

  it('changes nothing when every row is a duplicate', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, ROWS);
    const tables = await dumpTables(ledger);

    expect(await importTestStatement(ledger, ROWS)).toMatchObject({
      createdCount: 0,
      duplicateCount: 3,
    });
    expect(await dumpTables(ledger)).toEqual(tables);
  });

  it('applies a rule, ignoring case and accents', async () => {
    const ledger = await createTestLedger();
    await addRule(ledger, 'saint-eloi', ACCOUNT_IDS.groceries);

    expect(await importTestStatement(ledger, ROWS)).toMatchObject({ unclassifiedCount: 2 });
    expect(await getBalance(ledger, 'groceries')).toBe(4280);
  });

  it('does not apply a transfer rule when the other side is already imported', async () => {
    const ledger = await createTestLedger();
    await addRule(ledger, 'vers livret', ACCOUNT_IDS.savings);
    await importTestStatement(ledger, [['2026-03-04', 30000, 'VIR RECU']], {
      accountId: ACCOUNT_IDS.savings,
    });

    await importTestStatement(ledger, [['2026-03-03', -30000, 'VIR VERS LIVRET']]);

    expect(await getBalance(ledger, 'savings')).toBe(30000);
  });

  it('imports the accounts of one file as one undo step', async () => {
    const ledger = await createTestLedger();
    const tables = await dumpTables(ledger);
    const targets = [ACCOUNT_IDS.checking, ACCOUNT_IDS.savings].map((accountId) => ({
      accountId,
      statement: buildStatement(ROWS),
    }));
    expect(await importTestStatement(ledger, [], { targets })).toMatchObject({ createdCount: 6 });

    await undoLastStep(ledger);

    expect(await dumpTables(ledger)).toEqual(tables);
  });

  it('skips the rows of a locked year and imports the rest', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, [['2025-06-01', -100, 'PAIN']]);
    await lockFiscalYear(ledger, 2025);
    const rows: RowTuple[] = [
      ['2025-12-31', -200, 'LAIT'],
      ['2026-01-01', -400, 'THÉ'],
    ];

    const [preview] = await previewImport(ledger, buildImportRequest(rows));
    await importTestStatement(ledger, rows);

    expect(preview!.skippedRows).toMatchObject([{ rowNumber: 1, reason: 'yearLocked' }]);
    expect(await getBalance(ledger, 'checking')).toBe(-500);
  });

  it('refuses another currency, naming both', async () => {
    const ledger = await createTestLedger();
    await expect(
      importTestStatement(ledger, ROWS, { fields: { currencyCode: 'USD' } }),
    ).rejects.toMatchObject({
      code: 'statementCurrencyMismatch',
      params: { statementCurrency: 'USD', profileCurrency: 'EUR' },
    });
  });

  it('refuses an expense account', async () => {
    const ledger = await createTestLedger();
    await expect(
      importTestStatement(ledger, ROWS, { accountId: ACCOUNT_IDS.groceries }),
    ).rejects.toMatchObject({
      code: 'statementAccountInvalid',
    });
  });

  it('takes under 100 SQL statements for 10,000 rows', async () => {
    let statementCount = 0;
    const ledger = observeStatements(await createTestLedger(), () => statementCount++);
    const rows = Array.from({ length: 10_000 }, (_, index): RowTuple => [
      addDays('2023-01-01', index % 1000),
      -1 - index,
      `SHOP ${index}`,
    ]);

    expect(await importTestStatement(ledger, rows)).toMatchObject({ createdCount: 10_000 });
    expect(statementCount).toBeLessThan(100);
  });

  it('leaves the database as it was when any statement fails', async () => {
    const options = {
      fields: { closingBalance: { date: '2026-03-31', amountCents: 200000 } },
      openingAccountIds: [ACCOUNT_IDS.checking],
    };
    let statementCount = 0;
    await importTestStatement(
      observeStatements(await createTestLedger(), () => statementCount++),
      ROWS,
      options,
    );
    const ledger = await createTestLedger();
    const tables = await dumpTables(ledger);

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
      let index = 0;
      const failingLedger = observeStatements(ledger, () => {
        if (index++ === failingIndex) throw new Error('Injected failure');
      });
      await expect(importTestStatement(failingLedger, ROWS, options)).rejects.toThrow(
        'Injected failure',
      );
      expect(await dumpTables(ledger)).toEqual(tables);
    }
  });

  it('gives the same ledger for overlapping slices of whole days in any order', async () => {
    const dayArbitrary = fc.nat(19);
    const rowsArbitrary = fc.array(
      fc.tuple(dayArbitrary, fc.constantFrom(-250, -900, 900), fc.constantFrom('PAIN', 'CAFÉ')),
      { minLength: 1, maxLength: 25 },
    );
    const slicesArbitrary = fc
      .array(fc.tuple(dayArbitrary, dayArbitrary), { maxLength: 3 })
      .chain((slices) => {
        const allSlices = [...slices, [0, 11], [8, 19]];
        return fc.shuffledSubarray(allSlices, { minLength: allSlices.length });
      });

    const property = fc.asyncProperty(rowsArbitrary, slicesArbitrary, async (rows, slices) => {
      const ledger = await createTestLedger();
      const toRow = ([day, cents, name]: (typeof rows)[0]): RowTuple => [
        addDays('2026-03-01', day),
        cents,
        name,
      ];
      for (const [firstDay, lastDay] of slices) {
        await importTestStatement(
          ledger,
          rows.filter(([day]) => day >= firstDay! && day <= lastDay!).map(toRow),
        );
      }
      const lines = await ledger.db.getAll<object>(
        `SELECT e.date, debit_cents - credit_cents, description
         FROM entry_line JOIN entry AS e ON e.id = entry_id WHERE account_id = ?`,
        [ACCOUNT_IDS.checking],
      );
      expect(lines.map(Object.values).sort()).toEqual(rows.map(toRow).sort());
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
