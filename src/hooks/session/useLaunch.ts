import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session } from '../../contexts/SessionContext';
import type { PlatformServices } from '../../platform/PlatformServices';
import { openProfileRegistry } from '../../services/profiles/openProfileRegistry';
import { listProfiles } from '../../services/profiles/profileList';
import { createSessionStore } from '../../stores/sessionStore';
import { createSnackbarStore } from '../../stores/snackbarStore';

export function useLaunch(platformServices: PlatformServices): UseQueryResult<Session> {
  return useQuery({ queryKey: ['session'], queryFn: () => createSession(platformServices) });
}

export async function createSession(platformServices: PlatformServices): Promise<Session> {
  const registry = await openProfileRegistry(platformServices);
  const store = createSessionStore(await listProfiles(registry));
  return { registry, store, snackbarStore: createSnackbarStore() };
}
