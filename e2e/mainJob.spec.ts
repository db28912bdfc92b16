import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildOfxText } from '../test/buildOfxText';
import { acceptAllSuggestions, classifyGroup, finishClassifying } from './support/classifySteps';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importSteps';

test('acceptance 12: importing, classifying and reporting work offline, with no request', async ({
  app,
  page,
  context,
}) => {
  const content = buildOfxText({
    rows: [
      ['2026-12-01', 200000, 'VIR SALAIRE FONDERIE MALBEC'],
      ['2026-12-05', -8025, 'CB LIDL 04/12'],
    ],
  });
  await app.launch('/?empty');
  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await context.setOffline(true);

  await app.createProfile('Camille');
  await app.skipTour();
  await importFile(app, { name: 'december.ofx', content }, 'Checking');
  await acceptAllSuggestions(app);
  await finishClassifying(app);

  await expect(app.getButton(/^Surplus, €1,920\b/)).toBeVisible();
  await app.openTab('BalanceSheet');
  await expect(app.getText('€1,919.75').first()).toBeVisible();
  await app.openTab('ProfitAndLoss');
  await expect(page.getByRole('button', { name: /Groceries.*80\.25/ })).toBeVisible();
  await app.openTab('TrialBalance');
  await expect(app.getText('Debits equal credits')).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('a French bank’s Windows-1252 CSV goes from the picker to the right dashboard figures', async ({
  app,
}) => {
  const content = readFileSync(join(__dirname, '../test/fixtures/statements/french-bank.csv'));
  await app.openEmptyProfile();

  await importFile(app, { name: 'mars.csv', content }, 'Checking');
  await classifyGroup(app, 'Crêperie du Môle', 'Holidays', { isRemembered: true });
  await acceptAllSuggestions(app);
  await finishClassifying(app);

  // The 60.00 withdrawal moves to the wallet, so it is neither an expense nor an outflow.
  for (const name of [
    'Income, €2,154',
    'Expenses, €1,155',
    'Surplus, €1,000',
    'Money in, +€2,154.30',
    'Money out, −€1,154.62',
    /^Housing, €1,116\b/,
    /^Leisure, €39\b/,
  ]) {
    await expect(app.getButton(name)).toBeVisible();
  }
  await expect(app.getText('€999.68')).toBeVisible();
});
