import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { buildLine } from '../../domain/entries';
import { setOpeningBalances } from '../accounts/knownBalances';
import { createEntries } from '../entries/entries';
import {
  getDashboard,
  getMonthlyCashFlows,
  getUnclassifiedSummary,
  getYearSummaries,
} from './dashboard';

describe('getDashboard', () => {
  it('compares the running year with the same elapsed period', async () => {
    const ledger = await createTestLedger({ today: '2026-06-15' });
    await postEntry(ledger, '2025-06-15', 'checking', 'salaries', 1000);
    await postEntry(ledger, '2025-06-16', 'checking', 'salaries', 20);
    await postEntry(ledger, '2026-06-15', 'checking', 'salaries', 1100);
    await postEntry(ledger, '2026-06-16', 'checking', 'salaries', 40);

    expect(await getDashboard(ledger, 2026)).toMatchObject({
      isElapsedPeriod: true,
      range: { startDate: '2026-01-01', endDate: '2026-06-15' },
      priorRange: { startDate: '2025-01-01', endDate: '2025-06-15' },
      income: { amountCents: 1100, priorCents: 1000 },
    });
  });

  it('covers the whole of a year that has ended', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-12-31', 'groceries', 'checking', 300);

    expect(await getDashboard(ledger, 2025)).toMatchObject({
      isElapsedPeriod: false,
      surplus: { amountCents: -300, priorCents: null },
    });
  });

  it('does not count an opening entry as cash growth', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-05-10', 'groceries', 'checking', 300);
    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: '2026-06-01', balanceCents: 5000 },
    ]);

    expect((await getDashboard(ledger, 2026)).cash).toMatchObject({
      balanceCents: 5000,
      changeCents: -300,
    });
  });

  it('lists month-end cash from the first month of the books to the current month', async () => {
    const ledger = await createTestLedger({ today: '2026-06-15' });
    await postEntry(ledger, '2026-04-10', 'checking', 'salaries', 1000);
    await postEntry(ledger, '2026-05-10', 'groceries', 'wallet', 300);

    expect((await getDashboard(ledger, 2026)).cash.monthEndBalances).toEqual([
      { month: '2026-04', balanceCents: 1000 },
      { month: '2026-05', balanceCents: 700 },
      { month: '2026-06', balanceCents: 700 },
    ]);
  });

  it('groups the expense categories after the fifth as Other', async () => {
    const ledger = await createTestLedger();
    const keys = ['pets', 'taxes', 'telecom', 'fuel', 'sport', 'groceries', 'rent'] as const;
    for (const [index, key] of keys.entries()) {
      await postEntry(ledger, '2026-02-01', key, 'checking', (index + 1) * 100);
    }

    expect((await getDashboard(ledger, 2026)).topExpenses).toEqual({
      categories: [
        { accountId: ACCOUNT_IDS.housing, amountCents: 700 },
        { accountId: ACCOUNT_IDS.groceries, amountCents: 600 },
        { accountId: ACCOUNT_IDS.leisure, amountCents: 500 },
        { accountId: ACCOUNT_IDS.transport, amountCents: 400 },
        { accountId: ACCOUNT_IDS.telecom, amountCents: 300 },
      ],
      other: { accountIds: [ACCOUNT_IDS.taxes, ACCOUNT_IDS.pets], amountCents: 300 },
      totalCents: 2800,
    });
  });

  it('leaves a negative category out of the top expenses', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-02-01', 'checking', 'health', 200);

    expect((await getDashboard(ledger, 2026)).topExpenses.categories).toEqual([]);
  });

  it('tells an empty year from empty books', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-02-01', 'groceries', 'checking', 200);

    expect(await getDashboard(ledger, 2026)).toMatchObject({
      hasYearEntries: false,
      hasEntries: true,
    });
  });
});

describe('getMonthlyCashFlows', () => {
  it.each([
    ['a salary', 'checking', 'salaries', 500, 0],
    ['an unclassified payment', 'suspense', 'checking', 0, 500],
    ['a card settlement', 'creditCard', 'checking', 0, 500],
    ['a card purchase', 'groceries', 'creditCard', 0, 0],
    ['a transfer between cash accounts', 'savings', 'checking', 0, 0],
  ] as const)('counts %s', async (_, debitKey, creditKey, inflowCents, outflowCents) => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-20', debitKey, creditKey, 500);

    const [january] = await getMonthlyCashFlows(ledger, 2026);

    expect(january).toEqual({ month: '2026-01', inflowCents, outflowCents });
  });

  it('starts in the first month of the fiscal year', async () => {
    const ledger = await createTestLedger({ fiscalYearStartMonth: 9 });

    const months = (await getMonthlyCashFlows(ledger, 2025)).map((flow) => flow.month);

    expect([months.length, months[0], months[11]]).toEqual([12, '2025-09', '2026-08']);
  });
});

describe('getYearSummaries', () => {
  it('carries net worth through a year without entries', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2024-03-01', 'checking', 'salaries', 1000);
    await postEntry(ledger, '2024-03-02', 'groceries', 'creditCard', 250);
    await postEntry(ledger, '2026-03-01', 'suspense', 'checking', 100);

    expect(await getYearSummaries(ledger)).toMatchObject([
      { incomeCents: 1000, expenseCents: 250, surplusCents: 750, savingsRate: 0.75 },
      { fiscalYear: { id: 2025 }, savingsRate: null, netWorthCents: 750 },
      { fiscalYear: { id: 2026 }, surplusCents: 0, netWorthCents: 650 },
    ]);
  });

  it('is empty for empty books', async () => {
    expect(await getYearSummaries(await createTestLedger())).toEqual([]);
  });
});

describe('getUnclassifiedSummary', () => {
  it('sums the money in and out within the range', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-12-31', 'suspense', 'checking', 1);
    await postEntry(ledger, '2026-01-01', 'suspense', 'checking', 300);
    await postEntry(ledger, '2026-01-02', 'checking', 'suspense', 50);

    expect(await getUnclassifiedSummary(ledger, { startDate: '2026-01-01' })).toEqual({
      entryCount: 2,
      inflowCents: 50,
      outflowCents: 300,
    });
  });

  it('counts an entry with two suspense lines once', async () => {
    const ledger = await createTestLedger();
    const { suspense, checking } = ACCOUNT_IDS;
    const lines = [buildLine(suspense, 100), buildLine(suspense, 200), buildLine(checking, -300)];
    await createEntries(ledger, [{ date: '2026-01-01', description: 'Split', lines }]);

    expect((await getUnclassifiedSummary(ledger)).entryCount).toBe(1);
  });
});
