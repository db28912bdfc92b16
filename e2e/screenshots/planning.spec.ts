import { addExpense } from '../support/planningSteps';
import { test } from './fixtures';

test('budget', async ({ app, capture }) => {
  const { t, page } = app;
  await app.openDemo();
  await app.getText(new RegExp(`^${t('forecast.lowestPoint')},`)).waitFor();
  await app.scrollToTop(app.getText(t('budget.title')));
  await capture('planning-cards');

  await app.getButton(t('budget.card.open')).click();
  await capture('budget');
  await page.getByRole('tab', { name: t('budget.periods.yearToDate') }).click();
  await capture('budget-year-to-date');
  await page.getByRole('tab', { name: t('budget.periods.month'), exact: true }).click();

  await app.getButton(new RegExp(`^${app.getAccountName('groceries')},`)).click();
  await capture('budget-actions');
  await app.getText(t('budget.actions.edit')).click();
  await capture('budget-editor');
  await app.getButton(t('common.close')).click();
  await app.waitForSheetsToClose();

  await app.scrollToTop(app.getText(t('budget.unbudgeted')));
  await capture('budget-unbudgeted');
  await app.getText(t('budget.proposals.open')).click();
  await capture('budget-proposals');
});

test('forecast', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.getButton(t('forecast.card.open')).click();
  await app.getText(t('forecast.nextDays')).waitFor();
  await capture('forecast');
  await app.getButton(/^(Joint account|Compte joint)$/).click();
  await capture('forecast-account');
  await app.scrollToTop(app.getText(t('forecast.breakdown.title')));
  await capture('forecast-breakdown');

  await app.getText(t('forecast.recurring.title')).click();
  await capture('recurring-payments');
  await app.getButton(new RegExp(t('forecast.intervals.monthly'))).click();
  await capture('recurring-payment');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('forecast.recurring.groups.stopped')).click();
  await capture('recurring-payments-stopped');
});

test('planning before any set-up', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await addExpense(app, 'groceries', '42');
  await app.scrollToTop(app.getText(t('budget.card.promptTitle')));
  await capture('planning-cards-empty');

  await app.getText(t('budget.card.promptTitle')).click();
  await capture('budget-empty');
  await app.getButton(t('budget.add')).click();
  await app.getButton(t('common.save')).click();
  await capture('budget-editor-errors');
  await app.getButton(t('common.close')).click();
  await app.waitForSheetsToClose();
  await app.getButton(t('common.back')).click();

  await app.getText(t('forecast.card.promptTitle')).click();
  await capture('forecast-empty');
});
