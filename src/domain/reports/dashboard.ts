import type { DateRange, IsoMonth } from '../dates';
import { sumCents } from '../money';
import type { ReportPeriod } from './reportPeriod';
import type { ComparedAmount, ReportRow } from './reportRows';

const TOP_EXPENSE_COUNT = 5;

export interface MonthlyCashFlow {
  month: IsoMonth;
  inflowCents: number;
  /** Positive. */
  outflowCents: number;
}

interface MonthEndCash {
  month: IsoMonth;
  balanceCents: number;
}

export interface CashSummary {
  /** At the end of the year. */
  balanceCents: number;
  /** Inflow minus outflow over the year, so opening entries are not growth. */
  changeCents: number;
  /** From the first month of the books to the current month, or to a later one with entries. */
  monthEndBalances: MonthEndCash[];
}

export interface ExpenseBreakdown {
  /** The largest top-level expense accounts, sub-accounts included, largest first. */
  categories: { accountId: number; amountCents: number }[];
  other: { accountIds: number[]; amountCents: number } | null;
  /** The sum of the slices. It exceeds the expenses when a category is negative. */
  totalCents: number;
}

/** `income`, `expenses`, `surplus` and `topExpenses` cover `range`; the rest covers `yearRange`. */
export interface Dashboard extends ReportPeriod {
  yearRange: DateRange;
  income: ComparedAmount;
  expenses: ComparedAmount;
  surplus: ComparedAmount;
  topExpenses: ExpenseBreakdown;
  cash: CashSummary;
  /** The twelve months of the fiscal year, in order. */
  monthlyCashFlows: MonthlyCashFlow[];
  hasYearEntries: boolean;
  hasEntries: boolean;
}

export interface UnclassifiedSummary {
  entryCount: number;
  inflowCents: number;
  /** Positive. */
  outflowCents: number;
}

export function getNetFlowCents({ inflowCents, outflowCents }: MonthlyCashFlow): number {
  return inflowCents - outflowCents;
}

export function hasCashFlow({ inflowCents, outflowCents }: MonthlyCashFlow): boolean {
  return inflowCents > 0 || outflowCents > 0;
}

/** `expenseRows` are sorted largest first. A category that is not positive has no slice. */
export function buildExpenseBreakdown(expenseRows: readonly ReportRow[]): ExpenseBreakdown {
  const slices = expenseRows
    .filter((row) => row.amountCents > 0)
    .map(({ accountId, amountCents }) => ({ accountId, amountCents }));
  const otherSlices = slices.slice(TOP_EXPENSE_COUNT);
  const other = {
    accountIds: otherSlices.map((slice) => slice.accountId),
    amountCents: sumCents(otherSlices, (slice) => slice.amountCents),
  };
  return {
    categories: slices.slice(0, TOP_EXPENSE_COUNT),
    other: otherSlices.length > 0 ? other : null,
    totalCents: sumCents(slices, (slice) => slice.amountCents),
  };
}

/** `cashMovements` has the net change of every month in which a cash account has lines. */
export function buildCashSummary(
  cashMovements: readonly { month: IsoMonth; netCents: number }[],
  monthlyCashFlows: readonly MonthlyCashFlow[],
  currentMonth: IsoMonth,
): CashSummary {
  const monthEndBalances = monthlyCashFlows.map(({ month }) => ({
    month,
    balanceCents: sumCents(cashMovements, (item) => (item.month <= month ? item.netCents : 0)),
  }));
  const isActiveMonth = ({ month }: MonthEndCash): boolean =>
    cashMovements.some((item) => item.month <= month) &&
    (month <= currentMonth || cashMovements.some((item) => item.month >= month));
  return {
    balanceCents: monthEndBalances.at(-1)?.balanceCents ?? 0,
    changeCents: sumCents(monthlyCashFlows, getNetFlowCents),
    monthEndBalances: monthEndBalances.filter(isActiveMonth),
  };
}
