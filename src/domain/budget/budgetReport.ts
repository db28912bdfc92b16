import type { Account } from '../accounts';
import { buildAccountTree, listSubtreeIds, type AccountNode } from '../accountTree';
import { groupByKey } from '../collections';
import { getMonthRange, listMonths, type DateRange, type IsoMonth } from '../dates';
import { getFiscalYearId, getFiscalYearRange } from '../fiscalYears';
import { sumCents } from '../money';

export type BudgetPeriod = 'month' | 'yearToDate';

/** It holds from `startMonth` until the account's next change. A null amount ends the budget. */
export interface BudgetChange {
  accountId: number;
  startMonth: IsoMonth;
  amountCents: number | null;
}

/** An account's own lines in one month, net of refunds. */
export interface MonthlySpending {
  accountId: number;
  month: IsoMonth;
  spentCents: number;
}

export interface BudgetFigures {
  budgetCents: number;
  spentCents: number;
  /** Negative when overspent. */
  remainingCents: number;
}

/** An account with its descendants, over the months of the report in which it has a budget. */
export interface BudgetLine extends BudgetFigures {
  accountId: number;
  range: DateRange;
  /** The budgets of descendants, which are limits inside this one. */
  children: BudgetLine[];
}

/** An account's own lines, in the months that no budget covers. */
export interface UnbudgetedLine {
  accountId: number;
  spentCents: number;
  range: DateRange;
}

/** The figures count, in each month, only the budgets that have no other above them. */
export interface BudgetReport extends BudgetFigures {
  range: DateRange;
  /** The sum of the overruns, which underspent budgets do not offset. */
  overspentCents: number;
  lines: BudgetLine[];
  /** Largest first. */
  unbudgetedLines: UnbudgetedLine[];
  unbudgetedCents: number;
}

interface BudgetSource {
  accounts: readonly Account[];
  /** Oldest first. */
  changes: readonly BudgetChange[];
  spending: readonly MonthlySpending[];
  range: DateRange;
}

/** One budget in one month. */
interface MonthlyBudget extends MonthlySpending {
  budgetCents: number;
  coveredAccountIds: number[];
}

export function getBudgetRange(
  month: IsoMonth,
  period: BudgetPeriod,
  fiscalYearStartMonth: number,
): DateRange {
  const { startDate, endDate } = getMonthRange(month);
  if (period === 'month') return { startDate, endDate };
  const fiscalYearId = getFiscalYearId(startDate, fiscalYearStartMonth);
  return { ...getFiscalYearRange(fiscalYearId, fiscalYearStartMonth), endDate };
}

/** `changes` are oldest first. */
export function findBudgetCents(
  changes: readonly BudgetChange[],
  accountId: number,
  month: IsoMonth,
): number | null {
  const change = changes.findLast(
    (item) => item.accountId === accountId && item.startMonth <= month,
  );
  return change?.amountCents ?? null;
}

/** The share of the budget that is spent. Any spending exceeds a budget of zero. */
export function getSpentRatio({ budgetCents, spentCents }: BudgetFigures): number {
  return Math.max(spentCents, 0) / Math.max(budgetCents, 1);
}

/** `lines` and their descendants, the most used budget first. */
export function listLinesByUsage(lines: readonly BudgetLine[]): BudgetLine[] {
  return lines
    .flatMap((line) => [line, ...listLinesByUsage(line.children)])
    .sort((first, second) => getSpentRatio(second) - getSpentRatio(first));
}

export function buildBudgetReport(source: BudgetSource): BudgetReport {
  const { range, changes, spending } = source;
  const accounts = source.accounts.filter(({ type }) => type === 'expense');
  const spendingByMonth = groupByKey(spending, ({ month }) => month);
  const budgets: MonthlyBudget[] = [];
  const outerBudgets: MonthlyBudget[] = [];
  const uncoveredSpending: MonthlySpending[] = [];

  for (const month of listMonths(range)) {
    const monthSpending = spendingByMonth.get(month) ?? [];
    const monthBudgets = listMonthlyBudgets(accounts, changes, monthSpending, month);
    const countCoveringBudgets = (accountId: number): number =>
      monthBudgets.filter(({ coveredAccountIds }) => coveredAccountIds.includes(accountId)).length;
    budgets.push(...monthBudgets);
    outerBudgets.push(...monthBudgets.filter((item) => countCoveringBudgets(item.accountId) === 1));
    uncoveredSpending.push(
      ...monthSpending.filter((item) => countCoveringBudgets(item.accountId) === 0),
    );
  }

  const lines = buildLines(buildAccountTree(accounts), budgets);
  return {
    ...sumBudgets(outerBudgets),
    range,
    overspentCents: sumOverruns(lines),
    lines,
    unbudgetedLines: buildUnbudgetedLines(uncoveredSpending),
    unbudgetedCents: sumCents(uncoveredSpending, (item) => item.spentCents),
  };
}

function listMonthlyBudgets(
  accounts: readonly Account[],
  changes: readonly BudgetChange[],
  monthSpending: readonly MonthlySpending[],
  month: IsoMonth,
): MonthlyBudget[] {
  return accounts.flatMap(({ id: accountId }) => {
    const budgetCents = findBudgetCents(changes, accountId, month);
    if (budgetCents === null) return [];
    const coveredAccountIds = listSubtreeIds(accounts, accountId);
    const spentCents = sumSpending(monthSpending, coveredAccountIds);
    return { accountId, month, budgetCents, spentCents, coveredAccountIds };
  });
}

export function sumSpending(
  spending: readonly MonthlySpending[],
  accountIds: readonly number[],
): number {
  return sumCents(spending, (item) => (accountIds.includes(item.accountId) ? item.spentCents : 0));
}

function buildLines(
  nodes: readonly AccountNode<Account>[],
  budgets: readonly MonthlyBudget[],
): BudgetLine[] {
  return nodes.flatMap(({ account: { id }, children: childNodes }) => {
    const children = buildLines(childNodes, budgets);
    const ownBudgets = budgets.filter(({ accountId }) => accountId === id);
    if (ownBudgets.length === 0) return children;
    return {
      accountId: id,
      ...sumBudgets(ownBudgets),
      range: getMonthsRange(ownBudgets),
      children,
    };
  });
}

function buildUnbudgetedLines(spending: readonly MonthlySpending[]): UnbudgetedLine[] {
  return [...groupByKey(spending, ({ accountId }) => accountId)]
    .map(([accountId, items]) => ({
      accountId,
      spentCents: sumCents(items, (item) => item.spentCents),
      range: getMonthsRange(items),
    }))
    .filter(({ spentCents }) => spentCents !== 0)
    .sort((first, second) => second.spentCents - first.spentCents);
}

function sumBudgets(budgets: readonly MonthlyBudget[]): BudgetFigures {
  const budgetCents = sumCents(budgets, (item) => item.budgetCents);
  const spentCents = sumCents(budgets, (item) => item.spentCents);
  return { budgetCents, spentCents, remainingCents: budgetCents - spentCents };
}

/** A child's overrun is also spending of its parent, so only the larger of the two counts. */
function sumOverruns(lines: readonly BudgetLine[]): number {
  return sumCents(lines, (line) => Math.max(-line.remainingCents, sumOverruns(line.children)));
}

/** `items` are in month order, and there is at least one. */
function getMonthsRange(items: readonly MonthlySpending[]): DateRange {
  return {
    startDate: `${items[0]?.month}-01`,
    endDate: getMonthRange(items.at(-1)?.month ?? '').endDate,
  };
}
