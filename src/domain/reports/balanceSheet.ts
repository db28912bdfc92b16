import type { Account } from '../accounts';
import type { DateRange } from '../dates';
import { getNetCents } from '../entries';
import {
  buildReportSection,
  calculateSurplus,
  type ReportSection,
  type TotalsByAccountId,
} from './reportRows';

export interface BalanceSheet {
  /** The fiscal year. Balances are those of its last day. */
  range: DateRange;
  assets: ReportSection;
  liabilities: ReportSection;
  equityAccounts: ReportSection;
  /** Income minus expenses before the year. */
  retainedEarningsCents: number;
  /** The equity accounts and the retained earnings. */
  equityCents: number;
  surplusCents: number;
  /** Liabilities, equity and the year's surplus. */
  liabilitiesAndEquityCents: number;
  netWorthCents: number;
  /** Assets minus the other side: zero unless the books are damaged. */
  mismatchCents: number;
}

/** `closingTotals` cover every line up to the year's end, and `yearTotals` the year alone. */
export function buildBalanceSheet(
  accounts: readonly Account[],
  range: DateRange,
  closingTotals: TotalsByAccountId,
  yearTotals: TotalsByAccountId,
): BalanceSheet {
  const nonZeroTotals = new Map(
    [...closingTotals].filter(([, totals]) => getNetCents(totals) !== 0),
  );
  const assets = buildReportSection(accounts, 'asset', nonZeroTotals);
  const liabilities = buildReportSection(accounts, 'liability', nonZeroTotals);
  const equityAccounts = buildReportSection(accounts, 'equity', nonZeroTotals);
  const surplusCents = calculateSurplus(accounts, yearTotals);
  const retainedEarningsCents = calculateSurplus(accounts, closingTotals) - surplusCents;
  const equityCents = equityAccounts.amountCents + retainedEarningsCents;
  const liabilitiesAndEquityCents = liabilities.amountCents + equityCents + surplusCents;
  return {
    range,
    assets,
    liabilities,
    equityAccounts,
    retainedEarningsCents,
    equityCents,
    surplusCents,
    liabilitiesAndEquityCents,
    netWorthCents: assets.amountCents - liabilities.amountCents,
    mismatchCents: assets.amountCents - liabilitiesAndEquityCents,
  };
}
