import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/Switch';
import { AUTO_LOCK_SECONDS_OPTIONS } from '../../domain/profiles';
import { useProfile } from '../../hooks/session/useProfiles';
import {
  useDisableBiometrics,
  useEnableBiometrics,
  useUpdatePreferences,
} from '../../hooks/session/useProfileSettings';
import { useBiometricKind } from '../../hooks/session/useUnlock';
import { BIOMETRIC_ICONS } from '../onboarding/biometricIcons';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { useSheet } from '../shared/useSheet';
import { OptionRow } from './OptionRow';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const updatePreferences = useUpdatePreferences();
  const autoLockOptions = AUTO_LOCK_SECONDS_OPTIONS.map((seconds) => ({
    value: seconds,
    label: t(`settings.autoLock.delays.${seconds}s`),
    description: seconds === 0 ? t('settings.autoLock.onLeaving') : undefined,
  }));

  return (
    <>
      <SectionHeader title={t('settings.sections.security')} />
      <ListGroup>
        <BiometricRow />
        <OptionRow<number>
          title={t('settings.autoLock.title')}
          leading={<CategoryIcon icon="timer" color="blue" />}
          value={profile.autoLockSeconds}
          options={autoLockOptions}
          onSelect={(autoLockSeconds) => updatePreferences.run({ autoLockSeconds })}
        />
        <ListRow
          title={t('settings.password.title')}
          leading={<CategoryIcon icon="key" color="orange" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
    </>
  );
}

function BiometricRow(): ReactElement {
  const { t } = useTranslation();
  const { biometric } = useProfile();
  const biometricKind = useBiometricKind();
  const disableBiometrics = useDisableBiometrics();
  const sheet = useSheet();
  const isUnavailable = !biometricKind && !biometric;
  return (
    <>
      <SwitchRow
        title={t('profiles.biometricUnlock')}
        subtitle={isUnavailable ? t('profiles.biometricsUnavailable') : undefined}
        leading={
          <CategoryIcon icon={BIOMETRIC_ICONS[biometricKind ?? 'fingerprint']} color="teal" />
        }
        value={biometric}
        isDisabled={isUnavailable}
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
