import { screen } from '@testing-library/react-native';
import { postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';

async function postRent(ledger) {
  await postEntry(ledger, '2026-01-02', 'checking', 'openingBalance', 400_000);
  for (const month of ['03', '04', '05', '06']) {
    await postEntry(ledger, `2026-${month}-10`, 'rent', 'checking', 80_000, 'Foncia');
  }
}

it('explains that it needs three months of history', async () => {
  await renderProfileApp((ledger) => postEntry(ledger, '2026-06-02', 'rent', 'checking', 900));

  await pressControl(/Will it last until payday/);

  expect(await screen.findByText('Not enough history yet')).toBeOnTheScreen();
});

it('warns on the dashboard of an account that may go below zero', async () => {
  await renderProfileApp(postRent);

  expect(await screen.findByText('Checking may go below zero on 10 August.')).toBeOnTheScreen();
});
