import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LegendMarker } from '../../components/charts/ChartLegend';
import { StackedBar } from '../../components/charts/StackedBar';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { ACCOUNT_COLORS, type AccountColor } from '../../domain/accounts';
import { allocateProportionally } from '../../domain/money';
import { spacing, useLayout } from '../../theme';
import { ExpandableRow, type RowState } from './ExpandableRow';
import type { DisplayRow } from './useDisplayRows';

/** Shares show one decimal. */
const SHARE_TOTAL = 1000;

interface BalanceSheetCardProps {
  title: string;
  totalCents: number;
  rows: readonly DisplayRow[];
  style?: StyleProp<ViewStyle>;
}

/** One side of the balance sheet. Its top-level rows are the legend of its bar. */
export function BalanceSheetCard({
  title,
  totalCents,
  rows: accountRows,
  style,
}: BalanceSheetCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const { hasRail } = useLayout();
  const rows = assignDistinctColors(accountRows);
  const shares = allocateProportionally(
    SHARE_TOTAL,
    rows.map((row) => Math.max(row.amountCents, 0)),
  );

  function formatShare(row: DisplayRow): string | undefined {
    const share = shares[rows.indexOf(row)];
    const isDrawn = share !== undefined && row.amountCents > 0;
    return isDrawn ? formatPercent(share / SHARE_TOTAL) : undefined;
  }
  const describeRow = (row: DisplayRow): string =>
    [row.name, formatAmount(row.amountCents), formatShare(row)].filter(Boolean).join(', ');

  return (
    <Card isPadded={false} accessibilityLabel={title} style={style}>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
          <AmountText variant="headline" cents={totalCents} />
        </View>
        {rows.some((row) => row.amountCents > 0) && (
          <StackedBar
            segments={rows.map(({ amountCents, color }) => ({ cents: amountCents, color }))}
            accessibilityLabel={[title, ...rows.map(describeRow)].join('. ')}
          />
        )}
        {rows.some((row) => row.amountCents > 0) && rows.some((row) => row.amountCents < 0) && (
          <AppText variant="caption" color="textMuted">
            {t('reports.balanceSheet.negativeNote')}
          </AppText>
        )}
      </View>
      {rows.map((row) => (
        <ExpandableRow
          firstIndent={spacing.lg}
          isInitiallyExpanded={hasRail}
          key={row.key}
          row={row}
          getAccessibilityLabel={describeRow}
          renderContent={(item, state) => (
            <RowContent row={item} share={formatShare(item)} {...state} />
          )}
        />
      ))}
    </Card>
  );
}

function RowContent({
  row,
  share,
  depth,
  indent,
  expansionIcon,
}: RowState & { row: DisplayRow; share: string | undefined }): ReactElement {
  const { isNarrow } = useLayout();
  const variant = depth === 0 && !isNarrow ? 'body' : 'footnote';
  return (
    <View style={[styles.row, { paddingLeft: indent }]}>
      {depth === 0 && <LegendMarker color={row.amountCents > 0 ? row.color : 'other'} />}
      <View style={styles.texts}>
        <View style={styles.label}>
          <AppText variant={variant} style={styles.name}>
            {row.name}
          </AppText>
          {share ? (
            <AppText variant="caption" color="textMuted" isTabular>
              {share}
            </AppText>
          ) : null}
        </View>
        <AmountText variant={variant} weight="medium" cents={row.amountCents} />
      </View>
      <Icon name={expansionIcon ?? 'chevron-forward'} size={17} color="outline" />
    </View>
  );
}

/** Two segments of one colour could not be told apart, so the second takes a free colour. */
function assignDistinctColors(rows: readonly DisplayRow[]): DisplayRow[] {
  const ownColors = rows.map((row) => row.color);
  const freeColors: AccountColor[] = ACCOUNT_COLORS.filter((color) => !ownColors.includes(color));
  return rows.map((row, index) => {
    const isRepeated = ownColors.indexOf(row.color) < index;
    return isRepeated ? { ...row, color: freeColors.shift() ?? row.color } : row;
  });
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // Below its minimum width, the amount moves to a line of its own.
  label: {
    flex: 1,
    minWidth: '52%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
});
