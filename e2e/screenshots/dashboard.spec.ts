import { test } from './fixtures';

test('dashboard', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  await app.openDemo();
  await captureScrolled('dashboard', 6);

  await app.getButton(t('dashboard.years.open')).click();
  await capture('year-summary');
});

test('empty dashboard', async ({ app, capture }) => {
  await app.openEmptyProfile();
  await capture('dashboard-empty');
});
