import { buildLoanProjection } from './loanProjection';
import { parseRatePct, parseTermMonths, type Loan } from './loans';
import { buildLoanStatus } from './loanStatus';
import { simulateRevision } from './revisionOutcomes';
import { listScheduleLines, listScheduleYears, selectNearbyLines } from './scheduleViews';

const TODAY = '2026-06-15';

/** 100.00 on the 10th of each month, from February 2026 to January 2028. */
const LOAN: Loan = {
  id: 1,
  name: 'Sofa',
  principalCents: 2_400_00,
  annualRatePct: 0,
  termMonths: 24,
  startDate: '2026-01-10',
  insuranceCents: 0,
  accountId: 1,
  payingAccountId: 2,
  addedOn: TODAY,
  revisions: [],
  payments: [],
  bookBalanceCents: 1_900_00,
  isLocked: false,
};

function listLines(changes: Partial<Loan> = {}) {
  return listScheduleLines(buildLoanStatus({ ...LOAN, ...changes }, TODAY));
}

describe('typed terms', () => {
  it.each([
    ['1,35', 1.35],
    [' 4.2 %', 4.2],
    ['0', 0],
    ['100', 100],
    ['100.01', null],
    ['-1', null],
    ['1e1', null],
    ['', null],
  ])('reads the rate %j as %p', (text, expected) => {
    expect(parseRatePct(text)).toBe(expected);
  });

  it.each([
    ['1', 1],
    ['600', 600],
    ['0', null],
    ['601', null],
    ['12.5', null],
  ])('reads the term %j as %p', (text, expected) => {
    expect(parseTermMonths(text)).toBe(expected);
  });
});

describe('schedule views', () => {
  it('centres the nearby lines on the next instalment', () => {
    const states = selectNearbyLines(listLines({ addedOn: '2026-06-01' })).map(
      ({ state }) => state,
    );

    expect(states).toEqual(['paid', 'paid', 'overdue', 'next', 'due', 'due', 'due']);
  });

  it('lists an early repayment after the instalment of its day', () => {
    const repayment = { kind: 'earlyRepayment', effect: 'shorterTerm', entryId: null } as const;

    const lines = listLines({
      revisions: [{ ...repayment, id: 1, date: '2026-02-10', amountCents: 500_00 }],
    });

    expect(lines.slice(0, 3).map((line) => line.remainingCents)).toEqual([
      2_300_00, 1_800_00, 1_700_00,
    ]);
  });

  it('totals the schedule by fiscal year', () => {
    expect(listScheduleYears(listLines(), 9)).toMatchObject([
      { label: '2025–2026', state: 'running', paymentCents: 700_00, remainingCents: 1_700_00 },
      { label: '2026–2027', state: 'due', paymentCents: 1_200_00, remainingCents: 500_00 },
      { label: '2027–2028', state: 'due', paymentCents: 500_00, remainingCents: 0 },
    ]);
  });
});

describe('simulateRevision', () => {
  it.each([
    ['shorterTerm', { paymentCents: 340_02, savedInterestCents: 13_42, savedMonthCount: 1 }],
    ['lowerPayment', { paymentCents: 170_01, savedInterestCents: 10_04, savedMonthCount: 0 }],
  ] as const)('compares %s with the current schedule', (effect, expectedOutcome) => {
    const terms = { principalCents: 1_000_00, annualRatePct: 12, termMonths: 3, startDate: TODAY };
    const repayment = { kind: 'earlyRepayment', date: TODAY, amountCents: 500_00, effect } as const;

    expect(simulateRevision(terms, repayment)).toMatchObject(expectedOutcome);
  });
});

describe('buildLoanProjection', () => {
  it('adds up the loans and marks the one that ends first', () => {
    const shortLoan = { ...LOAN, name: 'Bike', termMonths: 12, bookBalanceCents: 1_400_00 };
    const statuses = [LOAN, shortLoan].map((loan) => buildLoanStatus(loan, TODAY));

    const projection = buildLoanProjection(statuses, TODAY);

    expect(projection?.points.at(0)).toEqual({ date: TODAY, remainingCents: 3_300_00 });
    expect(projection?.points.at(-1)).toEqual({ date: '2028-01-10', remainingCents: 0 });
    expect(projection?.loanEnds).toEqual([
      { loanName: 'Bike', date: '2027-01-10', remainingCents: 1_200_00 },
    ]);
  });

  it('is null once every loan is repaid', () => {
    const status = buildLoanStatus({ ...LOAN, termMonths: 2, bookBalanceCents: 0 }, TODAY);

    expect(buildLoanProjection([status], TODAY)).toBeNull();
  });
});
