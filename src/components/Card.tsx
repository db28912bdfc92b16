import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { AppPressable } from './AppPressable';

interface CardProps {
  children: ReactNode;
  /** False removes the padding and the gap, for rows that reach the edges. */
  isPadded?: boolean;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded ? styles.padded : styles.clipped,
    { backgroundColor: colors.surface, boxShadow: shadows.card },
    style,
  ];

  if (onPress) {
    return (
      <AppPressable
        role="button"
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={cardStyle}
      >
        {children}
      </AppPressable>
    );
  }
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
});
