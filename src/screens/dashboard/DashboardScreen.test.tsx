import { screen, userEvent } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';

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

  await userEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  expect(screen.getByRole('button', { name: /Money in.*\+€2,500\.00/ })).toBeOnTheScreen();
});
