import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, radii, sizes } from '../theme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  /** Any non-negative integer; it selects one of the avatar colours. */
  colorIndex?: number;
}

export function Avatar({
  name,
  size = sizes.touchTarget,
  colorIndex = 0,
}: AvatarProps): ReactElement {
  const { foreground, background } =
    AVATAR_COLORS[colorIndex % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.34, lineHeight: size * 0.44 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

function getInitials(name: string): string {
  // Array.from splits by code point, so an emoji stays whole.
  const [firstWord = [], ...otherWords] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  return [firstWord[0], otherWords.at(-1)?.[0] ?? firstWord[1]].join('').toUpperCase();
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
