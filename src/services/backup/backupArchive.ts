import JSZip from 'jszip';
import { boolean, number, object, string } from 'yup';
import { AppError } from '../../domain/errors';
import {
  MAX_PROFILE_NAME_LENGTH,
  THEME_PREFERENCES,
  type Profile,
  type ProfilePreferences,
  type Timestamp,
} from '../../domain/profiles';
import { LANGUAGES } from '../../domain/text';
import { BACKUP_FORMAT_VERSION } from './backupEnvelope';

const MANIFEST_FILE_NAME = 'manifest.json';
const DATABASE_FILE_NAME = 'ledger.db';

export interface BackupManifest {
  version: number;
  profileName: string;
  createdAt: Timestamp;
  settings: ProfilePreferences;
}

export interface BackupContents {
  manifest: BackupManifest;
  databaseBytes: Uint8Array;
}

const manifestSchema = object({
  version: number().required(),
  profileName: string().trim().required().max(MAX_PROFILE_NAME_LENGTH),
  createdAt: string()
    .required()
    .test((text) => !Number.isNaN(Date.parse(text))),
  settings: object({
    language: string().required().oneOf(LANGUAGES),
    theme: string().required().oneOf(THEME_PREFERENCES),
    tourDone: boolean().required(),
    autoLockSeconds: number().required().integer().min(0),
    hideAmounts: boolean().required(),
    blockScreenCapture: boolean().required(),
  }).required(),
});

export function buildManifest(profile: Profile, createdAt: Timestamp): BackupManifest {
  return parseManifest({
    version: BACKUP_FORMAT_VERSION,
    profileName: profile.name,
    createdAt,
    settings: profile,
  });
}

/** The entries are stored, not deflated: an encrypted database does not compress. */
export function packArchive({ manifest, databaseBytes }: BackupContents): Promise<Uint8Array> {
  return new JSZip()
    .file(MANIFEST_FILE_NAME, JSON.stringify(manifest))
    .file(DATABASE_FILE_NAME, databaseBytes)
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
}

export async function unpackArchive(archiveBytes: Uint8Array): Promise<BackupContents> {
  try {
    const archive = await JSZip.loadAsync(archiveBytes);
    const manifestJson = await getArchiveEntry(archive, MANIFEST_FILE_NAME).async('string');
    return {
      manifest: parseManifest(JSON.parse(manifestJson)),
      databaseBytes: await getArchiveEntry(archive, DATABASE_FILE_NAME).async('uint8array'),
    };
  } catch (error) {
    throw new AppError('backupDamaged', { part: 'archive' }, { cause: error });
  }
}

function parseManifest(value: unknown): BackupManifest {
  return manifestSchema.validateSync(value, { stripUnknown: true });
}

function getArchiveEntry(archive: JSZip, fileName: string): JSZip.JSZipObject {
  const entry = archive.file(fileName);
  if (!entry) throw new Error(`Archive entry not found: fileName=${fileName}`);
  return entry;
}
