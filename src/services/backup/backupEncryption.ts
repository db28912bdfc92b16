import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { insertArchiveKey, getArchiveKey } from '../../db/profiles/keyDatabase';
import { AppError, hasErrorCode } from '../../domain/errors';
import { AES_KEY_LENGTH } from '../../platform/CryptoProvider';
import type { Credentials } from '../profiles/passwords';
import { withDisposableFile } from '../profiles/profileFiles';
import type { ProfileRegistry } from '../profiles/ProfileRegistry';
import { decryptSegments, encryptSegments } from './archiveSegments';
import { buildHeader, type BackupEnvelope } from './backupEnvelope';

/**
 * Encrypts under a random key that a small SQLCipher database holds, so that a password guess
 * costs as much against a backup as against the profile.
 */
export async function encryptArchive(
  registry: ProfileRegistry,
  archiveBytes: Uint8Array,
  { salt, passphrase }: Credentials,
): Promise<Uint8Array> {
  const { crypto } = registry.platform;
  const key = crypto.createRandomBytes(AES_KEY_LENGTH);
  const keyDatabase = await buildKeyDatabase(registry, key, passphrase);
  const header = await buildHeader(crypto, { salt, keyDatabase }, archiveBytes.length);
  return encryptSegments(crypto, key, header, archiveBytes);
}

export async function decryptArchive(
  registry: ProfileRegistry,
  { keyDatabase, header, sealedArchive }: BackupEnvelope,
  passphrase: string,
): Promise<Uint8Array> {
  const key = await readKeyDatabase(registry, keyDatabase, passphrase);
  try {
    return await decryptSegments(registry.platform.crypto, key, header, sealedArchive);
  } catch (error) {
    throw new AppError('backupDamaged', { part: 'ciphertext' }, { cause: error });
  }
}

function buildKeyDatabase(
  registry: ProfileRegistry,
  key: Uint8Array,
  passphrase: string,
): Promise<Uint8Array> {
  const { storage } = registry.platform;
  return withDisposableFile(registry, async (dbFile) => {
    const database = await storage.openDatabase(dbFile, passphrase);
    await insertArchiveKey(database, toHex(key)).finally(database.close);
    return storage.readFile(dbFile);
  });
}

function readKeyDatabase(
  registry: ProfileRegistry,
  keyDatabase: Uint8Array,
  passphrase: string,
): Promise<Uint8Array> {
  const { storage } = registry.platform;
  return withDisposableFile(registry, async (dbFile) => {
    await storage.writeFile(dbFile, keyDatabase);
    try {
      const database = await storage.openDatabase(dbFile, passphrase);
      return fromHex(await getArchiveKey(database).finally(database.close));
    } catch (error) {
      // The header's checksum has passed, so the file is intact and the password is at fault.
      throw hasErrorCode(error, 'wrongPassword') ? new AppError('backupWrongPassword') : error;
    }
  });
}
