import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, TONES, type Tone } from '../theme';
import { type IconName, Icon } from './Icon';

interface ToneIconProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** Like CategoryIcon, in the colours of a status instead of an account. */
export function ToneIcon({ icon, tone, size = sizes.categoryIcon }: ToneIconProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
