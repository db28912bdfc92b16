import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useTheme } from '../../contexts/ThemeContext';
import { hasErrorCode } from '../../domain/errors';
import type { Profile } from '../../domain/profiles';
import { useFirstForeground } from '../../hooks/session/useFirstForeground';
import { useProfiles } from '../../hooks/session/useProfiles';
import {
  useBiometricKind,
  useBiometricUnlock,
  useLockoutSeconds,
  usePasswordUnlock,
} from '../../hooks/session/useUnlock';
import type { StackScreenProps } from '../../navigation/routes';
import { DISABLED_OPACITY, radii, spacing } from '../../theme';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { ProfileAvatar } from '../shared/ProfileAvatar';
import { BIOMETRIC_ICONS } from './biometricIcons';

export function UnlockScreen({
  navigation,
  route,
}: StackScreenProps<'Unlock'>): ReactElement | null {
  const { t } = useTranslation();
  const { profileId, skipsBiometricPrompt = false } = route.params;
  const profile = useProfiles().find(({ id }) => id === profileId);
  const unlock = usePasswordUnlock(profileId);
  if (!profile) return null;

  return (
    <StackScreenLayout onBack={navigation.goBack} hero={<UnlockHero profile={profile} />}>
      <Card>
        <PasswordPrompt
          profileId={profileId}
          action={unlock}
          submitLabel={t('profiles.unlock.submit')}
          autoFocus={!profile.biometric}
        />
      </Card>
      <BiometricUnlock profile={profile} skipsPrompt={skipsBiometricPrompt} />
      <Button
        variant="text"
        icon="people-outline"
        label={t('profiles.unlock.switchProfile')}
        onPress={navigation.goBack}
        style={styles.switchButton}
      />
    </StackScreenLayout>
  );
}

function UnlockHero({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <View style={styles.avatar}>
        <ProfileAvatar profile={profile} size={88} />
        <View
          style={[
            styles.lock,
            { backgroundColor: colors.headerControl, borderColor: colors.header },
          ]}
        >
          <Icon name="lock-closed" size={15} color="onHeader" />
        </View>
      </View>
      <AppText role="heading" variant="title1" color="onHeader" align="center">
        {profile.name}
      </AppText>
      <AppText color="onHeaderMuted" align="center">
        {t('profiles.unlock.subtitle')}
      </AppText>
    </View>
  );
}

/** Prompts once, when the app is in the foreground, and again on each press. */
function BiometricUnlock({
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
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  avatar: { marginBottom: spacing.md },
  lock: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
  },
  biometricButton: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  faded: { opacity: DISABLED_OPACITY },
  switchButton: { alignSelf: 'center', marginTop: 'auto' },
});
