import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { AppText } from '../../components/AppText';
import { FormAmountField } from '../../components/FormAmountField';
import { useFormatters } from '../../contexts/FormattersContext';
import type { NamedAccount } from '../../domain/accounts';
import type { KnownBalance } from '../../domain/openingEntries';
import { useSaveKnownBalance } from '../../hooks/accounts/useAccountMutations';
import { useToday } from '../../hooks/useToday';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';

export interface KnownBalanceSubject {
  account: NamedAccount;
  isOpening: boolean;
  /** The balance to start from, when the user changes one. */
  knownBalance?: KnownBalance;
}

interface KnownBalanceSheetProps {
  isVisible: boolean;
  onClose: () => void;
  subject: KnownBalanceSubject;
}

export function KnownBalanceSheet({
  subject,
  ...sheetProps
}: KnownBalanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatters();
  const { amount, toCents } = useFieldSchemas();
  const today = useToday();
  const { account, isOpening, knownBalance } = subject;
  const saveBalance = useSaveKnownBalance(isOpening);
  const form = useForm({
    defaultValues: {
      balance: knownBalance ? formatAmountInput(knownBalance.balanceCents) : '',
      date: knownBalance?.date ?? today,
    },
    resolver: yupResolver(
      object({ balance: amount({ minimumCents: -Infinity }), date: string().required() }),
    ),
  });
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(({ balance, date }) => {
    // Saving today's balance again would move its moment past the entries typed since.
    if (knownBalance && !isDirty) return sheetProps.onClose();
    saveBalance.run(
      { accountId: account.id, date, balanceCents: toCents(balance) },
      sheetProps.onClose,
    );
  });

  return (
    <FormSheet
      {...sheetProps}
      title={account.name}
      form={form}
      action={saveBalance}
      onSubmit={submitForm}
    >
      <AppText color="textMuted">
        {t(isOpening ? 'accounts.balances.openingHint' : 'accounts.balances.checkHint')}
      </AppText>
      <FormAmountField
        autoFocus
        hasSignToggle
        control={form.control}
        name="balance"
        label={t(
          account.type === 'liability' ? 'accounts.detail.amountOwed' : 'accounts.detail.balance',
        )}
      />
      <FormDateField control={form.control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}
