import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useAccounts } from '../../contexts/LedgerContext';
import type { AccountType } from '../../domain/accounts';
import {
  isLinkableAccount,
  isUsablePaymentAccount,
} from '../../domain/linkedAccounts/linkedAccounts';
import { useAccountLinks } from '../../hooks/linkedAccounts/useLinkedAccounts';
import { AccountField } from '../shared/AccountField';
import { OptionField } from '../shared/OptionField';

/** The form value is an account id, or null. */
interface FormAccountProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** The account of a loan or an asset; null stands for a new one. It is chosen once, at creation. */
export function LinkedAccountField<Values extends FieldValues>({
  type,
  isDisabled,
  ...controller
}: FormAccountProps<Values> & { type: AccountType; isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController(controller);
  const context = { accounts: useAccounts().accounts, links: useAccountLinks() };
  const accounts = context.accounts.filter(
    (account) => account.id === field.value || isLinkableAccount(account, type, context),
  );
  const hintKey = field.value === null ? 'newAccountHint' : 'existingAccountHint';

  return (
    <OptionField<number | null>
      label={t('assets.linked.account')}
      hint={isDisabled ? undefined : t(`assets.linked.${hintKey}`)}
      isDisabled={isDisabled}
      value={field.value}
      onChange={field.onChange}
      options={[
        {
          value: null,
          label: t('assets.linked.newAccount'),
          leading: <CategoryIcon icon="add" color="blue" />,
        },
        ...accounts.map(({ id, name, icon, color }) => ({
          value: id,
          label: name,
          leading: <CategoryIcon icon={icon} color={color} />,
        })),
      ]}
    />
  );
}

export function PaymentAccountField<Values extends FieldValues>({
  label,
  ...controller
}: FormAccountProps<Values> & { label: string }): ReactElement {
  const { field, fieldState } = useController(controller);
  const links = useAccountLinks();
  return (
    <AccountField
      label={label}
      types={['asset', 'liability']}
      filter={(account) => isUsablePaymentAccount(account, links)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
