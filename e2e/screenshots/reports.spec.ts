import type { AppDriver } from '../support/AppDriver';
import { test } from './fixtures';

const REPORT_TABS = [
  ['BalanceSheet', 'balance-sheet'],
  ['ProfitAndLoss', 'profit-and-loss'],
  ['TrialBalance', 'trial-balance'],
] as const;

async function expandGroup(app: AppDriver, name: string): Promise<void> {
  await app.getButton(new RegExp(`^${name},`)).click();
}

async function scrollToEnd({ page }: AppDriver): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, 10_000);
}

test('reports', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('BalanceSheet');
  await capture('balance-sheet');
  await expandGroup(app, t('common.accountTypes.equity'));
  await scrollToEnd(app);
  await capture('balance-sheet-expanded');

  await app.openTab('ProfitAndLoss');
  await capture('profit-and-loss');
  await app.page.getByRole('radio', { name: t('reports.profitAndLoss.samePeriod') }).click();
  await capture('profit-and-loss-same-period');
  await expandGroup(app, app.getAccountName('housing'));
  await app.page.mouse.wheel(0, 250);
  await capture('profit-and-loss-expanded');
  await scrollToEnd(app);
  await capture('profit-and-loss-end');

  await app.openTab('TrialBalance');
  await capture('trial-balance');
  await app
    .getButton(t('reports.trialBalance.sort.inactive', { column: t('common.debit') }))
    .click();
  await capture('trial-balance-sorted');
});

test('year lock', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('BalanceSheet');
  await app.getButton(t('reports.lock.button')).click();
  await capture('lock-year');
  await app.getButton(new RegExp(`^${t('reports.lock.confirm_one', { year: '\\d.*' })}`)).click();
  await app.waitForSheetsToClose();
  await app.selectYear('2025');
  await capture('balance-sheet-locked');
  await app.getButton(t('reports.unlock.button')).click();
  await capture('unlock-year');
});

test('export', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('BalanceSheet');
  await app.getButton(t('reports.export')).click();
  await capture('export');
  await app.getButton(t('common.save')).click();
  await capture('export-confirmation');
});

test('empty reports', async ({ app, capture }) => {
  await app.openEmptyProfile();
  for (const [tabName, fileName] of REPORT_TABS) {
    await app.openTab(tabName);
    await capture(`${fileName}-empty`);
  }
});
