import { buildOfxText } from '../test/buildOfxText';
import { expect, test } from './support/fixtures';
import { confirmImport, importFile, openImport, pickFile, submitFile } from './support/importSteps';

const OFX_FILE = {
  name: 'december.ofx',
  content: buildOfxText({
    rows: [
      ['2026-12-03', -4280, 'CAVE ALBA'],
      ['2026-12-10', 183000, 'FONDERIE MALBEC'],
      ['2026-12-18', -999, 'RADIO LUNE'],
    ],
  }),
};

test.beforeEach(({ app }) => app.openEmptyProfile());

test('acceptance 3: an OFX file of 3 transactions gives 3 entries to classify', async ({ app }) => {
  await importFile(app, OFX_FILE, 'Checking');
  await expect(app.getText('3 to classify')).toBeVisible();

  await app.getButton(/^(Close|Back)$/).click();

  for (const description of ['CAVE ALBA', 'FONDERIE MALBEC', 'RADIO LUNE']) {
    await expect(app.getButton(new RegExp(`${description}.*To classify`))).toBeVisible();
  }
});

test('acceptance 4: the same OFX file again creates nothing and reports 3 duplicates', async ({
  app,
}) => {
  await importFile(app, OFX_FILE, 'Checking');
  await app.getButton(/^(Close|Back)$/).click();
  await openImport(app);

  await pickFile(app, OFX_FILE);
  await app.getButton('Continue').click();

  await expect(app.getText('0 new entries, 3 duplicates.')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getText('CAVE ALBA')).toHaveCount(1);
});

test('a CSV file is imported with the answers and the columns that the user gives', async ({
  app,
}) => {
  const content =
    'Date,Category,Payee,Amount\n03/04/2026,Food,CAVE ALBA,42.80\n05/04/2026,Media,RADIO LUNE,9.99';
  await openImport(app);
  await submitFile(app, { name: 'card.csv', content }, 'Credit card');

  await app.getButton('3 April 2026').click();
  await app.getButton('Money out').click();
  await app.getButton('Description, Payee').click();
  await app.page.getByRole('checkbox', { name: /^Category/ }).click();
  await app.getButton('Done').click();
  await app.getButton('Review rows').click();

  await expect(app.getButton('Food CAVE ALBA, −€42.80, 3 Apr 26, New')).toBeVisible();
  await confirmImport(app);
  await expect(app.getText('2 to classify')).toBeVisible();
});

test('a truncated file is not recognised and creates nothing', async ({ app }) => {
  await openImport(app);

  await pickFile(app, { ...OFX_FILE, content: OFX_FILE.content.slice(0, -20) });

  await expect(app.getText('File not recognised')).toBeVisible();
  await app.getButton('Import history').click();
  await expect(app.getText('No imports yet')).toBeVisible();
});

test('a cancelled pick returns silently', async ({ app }) => {
  await openImport(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose a file').click();

  await (await fileChooser).element().dispatchEvent('cancel');

  await expect(app.page.getByRole('alert')).toHaveCount(0);
  await pickFile(app, OFX_FILE);
  await expect(app.getText('december.ofx')).toBeVisible();
});

test('the review of 10,000 rows mounts a bounded number of them', async ({ app }) => {
  const lines = Array.from({ length: 10_000 }, (_, index) => `2026-12-01;SHOP ${index};-1,00`);
  await openImport(app);
  await submitFile(app, { name: 'long.csv', content: lines.join('\n') }, 'Checking');

  await app.getButton('Review rows').click();

  await expect(app.getButton('Import 10,000 entries')).toBeVisible();
  await expect(app.getText('SHOP 0')).toBeVisible();
  expect(await app.getText(/^SHOP \d+$/).count()).toBeLessThan(60);
});
