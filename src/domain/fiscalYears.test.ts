import { buildFiscalYears, getFiscalYearId } from './fiscalYears';

it.each([
  ['2025-08-31', 9, 2024],
  ['2025-09-01', 9, 2025],
  ['2025-01-01', 1, 2025],
])('puts %s, with start month %i, in fiscal year %i', (date, startMonth, expectedId) => {
  expect(getFiscalYearId(date, startMonth)).toBe(expectedId);
});

it('labels and bounds a year that starts in March', () => {
  expect(buildFiscalYears(['2023-06-01'], 3, null)).toEqual([
    {
      id: 2023,
      label: '2023–2024',
      startDate: '2023-03-01',
      endDate: '2024-02-29',
      isLocked: false,
    },
  ]);
});

it('fills the years between two dates', () => {
  const fiscalYears = buildFiscalYears(['2026-01-01', '2023-12-31'], 1, null);
  expect(fiscalYears.map(({ label }) => label)).toEqual(['2023', '2024', '2025', '2026']);
});

it('marks every year up to the locked date as locked', () => {
  const fiscalYears = buildFiscalYears(['2023-01-01', '2025-01-01'], 1, '2024-12-31');
  expect(fiscalYears.map(({ isLocked }) => isLocked)).toEqual([true, true, false]);
});
