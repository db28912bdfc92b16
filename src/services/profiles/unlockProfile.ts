import { AppError } from '../../domain/errors';
import { isPasswordDue } from '../../domain/profiles';
import type { DatabaseFile } from '../../platform/AppStorage';
import { disableBiometrics } from './biometrics';
import { closeOnFailure } from './closeOnFailure';
import { attachLedger, type OpenProfile } from './OpenProfile';
import { assertNotLockedOut, clearFailedAttempts } from './passwordLockout';
import { openWithPassword } from './passwords';
import { getKeystoreKey, openExistingDatabase } from './profileFiles';
import { getProfile, recordCurrentTime } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

export async function unlockProfile(
  registry: ProfileRegistry,
  profileId: string,
  password: string,
): Promise<OpenProfile> {
  const { database } = await openWithPassword(registry, profileId, password);
  return completeUnlock(registry, profileId, database);
}

/**
 * Shows one biometric prompt, titled `prompt`. Resolves to null if it is cancelled or fails, or if
 * biometric unlock is off. Rejects with `passwordDue`, `passwordLockedOut` or `biometricsChanged`.
 */
export async function unlockProfileWithBiometrics(
  registry: ProfileRegistry,
  profileId: string,
  prompt: string,
): Promise<OpenProfile | null> {
  const { clock, keystore } = registry.platform;
  const profile = await getProfile(registry, profileId);
  if (!profile.biometric) return null;
  assertNotLockedOut(registry, profileId);
  if (isPasswordDue(profile, clock.getNow())) throw new AppError('passwordDue');

  const result = await keystore.readSecret(getKeystoreKey(profile.dbFile), prompt);
  if (result.status === 'refused') return null;
  if (result.status === 'missing') {
    await disableBiometrics(registry, profileId);
    throw new AppError('biometricsChanged');
  }
  const database = await openExistingDatabase(registry, profile.dbFile, result.secret);
  clearFailedAttempts(registry, profileId);
  return completeUnlock(registry, profileId, database);
}

/** The part of an unlock that follows key derivation. */
export function completeUnlock(
  registry: ProfileRegistry,
  profileId: string,
  database: DatabaseFile,
): Promise<OpenProfile> {
  return closeOnFailure(database, async () => {
    await recordCurrentTime(registry, profileId, 'lastOpenedAt');
    return attachLedger(registry, await getProfile(registry, profileId), database);
  });
}
