import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { test } from './fixtures';

const TABS = [
  ['Journal', 'journal'],
  ['BalanceSheet', 'balance-sheet'],
  ['ProfitAndLoss', 'profit-and-loss'],
  ['TrialBalance', 'trial-balance'],
  ['FixedAssets', 'fixed-assets'],
  ['Accounts', 'accounts'],
] as const;

test('read states of the tabs', async ({ app, captureReadStates }) => {
  await app.launch('/');
  // Unlocking must still read the accounts and the fiscal years.
  await captureReadStates('dashboard', () => app.submitPassword(DEMO_PASSWORD), 'month_total');
  for (const [tabName, name] of TABS) await captureReadStates(name, () => app.openTab(tabName));
});
