import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../contexts/ThemeContext';
import type { AccountColor } from '../../domain/accounts';
import { radii, spacing } from '../../theme';

interface CategoryTileProps {
  label: string;
  accessibilityLabel?: string;
  icon: string;
  color: AccountColor;
  columnCount: number;
  /** When defined, the tile is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

const ICON_SIZE = 46;

export function CategoryTile({
  label,
  accessibilityLabel = label,
  icon,
  color,
  columnCount,
  isSelected,
  onPress,
}: CategoryTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        {isSelected ? (
          <View style={[styles.selectedIcon, { backgroundColor: colors.primary }]}>
            <Icon name={icon as IconName} size={ICON_SIZE / 2} color="onPrimary" />
          </View>
        ) : (
          <CategoryIcon icon={icon} color={color} size={ICON_SIZE} />
        )}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'primaryText' : 'text'}
        align="center"
        numberOfLines={2}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 1 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.full },
  selectedIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
