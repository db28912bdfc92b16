import { test } from './fixtures';

test('dashboard', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await capture('dashboard');
  await app.scrollToTop(app.getText(t('dashboard.topExpenses.title')));
  await capture('dashboard-scrolled');
  await app.scrollToTop(app.getText(t('dashboard.years.title')));
  await capture('dashboard-bottom');

  await app.getButton(t('dashboard.years.open')).click();
  await capture('year-summary');
});

test('empty dashboard', async ({ app, capture }) => {
  await app.openEmptyProfile();
  await capture('dashboard-empty');
});
