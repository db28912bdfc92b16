import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme';

export interface AppTextInputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  isOnHeader?: boolean;
  ref?: Ref<TextInput>;
}

/** A themed input without a box or a visible label. */
export function AppTextInput({
  accessibilityLabel,
  variant = 'body',
  isOnHeader = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = typography[variant];
  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={isOnHeader ? colors.onHeaderMuted : colors.textMuted}
      cursorColor={isOnHeader ? colors.onHeaderAccent : colors.primaryText}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        { color: isOnHeader ? colors.onHeader : colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing control draws the focus indicator.
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
