import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '../../components/BottomSheet';
import type { FixedAsset } from '../../domain/fixedAssets/fixedAssets';
import {
  useDeleteFixedAsset,
  useFixedAssetDeletionEffects,
} from '../../hooks/fixedAssets/useFixedAssets';
import { DeletionSheet } from '../wealth/DeletionSheet';

interface FixedAssetDeletionSheetProps extends Omit<SheetProps, 'title'> {
  asset: FixedAsset;
  onDeleted: () => void;
}

export function FixedAssetDeletionSheet({
  asset,
  onDeleted,
  ...sheetProps
}: FixedAssetDeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteAsset = useDeleteFixedAsset();
  const isAwaitingChoice = sheetProps.isVisible && !deleteAsset.isPending;
  const effects = useFixedAssetDeletionEffects(asset.id, isAwaitingChoice);
  return (
    <DeletionSheet
      {...sheetProps}
      name={asset.name}
      message={t('assets.editor.deleteMessage')}
      effects={effects}
      action={deleteAsset}
      onConfirm={() => deleteAsset.run(asset.id, onDeleted)}
    />
  );
}
