import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AmountText } from '../../components/AmountText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isDateLocked } from '../../domain/fiscalYears';
import {
  findSale,
  listValueSteps,
  type FixedAsset,
  type Valuation,
  type ValueStep,
} from '../../domain/fixedAssets/fixedAssets';
import { useDeleteValuation } from '../../hooks/fixedAssets/useFixedAssets';
import { useLayout } from '../../theme';
import { useSheet } from '../shared/useSheet';

interface ValuationHistoryProps {
  asset: FixedAsset;
  onEdit: (valuation: Valuation) => void;
}

/** Newest first, down to the purchase. */
export function ValuationHistory({ asset, onEdit }: ValuationHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatDate } = useFormatters();
  const { lockedThroughDate } = useFiscalYears();
  const actionSheet = useSheet<Valuation>();
  const deleteValuation = useDeleteValuation(asset.id);
  const { subject } = actionSheet;

  function renderStep({ valuation, changeCents }: ValueStep): ReactElement {
    const isLocked = isDateLocked(valuation.date, lockedThroughDate);
    const trendIcon = changeCents < 0 ? 'trending-down' : 'trending-up';
    return (
      <ListRow
        key={valuation.id}
        title={t(valuation.isSale ? 'assets.history.sale' : 'assets.history.valuation')}
        subtitle={formatDate(valuation.date, 'medium')}
        leading={
          !isNarrow && (
            <CategoryIcon
              icon={isLocked ? 'lock-closed' : trendIcon}
              color={changeCents > 0 ? 'green' : 'slate'}
            />
          )
        }
        trailing={
          <View style={styles.amounts}>
            <AmountText cents={valuation.valueCents} weight="semibold" />
            <AmountText cents={changeCents} kind="signed" variant="caption" />
          </View>
        }
        hasChevron={false}
        onPress={isLocked || findSale(asset) ? undefined : () => actionSheet.open(valuation)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('assets.history.list')} />
      <ListGroup dividerInset={isNarrow ? 'text' : 'icon'}>
        {listValueSteps(asset).reverse().map(renderStep)}
        <ListRow
          title={t('assets.history.purchase')}
          subtitle={formatDate(asset.acquiredOn, 'medium')}
          leading={!isNarrow && <CategoryIcon icon="key" color="blue" />}
          trailing={<AmountText cents={asset.costCents} weight="semibold" />}
        />
      </ListGroup>
      {subject && (
        <ActionSheet
          isVisible={actionSheet.isVisible}
          onClose={actionSheet.close}
          title={t('assets.history.valuationOf', { date: formatDate(subject.date, 'long') })}
          actions={[
            {
              label: t('assets.history.change'),
              icon: 'create-outline',
              onPress: () => onEdit(subject),
            },
            {
              label: t('assets.history.remove'),
              description: t('assets.history.removeNote'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteValuation.run(subject.id),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
});
