import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { findSale, type FixedAsset } from '../../domain/fixedAssets/fixedAssets';
import { useCancelSale } from '../../hooks/fixedAssets/useFixedAssets';
import { useResumableSheet, useSheet } from '../shared/useSheet';
import { AccountEntriesRow } from '../wealth/AccountEntriesRow';
import { SaleSheet } from './SaleSheet';

export function FixedAssetActions({ asset }: { asset: FixedAsset }): ReactElement {
  const { t } = useTranslation();
  const saleSheet = useResumableSheet('sale');
  const cancellationSheet = useSheet();
  const cancelSale = useCancelSale();

  return (
    <>
      <ListGroup>
        {findSale(asset) ? (
          <ListRow
            title={t('assets.sale.cancel')}
            leading={<CategoryIcon icon="arrow-undo" color="orange" />}
            onPress={() => cancellationSheet.open()}
          />
        ) : (
          <ListRow
            title={t('assets.sale.title')}
            subtitle={t('assets.sale.subtitle')}
            leading={<CategoryIcon icon="pricetag" color="orange" />}
            onPress={() => saleSheet.open()}
          />
        )}
        <AccountEntriesRow accountId={asset.accountId} />
      </ListGroup>
      <SaleSheet
        key={saleSheet.key}
        isVisible={saleSheet.isVisible}
        onClose={saleSheet.close}
        asset={asset}
      />
      <ConfirmSheet
        isDestructive
        isVisible={cancellationSheet.isVisible}
        onClose={cancellationSheet.close}
        title={t('assets.sale.cancel')}
        message={t('assets.sale.cancelMessage')}
        confirmLabel={t('assets.sale.cancel')}
        cancelLabel={t('assets.sale.keep')}
        isLoading={cancelSale.isPending}
        error={cancelSale.errorMessage}
        onConfirm={() => cancelSale.run(asset.id, cancellationSheet.close)}
      />
    </>
  );
}
