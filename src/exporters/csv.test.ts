import { formatCsvRows } from './csv';

const ENGLISH = { dialect: 'en', currencyExponent: 2 } as const;

describe('formatCsvRows', () => {
  it.each([
    ['en', '"Café",-1234.50,,7\r\n'],
    ['fr', '"Café";-1234,50;;7\r\n'],
  ] as const)('writes the %s dialect', (dialect, expectedText) => {
    const row = ['Café', { cents: -123450 }, null, 7];

    expect(formatCsvRows([row], { dialect, currencyExponent: 2 })).toBe(expectedText);
  });

  it.each([
    [0, '-1005\r\n'],
    [3, '-1.005\r\n'],
  ])('writes an amount with %d decimals', (currencyExponent, expectedText) => {
    expect(formatCsvRows([[{ cents: -1005 }]], { dialect: 'en', currencyExponent })).toBe(
      expectedText,
    );
  });

  it('writes a ratio as a percentage with one decimal', () => {
    expect(formatCsvRows([[{ ratio: -0.20649 }]], ENGLISH)).toBe('-20.6\r\n');
  });

  it('keeps quotes, delimiters and line breaks inside their cell', () => {
    expect(formatCsvRows([['a "b", c\nd']], ENGLISH)).toBe('"a ""b"", c\nd"\r\n');
  });

  it.each(['=1+1', '+33 6', '-5 off', '@SUM(A1)', '  =1+1', '\t1', '＝1+1'])(
    'keeps %j as text',
    (text) => {
      expect(formatCsvRows([[text]], ENGLISH)).toBe(`"'${text}"\r\n`);
    },
  );
});
