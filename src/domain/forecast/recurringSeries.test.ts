import { toMovement } from './movements';
import { detectRecurringSeries } from './recurringSeries';

const ACCOUNT_ID = 1;

/** Rows are `[date, amountCents, description]`, for one account whose books end on `lastDate`. */
function detectSeries(lastDate, rows, dismissals = []) {
  const movements = [...rows].sort().map(([date, amountCents, description = 'ACME'], index) =>
    toMovement({
      entryId: index + 1,
      accountId: ACCOUNT_ID,
      date,
      amountCents,
      description,
      choiceKey: null,
      counterAccountId: null,
      isImported: 1,
      isLoanPayment: 0,
    }),
  );
  const observedDates = new Map([[ACCOUNT_ID, lastDate]]);
  return detectRecurringSeries(movements, { accountsById: new Map(), observedDates, dismissals });
}

/** One payment a month from January 2026. */
function listMonthlyRows(day, amountsCents, description = 'ACME') {
  return amountsCents.map((cents, index) => [`2026-0${index + 1}-${day}`, cents, description]);
}

it.each([
  ['weekly', '2026-05-15 2026-05-22 2026-05-29 2026-06-05 2026-06-12', '2026-06-19', -104_000],
  ['fortnightly', '2026-04-17 2026-05-01 2026-05-15 2026-05-29 2026-06-12', '2026-06-26', -52_000],
  ['monthly', '2026-04-08 2026-05-08 2026-06-08', '2026-07-08', -24_000],
  ['quarterly', '2025-10-20 2026-01-20 2026-04-20', '2026-07-20', -8_000],
  ['yearly', '2024-10-15 2025-10-15', '2026-10-15', -2_000],
])('detects a %s bill', (interval, dates, nextDate, yearlyCents) => {
  const rows = dates.split(' ').map((date) => [date, -2_000]);

  expect(detectSeries('2026-06-15', rows)).toMatchObject([{ interval, nextDate, yearlyCents }]);
});

it.each([
  ['irregular visits', '2026-01-03 2026-01-20 2026-03-09 2026-03-12 2026-05-30'],
  ['two monthly payments', '2026-05-08 2026-06-08'],
])('finds no series in %s', (_, dates) => {
  const rows = dates.split(' ').map((date) => [date, -2_000]);

  expect(detectSeries('2026-06-15', rows)).toEqual([]);
});

it('finds no series in two different purchases a year apart', () => {
  const rows = [
    ['2024-10-15', -2_000],
    ['2025-10-15', -7_500],
  ];

  expect(detectSeries('2026-06-15', rows)).toEqual([]);
});

it('expects a debit that weekends delay on the next Monday', () => {
  const dates = ['2026-02-05', '2026-03-05', '2026-04-06', '2026-05-05', '2026-06-05'];
  const rows = dates.map((date) => [date, -2_000]);

  expect(detectSeries('2026-06-15', rows)).toMatchObject([{ nextDate: '2026-07-06' }]);
});

it('expects a salary that weekends advance on the previous Friday', () => {
  const dates = ['2026-01-27', '2026-02-27', '2026-03-27', '2026-04-27', '2026-05-27'];
  const rows = ['2025-12-26', ...dates].map((date) => [date, 250_000]);

  expect(detectSeries('2026-06-15', rows)).toMatchObject([{ nextDate: '2026-06-26' }]);
});

it('takes the median of varying amounts', () => {
  const rows = listMonthlyRows('10', [-9_100, -12_400, -7_300, -8_800, -10_500]);

  expect(detectSeries('2026-05-15', rows)).toMatchObject([
    { amountCents: -9_100, priceRise: null },
  ]);
});

it('does not expect a bonus again', () => {
  const rows = listMonthlyRows('10', [250_000, 250_000, 250_000, 250_000, 500_000]);

  expect(detectSeries('2026-05-15', rows)).toMatchObject([{ amountCents: 250_000 }]);
});

it('ignores the month that a label names', () => {
  const rows = [
    ['2026-03-27', 250_000, 'VIR SALAIRE ACME MARS'],
    ['2026-04-27', 250_000, 'VIR SALAIRE ACME AVRIL'],
    ['2026-05-27', 250_000, 'VIR SALAIRE ACME MAI'],
  ];

  expect(detectSeries('2026-06-15', rows)).toMatchObject([
    { kind: 'income', name: 'Salaire Acme' },
  ]);
});

it('marks a price rise', () => {
  const rows = listMonthlyRows('10', [-1_349, -1_349, -1_349, -1_499, -1_499]);

  expect(detectSeries('2026-05-15', rows)).toMatchObject([
    { amountCents: -1_499, priceRise: { date: '2026-04-10', previousCents: -1_349 } },
  ]);
});

it.each([
  ['2026-06-10', 'active'],
  ['2026-06-14', 'late'],
  ['2026-06-21', 'stopped'],
])('with books up to %s, calls a bill due on 10 June %s', (lastDate, status) => {
  const rows = listMonthlyRows('10', [-999, -999, -999, -999, -999]);

  expect(detectSeries(lastDate, rows)).toMatchObject([{ status, nextDate: '2026-06-10' }]);
});

it('follows a bill to its new debit day', () => {
  const rows = [...listMonthlyRows('10', [-999, -999, -999, -999, -999]), ['2026-06-22', -999]];

  expect(detectSeries('2026-06-30', rows)).toMatchObject([{ nextDate: '2026-07-22' }]);
});

describe('with one merchant', () => {
  const musicRows = listMonthlyRows('10', [-1_099, -1_099, -1_099, -1_099]);
  const storageRows = listMonthlyRows('10', [-299, -299, -299, -299]);

  it('separates two subscriptions debited on the same day', () => {
    const seriesList = detectSeries('2026-04-15', [...musicRows, ...storageRows]);

    expect(seriesList.map(({ amountCents }) => amountCents)).toEqual([-1_099, -299]);
  });

  it('separates two subscriptions of the same price', () => {
    const rows = [...musicRows, ...listMonthlyRows('22', [-1_099, -1_099, -1_099, -1_099])];

    const nextDates = detectSeries('2026-04-30', rows).map(({ nextDate }) => nextDate);

    expect(nextDates).toEqual(['2026-05-10', '2026-05-22']);
  });

  it('finds a subscription among purchases, past a price rise', () => {
    const purchases = [
      ['2026-01-03', -4_210],
      ['2026-01-19', -2_875],
      ['2026-03-02', -15_900],
      ['2026-03-06', -3_399],
      ['2026-04-25', -6_150],
    ];

    const seriesList = detectSeries('2026-05-15', [
      ...musicRows,
      ['2026-05-10', -1_199],
      ...purchases,
    ]);

    expect(seriesList).toMatchObject([{ amountCents: -1_199, status: 'active' }]);
  });

  it('dismisses only the chosen subscription', () => {
    const dismissal = {
      id: 7,
      accountId: ACCOUNT_ID,
      payeeKey: 'out:acme',
      date: '2026-03-10',
      amountCents: -299,
    };

    const seriesList = detectSeries('2026-04-15', [...musicRows, ...storageRows], [dismissal]);

    expect(seriesList.map(({ dismissalId }) => dismissalId)).toEqual([null, 7]);
  });
});
