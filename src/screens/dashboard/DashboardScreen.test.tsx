import { screen } from '@testing-library/react-native';
import { ACCOUNT_IDS, postEntry } from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { setOpeningBalances } from '../../services/accounts/knownBalances';
import { lockFiscalYear } from '../../services/yearLock/yearLock';

async function postTwoYears(ledger) {
  await postEntry(ledger, '2025-03-01', 'checking', 'salaries', 200_000);
  await postEntry(ledger, '2025-11-01', 'checking', 'salaries', 900_000);
  await postEntry(ledger, '2026-03-01', 'checking', 'salaries', 250_000);
  await postEntry(ledger, '2026-04-02', 'groceries', 'checking', 4_250);
}

it('invites to import or add an entry when the books are empty', async () => {
  await renderProfileApp();

  expect(await screen.findByText('Import a statement or add an entry')).toBeOnTheScreen();
});

it('compares the running year with the same period of the prior year', async () => {
  await renderProfileApp(postTwoYears);

  const incomeCard = await screen.findByRole('button', { name: 'Income, €2,500, +25.0%, vs 2025' });

  expect(incomeCard).toBeOnTheScreen();
});

it('shows the figures of the month that the arrows select', async () => {
  await renderProfileApp(postTwoYears);

  await pressControl('Previous month');

  expect(screen.getByRole('button', { name: /Money in.*\+€2,500\.00/ })).toBeOnTheScreen();
});

it('names the imported accounts that have no opening balance', async () => {
  await renderProfileApp(async (ledger) => {
    await setOpeningBalances(ledger, [
      { accountId: ACCOUNT_IDS.checking, date: '2026-06-01', balanceCents: 100_000 },
    ]);
    await importRows(ledger, ACCOUNT_IDS.savings, [['2026-06-10', 9000, 'VIR COMPTE JOINT']]);
  });

  expect(await screen.findByText('Still missing: Savings')).toBeOnTheScreen();
});

it('offers the budget in a new year that has no entry yet', async () => {
  await renderProfileApp(async (ledger) => {
    await postEntry(ledger, '2025-12-20', 'groceries', 'checking', 4_250);
    await lockFiscalYear(ledger, 2025);
  });

  expect(await screen.findByText('Are you on track?')).toBeOnTheScreen();
});
