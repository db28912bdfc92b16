import { test } from './fixtures';

test('accounts', async ({ app, capture, page }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('Accounts');
  await capture('accounts');
  await page.getByPlaceholder(t('common.search')).fill('zzz');
  await capture('accounts-no-result');
  await page.getByPlaceholder(t('common.search')).fill('');

  await app.getButton(t('accounts.banks.title')).click();
  await capture('banks');
  await app.getButton(t('common.back')).click();

  await app.getButton(/5110/).click();
  await app.getButton(t('accounts.balances.check')).click();
  await app.getField(t('accounts.detail.balance')).fill('1250');
  await capture('account-check');
  await app.getButton(t('common.save')).click();
  await capture('account-detail');

  await app.getButton(t('accounts.editAccount')).click();
  await capture('account-editor');
  await app.getField(t('accounts.editor.code')).fill('6010');
  await app.getButton(t('common.save')).click();
  await capture('account-editor-error');
});

test('opening balances and banks of a new profile', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await app.getButton(new RegExp(t('accounts.balances.prompt'))).click();
  await capture('opening-balances');
  await app.getButton(t('common.done')).click();

  await app.openTab('Accounts');
  await app.getButton(t('accounts.banks.title')).click();
  await capture('banks-empty');
  await app.getButton(t('accounts.banks.add')).click();
  await capture('bank-editor');
});
