import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteEntries } from '../../hooks/journal/useEntries';

interface DeleteEntriesSheetProps {
  isVisible: boolean;
  onClose: () => void;
  entryIds: readonly number[];
  onDeleted: () => void;
}

export function DeleteEntriesSheet({
  isVisible,
  onClose,
  entryIds,
  onDeleted,
}: DeleteEntriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteEntries();

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      isDestructive
      title={t('journal.selection.deleteTitle', { count: entryIds.length })}
      message={t('journal.selection.deleteMessage')}
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      error={deletion.errorMessage}
      onConfirm={() =>
        deletion.run(entryIds, () => {
          onClose();
          onDeleted();
        })
      }
    />
  );
}
