import { listAccounts } from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { addDays, type DateRange } from '../../domain/dates';
import { getFiscalYearRange } from '../../domain/fiscalYears';
import { buildBalanceSheet, type BalanceSheet } from '../../domain/reports/balanceSheet';
import { buildProfitAndLoss, type ProfitAndLoss } from '../../domain/reports/profitAndLoss';
import {
  getReportPeriod,
  type PeriodBasis,
  type ReportYear,
} from '../../domain/reports/reportPeriod';
import {
  buildTrialBalance,
  type TrialBalance,
  type TrialBalanceYear,
} from '../../domain/reports/trialBalance';
import { getToday, type Ledger } from '../ledger/Ledger';

export async function getBalanceSheet(ledger: Ledger, fiscalYearId: number): Promise<BalanceSheet> {
  const range = getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth);

  const [accounts, closingTotals, yearTotals] = await Promise.all([
    listAccounts(ledger.db),
    getAccountTotals(ledger.db, { endDate: range.endDate }),
    getAccountTotals(ledger.db, range),
  ]);
  return buildBalanceSheet(accounts, range, closingTotals, yearTotals);
}

export async function getProfitAndLoss(
  ledger: Ledger,
  fiscalYearId: number,
  basis: PeriodBasis = 'fullYear',
): Promise<ProfitAndLoss> {
  const period = getReportPeriod(await getReportYear(ledger, fiscalYearId), basis);
  const [accounts, totals, priorTotals] = await Promise.all([
    listAccounts(ledger.db),
    getAccountTotals(ledger.db, period.range),
    period.priorRange && getAccountTotals(ledger.db, period.priorRange),
  ]);
  return buildProfitAndLoss(accounts, period, totals, priorTotals);
}

export async function getTrialBalance(ledger: Ledger, fiscalYearId: number): Promise<TrialBalance> {
  const { yearRange, priorYearRange } = await getReportYear(ledger, fiscalYearId);
  const [accounts, year, priorYear] = await Promise.all([
    listAccounts(ledger.db),
    getTrialBalanceYear(ledger, yearRange),
    priorYearRange && getTrialBalanceYear(ledger, priorYearRange),
  ]);
  return buildTrialBalance(accounts, year, priorYear);
}

async function getReportYear(ledger: Ledger, fiscalYearId: number): Promise<ReportYear> {
  const { firstEntryDate } = await getLedgerDates(ledger.db);
  const yearRange = getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth);
  const hasPriorYear = firstEntryDate !== null && firstEntryDate < yearRange.startDate;
  const priorYearRange = hasPriorYear
    ? getFiscalYearRange(fiscalYearId - 1, ledger.fiscalYearStartMonth)
    : null;
  return { yearRange, priorYearRange, today: getToday(ledger) };
}

async function getTrialBalanceYear(ledger: Ledger, range: DateRange): Promise<TrialBalanceYear> {
  const [openingTotals, yearTotals] = await Promise.all([
    getAccountTotals(ledger.db, { endDate: addDays(range.startDate, -1) }),
    getAccountTotals(ledger.db, range),
  ]);
  return { range, openingTotals, yearTotals };
}
