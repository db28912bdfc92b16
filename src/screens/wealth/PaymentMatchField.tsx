import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../components/Switch';
import { useFormatters } from '../../contexts/FormattersContext';
import type { PaymentMatch } from '../../domain/linkedAccounts/matchPayments';
import { spacing } from '../../theme';

interface PaymentMatchFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A boolean field: true posts a new entry in spite of `match`. */
  name: FieldPath<Values>;
  match: PaymentMatch | null;
}

/** Names the entry that the form will reuse, and lets the user refuse it. */
export function PaymentMatchField<Values extends FieldValues>({
  match,
  ...controller
}: PaymentMatchFieldProps<Values>): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { field } = useController(controller);
  if (!match) return null;

  const details = [
    match.description,
    formatDate(match.date, 'medium'),
    formatAmount(match.netCents, { sign: 'always' }),
  ];
  return (
    <SwitchRow
      title={t('assets.linked.useMatch')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={!field.value}
      onValueChange={(usesMatch) => field.onChange(!usesMatch)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
});
