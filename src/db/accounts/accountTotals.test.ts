import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { getAccountTotals } from './accountTotals';

it.each([
  [undefined, undefined, 11111],
  ['2026-01-01', '2026-01-31', 11],
  ['2026-01-15', '2026-03-10', 1110],
  ['2026-01-02', '2026-01-31', 10],
  ['2026-03-01', '2026-03-10', 1000],
  ['2026-02-02', '2026-02-27', 100],
  ['2026-01-31', '2026-02-14', 110],
  [undefined, '2026-03-30', 1111],
])('sums the lines from %s to %s as %i', async (startDate, endDate, expectedCents) => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-01-01', 'rent', 'checking', 1);
  await postEntry(ledger, '2026-01-31', 'rent', 'checking', 10);
  await postEntry(ledger, '2026-02-14', 'rent', 'checking', 100);
  await postEntry(ledger, '2026-03-10', 'rent', 'checking', 1000);
  await postEntry(ledger, '2026-03-31', 'rent', 'checking', 10000);

  const totals = await getAccountTotals(ledger.db, { startDate, endDate });

  expect(totals.get(ACCOUNT_IDS.rent).debitCents).toBe(expectedCents);
});
