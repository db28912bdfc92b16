import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StateCard } from '../../components/StateCard';
import { ToneIcon } from '../../components/ToneIcon';
import type { ImportFlow } from '../../hooks/imports/useImportFlow';
import { DownloadGuide } from './DownloadGuide';
import { FileCard } from './FileCard';
import { FileError } from './FileError';
import { ImportLayout } from './ImportLayout';
import { StatementAccounts } from './StatementAccounts';

export function FileStep({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickedFileName, pickFile, advance } = flow;
  const selection = pickFile.error ? null : flow.selection;
  const isReading = pickFile.isPending && pickedFileName !== null;
  const chooseFile = () => pickFile.run();

  function renderContent(): ReactElement {
    if (selection) {
      return (
        <>
          <FileCard fileName={selection.fileName} file={selection.file} onPress={chooseFile} />
          <StatementAccounts selection={selection} onSelect={flow.selectAccount} />
        </>
      );
    }
    return (
      <>
        {pickFile.error ? (
          <FileError error={pickFile.error} fileName={pickedFileName} onRetry={chooseFile} />
        ) : (
          <StateCard
            picture={<ToneIcon icon="document-text" tone="info" size={80} />}
            title={t(isReading ? 'imports.file.reading' : 'imports.file.title')}
            message={isReading ? pickedFileName : t('imports.file.message')}
          >
            <Button
              icon="folder-open-outline"
              label={t('imports.file.choose')}
              isLoading={isReading}
              onPress={chooseFile}
            />
          </StateCard>
        )}
        <DownloadGuide />
      </>
    );
  }

  return (
    <ImportLayout
      step="file"
      onBack={navigation.goBack}
      action={
        <IconButton
          variant="header"
          icon="time-outline"
          accessibilityLabel={t('imports.history.title')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      }
      footer={
        selection && (
          <Button
            label={t('common.continue')}
            isDisabled={selection.accountIds.every((id) => id === null)}
            isLoading={advance.isPending}
            onPress={() => advance.run()}
          />
        )
      }
    >
      {renderContent()}
    </ImportLayout>
  );
}
