import type { AppDriver } from './AppDriver';

/** Locks `year` and the years before it. Ends on the balance sheet, with `year` selected. */
export async function lockYear(app: AppDriver, year: string): Promise<void> {
  await app.selectYear(year);
  await app.openTab('BalanceSheet');
  await app.getButton(app.t('reports.lock.button')).click();
  await app.page.getByRole('dialog').getByRole('button', { name: /\d/ }).click();
  await app.waitForSheetsToClose();
}
