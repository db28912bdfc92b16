import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { FieldError } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { useAccounts } from '../../contexts/LedgerContext';
import { findAccount } from '../../domain/journal/categories';
import { spacing } from '../../theme';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { useSheet } from '../shared/useSheet';

interface PaymentAccountRowProps {
  label: string;
  value: number | null;
  error: string | undefined;
  action: ReactElement | undefined;
  onChange: (accountId: number) => void;
}

export function PaymentAccountRow({
  label,
  value,
  error,
  action,
  onChange,
}: PaymentAccountRowProps): ReactElement {
  const { t } = useTranslation();
  const account = findAccount(useAccounts().accountsById, value);
  const sheet = useSheet();
  return (
    <View>
      <ListRow
        overline={label}
        title={account?.name ?? t('components.choose')}
        titleColor={account ? 'text' : 'primaryText'}
        leading={
          <CategoryIcon icon={account?.icon ?? 'wallet'} color={account?.color ?? 'slate'} />
        }
        action={action}
        onPress={sheet.open}
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
      <AccountPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        types={['asset', 'liability']}
        value={value}
        onSelect={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
