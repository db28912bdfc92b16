import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CardSkeleton } from '../../components/Skeleton';
import {
  calculateValueCents,
  findSale,
  type FixedAsset,
} from '../../domain/fixedAssets/fixedAssets';
import { sumCents } from '../../domain/money';
import { useFixedAssets } from '../../hooks/fixedAssets/useFixedAssets';
import { QueryContent } from '../shared/QueryContent';
import { CardGrid } from '../wealth/CardGrid';
import { WealthTabLayout } from '../wealth/WealthTabLayout';
import { FixedAssetCard } from './FixedAssetCard';

export function FixedAssetsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFixedAssets();
  const addAsset = (): void => navigation.navigate('FixedAssetEditor');

  function renderAssets(assets: FixedAsset[]): ReactElement {
    if (assets.length === 0) {
      return (
        <EmptyState
          illustration="list"
          icon="home"
          title={t('assets.empty.title')}
          message={t('assets.empty.message')}
          action={{ label: t('assets.addAsset'), icon: 'add', onPress: addAsset }}
        />
      );
    }
    const renderCard = (asset: FixedAsset): ReactElement => (
      <FixedAssetCard key={asset.id} asset={asset} />
    );
    return (
      <>
        <CardGrid cards={assets.filter((asset) => !findSale(asset)).map(renderCard)} />
        <CardGrid title={t('assets.soldSection')} cards={assets.filter(findSale).map(renderCard)} />
      </>
    );
  }

  return (
    <WealthTabLayout
      label={t('assets.currentValue')}
      todayLabel={t('assets.valueToday')}
      totalCents={query.data && sumCents(query.data, calculateValueCents)}
      isError={query.isError}
      addLabel={t('assets.addAsset')}
      onAdd={addAsset}
    >
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {renderAssets}
      </QueryContent>
    </WealthTabLayout>
  );
}
