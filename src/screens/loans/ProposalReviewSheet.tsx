import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import type { InstalmentProposal } from '../../domain/loans/instalmentSplits';
import { useAcceptInstalmentSplits } from '../../hooks/loans/useLoanMutations';
import { spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useToggleSet } from '../shared/useToggleSet';
import { SplitStatistics } from './SplitStatistics';

interface ProposalReviewSheetProps extends Omit<SheetProps, 'title'> {
  proposals: readonly InstalmentProposal[];
}

/** Lets the user leave out the debits that are not instalments. */
export function ProposalReviewSheet({
  proposals,
  ...sheetProps
}: ProposalReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const acceptSplits = useAcceptInstalmentSplits();
  const [excludedIds, toggleEntry] = useToggleSet<number>([]);
  const selection = proposals.filter(({ entryId }) => !excludedIds.has(entryId));
  const selectedIds = selection.map(({ entryId }) => entryId);

  return (
    <BottomSheet
      {...sheetProps}
      isList
      title={t('loans.proposals.sheetTitle')}
      footer={
        <>
          <ErrorBanner message={acceptSplits.errorMessage} />
          <SplitStatistics splits={selection} />
          <Button
            label={t('loans.proposals.accept', { count: selection.length })}
            isDisabled={selection.length === 0}
            isLoading={acceptSplits.isPending}
            onPress={() => acceptSplits.run(selectedIds, sheetProps.onClose)}
          />
        </>
      }
    >
      <FlashList
        data={proposals}
        extraData={excludedIds}
        keyExtractor={({ entryId }) => String(entryId)}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ListRow
            role="checkbox"
            title={item.loanName}
            subtitle={`${formatDate(item.date, 'medium')} · ${item.description}`}
            trailing={<AmountText kind="expense" weight="semibold" cents={item.amountCents} />}
            isSelected={!excludedIds.has(item.entryId)}
            onPress={() => toggleEntry(item.entryId)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.md },
});
