import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect, G } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import { applyOpacity, radii } from '../theme';
import { type IconName, Icon } from './Icon';

export type IllustrationName = 'chart' | 'list';

const BAR_HEIGHTS = [26, 40, 32, 54, 44];
const HIGHLIGHTED_BAR_INDEX = 3;
const ROW_WIDTHS = [62, 44, 54];

export function EmptyIllustration({
  name,
  icon,
}: {
  name: IllustrationName;
  icon: IconName;
}): ReactElement {
  const { colors, palette } = useTheme();
  const mutedBlue = applyOpacity(palette.blue, 0.26);
  return (
    <View aria-hidden>
      <Svg width={184} height={132}>
        <Circle cx={92} cy={66} r={66} fill={colors.primaryTint} />
        <Rect
          x={16}
          y={22}
          width={152}
          height={92}
          rx={16}
          fill={colors.surface}
          stroke={colors.border}
        />
        {name === 'chart' &&
          BAR_HEIGHTS.map((height, index) => (
            <Rect
              key={height}
              x={34 + index * 22}
              y={98 - height}
              width={14}
              height={height}
              rx={5}
              fill={index === HIGHLIGHTED_BAR_INDEX ? colors.primary : mutedBlue}
            />
          ))}
        {name === 'list' &&
          ROW_WIDTHS.map((width, index) => (
            <G key={width} fill={index === 0 ? colors.primary : mutedBlue}>
              <Circle cx={41} cy={45 + index * 23} r={8} />
              <Rect x={57} y={41 + index * 23} width={width} height={8} rx={4} />
              <Rect x={132} y={41 + index * 23} width={20} height={8} rx={4} fill={mutedBlue} />
            </G>
          ))}
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors.primary }]}>
        <Icon name={icon} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 6,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
