import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormTextField } from '../../components/FormTextField';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../domain/accountRules';
import type { Bank } from '../../domain/accounts';
import { useSaveBank } from '../../hooks/accounts/useAccountMutations';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';

interface BankEditorSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Undefined creates a bank. */
  bank?: Bank;
  onSaved?: (bankId: number) => void;
}

export function BankEditorSheet({
  bank,
  onSaved,
  ...sheetProps
}: BankEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveBank = useSaveBank(bank?.id);
  const schema = object({ name: useFieldSchemas().requiredText(MAX_ACCOUNT_NAME_LENGTH) });
  const form = useForm({
    defaultValues: { name: bank?.name ?? '' },
    resolver: yupResolver(schema),
  });

  const submitForm = form.handleSubmit(({ name }) =>
    saveBank.run(name, (bankId) => {
      sheetProps.onClose();
      onSaved?.(bankId);
    }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t(bank ? 'accounts.banks.renameTitle' : 'accounts.banks.add')}
      form={form}
      action={saveBank}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
