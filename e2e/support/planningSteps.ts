import type { SeedKey } from '../../src/domain/seedAccounts';
import type { AppDriver } from './AppDriver';

/** Starts and ends on the dashboard. */
export async function addExpense(app: AppDriver, key: SeedKey, amount: string): Promise<void> {
  const { t } = app;
  await app.getButton(t('navigation.newEntry')).click();
  await app.getField(t('entryEditor.amount')).fill(amount);
  await app.page.getByLabel(t('entryEditor.allCategoriesLabel')).click();
  await app.chooseAccount(app.getAccountName(key));
  await app.getButton(t('entryEditor.save')).click();
  await app.openTab('Dashboard');
}

/** Starts and ends on the Budget screen. */
export async function setBudget(app: AppDriver, key: SeedKey, amount: string): Promise<void> {
  const { t } = app;
  await app.getButton(t('budget.add')).click();
  await app.getButton(new RegExp(`^${t('budget.editor.category')}`)).click();
  await app.chooseAccount(app.getAccountName(key));
  await app.getField(t('budget.editor.amount')).fill(amount);
  await app.getButton(t('common.save')).click();
  await app.waitForSheetsToClose();
}
