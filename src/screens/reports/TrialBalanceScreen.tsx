import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  sortTrialBalanceRows,
  type TrialBalance,
  type TrialBalanceSort,
  type TrialBalanceYears,
} from '../../domain/reports/trialBalance';
import { useTrialBalance } from '../../hooks/reports/useReports';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { spacing, typography, useLayout } from '../../theme';
import { LockedYearBanner } from '../shared/LockedYearBanner';
import { QueryContent } from '../shared/QueryContent';
import { EmptyReport } from './EmptyReport';
import { ExportReportButton } from './ExportReportButton';
import type { TrialBalanceLayout } from './TrialBalanceFigures';
import { AccountRow, TotalCard, useNamedRows, type NamedRow } from './TrialBalanceRows';
import { SortHeader, SortKeyChips } from './TrialBalanceSortControls';
import { UnclassifiedNotice } from './UnclassifiedNotice';
import { COLUMN_GAP, useTableWidths, type TableWidths } from './useTableWidths';
import { useYearLabels } from './useYearLabels';

const MAX_COLUMN_WIDTH = 130;
/** The icon, a name of usual length and its code, in points. */
const MIN_INLINE_NAME_WIDTH = 260;
/** The longest of Debit, Credit and Balance in either language, in points. */
const AMOUNT_TITLE_WIDTH = 48;

export function TrialBalanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const query = useTrialBalance();
  const report = query.isError ? undefined : query.data;
  const hasRows = report !== undefined && report.rows.length > 0;
  // On a phone, the header's segments name the report.
  const title = hasRail && (
    <AppText role="heading" variant="title1" color="onHeader" style={styles.title}>
      {t('navigation.tabs.TrialBalance')}
    </AppText>
  );
  return (
    <ScreenLayout isTab isList={hasRows} topBar={<TabScreenHeader />} hero={title}>
      {hasRows ? (
        <TrialBalanceTable report={report} />
      ) : (
        <>
          <LockedYearBanner />
          <QueryContent query={query}>{() => <EmptyReport kind="trialBalance" />}</QueryContent>
        </>
      )}
    </ScreenLayout>
  );
}

function TrialBalanceTable({ report }: { report: TrialBalance }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useFormatters();
  const { fontScale } = useLayout();
  const { year } = useYearLabels();
  const sheetPadding = useSheetPadding('tabBar');
  const listRef = useRef<FlatList<NamedRow>>(null);
  const [sort, setSort] = useState<TrialBalanceSort>({
    column: 'code',
    year: 'current',
    isDescending: false,
  });
  const { total, priorRange } = report;
  const sortYear = priorRange ? sort.year : 'current';
  const rows = sortTrialBalanceRows(useNamedRows(report), { ...sort, year: sortYear });
  const widths = useTableWidths([total, ...rows].flatMap(listAmounts));
  const layout = chooseLayout(widths, year, fontScale);

  function handleColumnSort(nextSort: TrialBalanceSort): void {
    setSort(nextSort);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const listHeader = (
    <View style={styles.listHeader} onLayout={widths.handleLayout}>
      <LockedYearBanner />
      <TotalCard total={total} layout={layout} />
      <UnclassifiedNotice range={{ endDate: report.range.endDate }} />
      <SortKeyChips sort={sort} onChange={setSort} hasPriorYear={priorRange !== null} />
    </View>
  );
  const listFooter = (
    <View style={styles.listFooter}>
      <AppText variant="caption" color="textMuted" align="center">
        {t('reports.trialBalance.note', { currency: currency.code })}
      </AppText>
      <ExportReportButton kind="trialBalance" />
    </View>
  );

  return (
    <>
      <SortHeader sort={sort} onChange={handleColumnSort} layout={layout} />
      <FlatList
        ref={listRef}
        // A row holds up to six amounts, and the default mounts ten screens of rows ahead.
        windowSize={3}
        data={rows}
        keyExtractor={(row) => String(row.accountId)}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            dividerInset="text"
          >
            <AccountRow row={item} layout={layout} />
          </ListGroupItem>
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        contentContainerStyle={[sheetPadding, styles.list]}
      />
    </>
  );
}

function listAmounts({ current, prior }: TrialBalanceYears): number[] {
  return [...Object.values(current), ...Object.values(prior ?? current)];
}

function chooseLayout(
  { contentWidth, columnWidth }: TableWidths,
  yearLabel: string,
  fontScale: number,
): TrialBalanceLayout {
  const yearWidth = estimateTextWidth(yearLabel, typography.caption.fontSize) * fontScale;
  const availableWidth = Math.floor((contentWidth - yearWidth) / 3 - COLUMN_GAP);
  if (availableWidth >= columnWidth) {
    const width = Math.max(columnWidth, Math.min(availableWidth, MAX_COLUMN_WIDTH));
    const figuresWidth = yearWidth + 3 * (width + COLUMN_GAP);
    const isNameInline = contentWidth - figuresWidth >= MIN_INLINE_NAME_WIDTH * fontScale;
    return { mode: 'yearRows', columnWidth: width, isNameInline };
  }
  const twoColumnsWidth = AMOUNT_TITLE_WIDTH * fontScale + 2 * (columnWidth + COLUMN_GAP);
  return {
    mode: twoColumnsWidth <= contentWidth ? 'yearColumns' : 'list',
    columnWidth,
    isNameInline: false,
  };
}

const styles = StyleSheet.create({
  title: { padding: spacing.xs },
  list: { paddingTop: 0 },
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listFooter: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
