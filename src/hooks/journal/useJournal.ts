import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLedger } from '../../contexts/LedgerContext';
import { buildJournalItems, type JournalItem } from '../../domain/journal/buildJournalItems';
import type {
  JournalCursor,
  JournalFilter,
  JournalPage,
  JournalSummary,
} from '../../domain/journal/journal';
import { getJournalPage, getJournalSummary } from '../../services/journal/journal';
import { useTabMeta } from '../ledger/hiddenTabQueries';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';

/** Longer than the gap between two keystrokes. */
const SEARCH_DEBOUNCE_MS = 250;

export function useJournalItems(filter: JournalFilter): UseInfiniteQueryResult<JournalItem[]> {
  const ledger = useLedger();
  return useInfiniteQuery({
    queryKey: ['journalPages', filter],
    queryFn: ({ pageParam }) => getJournalPage(ledger, filter, pageParam),
    meta: useTabMeta(),
    initialPageParam: null as JournalCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    placeholderData: keepPreviousData,
    // Each keystroke makes a new key, whose pages would otherwise stay in memory.
    gcTime: 0,
  });
}

function selectItems({ pages }: InfiniteData<JournalPage>): JournalItem[] {
  return buildJournalItems(pages);
}

/**
 * The database runs one query at a time, and this one reads every match. So it waits for the page
 * of `filter`, and for a pause in typing.
 */
export function useJournalSummary(
  filter: JournalFilter,
  isPageLoaded: boolean,
): LedgerQuery<JournalSummary> {
  const searchKey = JSON.stringify(filter.searchTerms);
  const [debouncedKey, setDebouncedKey] = useState(searchKey);
  useEffect(() => {
    if (searchKey === debouncedKey) return undefined;
    const timeout = setTimeout(() => setDebouncedKey(searchKey), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [searchKey, debouncedKey]);

  return useLedgerQuery(['journalSummary', filter], (ledger) => getJournalSummary(ledger, filter), {
    isEnabled: isPageLoaded && debouncedKey === searchKey,
  });
}
