import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { DISABLED_OPACITY, sizes, spacing, useLayout, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Below this width, in points, `value` and `trailing` move under the texts. */
const MIN_TEXT_WIDTH = 100;

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  /** A small label above the title, for a row that acts as a form field. */
  overline?: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Content that is not interactive, such as an amount or a badge. */
  trailing?: ReactNode;
  /** A control of its own, rendered outside the row's press target. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to true for a pressable row without `action` or `isSelected`. */
  hasChevron?: boolean;
  /** When defined, the row is a radio button, or a checkbox with `role="checkbox"`. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  overline,
  subtitle,
  value,
  leading,
  trailing,
  action,
  onPress,
  onLongPress,
  isSelected,
  hasChevron = onPress !== undefined && !action && isSelected === undefined,
  role = isSelected === undefined ? 'button' : 'radio',
  isDisabled = false,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useLayout();
  const isHighlighted = isSelected === true && role !== 'switch';
  const hasEndContent = Boolean(value ?? trailing);
  const mainStyle = [
    styles.main,
    action ? styles.mainBeforeAction : null,
    isDisabled && styles.disabled,
  ];
  // With `trailing`, the label is left to the platform, which reads all the text of the row.
  const defaultLabel = trailing
    ? undefined
    : [overline, title, subtitle, value].filter(Boolean).join(', ');

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, hasEndContent && { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
          {overline ? (
            <AppText variant="caption" color="textMuted">
              {overline}
            </AppText>
          ) : null}
          <AppText weight="semibold" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="footnote" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="textMuted" align="right" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {isHighlighted && <Icon name="checkmark-circle" size={22} color="primaryText" />}
      {hasChevron && <Icon name="chevron-forward" size={17} color="outline" />}
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && { backgroundColor: colors.primaryTint }, style]}>
      {onPress ? (
        <AppPressable
          role={role}
          accessibilityLabel={accessibilityLabel ?? defaultLabel}
          aria-checked={isSelected}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={mainStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={mainStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  mainBeforeAction: { paddingRight: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '55%' },
  action: { paddingRight: spacing.md, paddingVertical: spacing.sm },
});
