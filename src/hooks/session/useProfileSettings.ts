import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { hasErrorCode } from '../../domain/errors';
import type { Profile, ProfilePreferences } from '../../domain/profiles';
import { disableBiometrics, enableBiometrics } from '../../services/profiles/biometrics';
import { changePassword, type PasswordChange } from '../../services/profiles/changePassword';
import { deleteProfile } from '../../services/profiles/deleteProfile';
import { renameProfile, updatePreferences } from '../../services/profiles/profileList';
import { SUBMIT_OPTIONS, useAction, type Action } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useSnackbar } from '../useSnackbar';
import { useProfile, useRequiredOpenProfile, useSessionActions } from './useProfiles';

export function useUpdatePreferences(): Action<Partial<ProfilePreferences>, Profile> {
  const { registry } = useSession();
  const { id } = useProfile();
  const { refreshProfiles } = useSessionActions();
  return useAction((preferences) =>
    updatePreferences(registry, id, preferences).finally(refreshProfiles),
  );
}

export function useRenameProfile(profileId: string): Action<string, Profile> {
  const { registry } = useSession();
  const { refreshProfiles } = useSessionActions();
  return useAction((name) => renameProfile(registry, profileId, name).finally(refreshProfiles), {
    hasInlineError: true,
  });
}

/** The action takes the password. */
export function useDeleteProfile(profile: Profile, typedName: string): Action<string, void> {
  const { t } = useTranslation();
  const { registry, store } = useSession();
  const { lockProfile, refreshProfiles } = useSessionActions();
  const showSnackbar = useSnackbar();
  return useAction(
    async (password) => {
      await deleteProfile(registry, profile.id, { password, typedName });
      if (store.getState().resumeState?.dbFile === profile.dbFile) {
        store.setState({ resumeState: null });
      }
      await refreshProfiles();
      await lockProfile('switch');
      showSnackbar({ message: t('profiles.delete.done', { name: profile.name }) });
    },
    { hasInlineError: true },
  );
}

/** The action takes the password. */
export function useEnableBiometrics(onDone: () => void): Action<string, void> {
  const { t } = useTranslation();
  const { registry } = useSession();
  const { id } = useProfile();
  const { refreshProfiles } = useSessionActions();
  const showSnackbar = useSnackbar();
  return useAction(
    async (password) => {
      const profile = await enableBiometrics(registry, id, password, t('profiles.biometricPrompt'));
      await refreshProfiles();
      onDone();
      if (!profile.biometric) {
        showSnackbar({ message: t('settings.biometrics.refused'), tone: 'error' });
      }
    },
    { hasInlineError: true },
  );
}

export function useDisableBiometrics(): Action<void, Profile> {
  const { registry } = useSession();
  const { id } = useProfile();
  const { refreshProfiles } = useSessionActions();
  return useAction(() => disableBiometrics(registry, id).finally(refreshProfiles));
}

export function useChangePassword(): Action<Omit<PasswordChange, 'biometricPrompt'>, void> {
  const { t } = useTranslation();
  const { registry } = useSession();
  const openProfile = useRequiredOpenProfile();
  const { enterProfile, lockProfile, refreshProfiles } = useSessionActions();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  return useAction(async (passwords) => {
    const change = { ...passwords, biometricPrompt: t('profiles.biometricPrompt') };
    try {
      await enterProfile(await changePassword(registry, openProfile, change), openProfile);
      showSnackbar({ message: t('settings.password.done') });
    } catch (error) {
      // This error leaves the database closed.
      if (hasErrorCode(error, 'passwordChangeInterrupted')) {
        await lockProfile('user');
        showSnackbar({ message: getErrorMessage(error), tone: 'error' });
      }
      // A failed change can have turned biometric unlock off.
      await refreshProfiles();
      throw error;
    }
  }, SUBMIT_OPTIONS);
}
