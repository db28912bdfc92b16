import { screen, userEvent } from '@testing-library/react-native';
import { ACCOUNT_IDS, getBalance } from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { addLoan } from '../../../test/wealthFixtures';
import { getRules } from '../../services/classify/rules';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openClassify() {
  const { ledger } = await renderProfileApp(async (newLedger) => {
    await importRows(newLedger, ACCOUNT_IDS.checking, [
      ['2026-06-02', -3000, 'CB LIDL 01/06'],
      ['2026-06-09', -4000, 'CB LIDL 08/06'],
      ['2026-06-10', -9000, 'VIR VERS LIVRET'],
    ]);
    await importRows(newLedger, ACCOUNT_IDS.savings, [['2026-06-10', 9000, 'VIR COMPTE JOINT']]);
  });
  await pressButton('Classify');
  await screen.findByText('3 from Checking, 1 from Savings');
  return ledger;
}

it('shows the finished state once every suggestion is accepted', async () => {
  await openClassify();
  await pressButton('Accept all suggestions');
  expect(await screen.findByText('All classified')).toBeOnTheScreen();
});

it('creates no rule when Remember is turned off', async () => {
  const ledger = await openClassify();
  await userEvent.press(screen.getByRole('switch', { name: 'Remember for “LIDL”' }));

  await pressButton('Classify Lidl');

  await screen.findByText('2 entries classified');
  expect(await getRules(ledger)).toEqual([]);
});

it('classifies one entry of a group on its own', async () => {
  const ledger = await openClassify();
  await pressButton(/^Open Lidl/);
  await pressButton(/CB LIDL 01\/06.*Checking/);
  await userEvent.paste(await screen.findByPlaceholderText(/^Search/), 'Pets');

  await userEvent.press(await screen.findByRole('radio', { name: /^Pets/ }));

  await screen.findByText('2 from Checking, 1 from Savings', { includeHiddenElements: true });
  expect(await getBalance(ledger, 'pets')).toBe(3000);
});

it('lists both sides of a declined transfer as merchants', async () => {
  await openClassify();
  await pressButton('Not a transfer');
  expect(await screen.findByText('Livret')).toBeOnTheScreen();
  expect(screen.getByText('Compte Joint')).toBeOnTheScreen();
});

it('opens the next import from the finished state', async () => {
  await openClassify();
  await pressButton('Accept all suggestions');

  await pressButton('Import another statement');

  expect(await screen.findByText('Choose a bank statement')).toBeOnTheScreen();
});

it('gives a category to a debit that only resembles an instalment', async () => {
  const { ledger } = await renderProfileApp(async (newLedger) => {
    await addLoan(newLedger);
    await importRows(newLedger, ACCOUNT_IDS.checking, [['2026-06-06', -995_00, 'CB VETERINAIRE']]);
  });
  await pressButton('Classify');
  await pressButton('Review');
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Classify the unticked debit');
  await userEvent.paste(await screen.findByPlaceholderText(/^Search/), 'Pets');

  await userEvent.press(await screen.findByRole('radio', { name: /^Pets/ }));

  await screen.findByText('All classified');
  expect(await getBalance(ledger, 'pets')).toBe(995_00);
});

it('offers to add the loan behind an unmatched instalment', async () => {
  await renderProfileApp((ledger) =>
    importRows(ledger, ACCOUNT_IDS.checking, [['2026-06-05', -995_09, 'ECHEANCE PRET 0012345']]),
  );
  await pressButton('Classify');

  await pressButton('Add a loan');

  expect(await screen.findByText('New loan')).toBeOnTheScreen();
});
