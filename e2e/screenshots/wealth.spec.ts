import { buildOfxText } from '../../test/buildOfxText';
import type { AppDriver } from '../support/AppDriver';
import { importFile } from '../support/importSteps';
import { fillNewLoan, getCard } from '../support/wealthSteps';
import { test } from './fixtures';

function getRow(app: AppDriver, title: string) {
  return app.getButton(new RegExp(`^${title}`));
}

test('loans', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('Loans');
  await capture('loans');
  await getCard(app, '(Mortgage|Prêt immobilier)').click();
  await capture('loan-schedule');
  for (const view of ['all', 'years', 'nearby'] as const) {
    await app.getButton(t(`loans.schedule.views.${view}`)).click();
    if (view !== 'nearby') await capture(`loan-schedule-${view}`);
  }

  await getRow(app, '(Mark|Pointer) ').click();
  await capture('loan-record-payment');
  await app.getButton(t('loans.payment.submit')).click();
  await app.waitForSheetsToClose();

  await getRow(app, t('loans.rateChange.title')).click();
  await app.getField(t('loans.rateChange.rate')).fill('1.1');
  await capture('loan-rate-change');
  await app.getButton(t('loans.rateChange.submit')).click();
  await app.waitForSheetsToClose();

  await getRow(app, t('loans.repayment.title')).click();
  await app.getField(t('loans.repayment.amount')).fill('20000');
  await capture('loan-early-repayment');
  await app.getButton(t('loans.repayment.submit')).click();
  await app.waitForSheetsToClose();
  await app.getText(t('loans.revisions.title')).scrollIntoViewIfNeeded();
  await capture('loan-revisions');

  await app.getButton(t('loans.editor.editTitle')).click();
  await capture('loan-editor');
  await app.getButton(t('loans.editor.delete')).click();
  await capture('loan-delete');
  await app.getButton(t('common.delete')).click();
  await app.waitForTabs();
});

test('fixed assets', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('FixedAssets');
  await capture('fixed-assets');
  await getCard(app, 'Peugeot 308').click();
  await capture('fixed-asset');

  await app.getButton(t('assets.editor.editTitle')).click();
  await capture('fixed-asset-editor');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('assets.valuation.title')).click();
  await app.getField(t('assets.valuation.value')).fill('15000');
  await capture('fixed-asset-valuation');
  await app.getButton(t('common.save')).click();
  await app.waitForSheetsToClose();

  await getRow(app, t('assets.sale.title')).click();
  await app.getField(t('assets.salePrice')).fill('14500');
  await capture('fixed-asset-sale');
  await app.getButton(t('assets.sale.submit')).click();
  await app.waitForSheetsToClose();
  await capture('fixed-asset-sold');
});

test('first loan', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await app.openTab('FixedAssets');
  await capture('fixed-assets-empty');
  await app.openTab('Loans');
  await capture('loans-empty');

  const name = 'Prêt relais pour la maison de famille de Saint-Rémy';
  await fillNewLoan(app, { name, principal: '2400000', rate: '120', term: '0' });
  await app.getButton(t('common.save')).click();
  await capture('loan-editor-errors');
  await app.getField(t('loans.annualRate')).fill('0');
  await app.getField(t('loans.editor.term')).fill('240');
  await app.chooseDate(t('loans.editor.startDate'), '2026-09-05');
  await app.getButton(t('common.save')).click();

  const rows = ['11', '12'].map((month) => [`2026-${month}-05`, -10_000_00, 'ECH PRET'] as const);
  const file = { name: 'statement.ofx', content: buildOfxText({ rows }) };
  await importFile(app, file, app.getAccountName('checking'));
  await capture('loan-proposals');
  await app.getButton(t('loans.proposals.review')).click();
  await capture('loan-proposals-review');
  await app.getButton(t('common.close')).click();
  await app.waitForSheetsToClose();
  await app.getButton(t('common.close')).click();

  await app.page.clock.setSystemTime(new Date('2027-02-20T09:41:00'));
  await app.openTab('Loans');
  await app.getButton(t('loans.proposals.accept', { count: 2 })).click();
  await capture('loans-overdue');
  await getCard(app, name).click();
  await capture('loan-schedule-overdue');
});
