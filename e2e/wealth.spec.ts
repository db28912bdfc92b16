import { addMonths } from '../src/domain/dates';
import { buildOfxText } from '../test/buildOfxText';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { importFile } from './support/importSteps';
import { addFixedAsset, addLoan, getCard } from './support/wealthSteps';

/** On the tests' today, 2026-12-29, the last twelve instalments are numbers 25 to 36. */
const MORTGAGE = {
  name: 'Mortgage',
  principal: '200000',
  rate: '1.5',
  term: '240',
  startDate: '2023-12-05',
  insurance: '30',
};

function getReportRow(app: AppDriver, name: string) {
  return app.getButton(new RegExp(`^${name}\\b`));
}

async function expectHeaderFigure(app: AppDriver, amount: string): Promise<void> {
  await expect(app.getText(amount).first()).toBeVisible();
}

test.beforeEach(({ app }) => app.openEmptyProfile());

test('acceptance 8: 10,000.00 at 0% over 10 months is ten payments of 1,000.00', async ({
  app,
  page,
}) => {
  await addLoan(app, { name: 'Family loan', principal: '10000', rate: '0', term: '10' });

  await getCard(app, 'Family loan').click();
  await app.getButton('All payments').click();

  const rows = page.getByRole('button', { name: /, Payment / });
  await expect(rows).toHaveCount(10);
  await expect(page.getByRole('button', { name: ', Payment €1,000.00,' })).toHaveCount(10);
  await expect(app.getButton(/^29 Oct 27, .*Remaining €0\.00$/)).toBeVisible();
});

test('a running mortgage and a flat give a true balance sheet and P&L', async ({ app }) => {
  await addLoan(app, MORTGAGE);
  await addFixedAsset(app, { name: 'Flat', cost: '250000', acquiredOn: '2023-12-05' });
  const rows = Array.from(
    { length: 12 },
    (_, index) => [addMonths('2026-01-06', index), -995_09, 'ECH PRET'] as const,
  );
  await importFile(app, { name: 'statement.ofx', content: buildOfxText({ rows }) }, 'Checking');
  await app.getButton('Split 12 payments').click();
  await expect(app.getText('12 loan payments recorded')).toBeVisible();
  await app.getButton('Close').click();

  await test.step('the liability equals the schedule, and cash left once', async () => {
    await app.openTab('Loans');
    await expect(getCard(app, 'Mortgage')).toContainText('€173,685.55');
    await app.openTab('BalanceSheet');
    await expect(getReportRow(app, 'Loans')).toContainText('173,685.55');
    await expect(getReportRow(app, 'Cash and savings')).toContainText('−€11,941.08');
    await expectHeaderFigure(app, '€64,373.37');
  });

  await test.step('only interest and insurance are expenses', async () => {
    await app.openTab('ProfitAndLoss');
    await expect(getReportRow(app, 'Financial costs')).toContainText('3,037.78');
    await expectHeaderFigure(app, '−€3,037.78');
  });

  await test.step('a revaluation changes net worth and not the surplus', async () => {
    await app.openTab('FixedAssets');
    await getCard(app, 'Flat').click();
    await app.getButton('Update the value').click();
    await app.getField('Estimated value').fill('270000');
    await app.getButton('Save').click();
    await app.waitForSheetsToClose();
    await app.getButton('Back').click();

    await app.openTab('BalanceSheet');
    await expectHeaderFigure(app, '€84,373.37');
    await app.openTab('ProfitAndLoss');
    await expectHeaderFigure(app, '−€3,037.78');
  });
});

test('deleting a loan is one step that undo reverses', async ({ app }) => {
  await addLoan(app, MORTGAGE);
  await getCard(app, 'Mortgage').click();
  await app.getButton('Edit loan').click();
  await app.getButton('Delete loan').click();
  await app.getButton('Delete').click();
  await expect(app.getText('No loans yet')).toBeVisible();

  await app.getButton('Undo').click();

  await expect(getCard(app, 'Mortgage')).toContainText('€173,685.55');
});
