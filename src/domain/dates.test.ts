import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  isImplausibleDate,
  isIsoDate,
  listMonths,
} from './dates';

it.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-13-01', false],
  ['2025-1-01', false],
  ['', false],
])('isIsoDate(%j) is %j', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

it.each([
  ['2025-01-31', 1, '2025-02-28'],
  ['2025-01-31', 2, '2025-03-31'],
  ['2025-01-15', -1, '2024-12-15'],
])('addMonths(%s, %i) is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

it('adds days across a year end', () => {
  expect(addDays('2024-12-30', 3)).toBe('2025-01-02');
});

it('counts days across a daylight-saving change', () => {
  expect(countDaysBetween('2025-03-28', '2025-04-02')).toBe(5);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2024-02')).toEqual({ startDate: '2024-02-01', endDate: '2024-02-29' });
});

it('lists the months that a range overlaps', () => {
  const range = { startDate: '2024-11-30', endDate: '2025-01-01' };
  expect(listMonths(range)).toEqual(['2024-11', '2024-12', '2025-01']);
});

it.each([
  ['1969-12-31', true],
  ['2027-06-15', false],
  ['2027-06-16', true],
])('isImplausibleDate(%s) on 2026-06-15 is %j', (date, expected) => {
  expect(isImplausibleDate(date, '2026-06-15')).toBe(expected);
});
