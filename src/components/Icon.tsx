import type { ReactElement } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import type { AccountColor } from '../domain/accounts';
import type { ColorToken } from '../theme';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Takes precedence over `color`. */
  paletteColor?: AccountColor;
}

/** Always decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text', paletteColor }: IconProps): ReactElement {
  const { colors, palette } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={paletteColor ? palette[paletteColor] : colors[color]}
    />
  );
}
