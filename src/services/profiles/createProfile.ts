import { DEFAULT_PREFERENCES } from '../../domain/profiles';
import type { Language } from '../../domain/text';
import { initializeLedger } from '../ledger/openLedger';
import { tryStorePassphrase } from './biometrics';
import { closeOnFailure } from './closeOnFailure';
import { derivePassphrase, SALT_LENGTH } from './derivePassphrase';
import { attachLedger, type OpenProfile } from './OpenProfile';
import { assertPasswordLength } from './passwords';
import { getSaltFileName, withDisposableFile } from './profileFiles';
import { addProfile, buildProfile, validateProfileName } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

export interface NewProfile {
  name: string;
  language: Language;
  currencyCode: string;
  /** 1 to 12. */
  fiscalYearStartMonth: number;
  password: string;
  /** Turns biometric unlock on, with this prompt title. It stays off if the prompt is refused. */
  biometricPrompt?: string;
}

export async function createProfile(
  registry: ProfileRegistry,
  newProfile: NewProfile,
): Promise<OpenProfile> {
  const { language, currencyCode, fiscalYearStartMonth, password, biometricPrompt } = newProfile;
  const { crypto, storage } = registry.platform;
  const name = await validateProfileName(registry, newProfile.name);
  assertPasswordLength(password);
  const salt = crypto.createRandomBytes(SALT_LENGTH);
  const passphrase = await derivePassphrase(crypto, password, salt);

  const openProfile = await withDisposableFile(registry, async (dbFile) => {
    await storage.writeFile(getSaltFileName(dbFile), salt);
    const database = await storage.openDatabase(dbFile, passphrase);
    return closeOnFailure(database, async () => {
      await initializeLedger(database, { currencyCode, fiscalYearStartMonth });
      const profile = buildProfile(registry, { ...DEFAULT_PREFERENCES, name, language, dbFile });
      const createdProfile = await attachLedger(registry, profile, database);
      await addProfile(registry, profile);
      return createdProfile;
    });
  });

  if (biometricPrompt === undefined) return openProfile;
  const profile = await tryStorePassphrase(
    registry,
    openProfile.profile,
    passphrase,
    biometricPrompt,
  );
  return { ...openProfile, profile };
}
