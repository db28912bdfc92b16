import { screen, userEvent } from '@testing-library/react-native';
import { ACCOUNT_IDS, getBalance } from '../../../test/createTestLedger';
import { importRows } from '../../../test/importRows';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { addLoan } from '../../../test/wealthFixtures';
import { getRules } from '../../services/classify/rules';

async function openClassify() {
  const { ledger } = await renderProfileApp(async (newLedger) => {
    await importRows(newLedger, ACCOUNT_IDS.checking, [
      ['2026-06-02', -3000, 'CB LIDL 01/06'],
      ['2026-06-09', -4000, 'CB LIDL 08/06'],
      ['2026-06-10', -9000, 'VIR VERS LIVRET'],
    ]);
    await importRows(newLedger, ACCOUNT_IDS.savings, [['2026-06-10', 9000, 'VIR COMPTE JOINT']]);
  });
  await pressControl('Classify');
  await screen.findByText('3 from Checking, 1 from Savings');
  return ledger;
}

it('shows the finished state once every suggestion is accepted', async () => {
  await openClassify();
  await pressControl('Accept all suggestions');
  expect(await screen.findByText('All classified')).toBeOnTheScreen();
});

it('creates no rule when Remember is turned off', async () => {
  const ledger = await openClassify();
  await pressControl('Remember for “LIDL”', 'switch');

  await pressControl('Classify Lidl');

  await screen.findByText('2 entries classified');
  expect(await getRules(ledger)).toEqual([]);
});

it('classifies one entry of a group on its own', async () => {
  const ledger = await openClassify();
  await pressControl(/^Open Lidl/);
  await pressControl(/CB LIDL 01\/06.*Checking/);
  await userEvent.paste(await screen.findByPlaceholderText(/^Search/), 'Pets');

  await pressControl(/^Pets/, 'radio');

  await screen.findByText('2 from Checking, 1 from Savings', { includeHiddenElements: true });
  expect(await getBalance(ledger, 'pets')).toBe(3000);
});

it('lists both sides of a declined transfer as merchants', async () => {
  await openClassify();
  await pressControl('Not a transfer');
  expect(await screen.findByText('Livret')).toBeOnTheScreen();
  expect(screen.getByText('Compte Joint')).toBeOnTheScreen();
});

it('opens the next import from the finished state', async () => {
  await openClassify();
  await pressControl('Accept all suggestions');

  await pressControl('Import another statement');

  expect(await screen.findByText('Choose a bank statement')).toBeOnTheScreen();
});

it('gives a category to a debit that only resembles an instalment', async () => {
  const { ledger } = await renderProfileApp(async (newLedger) => {
    await addLoan(newLedger);
    await importRows(newLedger, ACCOUNT_IDS.checking, [['2026-06-06', -995_00, 'CB VETERINAIRE']]);
  });
  await pressControl('Classify');
  await pressControl('Review');
  await userEvent.press(await screen.findByRole('checkbox'));
  await pressControl('Classify the unticked debit');
  await userEvent.paste(await screen.findByPlaceholderText(/^Search/), 'Pets');

  await pressControl(/^Pets/, 'radio');

  await screen.findByText('All classified');
  expect(await getBalance(ledger, 'pets')).toBe(995_00);
});

it('offers to add the loan behind an unmatched instalment', async () => {
  await renderProfileApp((ledger) =>
    importRows(ledger, ACCOUNT_IDS.checking, [['2026-06-05', -995_09, 'ECHEANCE PRET 0012345']]),
  );
  await pressControl('Classify');

  await pressControl('Add a loan');

  expect(await screen.findByText('New loan')).toBeOnTheScreen();
});
