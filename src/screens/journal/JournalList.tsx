import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppList, type AppListRef } from '../../components/AppList';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { Entry } from '../../domain/entries';
import type { JournalItem } from '../../domain/journal/buildJournalItems';
import { isEntryEditable } from '../../domain/journal/journal';
import type { EntrySelection } from '../../hooks/journal/useEntrySelection';
import { useJournalItems } from '../../hooks/journal/useJournal';
import type { JournalFilterControls } from '../../hooks/journal/useJournalFilter';
import { spacing, useLayout } from '../../theme';
import { LockedYearBanner } from '../shared/LockedYearBanner';
import { QueryContent } from '../shared/QueryContent';
import { DayHeader } from './DayHeader';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalEntryRow } from './JournalEntryRow';
import { JournalFilterBar } from './JournalFilterBar';
import { JournalSummaryRow } from './JournalSummaryRow';
import { UnclassifiedPrompt } from './UnclassifiedPrompt';

interface JournalListProps {
  controls: JournalFilterControls;
  selection: EntrySelection;
}

export const JournalList = memo(function JournalList({
  controls,
  selection,
}: JournalListProps): ReactElement {
  const navigation = useNavigation();
  const { lockedThroughDate } = useFiscalYears();
  const { isNarrow } = useLayout();
  const padding = useSheetPadding('tabBar');
  const { filter } = controls;
  const query = useJournalItems(filter);
  const items = query.isError ? [] : query.data;
  const listRef = useRef<AppListRef<JournalItem>>(null);

  const filterKey = JSON.stringify(filter);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const { entriesById, toggle } = selection;
  const openEntry = useCallback(
    ({ id }: Entry) => navigation.navigate('EntryEditor', { entryId: id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: JournalItem }) =>
      item.type === 'day' ? (
        <DayHeader date={item.date} totalCents={item.totalCents} />
      ) : (
        <JournalEntryRow
          row={item.row}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isSelected={entriesById?.has(item.row.id)}
          isSelectable={isEntryEditable(item.row, lockedThroughDate)}
          onOpen={openEntry}
          onToggle={toggle}
        />
      ),
    [entriesById, lockedThroughDate, openEntry, toggle],
  );

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  const isUnfiltered = !filter.searchTerms?.length && !filter.accountIds && !filter.cashFlow;
  const filterBar = (
    <JournalFilterBar choices={controls.choices} onChange={controls.changeChoices} />
  );
  // On a small phone or with large text, the chips scroll away to leave room for the rows.
  return (
    <>
      {!isNarrow && <View style={styles.fixedFilterBar}>{filterBar}</View>}
      <AppList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...padding, paddingTop: spacing.sm }}
        ListHeaderComponent={
          <View style={styles.header}>
            {isNarrow && filterBar}
            <LockedYearBanner />
            {isUnfiltered && <UnclassifiedPrompt />}
            {items?.length ? (
              <JournalSummaryRow
                filter={filter}
                isPageLoaded={!query.isPlaceholderData}
                selection={selection}
              />
            ) : (
              <QueryContent query={query}>
                {() => <JournalEmptyState controls={controls} />}
              </QueryContent>
            )}
          </View>
        }
      />
    </>
  );
});

function getItemKey(item: JournalItem): string {
  return item.type === 'day' ? item.date : String(item.row.id);
}

function getItemType(item: JournalItem): string {
  return item.type;
}

const styles = StyleSheet.create({
  fixedFilterBar: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm },
});
