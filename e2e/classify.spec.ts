import { buildOfxText, type OfxTestStatement } from '../test/buildOfxText';
import type { AppDriver } from './support/AppDriver';
import {
  acceptAllSuggestions,
  classifyGroup,
  expectUnclassifiedCount,
  finishClassifying,
  getGroupCard,
} from './support/classifySteps';
import { saveEntry } from './support/entrySteps';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importSteps';

function importRows(app: AppDriver, accountName: string, rows: OfxTestStatement['rows']) {
  const content = buildOfxText({ accountNumber: accountName, rows });
  return importFile(app, { name: 'statement.ofx', content }, accountName);
}

test.beforeEach(({ app }) => app.openEmptyProfile());

test('two statements that share a transfer end with both balances right and no income or expense from it', async ({
  app,
}) => {
  await importRows(app, 'Checking', [
    ['2026-12-01', 200000, 'VIR SALAIRE FONDERIE MALBEC'],
    ['2026-12-05', -8000, 'CB LIDL 04/12'],
    ['2026-12-21', -30000, 'VIR VERS LIVRET'],
  ]);
  await app.getButton('Close').click();
  await importRows(app, 'Savings', [['2026-12-22', 30000, 'VIR DEPUIS COMPTE COURANT']]);
  await expect(app.page.getByLabel('From Checking to Savings')).toBeVisible();

  await acceptAllSuggestions(app);
  await finishClassifying(app);

  await expect(app.getButton(/^Income, €2,000\b/)).toBeVisible();
  await expect(app.getButton(/^Expenses, €80\b/)).toBeVisible();
  await app.openTab('Accounts');
  await expect(app.getButton(/Checking.*€1,620\.00/)).toBeVisible();
  await expect(app.getButton(/Savings.*€300\.00/)).toBeVisible();
});

test('a remembered rule classifies the next import', async ({ app }) => {
  await importRows(app, 'Checking', [['2026-11-03', -4200, 'CB ETS PERRIN 02/11 CARTE 4821']]);
  await classifyGroup(app, 'Ets Perrin', 'Pets', { isRemembered: true });
  await finishClassifying(app);

  await importRows(app, 'Checking', [
    ['2026-12-03', -1800, 'CB ETS PERRIN 02/12 CARTE 7733'],
    ['2026-12-04', -900, 'CB RADIO LUNE 03/12'],
  ]);

  await expectUnclassifiedCount(app, 1);
  await app.getButton('Close').click();
  await expect(app.getButton(/ETS PERRIN 02\/12.*Pets/)).toBeVisible();
});

test('an entry opened with Split is classified in the editor', async ({ app }) => {
  await importRows(app, 'Checking', [
    ['2026-12-03', -9000, 'CB AUCHAN 02/12'],
    ['2026-12-10', -4000, 'CB AUCHAN 09/12'],
  ]);
  await getGroupCard(app, 'Auchan')
    .getByRole('button', { name: /^Open Auchan/ })
    .click();
  await app.getButton('Split CB AUCHAN 02/12').click();

  await app.getButton(/To classify/).click();
  await app.chooseAccount('Groceries');
  await saveEntry(app);

  await expectUnclassifiedCount(app, 1);
});
