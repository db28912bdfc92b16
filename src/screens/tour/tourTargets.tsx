import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from 'react';
import type { View } from 'react-native';

export type TourTargetName =
  'tabs' | 'journalTab' | 'filters' | 'import' | 'classify' | 'lock' | 'settings';

const TourTargetsContext = createContext<Map<TourTargetName, View> | null>(null);

export function TourTargetsProvider({ children }: { children: ReactNode }): ReactElement {
  const [targets] = useState(() => new Map<TourTargetName, View>());
  return <TourTargetsContext value={targets}>{children}</TourTargetsContext>;
}

/** Returns the `ref` of a control that the tour points at. */
export function useTourTarget(name: TourTargetName): RefCallback<View> {
  const targets = useTourTargets();
  return useCallback(
    (view) => {
      if (view) targets?.set(name, view);
      else targets?.delete(name);
    },
    [targets, name],
  );
}

export function useTourTargets(): Map<TourTargetName, View> | null {
  return use(TourTargetsContext);
}
