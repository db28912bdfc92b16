import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Ledger } from '../../services/ledger/Ledger';
import { createQueryClient } from '../createQueryClient';
import { isHiddenTabQuery, refetchStaleQueries } from './hiddenTabQueries';

/** After a change, hidden tabs wait for the visible screen to paint, and for further changes. */
const HIDDEN_TAB_DELAY_MS = 1000;

/** A query cache that follows the changes to `ledger`, and is emptied when it closes. */
export function useLedgerQueryClient(ledger: Ledger): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function refetchQueries(): void {
      // An editor that opened on a stale cached row would start from the wrong values.
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.invalidateQueries({ refetchType: 'none' });
      void queryClient.refetchQueries({
        type: 'active',
        // A read that began before the change would pass for fresh unless it restarted.
        predicate: (query) => query.state.fetchStatus !== 'idle' || !isHiddenTabQuery(query),
      });
      clearTimeout(timeout);
      timeout = setTimeout(() => void refetchStaleQueries(queryClient), HIDDEN_TAB_DELAY_MS);
    }
    const unsubscribe = ledger.history.subscribe(refetchQueries);
    // Today's date may have changed while the app was in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refetchQueries();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      subscription.remove();
    };
  }, [ledger, queryClient]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return queryClient;
}
