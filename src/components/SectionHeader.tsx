import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, useLayout } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** Below this width, in points, what follows the title moves to the next line. */
const MIN_TITLE_WIDTH = 96;

interface SectionHeaderProps {
  title: string;
  /** `label` sits above a card; `card` is the title inside one. */
  variant?: 'label' | 'card';
  subtitle?: string;
  trailing?: ReactNode;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'label',
  subtitle,
  trailing,
  action,
  style,
}: SectionHeaderProps): ReactElement {
  const { fontScale } = useLayout();
  const isLabel = variant === 'label';
  return (
    <View style={[styles.row, isLabel && styles.label, style]}>
      <View style={[styles.texts, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText
          role="heading"
          variant={isLabel ? 'footnote' : 'headline'}
          weight="semibold"
          color={isLabel ? 'textMuted' : 'text'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {action && (
        <AppPressable
          role="button"
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="footnote" weight="semibold" color="primaryText">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  label: { paddingHorizontal: spacing.xs },
  texts: { flex: 1, gap: 2 },
  // The negative margin keeps the full touch target without making the header taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
