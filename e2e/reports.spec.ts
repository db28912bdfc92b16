import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from '../dev/demoLogin';
import type { AppDriver } from './support/AppDriver';
import { addEntry, getJournalRows } from './support/entrySteps';
import { expect, test } from './support/fixtures';

const MARKET_2025 = {
  amount: '400',
  category: 'groceries',
  description: 'Market 2025',
  date: '2025-05-10',
} as const;

async function lockYear2025(app: AppDriver): Promise<void> {
  await app.openTab('BalanceSheet');
  await app.getButton('Lock year').click();
  await app.getButton('Lock 2025').click();
  await app.waitForSheetsToClose();
}

test.beforeEach(async ({ app }) => {
  await app.openEmptyProfile();
  await addEntry(app, MARKET_2025);
});

test('acceptance 7: a locked year blocks editing and disables undo', async ({ app }) => {
  await lockYear2025(app);

  await app.openTab('Journal');
  await expect(app.getButton('Undo')).toBeDisabled();
  await getJournalRows(app, 'Market 2025').click();

  await expect(
    app.getText('To change this entry, unlock the year from the balance sheet.'),
  ).toBeVisible();
  await expect(app.getButton('Save entry')).toHaveCount(0);
  await expect(app.getButton('Delete entry')).toHaveCount(0);
});

test('the password unlocks a year for editing', async ({ app }) => {
  await lockYear2025(app);

  await app.getButton('Unlock').click();
  await app.submitPassword(DEMO_PASSWORD);
  await app.waitForSheetsToClose();

  await app.openTab('Journal');
  await getJournalRows(app, 'Market 2025').click();
  await expect(app.getButton('Save entry')).toBeEnabled();
});

test('acceptance 9: the P&L compares N with N-1', async ({ app }) => {
  await addEntry(app, { kind: 'income', amount: '2000', category: 'salaries', date: '2025-05-01' });
  await addEntry(app, { kind: 'income', amount: '2500', category: 'salaries', date: '2026-05-01' });
  await addEntry(app, { amount: '300', category: 'groceries', date: '2026-05-10' });

  await app.openTab('ProfitAndLoss');

  await expect(app.getButton(/^Salaries, 2026/)).toContainText(
    ['+25.0%', '2,500.00', '2,000.00', '+500.00'].join(''),
  );
  await expect(app.getButton(/^Groceries, 2026/)).toContainText(
    ['−25.0%', '300.00', '400.00', '−100.00'].join(''),
  );
  await expect(app.getButton(/^Surplus, 2026/)).toContainText(
    ['+37.5%', '2,200.00', '1,600.00', '+600.00'].join(''),
  );
});

test('the first year has dashes in place of N-1', async ({ app }) => {
  await app.openTab('ProfitAndLoss');

  await expect(app.getButton(/^Groceries, 2025/)).toContainText('—400.00——');
});

test('a report row opens exactly its entries', async ({ app }) => {
  const date = '2026-05-10';
  await addEntry(app, { amount: '30', category: 'groceries', description: 'Market 2026', date });
  await addEntry(app, { amount: '20', category: 'restaurants', description: 'Bistro', date });
  await app.openTab('ProfitAndLoss');

  await app.getButton(/^Groceries, 2026/).click();

  await expect(getJournalRows(app, 'Market 2026')).toBeVisible();
  await expect(getJournalRows(app, 'Market 2025')).toHaveCount(0);
  await expect(getJournalRows(app, 'Bistro')).toHaveCount(0);
});

test('the row of a parent account leaves out its sub-accounts', async ({ app }) => {
  await addEntry(app, { amount: '30', category: 'housing', description: 'Locksmith' });
  await addEntry(app, { amount: '20', category: 'water', description: 'Water bill' });
  await app.openTab('TrialBalance');

  await app.getButton(/^Housing\. 2026/).click();

  await expect(getJournalRows(app, 'Locksmith')).toBeVisible();
  await expect(getJournalRows(app, 'Water bill')).toHaveCount(0);
});

test('a report row replaces the search of the Journal each time', async ({ app, page }) => {
  const searchField = page.getByPlaceholder(app.t('journal.search'));
  await app.openTab('ProfitAndLoss');
  await app.getButton(/^Groceries, 2025/).click();
  await searchField.fill('no match');
  await app.openTab('ProfitAndLoss');

  await app.getButton(/^Groceries, 2025/).click();

  await expect(searchField).toHaveValue('');
});

test('the journal is saved as CSV after the confirmation', async ({ app, page }) => {
  await app.openTab('BalanceSheet');
  await app.getButton('Export this report').click();
  await page.getByRole('radio', { name: /^Journal/ }).click();
  await app.getButton('Save').click();

  const download = page.waitForEvent('download');
  await app.getButton('Save unencrypted').click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '\ufeff"Entry","Date","Description","Code","Account","Debit (EUR)","Credit (EUR)"\r\n' +
      '1,"2025-05-10","Market 2025","6010","Groceries",400.00,\r\n' +
      '1,"2025-05-10","Market 2025","5110","Checking",,400.00\r\n',
  );
});
