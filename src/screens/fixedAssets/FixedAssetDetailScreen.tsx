import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeaderFigure } from '../../components/HeaderFigure';
import { IconButton } from '../../components/IconButton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  calculateGainCents,
  findSale,
  getLastValueCents,
  type FixedAsset,
  type Valuation,
} from '../../domain/fixedAssets/fixedAssets';
import { useFixedAssets } from '../../hooks/fixedAssets/useFixedAssets';
import type { StackScreenProps } from '../../navigation/routes';
import { Statistics } from '../shared/Statistics';
import { useResumableSheet } from '../shared/useSheet';
import { PendingScreen } from '../wealth/PendingScreen';
import { FixedAssetActions } from './FixedAssetActions';
import { ValuationHistory } from './ValuationHistory';
import { ValuationSheet } from './ValuationSheet';
import { ValueChartCard } from './ValueChartCard';

export function FixedAssetDetailScreen({
  route,
}: StackScreenProps<'FixedAssetDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useFixedAssets();
  const asset = query.data?.find(({ id }) => id === route.params.fixedAssetId);
  if (asset) return <FixedAssetDetail asset={asset} />;
  return <PendingScreen query={query} notFoundMessage={t('errors.fixedAssetNotFound')} />;
}

function FixedAssetDetail({ asset }: { asset: FixedAsset }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const valuationSheet = useResumableSheet<Valuation | undefined>('valuation');
  const isSold = findSale(asset) !== null;
  const gainText = formatAmount(calculateGainCents(asset), { sign: 'always' });

  return (
    <StackScreenLayout
      title={asset.name}
      onBack={navigation.goBack}
      action={
        <IconButton
          variant="header"
          icon="create-outline"
          accessibilityLabel={t('assets.editor.editTitle')}
          onPress={() => navigation.navigate('FixedAssetEditor', { fixedAssetId: asset.id })}
        />
      }
      hero={
        <HeaderFigure
          label={t(isSold ? 'assets.salePrice' : 'assets.currentValue')}
          cents={getLastValueCents(asset)}
        >
          <Statistics
            isOnHeader
            items={[
              { label: t('assets.cost'), value: formatAmount(asset.costCents) },
              { label: t('assets.gain'), value: gainText },
            ]}
          />
        </HeaderFigure>
      }
      footer={
        !isSold && (
          <Button
            icon="trending-up"
            label={t('assets.valuation.title')}
            onPress={() => valuationSheet.open(undefined)}
          />
        )
      }
    >
      <ValueChartCard asset={asset} />
      <ValuationHistory asset={asset} onEdit={valuationSheet.open} />
      <FixedAssetActions asset={asset} />
      <ValuationSheet
        key={valuationSheet.key}
        isVisible={valuationSheet.isVisible}
        onClose={valuationSheet.close}
        asset={asset}
        valuation={valuationSheet.subject}
      />
    </StackScreenLayout>
  );
}
