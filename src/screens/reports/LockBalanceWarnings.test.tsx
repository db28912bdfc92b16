import { screen } from '@testing-library/react-native';
import { ACCOUNT_IDS, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { addLoan } from '../../../test/wealthFixtures';
import { setOpeningBalances } from '../../services/accounts/knownBalances';

/** The books stop in 2025, and today is 15 June 2026. */
async function openLockSheet(arrange?) {
  await renderProfileApp(async (ledger) => {
    await postEntry(ledger, '2025-12-20', 'groceries', 'checking', 100);
    await arrange?.(ledger);
  });
  await pressControl('Reports', 'tab');
  await pressControl('Lock year');
}

function setCheckingBalance(ledger, date) {
  return setOpeningBalances(ledger, [{ accountId: ACCOUNT_IDS.checking, date, balanceCents: 500 }]);
}

it('warns of an account without an opening balance', async () => {
  await openLockSheet();

  expect(await screen.findByText(/^No opening balance yet for Checking\./)).toBeOnTheScreen();
});

it('warns of an opening balance known only after the year', async () => {
  await openLockSheet((ledger) => setCheckingBalance(ledger, '2026-06-15'));

  expect(await screen.findByText(/^Checking: Foyer starts from a balance/)).toBeOnTheScreen();
});

it('warns of a loan whose later instalments count as paid without an entry', async () => {
  await openLockSheet(async (ledger) => {
    await setCheckingBalance(ledger, '2025-12-31');
    await addLoan(ledger);
  });

  expect(await screen.findByText(/^Mortgage: Foyer starts from a balance/)).toBeOnTheScreen();
});
