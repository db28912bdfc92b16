import { shiftMonth, toIsoMonth } from '../../src/domain/dates';
import { getBudgetPlan, saveBudgets } from '../../src/services/budget/budgets';
import { getToday, type Ledger } from '../../src/services/ledger/Ledger';
import type { HouseholdAccountIds } from '../../test/household/writeHousehold';

const BUDGETED_KEYS = [
  'groceries',
  'housing',
  'children',
  'leisure',
  'outings',
  'transport',
  'restaurants',
  'shopping',
  'health',
] as const;
const MARGIN = 1.1;
const ROUNDING_STEP_CENTS = 1000;

/** Budgets a little above the household's averages, in force for the last twelve months. */
export async function seedBudgets(ledger: Ledger, accountIds: HouseholdAccountIds): Promise<void> {
  const startMonth = shiftMonth(toIsoMonth(getToday(ledger)), -12);
  const { averages } = await getBudgetPlan(ledger, startMonth);
  const amounts = BUDGETED_KEYS.flatMap((key) => {
    const averageCents = averages.centsByAccountId.get(accountIds[key]);
    if (!averageCents) return [];
    const stepCount = Math.ceil((averageCents * MARGIN) / ROUNDING_STEP_CENTS);
    return { accountId: accountIds[key], amountCents: stepCount * ROUNDING_STEP_CENTS };
  });
  await saveBudgets(ledger, { startMonth, amounts });
}
