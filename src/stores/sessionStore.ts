import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from '../domain/profiles';
import type { Language } from '../domain/text';
import type { OpenProfile } from '../services/profiles/OpenProfile';

/** `user` is "Lock now", `timeout` is auto-lock, and `switch` leads to the profile picker. */
export type LockReason = 'user' | 'timeout' | 'switch';

/** What the screens held when auto-lock unmounted them. It stays in memory and holds no password. */
interface ResumeState {
  dbFile: string;
  values: Map<string, unknown>;
}

export interface SessionState {
  /** The most recently opened profile comes first. */
  profiles: Profile[];
  openProfile: OpenProfile | null;
  /** The profile whose Unlock screen comes first while none is open. */
  lockedProfileId: string | null;
  /** Null until a profile has been locked. */
  lockReason: LockReason | null;
  resumeState: ResumeState | null;
  /** Chosen on a screen that belongs to no profile yet. */
  chosenLanguage: Language | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(profiles: Profile[]): SessionStore {
  return createStore<SessionState>(() => ({
    profiles,
    openProfile: null,
    lockedProfileId: profiles.length === 1 ? (profiles[0]?.id ?? null) : null,
    lockReason: null,
    resumeState: null,
    chosenLanguage: null,
  }));
}

/** The open profile as last stored, or else the most recent one, whose look the lock screens keep. */
export function selectCurrentProfile({ profiles, openProfile }: SessionState): Profile | undefined {
  if (!openProfile) return profiles[0];
  return profiles.find(({ id }) => id === openProfile.profile.id) ?? openProfile.profile;
}
