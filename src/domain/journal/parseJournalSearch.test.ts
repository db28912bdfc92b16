import { parseJournalSearch } from './parseJournalSearch';

describe('parseJournalSearch', () => {
  it.each([
    ['03/04/2025', 'dayFirst', '2025-04-03'],
    ['03/04/2025', 'monthFirst', '2025-03-04'],
    ['3.4.25', 'dayFirst', '2025-04-03'],
    ['2025-04-03', 'monthFirst', '2025-04-03'],
    ['2025-03', 'dayFirst', '2025-03-??'],
    ['3/2025', 'dayFirst', '2025-03-??'],
    ['29/02', 'dayFirst', '????-02-29'],
    ['14/03/2025', 'monthFirst', null],
    ['29/02/2025', 'dayFirst', null],
    ['12.05', 'dayFirst', null],
  ] as const)('reads the date of "%s" (%s) as %s', (text, dateOrder, datePattern) => {
    expect(parseJournalSearch(text, { dateOrder, exponent: 2 })).toMatchObject([{ datePattern }]);
  });

  it.each([
    ['−€1,008.44', 2, 100844],
    ['1 200', 0, 1200],
    ['1,234', 3, 1234],
    ['0', 2, null],
  ])('reads the amount of "%s" (exponent %i) as %s', (text, exponent, amountCents) => {
    expect(parseJournalSearch(text, { dateOrder: 'dayFirst', exponent })).toMatchObject([
      { amountCents },
    ]);
  });

  it('has no term for blank text', () => {
    expect(parseJournalSearch('  ', { dateOrder: 'dayFirst', exponent: 2 })).toEqual([]);
  });
});
