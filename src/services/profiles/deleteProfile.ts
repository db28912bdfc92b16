import { insertDisposableFile } from '../../db/profiles/disposableFiles';
import { deleteProfileRow } from '../../db/profiles/profiles';
import { AppError, hasErrorCode } from '../../domain/errors';
import { isSameProfileName } from '../../domain/profiles';
import { verifyPassword } from './passwords';
import { discardFile } from './profileFiles';
import { getProfile } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

/** If the profile is open, the caller closes it afterwards. */
export async function deleteProfile(
  registry: ProfileRegistry,
  profileId: string,
  confirmation: { password: string; typedName: string },
): Promise<void> {
  const { name, dbFile } = await getProfile(registry, profileId);
  if (!isSameProfileName(confirmation.typedName, name)) throw new AppError('profileNameMismatch');
  try {
    await verifyPassword(registry, profileId, confirmation.password);
  } catch (error) {
    // No password can be checked against missing files, and none could ever open them.
    if (!hasErrorCode(error, 'profileFilesMissing')) throw error;
  }

  await registry.db.transaction(async (db) => {
    await deleteProfileRow(db, profileId);
    await insertDisposableFile(db, dbFile);
  });
  await discardFile(registry, dbFile);
}
