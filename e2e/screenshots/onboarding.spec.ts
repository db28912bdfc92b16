import { test } from './fixtures';

test('first launch', async ({ app, capture }) => {
  const { t } = app;
  await app.launch('/?empty');
  await capture('welcome');

  await app.getButton(t('profiles.create')).click();
  await capture('create-profile');
  await app.getButton(new RegExp(`^${t('profiles.currency')}`)).click();
  await capture('create-profile-currency');
  await app.chooseOption('EUR (€)');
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

test('fiscal year selector', async ({ app, capture }) => {
  await app.openDemo();
  await app.getButton(app.t('navigation.yearLabel', { year: 2026 })).click();
  await capture('fiscal-year-sheet');
});
