import { addEntry } from './support/entrySteps';
import { expect, test } from './support/fixtures';
import { setBudget, waitForPlanningCards } from './support/planningSteps';

test('a budget shows what remains after an expense', async ({ app }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await addEntry(app, { amount: '18', category: 'restaurants' });

  await app.getButton(new RegExp(`^${t('budget.card.promptTitle')}`)).click();
  await setBudget(app, 'groceries', '400');
  await expect(app.getText('€400.00 left')).toBeVisible();

  await app.getButton(t('common.back')).click();
  await addEntry(app, { amount: '42.50', category: 'groceries' });
  await app.getButton(t('budget.card.open')).click();

  await expect(app.getText('€357.50 left')).toBeVisible();
  await expect(app.getText('€42.50 of €400.00')).toBeVisible();
});

test('a dismissed recurring payment can be restored', async ({ app }) => {
  const { t } = app;
  await app.openDemo();
  await waitForPlanningCards(app);
  await app.getButton(t('forecast.card.open')).click();
  await app.getButton(new RegExp(`^${t('forecast.recurring.title')}`)).click();
  const dismissedChip = app.getButton(t('forecast.recurring.groups.dismissed'));

  await app.getButton(/Quarterly/).click();
  await app.getButton(t('forecast.series.dismiss')).click();
  await dismissedChip.click();
  await app.getButton(/Quarterly/).click();
  await app.getButton(t('forecast.series.restore')).click();

  await expect(dismissedChip).toHaveCount(0);
});
