import type { Account } from '../accounts';
import type { ReportPeriod } from './reportPeriod';
import {
  buildReportSection,
  calculateSurplus,
  type ComparedAmount,
  type ReportSection,
  type TotalsByAccountId,
} from './reportRows';

export interface ProfitAndLoss extends ReportPeriod {
  income: ReportSection;
  expenses: ReportSection;
  surplus: ComparedAmount;
}

export function buildProfitAndLoss(
  accounts: readonly Account[],
  period: ReportPeriod,
  totals: TotalsByAccountId,
  priorTotals: TotalsByAccountId | null,
): ProfitAndLoss {
  return {
    ...period,
    income: buildReportSection(accounts, 'income', totals, priorTotals),
    expenses: buildReportSection(accounts, 'expense', totals, priorTotals),
    surplus: {
      amountCents: calculateSurplus(accounts, totals),
      priorCents: priorTotals && calculateSurplus(accounts, priorTotals),
    },
  };
}
