import { buildOfxText, type OfxTestStatement } from '../../test/buildOfxText';
import type { AppDriver } from '../support/AppDriver';
import {
  chooseImportAccount,
  confirmImport,
  openImport,
  pickFile,
  submitFile,
} from '../support/importSteps';
import { test } from './fixtures';

const ROWS: OfxTestStatement['rows'] = [
  ['2026-12-15', -12400, 'PRLV SEPA ÉNERGIE DU VALLON'],
  ['2026-12-15', -1999, 'PRLV TÉLÉFIBRE OUEST'],
  ['2026-12-16', -6407, 'CB MARCHÉ DES HALLES'],
  ['2026-12-16', -915, 'CB BOULANGERIE HONORÉ'],
  ['2026-12-17', -5874, 'CB STATION BRÉVAL'],
  ['2026-12-22', 215430, 'VIR ATELIERS MORVANNE SALAIRE DÉCEMBRE'],
];
const CSV_TEXT = `Date opération;Libellé;Montant
15/12/2026;PRLV SEPA ÉNERGIE DU VALLON;-124,00
15/12/2026;Téléfibre Ouest;-19,99
21/12/2026;CB PHARMACIE DU LAVOIR;-12,80
23/12/2026;CB CRÊPERIE DU MÔLE;-38,50
31/11/2026;CB PRESSING DU CANAL;-12,00`;

function buildOfxFile(rowCount: number, closingCents: number) {
  const rows = ROWS.slice(0, rowCount);
  const closingBalance = { date: rows.at(-1)![0], amountCents: closingCents };
  return { name: 'releve-2026-12.ofx', content: buildOfxText({ rows, closingBalance }) };
}

async function goBack(app: AppDriver, stepCount: number) {
  for (let step = 0; step < stepCount; step++) await app.getButton(app.t('common.back')).click();
}

test.beforeEach(({ app }) => app.openEmptyProfile());

test('import: file', async ({ app, capture }) => {
  await openImport(app);
  await capture('import-file');

  const refusedFiles = {
    unrecognized: { name: 'releve.csv', content: '<html></html>' },
    pdf: { name: 'releve-decembre.pdf', content: '%PDF-1.7' },
    'too-large': { name: 'releve.csv', content: Buffer.alloc(11 * 1024 * 1024) },
    currency: { name: 'usd.ofx', content: buildOfxText({ rows: ROWS, currencyCode: 'USD' }) },
  };
  for (const [name, file] of Object.entries(refusedFiles)) {
    await pickFile(app, file);
    await capture(`import-error-${name}`);
  }

  const content = buildOfxText(
    { rows: ROWS },
    { rows: ROWS.slice(-1), accountNumber: '00098765' },
    { rows: [], accountNumber: '00055501', currencyCode: 'CHF' },
  );
  await pickFile(app, { name: 'comptes.ofx', content });
  await chooseImportAccount(app, app.getAccountName('checking'));
  await capture('import-accounts');

  await app.getButton(app.t('imports.history.title')).click();
  await capture('import-history-empty');
});

test('import: questions', async ({ app, capture }) => {
  const content =
    'Date,Description,Amount\n03/04/2026,WILLOWMERE DINER,34.18\n05/04/2026,COPPERLINE RAIL,118.00';
  await openImport(app);
  await submitFile(app, { name: 'activity.csv', content }, app.getAccountName('creditCard'));
  await capture('import-question-date');
  await app.getButton(/^3 (April|avril) 2026/).click();
  await capture('import-question-sign');
  await app.getButton(app.t('imports.columns.moneyOut')).click();

  await app.getButton(new RegExp(`^${app.t('imports.columns.amount')},`)).click();
  await capture('import-column-sheet');
  await app.chooseOption('Description');
  await app
    .getButton(new RegExp(`^${app.t('imports.columns.delimiter')}`))
    .scrollIntoViewIfNeeded();
  await capture('import-columns-unreadable');
});

test('import: review and history', async ({ app, capture }) => {
  const { t } = app;
  const accountName = app.getAccountName('checking');
  await openImport(app);
  await submitFile(app, buildOfxFile(3, 228111), accountName);
  await capture('import-review-opening');
  await confirmImport(app);
  await app.getButton(t('common.close')).click();

  await openImport(app);
  await submitFile(app, buildOfxFile(6, 430000), accountName);
  await capture('import-review-difference');
  await goBack(app, 2);

  await openImport(app);
  await submitFile(app, buildOfxFile(3, 228111), accountName);
  await capture('import-review-duplicates');
  await goBack(app, 2);

  await openImport(app);
  await submitFile(app, { name: 'releve-2026-12.csv', content: CSV_TEXT }, accountName);
  await capture('import-columns');
  await app.getButton(t('imports.columns.review')).click();
  await capture('import-review-undecided');
  await app.getButton(/^Téléfibre Ouest/).click();
  await capture('import-row-sheet');
  await app.chooseOption(t('imports.actions.skip'));
  await goBack(app, 2);

  await app.getButton(t('imports.history.title')).click();
  await capture('import-history');
  await app.getButton(t('imports.history.deleteFile', { fileName: 'releve-2026-12.ofx' })).click();
  await capture('import-history-delete');
});

test('import: progress', async ({ app, capture }) => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `2026-12-01;SHOP ${index};-1,00`);
  await openImport(app);
  await submitFile(
    app,
    { name: 'long.csv', content: lines.join('\n') },
    app.getAccountName('checking'),
  );
  await app.getButton(app.t('imports.columns.review')).click();
  await confirmImport(app);
  await capture('import-progress');
});
