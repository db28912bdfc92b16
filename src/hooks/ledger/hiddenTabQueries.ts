import type { Query, QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { yieldToEventLoop } from '../../domain/chunks';

/** A function, so that a tab switch renders none of the components that read the books. */
export const IsTabHiddenContext = createContext<() => boolean>(() => false);

type TabMeta = { isTabHidden: () => boolean };

/** The `meta` option of every query on the books. */
export function useTabMeta(): TabMeta {
  return { isTabHidden: use(IsTabHiddenContext) };
}

/** Whether hidden tabs are the only observers of `query`. */
export function isHiddenTabQuery(query: Query): boolean {
  return query.observers.every(({ options }) =>
    (options.meta as TabMeta | undefined)?.isTabHidden(),
  );
}

/** For a tab that comes into view before `refetchStaleQueries` has reached it. */
export function refetchVisibleStaleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: (query) => !isHiddenTabQuery(query) },
    { cancelRefetch: false },
  );
}

/** One query at a time, so that touches are handled between the renders. */
export async function refetchStaleQueries(queryClient: QueryClient): Promise<void> {
  for (const { queryKey } of queryClient.getQueryCache().findAll({ type: 'active', stale: true })) {
    await queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', stale: true },
      { cancelRefetch: false },
    );
    await yieldToEventLoop();
  }
}
