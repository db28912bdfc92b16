import { useTranslation } from 'react-i18next';
import { useLedger } from '../../contexts/LedgerContext';
import { usePlatform } from '../../contexts/SessionContext';
import { createExportFile, type ExportRequest } from '../../services/export/createExportFile';
import { useAction, type Action } from '../useAction';
import { useSnackbar } from '../useSnackbar';

export type ExportDestination = 'save' | 'share';

export type { ExportRequest };

export function useExport(): Record<ExportDestination, Action<ExportRequest, void>> {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { userFiles } = usePlatform();
  const showSnackbar = useSnackbar();

  const save = useAction(async (request: ExportRequest) => {
    const fileName = await userFiles.saveFile(await createExportFile(ledger, request));
    if (fileName !== null) showSnackbar({ message: t('dataExport.saved', { fileName }) });
  });
  const share = useAction(async (request: ExportRequest) =>
    userFiles.shareFile(await createExportFile(ledger, request)),
  );
  return { save, share };
}
