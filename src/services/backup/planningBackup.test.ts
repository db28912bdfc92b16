import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createSqlCipherPlatformServices } from '../../../test/fakes/createSqlCipherPlatformServices';
import { ACCOUNT_IDS, postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { getBudgetReport, saveBudgets } from '../budget/budgets';
import { dismissSeries, getCashOutlook } from '../forecast/forecast';
import { createBackup } from './createBackup';
import { restoreAsNewProfile } from './restoreBackup';
import { stageBackup } from './stageBackup';

let device;

beforeEach(async () => {
  device = await launchWithProfile(createSqlCipherPlatformServices());
});

afterEach(() => device.platform.removeDirectory());

async function restoreCopy() {
  const { registry, openProfile } = device;
  const { file } = await createBackup(registry, openProfile, DEMO_PASSWORD);
  const backup = await stageBackup(registry, file.bytes, DEMO_PASSWORD);
  return (await restoreAsNewProfile(registry, backup)).ledger;
}

it('restores budgets', async () => {
  const amounts = [{ accountId: ACCOUNT_IDS.groceries, amountCents: 40_000 }];
  await saveBudgets(device.openProfile.ledger, { startMonth: '2026-01', amounts });

  const report = await getBudgetReport(await restoreCopy(), '2026-06', 'month');

  expect(report.budgetCents).toBe(40_000);
});

it('restores the dismissal of a recurring payment', async () => {
  const { ledger } = device.openProfile;
  for (const date of ['2026-04-08', '2026-05-08', '2026-06-08']) {
    await postEntry(ledger, date, 'subscriptions', 'checking', 1_349, 'Netflix');
  }
  await dismissSeries(ledger, (await getCashOutlook(ledger)).seriesList[0].lastPayment);

  const { seriesList } = await getCashOutlook(await restoreCopy());

  expect(seriesList).toMatchObject([{ name: 'Netflix', dismissalId: 1 }]);
});
