import { createTestLedger, postEntry } from '../../../test/createTestLedger';
import { deleteEntries } from '../entries/entries';
import { lockFiscalYear } from '../yearLock/yearLock';
import { getFiscalCalendar } from './fiscalYears';

async function listYearLabels(ledger) {
  return (await getFiscalCalendar(ledger)).fiscalYears.map(({ label }) => label);
}

it('lists the running year of empty books', async () => {
  const ledger = await createTestLedger({ today: '2026-06-15', fiscalYearStartMonth: 9 });

  expect(await listYearLabels(ledger)).toEqual(['2025–2026']);
});

it('stores the years between two entries', async () => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 100);

  await postEntry(ledger, '2024-03-01', 'groceries', 'checking', 100);

  const rows = await ledger.db.getAll('SELECT id FROM fiscal_year');
  expect(rows).toEqual([{ id: 2024 }, { id: 2025 }, { id: 2026 }]);
});

it('drops the years of a deleted misdated entry', async () => {
  const ledger = await createTestLedger();
  const entry = await postEntry(ledger, '1926-03-01', 'groceries', 'checking', 100);

  await deleteEntries(ledger, [entry.id]);

  expect(await listYearLabels(ledger)).toEqual(['2026']);
});

it.each([
  ['2025-12-20', 2025],
  ['2027-01-05', 2026],
])('defaults, with a last entry on %s, to %i', async (date, expectedId) => {
  const ledger = await createTestLedger({ today: '2026-06-15' });

  await postEntry(ledger, date, 'groceries', 'checking', 100);

  expect((await getFiscalCalendar(ledger)).defaultFiscalYearId).toBe(expectedId);
});

it('defaults to the running year when the last entry is locked', async () => {
  const ledger = await createTestLedger({ today: '2026-01-09' });
  await postEntry(ledger, '2025-12-20', 'groceries', 'checking', 100);

  await lockFiscalYear(ledger, 2025);

  expect((await getFiscalCalendar(ledger)).defaultFiscalYearId).toBe(2026);
});
