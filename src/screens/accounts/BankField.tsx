import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBanks } from '../../hooks/accounts/useAccountQueries';
import { OptionField } from '../shared/OptionField';
import { useSheet } from '../shared/useSheet';
import { BankEditorSheet } from './BankEditorSheet';

const NEW_BANK = 'new';

interface BankFieldProps {
  value: number | null;
  onChange: (bankId: number | null) => void;
}

export function BankField({ value, onChange }: BankFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: banks = [] } = useBanks();
  const editor = useSheet();
  return (
    <>
      <OptionField<number | null | typeof NEW_BANK>
        label={t('accounts.editor.bank')}
        value={value}
        onChange={(choice) => (choice === NEW_BANK ? editor.open() : onChange(choice))}
        options={[
          { value: null, label: t('accounts.editor.noBank') },
          ...banks.map((bank) => ({ value: bank.id, label: bank.name })),
          { value: NEW_BANK, label: `${t('accounts.banks.add')}…` },
        ]}
      />
      <BankEditorSheet
        key={editor.key}
        isVisible={editor.isVisible}
        onClose={editor.close}
        onSaved={onChange}
      />
    </>
  );
}
