import { DEMO_PASSWORD, DEMO_PROFILE_NAME } from '../dev/demoLogin';
import { TAB_GROUPS } from '../src/navigation/tabs';
import { AppDriver } from './support/AppDriver';
import { addEntry, getJournalRows, openNewEntry, saveEntry } from './support/entrySteps';
import { expect, test } from './support/fixtures';
import {
  confirmProfileDeletion,
  exportBackup,
  goBack,
  openSettings,
  pickBackup,
  pressRow,
  stayInBackground,
  submitBackupPassword,
  toggleSetting,
} from './support/profileSteps';

const NEW_PASSWORD = 'another password';
const BAKERY_ENTRY = { amount: '4.20', category: 'groceries', description: 'Bakery' } as const;
const MARKET_ENTRY = { amount: '32.60', category: 'groceries', description: 'Market' } as const;

test('acceptance 1: a new profile shows the tour, and an empty Journal with an import hint', async ({
  app,
}) => {
  await app.launch('/?empty');
  await app.createProfile('Camille');

  await expect(app.getText('Step 1 of 6')).toBeVisible();
  await app.skipTour();
  await app.openTab('Journal');
  await expect(app.getText('No entries yet')).toBeVisible();
  await expect(app.getText('Import a statement or add an entry')).toBeVisible();
});

test('acceptance 10: a backup restores every entry of a deleted profile, with its password only', async ({
  app,
}) => {
  await app.openEmptyProfile('Camille');
  await addEntry(app, BAKERY_ENTRY);
  await addEntry(app, MARKET_ENTRY);
  await openSettings(app);
  const file = await exportBackup(app);
  await pressRow(app, 'Delete profile');
  await confirmProfileDeletion(app, 'Camille');
  await expect(app.getButton('Create a profile')).toBeVisible();

  await app.getButton('Restore a backup').click();
  await pickBackup(app, file);
  await submitBackupPassword(app, 'incorrect');
  await expect(app.getText(/^Wrong password/)).toBeVisible();
  await submitBackupPassword(app, DEMO_PASSWORD);
  await app.getButton('Restore as a new profile').click();

  await app.openTab('Journal');
  await expect(getJournalRows(app, 'Bakery')).toContainText('€4.20');
  await expect(getJournalRows(app, 'Market')).toContainText('€32.60');
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR', viewport: { width: 1180, height: 820 } });

  test('acceptance 11: choosing English changes every tab label at once', async ({ app, page }) => {
    await app.openEmptyProfile();
    await expect(page.getByRole('tab').first()).toHaveAccessibleName('Synthèse');

    await openSettings(app);
    await pressRow(app, 'Langue');
    await app.chooseOption('English');
    await goBack(new AppDriver(page, 'en'));

    await expect(page.getByRole('tab')).toContainText([
      'Dashboard',
      'Journal',
      'Balance sheet',
      'P&L',
      'Trial balance',
      'Fixed assets',
      'Loans',
      'Accounts',
    ]);
  });
});

test('a backup replaces the open profile after a comparison', async ({ app, page }) => {
  await app.openEmptyProfile();
  await addEntry(app, BAKERY_ENTRY);
  await openSettings(app);
  const file = await exportBackup(app);
  await goBack(app);
  await addEntry(app, MARKET_ENTRY);

  await openSettings(app);
  await pressRow(app, 'Restore a backup');
  await pickBackup(app, file);
  await submitBackupPassword(app, DEMO_PASSWORD);
  await app.getButton('Replace the current profile').click();
  await expect(page.getByRole('group', { name: 'Entries, Now 2, Backup 1' })).toBeVisible();
  await app.getField('Current password').fill(DEMO_PASSWORD);
  await app.getButton('Replace with the backup').click();

  await app.openTab('Journal');
  await expect(getJournalRows(app, 'Bakery')).toBeVisible();
  await expect(getJournalRows(app, 'Market')).toHaveCount(0);
});

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
})) {
  test(`the tour cuts out each real control on a ${device}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await app.launch('/?empty');
    await app.createProfile('Camille');
    const targets = [
      page.getByRole('tablist'),
      app.getButton('Bank'),
      app.getButton('Import'),
      page.getByRole('tab', { name: 'Journal' }),
      app.getButton(app.t('reports.lock.button')),
      app.getButton('Settings'),
    ];

    for (const [index, target] of targets.entries()) {
      await expect(app.getText(`Step ${index + 1} of 6`)).toBeVisible();
      await expect(async () => {
        const cutout = (await page.getByTestId('tour-cutout').boundingBox())!;
        const control = (await target.boundingBox())!;
        // The padding of the cut-out, and on a phone the raised button above the tab bar.
        for (const margin of [control.x - cutout.x, control.y - cutout.y]) {
          expect(margin).toBeGreaterThan(0);
          expect(margin).toBeLessThan(32);
        }
      }).toPass({ timeout: 15_000 });
      await app.getButton(/^(Next|Get started)$/).click();
    }

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  });
}

test('biometric unlock opens the profile at launch', async ({ app, page }) => {
  await app.openEmptyProfile();
  await openSettings(app);
  await toggleSetting(app, 'Biometric unlock');
  await app.submitPassword(DEMO_PASSWORD);
  await app.waitForSheetsToClose();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('after a password change, only the new password unlocks', async ({ app, page }) => {
  await app.openEmptyProfile();
  await openSettings(app);
  await pressRow(app, 'Change password');
  await app.getField('Current password').fill(DEMO_PASSWORD);
  await app.getField('New password, 8 characters or more').fill(NEW_PASSWORD);
  await app.getField('Confirm password').fill(NEW_PASSWORD);
  await app.getButton('Save the new password').click();
  await pressRow(app, 'Lock now');

  await app.submitPassword(DEMO_PASSWORD);
  await expect(app.getText('Wrong password')).toBeVisible();
  await app.submitPassword(NEW_PASSWORD);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('auto-lock hides an unsaved entry, which can be saved after unlocking', async ({ app }) => {
  await app.openEmptyProfile();
  await app.openTab('Journal');
  await openNewEntry(app);
  await app.getField(app.t('entryEditor.amount')).fill('4.20');
  await app.getField(app.t('entryEditor.description')).fill('Bakery');
  await app.getButton(app.t('entryEditor.allCategoriesLabel')).click();
  await app.chooseAccount(app.getAccountName('groceries'));

  await stayInBackground(app, 61);
  await expect(app.getField(app.t('entryEditor.amount'))).toHaveCount(0);
  await app.submitPassword(DEMO_PASSWORD);
  await saveEntry(app);

  await expect(getJournalRows(app, 'Bakery')).toContainText('€4.20');
});

test('unlocking after auto-lock returns to the same tab and fiscal year', async ({ app, page }) => {
  await app.openDemo();
  await app.selectYear('2025');
  await app.openTab('ProfitAndLoss');
  await app.openTab('Journal');

  await stayInBackground(app, 61);
  await app.submitPassword(DEMO_PASSWORD);

  await expect(page.getByRole('tab', { name: 'Journal', selected: true })).toBeVisible();
  await expect(app.getButton(/^Fiscal year 2025/)).toBeVisible();
});

test('"Hide amounts" leaves no amount in the text or the labels of any tab', async ({
  app,
  page,
}) => {
  await app.openDemo();
  await openSettings(app);
  await toggleSetting(app, 'Hide amounts');
  await goBack(app);
  await expect(app.getText(DEMO_PROFILE_NAME)).toBeVisible();

  for (const tabName of TAB_GROUPS.flatMap((group) => group.tabs)) {
    await app.openTab(tabName);
    await expect(app.getText(/••••/).first()).toBeVisible();
    const labels = await page
      .locator('[aria-label], [aria-valuetext]')
      .evaluateAll((elements) =>
        elements.map(({ ariaLabel, ariaValueText }) => `${ariaLabel} ${ariaValueText}`),
      );
    const texts = [...labels, ...(await page.locator('body').innerText()).split('\n')];
    expect(texts.filter((text) => /€\d|\d\.\d\d(?![\d%])/.test(text))).toEqual([]);
  }
});
