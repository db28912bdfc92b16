import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { DeleteEntriesSheet } from '../journal/DeleteEntriesSheet';
import { useSheet } from '../shared/useSheet';

interface DeleteEntryButtonProps {
  entryId: number;
  onDeleted: () => void;
}

export function DeleteEntryButton({ entryId, onDeleted }: DeleteEntryButtonProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <IconButton
        variant="header"
        icon="trash-outline"
        accessibilityLabel={t('entryEditor.delete')}
        onPress={sheet.open}
      />
      <DeleteEntriesSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        entryIds={[entryId]}
        onDeleted={onDeleted}
      />
    </>
  );
}
