import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform, useSession } from '../../contexts/SessionContext';
import type { BiometricKind } from '../../platform/Keystore';
import { createProfile, type NewProfile } from '../../services/profiles/createProfile';
import { getLockoutDeadline } from '../../services/profiles/passwordLockout';
import { verifyPassword } from '../../services/profiles/passwords';
import { unlockProfile, unlockProfileWithBiometrics } from '../../services/profiles/unlockProfile';
import { SUBMIT_OPTIONS, useAction, type Action } from '../useAction';
import { useSessionActions } from './useProfiles';

const COUNTDOWN_INTERVAL_MS = 250;

export function useCreateProfile(): Action<NewProfile, void> {
  const { registry } = useSession();
  const { enterProfile } = useSessionActions();
  return useAction(
    async (newProfile) => enterProfile(await createProfile(registry, newProfile)),
    SUBMIT_OPTIONS,
  );
}

export function usePasswordUnlock(profileId: string): Action<string, void> {
  const { registry } = useSession();
  const { enterProfile } = useSessionActions();
  return useAction(
    async (password) => enterProfile(await unlockProfile(registry, profileId, password)),
    SUBMIT_OPTIONS,
  );
}

export function useBiometricUnlock(profileId: string): Action<void, void> {
  const { t } = useTranslation();
  const { registry } = useSession();
  const { enterProfile, refreshProfiles } = useSessionActions();
  return useAction(
    async () => {
      const prompt = t('profiles.biometricPrompt');
      // A changed enrolment turns biometric unlock off in the profile list.
      const openProfile = await unlockProfileWithBiometrics(registry, profileId, prompt).finally(
        refreshProfiles,
      );
      if (openProfile) await enterProfile(openProfile);
    },
    { hasInlineError: true },
  );
}

/** Checks the password of a profile under its lockout, then runs `onVerified`. */
export function usePasswordCheck(
  profileId: string,
  onVerified: (password: string) => void | Promise<unknown>,
): Action<string, void> {
  const { registry } = useSession();
  return useAction(
    async (password) => {
      await verifyPassword(registry, profileId, password);
      await onVerified(password);
    },
    { hasInlineError: true },
  );
}

/** The seconds until password attempts resume, counting down; zero outside a lockout. */
export function useLockoutSeconds(profileId: string): number {
  const { registry } = useSession();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const deadline = getLockoutDeadline(registry, profileId);

  useEffect(() => {
    if (!deadline) return undefined;
    const interval = setInterval(renderAgain, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadline]);

  if (!deadline) return 0;
  return Math.ceil((deadline.getTime() - registry.platform.clock.getNow().getTime()) / 1000);
}

/** Null while it loads, and on a device without usable biometrics. */
export function useBiometricKind(): BiometricKind | null {
  const { keystore } = usePlatform();
  const { data } = useQuery({
    queryKey: ['biometricKind'],
    queryFn: () => keystore.getBiometricKind(),
    staleTime: 0,
  });
  return data ?? null;
}
