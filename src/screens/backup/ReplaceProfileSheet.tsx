import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import type { BackupSummary } from '../../domain/backups';
import { useProfile } from '../../hooks/session/useProfiles';
import { useLedgerSummary } from '../../hooks/session/useRestore';
import type { Action } from '../../hooks/useAction';
import { PasswordPrompt } from '../shared/PasswordPrompt';
import { QueryContent } from '../shared/QueryContent';
import { SummaryComparison } from './SummaryComparison';

interface ReplaceProfileSheetProps extends Omit<SheetProps, 'title'> {
  summary: BackupSummary;
  /** Takes the open profile's password. */
  action: Action<string, void>;
}

export function ReplaceProfileSheet({
  summary,
  action,
  ...sheetProps
}: ReplaceProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useProfile();
  const query = useLedgerSummary();
  const missingEntryCount = (query.data?.entryCount ?? 0) - summary.entryCount;
  return (
    <BottomSheet {...sheetProps} title={t('backup.replace.title', { name })}>
      <QueryContent query={query}>
        {(current) => <SummaryComparison current={current} backup={summary} />}
      </QueryContent>
      <Banner
        tone="warning"
        title={
          missingEntryCount > 0
            ? t('backup.replace.fewerEntries', { count: missingEntryCount })
            : t('profiles.delete.warning')
        }
        message={t('backup.replace.message')}
      />
      <PasswordPrompt
        profileId={id}
        label={t('settings.password.current')}
        action={action}
        submitLabel={t('backup.replace.confirm')}
        submitVariant="destructive"
      />
    </BottomSheet>
  );
}
