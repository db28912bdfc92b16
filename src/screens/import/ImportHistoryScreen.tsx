import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppList } from '../../components/AppList';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroupItem } from '../../components/ListGroupItem';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { toIsoDate } from '../../domain/dates';
import type { ImportBatch } from '../../domain/imports/importBatch';
import { useDeleteImport, useImportHistory } from '../../hooks/imports/useImportHistory';
import { QueryContent } from '../shared/QueryContent';
import { useSheet } from '../shared/useSheet';

export function ImportHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useImportHistory();
  const padding = useSheetPadding('safeArea');
  const sheet = useSheet<ImportBatch>();
  const batches = history.data ?? [];

  const emptyState = (
    <QueryContent query={history}>
      {() => (
        <EmptyState
          icon="download"
          illustration="list"
          title={t('imports.history.emptyTitle')}
          message={t('imports.history.emptyMessage')}
          action={{
            label: t('imports.title'),
            icon: 'download-outline',
            onPress: () => navigation.dispatch(StackActions.popTo('Import')),
          }}
        />
      )}
    </QueryContent>
  );

  return (
    <StackScreenLayout isList title={t('imports.history.title')} onBack={navigation.goBack}>
      <AppList
        data={batches}
        keyExtractor={({ id }) => String(id)}
        contentContainerStyle={padding}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === batches.length - 1}>
            <BatchRow batch={item} onDelete={() => sheet.open(item)} />
          </ListGroupItem>
        )}
      />
      {sheet.subject && (
        <DeleteImportSheet
          key={sheet.key}
          isVisible={sheet.isVisible}
          onClose={sheet.close}
          batch={sheet.subject}
        />
      )}
    </StackScreenLayout>
  );
}

function BatchRow({ batch, onDelete }: { batch: ImportBatch; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const account = useAccounts().accountsById.get(batch.accountId);
  const { fileName, startDate, endDate, entryCount, linkedCount, duplicateCount } = batch;
  const importDate = formatDate(toIsoDate(new Date(batch.importedAt)), 'medium');
  const counts = [
    t('common.entryCount', { count: entryCount }),
    linkedCount > 0 && t('imports.history.linked', { count: linkedCount }),
    duplicateCount > 0 && t('imports.groups.duplicate', { count: duplicateCount }),
  ];
  const period =
    startDate && endDate && `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;

  return (
    <ListRow
      overline={`${account?.name ?? ''} · ${importDate}`}
      title={fileName}
      subtitle={[counts.filter(Boolean).join(', '), period].filter(Boolean).join('\n')}
      leading={
        <CategoryIcon icon={account?.icon ?? 'document-text'} color={account?.color ?? 'teal'} />
      }
      trailing={
        batch.isLocked && (
          <View role="img" aria-label={t('imports.history.locked')}>
            <Icon name="lock-closed" color="textMuted" />
          </View>
        )
      }
      action={
        !batch.isLocked && (
          <IconButton
            icon="trash-outline"
            color="textMuted"
            accessibilityLabel={t('imports.history.deleteFile', { fileName })}
            onPress={onDelete}
          />
        )
      }
    />
  );
}

interface DeleteImportSheetProps {
  isVisible: boolean;
  onClose: () => void;
  batch: ImportBatch;
}

function DeleteImportSheet({ batch, ...sheetProps }: DeleteImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteImport();
  const { fileName, entryCount, linkedCount } = batch;
  const sentences = [
    t('imports.history.deleteMessage', { count: entryCount, fileName }),
    linkedCount > 0 && t('imports.history.linkedStay', { count: linkedCount }),
  ];
  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('imports.history.deleteTitle')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('imports.history.delete')}
      isLoading={deletion.isPending}
      error={deletion.errorMessage}
      onConfirm={() => deletion.run(batch.id, sheetProps.onClose)}
    />
  );
}
