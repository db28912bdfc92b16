import type { Account } from '../accounts';
import { buildAccountTree, listSubtreeIds, type AccountNode } from '../accountTree';
import type { Currency } from '../currencies';
import {
  addDays,
  getMonthRange,
  listMonths,
  toIsoMonth,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import {
  findBudgetCents,
  sumSpending,
  type BudgetChange,
  type MonthlySpending,
} from './budgetReport';

export interface BudgetProposal {
  accountId: number;
  amountCents: number;
  currentCents: number | null;
}

export interface SpendingAverages {
  /** How many months the averages cover: 0 to 12. */
  monthCount: number;
  /** For each expense account with its descendants. */
  centsByAccountId: ReadonlyMap<number, number>;
}

const MAX_MONTH_COUNT = 12;
/** A month counts as whole when the history reaches this close to both of its ends. */
const MONTH_MARGIN_DAY_COUNT = 7;
const ROUNDING_UNIT_COUNT = 5;

/**
 * The last twelve past months that `history` covers. A partial first or last month would lower the
 * averages, so it counts only when there is no whole one.
 */
export function listReferenceMonths(history: DateRange, today: IsoDate): IsoMonth[] {
  const pastMonths = listMonths(history).filter((month) => month < toIsoMonth(today));
  const wholeMonths = pastMonths.filter((month) => {
    const { startDate, endDate } = getMonthRange(month);
    return (
      history.startDate < addDays(startDate, MONTH_MARGIN_DAY_COUNT) &&
      history.endDate > addDays(endDate, -MONTH_MARGIN_DAY_COUNT)
    );
  });
  return (wholeMonths.length > 0 ? wholeMonths : pastMonths).slice(-MAX_MONTH_COUNT);
}

export function calculateSpendingAverages(
  accounts: readonly Account[],
  spending: readonly MonthlySpending[],
  monthCount: number,
): SpendingAverages {
  const averages = accounts.flatMap(({ id }): [number, number][] => {
    const spentCents = sumSpending(spending, listSubtreeIds(accounts, id));
    return spentCents > 0 ? [[id, Math.round(spentCents / monthCount)]] : [];
  });
  return { monthCount, centsByAccountId: new Map(averages) };
}

/**
 * A rounded-up average for each top-level account. Where the user already budgets inside one, it
 * follows that level instead, so that no proposal is laid over an existing budget. Accounts
 * without a budget come first.
 */
export function proposeBudgets(
  accounts: readonly Account[],
  averages: SpendingAverages,
  changes: readonly BudgetChange[],
  month: IsoMonth,
  currency: Currency,
): BudgetProposal[] {
  const stepCents = ROUNDING_UNIT_COUNT * 10 ** currency.exponent;
  const hasBudget = (id: number): boolean => findBudgetCents(changes, id, month) !== null;

  function proposeForNode({ account, children }: AccountNode<Account>): BudgetProposal[] {
    const currentCents = findBudgetCents(changes, account.id, month);
    if (currentCents === null && listSubtreeIds(accounts, account.id).some(hasBudget)) {
      return children.flatMap(proposeForNode);
    }
    const averageCents = averages.centsByAccountId.get(account.id) ?? 0;
    const amountCents = Math.ceil(averageCents / stepCents) * stepCents;
    const isUseful = amountCents > 0 && amountCents !== currentCents && !account.isArchived;
    return isUseful ? [{ accountId: account.id, amountCents, currentCents }] : [];
  }

  return buildAccountTree(accounts)
    .flatMap(proposeForNode)
    .sort(
      (first, second) =>
        Number(hasBudget(first.accountId)) - Number(hasBudget(second.accountId)) ||
        second.amountCents - first.amountCents,
    );
}
