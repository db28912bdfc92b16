import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { IsTabHiddenContext, refetchVisibleStaleQueries } from '../hooks/ledger/hiddenTabQueries';

/**
 * Tells the queries of a tab whether another tab is selected. The selected tab does not count as
 * hidden under an editor, so it is up to date when the editor closes.
 */
export function TabQueryScope({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const queryClient = useQueryClient();
  const isTabHidden = useCallback(() => {
    const state = navigation.getState();
    return state?.routes[state.index]?.key !== key;
  }, [navigation, key]);

  useFocusEffect(useCallback(() => refetchVisibleStaleQueries(queryClient), [queryClient]));

  return <IsTabHiddenContext value={isTabHidden}>{children}</IsTabHiddenContext>;
}
