import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { useTheme } from '../../contexts/ThemeContext';
import { fontFamilies, radii, sizes, spacing } from '../../theme';
import { MAX_AMOUNT_TEXT_LENGTH } from './HeroAmountInput';

export const AMOUNT_COLUMN_WIDTH = 80;

interface LineAmountInputProps {
  accessibilityLabel: string;
  /** Shown in the field when it is stacked, and so has no column heading. */
  sideLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The other side of the line has the amount. */
  isMuted: boolean;
  isStacked: boolean;
}

export function LineAmountInput({
  sideLabel,
  isMuted,
  isStacked,
  ...inputProps
}: LineAmountInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      {...inputProps}
      placeholder={isStacked ? sideLabel : undefined}
      variant="footnote"
      inputMode="decimal"
      autoCorrect={false}
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isStacked && styles.stacked,
        { borderColor: colors.outline },
        isMuted && { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
        isFocused && { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: AMOUNT_COLUMN_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field - 2,
    fontFamily: fontFamilies.semibold,
    textAlign: 'right',
  },
  stacked: { flex: 1 },
});
