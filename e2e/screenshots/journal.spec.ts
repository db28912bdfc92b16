import { fillLine, getJournalRows, openNewEntry } from '../support/entrySteps';
import { lockYear } from '../support/lockSteps';
import { test } from './fixtures';

test('empty journal', async ({ app, capture }) => {
  await app.openEmptyProfile();
  await app.openTab('Journal');
  await capture('journal-empty');
});

test('journal', async ({ app, page, capture }) => {
  const { t } = app;
  const searchBox = page.getByRole('searchbox', { name: t('journal.search') });
  await app.openDemo();
  await app.openTab('Journal');
  await capture('journal');

  await app.getButton(t('journal.filters.bank')).click();
  await capture('journal-bank-sheet');
  await app.chooseOption(t('journal.filters.allBanks'));
  await app.getButton(t('journal.filters.month')).click();
  await capture('journal-month-sheet');
  await app.chooseOption(t('journal.filters.allMonths'));

  await app.getButton(t('journal.selection.start')).click();
  await page.getByRole('checkbox').first().click();
  await capture('journal-selection');
  await app.getButton(t('journal.selection.delete')).click();
  await capture('journal-delete-sheet');
  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('journal.selection.end')).click();

  await searchBox.fill('zzqx');
  await capture('journal-no-result');
  await searchBox.fill(t('common.openingEntry'));
  await app.getButton(t('journal.noResults.allYears')).click();
  await getJournalRows(app, t('common.openingEntry')).first().waitFor();
  await capture('journal-opening-entries');
  await getJournalRows(app, t('common.openingEntry')).first().click();
  await capture('entry-calculated');
  await app.getButton(t('common.close')).click();

  await searchBox.clear();
  await app.getButton(t('journal.filters.account')).click();
  await app.chooseAccount(app.getAccountName('cashAndSavings'));
  await capture('journal-running-balance');

  await lockYear(app, '2022');
  await app.openTab('Journal');
  await capture('journal-locked-year');
  await page
    .getByRole('button', { name: `, ${t('common.debit')} ` })
    .first()
    .click();
  await capture('entry-locked');
});

test('entry editor', async ({ app, page, capture }) => {
  const { t } = app;
  await app.openDemo();
  await lockYear(app, '2022');
  await app.openTab('Journal');
  await app.selectYear('2026');
  await page
    .getByRole('button', { name: `, ${t('common.debit')} ` })
    .first()
    .click();
  await capture('entry-edit');
  await app.getButton(t('common.close')).click();

  await openNewEntry(app);
  await capture('entry-new');
  await app.getButton(t('entryEditor.save')).click();
  await capture('entry-errors');

  await app.getField(t('entryEditor.amount')).fill('68.50');
  await page.getByRole('radio').first().click();
  await app.getField(t('entryEditor.description')).fill('ca');
  await capture('entry-simple');

  await app.chooseDate(t('common.date'), '2022-05-04');
  await capture('entry-locked-date');
  await app.chooseDate(t('common.date'), '2062-05-04');
  await app.getButton(t('entryEditor.save')).click();
  await capture('entry-implausible-date');
  await app.getButton(t('entryEditor.implausibleDate.cancel')).click();

  await app.getButton(t('entryEditor.linesMode')).click();
  await app.getButton(t('entryEditor.lines.add')).click();
  await app.chooseAccount(app.getAccountName('loanInterest'));
  await fillLine(app, 3, { side: 'debit', amount: '170.12' });
  await capture('entry-lines-unbalanced');
  await fillLine(app, 3, { side: 'debit', amount: '12345678.90' });
  await capture('entry-lines-millions');

  await app.getButton(t('entryEditor.lines.remove', { number: 3 })).click();
  await app.getButton(t('entryEditor.simpleMode')).click();
  await page.getByRole('tab', { name: t('entryEditor.kinds.transfer') }).click();
  await app.getField(t('entryEditor.amount')).fill('12345678.90');
  await capture('entry-transfer');
});
