import { deleteDisposableFileRow, insertDisposableFile } from '../../db/profiles/disposableFiles';
import { summarizeLedger } from '../../db/profiles/ledgerChecks';
import { updateProfileRow } from '../../db/profiles/profiles';
import type { LedgerSummary } from '../../domain/backups';
import type { Profile } from '../../domain/profiles';
import type { Ledger } from '../ledger/Ledger';
import { closeOnFailure } from '../profiles/closeOnFailure';
import { attachLedger, closeProfile, type OpenProfile } from '../profiles/OpenProfile';
import { verifyPassword } from '../profiles/passwords';
import { discardFile, openExistingDatabase } from '../profiles/profileFiles';
import { addProfile, buildProfile, findAvailableName, getProfile } from '../profiles/profileList';
import type { ProfileRegistry } from '../profiles/ProfileRegistry';
import type { StagedBackup } from './stageBackup';

export function getLedgerSummary(ledger: Ledger): Promise<LedgerSummary> {
  return summarizeLedger(ledger.db);
}

/** After a rejection, `backup` is still staged. */
export async function restoreAsNewProfile(
  registry: ProfileRegistry,
  backup: StagedBackup,
): Promise<OpenProfile> {
  const profile = await buildRestoredProfile(registry, backup);
  return openThenCommit(registry, backup, profile, () => addProfile(registry, profile));
}

/**
 * Gives the profile the backup's books, name, settings and password. Closes `openProfile` and
 * resolves to its replacement. After a rejection it is still open, and `backup` is still staged.
 */
export async function restoreInPlace(
  registry: ProfileRegistry,
  backup: StagedBackup,
  openProfile: OpenProfile,
  currentPassword: string,
): Promise<OpenProfile> {
  const {
    id,
    createdAt,
    dbFile: replacedFile,
  } = await getProfile(registry, openProfile.profile.id);
  await verifyPassword(registry, id, currentPassword);
  const profile = { ...(await buildRestoredProfile(registry, backup, id)), id, createdAt };

  const restoredProfile = await openThenCommit(registry, backup, profile, () =>
    registry.db.transaction(async (db) => {
      await updateProfileRow(db, id, profile);
      await deleteDisposableFileRow(db, profile.dbFile);
      await insertDisposableFile(db, replacedFile);
    }),
  );
  await closeProfile(openProfile);
  await discardFile(registry, replacedFile);
  return restoredProfile;
}

async function buildRestoredProfile(
  registry: ProfileRegistry,
  { summary, settings, dbFile }: StagedBackup,
  replacedProfileId?: string,
): Promise<Profile> {
  const name = await findAvailableName(registry, summary.profileName, replacedProfileId);
  const profile = buildProfile(registry, { ...settings, name, dbFile });
  return { ...profile, lastBackupAt: summary.createdAt };
}

/** The profile list points at the new file only once that file has opened as a ledger. */
async function openThenCommit(
  registry: ProfileRegistry,
  backup: StagedBackup,
  profile: Profile,
  commit: () => Promise<void>,
): Promise<OpenProfile> {
  const database = await openExistingDatabase(registry, backup.dbFile, backup.passphrase);
  return closeOnFailure(database, async () => {
    const openProfile = await attachLedger(registry, profile, database);
    await commit();
    return openProfile;
  });
}
