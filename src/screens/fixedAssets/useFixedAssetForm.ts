import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, number, object, string } from 'yup';
import { useFormatters } from '../../contexts/FormattersContext';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../domain/accountRules';
import type { IsoDate } from '../../domain/dates';
import {
  calculateValueCents,
  getLatestAcquisitionDate,
  type FixedAsset,
  type FixedAssetKind,
} from '../../domain/fixedAssets/fixedAssets';
import { useToday } from '../../hooks/useToday';
import { useFieldSchemas } from '../shared/useFieldSchemas';

interface FixedAssetFormValues {
  name: string;
  kind: FixedAssetKind;
  acquiredOn: IsoDate;
  cost: string;
  /** Empty while the value follows the cost. */
  value: string;
  accountId: number | null;
}

export function useFixedAssetForm(
  asset: FixedAsset | undefined,
): UseFormReturn<FixedAssetFormValues> {
  const { t } = useTranslation();
  const today = useToday();
  const { formatAmountInput, formatDate } = useFormatters();
  const { requiredText, amount } = useFieldSchemas();
  const latestDate = asset ? getLatestAcquisitionDate(asset, today) : today;
  const dateMessage = t('errors.acquisitionDateInvalid', {
    latestDate: formatDate(latestDate, 'long'),
  });
  const schema = object({
    name: requiredText(MAX_ACCOUNT_NAME_LENGTH),
    kind: mixed<FixedAssetKind>().required(),
    acquiredOn: string()
      .required()
      .test('date', dateMessage, (date) => date <= latestDate),
    cost: amount({ minimumCents: 0 }),
    value: amount({ isOptional: true, minimumCents: 0 }),
    accountId: number().nullable().defined(),
  });

  return useForm<FixedAssetFormValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      name: asset?.name ?? '',
      kind: asset?.kind ?? 'housing',
      acquiredOn: asset?.acquiredOn ?? today,
      cost: asset ? formatAmountInput(asset.costCents) : '',
      value: asset?.valuations.length ? formatAmountInput(calculateValueCents(asset)) : '',
      accountId: asset?.accountId ?? null,
    },
  });
}
