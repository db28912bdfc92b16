import { buildOfxText } from '../../test/buildOfxText';
import {
  acceptAllSuggestions,
  classifyGroup,
  expectUnclassifiedCount,
  getGroupCard,
  openCategoryPicker,
} from '../support/classifySteps';
import { importFile } from '../support/importSteps';
import { test } from './fixtures';

const CHECKING_FILE = {
  name: 'checking.ofx',
  content: buildOfxText({
    rows: [
      ['2026-12-02', -8642, 'CB CARREFOUR MARKET 01/12 CARTE 4821'],
      ['2026-12-09', -6407, 'CB CARREFOUR MARKET 08/12 CARTE 4821'],
      ['2026-12-16', -13953, 'CB CARREFOUR MARKET 15/12 CARTE 4821'],
      ['2026-12-17', -5874, 'CB TOTALENERGIES 16/12 CARTE 4821'],
      ['2026-12-18', -12000, 'CHEQUE 0001234'],
      ['2026-12-21', -25000, 'VIR SEPA EMIS VERS LIVRET A'],
      ['2026-12-22', 123456789, 'VIR OFFICE NOTARIAL DES QUATRE CHEMINS ET ASSOCIES'],
    ],
  }),
};

const SAVINGS_FILE = {
  name: 'savings.ofx',
  content: buildOfxText({ accountNumber: '2', rows: [['2026-12-21', 25000, 'VIR COMPTE JOINT']] }),
};

test('classify', async ({ app, capture }) => {
  const { t } = app;
  await app.openEmptyProfile();
  await importFile(app, SAVINGS_FILE, app.getAccountName('savings'));
  await app.getButton(t('classify.rules.title')).click();
  await capture('rules-empty');
  await app.getButton(t('common.back')).click();
  await app.getButton(t('common.close')).click();

  await importFile(app, CHECKING_FILE, app.getAccountName('checking'));
  await expectUnclassifiedCount(app, 8);
  await capture('classify');
  await classifyGroup(app, 'Office Notarial des Quatre Chemins', app.getAccountName('otherIncome'));
  await capture('classify-snackbar');

  await getGroupCard(app, 'Carrefour Market').getByRole('button').first().click();
  await capture('classify-group');
  await app.getButton(t('common.close')).click();
  await app.waitForSheetsToClose();
  await openCategoryPicker(app, 'Carrefour Market');
  await capture('classify-picker');
  await app.chooseAccount(app.getAccountName('groceries'));

  await acceptAllSuggestions(app);
  await expectUnclassifiedCount(app, 1);
  await capture('classify-cheque');
  await classifyGroup(app, 'CHEQUE 0001234', app.getAccountName('schooling'));
  await capture('classify-done');

  await app.getButton(t('classify.rules.title')).click();
  await capture('rules');
  await app.getButton(/^CARREFOUR MARKET/).click();
  await capture('rule-editor');
  await app.getButton(t('common.close')).click();
  await app.waitForSheetsToClose();
  await app.page.getByPlaceholder(t('classify.rules.search')).fill('zzz');
  await capture('rules-no-result');
  await app.getButton(t('classify.rules.add')).click();
  await app.getButton(t('common.save')).click();
  await capture('rule-editor-errors');
});

test('classify in the demo household', async ({ app, capture }) => {
  await app.openDemo();
  await app.getButton(app.t('dashboard.classify.action')).click();
  await app.getButton(app.t('classify.acceptAll')).waitFor();
  await capture('classify-demo');
});
