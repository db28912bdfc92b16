import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { archiveAccount, deleteAccount } from '../accounts/accounts';
import { undoLastStep } from '../ledger/runLedgerCommand';
import { lockFiscalYear } from '../yearLock/yearLock';
import { getBudgetPlan, getBudgetReport, removeBudget, saveBudgets } from './budgets';

const { groceries, housing, energy, restaurants, pets } = ACCOUNT_IDS;

function setBudget(ledger, key, startMonth, amountCents) {
  return saveBudgets(ledger, {
    startMonth,
    amounts: [{ accountId: ACCOUNT_IDS[key], amountCents }],
  });
}

function postExpense(ledger, key, date, amountCents) {
  return postEntry(ledger, date, key, 'checking', amountCents);
}

async function listMonthlyBudgets(ledger, months) {
  const reports = await Promise.all(months.map((month) => getBudgetReport(ledger, month, 'month')));
  return reports.map(({ budgetCents }) => budgetCents);
}

describe('roll-up', () => {
  it('counts the spending of sub-accounts against their parent', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'housing', '2026-06', 100_000);
    await postExpense(ledger, 'rent', '2026-06-01', 80_000);
    await postExpense(ledger, 'energy', '2026-06-08', 9_000);

    expect((await getBudgetReport(ledger, '2026-06', 'month')).lines).toMatchObject([
      { accountId: housing, spentCents: 89_000, remainingCents: 11_000 },
    ]);
  });

  it('counts a budget inside another once in the totals', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'housing', '2026-06', 100_000);
    await setBudget(ledger, 'energy', '2026-06', 8_000);
    await postExpense(ledger, 'energy', '2026-06-08', 9_000);

    expect(await getBudgetReport(ledger, '2026-06', 'month')).toMatchObject({
      budgetCents: 100_000,
      spentCents: 9_000,
      overspentCents: 1_000,
      lines: [{ accountId: housing, children: [{ accountId: energy, remainingCents: -1_000 }] }],
    });
  });

  it('does not offset an overrun with what another budget has left', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-06', 40_000);
    await setBudget(ledger, 'restaurants', '2026-06', 5_000);
    await postExpense(ledger, 'restaurants', '2026-06-08', 7_500);

    expect(await getBudgetReport(ledger, '2026-06', 'month')).toMatchObject({
      remainingCents: 37_500,
      overspentCents: 2_500,
    });
  });

  it('takes a refund off the spending', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'clothing', '2026-06', 10_000);
    await postExpense(ledger, 'clothing', '2026-06-02', 12_000);
    await postEntry(ledger, '2026-06-09', 'checking', 'clothing', 4_500);

    expect((await getBudgetReport(ledger, '2026-06', 'month')).remainingCents).toBe(2_500);
  });

  it('lists spending that no budget covers apart from the totals', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-06', 40_000);
    await postExpense(ledger, 'restaurants', '2026-06-08', 7_500);

    expect(await getBudgetReport(ledger, '2026-06', 'month')).toMatchObject({
      spentCents: 0,
      unbudgetedLines: [{ accountId: restaurants, spentCents: 7_500 }],
    });
  });
});

describe('over time', () => {
  it('keeps the amount of past months after a change mid-year', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-01', 40_000);
    await setBudget(ledger, 'groceries', '2026-04', 50_000);

    const budgets = await listMonthlyBudgets(ledger, ['2025-12', '2026-03', '2026-04', '2026-09']);

    expect(budgets).toEqual([0, 40_000, 50_000, 50_000]);
  });

  it('adds each month’s own amount in the year to date', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-01', 40_000);
    await setBudget(ledger, 'groceries', '2026-04', 50_000);

    expect((await getBudgetReport(ledger, '2026-06', 'yearToDate')).budgetCents).toBe(270_000);
  });

  it('starts the year to date in September when the fiscal year does', async () => {
    const ledger = await createTestLedger({ fiscalYearStartMonth: 9 });
    await setBudget(ledger, 'groceries', '2025-01', 10_000);
    await postExpense(ledger, 'groceries', '2025-08-31', 7_000);
    await postExpense(ledger, 'groceries', '2025-09-01', 3_000);

    expect(await getBudgetReport(ledger, '2026-02', 'yearToDate')).toMatchObject({
      range: { startDate: '2025-09-01', endDate: '2026-02-28' },
      budgetCents: 60_000,
      spentCents: 3_000,
    });
  });

  it('does not count spending from before a budget began against it', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'groceries', '2026-02-10', 30_000);
    await setBudget(ledger, 'groceries', '2026-05', 40_000);

    expect(await getBudgetReport(ledger, '2026-06', 'yearToDate')).toMatchObject({
      lines: [{ spentCents: 0, range: { startDate: '2026-05-01', endDate: '2026-06-30' } }],
      unbudgetedCents: 30_000,
    });
  });

  it('removes a budget and its later changes from a month on', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-01', 40_000);
    await setBudget(ledger, 'groceries', '2026-08', 50_000);

    await removeBudget(ledger, { accountId: groceries, startMonth: '2026-06' });

    const budgets = await listMonthlyBudgets(ledger, ['2026-05', '2026-06', '2026-08']);
    expect(budgets).toEqual([40_000, 0, 0]);
  });

  it('ends the budget of an archived account after the current month', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'pets', '2026-01', 3_000);

    await archiveAccount(ledger, pets);

    expect(await listMonthlyBudgets(ledger, ['2026-06', '2026-07'])).toEqual([3_000, 0]);
  });

  it('deletes a budget with its account', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'pets', '2026-01', 3_000);

    await deleteAccount(ledger, pets);

    expect((await getBudgetPlan(ledger, '2026-06')).changes).toEqual([]);
  });
});

describe('editing', () => {
  it('undoes a change of amount', async () => {
    const ledger = await createTestLedger();
    await setBudget(ledger, 'groceries', '2026-06', 40_000);
    await setBudget(ledger, 'groceries', '2026-06', 50_000);

    await undoLastStep(ledger);

    expect(await listMonthlyBudgets(ledger, ['2026-06'])).toEqual([40_000]);
  });

  it.each([
    ['groceries', '2026-06', -1, 'budgetAmountInvalid'],
    ['groceries', '2026-06', 0.5, 'budgetAmountInvalid'],
    ['groceries', '2026-13', 100, 'dateInvalid'],
    ['salaries', '2026-06', 100, 'budgetAccountInvalid'],
  ])('refuses %s from %s at %d with %s', async (key, month, amountCents, code) => {
    const ledger = await createTestLedger();

    await expect(setBudget(ledger, key, month, amountCents)).rejects.toMatchObject({ code });
  });

  it('refuses a month of a locked year', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'groceries', '2025-03-01', 100);
    await lockFiscalYear(ledger, 2025);

    await expect(setBudget(ledger, 'groceries', '2025-12', 100)).rejects.toMatchObject({
      code: 'yearLocked',
    });
  });
});

describe('proposals', () => {
  it('averages the last twelve months and rounds up', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'rent', '2025-05-02', 900_000);
    await postExpense(ledger, 'rent', '2025-06-02', 60_000);
    await postExpense(ledger, 'energy', '2026-05-30', 61_000);
    await postExpense(ledger, 'rent', '2026-06-02', 900_000);

    expect((await getBudgetPlan(ledger, '2026-06')).proposals).toEqual([
      { accountId: housing, amountCents: 10_500, currentCents: null },
    ]);
  });

  it('averages a shorter history over its whole months only', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'groceries', '2026-03-28', 2_000);
    await postExpense(ledger, 'groceries', '2026-04-15', 30_000);
    await postExpense(ledger, 'groceries', '2026-05-29', 50_000);

    expect(await getBudgetPlan(ledger, '2026-06')).toMatchObject({
      averages: { monthCount: 2 },
      proposals: [{ accountId: groceries, amountCents: 40_000 }],
    });
  });

  it('proposes nothing before a month has ended', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'groceries', '2026-06-02', 2_000);

    expect((await getBudgetPlan(ledger, '2026-06')).proposals).toEqual([]);
  });

  it('proposes sub-accounts where the user already budgets by sub-account', async () => {
    const ledger = await createTestLedger();
    await postExpense(ledger, 'rent', '2026-05-02', 80_000);
    await postExpense(ledger, 'energy', '2026-05-29', 9_000);
    await setBudget(ledger, 'energy', '2026-06', 7_000);

    expect((await getBudgetPlan(ledger, '2026-06')).proposals).toEqual([
      { accountId: ACCOUNT_IDS.rent, amountCents: 80_000, currentCents: null },
      { accountId: energy, amountCents: 9_000, currentCents: 7_000 },
    ]);
  });
});
