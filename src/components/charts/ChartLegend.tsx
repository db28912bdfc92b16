import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { type ChartColor, getChartColor } from './chartColors';

export type MarkerShape = 'circle' | 'square';

export function LegendMarker({
  color,
  shape = 'circle',
}: {
  color: ChartColor;
  shape?: MarkerShape;
}): ReactElement {
  const { palette } = useTheme();
  return (
    <View
      style={[styles.marker, styles[shape], { backgroundColor: getChartColor(palette, color) }]}
    />
  );
}

interface ChartLegendProps {
  items: readonly { label: string; color: ChartColor; marker?: MarkerShape }[];
}

export function ChartLegend({ items }: ChartLegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, marker }) => (
        <View key={label} style={styles.item}>
          <LegendMarker color={color} shape={marker} />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  marker: { width: 8, height: 8 },
  circle: { borderRadius: radii.full },
  square: { borderRadius: 1 },
});
