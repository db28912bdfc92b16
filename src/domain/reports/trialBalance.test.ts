import { sortTrialBalanceRows } from './trialBalance';

function createRow(name: string, currentDebitCents: number, priorDebitCents: number) {
  const createAmounts = (debitCents: number) => ({
    debitCents,
    creditCents: 1000 - debitCents,
    balanceCents: 2 * debitCents - 1000,
  });
  return {
    accountId: 1,
    name,
    current: createAmounts(currentDebitCents),
    prior: createAmounts(priorDebitCents),
  };
}

const ROWS = [
  createRow('Loyer', 200, 900),
  createRow('Énergie', 900, 30),
  createRow('eau', 30, 200),
];

describe('sortTrialBalanceRows', () => {
  it.each([
    ['code', 'current', true, ['eau', 'Énergie', 'Loyer']],
    ['name', 'current', false, ['eau', 'Énergie', 'Loyer']],
    ['debitCents', 'current', true, ['Énergie', 'Loyer', 'eau']],
    ['debitCents', 'prior', true, ['Loyer', 'eau', 'Énergie']],
    ['creditCents', 'current', true, ['eau', 'Loyer', 'Énergie']],
    ['balanceCents', 'prior', false, ['Énergie', 'eau', 'Loyer']],
  ] as const)('sorts by %s of the %s year', (column, year, isDescending, expectedNames) => {
    const rows = sortTrialBalanceRows(ROWS, { column, year, isDescending });

    expect(rows.map((row) => row.name)).toEqual(expectedNames);
  });
});
