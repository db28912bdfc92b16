import { updateProfileRow } from '../../db/profiles/profiles';
import type { Profile } from '../../domain/profiles';
import { verifyPassword } from './passwords';
import { getKeystoreKey } from './profileFiles';
import { getProfile, updateProfile } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

/** `biometric` stays false in the result if the user refuses the prompt. */
export async function enableBiometrics(
  registry: ProfileRegistry,
  profileId: string,
  password: string,
  prompt: string,
): Promise<Profile> {
  const { passphrase } = await verifyPassword(registry, profileId, password);
  return storePassphrase(registry, await getProfile(registry, profileId), passphrase, prompt);
}

export async function disableBiometrics(
  registry: ProfileRegistry,
  profileId: string,
): Promise<Profile> {
  const { dbFile } = await getProfile(registry, profileId);
  await registry.platform.keystore.deleteSecret(getKeystoreKey(dbFile));
  return updateProfile(registry, profileId, { biometric: false });
}

/**
 * For the last step of an operation that has already committed, and so must not fail. A failure
 * shows as `biometric: false` in the result.
 */
export function tryStorePassphrase(
  registry: ProfileRegistry,
  profile: Profile,
  passphrase: string,
  prompt: string,
): Promise<Profile> {
  return storePassphrase(registry, profile, passphrase, prompt).catch(() => profile);
}

async function storePassphrase(
  registry: ProfileRegistry,
  profile: Profile,
  passphrase: string,
  prompt: string,
): Promise<Profile> {
  const { keystore } = registry.platform;
  const key = getKeystoreKey(profile.dbFile);
  if (!(await keystore.storeSecret(key, passphrase, prompt))) return profile;
  try {
    await updateProfileRow(registry.db, profile.id, { biometric: true });
  } catch (error) {
    await keystore.deleteSecret(key);
    throw error;
  }
  return { ...profile, biometric: true };
}
