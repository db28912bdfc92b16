import { screen, userEvent } from '@testing-library/react-native';
import { getBalance } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { addFixedAsset, addLoan } from '../../../test/wealthFixtures';

it('says why a duplicate code is refused', async () => {
  await renderProfileApp();
  await pressControl('Wealth', 'tab');
  await pressControl('Accounts', 'tab');
  await pressControl('New account');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Second account');
  await userEvent.paste(screen.getByLabelText('Code'), '5110');

  await pressControl('Save');

  expect(await screen.findByText('Another account already has the code 5110.')).toBeOnTheScreen();
});

it('sets an overdrawn opening balance from the empty dashboard', async () => {
  const { ledger } = await renderProfileApp();
  await pressControl(/Set your opening balances/);
  await pressControl(/Checking/);
  await userEvent.paste(await screen.findByLabelText('Balance'), '-1 250,5');

  await pressControl('Save');

  await screen.findByText('Opening balance set');
  expect(await getBalance(ledger, 'checking')).toBe(-125_050);
});

it.each([
  ['loan', addLoan, /^Mortgage/, 'Payments made'],
  ['asset', addFixedAsset, /^Car/, 'Update the value'],
])('opens the %s that an account belongs to', async (owner, addOwner, name, expectedText) => {
  await renderProfileApp(addOwner);
  await pressControl('Wealth', 'tab');
  await pressControl('Accounts', 'tab');
  await pressControl(/Liabilities/);
  await pressControl(name);

  await pressControl(new RegExp(`^See the ${owner}`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
