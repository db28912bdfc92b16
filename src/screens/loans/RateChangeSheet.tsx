import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FieldError } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { useFormatters } from '../../contexts/FormattersContext';
import { getLaterDate } from '../../domain/dates';
import { findNewRevisionError, parseRatePct, type Loan } from '../../domain/loans/loans';
import { simulateRevision } from '../../domain/loans/revisionOutcomes';
import type { RateChange } from '../../domain/loans/loanSchedule';
import { useChangeLoanRate } from '../../hooks/loans/useLoanMutations';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToday } from '../../hooks/useToday';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { Statistics } from '../shared/Statistics';
import { useRateSchema } from './useRateSchema';

interface RateChangeSheetProps extends Omit<SheetProps, 'title'> {
  loan: Loan;
}

export function RateChangeSheet({
  loan: currentLoan,
  ...sheetProps
}: RateChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const changeLoanRate = useChangeLoanRate();
  // The loan as it was on opening, so that the comparison holds while the sheet closes.
  const [loan] = useState(currentLoan);
  const form = useForm({
    resolver: yupResolver(object({ rate: useRateSchema(), date: string().required() })),
    defaultValues: { rate: '', date: getLaterDate(today, loan.startDate) },
  });
  const { control, handleSubmit } = form;

  const [rate, date] = useWatch({ control, name: ['rate', 'date'] });
  const annualRatePct = parseRatePct(rate);
  const rateChange: RateChange | null =
    annualRatePct === null ? null : { kind: 'rateChange', date, annualRatePct };
  const error = rateChange && findNewRevisionError(loan, rateChange);
  const outcome = rateChange && !error ? simulateRevision(loan, rateChange) : null;

  const submitForm = handleSubmit(() => {
    if (!rateChange || error) return;
    changeLoanRate.run({ ...rateChange, loanId: loan.id }, sheetProps.onClose);
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('loans.rateChange.title')}
      form={form}
      action={changeLoanRate}
      submitLabel={t('loans.rateChange.submit')}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="rate"
        label={t('loans.rateChange.rate')}
        inputMode="decimal"
        suffix="%"
      />
      <FormDateField
        control={control}
        name="date"
        label={t('common.date')}
        hint={t('loans.rateChange.dateHint')}
      />
      {error && <FieldError message={getErrorMessage(error)} />}
      {outcome && (
        <Statistics
          items={[
            { label: t('loans.monthlyPayment'), value: formatAmount(outcome.paymentCents) },
            {
              label: t('loans.rateChange.interestChange'),
              value: formatAmount(-outcome.savedInterestCents, { sign: 'always' }),
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
