import { MILLISECONDS_PER_DAY } from './dates';
import { normalizeSearchText, type Language } from './text';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PROFILE_NAME_LENGTH = 60;
export const MAX_PASSWORD_ATTEMPTS = 5;
export const LOCKOUT_SECONDS = 30;
export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const AUTO_LOCK_SECONDS_OPTIONS = [0, 60, 300, 900, 3600] as const;

const REMINDER_INTERVAL_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** An ISO 8601 instant in UTC. */
export type Timestamp = string;

export interface ProfilePreferences {
  language: Language;
  theme: ThemePreference;
  tourDone: boolean;
  /** Time in the background after which the profile locks. 0 locks at once. */
  autoLockSeconds: number;
  hideAmounts: boolean;
  blockScreenCapture: boolean;
}

/** Stored unencrypted, so it holds no financial data: the currency is in the ledger. */
export interface Profile extends ProfilePreferences {
  id: string;
  name: string;
  dbFile: string;
  biometric: boolean;
  createdAt: Timestamp;
  lastOpenedAt: Timestamp;
  lastPasswordAt: Timestamp;
  lastBackupAt: Timestamp | null;
  /** Incremented by every change to the books. */
  revision: number;
  /** The `revision` that the last backup holds. */
  backupRevision: number;
}

export const DEFAULT_PREFERENCES: Omit<ProfilePreferences, 'language'> = {
  theme: 'system',
  tourDone: false,
  autoLockSeconds: 60,
  hideAmounts: false,
  blockScreenCapture: true,
};

export function isSameProfileName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}

/** Biometric unlock lapses 30 days after the password was last typed, so that it is not forgotten. */
export function isPasswordDue(profile: Profile, now: Date): boolean {
  return hasReminderIntervalElapsed(profile.lastPasswordAt, now);
}

export function hasChangesSinceBackup(profile: Profile): boolean {
  return profile.revision > profile.backupRevision;
}

/** True when the books have changed and the last backup, or else the profile, is 30 days old. */
export function isBackupDue(profile: Profile, now: Date): boolean {
  return (
    hasChangesSinceBackup(profile) &&
    hasReminderIntervalElapsed(profile.lastBackupAt ?? profile.createdAt, now)
  );
}

function hasReminderIntervalElapsed(since: Timestamp, now: Date): boolean {
  return now.getTime() - Date.parse(since) >= REMINDER_INTERVAL_MILLISECONDS;
}
