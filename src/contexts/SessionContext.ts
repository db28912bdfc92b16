import { createContext, use } from 'react';
import type { PlatformServices } from '../platform/PlatformServices';
import type { ProfileRegistry } from '../services/profiles/ProfileRegistry';
import type { SessionStore } from '../stores/sessionStore';
import type { SnackbarStore } from '../stores/snackbarStore';

/** What lasts from launch to exit. */
export interface Session {
  registry: ProfileRegistry;
  store: SessionStore;
  snackbarStore: SnackbarStore;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function usePlatform(): PlatformServices {
  return useSession().registry.platform;
}
