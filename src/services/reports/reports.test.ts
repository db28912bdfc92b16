import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { archiveAccount } from '../accounts/accounts';
import { getBalanceSheet, getProfitAndLoss, getTrialBalance } from './reports';

describe('getBalanceSheet', () => {
  it('separates retained earnings from the surplus of the year', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-12-31', 'checking', 'salaries', 1000);
    await postEntry(ledger, '2026-01-01', 'groceries', 'creditCard', 300);

    expect(await getBalanceSheet(ledger, 2026)).toMatchObject({
      retainedEarningsCents: 1000,
      surplusCents: -300,
      liabilitiesAndEquityCents: 1000,
      netWorthCents: 700,
      mismatchCents: 0,
    });
  });

  it('lists unclassified spending as negative equity', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'suspense', 'checking', 300);

    expect((await getBalanceSheet(ledger, 2026)).equityAccounts.rows).toMatchObject([
      { accountId: ACCOUNT_IDS.suspense, amountCents: -300 },
    ]);
  });

  it('leaves out an account whose balance is zero', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'groceries', 'creditCard', 300);
    await postEntry(ledger, '2026-01-31', 'creditCard', 'checking', 300);

    expect((await getBalanceSheet(ledger, 2026)).liabilities.rows).toEqual([]);
  });

  it('reports a mismatch when the stored totals are damaged', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'checking', 'salaries', 1000);
    await ledger.db.run('UPDATE account_month_total SET debit_cents = 1001 WHERE debit_cents > 0');

    expect((await getBalanceSheet(ledger, 2026)).mismatchCents).toBe(1);
  });
});

describe('getProfitAndLoss', () => {
  it('has no prior amounts in the first year', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'checking', 'salaries', 1000);

    expect((await getProfitAndLoss(ledger, 2026)).income).toMatchObject({
      priorCents: null,
      rows: [{ priorCents: null }],
    });
  });

  it('lists the accounts that only one of the two years uses', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-01-01', 'pets', 'checking', 100);
    await postEntry(ledger, '2026-01-01', 'taxes', 'checking', 200);

    expect((await getProfitAndLoss(ledger, 2026)).expenses.rows).toMatchObject([
      { accountId: ACCOUNT_IDS.taxes, amountCents: 200, priorCents: 0 },
      { accountId: ACCOUNT_IDS.pets, amountCents: 0, priorCents: 100 },
    ]);
  });

  it('lists the lines of a parent account beside its children', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'housing', 'checking', 100);
    await postEntry(ledger, '2026-01-01', 'rent', 'checking', 200);

    expect((await getProfitAndLoss(ledger, 2026)).expenses.rows).toMatchObject([
      {
        accountId: ACCOUNT_IDS.housing,
        amountCents: 300,
        children: [
          { accountId: ACCOUNT_IDS.rent, amountCents: 200 },
          { accountId: ACCOUNT_IDS.housing, amountCents: 100, isOwnLines: true },
        ],
      },
    ]);
  });

  it('keeps an archived category whose refunds exceed its spending', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'checking', 'pets', 100);
    await archiveAccount(ledger, ACCOUNT_IDS.pets);

    expect((await getProfitAndLoss(ledger, 2026)).expenses.rows).toMatchObject([
      { accountId: ACCOUNT_IDS.pets, amountCents: -100 },
    ]);
  });

  it('ends the prior elapsed period on 28 February when today is a leap day', async () => {
    const ledger = await createTestLedger({ today: '2028-02-29', fiscalYearStartMonth: 9 });
    await postEntry(ledger, '2027-01-01', 'pets', 'checking', 100);

    expect((await getProfitAndLoss(ledger, 2027, 'elapsed')).priorRange).toEqual({
      startDate: '2026-09-01',
      endDate: '2027-02-28',
    });
  });
});

describe('getTrialBalance', () => {
  it('carries balance-sheet accounts forward and restarts the others', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2025-01-01', 'checking', 'salaries', 1000);
    await postEntry(ledger, '2025-02-01', 'groceries', 'checking', 300);
    await postEntry(ledger, '2026-02-01', 'groceries', 'checking', 50);

    const { rows } = await getTrialBalance(ledger, 2026);

    expect(rows.map(({ accountId, current }) => [accountId, current])).toEqual([
      [ACCOUNT_IDS.checking, { debitCents: 700, creditCents: 50, balanceCents: 650 }],
      [ACCOUNT_IDS.groceries, { debitCents: 50, creditCents: 0, balanceCents: 50 }],
      [ACCOUNT_IDS.salaries, { debitCents: 0, creditCents: 0, balanceCents: 0 }],
      [null, { debitCents: 0, creditCents: 700, balanceCents: 700 }],
    ]);
  });

  it('has no prior amounts in the first year', async () => {
    const ledger = await createTestLedger();
    await postEntry(ledger, '2026-01-01', 'checking', 'salaries', 1000);

    expect((await getTrialBalance(ledger, 2026)).total).toEqual({
      current: { debitCents: 1000, creditCents: 1000, balanceCents: 0 },
      prior: null,
    });
  });
});
