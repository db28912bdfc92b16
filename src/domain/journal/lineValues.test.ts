import { findBalancingChange, parseLines } from './lineValues';

const debit = (amount: string, accountId: number | null = 1) => ({
  accountId,
  debit: amount,
  credit: '',
});
const credit = (amount: string, accountId: number | null = 2) => ({
  accountId,
  debit: '',
  credit: amount,
});

describe('findBalancingChange', () => {
  it('is null for equal sides in any notation', () => {
    expect(findBalancingChange([debit('1 000,5'), credit('1000.50')], 2)).toBeNull();
  });

  it.each([
    ['fills a line without an amount', [debit('60'), credit('100'), debit('')], 2, 'debit', 4000],
    ['raises the lower of two lines', [debit('100'), credit('90')], 1, 'credit', 10000],
    [
      'raises the last line of the lower side',
      [debit('60'), debit('30'), credit('100')],
      1,
      'debit',
      4000,
    ],
    ['keeps the payment of a split', [debit('100'), credit('100'), debit('30')], 0, 'debit', 7000],
    [
      'never reduces a line to zero',
      [debit('10'), credit('100'), debit('100')],
      1,
      'credit',
      11000,
    ],
    ['adds a line when one side has none', [debit('60'), debit('40')], 2, 'credit', 10000],
  ])('%s', (_, lines, lineIndex, side, amountCents) => {
    expect(findBalancingChange(lines, 2)).toMatchObject({ lineIndex, side, amountCents });
  });
});

describe('parseLines', () => {
  it('leaves out a blank line', () => {
    expect(parseLines([debit('12,5'), debit('', null), credit('12.50')], 2)).toEqual([
      { accountId: 1, debitCents: 1250, creditCents: 0 },
      { accountId: 2, debitCents: 0, creditCents: 1250 },
    ]);
  });
});
