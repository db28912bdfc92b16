import { runMigrations } from '../../db/migrations/runMigrations';
import { PROFILE_LIST_MIGRATIONS } from '../../db/profiles/profileListMigrations';
import type { PlatformServices } from '../../platform/PlatformServices';
import { closeOnFailure } from './closeOnFailure';
import { discardLeftoverFiles } from './profileFiles';
import type { ProfileRegistry } from './ProfileRegistry';

const PROFILE_LIST_FILE_NAME = 'profiles.db';

export async function openProfileRegistry(platform: PlatformServices): Promise<ProfileRegistry> {
  const db = await platform.storage.openDatabase(PROFILE_LIST_FILE_NAME, null);
  const registry: ProfileRegistry = { platform, db, unlockStates: new Map() };
  await closeOnFailure(db, async () => {
    await runMigrations(db, PROFILE_LIST_MIGRATIONS);
    await discardLeftoverFiles(registry);
  });
  return registry;
}

export function closeProfileRegistry(registry: ProfileRegistry): Promise<void> {
  return registry.db.close();
}
