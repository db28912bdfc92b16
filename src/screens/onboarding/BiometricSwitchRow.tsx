import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { SwitchRow } from '../../components/Switch';
import { useBiometricKind } from '../../hooks/session/useUnlock';
import { BIOMETRIC_ICONS } from './biometricIcons';

interface BiometricSwitchRowProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** On a device without biometrics it can be turned off, but not on. */
export function BiometricSwitchRow(props: BiometricSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const biometricKind = useBiometricKind();
  const isUnavailable = !biometricKind && !props.value;
  return (
    <SwitchRow
      {...props}
      title={t('profiles.biometricUnlock')}
      subtitle={isUnavailable ? t('profiles.biometricsUnavailable') : undefined}
      leading={<CategoryIcon icon={BIOMETRIC_ICONS[biometricKind ?? 'fingerprint']} color="teal" />}
      isDisabled={isUnavailable}
    />
  );
}
