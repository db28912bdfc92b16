import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object, string } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FormAmountField } from '../../components/FormAmountField';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { findBudgetCents } from '../../domain/budget/budgetReport';
import { shiftMonth, type IsoMonth } from '../../domain/dates';
import { isDateLocked } from '../../domain/fiscalYears';
import { useSaveBudgets, type BudgetPlan } from '../../hooks/budget/useBudgets';
import { capitalize } from '../../i18n/formatDates';
import { FormAccountField } from '../shared/FormAccountField';
import { FormSheet } from '../shared/FormSheet';
import { OptionField } from '../shared/OptionField';
import { useFieldSchemas } from '../shared/useFieldSchemas';

/** From the next month back over a whole fiscal year. */
const START_MONTH_OFFSETS = Array.from({ length: 13 }, (_, index) => 1 - index);

interface BudgetEditorSheetProps extends Omit<SheetProps, 'title'> {
  /** Null lets the user choose it. */
  accountId: number | null;
  month: IsoMonth;
  plan: BudgetPlan;
  onSaved: (startMonth: IsoMonth) => void;
}

export function BudgetEditorSheet({
  accountId: fixedAccountId,
  month,
  plan: { changes, averages },
  onSaved,
  ...sheetProps
}: BudgetEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput, formatMonth } = useFormatters();
  const { amount: amountSchema, toCents } = useFieldSchemas();
  const { accountsById } = useAccounts();
  const { lockedThroughDate } = useFiscalYears();
  const saveBudgets = useSaveBudgets();
  const fixedAccount = fixedAccountId === null ? undefined : accountsById.get(fixedAccountId);
  const currentCents = fixedAccount ? findBudgetCents(changes, fixedAccount.id, month) : null;
  const form = useForm<{ accountId: number; amount: string; startMonth: IsoMonth }>({
    defaultValues: {
      accountId: fixedAccountId ?? undefined,
      amount: currentCents === null ? '' : formatAmountInput(currentCents),
      startMonth: month,
    },
    resolver: yupResolver(
      object({
        accountId: number().required(t('budget.editor.chooseCategory')),
        amount: amountSchema({ minimumCents: 0 }),
        startMonth: string().required(),
      }),
    ),
  });
  const { control } = form;
  const [accountId, startMonth] = useWatch({ control, name: ['accountId', 'startMonth'] });
  const averageCents = averages.centsByAccountId.get(accountId);
  const nextChange = changes.find(
    (change) => change.accountId === accountId && change.startMonth > startMonth,
  );
  const monthOptions = START_MONTH_OFFSETS.map((offset) => shiftMonth(month, offset))
    .filter((value) => !isDateLocked(`${value}-01`, lockedThroughDate))
    .map((value) => ({ value, label: capitalize(formatMonth(value, 'long')) }));

  const submitForm = form.handleSubmit(({ amount }) => {
    const amounts = [{ accountId, amountCents: toCents(amount) }];
    saveBudgets.run({ startMonth, amounts }, () => {
      sheetProps.onClose();
      onSaved(startMonth);
    });
  });

  return (
    <FormSheet
      {...sheetProps}
      title={fixedAccount?.name ?? t('budget.editor.title')}
      form={form}
      action={saveBudgets}
      onSubmit={submitForm}
    >
      {fixedAccountId === null && (
        <FormAccountField
          control={control}
          name="accountId"
          label={t('budget.editor.category')}
          placeholder={t('budget.editor.chooseCategory')}
          hint={t('budget.editor.categoryHint')}
          types={['expense']}
        />
      )}
      <FormAmountField
        autoFocus={fixedAccountId !== null}
        control={control}
        name="amount"
        label={t('budget.editor.amount')}
        hint={
          averageCents === undefined
            ? undefined
            : t('budget.editor.average', {
                count: averages.monthCount,
                amount: formatAmount(averageCents),
              })
        }
      />
      <Controller
        control={control}
        name="startMonth"
        render={({ field }) => (
          <OptionField
            label={t('budget.editor.startMonth')}
            options={monthOptions}
            value={field.value}
            onChange={field.onChange}
            hint={
              nextChange
                ? t('budget.editor.untilHint', {
                    month: formatMonth(nextChange.startMonth, 'long'),
                  })
                : t('budget.editor.startHint')
            }
          />
        )}
      />
    </FormSheet>
  );
}
