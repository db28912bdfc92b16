import type { BackupSummary } from '../../domain/backups';
import { toIsoDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import type { Profile } from '../../domain/profiles';
import { normalizeSearchText } from '../../domain/text';
import type { OutputFile } from '../../platform/UserFiles';
import type { OpenProfile } from '../profiles/OpenProfile';
import { verifyPassword, type Credentials } from '../profiles/passwords';
import { withDisposableFile } from '../profiles/profileFiles';
import { getProfile, getTimestamp, updateProfile } from '../profiles/profileList';
import type { ProfileRegistry } from '../profiles/ProfileRegistry';
import { buildManifest, packArchive, type BackupManifest } from './backupArchive';
import { encryptArchive } from './backupEncryption';
import { assertBackupSize } from './backupEnvelope';
import { discardStagedBackup, stageBackup } from './stageBackup';

/** A verified backup in memory, which has not left the app yet. */
export interface Backup {
  file: OutputFile;
  summary: BackupSummary;
  profileId: string;
  revision: number;
}

/** Builds the file, then opens it again as a restore would. */
export async function createBackup(
  registry: ProfileRegistry,
  openProfile: OpenProfile,
  password: string,
): Promise<Backup> {
  const credentials = await verifyPassword(registry, openProfile.profile.id, password);
  const profile = await getProfile(registry, openProfile.profile.id);
  const manifest = buildManifest(profile, getTimestamp(registry));
  const bytes = await buildBackupBytes(registry, openProfile, manifest, credentials);
  assertBackupSize(bytes.length);
  return {
    file: { name: buildFileName(manifest), mimeType: 'application/octet-stream', bytes },
    summary: await verifyBackup(registry, bytes, password),
    profileId: profile.id,
    revision: profile.revision,
  };
}

/** Asks for a directory, writes the file and records the backup. Resolves to null on cancel. */
export async function saveBackup(
  registry: ProfileRegistry,
  backup: Backup,
): Promise<Profile | null> {
  const savedName = await registry.platform.userFiles.saveFile(backup.file);
  return savedName === null ? null : recordBackup(registry, backup);
}

/** Records nothing, since a cancelled share looks like a sent one: ask, then call `recordBackup`. */
export function shareBackup(registry: ProfileRegistry, backup: Backup): Promise<void> {
  return registry.platform.userFiles.shareFile(backup.file);
}

export function recordBackup(registry: ProfileRegistry, backup: Backup): Promise<Profile> {
  return updateProfile(registry, backup.profileId, {
    lastBackupAt: backup.summary.createdAt,
    backupRevision: backup.revision,
  });
}

// Each buffer is as large as the database, so each lives in the narrowest scope that it can.
async function buildBackupBytes(
  registry: ProfileRegistry,
  openProfile: OpenProfile,
  manifest: BackupManifest,
  credentials: Credentials,
): Promise<Uint8Array> {
  const archiveBytes = await withDisposableFile(registry, async (dbFile) => {
    await openProfile.database.copyTo(dbFile);
    const databaseBytes = await registry.platform.storage.readFile(dbFile);
    assertBackupSize(databaseBytes.length);
    return packArchive({ manifest, databaseBytes });
  });
  return encryptArchive(registry, archiveBytes, credentials);
}

async function verifyBackup(
  registry: ProfileRegistry,
  bytes: Uint8Array,
  password: string,
): Promise<BackupSummary> {
  try {
    const stagedBackup = await stageBackup(registry, bytes, password);
    await discardStagedBackup(registry, stagedBackup);
    return stagedBackup.summary;
  } catch (error) {
    // Any other error, such as a full disk, says nothing about the file.
    if (!(error instanceof AppError)) throw error;
    throw new AppError('backupVerificationFailed', {}, { cause: error });
  }
}

function buildFileName({ profileName, createdAt }: BackupManifest): string {
  const nameWords = normalizeSearchText(profileName).match(/[a-z0-9]+/g) ?? [];
  return `${['foyer', ...nameWords, toIsoDate(new Date(createdAt))].join('-')}.foyer`;
}
