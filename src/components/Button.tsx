import type { ReactElement, Ref } from 'react';
import {
  type View,
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import {
  DISABLED_OPACITY,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  TONES,
  type ColorPair,
  type ColorToken,
} from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { type IconName, Icon } from './Icon';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'header' | 'surface';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorToken; background?: ColorToken }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.info,
  text: { foreground: 'primaryText' },
  destructive: TONES.error,
  header: { foreground: 'onHeader', background: 'headerControl' },
  surface: { foreground: 'text', background: 'surface' },
};
const DISABLED_COLORS: ColorPair<ColorToken> = { foreground: 'textMuted', background: 'border' };

/** Header buttons share one line with a title or other buttons. */
const HEADER_MAX_FONT_SCALE = 1.3;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** 44 points high instead of 52. The `header` and `text` variants always are. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** On the dark header a disabled button fades instead of turning grey. */
  isOnHeader?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isOnHeader = variant === 'header',
  accessibilityLabel = label,
  style,
  ref,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isFaded = isDisabled && (isOnHeader || variant === 'text');
  const { foreground, background } =
    isDisabled && !isFaded ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const isHeaderVariant = variant === 'header';
  const iconSize = isHeaderVariant ? 16 : 19;

  return (
    <AppPressable
      ref={ref}
      role="button"
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || isHeaderVariant || variant === 'text') && styles.compact,
        background && { backgroundColor: colors[background] },
        isFaded && styles.faded,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={isHeaderVariant ? 'footnote' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isOnHeader ? HEADER_MAX_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: 6 },
  faded: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
