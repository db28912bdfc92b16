import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { setOpeningBalances } from '../accounts/knownBalances';
import { getFiscalCalendar } from '../ledger/fiscalYears';
import type { Ledger } from '../ledger/Ledger';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { getBalanceSheet } from '../reports/reports';
import { lockFiscalYear, unlockFiscalYear } from './yearLock';

async function listLockedYearIds(ledger: Ledger): Promise<number[]> {
  const { fiscalYears } = await getFiscalCalendar(ledger);
  return fiscalYears.filter((year) => year.isLocked).map((year) => year.id);
}

async function createLedgerSince2023(): Promise<Ledger> {
  const ledger = await createTestLedger({ today: '2026-06-15' });
  await postEntry(ledger, '2023-05-01', 'groceries', 'checking', 100);
  return ledger;
}

describe('lockFiscalYear', () => {
  it('locks every earlier year too', async () => {
    const ledger = await createLedgerSince2023();

    await lockFiscalYear(ledger, 2025);

    expect(await listLockedYearIds(ledger)).toEqual([2023, 2024, 2025]);
  });

  it('refuses an entry dated before the first year of the books', async () => {
    const ledger = await createLedgerSince2023();

    await lockFiscalYear(ledger, 2023);

    await expect(postEntry(ledger, '2019-01-01', 'pets', 'checking', 1)).rejects.toMatchObject({
      code: 'yearLocked',
    });
  });

  it('clears undo and redo', async () => {
    const ledger = await createLedgerSince2023();
    await postEntry(ledger, '2026-05-01', 'groceries', 'checking', 100);
    await undoLastStep(ledger);

    await lockFiscalYear(ledger, 2023);

    expect(ledger.history.getState()).toMatchObject({ undoSteps: [], redoSteps: [] });
  });

  it('keeps a later opening balance out of the locked year', async () => {
    const ledger = await createLedgerSince2023();
    await lockFiscalYear(ledger, 2025);

    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.savings, date: '2026-06-01', balanceCents: 5000 },
    ]);

    expect((await getBalanceSheet(ledger, 2025)).netWorthCents).toBe(-100);
  });
});

describe('unlockFiscalYear', () => {
  it('unlocks every later year too', async () => {
    const ledger = await createLedgerSince2023();
    await lockFiscalYear(ledger, 2026);

    await unlockFiscalYear(ledger, 2024);

    expect(await listLockedYearIds(ledger)).toEqual([2023]);
  });

  it('keeps the running year locked when it has no entry', async () => {
    const ledger = await createTestLedger({ today: '2026-06-15' });
    await postEntry(ledger, '2027-01-10', 'groceries', 'checking', 100);
    await lockFiscalYear(ledger, 2027);

    await unlockFiscalYear(ledger, 2027);

    expect(await listLockedYearIds(ledger)).toEqual([2026]);
  });
});
