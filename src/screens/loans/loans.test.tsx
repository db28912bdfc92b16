import { screen, userEvent } from '@testing-library/react-native';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { addLoan } from '../../../test/wealthFixtures';
import { lockFiscalYear } from '../../services/yearLock/yearLock';

async function openLoans(arrange?) {
  const app = await renderProfileApp(arrange);
  await pressControl('Wealth', 'tab');
  await pressControl('Loans', 'tab');
  return app;
}

async function typeTerms(rate, term) {
  await pressControl('Add a loan');
  await userEvent.paste(await screen.findByLabelText('Amount borrowed'), '200 000');
  await userEvent.paste(screen.getByLabelText('Annual rate'), rate);
  await userEvent.paste(screen.getByLabelText('Term in months'), term);
}

it('shows the payment as the terms are typed', async () => {
  await openLoans(addLoan);

  await typeTerms('1,5', '240');

  expect(await screen.findByText('€965.09')).toBeOnTheScreen();
});

it('shows a field error for a rate and a term out of range', async () => {
  await openLoans(addLoan);
  await typeTerms('101', '601');

  await pressControl('Save');

  expect(await screen.findByText('Enter a rate from 0 to 100')).toBeOnTheScreen();
  expect(screen.getByText('Enter 1 to 600 months')).toBeOnTheScreen();
});

it('records the next payment from the schedule', async () => {
  const { ledger } = await openLoans(addLoan);
  await pressControl(/^Mortgage/);
  await pressControl('Mark 5 July as paid');

  await pressControl('Record payment');

  await screen.findByText('73 of 240');
  expect(await getBalance(ledger, 'checking')).toBe(-995_09);
});

it('applies an early repayment with the chosen effect', async () => {
  await openLoans(addLoan);
  await pressControl(/^Mortgage/);
  await pressControl(/^Repay early/);
  await userEvent.paste(await screen.findByLabelText('Amount to repay'), '20000');
  await pressControl(/Lower payment/, 'radio');

  await pressControl('Apply repayment');

  expect(await screen.findByText('15 Jun 2026 · Lower payment')).toBeOnTheScreen();
});

it('says why a loan with locked entries cannot be deleted', async () => {
  await openLoans(async (ledger) => {
    await postEntry(ledger, '2025-03-01', 'groceries', 'checking', 50_00);
    await addLoan(ledger);
    await lockFiscalYear(ledger, 2025);
  });
  await pressControl(/^Mortgage/);
  await pressControl('Edit loan');

  await pressControl('Delete loan');

  expect(await screen.findByText(/^It has entries in a locked year/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
