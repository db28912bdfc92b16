import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { toIsoDate } from '../../domain/dates';
import type { Profile } from '../../domain/profiles';

export function useLastBackupLabel({ lastBackupAt }: Profile): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (!lastBackupAt) return t('backup.never');
  return t('backup.lastOn', { date: formatDate(toIsoDate(new Date(lastBackupAt)), 'long') });
}
