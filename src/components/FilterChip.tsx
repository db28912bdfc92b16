import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { type IconName, Icon } from './Icon';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows a chevron: the chip opens a list of choices. */
  hasMenu?: boolean;
  /** On a selected chip, replaces the chevron with a button that removes the filter. */
  onClear?: () => void;
  accessibilityLabel?: string;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  onClear,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const isClearable = isSelected && onClear !== undefined;
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.chip}>
      <View style={[styles.pill, pillColors]} />
      <AppPressable
        role="button"
        accessibilityLabel={accessibilityLabel}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={[styles.main, isClearable && styles.mainBeforeClear]}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <AppText
          variant="footnote"
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && !isClearable && <Icon name="chevron-down" size={14} color={foreground} />}
      </AppPressable>
      {isClearable && (
        <AppPressable
          role="button"
          accessibilityLabel={t('components.clearFilter', { label })}
          onPress={() => onClear()}
          style={styles.clear}
        >
          <Icon name="close" size={16} color={foreground} />
        </AppPressable>
      )}
    </View>
  );
}

interface FilterChipRowProps {
  children: ReactNode;
  /** False when the parent has no side padding; by default the row extends over that padding. */
  isInsideGutter?: boolean;
  /** The view that fits the chips, which can be narrower or wider than the row. */
  chipsRef?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

export function FilterChipRow({
  children,
  isInsideGutter = true,
  chipsRef,
  style,
}: FilterChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsideGutter && styles.rowInsideGutter, style]}
      contentContainerStyle={styles.rowContent}
    >
      <View ref={chipsRef} style={styles.chips}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  // The pill is 36 points high, inside a 44-point touch target.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  main: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  mainBeforeClear: { paddingRight: 0 },
  label: { maxWidth: 220 },
  clear: {
    width: sizes.touchTarget,
    marginLeft: -spacing.sm,
    marginRight: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowInsideGutter: { marginHorizontal: -spacing.lg },
  rowContent: { paddingHorizontal: spacing.lg },
  chips: { flexDirection: 'row', gap: 6 },
});
