import { groupByKey } from '../../src/domain/collections';
import { countDaysBetween } from '../../src/domain/dates';
import { generateHousehold } from './generateHousehold';

const options = { seed: 1, endDate: '2026-12-31', yearCount: 5 };

describe('generateHousehold', () => {
  it('returns the same household for the same seed', () => {
    expect(generateHousehold(options)).toEqual(generateHousehold(options));
  });

  it('returns other series for another seed', () => {
    expect(generateHousehold({ ...options, seed: 2 }).series).not.toEqual(
      generateHousehold(options).series,
    );
  });

  it.each([2_000, 20_000])('returns exactly %d transactions', (entryCount) => {
    const { transactions } = generateHousehold({ ...options, yearCount: 10, entryCount });

    expect(transactions).toHaveLength(entryCount);
  });

  it('gives each transfer two opposite sides at most two days apart', () => {
    const sides = generateHousehold(options).transactions.filter((side) => side.transferId);

    for (const [first, second] of groupByKey(sides, (side) => side.transferId).values()) {
      expect(first.amountCents + second.amountCents).toBe(0);
      expect(countDaysBetween(first.date, second.date)).toBeLessThanOrEqual(2);
    }
  });

  it.each([1, 2, 3])('ends no day with checking overdrawn for seed %d', (seed) => {
    const { transactions, openingBalancesCents } = generateHousehold({ ...options, seed });
    const checkingTransactions = transactions.filter((row) => row.accountKey === 'checking');

    let balanceCents = openingBalancesCents.checking;
    for (const rows of groupByKey(checkingTransactions, (row) => row.date).values()) {
      balanceCents += rows.reduce((sum, row) => sum + row.amountCents, 0);
      expect(balanceCents).toBeGreaterThan(0);
    }
  });

  it('charges no rent to a household with external payments', () => {
    const externalPayments = [{ date: '2026-01-05', amountCents: -100_844 }];
    const { series } = generateHousehold({ ...options, externalPayments });

    expect(series.filter((item) => item.categoryKey === 'rent')).toMatchObject([
      { interval: 'quarterly' },
    ]);
  });
});
