import fc from 'fast-check';
import {
  allocateProportionally,
  calculateChangeRatio,
  convertDigitsToCents,
  formatPlainAmount,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
} from './money';

describe('parseAmountCents', () => {
  it.each([
    ['42,50', 2, 4250],
    ['42.5', 2, 4250],
    ['42,', 2, 4200],
    [',5', 2, 50],
    ['1 008,44', 2, 100844],
    ['1,008.44', 2, 100844],
    ['1.008,44', 2, 100844],
    ['1,234,567', 2, 123456700],
    ['−19.99', 2, -1999],
    ['-0', 2, 0],
    ['1,500', 0, 1500],
    ['1,500', 3, 1500],
  ])('parses %j with exponent %i as %i', (text, exponent, expectedCents) => {
    expect(parseAmountCents(text, exponent)).toBe(expectedCents);
  });

  it.each([
    ['', 2],
    [',', 2],
    ['12a', 2],
    ['1e3', 2],
    ['12,345', 2],
    ['1.2.3', 2],
    ['12.5', 0],
    ['10000000000', 2],
  ])('rejects %j with exponent %i', (text, exponent) => {
    expect(parseAmountCents(text, exponent)).toBeNull();
  });

  it('reads back every amount that formatPlainAmount writes', () => {
    const centsArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom(0, 2, 3), (cents, exponent) => {
        expect(parseAmountCents(formatPlainAmount(cents, exponent, ','), exponent)).toBe(cents);
      }),
    );
  });
});

describe('convertDigitsToCents', () => {
  it.each([
    ['1', '005', 2, 101],
    ['1', '0049', 2, 100],
    ['0', '5', 0, 1],
  ])('rounds %s.%s with exponent %i to %i', (integer, fraction, exponent, expectedCents) => {
    expect(convertDigitsToCents(integer, fraction, exponent)).toBe(expectedCents);
  });
});

describe('calculateChangeRatio', () => {
  it.each([
    [150, 100, 0.5],
    [-50, -100, 0.5],
    [100, 0, null],
    [100, null, null],
  ])('compares %j with %j as %j', (currentCents, previousCents, expectedRatio) => {
    expect(calculateChangeRatio(currentCents, previousCents)).toBe(expectedRatio);
  });
});

describe('allocateProportionally', () => {
  it('gives the leftover to the largest remainders', () => {
    expect(allocateProportionally(100, [1, 1, 4])).toEqual([17, 17, 66]);
  });

  it('allocates nothing when every weight is zero', () => {
    expect(allocateProportionally(100, [0, 0])).toEqual([0, 0]);
  });
});
