import { AppError } from '../../domain/errors';
import { LOCKOUT_SECONDS, MAX_PASSWORD_ATTEMPTS } from '../../domain/profiles';
import type { ProfileRegistry } from './ProfileRegistry';

/** When password attempts resume, or null if they are allowed now. */
export function getLockoutDeadline(registry: ProfileRegistry, profileId: string): Date | null {
  const deadline = registry.unlockStates.get(profileId)?.lockoutDeadline;
  return deadline && deadline > registry.platform.clock.getNow() ? deadline : null;
}

export function assertNotLockedOut(registry: ProfileRegistry, profileId: string): void {
  const deadline = getLockoutDeadline(registry, profileId);
  if (!deadline) return;
  const milliseconds = deadline.getTime() - registry.platform.clock.getNow().getTime();
  throw new AppError('passwordLockedOut', { seconds: Math.ceil(milliseconds / 1000) });
}

/** Returns the error to report: the last allowed attempt starts the lockout. */
export function recordFailedAttempt(registry: ProfileRegistry, profileId: string): AppError {
  const state = registry.unlockStates.get(profileId);
  const failedAttemptCount = (state?.failedAttemptCount ?? 0) + 1;
  if (failedAttemptCount < MAX_PASSWORD_ATTEMPTS) {
    const lockoutDeadline = getLockoutDeadline(registry, profileId);
    registry.unlockStates.set(profileId, { failedAttemptCount, lockoutDeadline });
    const remainingAttemptCount = MAX_PASSWORD_ATTEMPTS - failedAttemptCount;
    return new AppError('wrongPassword', { remainingAttemptCount });
  }
  const now = registry.platform.clock.getNow();
  const lockoutDeadline = new Date(now.getTime() + LOCKOUT_SECONDS * 1000);
  registry.unlockStates.set(profileId, { failedAttemptCount: 0, lockoutDeadline });
  return new AppError('passwordLockedOut', { seconds: LOCKOUT_SECONDS });
}

export function clearFailedAttempts(registry: ProfileRegistry, profileId: string): void {
  registry.unlockStates.delete(profileId);
}
