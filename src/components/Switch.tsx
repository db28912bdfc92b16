import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { DISABLED_OPACITY, radii, sizes } from '../theme';
import { AppPressable } from './AppPressable';
import { ListRow } from './ListRow';
import { useAnimatedNumber } from './useAnimatedNumber';

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Switch({
  value,
  onValueChange,
  accessibilityLabel,
  isDisabled = false,
}: SwitchProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <SwitchTrack value={value} />
    </AppPressable>
  );
}

interface SwitchRowProps extends Omit<SwitchProps, 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A ListRow that toggles wherever it is pressed. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      accessibilityLabel={[rowProps.title, rowProps.subtitle].filter(Boolean).join(', ')}
      isSelected={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}

const THUMB_TRAVEL = 20;

function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onPrimary, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
