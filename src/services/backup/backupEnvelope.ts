import { MAX_BACKUP_MEGABYTES } from '../../domain/backups';
import { areBytesEqual, concatBytes } from '../../domain/bytes';
import { AppError } from '../../domain/errors';
import type { CryptoProvider } from '../../platform/CryptoProvider';
import { SALT_LENGTH } from '../profiles/derivePassphrase';
import { calculateSealedLength } from './archiveSegments';

// docs/file-formats.md describes this layout.
export const BACKUP_FORMAT_VERSION = 1;

const MAGIC = new TextEncoder().encode('FOYERBAK');
const VERSION_OFFSET = 8;
const KEY_DATABASE_LENGTH_OFFSET = 12;
const ARCHIVE_LENGTH_OFFSET = 16;
const SALT_OFFSET = 20;
const KEY_DATABASE_OFFSET = SALT_OFFSET + SALT_LENGTH;
const CHECKSUM_LENGTH = 32;

/** Views on the bytes of a backup file. */
export interface BackupEnvelope {
  salt: Uint8Array;
  keyDatabase: Uint8Array;
  /** Everything before `sealedArchive`, whose tags authenticate it. */
  header: Uint8Array;
  sealedArchive: Uint8Array;
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new AppError('backupTooLarge', { maximumMegabytes: MAX_BACKUP_MEGABYTES });
  }
}

export async function buildHeader(
  crypto: CryptoProvider,
  { salt, keyDatabase }: Pick<BackupEnvelope, 'salt' | 'keyDatabase'>,
  archiveLength: number,
): Promise<Uint8Array> {
  const prefix = new Uint8Array(SALT_OFFSET);
  const view = new DataView(prefix.buffer);
  prefix.set(MAGIC);
  view.setUint32(VERSION_OFFSET, BACKUP_FORMAT_VERSION);
  view.setUint32(KEY_DATABASE_LENGTH_OFFSET, keyDatabase.length);
  view.setUint32(ARCHIVE_LENGTH_OFFSET, archiveLength);
  const checkedBytes = concatBytes([prefix, salt, keyDatabase]);
  return concatBytes([checkedBytes, await crypto.computeSha256(checkedBytes)]);
}

/** Checks all that can be checked without the password. */
export async function parseEnvelope(
  crypto: CryptoProvider,
  bytes: Uint8Array,
): Promise<BackupEnvelope> {
  if (!areBytesEqual(bytes.subarray(0, MAGIC.length), MAGIC)) {
    throw new AppError('backupUnrecognized');
  }
  if (bytes.length < KEY_DATABASE_OFFSET) throw new AppError('backupDamaged', { part: 'header' });

  const view = new DataView(bytes.buffer, bytes.byteOffset, KEY_DATABASE_OFFSET);
  const version = view.getUint32(VERSION_OFFSET);
  if (version > BACKUP_FORMAT_VERSION) throw new AppError('backupTooNew', { version });

  const checksumOffset = KEY_DATABASE_OFFSET + view.getUint32(KEY_DATABASE_LENGTH_OFFSET);
  const headerLength = checksumOffset + CHECKSUM_LENGTH;
  const sealedLength = calculateSealedLength(view.getUint32(ARCHIVE_LENGTH_OFFSET));
  if (bytes.length !== headerLength + sealedLength) {
    throw new AppError('backupDamaged', { part: 'length' });
  }
  const checksum = await crypto.computeSha256(bytes.subarray(0, checksumOffset));
  if (!areBytesEqual(checksum, bytes.subarray(checksumOffset, headerLength))) {
    throw new AppError('backupDamaged', { part: 'header' });
  }

  return {
    salt: bytes.subarray(SALT_OFFSET, KEY_DATABASE_OFFSET),
    keyDatabase: bytes.subarray(KEY_DATABASE_OFFSET, checksumOffset),
    header: bytes.subarray(0, headerLength),
    sealedArchive: bytes.subarray(headerLength),
  };
}
