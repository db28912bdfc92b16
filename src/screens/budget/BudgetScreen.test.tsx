import { screen } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { lockFiscalYear } from '../../services/yearLock/yearLock';

async function postGroceries(ledger) {
  await postEntry(ledger, '2026-05-03', 'groceries', 'checking', 39_800);
  await postEntry(ledger, '2026-06-02', 'groceries', 'checking', 4_250);
}

async function openBudget() {
  await pressControl(/Are you on track/);
}

it('sets the proposed budgets and shows what is left', async () => {
  await renderProfileApp(postGroceries);
  await openBudget();

  await pressControl('Suggest amounts');
  await pressControl('Set 1 budget');

  expect(await screen.findByRole('button', { name: /Groceries, €357\.50 left/ })).toBeOnTheScreen();
});

it('says that unclassified entries may change the figures', async () => {
  await renderProfileApp((ledger) => postEntry(ledger, '2026-06-02', 'suspense', 'checking', 900));

  await openBudget();

  expect(await screen.findByText('It may change these figures')).toBeOnTheScreen();
});

it('disables editing in a locked year', async () => {
  await renderProfileApp(async (ledger) => {
    await postGroceries(ledger);
    await lockFiscalYear(ledger, 2026);
  });

  await openBudget();

  await screen.findByText(/Its budget is read-only/);
  expect(screen.getAllByRole('button', { name: 'Set a budget' })[0]).toBeDisabled();
});
