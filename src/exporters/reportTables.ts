import type { AccountType } from '../domain/accounts';
import type { BalanceSheet } from '../domain/reports/balanceSheet';
import type { UnclassifiedSummary } from '../domain/reports/dashboard';
import type { ProfitAndLoss } from '../domain/reports/profitAndLoss';
import {
  calculateChange,
  type ComparedAmount,
  type ReportRow,
  type ReportSection,
} from '../domain/reports/reportRows';
import type { TrialBalance, TrialBalanceYears } from '../domain/reports/trialBalance';
import { toAmountCell, type CsvCell } from './csv';
import { getExportedAccount, type ExportContext } from './ExportContext';

export interface ReportContext extends ExportContext {
  yearLabel: string;
  priorYearLabel: string;
}

interface LabelledAmount extends ComparedAmount {
  /** Section, code and account. */
  labelCells: CsvCell[];
}

export function buildBalanceSheetTable(context: ReportContext, report: BalanceSheet): CsvCell[][] {
  const { labels, currency } = context;
  const listAccountAmounts = (type: AccountType, section: ReportSection): LabelledAmount[] =>
    flattenRows(context, labels[type], section.rows);
  const labelAmount = (section: string, name: string, amountCents: number): LabelledAmount => ({
    labelCells: [section, null, name],
    amountCents,
    priorCents: null,
  });
  const amounts = [
    ...listAccountAmounts('asset', report.assets),
    labelAmount(labels.asset, labels.total, report.assets.amountCents),
    ...listAccountAmounts('liability', report.liabilities),
    labelAmount(labels.liability, labels.total, report.liabilities.amountCents),
    ...listAccountAmounts('equity', report.equityAccounts),
    labelAmount(labels.equity, labels.retainedEarnings, report.retainedEarningsCents),
    labelAmount(labels.equity, labels.total, report.equityCents),
    labelAmount(labels.surplus, labels.total, report.surplusCents),
    labelAmount(labels.liabilitiesAndEquity, labels.total, report.liabilitiesAndEquityCents),
    labelAmount(labels.netWorth, labels.total, report.netWorthCents),
  ];
  return [
    [labels.section, labels.code, labels.account, `${report.range.endDate} (${currency.code})`],
    ...amounts.map(({ labelCells, amountCents }) => [...labelCells, toAmountCell(amountCents)]),
  ];
}

export function buildProfitAndLossTable(
  context: ReportContext,
  report: ProfitAndLoss,
): CsvCell[][] {
  const { labels, currency, yearLabel, priorYearLabel } = context;
  const amounts: LabelledAmount[] = [
    ...flattenRows(context, labels.income, report.income.rows),
    { ...report.income, labelCells: [labels.income, null, labels.total] },
    ...flattenRows(context, labels.expense, report.expenses.rows),
    { ...report.expenses, labelCells: [labels.expense, null, labels.total] },
    { ...report.surplus, labelCells: [labels.surplus, null, labels.total] },
  ];
  const amountTitles = [yearLabel, priorYearLabel, labels.change].map(
    (title) => `${title} (${currency.code})`,
  );
  return [
    [labels.section, labels.code, labels.account, ...amountTitles, labels.changePercent],
    ...amounts.map((amount) => {
      const { changeCents, changeRatio } = calculateChange(amount);
      return [
        ...amount.labelCells,
        ...[amount.amountCents, amount.priorCents, changeCents].map(toAmountCell),
        changeRatio === null ? null : { ratio: changeRatio },
      ];
    }),
  ];
}

export function buildTrialBalanceTable(context: ReportContext, report: TrialBalance): CsvCell[][] {
  const { labels, currency, yearLabel, priorYearLabel } = context;
  const buildAmountCells = ({ current, prior }: TrialBalanceYears): CsvCell[] =>
    [current, prior].flatMap((amounts) =>
      [amounts?.debitCents, amounts?.creditCents, amounts?.balanceCents].map(toAmountCell),
    );
  const buildLabelCells = (accountId: number | null): CsvCell[] => {
    if (accountId === null) return [labels.equity, null, labels.retainedEarnings];
    const { type, code, name } = getExportedAccount(context, accountId);
    return [labels[type], code, name];
  };
  const amountTitles = [yearLabel, priorYearLabel].flatMap((year) =>
    [labels.debit, labels.credit, labels.balance].map(
      (title) => `${title} ${year} (${currency.code})`,
    ),
  );
  return [
    [labels.section, labels.code, labels.account, ...amountTitles],
    ...report.rows.map((row) => [...buildLabelCells(row.accountId), ...buildAmountCells(row)]),
    [null, null, labels.total, ...buildAmountCells(report.total)],
  ];
}

/** Follows a report after an empty row, so that a spreadsheet leaves it out of the table. */
export function buildUnclassifiedNote(
  { labels }: ExportContext,
  summary: UnclassifiedSummary,
): CsvCell[][] {
  if (summary.entryCount === 0) return [];
  return [
    [],
    [labels.unclassified, null, labels.entryCount, summary.entryCount],
    [labels.unclassified, null, labels.moneyIn, toAmountCell(summary.inflowCents)],
    [labels.unclassified, null, labels.moneyOut, toAmountCell(summary.outflowCents)],
  ];
}

/** A subtotal follows its accounts and has no code, so the rows with a code add up to the total. */
function flattenRows(
  context: ExportContext,
  sectionLabel: string,
  rows: readonly ReportRow[],
): LabelledAmount[] {
  return rows.flatMap((row) => {
    const { code, name } = getExportedAccount(context, row.accountId);
    if (row.children.length === 0) return [{ ...row, labelCells: [sectionLabel, code, name] }];
    return [
      ...flattenRows(context, sectionLabel, row.children),
      { ...row, labelCells: [sectionLabel, null, `${context.labels.total} ${name}`] },
    ];
  });
}
