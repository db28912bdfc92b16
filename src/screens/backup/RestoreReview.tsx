import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import type { BackupSummary } from '../../domain/backups';
import { toIsoDate } from '../../domain/dates';
import { useOpenProfile } from '../../hooks/session/useProfiles';
import type { RestoreFlow } from '../../hooks/session/useRestore';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useSheet } from '../shared/useSheet';
import { ReplaceProfileSheet } from './ReplaceProfileSheet';
import { SUMMARY_FIELDS, useSummaryValues } from './useSummaryValues';

export function RestoreReview({ summary }: { summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const values = useSummaryValues(summary);
  const createdAt = new Date(summary.createdAt);
  return (
    <>
      <Banner
        tone="positive"
        title={t('backup.restore.intact.title')}
        message={t('backup.restore.intact.message')}
      />
      <ListGroup dividerInset="text">
        <ListRow
          title={summary.profileName}
          subtitle={t('backup.restore.createdOn', {
            date: formatDate(toIsoDate(createdAt), 'long'),
            time: formatTime(createdAt),
          })}
          leading={<Avatar name={summary.profileName} />}
        />
        {SUMMARY_FIELDS.map((field) => (
          <ListRow key={field} title={t(`backup.summary.${field}`)} value={values[field]} />
        ))}
      </ListGroup>
      <Banner
        icon="key"
        title={t('backup.restore.access.title')}
        message={t('backup.restore.access.message')}
      />
    </>
  );
}

export function RestoreActions({
  flow: { restoreAsNew, replaceProfile },
  summary,
}: {
  flow: RestoreFlow;
  summary: BackupSummary;
}): ReactElement {
  const { t } = useTranslation();
  const canReplace = useOpenProfile() !== null;
  const replaceSheet = useSheet();
  return (
    <>
      <ErrorBanner message={restoreAsNew.errorMessage} />
      <Button
        label={t('backup.restore.asNew')}
        isDisabled={replaceProfile.isPending}
        isLoading={restoreAsNew.isPending}
        onPress={() => restoreAsNew.run()}
      />
      {canReplace && (
        <>
          <Button
            variant="secondary"
            label={t('backup.replace.action')}
            isDisabled={restoreAsNew.isPending}
            onPress={replaceSheet.open}
          />
          <ReplaceProfileSheet
            isVisible={replaceSheet.isVisible}
            onClose={replaceSheet.close}
            summary={summary}
            action={replaceProfile}
          />
        </>
      )}
    </>
  );
}
