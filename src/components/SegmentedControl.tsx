import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { DISABLED_OPACITY, radii, sizes, spacing, useLayout } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** Segments are tabs in the header, and radio buttons on a surface. */
  variant?: 'surface' | 'header';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS = {
  surface: {
    track: 'surfaceMuted',
    label: 'textMuted',
    selection: 'primary',
    selectedLabel: 'onPrimary',
  },
  header: {
    track: 'headerControl',
    label: 'onHeaderMuted',
    selection: 'onHeader',
    selectedLabel: 'header',
  },
} as const;

export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  accessibilityLabel,
  variant = 'surface',
  isDisabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const tokens = VARIANT_COLORS[variant];
  const isTabList = variant === 'header';
  const isBalanced = isTabList && options.length === 3 && !isNarrow;

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={accessibilityLabel}
      style={[
        styles.track,
        { backgroundColor: colors[tokens.track] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role={isTabList ? 'tab' : 'radio'}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isBalanced && styles.balancedTarget]}
          >
            <View
              style={[
                styles.segment,
                isNarrow && styles.narrowSegment,
                isSelected && { backgroundColor: colors[tokens.selection] },
              ]}
            >
              <AppText
                variant="footnote"
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? tokens.selectedLabel : tokens.label}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.full },
  disabled: { opacity: DISABLED_OPACITY },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  // A short label gets nearly a third of the track, and a long one can still take more.
  balancedTarget: { minWidth: '29%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  narrowSegment: { paddingHorizontal: 6 },
});
