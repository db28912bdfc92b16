import { DEMO_PASSWORD } from '../../dev/demoLogin';
import { openSettings, pressRow, toggleSetting } from '../support/profileSteps';
import { test } from './fixtures';

test('first launch', async ({ app, capture }) => {
  const { t } = app;
  await app.launch('/?empty');
  await capture('welcome');

  await app.getButton(t('profiles.create')).click();
  await capture('create-profile');
  await pressRow(app, t('profiles.currency'));
  await capture('create-profile-currency');
  await app.chooseOption('EUR (€)');
  await pressRow(app, t('profiles.yearStart'));
  await capture('create-profile-year-start');
  await app.closeSheet();
  await app.getField(t('profiles.confirmPassword')).fill('short');
  await app.getButton(t('profiles.submit')).click();
  await capture('create-profile-errors');
  await app.getButton(t('common.back')).click();
  await capture('discard-changes');
});

test('unlock', async ({ app, capture }) => {
  await app.launch('/');
  await capture('unlock');

  await app.failPassword(1);
  await capture('unlock-wrong-password');
  await app.failPassword(4);
  await capture('unlock-lockout');

  await app.getButton(app.t('profiles.unlock.switchProfile')).click();
  await capture('profile-picker');
});

test('unlock with biometrics', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await openSettings(app);
  await toggleSetting(app, t('profiles.biometricUnlock'));
  await app.submitPassword(DEMO_PASSWORD);
  await app.waitForSheetsToClose();
  await pressRow(app, t('settings.lockNow'));
  await capture('unlock-biometrics');
  await app.failPassword(5);
  await capture('unlock-biometrics-lockout');
});

test('fiscal year selector', async ({ app, capture }) => {
  await app.openDemo();
  await app.getButton(app.t('navigation.yearLabel', { year: 2026 })).click();
  await capture('fiscal-year-sheet');
});

test('several profiles', async ({ app, capture }) => {
  const { t } = app;
  const name = 'Mamie Odette et Papi Jean-Baptiste de La Rochefoucauld';
  await app.openEmptyProfile();
  await openSettings(app);
  await app.getButton(t('profiles.unlock.switchProfile')).click();
  await app.createProfile(name);
  await app.skipTour();
  await openSettings(app);
  await capture('settings-long-name');
  await app.getButton(t('profiles.unlock.switchProfile')).click();
  await capture('profile-picker-several');

  await app.getButton(t('profiles.picker.menu', { name })).click();
  await capture('profile-menu');
  await app.getButton(t('profiles.delete.action')).click();
  await app.getField(t('profiles.delete.typeName', { name })).fill(name);
  await app.failPassword(5);
  await capture('profile-delete-lockout');
});
