import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAccounts } from '../../contexts/LedgerContext';
import { useCsvMappingEditor } from '../../hooks/imports/useCsvMappingEditor';
import type { ColumnsDraft, FileSelection, ImportFlow } from '../../hooks/imports/useImportFlow';
import { AmbiguityQuestion } from './AmbiguityQuestion';
import { FileCard } from './FileCard';
import { ImportLayout } from './ImportLayout';
import { LivePreview } from './LivePreview';
import { MainMappingFields, OtherMappingFields } from './MappingFields';
import { useStepBack } from './useStepBack';

interface ColumnsStepProps {
  flow: ImportFlow;
  selection: FileSelection;
  columns: ColumnsDraft;
}

export function ColumnsStep({ flow, selection, columns }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();
  const { file, isSavedMapping } = columns;
  const editor = useCsvMappingEditor(file, flow.setCsvFile);
  const [ambiguity] = file.ambiguities;
  useStepBack(flow.goBack);

  return (
    <ImportLayout
      step="columns"
      onBack={flow.goBack}
      footer={
        <>
          {ambiguity && (
            <AppText variant="footnote" color="textMuted" align="center">
              {t('imports.questions.pending')}
            </AppText>
          )}
          <Button
            label={t('imports.columns.review')}
            isDisabled={ambiguity !== undefined}
            isLoading={flow.advance.isPending || editor.isPending}
            onPress={() => flow.advance.run()}
          />
        </>
      }
    >
      <FileCard
        fileName={selection.fileName}
        file={file}
        accountName={accountsById.get(selection.accountIds[0] ?? 0)?.name}
        onPress={flow.goBack}
      />
      {isSavedMapping && <Banner tone="positive" message={t('imports.columns.saved')} />}
      {ambiguity && <AmbiguityQuestion ambiguity={ambiguity} file={file} editor={editor} />}
      <MainMappingFields file={file} editor={editor} />
      <LivePreview statement={file.statements[0]} />
      <OtherMappingFields file={file} editor={editor} />
    </ImportLayout>
  );
}
