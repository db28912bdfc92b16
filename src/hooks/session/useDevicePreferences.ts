import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlatform, useSession } from '../../contexts/SessionContext';
import { DEFAULT_PREFERENCES } from '../../domain/profiles';
import { selectCurrentProfile } from '../../stores/sessionStore';
import { useSnackbar } from '../useSnackbar';

/** Applies the preferences that the system enforces, on the lock screens too. */
export function useDevicePreferences(): void {
  const { t } = useTranslation();
  const { appearance, screenProtection } = usePlatform();
  const showSnackbar = useSnackbar();
  const { theme, blockScreenCapture } =
    useStore(useSession().store, selectCurrentProfile) ?? DEFAULT_PREFERENCES;

  const reportFailure = useEffectEvent(() =>
    showSnackbar({ message: t('settings.screenCapture.failed'), tone: 'error' }),
  );

  useEffect(() => appearance.setTheme(theme), [appearance, theme]);
  useEffect(() => {
    screenProtection.setEnabled(blockScreenCapture).catch(() => reportFailure());
  }, [screenProtection, blockScreenCapture]);
}
