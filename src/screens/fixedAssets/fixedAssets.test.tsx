import { screen, userEvent } from '@testing-library/react-native';
import { getBalance, postEntry } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { addFixedAsset } from '../../../test/wealthFixtures';

async function openFixedAssets(arrange) {
  const app = await renderProfileApp(arrange);
  await pressControl('Wealth', 'tab');
  await pressControl('Fixed assets', 'tab');
  return app;
}

it('lists a new asset with its gain against cost', async () => {
  await openFixedAssets(addFixedAsset);
  await pressControl('Add an asset');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Flat');
  await userEvent.paste(screen.getByLabelText('Cost'), '265000');
  await userEvent.paste(screen.getByLabelText('Current value (optional)'), '289000');

  await pressControl('Save');

  expect(await screen.findByText('+9.1%')).toBeOnTheScreen();
});

it('records a sale on the proceeds that are already in the journal', async () => {
  const { ledger } = await openFixedAssets(async (newLedger) => {
    await addFixedAsset(newLedger);
    await postEntry(newLedger, '2026-06-12', 'checking', 'suspense', 12_000_00, 'VIR DUPONT');
  });
  await pressControl(/^Car/);
  await pressControl(/^Record a sale/);
  await userEvent.paste(await screen.findByLabelText('Sale price'), '12000');
  await screen.findByText(/^VIR DUPONT/);

  await pressControl('Record the sale');

  await screen.findByText('Sale recorded');
  expect(await getBalance(ledger, 'checking')).toBe(12_000_00);
});
