import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FormAmountField } from '../../components/FormAmountField';
import { useFormatters } from '../../contexts/FormattersContext';
import type { FixedAsset, Valuation } from '../../domain/fixedAssets/fixedAssets';
import { useRevalueFixedAsset } from '../../hooks/fixedAssets/useFixedAssets';
import { useToday } from '../../hooks/useToday';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { useValuationDateSchema } from './useValuationDateSchema';

interface ValuationSheetProps extends Omit<SheetProps, 'title'> {
  asset: FixedAsset;
  /** The valuation whose value changes; undefined adds one. */
  valuation: Valuation | undefined;
}

export function ValuationSheet({
  asset,
  valuation,
  ...sheetProps
}: ValuationSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmountInput } = useFormatters();
  const { amount, toCents } = useFieldSchemas();
  const revalueAsset = useRevalueFixedAsset();
  const form = useForm({
    resolver: yupResolver(
      object({
        value: amount({ minimumCents: 0 }),
        date: useValuationDateSchema(asset.acquiredOn),
      }),
    ),
    defaultValues: {
      value: valuation ? formatAmountInput(valuation.valueCents) : '',
      date: valuation?.date ?? today,
    },
  });
  const { control, handleSubmit } = form;

  const submitForm = handleSubmit(({ value, date }) => {
    const input = { fixedAssetId: asset.id, date, valueCents: toCents(value) };
    revalueAsset.run(input, sheetProps.onClose);
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('assets.valuation.title')}
      form={form}
      action={revalueAsset}
      onSubmit={submitForm}
    >
      <FormAmountField
        control={control}
        name="value"
        label={t('assets.valuation.value')}
        hint={t('assets.valuation.hint')}
        autoFocus
      />
      <FormDateField
        control={control}
        name="date"
        label={t('common.date')}
        isDisabled={valuation !== undefined}
      />
    </FormSheet>
  );
}
