import { listAccounts } from '../../db/accounts/accounts';
import {
  endBudget,
  findSpendingRange,
  listBudgetChanges,
  listMonthlySpending,
  upsertBudgetChanges,
} from '../../db/budget/budgets';
import type { Db } from '../../db/Db';
import {
  calculateSpendingAverages,
  listReferenceMonths,
  proposeBudgets,
  type BudgetProposal,
  type SpendingAverages,
} from '../../domain/budget/budgetProposals';
import {
  buildBudgetReport,
  getBudgetRange,
  type BudgetChange,
  type BudgetPeriod,
  type BudgetReport,
} from '../../domain/budget/budgetReport';
import { indexById } from '../../domain/collections';
import { isIsoDate, listMonths, type IsoMonth } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { isValidAmount } from '../../domain/money';
import { assertDateUnlocked } from '../ledger/fiscalYears';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';

export interface BudgetInput {
  startMonth: IsoMonth;
  amounts: readonly { accountId: number; amountCents: number }[];
}

/** What the user needs to choose the amounts of a month. */
export interface BudgetPlan {
  /** Oldest first. */
  changes: BudgetChange[];
  averages: SpendingAverages;
  proposals: BudgetProposal[];
}

export async function getBudgetReport(
  ledger: Ledger,
  month: IsoMonth,
  period: BudgetPeriod,
): Promise<BudgetReport> {
  const range = getBudgetRange(month, period, ledger.fiscalYearStartMonth);
  const [accounts, changes, spending] = await Promise.all([
    listAccounts(ledger.db),
    listBudgetChanges(ledger.db),
    listMonthlySpending(ledger.db, listMonths(range)),
  ]);
  return buildBudgetReport({ accounts, changes, spending, range });
}

export async function getBudgetPlan(ledger: Ledger, month: IsoMonth): Promise<BudgetPlan> {
  const today = getToday(ledger);
  const [accounts, changes, history] = await Promise.all([
    listAccounts(ledger.db),
    listBudgetChanges(ledger.db),
    findSpendingRange(ledger.db, today),
  ]);
  const months = history ? listReferenceMonths(history, today) : [];
  const spending = await listMonthlySpending(ledger.db, months);
  const averages = calculateSpendingAverages(accounts, spending, months.length);
  const proposals = proposeBudgets(accounts, averages, changes, month, ledger.currency);
  return { changes, averages, proposals };
}

/** Each amount holds from `startMonth` until that account's next change, if it has one. */
export function saveBudgets(ledger: Ledger, { startMonth, amounts }: BudgetInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'saveBudget' }, async (db) => {
    await assertMonthEditable(db, startMonth);
    const accountsById = indexById(await listAccounts(db));
    for (const { accountId, amountCents } of amounts) {
      const account = accountsById.get(accountId);
      if (account?.type !== 'expense' || account.isArchived) {
        throw new AppError('budgetAccountInvalid', { accountId });
      }
      if (!isValidAmount(amountCents, 0)) {
        throw new AppError('budgetAmountInvalid', { amountCents });
      }
    }
    await upsertBudgetChanges(
      db,
      amounts.map((amount) => ({ ...amount, startMonth })),
    );
  });
}

/** Earlier months keep their amounts. */
export function removeBudget(
  ledger: Ledger,
  { accountId, startMonth }: { accountId: number; startMonth: IsoMonth },
): Promise<void> {
  return runLedgerCommand(ledger, { action: 'removeBudget' }, async (db) => {
    await assertMonthEditable(db, startMonth);
    await endBudget(db, accountId, startMonth);
  });
}

async function assertMonthEditable(db: Db, month: IsoMonth): Promise<void> {
  const startDate = `${month}-01`;
  if (!isIsoDate(startDate)) throw new AppError('dateInvalid', { value: month });
  await assertDateUnlocked(db, startDate);
}
