import { useFiscalYears } from '../../contexts/LedgerContext';
import type { DateRange } from '../../domain/dates';
import type { BalanceSheet } from '../../domain/reports/balanceSheet';
import type { UnclassifiedSummary } from '../../domain/reports/dashboard';
import type { ProfitAndLoss } from '../../domain/reports/profitAndLoss';
import type { PeriodBasis } from '../../domain/reports/reportPeriod';
import type { TrialBalance } from '../../domain/reports/trialBalance';
import { getUnclassifiedSummary } from '../../services/reports/dashboard';
import { getBalanceSheet, getProfitAndLoss, getTrialBalance } from '../../services/reports/reports';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';

export function useBalanceSheet(): LedgerQuery<BalanceSheet> {
  const { id } = useFiscalYears().selectedYear;
  return useLedgerQuery(['balanceSheet', id], (ledger) => getBalanceSheet(ledger, id));
}

export function useProfitAndLoss(basis: PeriodBasis): LedgerQuery<ProfitAndLoss> {
  const { id } = useFiscalYears().selectedYear;
  return useLedgerQuery(['profitAndLoss', id, basis], (ledger) =>
    getProfitAndLoss(ledger, id, basis),
  );
}

export function useTrialBalance(): LedgerQuery<TrialBalance> {
  const { id } = useFiscalYears().selectedYear;
  return useLedgerQuery(['trialBalance', id], (ledger) => getTrialBalance(ledger, id));
}

export function useUnclassifiedSummary(
  range: Partial<DateRange> = {},
): LedgerQuery<UnclassifiedSummary> {
  return useLedgerQuery(['unclassifiedSummary', range.startDate, range.endDate], (ledger) =>
    getUnclassifiedSummary(ledger, range),
  );
}
