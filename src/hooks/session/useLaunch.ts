import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '../../contexts/SessionContext';
import type { PlatformServices } from '../../platform/PlatformServices';
import { openProfileRegistry } from '../../services/profiles/openProfileRegistry';
import { listProfiles } from '../../services/profiles/profileList';
import { createSessionStore } from '../../stores/sessionStore';
import { createSnackbarStore } from '../../stores/snackbarStore';
import { createSessionActions } from './createSessionActions';

export function useLaunch(platformServices: PlatformServices): UseQueryResult<Session> {
  const launch = useQuery({
    queryKey: ['session'],
    queryFn: () => createSession(platformServices),
  });
  const session = launch.data;

  // Android unmounts the app when it destroys the activity, but the process and its keys remain.
  useEffect(() => {
    if (!session) return undefined;
    return () => void createSessionActions(session).lockProfile('user');
  }, [session]);

  return launch;
}

export async function createSession(platformServices: PlatformServices): Promise<Session> {
  const registry = await openProfileRegistry(platformServices);
  const store = createSessionStore(await listProfiles(registry));
  return { registry, store, snackbarStore: createSnackbarStore() };
}
