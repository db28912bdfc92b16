import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../contexts/FormattersContext';
import { toIsoMonth } from '../../domain/dates';
import { findSale, getLastValueCents, type FixedAsset } from '../../domain/fixedAssets/fixedAssets';
import { Statistics } from '../shared/Statistics';
import { CardHeading } from '../wealth/CardHeading';
import { ChangeBadge } from './ChangeBadge';

export function FixedAssetCard({ asset }: { asset: FixedAsset }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, formatAmount, formatMonth } = useFormatters();
  const sale = findSale(asset);
  const valueCents = getLastValueCents(asset);
  const formatValue = (cents: number): string =>
    formatAmount(cents, { isRounded: cents % 10 ** currency.exponent === 0 });

  return (
    <Card onPress={() => navigation.navigate('FixedAssetDetail', { fixedAssetId: asset.id })}>
      <CardHeading
        accountId={asset.accountId}
        title={asset.name}
        subtitle={t(sale ? 'assets.sold' : 'assets.bought', {
          kind: t(`assets.kinds.${asset.kind}`),
          month: formatMonth(toIsoMonth(sale?.date ?? asset.acquiredOn), 'long'),
        })}
        trailing={<Icon name="chevron-forward" size={18} color="outline" />}
      />
      <Divider />
      <Statistics
        items={[
          { label: t('assets.cost'), value: formatValue(asset.costCents) },
          {
            label: t(sale ? 'assets.salePrice' : 'assets.currentValue'),
            value: formatValue(valueCents),
          },
        ]}
        trailing={<ChangeBadge valueCents={valueCents} previousCents={asset.costCents} />}
      />
    </Card>
  );
}
