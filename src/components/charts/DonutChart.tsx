import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { sizes, spacing, useLayout } from '../../theme';
import { AmountText } from '../AmountText';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { ChartCanvas } from './ChartCanvas';
import { LegendMarker } from './ChartLegend';
import { type ChartColor, getChartColor } from './chartColors';
import { createDonutPaths, calculatePercentages, findSliceIndex } from './shareGeometry';
import { useMeasuredWidth } from '../useMeasuredWidth';

export interface DonutSlice {
  label: string;
  /** A slice of 0 or less is in the legend but not in the ring. */
  cents: number;
  color: ChartColor;
  onPress?: () => void;
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  /** Shown in the centre. */
  totalCents: number;
  caption: string;
  accessibilityLabel: string;
}

const SIZE = 124;
const THICKNESS = 15;
/** Below this width, at a font scale of 1, the legend goes under the ring. */
const MIN_ROW_WIDTH = 310;
/** Below this legend width, a percentage goes under its amount. */
const MIN_INLINE_LEGEND_WIDTH = 240;

/** A ring with its legend of rounded amounts and percentages. */
export function DonutChart({
  slices,
  totalCents,
  caption,
  accessibilityLabel,
}: DonutChartProps): ReactElement {
  const { colors, palette } = useTheme();
  const { formatAmount } = useFormatters();
  const { fontScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const isStacked = width > 0 && width < MIN_ROW_WIDTH * fontScale;
  const legendWidth = isStacked ? width : width - SIZE - spacing.lg;
  const isInline = legendWidth >= MIN_INLINE_LEGEND_WIDTH * fontScale;
  const values = slices.map(({ cents }) => cents);
  const paths = createDonutPaths(values, SIZE / 2, THICKNESS);
  const percentages = calculatePercentages(values);

  function handleRingPress({ nativeEvent }: GestureResponderEvent): void {
    const index = findSliceIndex(
      values,
      nativeEvent.locationX - SIZE / 2,
      nativeEvent.locationY - SIZE / 2,
      SIZE / 4,
    );
    slices[index]?.onPress?.();
  }

  return (
    <View onLayout={handleLayout} style={[styles.chart, !isStacked && styles.row]}>
      <ChartCanvas accessibilityLabel={accessibilityLabel} height={SIZE} style={styles.ring}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          {paths.every((path) => path === null) && (
            <Circle
              r={(SIZE - THICKNESS) / 2}
              fill="none"
              stroke={colors.surfaceMuted}
              strokeWidth={THICKNESS}
            />
          )}
          {slices.map(({ color }, index) => {
            const path = paths[index];
            return path && <Path key={index} d={path} fill={getChartColor(palette, color)} />;
          })}
        </Svg>
        <View style={styles.center}>
          <FittedText
            text={formatAmount(totalCents, { isRounded: true })}
            variant="headline"
            weight="bold"
            align="center"
          />
          <AppText
            variant="caption2"
            weight="regular"
            color="textMuted"
            align="center"
            allowFontScaling={false}
            numberOfLines={2}
          >
            {caption}
          </AppText>
        </View>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleRingPress}
        />
      </ChartCanvas>
      <View style={isStacked ? styles.stackedLegend : styles.legend}>
        {slices.map((slice, index) => (
          <LegendRow
            key={index}
            slice={slice}
            percentage={percentages[index] ?? 0}
            isInline={isInline}
          />
        ))}
      </View>
    </View>
  );
}

interface LegendRowProps {
  slice: DonutSlice;
  percentage: number;
  isInline: boolean;
}

function LegendRow({ slice, percentage, isInline }: LegendRowProps): ReactElement {
  const { formatAmount, formatPercent } = useFormatters();
  const { label, cents, color, onPress } = slice;
  const percentText = formatPercent(percentage / 100, { decimalCount: 0 });
  const accessibilityLabel = `${label}, ${formatAmount(cents, { isRounded: true })}, ${percentText}`;
  const content = (
    <>
      <LegendMarker color={color} />
      <AppText variant="footnote" style={styles.name}>
        {label}
      </AppText>
      <View style={isInline ? styles.inlineFigures : styles.figures}>
        <AmountText cents={cents} isRounded variant="footnote" />
        <AppText variant="caption" color="textMuted" align="right" style={styles.percentage}>
          {percentText}
        </AppText>
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.legendRow}>
        {content}
      </View>
    );
  return (
    <AppPressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.legendRow}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row' },
  ring: { width: SIZE },
  center: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THICKNESS + 6,
    right: THICKNESS + 6,
    justifyContent: 'center',
  },
  legend: { flex: 1 },
  stackedLegend: { alignSelf: 'stretch' },
  legendRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
  inlineFigures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  percentage: { minWidth: 34 },
  figures: { alignItems: 'flex-end' },
});
