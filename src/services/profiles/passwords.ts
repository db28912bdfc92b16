import { AppError, hasErrorCode } from '../../domain/errors';
import { MIN_PASSWORD_LENGTH } from '../../domain/profiles';
import type { DatabaseFile } from '../../platform/AppStorage';
import { derivePassphrase } from './derivePassphrase';
import { assertNotLockedOut, clearFailedAttempts, recordFailedAttempt } from './passwordLockout';
import { openExistingDatabase, readSalt } from './profileFiles';
import { getProfile, recordCurrentTime } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

export interface Credentials {
  salt: Uint8Array;
  passphrase: string;
}

export function assertPasswordLength(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new AppError('passwordTooShort', { minimum: MIN_PASSWORD_LENGTH });
  }
}

/** Rejects with `wrongPassword` or `passwordLockedOut`. */
export async function verifyPassword(
  registry: ProfileRegistry,
  profileId: string,
  password: string,
): Promise<Credentials> {
  const { database, credentials } = await openWithPassword(registry, profileId, password);
  await database.close();
  return credentials;
}

/** Every prompt for a profile's password ends here, so the lockout covers them all. */
export async function openWithPassword(
  registry: ProfileRegistry,
  profileId: string,
  password: string,
): Promise<{ database: DatabaseFile; credentials: Credentials }> {
  assertNotLockedOut(registry, profileId);
  const { dbFile } = await getProfile(registry, profileId);
  const salt = await readSalt(registry, dbFile);
  const passphrase = await derivePassphrase(registry.platform.crypto, password, salt);
  try {
    const database = await openExistingDatabase(registry, dbFile, passphrase);
    clearFailedAttempts(registry, profileId);
    await recordCurrentTime(registry, profileId, 'lastPasswordAt');
    return { database, credentials: { salt, passphrase } };
  } catch (error) {
    throw hasErrorCode(error, 'wrongPassword') ? recordFailedAttempt(registry, profileId) : error;
  }
}
