import type { ReactElement } from 'react';
import Svg, { Rect, Path } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.primary} />
      <Path
        d="M32 14 48 27.5V48H16V27.5Z"
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d="M25 32.5h14M25 40.5h14"
        stroke={colors.primary}
        strokeWidth={4.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
