import { expect, type Locator } from '@playwright/test';
import type { SeedKey } from '../../src/domain/seedAccounts';
import type { AppDriver } from './AppDriver';

export interface EntryInput {
  /** As typed: `68.50`. */
  amount: string;
  category: SeedKey;
  kind?: 'expense' | 'income';
  description?: string;
  /** `YYYY-MM-DD`; today by default. */
  date?: string;
  /** The editor remembers the last account, and starts with Checking. */
  account?: SeedKey;
}

export async function openNewEntry(app: AppDriver): Promise<void> {
  await app.getButton(app.t('navigation.newEntry')).click();
  await app.getField(app.t('entryEditor.amount')).waitFor();
}

/** Saves the open editor, and waits until it has closed. */
export async function saveEntry(app: AppDriver): Promise<void> {
  const saveButton = app.getButton(app.t('entryEditor.save'));
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Adds an entry from any tab, and returns to it. The app then selects the year of the entry. */
export async function addEntry(app: AppDriver, input: EntryInput): Promise<void> {
  const { t } = app;
  const { amount, category, kind = 'expense', description, date, account } = input;
  await openNewEntry(app);
  await app.page.getByRole('tab', { name: t(`entryEditor.kinds.${kind}`), exact: true }).click();
  await app.getField(t('entryEditor.amount')).fill(amount);
  await app.getButton(t('entryEditor.allCategoriesLabel')).click();
  await app.chooseAccount(app.getAccountName(category));
  if (account) {
    const label = t(kind === 'expense' ? 'entryEditor.paidFrom' : 'entryEditor.paidInto');
    await app.getButton(new RegExp(`^${label},`)).click();
    await app.chooseAccount(app.getAccountName(account));
  }
  if (date) await app.chooseDate(t('common.date'), date);
  if (description) await app.getField(t('entryEditor.description')).fill(description);
  await saveEntry(app);
}

/** The Journal rows whose description is `description`. In the selection mode they are checkboxes. */
export function getJournalRows(
  app: AppDriver,
  description: string,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return app.page
    .getByRole(role, { name: `, ${app.t('common.debit')} ` })
    .and(app.page.locator(`[aria-label^=${JSON.stringify(`${description}, `)}]`));
}

/** Fills one line of the editor's lines mode. `number` starts at 1. */
export async function fillLine(
  app: AppDriver,
  number: number,
  { account, side, amount }: { account?: SeedKey; side: 'debit' | 'credit'; amount: string },
): Promise<void> {
  if (account) {
    const label = app.t('entryEditor.lines.accountLabel', { number, account: '' });
    await app.page.getByRole('button', { name: label }).click();
    await app.chooseAccount(app.getAccountName(account));
  }
  await app.getField(app.t(`entryEditor.lines.${side}Label`, { number })).fill(amount);
}
