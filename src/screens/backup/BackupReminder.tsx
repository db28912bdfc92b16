import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ToneIcon } from '../../components/ToneIcon';
import { useBackupStatus } from '../../hooks/session/useBackup';
import { useProfile } from '../../hooks/session/useProfiles';
import { useLastBackupLabel } from './useLastBackupLabel';

/** Renders nothing until the books have changed and the last backup is 30 days old. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel(useProfile());
  const { isDue } = useBackupStatus();
  if (!isDue) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('backup.reminder')}
        subtitle={lastBackupLabel}
        leading={<ToneIcon icon="shield-half" tone="warning" />}
        onPress={() => navigation.navigate('Backup')}
      />
    </ListGroup>
  );
}
