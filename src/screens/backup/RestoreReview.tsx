import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import type { BackupSummary } from '../../domain/backups';
import { toIsoDate } from '../../domain/dates';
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
