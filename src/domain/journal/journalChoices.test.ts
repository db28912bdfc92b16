import { convertDrillDown, widenToSearchedDates } from './journalChoices';
import { parseJournalSearch } from './parseJournalSearch';

const FISCAL_YEAR = { startDate: '2025-09-01', endDate: '2026-08-31' };

describe('convertDrillDown', () => {
  it('uses the year chip for the selected year', () => {
    expect(convertDrillDown({ accountIds: [4], range: FISCAL_YEAR }, FISCAL_YEAR)).toEqual({
      accountIds: [4],
    });
  });

  it('uses the month chip for one of its months', () => {
    const range = { startDate: '2026-02-01', endDate: '2026-02-28' };

    expect(convertDrillDown({ range }, FISCAL_YEAR)).toEqual({ month: '2026-02' });
  });

  it.each([
    [{ endDate: '2026-08-31' }],
    [{ startDate: '2025-09-01', endDate: '2026-01-15' }],
    [{ startDate: '2025-02-01', endDate: '2025-02-28' }],
  ])('keeps the range %j', (range) => {
    expect(convertDrillDown({ range }, FISCAL_YEAR)).toEqual({ range });
  });
});

describe('widenToSearchedDates', () => {
  it.each([
    ['31/08/2025', {}],
    ['01/09/2025', undefined],
    ['14/03', undefined],
    ['2024', undefined],
  ])('for "%s" gives the range %j', (text, expectedRange) => {
    const terms = parseJournalSearch(text, { dateOrder: 'dayFirst', exponent: 2 });

    expect(widenToSearchedDates({}, terms, FISCAL_YEAR).range).toEqual(expectedRange);
  });
});
