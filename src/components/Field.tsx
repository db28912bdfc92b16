import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="footnote" weight="medium" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useIosAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="footnote" weight="medium" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

interface FieldBoxState {
  isFocused?: boolean;
  hasError: boolean;
  isDisabled: boolean;
}

/** The outlined box of a form control. */
export function useFieldBoxStyle({
  isFocused = false,
  hasError,
  isDisabled,
}: FieldBoxState): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  if (isDisabled)
    return [styles.box, { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted }];

  const activeColor = hasError ? colors.error : colors.primary;
  const isActive = isFocused || hasError;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: isActive ? activeColor : colors.outline },
    // A shadow thickens the border without moving the content.
    isActive && { boxShadow: `0 0 0 1px ${activeColor}` },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
});
