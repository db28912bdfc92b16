import fc from 'fast-check';
import { buildLoanSchedule, type ScheduleRevision } from './loanSchedule';
import { sumCents } from '../money';

const MORTGAGE = {
  principalCents: 200_000_00,
  annualRatePct: 1.5,
  termMonths: 240,
  startDate: '2020-06-05',
};
const INTEREST_FREE_LOAN = {
  principalCents: 10_000_00,
  annualRatePct: 0,
  termMonths: 10,
  startDate: '2026-01-15',
};

describe('buildLoanSchedule', () => {
  it('repays 10,000.00 at 0% with ten payments of 1,000.00', () => {
    const rows = buildLoanSchedule(INTEREST_FREE_LOAN);

    expect(rows.map((row) => row.paymentCents)).toEqual(Array(10).fill(1_000_00));
  });

  it.each([
    [1, { dueDate: '2020-07-05', paymentCents: 965_09, interestCents: 250_00 }],
    [36, { remainingCents: 173_685_55 }],
    [73, { principalCents: 782_39, interestCents: 182_70 }],
    [240, { paymentCents: 965_28, remainingCents: 0 }],
  ])('calculates period %i of 200,000.00 at 1.5%% over 240 months', (period, expectedRow) => {
    expect(buildLoanSchedule(MORTGAGE)[period - 1]).toMatchObject({ period, ...expectedRow });
  });

  it('keeps the start day, clamped to the end of the month', () => {
    const rows = buildLoanSchedule({ ...MORTGAGE, termMonths: 2, startDate: '2026-01-31' });

    expect(rows.map((row) => row.dueDate)).toEqual(['2026-02-28', '2026-03-31']);
  });

  it.each([
    [60_00, 4.1, 21],
    [60_00, 2.3, 12],
    [1_000_00, 0.57, 48],
  ])('rounds half a cent of interest up: %i cents at %f%%', (principalCents, rate, expected) => {
    const [row] = buildLoanSchedule({ ...MORTGAGE, principalCents, annualRatePct: rate });

    expect(row?.interestCents).toBe(expected);
  });

  it('ends early when the rounded payment repays the principal before the term', () => {
    const terms = { ...INTEREST_FREE_LOAN, principalCents: 1_000_00, termMonths: 600 };

    expect(buildLoanSchedule(terms).at(-1)).toMatchObject({
      period: 599,
      paymentCents: 1_34,
      remainingCents: 0,
    });
  });

  it('repays exactly the principal, with no negative amount, for any terms', () => {
    const anyTerms = fc.record({
      principalCents: fc.integer({ min: 1, max: 999_999_999_999 }),
      annualRatePct: fc.integer({ min: 0, max: 100_000 }).map((value) => value / 1000),
      termMonths: fc.integer({ min: 1, max: 600 }),
      startDate: fc.constant('2026-01-31'),
    });
    const example = { ...INTEREST_FREE_LOAN, principalCents: 1_000_00, termMonths: 600 };

    fc.assert(
      fc.property(anyTerms, (terms) => {
        const rows = buildLoanSchedule(terms);
        const amounts = rows.flatMap((row) => [
          row.interestCents,
          row.principalCents,
          row.remainingCents,
        ]);
        expect(sumCents(rows, (row) => row.principalCents)).toBe(terms.principalCents);
        expect(rows.at(-1)?.remainingCents).toBe(0);
        expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 6, numRuns: 300, examples: [[example as never]] },
    );
  });
});

describe('buildLoanSchedule with revisions', () => {
  const repayment = { kind: 'earlyRepayment', date: '2026-03-15', amountCents: 4_000_00 } as const;

  it.each<[string, ScheduleRevision[], number[]]>([
    ['a shorter term', [{ ...repayment, effect: 'shorterTerm' }], Array(4).fill(1_000_00)],
    ['a lower payment', [{ ...repayment, effect: 'lowerPayment' }], Array(8).fill(500_00)],
    ['a full repayment', [{ ...repayment, amountCents: 8_000_00, effect: 'lowerPayment' }], []],
    [
      'a lower payment over an already shortened term',
      [
        { ...repayment, effect: 'shorterTerm' },
        { ...repayment, amountCents: 2_000_00, effect: 'lowerPayment' },
      ],
      Array(4).fill(500_00),
    ],
  ])('changes only later payments for %s', (_, revisions, expectedLaterPayments) => {
    const rows = buildLoanSchedule({ ...INTEREST_FREE_LOAN, revisions });

    expect(rows.map((row) => row.paymentCents)).toEqual([
      1_000_00,
      1_000_00,
      ...expectedLaterPayments,
    ]);
  });

  it('recalculates the payment over the remaining term after a rate change', () => {
    const rows = buildLoanSchedule({
      ...MORTGAGE,
      revisions: [{ kind: 'rateChange', date: '2023-06-05', annualRatePct: 3 }],
    });

    expect(rows[35]).toMatchObject({ paymentCents: 965_09, remainingCents: 173_685_55 });
    expect(rows[36]).toMatchObject({ paymentCents: 1_087_92, interestCents: 434_21 });
    expect(rows).toHaveLength(240);
  });
});
