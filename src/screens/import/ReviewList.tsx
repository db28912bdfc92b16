import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppList } from '../../components/AppList';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { ListGroupItem } from '../../components/ListGroupItem';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useAccounts } from '../../contexts/LedgerContext';
import { groupByKey } from '../../domain/collections';
import type { AccountPreview, PreviewRow } from '../../domain/imports/importPreview';
import { listReviewItems, REVIEW_GROUPS, type ReviewGroup } from '../../domain/imports/reviewItems';
import type { ImportConfirmation } from '../../hooks/imports/useImportConfirmation';
import { spacing } from '../../theme';
import { useSheet } from '../shared/useSheet';
import { BalanceCard } from './BalanceCard';
import { ReviewNotice } from './ReviewNotice';
import { ReviewRow } from './ReviewRow';
import { RowActionSheet } from './RowActionSheet';

interface ReviewListProps {
  previews: readonly AccountPreview[];
  confirmation: ImportConfirmation;
}

export function ReviewList({ previews, confirmation }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const padding = useSheetPadding('footer');
  const sheet = useSheet<PreviewRow>();
  const [selectedGroup, setSelectedGroup] = useState<ReviewGroup | null>(null);
  const items = useMemo(() => listReviewItems(previews), [previews]);
  const itemsByGroup = useMemo(() => groupByKey(items, ({ group }) => group), [items]);
  const groupItems = (selectedGroup && itemsByGroup.get(selectedGroup)) ?? items;
  // Laying out thousands of rows gets a task of its own, after the header has painted.
  const shownItems = useDeferredValue(groupItems, []);
  const { decisions } = confirmation;

  const header = (
    <View style={styles.header}>
      <ReviewNotice rowCount={items.length} confirmation={confirmation} />
      {previews.map((preview) => (
        <BalanceCard key={preview.accountId} preview={preview} confirmation={confirmation} />
      ))}
      {items.length > 0 && (
        <FilterChipRow>
          <FilterChip
            label={t('imports.groups.all', { count: items.length })}
            isSelected={selectedGroup === null}
            onPress={() => setSelectedGroup(null)}
          />
          {REVIEW_GROUPS.filter((group) => itemsByGroup.has(group)).map((group) => (
            <FilterChip
              key={group}
              label={t(`imports.groups.${group}`, { count: itemsByGroup.get(group)?.length ?? 0 })}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </FilterChipRow>
      )}
    </View>
  );

  return (
    <>
      <AppList
        data={shownItems}
        extraData={decisions}
        keyExtractor={({ row }) => String(row.rowNumber)}
        contentContainerStyle={padding}
        ListHeaderComponent={header}
        renderItem={({ item: { row, accountId }, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === shownItems.length - 1}
            dividerInset="text"
          >
            <ReviewRow
              row={row}
              decisions={decisions}
              accountName={previews.length > 1 ? accountsById.get(accountId)?.name : undefined}
              onPress={sheet.open}
            />
          </ListGroupItem>
        )}
      />
      {sheet.subject && (
        <RowActionSheet
          isVisible={sheet.isVisible}
          onClose={sheet.close}
          row={sheet.subject}
          confirmation={confirmation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
