import type { Profile } from '../../domain/profiles';
import type { Db, SqlValue } from '../Db';

export type ProfileChanges = Partial<Omit<Profile, 'id'>>;

type BooleanField = 'biometric' | 'tourDone' | 'hideAmounts' | 'blockScreenCapture';
type ProfileRow = Omit<Profile, BooleanField> & Record<BooleanField, number>;

const COLUMNS: Record<keyof Profile, string> = {
  id: 'id',
  name: 'name',
  dbFile: 'db_file',
  language: 'language',
  theme: 'theme',
  biometric: 'biometric',
  tourDone: 'tour_done',
  autoLockSeconds: 'auto_lock_seconds',
  hideAmounts: 'hide_amounts',
  blockScreenCapture: 'block_screen_capture',
  createdAt: 'created_at',
  lastOpenedAt: 'last_opened_at',
  lastPasswordAt: 'last_password_at',
  lastBackupAt: 'last_backup_at',
  revision: 'revision',
  backupRevision: 'backup_revision',
};
const FIELDS = Object.keys(COLUMNS) as (keyof Profile)[];

/** The most recently opened profile comes first. */
export async function listProfileRows(db: Db): Promise<Profile[]> {
  const rows = await db.getAll<ProfileRow>(
    `SELECT ${FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join(', ')}
     FROM profile ORDER BY last_opened_at DESC, name`,
  );
  return rows.map((row) => ({
    ...row,
    biometric: row.biometric === 1,
    tourDone: row.tourDone === 1,
    hideAmounts: row.hideAmounts === 1,
    blockScreenCapture: row.blockScreenCapture === 1,
  }));
}

export async function insertProfile(db: Db, profile: Profile): Promise<void> {
  await db.run(
    `INSERT INTO profile (${FIELDS.map((field) => COLUMNS[field]).join(', ')})
     VALUES (${FIELDS.map(() => '?').join(', ')})`,
    FIELDS.map((field) => toSqlValue(profile[field])),
  );
}

export async function updateProfileRow(
  db: Db,
  profileId: string,
  changes: Partial<Profile>,
): Promise<void> {
  const fields = FIELDS.filter((field) => changes[field] !== undefined);
  if (fields.length === 0) return;
  await db.run(
    `UPDATE profile SET ${fields.map((field) => `${COLUMNS[field]} = ?`).join(', ')} WHERE id = ?`,
    [...fields.map((field) => toSqlValue(changes[field] ?? null)), profileId],
  );
}

export async function incrementRevision(db: Db, profileId: string): Promise<void> {
  await db.run('UPDATE profile SET revision = revision + 1 WHERE id = ?', [profileId]);
}

export async function deleteProfileRow(db: Db, profileId: string): Promise<void> {
  await db.run('DELETE FROM profile WHERE id = ?', [profileId]);
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
