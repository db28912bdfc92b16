import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { addEntry } from '../support/entrySteps';
import { waitForPlanningCards } from '../support/planningSteps';
import { goBack, pressRow } from '../support/profileSteps';
import { test } from './fixtures';

test('forecast', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo();
  await waitForPlanningCards(app);
  await app.getButton(t('forecast.card.open')).click();
  await app.getText(t('forecast.nextDays')).waitFor();
  await capture('forecast');
  await app.getButton(/^(Joint account|Compte joint)$/).click();
  await captureScrolled('forecast-account', 3);

  await pressRow(app, t('forecast.recurring.title'));
  await capture('recurring-payments');
  await app.getButton(new RegExp(t('forecast.intervals.monthly'))).click();
  await capture('recurring-payment');
  await app.closeSheet();
  await app.getButton(t('forecast.recurring.groups.stopped')).click();
  await capture('recurring-payments-stopped');
});

test('read states of the forecast', async ({ app, captureReadStates }) => {
  await app.launch('/');
  async function openForecast(): Promise<void> {
    await app.submitPassword(DEMO_PASSWORD);
    await app.getButton(app.t('forecast.card.open')).click();
  }
  await captureReadStates('forecast', openForecast, 'FROM dismissed_series');
});

test('forecast in the millions', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo('/?extreme');
  await waitForPlanningCards(app);
  await app.getButton(t('forecast.card.open')).click();
  await app.getText(t('forecast.nextDays')).waitFor();
  await captureScrolled('extreme-forecast', 3);
  await pressRow(app, t('forecast.recurring.title'));
  await app.scrollToTop(app.getText(/^Compagnons/));
  await capture('extreme-recurring-payments');
  await pressRow(app, 'Compagnons');
  await capture('extreme-recurring-payment');
});

test('forecast of incomplete books', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await addEntry(app, { amount: '42', category: 'groceries', date: '2026-01-10' });
  await app.getText(t('forecast.card.promptTitle')).click();
  await capture('forecast-short-history');
  await goBack(app);

  await addEntry(app, { amount: '58', category: 'groceries', date: '2026-06-10' });
  await app.getText(t('forecast.card.promptTitle')).click();
  await app.getText(t('forecast.outdated.title')).waitFor();
  await capture('forecast-outdated');
  await goBack(app);

  await addEntry(app, { amount: '35', category: 'groceries', date: '2026-12-10' });
  await app.getButton(t('forecast.card.open')).click();
  await capture('forecast-overdrawn');
  await pressRow(app, t('forecast.recurring.title'));
  await capture('recurring-payments-empty');
});
