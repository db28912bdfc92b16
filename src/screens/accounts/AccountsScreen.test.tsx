import { screen, userEvent } from '@testing-library/react-native';
import { getBalance } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { addFixedAsset, addLoan } from '../../../test/wealthFixtures';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('says why a duplicate code is refused', async () => {
  await renderProfileApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Wealth' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Accounts' }));
  await pressButton('New account');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Second account');
  await userEvent.paste(screen.getByLabelText('Code'), '5110');

  await pressButton('Save');

  expect(await screen.findByText('Another account already has the code 5110.')).toBeOnTheScreen();
});

it('sets an overdrawn opening balance from the empty dashboard', async () => {
  const { ledger } = await renderProfileApp();
  await pressButton(/Set your opening balances/);
  await pressButton(/Checking/);
  await userEvent.paste(await screen.findByLabelText('Balance'), '-1 250,5');

  await pressButton('Save');

  await screen.findByText('Opening balance set');
  expect(await getBalance(ledger, 'checking')).toBe(-125_050);
});

it.each([
  ['loan', addLoan, /^Mortgage/, 'Payments made'],
  ['asset', addFixedAsset, /^Car/, 'Update the value'],
])('opens the %s that an account belongs to', async (owner, addOwner, name, expectedText) => {
  await renderProfileApp(addOwner);
  await userEvent.press(screen.getByRole('tab', { name: 'Wealth' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Accounts' }));
  await pressButton(/Liabilities/);
  await pressButton(name);

  await pressButton(new RegExp(`^See the ${owner}`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
