import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** The card of a merchant, by the name that Classify displays: "Carrefour Market". */
export function getGroupCard(app: AppDriver, merchantName: string): Locator {
  return app.page.getByRole('group', { name: merchantName, exact: true });
}

export async function expectUnclassifiedCount(app: AppDriver, count: number): Promise<void> {
  const text = count === 0 ? app.t('classify.done.title') : app.t('classify.remaining', { count });
  await expect(app.page.getByRole('heading', { name: text, exact: true })).toBeVisible();
}

export async function openCategoryPicker(app: AppDriver, merchantName: string): Promise<void> {
  const name = app.t('classify.group.account', { name: merchantName });
  await getGroupCard(app, merchantName).getByRole('button', { name }).click();
}

/** Classifies a merchant's entries. Without `isRemembered`, the switch keeps its default. */
export async function classifyGroup(
  app: AppDriver,
  merchantName: string,
  accountName: string,
  { isRemembered }: { isRemembered?: boolean } = {},
): Promise<void> {
  const card = getGroupCard(app, merchantName);
  await openCategoryPicker(app, merchantName);
  await app.chooseAccount(accountName);
  await app.waitForSheetsToClose();
  if (isRemembered !== undefined) await card.getByRole('switch').setChecked(isRemembered);
  await app.getButton(app.t('classify.group.confirm', { name: merchantName })).click();
  await expect(card).toHaveCount(0);
}

export async function acceptAllSuggestions(app: AppDriver): Promise<void> {
  await app.getButton(app.t('classify.acceptAll')).click();
}

/** From the "All classified" state to the dashboard. */
export async function finishClassifying(app: AppDriver): Promise<void> {
  await app.getButton(app.t('classify.done.dashboard')).click();
  await app.waitForTabs();
}
