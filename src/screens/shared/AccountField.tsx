import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import type { FieldProps } from '../../components/Field';
import { ListRow } from '../../components/ListRow';
import { SelectField } from '../../components/SelectField';
import { useAccounts } from '../../contexts/LedgerContext';
import { AccountPickerSheet, type AccountChoice } from './AccountPickerSheet';

interface AccountFieldProps extends FieldProps, AccountChoice {
  value: number | null;
  onChange: (accountId: number) => void;
  /** `row` is a ListRow, which shows no `hint`. */
  variant?: 'field' | 'row';
  placeholder?: string;
  isDisabled?: boolean;
}

/** Shows an account and opens the account picker. */
export function AccountField({
  value,
  onChange,
  variant = 'field',
  placeholder,
  types,
  filter,
  isForSearch,
  ...fieldProps
}: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const [isPicking, setIsPicking] = useState(false);
  const account = value === null ? undefined : accountsById.get(value);
  const emptyText = placeholder ?? t('accounts.picker.title');

  return (
    <>
      {variant === 'row' ? (
        <ListRow
          overline={fieldProps.label}
          title={account?.name ?? emptyText}
          titleColor={account ? 'text' : 'primaryText'}
          subtitle={fieldProps.error}
          leading={
            <CategoryIcon icon={account?.icon ?? 'help'} color={account?.color ?? 'slate'} />
          }
          onPress={fieldProps.isDisabled ? undefined : () => setIsPicking(true)}
          style={fieldProps.style}
        />
      ) : (
        <SelectField
          {...fieldProps}
          value={account?.name}
          placeholder={emptyText}
          leading={account && <CategoryIcon icon={account.icon} color={account.color} size={28} />}
          onPress={() => setIsPicking(true)}
        />
      )}
      <AccountPickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        value={value}
        onSelect={onChange}
        types={types}
        filter={filter}
        isForSearch={isForSearch}
      />
    </>
  );
}
