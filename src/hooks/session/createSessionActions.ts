import type { Session } from '../../contexts/SessionContext';
import type { Language } from '../../domain/text';
import { closeProfile, type OpenProfile } from '../../services/profiles/OpenProfile';
import { listProfiles } from '../../services/profiles/profileList';
import type { LockReason } from '../../stores/sessionStore';

export interface SessionActions {
  /** Rereads the profile list after a service has changed it. */
  refreshProfiles(): Promise<void>;
  /**
   * Shows `nextProfile` instead of `previousProfile`, which was open when the operation began. If
   * auto-lock has closed that one since, `nextProfile` is closed too and the app stays locked.
   */
  enterProfile(nextProfile: OpenProfile, previousProfile?: OpenProfile | null): Promise<void>;
  /** Unmounts the screens of the open profile, with their cached data, and closes its database. */
  lockProfile(reason: LockReason): Promise<void>;
  chooseLanguage(language: Language): void;
}

export function createSessionActions({ registry, store, snackbarStore }: Session): SessionActions {
  return {
    refreshProfiles: async () => store.setState({ profiles: await listProfiles(registry) }),

    async enterProfile(nextProfile, previousProfile = null) {
      const profiles = await listProfiles(registry);
      const { openProfile, resumeState } = store.getState();
      if (openProfile !== previousProfile) {
        store.setState({ profiles });
        return closeProfile(nextProfile);
      }
      snackbarStore.setState({ snackbar: null });
      store.setState({
        profiles,
        openProfile: nextProfile,
        resumeState: resumeState?.dbFile === nextProfile.profile.dbFile ? resumeState : null,
        chosenLanguage: null,
      });
      if (previousProfile) await closeProfile(previousProfile);
    },

    async lockProfile(lockReason) {
      const { openProfile, resumeState } = store.getState();
      if (!openProfile) return;
      const { id, dbFile } = openProfile.profile;
      snackbarStore.setState({ snackbar: null });
      store.setState({
        openProfile: null,
        lockedProfileId: lockReason === 'switch' ? null : id,
        lockReason,
        resumeState:
          lockReason === 'timeout' ? (resumeState ?? { dbFile, values: new Map() }) : null,
      });
      await closeProfile(openProfile);
    },

    chooseLanguage: (chosenLanguage) => store.setState({ chosenLanguage }),
  };
}
