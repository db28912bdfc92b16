import type { InitialState, NavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { useCaptureOnLock, useResumedValue } from '../hooks/session/useResume';

interface NavigationResume {
  initialState: InitialState | undefined;
  onStateChange(state: NavigationState | undefined): void;
}

/** The container props that reopen the same screens, with the same route keys, after auto-lock. */
export function useNavigationResume(): NavigationResume {
  const initialState = useResumedValue<NavigationState>('navigation');
  const latestState = useRef(initialState);
  useCaptureOnLock('navigation', () => latestState.current);
  return {
    initialState,
    onStateChange(state) {
      latestState.current = state && removeNestedParams(state);
    },
  };
}

/** The params of a nested navigator name an earlier destination, which it would open on mount. */
function removeNestedParams(state: NavigationState): NavigationState {
  const routes = state.routes.map((route) =>
    route.state ? { ...route, params: undefined } : route,
  );
  return { ...state, routes };
}
