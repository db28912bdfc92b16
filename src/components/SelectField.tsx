import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { type FieldProps, Field, useFieldBoxStyle } from './Field';
import { type IconName, Icon } from './Icon';

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice; without one the field shows `placeholder`. */
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => void;
  leading?: ReactNode;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A field that opens a picker, usually an OptionSheet. */
export function SelectField({
  value,
  placeholder,
  onPress,
  leading,
  icon = 'chevron-down',
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(fieldProps.error), isDisabled });
  const text = value || (placeholder ?? t('components.choose'));
  return (
    <Field {...fieldProps}>
      <AppPressable
        role="button"
        accessibilityLabel={`${fieldProps.label}, ${text}`}
        isDisabled={isDisabled}
        onPress={() => onPress()}
        style={[boxStyle, styles.box]}
      >
        {leading}
        <AppText color={value && !isDisabled ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </AppText>
        {!isDisabled && <Icon name={icon} size={17} color="textMuted" />}
      </AppPressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 6 },
  value: { flex: 1 },
});
