import { deleteDisposableFileRow } from '../../db/profiles/disposableFiles';
import {
  insertProfile,
  listProfileRows,
  updateProfileRow,
  type ProfileChanges,
} from '../../db/profiles/profiles';
import { AppError } from '../../domain/errors';
import {
  isSameProfileName,
  MAX_PROFILE_NAME_LENGTH,
  type Profile,
  type ProfilePreferences,
  type Timestamp,
} from '../../domain/profiles';
import { collapseWhitespace } from '../../domain/text';
import type { ProfileRegistry } from './ProfileRegistry';

/** The most recently opened profile comes first. */
export function listProfiles(registry: ProfileRegistry): Promise<Profile[]> {
  return listProfileRows(registry.db);
}

export async function getProfile(registry: ProfileRegistry, profileId: string): Promise<Profile> {
  const profile = (await listProfiles(registry)).find(({ id }) => id === profileId);
  if (!profile) throw new AppError('profileNotFound', { profileId });
  return profile;
}

export function updatePreferences(
  registry: ProfileRegistry,
  profileId: string,
  preferences: Partial<ProfilePreferences>,
): Promise<Profile> {
  return updateProfile(registry, profileId, preferences);
}

export async function renameProfile(
  registry: ProfileRegistry,
  profileId: string,
  name: string,
): Promise<Profile> {
  const validName = await validateProfileName(registry, name, profileId);
  return updateProfile(registry, profileId, { name: validName });
}

export async function updateProfile(
  registry: ProfileRegistry,
  profileId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  await updateProfileRow(registry.db, profileId, changes);
  return getProfile(registry, profileId);
}

/** Never rejects: a full disk must not keep anyone from opening their books. */
export async function recordCurrentTime(
  registry: ProfileRegistry,
  profileId: string,
  field: 'lastOpenedAt' | 'lastPasswordAt',
): Promise<void> {
  const changes = { [field]: getTimestamp(registry) };
  await Promise.allSettled([updateProfileRow(registry.db, profileId, changes)]);
}

export function buildProfile(
  registry: ProfileRegistry,
  fields: ProfilePreferences & Pick<Profile, 'name' | 'dbFile'>,
): Profile {
  const now = getTimestamp(registry);
  return {
    ...fields,
    id: registry.platform.crypto.createUuid(),
    biometric: false,
    createdAt: now,
    lastOpenedAt: now,
    lastPasswordAt: now,
    lastBackupAt: null,
    revision: 0,
    backupRevision: 0,
  };
}

/** The commit point of a new profile: from here on its file is no longer disposable. */
export function addProfile(registry: ProfileRegistry, profile: Profile): Promise<void> {
  return registry.db.transaction(async (db) => {
    await insertProfile(db, profile);
    await deleteDisposableFileRow(db, profile.dbFile);
  });
}

export async function validateProfileName(
  registry: ProfileRegistry,
  name: string,
  ownProfileId?: string,
): Promise<string> {
  const validName = collapseWhitespace(name);
  if (validName === '' || validName.length > MAX_PROFILE_NAME_LENGTH) {
    throw new AppError('profileNameInvalid', { maximum: MAX_PROFILE_NAME_LENGTH });
  }
  if (await isNameTaken(registry, validName, ownProfileId)) throw new AppError('profileNameTaken');
  return validName;
}

/** `name`, or else `name (2)`, `name (3)`... */
export async function findAvailableName(
  registry: ProfileRegistry,
  name: string,
  ownProfileId?: string,
): Promise<string> {
  let candidate = name;
  for (let number = 2; await isNameTaken(registry, candidate, ownProfileId); number += 1) {
    const suffix = ` (${number})`;
    candidate = name.slice(0, MAX_PROFILE_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

export function getTimestamp(registry: ProfileRegistry): Timestamp {
  return registry.platform.clock.getNow().toISOString();
}

async function isNameTaken(
  registry: ProfileRegistry,
  name: string,
  ownProfileId: string | undefined,
): Promise<boolean> {
  const profiles = await listProfiles(registry);
  return profiles.some(
    (profile) => profile.id !== ownProfileId && isSameProfileName(profile.name, name),
  );
}
