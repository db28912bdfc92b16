import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing, typography } from '../../theme';

export const MAX_AMOUNT_TEXT_LENGTH = 18;
/** Room for the caret, and for a character that is typed before the field has grown. */
const CARET_WIDTH = 40;

interface HeroAmountInputProps {
  sign: '+' | '−' | '';
  value: string;
  onChangeText: (text: string) => void;
  hasAutoFocus: boolean;
}

/** The large amount of the header, which stays centred and shrinks as it gets longer. */
export function HeroAmountInput({
  sign,
  value,
  onChangeText,
  hasAutoFocus,
}: HeroAmountInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currency, language, formatAmountInput } = useFormatters();
  const [availableWidth, handleLayout] = useMeasuredWidth();
  const inputRef = useRef<TextInput>(null);

  const placeholder = formatAmountInput(0);
  const prefix = language === 'en' ? sign + currency.symbol : sign;
  const suffix = language === 'en' ? '' : `\u00a0${currency.symbol}`;
  const { fontSize, lineHeight, letterSpacing } = typography.amountInput;
  const naturalWidth = estimateTextWidth(prefix + (value || placeholder) + suffix, fontSize);
  const textWidth = availableWidth - CARET_WIDTH;
  const scale = textWidth > 0 ? Math.min(1, textWidth / naturalWidth) : 1;
  const font = { fontSize: fontSize * scale, letterSpacing: letterSpacing * scale };
  const valueColor = sign === '+' ? 'onHeaderPositive' : 'onHeader';
  const textProps = {
    'aria-hidden': true,
    variant: 'amountInput',
    allowFontScaling: false,
    color: value ? valueColor : 'onHeaderMuted',
  } as const;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLayout={handleLayout}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}
    >
      <AppText {...textProps} style={font}>
        {prefix}
      </AppText>
      <View style={styles.field}>
        {/* A TextInput does not take the width of its text, so this invisible copy sets it. */}
        <AppText {...textProps} numberOfLines={1} style={[font, styles.invisible]}>
          {value || placeholder}
        </AppText>
        <AppTextInput
          ref={inputRef}
          isOnHeader
          variant="amountInput"
          accessibilityLabel={t('entryEditor.amount')}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          inputMode="decimal"
          autoCorrect={false}
          autoFocus={hasAutoFocus}
          allowFontScaling={false}
          maxLength={MAX_AMOUNT_TEXT_LENGTH}
          style={[font, styles.input, { height: lineHeight, color: colors[valueColor] }]}
        />
      </View>
      <AppText {...textProps} style={font}>
        {suffix}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.sm },
  field: { marginRight: -CARET_WIDTH },
  invisible: { opacity: 0, paddingRight: CARET_WIDTH },
  input: { position: 'absolute', left: 0, width: '100%' },
});
