import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useFiscalYears, useLedger } from '../../contexts/LedgerContext';
import { indexById } from '../../domain/collections';
import type { Entry } from '../../domain/entries';
import { isEntryEditable, type JournalFilter } from '../../domain/journal/journal';
import { getJournalPage } from '../../services/journal/journal';
import { useAction, type Action } from '../useAction';

/** "Select all" loads every entry, so it is offered up to this count. */
export const MAX_SELECT_ALL_COUNT = 5000;

export interface EntrySelection {
  /** Null outside the selection mode. */
  entriesById: ReadonlyMap<number, Entry> | null;
  select(entries: readonly Entry[]): void;
  /** Also starts the selection mode. */
  toggle(entry: Entry): void;
  end(): void;
}

/**
 * The selection ends when the filter or the books change, so that it never holds a hidden or a
 * stale entry, and on Android's back button.
 */
export function useEntrySelection(filter: JournalFilter): EntrySelection {
  const { history } = useLedger();
  const [entriesById, setEntriesById] = useState<ReadonlyMap<number, Entry> | null>(null);
  const actions = useMemo(
    () => ({
      select: (entries: readonly Entry[]) => setEntriesById(indexById(entries)),
      toggle: (entry: Entry) =>
        setEntriesById((current) => {
          const next = new Map(current);
          if (!next.delete(entry.id)) next.set(entry.id, entry);
          return next;
        }),
      end: () => setEntriesById(null),
    }),
    [],
  );

  const filterKey = JSON.stringify(filter);
  const [selectionFilterKey, setSelectionFilterKey] = useState(filterKey);
  if (filterKey !== selectionFilterKey) {
    setSelectionFilterKey(filterKey);
    setEntriesById(null);
  }

  // Creating a category from the picker changes no entry, and must keep the selection.
  useEffect(
    () =>
      history.subscribe(({ lastChange }) => {
        if (lastChange?.label?.action !== 'createAccount') actions.end();
      }),
    [history, actions],
  );

  const isSelecting = entriesById !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        actions.end();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, actions]),
  );

  return useMemo(() => ({ entriesById, ...actions }), [entriesById, actions]);
}

/** Loads the entries of a filter that can be selected. */
export function useLoadEditableEntries(): Action<JournalFilter, Entry[]> {
  const ledger = useLedger();
  const { lockedThroughDate } = useFiscalYears();
  return useAction(async (filter: JournalFilter) => {
    const { rows } = await getJournalPage(ledger, filter, null, MAX_SELECT_ALL_COUNT);
    return rows.filter((row) => isEntryEditable(row, lockedThroughDate));
  });
}
