import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CategoryIcon } from '../../components/CategoryIcon';
import { hasErrorCode } from '../../domain/errors';
import type { Profile } from '../../domain/profiles';
import { useFirstForeground } from '../../hooks/session/useFirstForeground';
import {
  useBiometricKind,
  useBiometricUnlock,
  useLockoutSeconds,
} from '../../hooks/session/useUnlock';
import { DISABLED_OPACITY, spacing } from '../../theme';
import { BIOMETRIC_ICONS } from './biometricIcons';

/** Prompts once, when the app is in the foreground, and again on each press. */
export function BiometricUnlock({
  profile,
  skipsPrompt,
}: {
  profile: Profile;
  skipsPrompt: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const kind = useBiometricKind() ?? 'fingerprint';
  const unlock = useBiometricUnlock(profile.id);
  const isLockedOut = useLockoutSeconds(profile.id) > 0;

  useFirstForeground(() => {
    if (profile.biometric && !skipsPrompt && !isLockedOut) unlock.run();
  });

  if (unlock.errorMessage && !hasErrorCode(unlock.error, 'passwordLockedOut')) {
    return <Banner tone="info" message={unlock.errorMessage} />;
  }
  if (!profile.biometric) return null;
  return (
    <AppPressable
      role="button"
      accessibilityLabel={undefined}
      isDisabled={isLockedOut}
      onPress={() => unlock.run()}
      style={styles.biometricButton}
    >
      <View style={isLockedOut && styles.faded}>
        <CategoryIcon icon={BIOMETRIC_ICONS[kind]} color="blue" size={60} />
      </View>
      <AppText variant="footnote" color="textMuted" align="center">
        {t(isLockedOut ? 'profiles.lockout.biometrics' : `profiles.unlock.${kind}`)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  biometricButton: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  faded: { opacity: DISABLED_OPACITY },
});
