import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useTheme } from '../../contexts/ThemeContext';
import type { Profile } from '../../domain/profiles';
import { useProfiles } from '../../hooks/session/useProfiles';
import { usePasswordUnlock } from '../../hooks/session/useUnlock';
import type { StackScreenProps } from '../../navigation/routes';
import { radii, spacing, useLayout } from '../../theme';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { ProfileAvatar } from '../shared/ProfileAvatar';
import { BiometricUnlock } from './BiometricUnlock';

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
  // A smaller header keeps the password field above a small phone's keyboard.
  const { isNarrow } = useLayout();
  return (
    <View style={[styles.hero, !isNarrow && styles.paddedHero]}>
      <View style={styles.avatar}>
        <ProfileAvatar profile={profile} size={isNarrow ? 64 : 88} />
        <View
          style={[
            styles.lock,
            isNarrow && styles.smallLock,
            { backgroundColor: colors.headerControl, borderColor: colors.header },
          ]}
        >
          <Icon name="lock-closed" size={15} color="onHeader" />
        </View>
      </View>
      <AppText
        role="heading"
        variant={isNarrow ? 'title2' : 'title1'}
        color="onHeader"
        align="center"
      >
        {profile.name}
      </AppText>
      {!isNarrow && (
        <AppText color="onHeaderMuted" align="center">
          {t('profiles.unlock.subtitle')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  paddedHero: { paddingBottom: spacing.lg },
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
  smallLock: { right: -10, width: 32, height: 32 },
  switchButton: { alignSelf: 'center', marginTop: 'auto' },
});
