import { findBalancingChange, parseLines } from './lineValues';

const buildDebit = (amount: string, accountId: number | null = 1) => ({
  accountId,
  debit: amount,
  credit: '',
});
const buildCredit = (amount: string, accountId: number | null = 2) => ({
  accountId,
  debit: '',
  credit: amount,
});

describe('findBalancingChange', () => {
  it('is null for equal sides in any notation', () => {
    expect(findBalancingChange([buildDebit('1 000,5'), buildCredit('1000.50')], 2)).toBeNull();
  });

  it.each([
    [
      'fills a line without an amount',
      [buildDebit('60'), buildCredit('100'), buildDebit('')],
      2,
      'debit',
      4000,
    ],
    ['raises the lower of two lines', [buildDebit('100'), buildCredit('90')], 1, 'credit', 10000],
    [
      'raises the last line of the lower side',
      [buildDebit('60'), buildDebit('30'), buildCredit('100')],
      1,
      'debit',
      4000,
    ],
    [
      'keeps the payment of a split',
      [buildDebit('100'), buildCredit('100'), buildDebit('30')],
      0,
      'debit',
      7000,
    ],
    [
      'never reduces a line to zero',
      [buildDebit('10'), buildCredit('100'), buildDebit('100')],
      1,
      'credit',
      11000,
    ],
    [
      'adds a line when one side has none',
      [buildDebit('60'), buildDebit('40')],
      2,
      'credit',
      10000,
    ],
  ])('%s', (_, lines, lineIndex, side, amountCents) => {
    expect(findBalancingChange(lines, 2)).toMatchObject({ lineIndex, side, amountCents });
  });
});

describe('parseLines', () => {
  it('leaves out a blank line', () => {
    expect(parseLines([buildDebit('12,5'), buildDebit('', null), buildCredit('12.50')], 2)).toEqual(
      [
        { accountId: 1, debitCents: 1250, creditCents: 0 },
        { accountId: 2, debitCents: 0, creditCents: 1250 },
      ],
    );
  });
});
