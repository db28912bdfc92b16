import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { HeaderFigure } from '../../components/HeaderFigure';
import { Icon } from '../../components/Icon';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ListSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import type { BalanceSheet } from '../../domain/reports/balanceSheet';
import { getRetainedEarningsDrillDown, getTypesDrillDown } from '../../domain/reports/drillDowns';
import { useBalanceSheet } from '../../hooks/reports/useReports';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { spacing, useLayout } from '../../theme';
import { LockedYearBanner } from '../shared/LockedYearBanner';
import { QueryContent } from '../shared/QueryContent';
import { BalanceSheetCard } from './BalanceSheetCard';
import { EmptyReport } from './EmptyReport';
import { ExportReportButton } from './ExportReportButton';
import { UnclassifiedNotice } from './UnclassifiedNotice';
import { useDisplayRows, type DisplayRow } from './useDisplayRows';
import { YearLockButton } from './YearLockButton';

export function BalanceSheetScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { endDate } = useFiscalYears().selectedYear;
  const query = useBalanceSheet();
  const hero = (
    <HeaderFigure
      label={t('reports.balanceSheet.netWorth', { date: formatDate(endDate, 'medium') })}
      cents={query.data?.netWorthCents}
      isError={query.isError}
      accessory={<YearLockButton />}
    />
  );
  const skeleton = (
    <>
      <ListSkeleton rowCount={3} />
      <ListSkeleton rowCount={4} />
    </>
  );

  return (
    <ScreenLayout isTab topBar={<TabScreenHeader />} hero={hero}>
      <LockedYearBanner />
      <QueryContent query={query} skeleton={skeleton}>
        {(report) => (
          <>
            <UnclassifiedNotice range={{ endDate }} />
            <BalanceSheetContent report={report} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

function BalanceSheetContent({ report }: { report: BalanceSheet }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { isWide } = useLayout();
  const toDisplayRows = useDisplayRows(report.range);
  const assetRows = unwrapSoleGroup(toDisplayRows(report.assets.rows));
  const fundingRows = [...toDisplayRows(report.liabilities.rows), ...useEquityRows(report)];
  if (assetRows.length + fundingRows.length === 0) return <EmptyReport kind="balanceSheet" />;

  return (
    <>
      {report.mismatchCents !== 0 && (
        <Banner
          tone="error"
          title={t('reports.balanceSheet.mismatch', {
            amount: formatAmount(report.mismatchCents, { sign: 'never' }),
          })}
          message={t('reports.mismatchRemedy')}
        />
      )}
      <View style={[styles.cards, isWide && styles.wideCards]}>
        <BalanceSheetCard
          title={t('common.accountTypes.asset')}
          totalCents={report.assets.amountCents}
          rows={assetRows}
          style={isWide && styles.wideCard}
        />
        <BalanceSheetCard
          title={t('reports.balanceSheet.liabilitiesAndEquity')}
          totalCents={report.liabilitiesAndEquityCents}
          rows={fundingRows}
          style={isWide && styles.wideCard}
        />
      </View>
      {report.mismatchCents === 0 && (
        <View style={styles.check}>
          <Icon name="checkmark-circle" size={18} color="positive" />
          <AppText variant="footnote" weight="semibold" color="positive" style={styles.checkText}>
            {t('reports.balanceSheet.balanced')}
          </AppText>
        </View>
      )}
      <ExportReportButton kind="balanceSheet" />
    </>
  );
}

/** A bar with one segment breaks nothing down, so a sole group gives way to its accounts. */
function unwrapSoleGroup(rows: DisplayRow[]): DisplayRow[] {
  const [row, ...otherRows] = rows;
  return row && row.children.length > 0 && otherRows.length === 0 ? row.children : rows;
}

/** The equity group, with retained earnings, then the year's surplus. Empty rows are left out. */
function useEquityRows(report: BalanceSheet): DisplayRow[] {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const { label: year } = useFiscalYears().selectedYear;
  const toDisplayRows = useDisplayRows(report.range);
  const isShown = (row: DisplayRow): boolean => row.amountCents !== 0 || row.children.length > 0;
  const retainedEarningsName = t('reports.retainedEarnings');
  const surplusName = t(report.surplusCents < 0 ? 'reports.deficit' : 'reports.surplus', { year });

  const retainedEarnings: DisplayRow = {
    key: 'retainedEarnings',
    name: retainedEarningsName,
    color: 'violet',
    amountCents: report.retainedEarningsCents,
    priorCents: null,
    drillDown: getRetainedEarningsDrillDown(accounts, report.range, retainedEarningsName),
    children: [],
  };
  const equity: DisplayRow = {
    key: 'equity',
    name: t('common.accountTypes.equity'),
    color: 'violet',
    amountCents: report.equityCents,
    priorCents: null,
    drillDown: null,
    children: [...toDisplayRows(report.equityAccounts.rows), retainedEarnings].filter(isShown),
  };
  const surplus: DisplayRow = {
    key: 'surplus',
    name: surplusName,
    color: 'green',
    amountCents: report.surplusCents,
    priorCents: null,
    drillDown: getTypesDrillDown(accounts, ['income', 'expense'], report.range, surplusName),
    children: [],
  };
  return [equity, surplus].filter(isShown);
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  wideCards: { flexDirection: 'row', alignItems: 'flex-start' },
  wideCard: { flex: 1 },
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: spacing.xs,
  },
  checkText: { flexShrink: 1 },
});
