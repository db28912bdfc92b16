import type { DbConnection } from '../../db/Db';
import type { PlatformServices } from '../../platform/PlatformServices';

interface UnlockState {
  failedAttemptCount: number;
  lockoutDeadline: Date | null;
}

/** The profiles of a device. The app opens one registry at launch and keeps it. */
export interface ProfileRegistry {
  platform: PlatformServices;
  /** The unencrypted profile list. */
  db: DbConnection;
  /** By profile id, in memory only. */
  unlockStates: Map<string, UnlockState>;
}
