import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` once: on mount if the app is active, or else when it becomes active. */
export function useFirstForeground(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);

  useEffect(() => {
    if (AppState.currentState === 'active') return handleForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
