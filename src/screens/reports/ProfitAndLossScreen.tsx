import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderFigure } from '../../components/HeaderFigure';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import type { AccountType } from '../../domain/accounts';
import { getTypesDrillDown } from '../../domain/reports/drillDowns';
import type { ProfitAndLoss } from '../../domain/reports/profitAndLoss';
import { isYearRunning, type PeriodBasis } from '../../domain/reports/reportPeriod';
import { calculateChange, type ComparedAmount } from '../../domain/reports/reportRows';
import { useProfitAndLoss } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/useToday';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { spacing } from '../../theme';
import { LockedYearBanner } from '../shared/LockedYearBanner';
import { QueryContent } from '../shared/QueryContent';
import { EmptyReport } from './EmptyReport';
import { ExportReportButton } from './ExportReportButton';
import { NO_FIGURE } from './FigureLine';
import { ProfitAndLossCard, type ProfitAndLossLayout } from './ProfitAndLossCard';
import { UnclassifiedNotice } from './UnclassifiedNotice';
import { useDisplayRows, type DisplayRow } from './useDisplayRows';
import { COLUMN_GAP, useTableWidths, type TableWidths } from './useTableWidths';
import { useYearLabels } from './useYearLabels';

/** The icon and a name of usual length, in points. */
const MIN_INLINE_NAME_WIDTH = 200;
const MAX_INLINE_COLUMN_WIDTH = 120;
/** The width of "In EUR" relative to a column's, which follows the font scale too. */
const GUTTER_RATIO = 0.8;

export function ProfitAndLossScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { selectedYear } = useFiscalYears();
  const today = useToday();
  const [basis, setBasis] = useState<PeriodBasis>('fullYear');
  const query = useProfitAndLoss(basis);
  const report = query.data;
  const isDeficit = report !== undefined && report.surplus.amountCents < 0;
  const hasBasisChoice =
    isYearRunning(selectedYear, today) && (Boolean(report?.priorRange) || basis === 'elapsed');
  const hero = (
    <HeaderFigure
      label={t(isDeficit ? 'reports.deficit' : 'reports.surplus', { year: selectedYear.label })}
      cents={report?.surplus.amountCents}
      isError={query.isError}
      sign="always"
      accessory={report && <SurplusComparison surplus={report.surplus} />}
    />
  );

  return (
    <ScreenLayout isTab topBar={<TabScreenHeader />} hero={hero}>
      <LockedYearBanner />
      {hasBasisChoice && (
        <SegmentedControl<PeriodBasis>
          accessibilityLabel={t('reports.profitAndLoss.basis')}
          options={[
            { value: 'fullYear', label: t('reports.profitAndLoss.fullYears') },
            { value: 'elapsed', label: t('reports.profitAndLoss.samePeriod') },
          ]}
          value={basis}
          onChange={setBasis}
          style={styles.basis}
        />
      )}
      {report?.isElapsedPeriod && (
        <AppText variant="footnote" color="textMuted" align="center">
          {t('reports.profitAndLoss.samePeriodNote', {
            start: formatDate(report.range.startDate, 'dayMonth'),
            end: formatDate(report.range.endDate, 'dayMonth'),
          })}
        </AppText>
      )}
      <QueryContent query={query}>
        {(data) => (
          <>
            <UnclassifiedNotice range={data.range} />
            <ProfitAndLossTable report={data} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function SurplusComparison({ surplus }: { surplus: ComparedAmount }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const { changeRatio } = calculateChange(surplus);
  if (surplus.priorCents === null) return null;
  return (
    <View accessible style={styles.comparison}>
      <AppText weight="semibold" color={(changeRatio ?? 0) > 0 ? 'onHeaderPositive' : 'onHeader'}>
        {changeRatio === null ? NO_FIGURE : formatPercent(changeRatio, { sign: 'always' })}
      </AppText>
      <AppText variant="caption" color="onHeaderMuted">
        {t('reports.profitAndLoss.versus', { amount: formatAmount(surplus.priorCents) })}
      </AppText>
    </View>
  );
}

function ProfitAndLossTable({ report }: { report: ProfitAndLoss }): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const { year } = useYearLabels();
  const toDisplayRows = useDisplayRows(report.range, report.priorRange);

  function buildTotal(
    name: string,
    types: AccountType[],
    { amountCents, priorCents }: ComparedAmount,
    children: DisplayRow[],
  ): DisplayRow {
    const drillDown = getTypesDrillDown(accounts, types, report.range, `${name} ${year}`);
    return { key: name, name, color: 'slate', amountCents, priorCents, drillDown, children };
  }
  const income = buildTotal(
    t('common.accountTypes.income'),
    ['income'],
    report.income,
    toDisplayRows(report.income.rows),
  );
  const expenses = buildTotal(
    t('common.accountTypes.expense'),
    ['expense'],
    report.expenses,
    toDisplayRows(report.expenses.rows),
  );
  const surplusName = t('reports.profitAndLoss.surplus');
  const surplus = buildTotal(surplusName, ['income', 'expense'], report.surplus, []);
  const widths = useTableWidths([income, expenses, surplus].flatMap(listAmounts));
  const layout = chooseLayout(widths);

  if (income.children.length + expenses.children.length === 0) {
    return <EmptyReport kind="profitAndLoss" />;
  }
  return (
    <View onLayout={widths.handleLayout} style={styles.table}>
      <ProfitAndLossCard total={income} favorableChange="increase" layout={layout} />
      <ProfitAndLossCard total={expenses} favorableChange="decrease" layout={layout} />
      <ProfitAndLossCard total={surplus} favorableChange="increase" layout={layout} />
      <ExportReportButton kind="profitAndLoss" />
    </View>
  );
}

function listAmounts(row: DisplayRow): number[] {
  // A change always shows a sign, so it is as wide as a negative amount.
  const changeCents = -Math.abs(calculateChange(row).changeCents ?? 0);
  return [row.amountCents, row.priorCents ?? 0, changeCents, ...row.children.flatMap(listAmounts)];
}

function chooseLayout({ contentWidth, columnWidth }: TableWidths): ProfitAndLossLayout {
  const inlineWidth = (contentWidth - MIN_INLINE_NAME_WIDTH) / 4 - COLUMN_GAP;
  if (inlineWidth >= columnWidth) {
    const width = Math.max(columnWidth, Math.min(inlineWidth, MAX_INLINE_COLUMN_WIDTH));
    return { mode: 'inline', columnWidth: width, hasGutter: true };
  }
  const spareWidth = contentWidth - 3 * columnWidth - 2 * COLUMN_GAP;
  const excessWidth = spareWidth - columnWidth * GUTTER_RATIO;
  return {
    mode: spareWidth >= 0 ? 'stacked' : 'compact',
    columnWidth: columnWidth + Math.max(excessWidth, 0) / 3,
    hasGutter: excessWidth >= 0,
  };
}

const styles = StyleSheet.create({
  basis: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  comparison: { alignItems: 'flex-end' },
  table: { gap: spacing.lg, paddingTop: spacing.xs },
});
