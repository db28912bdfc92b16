import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { ChartCanvas } from './ChartCanvas';
import { type ChartColor, getChartColor } from './chartColors';
import { calculatePercentages } from './shareGeometry';

interface StackedBarProps {
  /** A segment of 0 or less is not drawn. */
  segments: readonly { cents: number; color: ChartColor }[];
  accessibilityLabel: string;
}

export function StackedBar({ segments, accessibilityLabel }: StackedBarProps): ReactElement {
  const { colors, palette } = useTheme();
  const drawnSegments = segments.filter(({ cents }) => cents > 0);
  const percentages = calculatePercentages(drawnSegments.map(({ cents }) => cents));
  return (
    <ChartCanvas accessibilityLabel={accessibilityLabel} height={24}>
      <View
        style={[styles.bar, drawnSegments.length === 0 && { backgroundColor: colors.surfaceMuted }]}
      >
        {drawnSegments.map(({ color }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { flexGrow: percentages[index], backgroundColor: getChartColor(palette, color) },
            ]}
          />
        ))}
      </View>
    </ChartCanvas>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: 2, borderRadius: radii.small, overflow: 'hidden' },
  // The basis is the minimum width of a segment.
  segment: { flexBasis: 3 },
});
