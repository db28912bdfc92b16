import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { AccountColor } from '../domain/accounts';
import { radii } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  accessibilityLabel: string;
  color?: AccountColor | 'error' | 'warning';
  isOnHeader?: boolean;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = 'blue',
  isOnHeader = false,
}: ProgressBarProps): ReactElement {
  const { colors, palette } = useTheme();
  const percent = Math.min(Math.max(progress || 0, 0), 1) * 100;
  const fillColor = color === 'error' || color === 'warning' ? colors[color] : palette[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[
        styles.track,
        { backgroundColor: isOnHeader ? colors.headerControl : colors.surfaceMuted },
      ]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: isOnHeader ? colors.onHeaderAccent : fillColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%' },
});
