import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/Switch';
import { useAccounts } from '../../contexts/LedgerContext';
import { getTypeAppearance } from '../../domain/accountDefaults';
import { listPossibleParents } from '../../domain/accountRules';
import {
  ACCOUNT_TYPES,
  isPaymentAccount,
  type AccountType,
  type NamedAccount,
} from '../../domain/accounts';
import { useSaveAccount } from '../../hooks/accounts/useAccountMutations';
import { spacing } from '../../theme';
import { FormSheet } from '../shared/FormSheet';
import { OptionField } from '../shared/OptionField';
import { AppearanceFields } from './AppearanceFields';
import { BankField } from './BankField';
import { useAccountForm, type NewAccountSubject } from './useAccountForm';

interface AccountEditorSheetProps {
  isVisible: boolean;
  onClose: () => void;
  subject: NamedAccount | NewAccountSubject;
  /** The types that a new account may take. */
  types?: readonly AccountType[];
  onSaved?: (accountId: number) => void;
}

const AS_USER_CHANGE = { shouldDirty: true };

export function AccountEditorSheet({
  subject,
  types = ACCOUNT_TYPES,
  onSaved,
  ...sheetProps
}: AccountEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const account = 'id' in subject ? subject : undefined;
  const saveAccount = useSaveAccount(account?.id);
  const { form, moveNewAccount } = useAccountForm(subject);
  const { control, setValue } = form;
  const [type, parentId, bankId, isCash, icon, color] = useWatch({
    control,
    name: ['type', 'parentId', 'bankId', 'isCash', 'icon', 'color'],
  });
  const canHaveBank = isPaymentAccount({ type }) && !account?.role;

  const submitForm = form.handleSubmit(({ name, ...values }) => {
    // An unchanged seeded name keeps following the language.
    const customName = name === account?.name ? account.customName : name;
    saveAccount.run({ ...values, customName, bankId: canHaveBank ? bankId : null }, (accountId) => {
      sheetProps.onClose();
      onSaved?.(accountId);
    });
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(account ? 'accounts.editAccount' : 'accounts.newAccount')}
      form={form}
      action={saveAccount}
      onSubmit={submitForm}
    >
      <FormTextField control={control} name="name" label={t('common.name')} autoFocus={!account} />
      {!account && types.length > 1 && (
        <OptionField
          label={t('accounts.editor.type')}
          value={type}
          onChange={(newType) => moveNewAccount(newType)}
          options={types.map((value) => ({
            value,
            label: t(`accounts.editor.types.${value}`),
            description: t(`accounts.editor.typeHints.${value}`),
            leading: <CategoryIcon {...getTypeAppearance(value)} />,
          }))}
        />
      )}
      <OptionField
        label={t('accounts.editor.parent')}
        value={parentId}
        onChange={(id) =>
          account ? setValue('parentId', id, AS_USER_CHANGE) : moveNewAccount(type, id)
        }
        options={[
          { value: null, label: t('accounts.editor.topLevel') },
          ...listPossibleParents(accounts, account ?? { type }).map((parent) => ({
            value: parent.id,
            label: parent.name,
            leading: <CategoryIcon icon={parent.icon} color={parent.color} />,
          })),
        ]}
      />
      {canHaveBank && (
        <BankField value={bankId} onChange={(id) => setValue('bankId', id, AS_USER_CHANGE)} />
      )}
      {type === 'asset' && !account?.role && (
        <SwitchRow
          title={t('accounts.editor.isCash')}
          subtitle={t('accounts.editor.isCashHint')}
          value={isCash}
          onValueChange={(value) => setValue('isCash', value, AS_USER_CHANGE)}
          style={styles.switchRow}
        />
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('accounts.editor.code')}
        autoCorrect={false}
      />
      <AppearanceFields
        icon={icon}
        color={color}
        onChangeIcon={(value) => setValue('icon', value, AS_USER_CHANGE)}
        onChangeColor={(value) => setValue('color', value, AS_USER_CHANGE)}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.lg },
});
