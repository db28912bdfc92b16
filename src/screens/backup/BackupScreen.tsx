import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { StepIndicator } from '../../components/StepIndicator';
import { ToneIcon } from '../../components/ToneIcon';
import { useBackupFlow, useBackupStatus, type BackupFlow } from '../../hooks/session/useBackup';
import { useProfile } from '../../hooks/session/useProfiles';
import type { StackScreenProps } from '../../navigation/routes';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { BackupStoreStep } from './BackupStoreStep';
import { useLastBackupLabel } from './useLastBackupLabel';

const STEPS = ['password', 'store', 'done'] as const;

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation();
  const flow = useBackupFlow();
  const labels = STEPS.map((step) => t(`backup.steps.${step}`));
  return (
    <StackScreenLayout
      title={t('backup.title')}
      onBack={navigation.goBack}
      hero={<StepIndicator labels={labels} currentIndex={STEPS.indexOf(getStep(flow))} />}
      footer={flow.isStored && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      {flow.backup ? (
        <BackupStoreStep flow={flow} backup={flow.backup} />
      ) : (
        <PasswordStep flow={flow} />
      )}
    </StackScreenLayout>
  );
}

function getStep({ backup, isStored }: BackupFlow): (typeof STEPS)[number] {
  if (!backup) return 'password';
  return isStored ? 'done' : 'store';
}

function PasswordStep({ flow }: { flow: BackupFlow }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const lastBackupLabel = useLastBackupLabel(profile);
  const { hasChanges } = useBackupStatus();
  const isUpToDate = profile.lastBackupAt !== null && !hasChanges;
  const outdatedKey = profile.lastBackupAt ? 'backup.status.changed' : 'backup.status.onlyCopy';

  return (
    <>
      <ListGroup>
        <ListRow
          title={lastBackupLabel}
          subtitle={t(isUpToDate ? 'backup.status.upToDate' : outdatedKey)}
          leading={
            isUpToDate ? (
              <ToneIcon icon="shield-checkmark" tone="positive" />
            ) : (
              <ToneIcon icon="shield-half" tone="warning" />
            )
          }
        />
      </ListGroup>
      <Card>
        <SectionHeader variant="card" title={t('backup.create.title')} />
        <AppText color="textMuted">{t('backup.create.message')}</AppText>
        <PasswordPrompt
          profileId={profile.id}
          action={flow.create}
          submitLabel={t('backup.create.submit')}
        />
      </Card>
      <Banner icon="bulb" title={t('backup.tip.title')} message={t('backup.tip.message')} />
    </>
  );
}
