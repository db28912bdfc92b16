import { TAB_GROUPS } from '../../src/navigation/tabs';
import { test } from './fixtures';

test('tabs with long names and amounts in the millions', async ({ app, captureScrolled }) => {
  await app.openDemo('/?extreme');
  for (const tabName of TAB_GROUPS.flatMap(({ tabs }) => tabs)) {
    await app.openTab(tabName);
    await captureScrolled(`extreme-${tabName.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`);
  }
});
