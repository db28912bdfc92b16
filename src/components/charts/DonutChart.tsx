import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing, useLayout } from '../../theme';
import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { ChartCanvas } from './ChartCanvas';
import { getChartColor } from './chartColors';
import { DonutLegend, useLegendGridWidth, type DonutSlice } from './DonutLegend';
import { createDonutPaths, findSliceIndex } from './shareGeometry';
import { useMeasuredWidth } from '../useMeasuredWidth';

interface DonutChartProps {
  slices: readonly DonutSlice[];
  /** Shown in the centre. */
  totalCents: number;
  caption: string;
  accessibilityLabel: string;
}

const SIZE = 120;
const THICKNESS = 15;

/** A ring with its legend of rounded amounts and percentages. */
export function DonutChart({
  slices,
  totalCents,
  caption,
  accessibilityLabel,
}: DonutChartProps): ReactElement {
  const { colors, palette } = useTheme();
  const { formatAmount } = useFormatters();
  const { isWide } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const besideWidth = width - SIZE - spacing.md;
  const gridWidth = useLegendGridWidth(slices);
  const isStacked = width > 0 && besideWidth < gridWidth;
  const legendWidth = isStacked ? width : besideWidth;
  // Beside the ring on a wide window, the card has the height for a list.
  const isGrid = legendWidth >= gridWidth && (isStacked || !isWide);
  const values = slices.map(({ cents }) => cents);
  const paths = createDonutPaths(values, SIZE / 2, THICKNESS);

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
      <DonutLegend slices={slices} width={legendWidth} isGrid={isGrid} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: spacing.md },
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
});
