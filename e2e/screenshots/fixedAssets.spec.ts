import { lockYear } from '../support/lockSteps';
import { goBack, pressRow } from '../support/profileSteps';
import { getCard } from '../support/wealthSteps';
import { test } from './fixtures';

const CAR = 'Peugeot 308';

test('fixed asset', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('FixedAssets');
  await capture('fixed-assets');
  await getCard(app, CAR).click();
  await capture('fixed-asset');

  await pressRow(app, t('assets.history.valuation'));
  await capture('fixed-asset-valuation-actions');
  await app.getButton(new RegExp(`^${t('assets.history.change')}`)).click();
  await capture('fixed-asset-valuation');
  await app.closeSheet();

  await app.getButton(t('assets.editor.editTitle')).click();
  await capture('fixed-asset-editor');
  await app.getButton(t('assets.editor.delete')).click();
  await capture('fixed-asset-delete');
});

test('sale of a fixed asset', async ({ app, capture }) => {
  const { t } = app;
  await app.openDemo();
  await app.openTab('FixedAssets');
  await getCard(app, CAR).click();
  await pressRow(app, t('assets.sale.title'));
  await app.getField(t('assets.salePrice')).fill('14500');
  await capture('fixed-asset-sale');
  await app.getButton(t('assets.sale.submit')).click();
  await app.waitForSheetsToClose();
  await capture('fixed-asset-sold');

  await pressRow(app, t('assets.sale.cancel'));
  await capture('fixed-asset-sale-cancellation');
  await app.closeSheet();
  await goBack(app);
  await app.scrollToTop(app.getText(t('assets.soldSection')));
  await capture('fixed-assets-sold');
});

test('fixed asset in a locked year', async ({ app, capture }) => {
  await app.openDemo();
  await lockYear(app, '2025');
  await app.openTab('FixedAssets');
  await getCard(app, CAR).click();
  await capture('fixed-asset-locked');
  await app.getButton(app.t('assets.editor.editTitle')).click();
  await capture('fixed-asset-editor-locked');
});

test('fixed asset in the millions', async ({ app, captureScrolled }) => {
  const { t } = app;
  await app.openDemo('/?extreme');
  await app.openTab('FixedAssets');
  await getCard(app, 'Maison de famille').click();
  await app.getButton(t('assets.valuation.title')).click();
  await app.getField(t('assets.valuation.value')).fill('34567890.12');
  await app.getButton(t('common.save')).click();
  await app.waitForSheetsToClose();
  await captureScrolled('extreme-fixed-asset', 2);
});

test('first fixed asset', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await app.openTab('FixedAssets');
  await capture('fixed-assets-empty');
  await app.getButton(t('assets.addAsset')).click();
  await app.getButton(t('common.save')).click();
  await capture('fixed-asset-editor-errors');
});
