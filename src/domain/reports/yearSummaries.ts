import type { FiscalYear } from '../fiscalYears';

export interface YearMovement {
  fiscalYearId: number;
  incomeCents: number;
  expenseCents: number;
  netWorthChangeCents: number;
}

export interface YearSummary {
  fiscalYear: FiscalYear;
  incomeCents: number;
  expenseCents: number;
  surplusCents: number;
  /** Surplus over income, as a ratio. Null when the income is not positive. */
  savingsRate: number | null;
  /** Assets minus liabilities at the end of the year. */
  netWorthCents: number;
}

/** `fiscalYears` are contiguous, oldest first, and start with the year of the first entry. */
export function buildYearSummaries(
  fiscalYears: readonly FiscalYear[],
  movements: readonly YearMovement[],
): YearSummary[] {
  const movementsByYearId = new Map(movements.map((movement) => [movement.fiscalYearId, movement]));
  let netWorthCents = 0;
  return fiscalYears.map((fiscalYear) => {
    const movement = movementsByYearId.get(fiscalYear.id);
    const { incomeCents = 0, expenseCents = 0, netWorthChangeCents = 0 } = movement ?? {};
    const surplusCents = incomeCents - expenseCents;
    const savingsRate = incomeCents > 0 ? surplusCents / incomeCents : null;
    netWorthCents += netWorthChangeCents;
    return { fiscalYear, incomeCents, expenseCents, surplusCents, savingsRate, netWorthCents };
  });
}
