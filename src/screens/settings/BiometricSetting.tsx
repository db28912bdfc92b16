import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { useProfile } from '../../hooks/session/useProfiles';
import { useDisableBiometrics, useEnableBiometrics } from '../../hooks/session/useProfileSettings';
import { BiometricSwitchRow } from '../onboarding/BiometricSwitchRow';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { useSheet } from '../shared/useSheet';

export function BiometricSetting(): ReactElement {
  const { t } = useTranslation();
  const { biometric } = useProfile();
  const disableBiometrics = useDisableBiometrics();
  const sheet = useSheet();
  return (
    <>
      <BiometricSwitchRow
        value={biometric}
        onValueChange={(isOn) => (isOn ? sheet.open() : disableBiometrics.run())}
      />
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('profiles.biometricUnlock')}
      >
        <AppText color="textMuted">{t('settings.biometrics.message')}</AppText>
        <BiometricPasswordPrompt onDone={sheet.close} />
      </BottomSheet>
    </>
  );
}

/** It unmounts with the sheet, and the typed password with it. */
function BiometricPasswordPrompt({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id } = useProfile();
  const enableBiometrics = useEnableBiometrics(onDone);
  return (
    <PasswordPrompt
      autoFocus
      profileId={id}
      action={enableBiometrics}
      submitLabel={t('settings.biometrics.confirm')}
    />
  );
}
