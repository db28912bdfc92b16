import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StateCard } from '../../components/StateCard';
import { ToneIcon } from '../../components/ToneIcon';
import type { Backup, BackupFlow } from '../../hooks/session/useBackup';

const BYTES_PER_KILOBYTE = 1024;

export function BackupStoreStep({
  flow,
  backup,
}: {
  flow: BackupFlow;
  backup: Backup;
}): ReactElement {
  const { t } = useTranslation();
  const { isStored, hasOpenedShareSheet, save, share, confirmShare } = flow;
  const status = isStored ? 'stored' : 'ready';
  const entries = t('common.entryCount', { count: backup.summary.entryCount });
  const kilobytes = Math.ceil(backup.file.bytes.length / BYTES_PER_KILOBYTE);

  return (
    <>
      {hasOpenedShareSheet && !isStored && (
        <Banner
          icon="help-circle"
          title={t('backup.shareCheck.title')}
          message={t('backup.shareCheck.message')}
          action={{
            label: t('backup.shareCheck.confirm'),
            onPress: () => confirmShare.run(backup),
          }}
        />
      )}
      <StateCard
        picture={
          isStored ? (
            <ToneIcon icon="shield-checkmark" tone="positive" size={80} />
          ) : (
            <ToneIcon icon="document-lock" tone="info" size={80} />
          )
        }
        title={t(`backup.${status}.title`)}
        message={t(`backup.${status}.message`)}
      >
        <Button
          variant={isStored ? 'secondary' : 'primary'}
          icon="folder-open-outline"
          label={t(`backup.${status}.save`)}
          isLoading={save.isPending}
          onPress={() => save.run(backup)}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('backup.share')}
          isLoading={share.isPending}
          onPress={() => share.run(backup)}
        />
      </StateCard>
      <ListGroup>
        <ListRow
          title={backup.file.name}
          subtitle={t('backup.fileSummary', { entries, kilobytes })}
          leading={<CategoryIcon icon="archive" color="teal" />}
        />
      </ListGroup>
    </>
  );
}
