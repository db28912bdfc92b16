import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useSession } from '../../contexts/SessionContext';

/*
 * Auto-lock unmounts every screen of the profile. These hooks carry values, by key, to the screens
 * that mount when the same profile is unlocked. Never give them a password or a key.
 */

/** What `useCaptureOnLock` stored under `key`, as it was when the component mounted. */
export function useResumedValue<Value>(key: string): Value | undefined {
  const { store } = useSession();
  const [value] = useState(() => store.getState().resumeState?.values.get(key));
  useEffect(() => {
    const { openProfile, resumeState } = store.getState();
    if (openProfile) resumeState?.values.delete(key);
  }, [store, key]);
  return value as Value | undefined;
}

/** Stores the result of `capture` if auto-lock unmounts the component. */
export function useCaptureOnLock(key: string, capture: () => unknown): void {
  const { store } = useSession();
  const captureValue = useEffectEvent(capture);
  useEffect(() => {
    if (!store.getState().openProfile) return undefined;
    return () => {
      const { openProfile, resumeState } = store.getState();
      if (!openProfile) resumeState?.values.set(key, captureValue());
    };
  }, [store, key]);
}

/** Like `useState`, but the value outlasts an automatic lock. */
export function useResumableState<Value>(
  key: string,
  initialValue: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(useResumedValue<Value>(key) ?? initialValue);
  useCaptureOnLock(key, () => value);
  return [value, setValue];
}
