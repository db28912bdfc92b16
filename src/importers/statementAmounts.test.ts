import { parseStatementAmount } from './statementAmounts';

describe('parseStatementAmount', () => {
  it.each([
    ['-42,8', -4280],
    ['+1830.00', 183000],
    ['−1\u202f249,90 €', -124990],
    ['1\u00a0020,00', 102000],
    ["-1'240.50", -124050],
    ['1’240.50', 124050],
    ['($1,482.16)', -148216],
    ['-£3.20', -320],
    ['£-3.20', -320],
    ['1.180,00-', -118000],
    ['1,234,567', 123456700],
    ['45.00 DR', -4500],
    ['45.00CR', 4500],
    ['EUR -12,50', -1250],
    ['Fr. 12.–', 1200],
    ['-.29', -29],
    ['8.94500', 895],
    ['0,00', 0],
  ])('reads %s as %d cents', (text, expectedCents) => {
    expect(parseStatementAmount(text, '.', 2)).toBe(expectedCents);
  });

  it.each([
    [',', 123],
    ['.', 123400],
  ] as const)(
    'reads 1,234 with the decimal separator %s as %d cents',
    (separator, expectedCents) => {
      expect(parseStatementAmount('1,234', separator, 2)).toBe(expectedCents);
    },
  );

  it.each([
    ['-1 250', 0, -1250],
    ['-12.5', 3, -12500],
    ['-12.345', 3, -12345],
  ])('reads %s with exponent %d as %d', (text, exponent, expectedCents) => {
    expect(parseStatementAmount(text, '.', exponent)).toBe(expectedCents);
  });

  it.each(['', 'N/A', '-', '12 34', '1,2,3', '12.03.2025', '1e5', 'CHECK 1043', '9'.repeat(14)])(
    'rejects "%s"',
    (text) => {
      expect(parseStatementAmount(text, '.', 2)).toBeNull();
    },
  );
});
