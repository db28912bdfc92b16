import { getCurrency } from '../domain/currencies';
import { createAmountFormatters } from './formatAmounts';

it.each([
  ['en', 'EUR', 100844, {}, '€1,008.44'],
  ['fr', 'EUR', 100844, {}, '1\u202f008,44\u00a0€'],
  ['en', 'EUR', -5, {}, '−€0.05'],
  ['en', 'EUR', 4250, { sign: 'always' }, '+€42.50'],
  ['en', 'EUR', -4250, { isRounded: true }, '−€43'],
  ['en', 'EUR', -49, { isRounded: true }, '€0'],
  ['en', 'JPY', 1500, {}, '¥1,500'],
  ['en', 'TND', 1500, {}, 'TND\u00a01.500'],
])('formats in %s %s %i with %j as %j', (language, code, cents, options, expectedText) => {
  const { formatAmount } = createAmountFormatters(language, getCurrency(code), false);
  expect(formatAmount(cents, options)).toBe(expectedText);
});

it.each([
  ['en', 800_000, '€8k'],
  ['fr', -125_000_000, '−1,3\u00a0M€'],
  ['en', 50_000, '€500'],
])('formats in %s %i compactly as %j', (language, cents, expectedText) => {
  const { formatCompactAmount } = createAmountFormatters(language, getCurrency('EUR'), false);
  expect(formatCompactAmount(cents)).toBe(expectedText);
});

it('masks the digits and the sign when amounts are hidden', () => {
  const { formatAmount } = createAmountFormatters('en', getCurrency('EUR'), true);
  expect(formatAmount(-4250)).toBe('€••••');
});

it('formats a French percentage with a comma and a narrow space', () => {
  const { formatPercent } = createAmountFormatters('fr', getCurrency('EUR'), false);
  expect(formatPercent(0.1112, { sign: 'always' })).toBe('+11,1\u202f%');
});
