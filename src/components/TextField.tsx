import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { type AppTextInputProps, AppTextInput } from './AppTextInput';
import { type FieldProps, Field, useFieldBoxStyle } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<AppTextInputProps, 'style' | 'accessibilityLabel' | 'variant' | 'isOnHeader'> {
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  isDisabled?: boolean;
  /** A unit after the text, such as a currency symbol. */
  suffix?: string;
  /** Inside the box, after the text. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
}

const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** Android's keyboards learn a revealed password unless the field still declares it as one. */
const REVEALED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : undefined;

export function TextField({
  label,
  error,
  hint,
  style,
  isPassword = false,
  isDisabled = false,
  suffix,
  trailing,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, hasError: Boolean(error), isDisabled });

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={boxStyle}>
        <AppTextInput
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : undefined}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {suffix ? (
          <AppText color="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              isRevealed ? 'components.hidePassword' : 'components.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: spacing.md },
  suffix: { paddingRight: 14 },
});
