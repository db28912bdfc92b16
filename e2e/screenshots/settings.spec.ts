import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { addEntry } from '../support/entrySteps';
import {
  advanceClock,
  exportBackup,
  goBack,
  openSettings,
  pickBackup,
  pressRow,
  saveBackup,
  submitBackupPassword,
  toggleSetting,
} from '../support/profileSteps';
import { test } from './fixtures';

test('settings', async ({ app, capture, captureScrolled }) => {
  const { t } = app;
  async function captureSheet(name: string): Promise<void> {
    await capture(name);
    await app.closeSheet();
  }
  await app.openDemo();
  await openSettings(app);
  await captureScrolled('settings');
  await pressRow(app, t('profiles.rename.title'));
  await captureSheet('settings-rename');
  await pressRow(app, t('profiles.language'));
  await captureSheet('settings-language');
  await toggleSetting(app, t('profiles.biometricUnlock'));
  await captureSheet('settings-biometrics');
  await pressRow(app, t('settings.autoLock.title'));
  await captureSheet('settings-auto-lock');

  await pressRow(app, t('settings.password.title'));
  await capture('change-password');
  await app.getButton(t('settings.password.submit')).click();
  await capture('change-password-errors');
  await goBack(app);

  await pressRow(app, t('profiles.delete.action'));
  await captureSheet('settings-delete');
  await pressRow(app, t('settings.about.title'));
  await capture('about');
  await pressRow(app, t('settings.licenses.title'));
  await capture('licenses');
  await pressRow(app, 'jschardet');
  await captureSheet('license-text');
  await goBack(app);
  await goBack(app);

  await toggleSetting(app, t('settings.hideAmounts.title'));
  await goBack(app);
  await capture('dashboard-hidden-amounts');
});

test('backup', async ({ app, capture }) => {
  await app.openEmptyProfile();
  await advanceClock(app, 31 * 86_400);
  await addEntry(app, { amount: '12', category: 'groceries' });
  await capture('backup-reminder');

  await pressRow(app, app.t('backup.reminder'));
  await capture('backup');
  await app.submitPassword(DEMO_PASSWORD);
  await app.getText(app.t('backup.ready.title')).waitFor();
  await capture('backup-ready');
  await app.getButton(app.t('backup.share')).click();
  await capture('backup-shared');
  await saveBackup(app);
  await capture('backup-saved');
});

test('restore', async ({ app, capture }) => {
  await app.openDemo();
  await openSettings(app);
  const file = await exportBackup(app);
  await goBack(app);
  await addEntry(app, { amount: '12', category: 'groceries' });
  await openSettings(app);

  await pressRow(app, app.t('backup.restore.title'));
  await capture('restore');
  await pickBackup(app, { name: file.name, content: file.content.slice(0, -1) });
  await capture('restore-damaged');
  await pickBackup(app, file);
  await capture('restore-password');
  await submitBackupPassword(app, 'incorrect');
  await app.getText(app.t('errors.backupWrongPassword')).waitFor();
  await capture('restore-wrong-password');
  await submitBackupPassword(app, DEMO_PASSWORD);
  await app.getText(app.t('backup.restore.intact.title')).waitFor();
  await capture('restore-review');
  await app.getButton(app.t('backup.replace.action')).click();
  await capture('restore-replace');
});

test('guided tour', async ({ app, capture }) => {
  await app.launch('/?empty');
  await app.createProfile('Camille');
  for (const step of ['tabs', 'filters', 'import', 'classify', 'lock', 'backup'] as const) {
    await app.getText(app.t(`tour.${step}.message`)).waitFor();
    await capture(`tour-${step}`);
    await app.getButton(app.t(step === 'backup' ? 'tour.finish' : 'tour.next')).click();
  }
});
