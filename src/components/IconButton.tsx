import type { ReactElement, Ref } from 'react';
import { type View, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { DISABLED_OPACITY, radii, sizes, TONES, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { type IconName, Icon } from './Icon';

type IconButtonVariant = 'plain' | 'header' | 'muted' | 'tinted' | 'primary';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { foreground: ColorToken; background?: ColorToken }
> = {
  plain: { foreground: 'textMuted' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  tinted: TONES.info,
  primary: { foreground: 'onPrimary', background: 'primary' },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      {...pressableProps}
      role="button"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={21} color={color ?? foreground} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
