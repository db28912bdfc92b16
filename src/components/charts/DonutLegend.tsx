import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { sizes, spacing, typography, useLayout } from '../../theme';
import { AmountText } from '../AmountText';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { estimateTextWidth } from '../estimateTextWidth';
import { LegendMarker } from './ChartLegend';
import type { ChartColor } from './chartColors';
import { calculatePercentages } from './shareGeometry';

/** A percentage, with the gaps before and after it, in points. */
const PERCENTAGE_WIDTH = 36;

export interface DonutSlice {
  label: string;
  /** A slice of 0 or less is in the legend but not in the ring. */
  cents: number;
  color: ChartColor;
  onPress?: () => void;
}

/** The width, in points, that two columns of the legend need. */
export function useLegendGridWidth(slices: readonly DonutSlice[]): number {
  const { formatAmount } = useFormatters();
  const amountWidths = slices.map(({ cents }) =>
    estimateTextWidth(formatAmount(cents, { isRounded: true }), typography.footnote.fontSize),
  );
  return 2 * (Math.max(0, ...amountWidths) + PERCENTAGE_WIDTH) * useLayout().fontScale;
}

interface DonutLegendProps {
  slices: readonly DonutSlice[];
  width: number;
  /** Two columns, which halve the height that the items' touch targets take. */
  isGrid: boolean;
}

export function DonutLegend({ slices, width, isGrid }: DonutLegendProps): ReactElement {
  const percentages = calculatePercentages(slices.map(({ cents }) => cents));
  return (
    <View style={[{ width: Math.max(width, 0) }, isGrid && styles.grid]}>
      {slices.map((slice, index) => (
        <LegendItem
          key={index}
          slice={slice}
          percentage={percentages[index] ?? 0}
          isInGrid={isGrid}
        />
      ))}
    </View>
  );
}

interface LegendItemProps {
  slice: DonutSlice;
  percentage: number;
  isInGrid: boolean;
}

function LegendItem({ slice, percentage, isInGrid }: LegendItemProps): ReactElement {
  const { formatAmount, formatPercent } = useFormatters();
  const { label, cents, color, onPress } = slice;
  const percentText = formatPercent(percentage / 100, { decimalCount: 0 });
  return (
    <AppPressable
      role="button"
      accessibilityLabel={`${label}, ${formatAmount(cents, { isRounded: true })}, ${percentText}`}
      isDisabled={!onPress}
      onPress={() => onPress?.()}
      style={isInGrid ? styles.cell : styles.row}
    >
      <View style={[styles.label, !isInGrid && styles.rowLabel]}>
        <LegendMarker color={color} />
        <AppText variant={isInGrid ? 'caption' : 'footnote'} numberOfLines={2} style={styles.name}>
          {label}
        </AppText>
      </View>
      <View style={styles.figures}>
        <AmountText cents={cents} isRounded variant="footnote" />
        <AppText
          variant="caption2"
          weight="regular"
          color="textMuted"
          align="right"
          style={!isInGrid && styles.rowPercentage}
        >
          {percentText}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '50%',
    minHeight: sizes.touchTarget,
    gap: 2,
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xs,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rowLabel: { flex: 1 },
  name: { flexShrink: 1 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  rowPercentage: { minWidth: 28 },
});
