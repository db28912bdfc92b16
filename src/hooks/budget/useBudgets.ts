import type { BudgetPeriod, BudgetReport } from '../../domain/budget/budgetReport';
import type { IsoMonth } from '../../domain/dates';
import {
  getBudgetPlan,
  getBudgetReport,
  removeBudget,
  saveBudgets,
  type BudgetInput,
  type BudgetPlan,
} from '../../services/budget/budgets';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

export type { BudgetPlan };

export function useBudgetReport(month: IsoMonth, period: BudgetPeriod): LedgerQuery<BudgetReport> {
  return useLedgerQuery(['budgetReport', month, period], (ledger) =>
    getBudgetReport(ledger, month, period),
  );
}

export function useBudgetPlan(month: IsoMonth): LedgerQuery<BudgetPlan> {
  return useLedgerQuery(['budgetPlan', month], (ledger) => getBudgetPlan(ledger, month));
}

export function useSaveBudgets(): Action<BudgetInput, void> {
  return useLedgerMutation(saveBudgets, SUBMIT_OPTIONS);
}

export function useRemoveBudget(): Action<{ accountId: number; startMonth: IsoMonth }, void> {
  return useLedgerMutation(removeBudget);
}
