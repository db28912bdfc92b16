import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { AccountColor } from '../domain/accounts';
import { applyOpacity, radii, sizes } from '../theme';
import { type IconName, Icon } from './Icon';

interface CategoryIconProps {
  /** An Ionicons glyph name. It is a plain string because accounts store it as text. */
  icon: IconName | (string & {});
  color: AccountColor;
  size?: number;
}

export function CategoryIcon({
  icon,
  color,
  size = sizes.categoryIcon,
}: CategoryIconProps): ReactElement {
  const { palette, tintOpacity } = useTheme();
  const backgroundColor = applyOpacity(palette[color], tintOpacity);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon as IconName} size={Math.max(size / 2, 14)} paletteColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
