import { getAccountTotals } from '../../db/accounts/accountTotals';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import {
  listCashFlowTotals,
  listCashMovements,
  listYearMovements,
  sumSuspenseLines,
} from '../../db/reports/reportTotals';
import { listMonths, toIsoMonth, type DateRange } from '../../domain/dates';
import { buildFiscalYears, getFiscalYearRange } from '../../domain/fiscalYears';
import {
  buildCashSummary,
  buildExpenseBreakdown,
  type Dashboard,
  type MonthlyCashFlow,
  type UnclassifiedSummary,
} from '../../domain/reports/dashboard';
import { buildYearSummaries, type YearSummary } from '../../domain/reports/yearSummaries';
import { getToday, type Ledger } from '../ledger/Ledger';
import { getProfitAndLoss } from './reports';

export async function getDashboard(ledger: Ledger, fiscalYearId: number): Promise<Dashboard> {
  const yearRange = getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth);
  const [profitAndLoss, monthlyCashFlows, cashMovements, yearTotals, dates] = await Promise.all([
    getProfitAndLoss(ledger, fiscalYearId, 'elapsed'),
    getMonthlyCashFlows(ledger, fiscalYearId),
    listCashMovements(ledger.db),
    getAccountTotals(ledger.db, yearRange),
    getLedgerDates(ledger.db),
  ]);
  return {
    ...profitAndLoss,
    yearRange,
    topExpenses: buildExpenseBreakdown(profitAndLoss.expenses.rows),
    cash: buildCashSummary(cashMovements, monthlyCashFlows, toIsoMonth(getToday(ledger))),
    monthlyCashFlows,
    hasYearEntries: yearTotals.size > 0,
    hasEntries: dates.firstEntryDate !== null,
  };
}

/** The twelve months of the fiscal year, in order. */
export async function getMonthlyCashFlows(
  ledger: Ledger,
  fiscalYearId: number,
): Promise<MonthlyCashFlow[]> {
  const range = getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth);
  const totals = await listCashFlowTotals(ledger.db, range);
  return listMonths(range).map(
    (month) =>
      totals.find((total) => total.month === month) ?? { month, inflowCents: 0, outflowCents: 0 },
  );
}

/** From the year of the first entry to that of the last, oldest first. */
export async function getYearSummaries(ledger: Ledger): Promise<YearSummary[]> {
  const [{ firstEntryDate, lastEntryDate, lockedThroughDate }, movements] = await Promise.all([
    getLedgerDates(ledger.db),
    listYearMovements(ledger.db),
  ]);
  if (firstEntryDate === null || lastEntryDate === null) return [];
  const fiscalYears = buildFiscalYears(
    [firstEntryDate, lastEntryDate],
    ledger.fiscalYearStartMonth,
    lockedThroughDate,
  );
  return buildYearSummaries(fiscalYears, movements);
}

/** The entries that still have a line on the suspense account. A missing bound is open. */
export function getUnclassifiedSummary(
  ledger: Ledger,
  range: Partial<DateRange> = {},
): Promise<UnclassifiedSummary> {
  return sumSuspenseLines(ledger.db, range);
}
