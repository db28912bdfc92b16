import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import type { Profile } from '../../domain/profiles';
import type { Language } from '../../domain/text';
import { closeProfile, type OpenProfile } from '../../services/profiles/OpenProfile';
import { listProfiles } from '../../services/profiles/profileList';
import { selectCurrentProfile } from '../../stores/sessionStore';

export function useProfiles(): Profile[] {
  return useStore(useSession().store, (state) => state.profiles);
}

/** For the screens of an open profile. */
export function useProfile(): Profile {
  const profile = useStore(useSession().store, selectCurrentProfile);
  if (!profile) throw new Error('useProfile requires a profile');
  return profile;
}

export interface SessionActions {
  /** Rereads the profile list after a service has changed it. */
  refreshProfiles(): Promise<void>;
  enterProfile(openProfile: OpenProfile): Promise<void>;
  /** Closes the open profile, and shows its Unlock screen or the profile picker. */
  lockProfile(nextScreen?: 'unlock' | 'picker'): Promise<void>;
  chooseLanguage(language: Language): void;
}

export function useSessionActions(): SessionActions {
  const { registry, store, snackbarStore } = useSession();
  return useMemo(
    () => ({
      refreshProfiles: async () => store.setState({ profiles: await listProfiles(registry) }),
      async enterProfile(openProfile) {
        const profiles = await listProfiles(registry);
        store.setState({ profiles, openProfile, chosenLanguage: null });
      },
      async lockProfile(nextScreen = 'unlock') {
        const { openProfile } = store.getState();
        if (!openProfile) return;
        const lockedProfileId = nextScreen === 'unlock' ? openProfile.profile.id : null;
        store.setState({ openProfile: null, lockedProfileId });
        snackbarStore.setState({ snackbar: null });
        await closeProfile(openProfile);
      },
      chooseLanguage: (chosenLanguage) => store.setState({ chosenLanguage }),
    }),
    [registry, store, snackbarStore],
  );
}
