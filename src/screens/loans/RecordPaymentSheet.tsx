import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';
import { Banner } from '../../components/Banner';
import type { SheetProps } from '../../components/BottomSheet';
import { FormAmountField } from '../../components/FormAmountField';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  buildExpectedDebit,
  getInstalmentToleranceCents,
  splitInstalment,
} from '../../domain/loans/instalmentSplits';
import type { Loan } from '../../domain/loans/loans';
import type { Instalment } from '../../domain/loans/loanStatus';
import { usePaymentMatch } from '../../hooks/linkedAccounts/useLinkedAccounts';
import { useRecordInstalment } from '../../hooks/loans/useLoanMutations';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { PaymentMatchField } from '../wealth/PaymentMatchField';
import { SplitStatistics } from './SplitStatistics';

interface RecordPaymentSheetProps extends SheetProps {
  loan: Loan;
  instalment: Instalment;
}

export function RecordPaymentSheet({
  loan,
  instalment,
  ...sheetProps
}: RecordPaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency, formatAmountInput } = useFormatters();
  const schemas = useFieldSchemas();
  const recordInstalment = useRecordInstalment();
  const form = useForm({
    resolver: yupResolver(
      object({
        date: string().required(),
        amount: schemas.amount(),
        isNewEntry: boolean().required(),
      }),
    ),
    defaultValues: {
      date: instalment.dueDate,
      amount: formatAmountInput(instalment.totalCents),
      isNewEntry: false,
    },
  });
  const { control, handleSubmit } = form;
  const [date, amount, isNewEntry] = useWatch({ control, name: ['date', 'amount', 'isNewEntry'] });
  const amountCents = schemas.toCents(amount);
  const debit = buildExpectedDebit(loan, date, amountCents, getInstalmentToleranceCents(currency));
  const match = usePaymentMatch(amountCents > 0 ? debit : null);
  const paidCents = match && !isNewEntry ? -match.netCents : amountCents;

  const submitForm = handleSubmit(() => {
    const record = { loanId: loan.id, period: instalment.period, date, amountCents, isNewEntry };
    recordInstalment.run(record, sheetProps.onClose);
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      action={recordInstalment}
      submitLabel={t('loans.payment.submit')}
      onSubmit={submitForm}
    >
      {instalment.state === 'paid' && <Banner message={t('loans.payment.countedNote')} />}
      <FormAmountField
        control={control}
        name="amount"
        label={t('loans.payment.amount')}
        hint={t('loans.payment.amountHint')}
      />
      <FormDateField control={control} name="date" label={t('common.date')} />
      <PaymentMatchField control={control} name="isNewEntry" match={match} />
      <SplitStatistics splits={[splitInstalment(loan, instalment, paidCents)]} />
    </FormSheet>
  );
}
