import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** As the user types them. */
interface LoanValues {
  name: string;
  principal: string;
  rate: string;
  term: string;
  startDate?: string;
  insurance?: string;
}

export async function fillNewLoan(app: AppDriver, loan: LoanValues): Promise<void> {
  const { t } = app;
  await app.openTab('Loans');
  await app.getButton(t('loans.addLoan')).click();
  await app.getField(t('common.name')).fill(loan.name);
  await app.getField(t('loans.editor.principal')).fill(loan.principal);
  await app.getField(t('loans.annualRate')).fill(loan.rate);
  await app.getField(t('loans.editor.term')).fill(loan.term);
  if (loan.startDate) await app.chooseDate(t('loans.editor.startDate'), loan.startDate);
  if (loan.insurance) await app.getField(t('loans.editor.insurance')).fill(loan.insurance);
}

export async function addLoan(app: AppDriver, loan: LoanValues): Promise<void> {
  await fillNewLoan(app, loan);
  await app.getButton(app.t('common.save')).click();
  await getCard(app, loan.name).waitFor();
}

export async function addFixedAsset(
  app: AppDriver,
  asset: { name: string; cost: string; acquiredOn: string },
): Promise<void> {
  const { t } = app;
  await app.openTab('FixedAssets');
  await app.getButton(t('assets.addAsset')).click();
  await app.getField(t('common.name')).fill(asset.name);
  await app.chooseDate(t('assets.editor.acquiredOn'), asset.acquiredOn);
  await app.getField(t('assets.cost')).fill(asset.cost);
  await app.getButton(t('common.save')).click();
  await getCard(app, asset.name).waitFor();
}

/** The card of a loan or an asset in its tab. */
export function getCard(app: AppDriver, name: string): Locator {
  return app.getButton(new RegExp(`^${name} `));
}
