import { TAB_GROUPS } from '../../src/navigation/tabs';
import { goBack, pressRow } from '../support/profileSteps';
import { test } from './fixtures';

test('tabs with long names and amounts in the millions', async ({ app, captureScrolled }) => {
  await app.openDemo('/?extreme');
  for (const tabName of TAB_GROUPS.flatMap(({ tabs }) => tabs)) {
    await app.openTab(tabName);
    await captureScrolled(`extreme-${tabName.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`);
  }
});

test('stack screens with long names and amounts in the millions', async ({
  app,
  page,
  capture,
  captureScrolled,
}) => {
  const { t } = app;
  await app.openDemo('/?extreme');
  await app.getButton(t('dashboard.years.open')).click();
  await capture('extreme-year-summary');
  await goBack(app);

  await app.openTab('Accounts');
  await app.getButton(/5110/).click();
  await capture('extreme-account-detail');
  await goBack(app);
  await pressRow(app, t('accounts.balances.prompt'));
  await capture('extreme-opening-balances');
  await goBack(app);

  await app.openTab('Journal');
  await page
    .getByRole('button', { name: /^Compagnons/ })
    .first()
    .click();
  await captureScrolled('extreme-entry');
  await app.getButton(t('entryEditor.linesMode')).click();
  await captureScrolled('extreme-entry-lines');
});
