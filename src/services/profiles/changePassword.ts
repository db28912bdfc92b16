import { AppError, hasErrorCode } from '../../domain/errors';
import type { Profile } from '../../domain/profiles';
import type { DatabaseFile } from '../../platform/AppStorage';
import { disableBiometrics, tryStorePassphrase } from './biometrics';
import { closeOnFailure } from './closeOnFailure';
import { derivePassphrase } from './derivePassphrase';
import { attachLedger, closeProfile, type OpenProfile } from './OpenProfile';
import { assertPasswordLength, verifyPassword } from './passwords';
import { openExistingDatabase } from './profileFiles';
import { getProfile } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
  /** Title of the prompt that Android shows to store the new key, if biometric unlock is on. */
  biometricPrompt: string;
}

/**
 * Closes `openProfile` and resolves to its replacement. After a rejection `openProfile` is still
 * open under the current password, except after `passwordChangeInterrupted`, which closes it.
 */
export async function changePassword(
  registry: ProfileRegistry,
  openProfile: OpenProfile,
  { currentPassword, newPassword, biometricPrompt }: PasswordChange,
): Promise<OpenProfile> {
  const profileId = openProfile.profile.id;
  assertPasswordLength(newPassword);
  const { salt, passphrase } = await verifyPassword(registry, profileId, currentPassword);
  const newPassphrase = await derivePassphrase(registry.platform.crypto, newPassword, salt);
  const { dbFile, biometric: hadBiometrics } = await getProfile(registry, profileId);

  // A failed rekey can leave its connection writing with the wrong key, so it gets its own.
  const rekeyConnection = await openExistingDatabase(registry, dbFile, passphrase);
  // The keystore never holds a passphrase that does not open the file, even if the app is killed.
  const profile = await closeOnFailure(rekeyConnection, () =>
    disableBiometrics(registry, profileId),
  );
  const restoreBiometrics = async (validPassphrase: string): Promise<Profile> =>
    hadBiometrics
      ? tryStorePassphrase(registry, profile, validPassphrase, biometricPrompt)
      : profile;
  const rekeyFailure = await rekeyAndClose(openProfile, rekeyConnection, newPassphrase);

  let reopenedProfile: OpenProfile;
  try {
    // A rekey that fails can still answer "ok": only a read with the new passphrase tells.
    const database = await openExistingDatabase(registry, dbFile, newPassphrase);
    reopenedProfile = await closeOnFailure(database, () =>
      attachLedger(registry, profile, database),
    );
  } catch (error) {
    if (hasErrorCode(error, 'wrongPassword')) {
      await restoreBiometrics(passphrase);
      throw new AppError('passwordUnchanged', {}, { cause: rekeyFailure });
    }
    await closeProfile(openProfile);
    throw new AppError('passwordChangeInterrupted', {}, { cause: error });
  }
  await closeProfile(openProfile);
  return { ...reopenedProfile, profile: await restoreBiometrics(newPassphrase) };
}

/** Resolves to the error of the rekey, if it reported one. */
async function rekeyAndClose(
  openProfile: OpenProfile,
  rekeyConnection: DatabaseFile,
  newPassphrase: string,
): Promise<unknown> {
  // The empty transaction takes no file lock, but holds the ledger's queries back meanwhile.
  const [result] = await Promise.allSettled([
    openProfile.database.transaction(() => rekeyConnection.changePassphrase(newPassphrase)),
  ]);
  await rekeyConnection.close();
  return result.status === 'rejected' ? result.reason : undefined;
}
