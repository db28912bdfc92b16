import { LEDGER_MIGRATIONS } from '../../db/migrations/ledgerMigrations';
import { runMigrations } from '../../db/migrations/runMigrations';
import {
  areEntriesBalanced,
  isDatabaseIntact,
  summarizeLedger,
} from '../../db/profiles/ledgerChecks';
import type { BackupSummary, LedgerSummary } from '../../domain/backups';
import { AppError, hasErrorCode } from '../../domain/errors';
import type { ProfilePreferences } from '../../domain/profiles';
import { derivePassphrase } from '../profiles/derivePassphrase';
import {
  discardFile,
  getSaltFileName,
  openExistingDatabase,
  reserveDisposableFile,
} from '../profiles/profileFiles';
import type { ProfileRegistry } from '../profiles/ProfileRegistry';
import { unpackArchive, type BackupManifest } from './backupArchive';
import { decryptArchive } from './backupEncryption';
import { assertBackupSize, parseEnvelope, type BackupEnvelope } from './backupEnvelope';

export interface PickedBackup {
  name: string;
  bytes: Uint8Array;
}

/** A backup that has passed every check, unpacked to a file that no profile uses yet. */
export interface StagedBackup {
  summary: BackupSummary;
  settings: ProfilePreferences;
  dbFile: string;
  passphrase: string;
}

/** Resolves to null on cancel. Rejects a file that no password could restore. */
export async function pickBackup(registry: ProfileRegistry): Promise<PickedBackup | null> {
  const { crypto, userFiles } = registry.platform;
  const file = await userFiles.pickFile();
  if (!file) return null;
  try {
    assertBackupSize(file.sizeBytes);
  } catch (error) {
    await file.discard();
    throw error;
  }
  const bytes = await file.readBytes();
  await parseEnvelope(crypto, bytes);
  return { name: file.name, bytes };
}

/** Changes no profile. Follow it with a restore or with `discardStagedBackup`. */
export async function stageBackup(
  registry: ProfileRegistry,
  bytes: Uint8Array,
  password: string,
): Promise<StagedBackup> {
  const { crypto } = registry.platform;
  const envelope = await parseEnvelope(crypto, bytes);
  const passphrase = await derivePassphrase(crypto, password, envelope.salt);
  const dbFile = await reserveDisposableFile(registry);
  try {
    const manifest = await extractDatabase(registry, envelope, passphrase, dbFile);
    const { profileName, createdAt, settings } = manifest;
    const ledgerSummary = await checkDatabase(registry, dbFile, passphrase);
    return { summary: { ...ledgerSummary, profileName, createdAt }, settings, dbFile, passphrase };
  } catch (error) {
    await discardFile(registry, dbFile);
    throw translateDatabaseError(error);
  }
}

/** Does nothing once the backup has been restored. */
export function discardStagedBackup(
  registry: ProfileRegistry,
  backup: StagedBackup,
): Promise<void> {
  return discardFile(registry, backup.dbFile);
}

async function extractDatabase(
  registry: ProfileRegistry,
  envelope: BackupEnvelope,
  passphrase: string,
  dbFile: string,
): Promise<BackupManifest> {
  const { storage } = registry.platform;
  const contents = await unpackArchive(await decryptArchive(registry, envelope, passphrase));
  await storage.writeFile(getSaltFileName(dbFile), envelope.salt);
  await storage.writeFile(dbFile, contents.databaseBytes);
  return contents.manifest;
}

async function checkDatabase(
  registry: ProfileRegistry,
  dbFile: string,
  passphrase: string,
): Promise<LedgerSummary> {
  const database = await openExistingDatabase(registry, dbFile, passphrase);
  try {
    const isIntact = await isDatabaseIntact(database).catch((error: unknown) => {
      throw new AppError('backupDamaged', { part: 'database' }, { cause: error });
    });
    if (!isIntact) throw new AppError('backupDamaged', { part: 'database' });
    await runMigrations(database, LEDGER_MIGRATIONS);
    if (!(await areEntriesBalanced(database))) {
      throw new AppError('backupDamaged', { part: 'entries' });
    }
    return await summarizeLedger(database);
  } finally {
    await database.close();
  }
}

/** The database's own errors speak of a profile, but the user is looking at a backup. */
function translateDatabaseError(error: unknown): unknown {
  if (hasErrorCode(error, 'databaseTooNew')) return new AppError('backupTooNew', error.params);
  if (hasErrorCode(error, 'wrongPassword') || hasErrorCode(error, 'profileFilesMissing')) {
    return new AppError('backupDamaged', { part: 'database' }, { cause: error });
  }
  return error;
}
