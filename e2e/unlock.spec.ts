import { DEMO_PASSWORD } from '../dev/demoLogin';
import { expect, test } from './support/fixtures';

test('acceptance 2: five wrong passwords start a 30 s lockout, then the right one unlocks', async ({
  app,
  page,
}) => {
  await app.openEmptyProfile();
  await page.reload();

  await app.failPassword(5);

  await expect(page.getByText('Unlocking is paused for 30 seconds.')).toBeVisible();
  await expect(app.getField('Password')).not.toBeEditable();
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 31_000);
  await app.submitPassword(DEMO_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
