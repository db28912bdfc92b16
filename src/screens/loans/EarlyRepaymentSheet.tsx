import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, mixed, object, string } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FieldError } from '../../components/Field';
import { FormAmountField } from '../../components/FormAmountField';
import { useFormatters } from '../../contexts/FormattersContext';
import { getLaterDate } from '../../domain/dates';
import { buildExpectedDebit } from '../../domain/loans/instalmentSplits';
import { findNewRevisionError, type Loan } from '../../domain/loans/loans';
import { summarizeSchedule } from '../../domain/loans/scheduleViews';
import type { RepaymentEffect } from '../../domain/loans/loanSchedule';
import { usePaymentMatch } from '../../hooks/linkedAccounts/useLinkedAccounts';
import { useRepayLoanEarly } from '../../hooks/loans/useLoanMutations';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToday } from '../../hooks/useToday';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { PaymentMatchField } from '../wealth/PaymentMatchField';
import { RepaymentComparison } from './RepaymentComparison';

interface EarlyRepaymentSheetProps extends Omit<SheetProps, 'title'> {
  loan: Loan;
}

export function EarlyRepaymentSheet({
  loan: currentLoan,
  ...sheetProps
}: EarlyRepaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const schemas = useFieldSchemas();
  const repayLoanEarly = useRepayLoanEarly();
  // The loan as it was on opening, so that the closing sheet does not simulate a second repayment.
  const [loan] = useState(currentLoan);
  const form = useForm({
    resolver: yupResolver(
      object({
        amount: schemas.amount(),
        fee: schemas.amount({ isOptional: true, minimumCents: 0 }),
        date: string().required(),
        effect: mixed<RepaymentEffect>().required(),
        isNewEntry: boolean().required(),
      }),
    ),
    defaultValues: {
      amount: '',
      fee: '',
      date: getLaterDate(today, loan.startDate),
      effect: 'shorterTerm' as RepaymentEffect,
      isNewEntry: false,
    },
  });
  const { control, handleSubmit } = form;

  const [amount, fee, date] = useWatch({ control, name: ['amount', 'fee', 'date'] });
  const amountCents = schemas.toCents(amount);
  const feeCents = schemas.toCents(fee);
  const repayment = { kind: 'earlyRepayment', date, amountCents, effect: 'shorterTerm' } as const;
  const error = amountCents > 0 ? findNewRevisionError(loan, repayment) : null;
  const isValid = amountCents > 0 && !error;
  const debit = buildExpectedDebit(loan, date, amountCents + feeCents);
  const match = usePaymentMatch(isValid ? debit : null);

  const submitForm = handleSubmit(({ effect, isNewEntry }) => {
    const input = { loanId: loan.id, date, amountCents, feeCents, effect, isNewEntry };
    if (isValid) repayLoanEarly.run(input, sheetProps.onClose);
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('loans.repayment.title')}
      form={form}
      action={repayLoanEarly}
      submitLabel={t('loans.repayment.submit')}
      onSubmit={submitForm}
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t('loans.repayment.amount')}
        hint={t('loans.repayment.amountHint', {
          amount: formatAmount(summarizeSchedule(loan, date).remainingCents),
        })}
      />
      <FormDateField control={control} name="date" label={t('common.date')} />
      {error && <FieldError message={getErrorMessage(error)} />}
      {isValid && (
        <Controller
          control={control}
          name="effect"
          render={({ field }) => (
            <RepaymentComparison
              loan={loan}
              repayment={{ ...repayment, effect: field.value }}
              onChangeEffect={field.onChange}
            />
          )}
        />
      )}
      <FormAmountField control={control} name="fee" label={t('loans.repayment.fee')} />
      <PaymentMatchField control={control} name="isNewEntry" match={match} />
    </FormSheet>
  );
}
