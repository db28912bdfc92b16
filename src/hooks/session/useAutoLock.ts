import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../contexts/SessionContext';
import { useProfile } from './useProfiles';

/** Some Android devices report their biometric prompt as the background, just past the unlock. */
const MIN_BACKGROUND_SECONDS = 2;

/**
 * Calls `onTimeout` after the open profile's time in the background. Timers do not run there, so
 * the time is checked on return. `inactive` does not count: iOS reports it for the biometric
 * prompt.
 */
export function useAutoLock(onTimeout: () => void): void {
  const { clock } = usePlatform();
  const { autoLockSeconds } = useProfile();

  const handleBackground = useEffectEvent(() => {
    if (autoLockSeconds === 0) onTimeout();
  });
  const handleReturn = useEffectEvent((backgroundedAt: Date) => {
    const elapsedSeconds = (clock.getNow().getTime() - backgroundedAt.getTime()) / 1000;
    const hasTimedOut = elapsedSeconds >= Math.max(autoLockSeconds, MIN_BACKGROUND_SECONDS);
    // A negative time means that the clock was set back, so the real one is unknown.
    if (hasTimedOut || elapsedSeconds < 0) onTimeout();
  });

  useEffect(() => {
    let backgroundedAt = AppState.currentState === 'background' ? clock.getNow() : null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        backgroundedAt ??= clock.getNow();
        handleBackground();
      } else if (state === 'active' && backgroundedAt) {
        handleReturn(backgroundedAt);
        backgroundedAt = null;
      }
    });
    return () => subscription.remove();
  }, [clock]);
}
