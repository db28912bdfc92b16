import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import type { Profile } from '../../domain/profiles';
import type { OpenProfile } from '../../services/profiles/OpenProfile';
import { selectCurrentProfile } from '../../stores/sessionStore';
import { createSessionActions, type SessionActions } from './createSessionActions';

export function useProfiles(): Profile[] {
  return useStore(useSession().store, (state) => state.profiles);
}

/** For the screens of an open profile. */
export function useProfile(): Profile {
  const profile = useStore(useSession().store, selectCurrentProfile);
  if (!profile) throw new Error('useProfile requires a profile');
  return profile;
}

/** Null on the lock screens. */
export function useOpenProfile(): OpenProfile | null {
  return useStore(useSession().store, (state) => state.openProfile);
}

export function useRequiredOpenProfile(): OpenProfile {
  const openProfile = useOpenProfile();
  if (!openProfile) throw new Error('useRequiredOpenProfile requires an open profile');
  return openProfile;
}

export function useSessionActions(): SessionActions {
  const session = useSession();
  return useMemo(() => createSessionActions(session), [session]);
}
