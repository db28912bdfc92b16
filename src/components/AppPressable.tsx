import type { ReactElement, ReactNode, Ref } from 'react';
import {
  type View,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'role' | 'accessibilityLabel'
> {
  /** Pass `undefined` only when the text of `children` is the whole label. */
  accessibilityLabel: string | undefined;
  role: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'menuitem';
  isDisabled?: boolean;
  /** `highlight` fills the background, for rows; `opacity` dims the control. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function AppPressable({
  accessibilityLabel,
  isDisabled = false,
  feedback = 'opacity',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'opacity' ? styles.dimmed : { backgroundColor: colors.surfaceMuted };
  return (
    <Pressable
      {...pressableProps}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.65 },
});
