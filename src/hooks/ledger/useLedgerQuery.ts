import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLedger } from '../../contexts/LedgerContext';
import type { Ledger } from '../../services/ledger/Ledger';
import { useTabMeta } from './hiddenTabQueries';

export type LedgerQuery<Data> = UseQueryResult<Data>;

/**
 * Reads the books, and again after each change to them. `queryKey` must hold every value that
 * `load` depends on. While a new key loads, the previous data stays on screen.
 */
export function useLedgerQuery<Data>(
  queryKey: QueryKey,
  load: (ledger: Ledger) => Promise<Data>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): LedgerQuery<Data> {
  const ledger = useLedger();
  return useQuery({
    queryKey,
    queryFn: () => load(ledger),
    meta: useTabMeta(),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
