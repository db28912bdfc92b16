import { parseCsvDate } from './csvDates';

describe('parseCsvDate', () => {
  it.each([
    '04/03/2025',
    '4.3.25',
    '04-03-25',
    '04032025',
    '2025-03-04',
    '2025/3/4',
    '20250304',
    '2025-03-04T23:30:00-08:00',
    '04/03/2025 9:05 PM',
    '04/03/2025 à 10h15',
    '4 mars 2025',
    '04-Mar-25',
    '04MAR2025',
    'March 4th, 2025',
    'mar. 4 mars 2025',
    'Tuesday, March 4, 2025',
  ])('reads %s as 4 March 2025', (text) => {
    expect(parseCsvDate(text, 'dayFirst')).toBe('2025-03-04');
  });

  it.each([
    ['1er févr. 2025', '2025-02-01'],
    ['3 juin 2025', '2025-06-03'],
    ['9 juil. 2025', '2025-07-09'],
    ['12 AOÛT 2025', '2025-08-12'],
    ['2025-03-04', '2025-03-04'],
    ['04/03/2025', '2025-04-03'],
  ])('reads %s as %s in a month-first column', (text, expectedDate) => {
    expect(parseCsvDate(text, 'monthFirst')).toBe(expectedDate);
  });

  it.each(['', '31/02/2025', '04/13/2025', '04/03', '1 234,56', 'Solde au 04/03/2025'])(
    'rejects "%s"',
    (text) => {
      expect(parseCsvDate(text, 'dayFirst')).toBeNull();
    },
  );
});
