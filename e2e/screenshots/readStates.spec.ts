import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { openImport } from '../support/importSteps';
import { goBack } from '../support/profileSteps';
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

// The dashboard reads the loans, so their fault starts before it opens.
test('read states of the loans', async ({ app, captureReadStates }) => {
  await app.launch('/');
  async function openLoans(): Promise<void> {
    await app.submitPassword(DEMO_PASSWORD);
    await app.openTab('Loans');
  }
  await captureReadStates('loans', openLoans, 'FROM loan');
});

test('read states of the account screens', async ({ app, captureReadStates }) => {
  const { t } = app;
  await app.openDemo();
  async function openBanks(): Promise<void> {
    await app.openTab('Accounts');
    await app.getButton(t('accounts.banks.title')).click();
  }
  await captureReadStates('banks', openBanks, 'FROM bank ');
  await goBack(app);
  await captureReadStates('account-detail', () => app.getButton(/5110/).click());
});

test('read states of the opening balances', async ({ app, captureReadStates }) => {
  await app.openEmptyProfile();
  const prompt = app.getButton(new RegExp(app.t('accounts.balances.prompt')));
  await prompt.waitFor();
  await captureReadStates('opening-balances', () => prompt.click());
});

test('read states of the journal’s screens', async ({ app, page, captureReadStates }) => {
  const { t } = app;
  await app.openDemo();
  const classifyButton = app.getButton(t('dashboard.classify.action'));
  await classifyButton.waitFor();
  await captureReadStates('classify', () => classifyButton.click());
  await captureReadStates('rules', () => app.getButton(t('classify.rules.title')).click());
  await goBack(app);
  await app.getButton(t('common.close')).click();

  await app.openTab('Journal');
  const entryRow = page.getByRole('button', { name: `, ${t('common.debit')} ` }).first();
  await entryRow.waitFor();
  await captureReadStates('entry', () => entryRow.click());
  await app.getButton(t('common.close')).click();

  await openImport(app);
  await captureReadStates('import-history', () =>
    app.getButton(t('imports.history.title')).click(),
  );
});
