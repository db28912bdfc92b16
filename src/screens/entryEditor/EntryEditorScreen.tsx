import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isEntryEditable } from '../../domain/journal/journal';
import { useEntryEditorData } from '../../hooks/journal/useEntries';
import type { StackParams } from '../../navigation/routes';
import { QueryContent } from '../shared/QueryContent';
import { EntryForm } from './EntryForm';
import { ReadOnlyEntry } from './ReadOnlyEntry';

export function EntryEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute<RouteProp<StackParams, 'EntryEditor'>>();
  const { lockedThroughDate } = useFiscalYears();
  const sourceEntryId = params.entryId ?? params.duplicatedEntryId;
  const query = useEntryEditorData(sourceEntryId);
  const data = query.isPlaceholderData ? undefined : query.data;

  if (!data || (sourceEntryId !== undefined && !data.entry)) {
    return (
      <StackScreenLayout backIcon="close" onBack={navigation.goBack}>
        <QueryContent query={{ ...query, data }}>
          {() => <ErrorState title={t('errors.entryNotFound')} />}
        </QueryContent>
      </StackScreenLayout>
    );
  }

  const editedEntry = params.entryId === undefined ? null : data.entry;
  if (editedEntry && !isEntryEditable(editedEntry, lockedThroughDate)) {
    return <ReadOnlyEntry entry={editedEntry} />;
  }
  return (
    <EntryForm
      key={`${params.entryId}-${params.duplicatedEntryId}`}
      sourceEntry={data.entry}
      editedEntry={editedEntry}
      defaults={data.defaults}
      initialMode={params.mode}
    />
  );
}
