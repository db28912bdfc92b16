import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { ToneIcon } from '../../components/ToneIcon';
import { useProfile, useSessionActions } from '../../hooks/session/useProfiles';
import { useUpdatePreferences } from '../../hooks/session/useProfileSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { useLastBackupLabel } from '../backup/useLastBackupLabel';
import { useSheet } from '../shared/useSheet';
import { AppearanceSection } from './AppearanceSection';
import { CurrentProfileCard } from './CurrentProfileCard';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { PrivacySection } from './PrivacySection';
import { SecuritySection } from './SecuritySection';

const DATA_LINKS = [
  { route: 'Export', icon: 'document-text', color: 'teal' },
  { route: 'Rules', icon: 'pricetags', color: 'amber' },
  { route: 'ImportHistory', icon: 'time', color: 'violet' },
] as const;

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { lockProfile } = useSessionActions();
  const updatePreferences = useUpdatePreferences();
  const lastBackupLabel = useLastBackupLabel(profile);
  const deleteSheet = useSheet();

  function replayTour(): void {
    // New tabs are scrolled to the top, where the controls that the tour points at are.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    updatePreferences.run({ tourDone: false });
  }

  return (
    <StackScreenLayout title={t('navigation.settings')} onBack={navigation.goBack}>
      <CurrentProfileCard />
      <AppearanceSection />
      <SecuritySection />

      <SectionHeader title={t('settings.sections.backup')} />
      <ListGroup>
        <ListRow
          title={t('backup.title')}
          subtitle={lastBackupLabel}
          leading={<CategoryIcon icon="share" color="green" />}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          title={t('backup.restore.title')}
          leading={<CategoryIcon icon="archive" color="blue" />}
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>

      <PrivacySection />

      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        {DATA_LINKS.map(({ route, icon, color }) => (
          <ListRow
            key={route}
            title={t(`settings.links.${route}.title`)}
            subtitle={t(`settings.links.${route}.subtitle`)}
            leading={<CategoryIcon icon={icon} color={color} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>

      <ListGroup>
        <ListRow
          title={t('settings.replayTour')}
          leading={<CategoryIcon icon="compass" color="pink" />}
          onPress={replayTour}
        />
        <ListRow
          title={t('settings.about.title')}
          leading={<CategoryIcon icon="information-circle" color="blue" />}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title={t('settings.lockNow')}
          leading={<CategoryIcon icon="lock-closed" color="slate" />}
          hasChevron={false}
          onPress={() => void lockProfile('user')}
        />
      </ListGroup>

      <ListGroup>
        <ListRow
          title={t('profiles.delete.action')}
          titleColor="error"
          leading={<ToneIcon icon="trash" tone="error" />}
          hasChevron={false}
          onPress={deleteSheet.open}
        />
      </ListGroup>
      <DeleteProfileSheet
        isVisible={deleteSheet.isVisible}
        onClose={deleteSheet.close}
        profile={profile}
      />
    </StackScreenLayout>
  );
}
