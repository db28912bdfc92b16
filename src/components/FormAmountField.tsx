import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../contexts/FormattersContext';
import { sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { Badge } from './Badge';
import { type FormTextFieldProps, FormTextField } from './FormTextField';

interface FormAmountFieldProps<Values extends FieldValues, Output> extends FormTextFieldProps<
  Values,
  Output
> {
  /** Adds a button for the minus sign, which the decimal keypad of iOS lacks. */
  hasSignToggle?: boolean;
}

/** The form value is the typed text; parse it with `parseAmountCents`. */
export function FormAmountField<Values extends FieldValues, Output = Values>({
  hasSignToggle = false,
  ...fieldProps
}: FormAmountFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { currency, formatAmountInput } = useFormatters();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  const signToggle = (
    <AppPressable
      role="button"
      accessibilityLabel={t('components.changeSign')}
      isDisabled={fieldProps.isDisabled}
      onPress={() => field.onChange(toggleSign(field.value ?? ''))}
      style={styles.signToggle}
    >
      <Badge tone="info" label="+/−" />
    </AppPressable>
  );

  return (
    <FormTextField
      inputMode="decimal"
      autoCorrect={false}
      placeholder={formatAmountInput(0)}
      suffix={currency.symbol}
      trailing={hasSignToggle && signToggle}
      {...fieldProps}
    />
  );
}

function toggleSign(text: string): string {
  const unsignedText = text.replace(/^\s*[-−+]?/, '');
  return /^\s*[-−]/.test(text) ? unsignedText : `-${unsignedText}`;
}

const styles = StyleSheet.create({
  signToggle: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.md },
});
