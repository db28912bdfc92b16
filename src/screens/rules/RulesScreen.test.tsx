import { screen, userEvent } from '@testing-library/react-native';
import { ACCOUNT_IDS } from '../../../test/createTestLedger';
import { renderProfileApp } from '../../../test/renderProfileApp';
import { pressControl } from '../../../test/screenSteps';
import { getRules, saveRule } from '../../services/classify/rules';

async function openRules() {
  const { ledger } = await renderProfileApp(async (newLedger) => {
    await saveRule(newLedger, {
      pattern: 'LIDL',
      accountId: ACCOUNT_IDS.groceries,
      isMerchantOnly: true,
    });
    await saveRule(newLedger, {
      pattern: 'EDF',
      accountId: ACCOUNT_IDS.energy,
      isMerchantOnly: true,
    });
  });
  await pressControl('Settings');
  await pressControl(/^Rules/);
  await screen.findByText('LIDL');
  return ledger;
}

it('finds a rule by the name of its account', async () => {
  await openRules();
  await userEvent.paste(screen.getByPlaceholderText('Search rules'), 'energy');
  expect(screen.getByText('EDF')).toBeOnTheScreen();
  expect(screen.queryByText('LIDL')).toBeNull();
});

it('says why a pattern that another rule has is refused', async () => {
  await openRules();
  await pressControl('LIDL, Groceries');
  await userEvent.paste(await screen.findByLabelText('Description contains'), 'edf');

  await pressControl('Save');

  expect(await screen.findByText(/already a rule for “edf”/)).toBeOnTheScreen();
});

it('deletes a rule', async () => {
  const ledger = await openRules();
  await pressControl('LIDL, Groceries');

  await pressControl('Delete this rule');

  await screen.findByText('Rule deleted');
  expect(await getRules(ledger)).toMatchObject([{ pattern: 'EDF' }]);
});
