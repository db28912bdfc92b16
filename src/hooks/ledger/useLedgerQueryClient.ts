import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Ledger } from '../../services/ledger/Ledger';
import { createQueryClient } from '../createQueryClient';

/** A query cache that follows the changes to `ledger`, and is emptied when it closes. */
export function useLedgerQueryClient(ledger: Ledger): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function refetchQueries(): void {
      // An editor that opened on a stale cached row would start from the wrong values.
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.invalidateQueries();
    }
    const unsubscribe = ledger.history.subscribe(refetchQueries);
    // Today's date may have changed while the app was in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refetchQueries();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [ledger, queryClient]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return queryClient;
}
