import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import type { InstalmentProposal } from '../../domain/loans/instalmentSplits';
import { useClassifyEntries } from '../../hooks/classify/useClassify';
import { useAcceptInstalmentSplits } from '../../hooks/loans/useLoanMutations';
import { spacing } from '../../theme';
import { AccountPickerSheet } from '../shared/AccountPickerSheet';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useSheet } from '../shared/useSheet';
import { useToggleSet } from '../shared/useToggleSet';
import { SplitStatistics } from './SplitStatistics';

interface ProposalReviewSheetProps extends Omit<SheetProps, 'title'> {
  proposals: readonly InstalmentProposal[];
}

/** Lets the user leave out the debits that are not instalments, and give them a category. */
export function ProposalReviewSheet({
  proposals,
  ...sheetProps
}: ProposalReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const acceptSplits = useAcceptInstalmentSplits();
  const classify = useClassifyEntries({ hasInlineError: true });
  const picker = useSheet();
  const [excludedIds, toggleEntry] = useToggleSet<number>([]);
  const selection = proposals.filter(({ entryId }) => !excludedIds.has(entryId));
  const selectedIds = selection.map(({ entryId }) => entryId);
  const rejectedIds = proposals
    .filter(({ entryId, isUnclassified }) => isUnclassified && excludedIds.has(entryId))
    .map(({ entryId }) => entryId);

  function classifyRejected(accountId: number): void {
    classify.run({ choices: [{ entryIds: rejectedIds, accountId }] }, sheetProps.onClose);
  }

  return (
    <BottomSheet
      {...sheetProps}
      isList
      title={t('loans.proposals.sheetTitle')}
      header={
        <AppText variant="footnote" color="textMuted" style={styles.hint}>
          {t('loans.proposals.sheetHint')}
        </AppText>
      }
      footer={
        <>
          <ErrorBanner message={acceptSplits.errorMessage ?? classify.errorMessage} />
          <SplitStatistics splits={selection} />
          <Button
            label={t('loans.proposals.accept', { count: selection.length })}
            isDisabled={selection.length === 0}
            isLoading={acceptSplits.isPending}
            onPress={() => acceptSplits.run(selectedIds, sheetProps.onClose)}
          />
          {rejectedIds.length > 0 && (
            <Button
              variant="secondary"
              label={t('loans.proposals.reject', { count: rejectedIds.length })}
              isLoading={classify.isPending}
              onPress={() => picker.open()}
            />
          )}
        </>
      }
    >
      <AppList
        data={proposals}
        extraData={excludedIds}
        keyExtractor={({ entryId }) => String(entryId)}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ListRow
            role="checkbox"
            title={formatDate(item.date, 'medium')}
            subtitle={`${item.loanName} · ${item.description}`}
            trailing={<AmountText kind="expense" weight="semibold" cents={item.amountCents} />}
            isSelected={!excludedIds.has(item.entryId)}
            onPress={() => toggleEntry(item.entryId)}
          />
        )}
      />
      <AccountPickerSheet
        isVisible={picker.isVisible}
        onClose={picker.close}
        title={t('classify.group.choose')}
        value={null}
        onSelect={classifyRejected}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  list: { paddingBottom: spacing.md },
});
