import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, number, object } from 'yup';
import type { SheetProps } from '../../components/BottomSheet';
import { FormAmountField } from '../../components/FormAmountField';
import { useAccounts } from '../../contexts/LedgerContext';
import type { IsoDate } from '../../domain/dates';
import {
  buildExpectedProceeds,
  getEarliestSaleDate,
  type FixedAsset,
} from '../../domain/fixedAssets/fixedAssets';
import { findDefaultPaymentAccountId } from '../../domain/linkedAccounts/linkedAccounts';
import { useSellFixedAsset } from '../../hooks/fixedAssets/useFixedAssets';
import { usePaymentMatch } from '../../hooks/linkedAccounts/useLinkedAccounts';
import { useToday } from '../../hooks/useToday';
import { FormDateField } from '../shared/FormDateField';
import { FormSheet } from '../shared/FormSheet';
import { useFieldSchemas } from '../shared/useFieldSchemas';
import { PaymentAccountField } from '../wealth/AccountFields';
import { PaymentMatchField } from '../wealth/PaymentMatchField';
import { useValuationDateSchema } from './useValuationDateSchema';

interface SaleSheetProps extends Omit<SheetProps, 'title'> {
  asset: FixedAsset;
}

interface SaleFormValues {
  price: string;
  date: IsoDate;
  receivingAccountId: number;
  isNewEntry: boolean;
}

export function SaleSheet({ asset, ...sheetProps }: SaleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { amount, toCents } = useFieldSchemas();
  const sellAsset = useSellFixedAsset();
  const form = useForm<SaleFormValues>({
    resolver: yupResolver(
      object({
        price: amount({ minimumCents: 0 }),
        date: useValuationDateSchema(getEarliestSaleDate(asset)),
        receivingAccountId: number().required(t('errors.paymentAccountInvalid')),
        isNewEntry: boolean().required(),
      }),
    ),
    defaultValues: {
      price: '',
      date: useToday(),
      receivingAccountId: findDefaultPaymentAccountId(useAccounts().accounts) ?? undefined,
      isNewEntry: false,
    },
  });
  const { control, handleSubmit } = form;

  const [price, date, receivingAccountId] = useWatch({
    control,
    name: ['price', 'date', 'receivingAccountId'],
  });
  const sale = { date, receivingAccountId, priceCents: toCents(price) };
  const match = usePaymentMatch(sale.priceCents > 0 ? buildExpectedProceeds(asset, sale) : null);

  const submitForm = handleSubmit(({ isNewEntry }) =>
    sellAsset.run({ ...sale, fixedAssetId: asset.id, isNewEntry }, sheetProps.onClose),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={t('assets.sale.title')}
      form={form}
      action={sellAsset}
      submitLabel={t('assets.sale.submit')}
      onSubmit={submitForm}
    >
      <FormAmountField
        control={control}
        name="price"
        label={t('assets.salePrice')}
        hint={t('assets.sale.priceHint')}
      />
      <FormDateField control={control} name="date" label={t('common.date')} />
      <PaymentAccountField
        control={control}
        name="receivingAccountId"
        label={t('assets.sale.receivingAccount')}
      />
      <PaymentMatchField control={control} name="isNewEntry" match={match} />
    </FormSheet>
  );
}
