import { buildOfxText } from '../../test/buildOfxText';
import type { AppDriver } from '../support/AppDriver';
import { importFile } from '../support/importSteps';
import { lockYear } from '../support/lockSteps';
import { pressRow } from '../support/profileSteps';
import { fillNewLoan, getCard } from '../support/wealthSteps';
import { test } from './fixtures';

const MORTGAGE = '(Mortgage|Prêt immobilier)';
const LONG_NAME = 'Prêt relais pour la maison de famille de Saint-Rémy';

async function submitSheet(app: AppDriver, label: string): Promise<void> {
  await app.getButton(label).click();
  await app.waitForSheetsToClose();
}

test('loan schedule', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('Loans');
  await captureScrolled('loans', 2);
  await getCard(app, MORTGAGE).click();
  await capture('loan-schedule');
  for (const view of ['all', 'years'] as const) {
    await app.getButton(t(`loans.schedule.views.${view}`)).click();
    await capture(`loan-schedule-${view}`);
  }
  await app.getButton(t('loans.schedule.views.nearby')).click();

  await app.getButton(new RegExp(`, ${t('loans.schedule.states.paid')},`)).click();
  await capture('loan-payment-actions');
  await app.closeSheet();
  await pressRow(app, '(Mark|Pointer) ');
  await capture('loan-record-payment');
});

test('loan revisions', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('Loans');
  await getCard(app, MORTGAGE).click();

  await pressRow(app, t('loans.rateChange.title'));
  await app.getField(t('loans.rateChange.rate')).fill('1.1');
  await capture('loan-rate-change');
  await submitSheet(app, t('loans.rateChange.submit'));

  await pressRow(app, t('loans.repayment.title'));
  await app.getField(t('loans.repayment.amount')).fill('20000');
  await capture('loan-early-repayment');
  await submitSheet(app, t('loans.repayment.submit'));

  await app.scrollToTop(app.getText(t('loans.revisions.title')));
  await capture('loan-revisions');
  await pressRow(app, `${t('loans.revisions.remove')},`);
  await capture('loan-revision-removal');
  await app.closeSheet();

  await app.getButton(t('loans.editor.editTitle')).click();
  await app.getButton(t('loans.editor.delete')).click();
  await capture('loan-delete');
});

test('loan in a locked year', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await lockYear(app, '2025');
  await app.openTab('Loans');
  await capture('loans-locked');
  await getCard(app, MORTGAGE).click();
  await app.getButton(t('loans.editor.editTitle')).click();
  await capture('loan-editor-locked');
  await app.getButton(t('loans.editor.delete')).click();
  await capture('loan-delete-locked');
});

test('loan in the millions', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo('/?extreme');
  await app.openTab('Loans');
  await getCard(app, LONG_NAME).click();
  await captureScrolled('extreme-loan-schedule', 2);
  await pressRow(app, t('loans.repayment.title'));
  await app.getField(t('loans.repayment.amount')).fill('5000000');
  await capture('extreme-loan-early-repayment');
  await submitSheet(app, t('loans.repayment.submit'));
  await app.getButton(t('loans.editor.editTitle')).click();
  await captureScrolled('extreme-loan-editor', 2);
});

test('first loan', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await app.openTab('Loans');
  await capture('loans-empty');

  await fillNewLoan(app, { name: LONG_NAME, principal: '2400000', rate: '120', term: '0' });
  await app.getButton(t('common.save')).click();
  await capture('loan-editor-errors');
  await app.getField(t('loans.annualRate')).fill('0');
  await app.getField(t('loans.editor.term')).fill('240');
  await app.chooseDate(t('loans.editor.startDate'), '2026-09-05');
  await capture('loan-editor');
  await app.getButton(t('common.save')).click();

  const rows = ['11', '12'].map((month) => [`2026-${month}-05`, -10_000_00, 'ECH PRET'] as const);
  const file = { name: 'statement.ofx', content: buildOfxText({ rows }) };
  await importFile(app, file, app.getAccountName('checking'));
  await capture('loan-proposals');
  await app.getButton(t('loans.proposals.review')).click();
  await capture('loan-proposals-review');
  await app.closeSheet();
  await app.getButton(t('common.close')).click();

  await app.page.clock.setSystemTime(new Date('2027-02-20T09:41:00'));
  await app.openTab('Loans');
  await app.getButton(t('loans.proposals.accept', { count: 2 })).click();
  await capture('loans-overdue');
  await getCard(app, LONG_NAME).click();
  await capture('loan-schedule-overdue');
});
