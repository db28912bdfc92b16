import { QueryClient } from '@tanstack/react-query';

/** The data is local: it never depends on a network, and is fresh until the books change. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Every change to the books evicts the inactive queries, so no timer has to.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      // A finished mutation would keep its variables, which can be a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
