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
import { projectClosingBalance } from '../../domain/imports/importPreview';
import { getKnownBalances, setOpeningBalances } from '../accounts/knownBalances';
import { findEntry, updateEntry } from '../entries/entries';
import { lockFiscalYear, unlockFiscalYear } from '../yearLock/yearLock';
import { deleteImport } from './importHistory';
import { previewImport } from './previewImport';

const MARCH_ROWS: RowTuple[] = [['2026-03-30', -900, 'CB FOURNIL']];

function closeAt(date: string, amountCents: number, accountId = ACCOUNT_IDS.checking) {
  return {
    accountId,
    fields: { closingBalance: { date, amountCents } },
    openingAccountIds: [accountId],
  };
}

describe('closing balance', () => {
  it('sets the opening balance on request', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    expect(await getBalance(ledger, 'openingBalance')).toBe(50900);
  });

  it('changes no balance when the offer is declined', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, {
      ...closeAt('2026-03-31', 50000),
      openingAccountIds: [],
    });
    expect(await getBalance(ledger, 'checking')).toBe(-900);
  });

  it('reads a negative card balance as a debt', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(
      ledger,
      MARCH_ROWS,
      closeAt('2026-03-31', -24338, ACCOUNT_IDS.creditCard),
    );
    expect(await getBalance(ledger, 'creditCard')).toBe(24338);
  });

  it('counts once a linked entry that is dated after the closing date', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-04-02', 'groceries', 'checking', 900);
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    expect(await getBalance(ledger, 'checking')).toBe(50000);
  });

  it('records a later closing balance as an assertion, and adjusts nothing', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));

    await importTestStatement(
      ledger,
      [['2026-04-10', -1000, 'CB CAFÉ']],
      closeAt('2026-04-30', 48000),
    );

    expect((await getKnownBalances(ledger))[0]).toMatchObject({
      isOpening: false,
      balanceCents: 48000,
      bookBalanceCents: 49000,
    });
  });

  it('keeps the opening entry when a row was posted later on the day of the first balance', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));

    await importTestStatement(
      ledger,
      [['2026-03-31', -1000, 'CB CAFÉ']],
      closeAt('2026-04-30', 49000),
    );

    expect(await getBalance(ledger, 'openingBalance')).toBe(50900);
  });

  it('previews the balance that follows from a later known balance', async () => {
    const ledger = await createTestLedger();
    const knownBalance = {
      accountId: ACCOUNT_IDS.checking,
      date: '2026-06-15',
      balanceCents: 50000,
    };
    await setOpeningBalances(ledger, [knownBalance]);
    const options = closeAt('2026-03-31', 50000);

    const [preview] = await previewImport(ledger, buildImportRequest(MARCH_ROWS, options));
    await importTestStatement(ledger, MARCH_ROWS, options);

    expect(projectClosingBalance(preview!.rows, preview!.balance!).afterCents).toBe(50000);
    expect(await getBalance(ledger, 'checking', '2026-03-31')).toBe(50000);
  });
});

describe('a line that the bank dates differently', () => {
  const APRIL_ROWS: RowTuple[] = [['2026-04-02', -1000, 'CB CAFÉ']];

  async function previewDifference(ledger, rows, options) {
    const [preview] = await previewImport(ledger, buildImportRequest(rows, options));
    return projectClosingBalance(preview!.rows, preview!.balance!).differenceCents;
  }

  async function createLedgerWithPendingPurchase() {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-03-30', 'restaurants', 'checking', 1000);
    await importTestStatement(
      ledger,
      [['2026-03-02', -900, 'CB FOURNIL']],
      closeAt('2026-03-31', 50000),
    );
    return ledger;
  }

  it('lowers the balance when the bank posts it after the opening balance', async () => {
    const ledger = await createLedgerWithPendingPurchase();
    await importTestStatement(ledger, APRIL_ROWS, closeAt('2026-04-30', 49000));
    expect(await getBalance(ledger, 'checking')).toBe(49000);
  });

  it('is previewed without a difference', async () => {
    const ledger = await createLedgerWithPendingPurchase();
    expect(await previewDifference(ledger, APRIL_ROWS, closeAt('2026-04-30', 49000))).toBe(0);
  });

  it('is previewed without a difference when typed after the balance of its day', async () => {
    const ledger = await createTestLedger({ today: '2026-03-31' });
    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: '2026-03-31', balanceCents: 50000 },
    ]);
    await postEntry(ledger, '2026-03-31', 'restaurants', 'checking', 1000);
    expect(await previewDifference(ledger, APRIL_ROWS, closeAt('2026-04-02', 49000))).toBe(0);
  });

  it('leaves every closing balance as the bank gave it, and matching', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-04-02', 'groceries', 'checking', 900);
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    expect(await getKnownBalances(ledger)).toMatchObject([
      { balanceCents: 50000, bookBalanceCents: 50000 },
    ]);
  });

  it('keeps the balance when an imported entry is moved past the closing date', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await updateEntry(ledger, 1, { ...(await findEntry(ledger, 1)), date: '2026-04-01' });
    expect(await getBalance(ledger, 'checking')).toBe(50000);
  });
});

describe('deleting the import that set the opening balance', () => {
  const APRIL_ROWS: RowTuple[] = [['2026-04-10', -1000, 'CB CAFÉ']];

  it('replaces it with the closing balance of another import', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 777_700));
    await importTestStatement(ledger, APRIL_ROWS, closeAt('2026-04-30', 49000));
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'checking')).toBe(49000);
  });

  it('keeps it for an import that has no closing balance', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await importTestStatement(ledger, APRIL_ROWS);
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'checking')).toBe(49000);
  });

  it('removes it with the last import of the account', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await importTestStatement(ledger, APRIL_ROWS);
    await deleteImport(ledger, 1);
    await deleteImport(ledger, 2);
    expect(await getBalance(ledger, 'checking')).toBe(0);
  });

  it('keeps a balance that the user typed for the same day', async () => {
    const ledger = await createTestLedger();
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: '2026-03-31', balanceCents: 51000 },
    ]);
    await deleteImport(ledger, 1);
    expect(await getBalance(ledger, 'checking')).toBe(51000);
  });

  it('keeps a locked opening entry through a later unlock', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-05-01', 'groceries', 'wallet', 500);
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await lockFiscalYear(ledger, 2025);
    await deleteImport(ledger, 1);
    await importTestStatement(ledger, MARCH_ROWS, closeAt('2026-03-31', 50000));
    await unlockFiscalYear(ledger, 2025);
    expect(await getBalance(ledger, 'checking')).toBe(50000);
  });
});
