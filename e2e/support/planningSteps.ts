import type { SeedKey } from '../../src/domain/seedAccounts';
import type { AppDriver } from './AppDriver';

/** The forecast loads last. Until then the dashboard's cards move, and a click can miss. */
export async function waitForPlanningCards(app: AppDriver): Promise<void> {
  await app.getText(new RegExp(`^${app.t('forecast.lowestPoint')},`)).waitFor();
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
