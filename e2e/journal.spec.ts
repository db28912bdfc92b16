import { addEntry, fillLine, getJournalRows, openNewEntry, saveEntry } from './support/entrySteps';
import { expect, test } from './support/fixtures';

const SEARCH_LABEL = 'Search description, date or amount';

test.beforeEach(async ({ app }) => {
  await app.openEmptyProfile();
  await app.openTab('Journal');
});

test('acceptance 5: an entry with a debit of 100.00 and a credit of 90.00 is refused as unbalanced', async ({
  app,
}) => {
  await openNewEntry(app);
  await app.getButton('Lines').click();

  await fillLine(app, 1, { account: 'groceries', side: 'debit', amount: '100.00' });
  await fillLine(app, 2, { side: 'credit', amount: '90.00' });

  await expect(app.getText('This entry is unbalanced')).toBeVisible();
  await expect(app.getText(/^Credits are €10\.00 lower than debits/)).toBeVisible();
  await expect(app.getButton('Save entry')).toBeDisabled();
  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await expect(app.getText('No entries yet')).toBeVisible();
});

test('acceptance 6: undo removes an added entry and redo brings it back', async ({ app, page }) => {
  await addEntry(app, { amount: '68.50', category: 'restaurants', description: 'Bistrot du Port' });
  const row = getJournalRows(app, 'Bistrot du Port');
  await expect(row).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).first().click();
  await expect(row).toBeHidden();
  await expect(app.getText('Undone: entry added')).toBeVisible();

  await page.getByRole('button', { name: 'Redo' }).first().click();
  await expect(row).toHaveAccessibleName(
    'Bistrot du Port, −€68.50, Debit Restaurants, Credit Checking',
  );
});

test('an expense takes its amount and three taps', async ({ app, page }) => {
  await app.getButton('New entry').click();
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('12,5');
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await saveEntry(app);

  await expect(getJournalRows(app, 'Groceries')).toHaveAccessibleName(
    'Groceries, −€12.50, Debit Groceries, Credit Checking',
  );
});

test('an entry saved in another fiscal year selects that year', async ({ app }) => {
  await addEntry(app, { amount: '20', category: 'fuel', date: '2025-03-14' });

  await expect(app.getButton('Fiscal year 2025')).toBeVisible();
  await expect(getJournalRows(app, 'Fuel')).toBeVisible();
});

test('a search for a date finds it in another year', async ({ app, page }) => {
  await addEntry(app, { amount: '20', category: 'fuel', date: '2025-03-14' });
  await addEntry(app, { amount: '30', category: 'pets' });

  await page.getByRole('searchbox', { name: SEARCH_LABEL }).fill('14/03/2025');

  await expect(app.getText('1 entry · Total −€20.00')).toBeVisible();
  await expect(getJournalRows(app, 'Fuel')).toBeVisible();
  await expect(getJournalRows(app, 'Pets')).toBeHidden();
});

test('the account and month chips narrow the list and show the running balance', async ({
  app,
}) => {
  await addEntry(app, { amount: '900', kind: 'income', category: 'salaries', date: '2026-10-30' });
  await addEntry(app, { amount: '20', category: 'fuel', date: '2026-11-14' });
  await addEntry(app, { amount: '5', category: 'pets', date: '2026-11-15', account: 'wallet' });

  await app.getButton('Account').click();
  await app.chooseAccount('Checking');
  await app.getButton('Month').click();
  await app.chooseOption('November 2026');

  await expect(app.getText('1 entry · Change −€20.00')).toBeVisible();
  await expect(getJournalRows(app, 'Fuel')).toHaveAccessibleName(/Balance €880\.00$/);
});

test('selected entries are recategorised together', async ({ app }) => {
  await addEntry(app, { amount: '20', category: 'fuel', description: 'Vet' });
  await addEntry(app, { amount: '30', category: 'groceries', description: 'Kibble' });

  await app.getButton('Select').click();
  await app.getButton('Select all').click();
  await app.getButton('Recategorise').click();
  await app.chooseAccount('Pets');

  await expect(getJournalRows(app, 'Vet')).toHaveAccessibleName(/Debit Pets/);
  await expect(getJournalRows(app, 'Kibble')).toHaveAccessibleName(/Debit Pets/);
});

test('selected entries are deleted, and the others stay', async ({ app }) => {
  await addEntry(app, { amount: '20', category: 'fuel' });
  await addEntry(app, { amount: '30', category: 'pets' });

  await app.getButton('Select').click();
  await getJournalRows(app, 'Fuel', 'checkbox').click();
  await app.getButton('Delete selected entries').click();
  await app.getButton('Delete').click();

  await expect(app.getText('1 entry · Total −€30.00')).toBeVisible();
});
