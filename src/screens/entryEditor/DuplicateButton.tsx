import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Replaces the editor with one for a copy of the saved entry, dated today. */
export function DuplicateButton({ entryId }: { entryId: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="copy-outline"
      label={t('entryEditor.duplicate')}
      onPress={() =>
        navigation.dispatch(StackActions.replace('EntryEditor', { duplicatedEntryId: entryId }))
      }
    />
  );
}
