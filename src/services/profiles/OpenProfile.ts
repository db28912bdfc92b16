import { incrementRevision } from '../../db/profiles/profiles';
import type { Profile } from '../../domain/profiles';
import type { DatabaseFile } from '../../platform/AppStorage';
import type { Ledger } from '../ledger/Ledger';
import { openLedger } from '../ledger/openLedger';
import type { ProfileRegistry } from './ProfileRegistry';

/** An unlocked profile. It holds no key: that lives in the connection alone. */
export interface OpenProfile {
  /** As it was when opened. `getProfile` reads the current state. */
  profile: Profile;
  ledger: Ledger;
  database: DatabaseFile;
}

export async function attachLedger(
  registry: ProfileRegistry,
  profile: Profile,
  database: DatabaseFile,
): Promise<OpenProfile> {
  const ledger = await openLedger(database, registry.platform.clock);
  // The change is already committed, and the revision only drives the backup reminder.
  ledger.history.subscribe(
    () => void Promise.allSettled([incrementRevision(registry.db, profile.id)]),
  );
  return { profile, ledger, database };
}

/** Waits for queued queries, then closes the connection, which drops the key. */
export function closeProfile(openProfile: OpenProfile): Promise<void> {
  return openProfile.database.close();
}
