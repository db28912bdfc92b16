import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { BackupSummary } from '../../domain/backups';
import { useOpenProfile } from '../../hooks/session/useProfiles';
import type { RestoreFlow } from '../../hooks/session/useRestore';
import { ErrorBanner } from '../shared/ErrorBanner';
import { useSheet } from '../shared/useSheet';
import { ReplaceProfileSheet } from './ReplaceProfileSheet';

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
