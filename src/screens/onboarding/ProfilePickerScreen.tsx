import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useProfiles } from '../../hooks/session/useProfiles';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { BrandMark } from '../shared/BrandMark';
import { ProfileCard } from './ProfileCard';

export function ProfilePickerScreen({
  navigation,
}: StackScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation();
  const profiles = useProfiles();
  return (
    <ScreenLayout
      topBar={<BrandMark />}
      hero={
        <View style={styles.hero}>
          <AppText role="heading" variant="title1" color="onHeader">
            {t('profiles.picker.title')}
          </AppText>
          <AppText color="onHeaderMuted">{t('profiles.picker.subtitle')}</AppText>
        </View>
      }
    >
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          onOpen={() => navigation.navigate('Unlock', { profileId: profile.id })}
        />
      ))}
      <ListGroup>
        <ListRow
          title={t('profiles.create')}
          leading={<CategoryIcon icon="add" color="blue" />}
          onPress={() => navigation.navigate('CreateProfile')}
        />
        <ListRow
          title={t('backup.restore.title')}
          leading={<CategoryIcon icon="archive" color="teal" />}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
      <View style={styles.note}>
        <Icon name="shield-checkmark" size={16} color="textMuted" />
        <AppText variant="footnote" color="textMuted" style={styles.noteText}>
          {t('profiles.picker.note')}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.lg,
  },
  noteText: { flexShrink: 1 },
});
