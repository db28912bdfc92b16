import { useState } from 'react';
import { useFormatters } from '../../contexts/FormattersContext';
import { useLedger } from '../../contexts/LedgerContext';
import { usePlatform } from '../../contexts/SessionContext';
import { yieldToEventLoop } from '../../domain/chunks';
import type { AccountPreview, ImportSource } from '../../domain/imports/importPreview';
import type { CsvFile } from '../../importers/csv/parseCsvFile';
import type { StatementFile } from '../../importers/parseStatementFile';
import { previewImport } from '../../services/imports/previewImport';
import {
  applyAccountMapping,
  buildImportSource,
  findRememberedAccounts,
  type PickedStatement,
  pickStatement,
  readStatementFile,
} from '../../services/imports/statementFiles';
import { useFilePick } from '../session/useFilePick';
import { type Action, useAction } from '../useAction';

export interface FileSelection {
  fileName: string;
  file: StatementFile;
  /** The account of each statement of `file`, or null while it has none. */
  accountIds: (number | null)[];
}

export interface ColumnsDraft {
  file: CsvFile;
  isSavedMapping: boolean;
}

export interface ImportReview {
  source: ImportSource;
  previews: AccountPreview[];
}

export interface ImportFlow {
  /** The file that is being read, or that could not be. */
  pickedFileName: string | null;
  selection: FileSelection | null;
  /** The screen shows the last of `selection`, `columns` and `review` that is set. */
  columns: ColumnsDraft | null;
  review: ImportReview | null;
  pickFile: Action<void, void>;
  /** Goes to the columns of a CSV file, and to the review from there or for an OFX file. */
  advance: Action<void, void>;
  goBack(): void;
  selectAccount(statementIndex: number, accountId: number | null): void;
  setCsvFile(file: CsvFile): void;
}

/** The steps between a picked file and its review. Nothing here writes to the books. */
export function useImportFlow(): ImportFlow {
  const ledger = useLedger();
  const { userFiles } = usePlatform();
  const { dateOrder } = useFormatters();
  const [pickedFileName, setPickedFileName] = useState<string | null>(null);
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const [columns, setColumns] = useState<ColumnsDraft | null>(null);
  const [review, setReview] = useState<ImportReview | null>(null);

  function startPick(): Promise<PickedStatement | null> {
    setPickedFileName(null);
    return pickStatement(userFiles);
  }

  async function readFile({ fileName, bytes }: PickedStatement): Promise<void> {
    setSelection(null);
    setPickedFileName(fileName);
    // Decoding blocks, so the progress state is painted first.
    await yieldToEventLoop();
    const file = await readStatementFile(ledger, bytes, dateOrder);
    setSelection({ fileName, file, accountIds: await findRememberedAccounts(ledger, file) });
  }

  async function openNextStep(): Promise<void> {
    if (!selection) return;
    const { fileName, file, accountIds } = selection;
    if (file.format === 'csv' && !columns) {
      const accountId = accountIds[0] ?? null;
      const savedFile =
        accountId === null ? null : await applyAccountMapping(ledger, file, accountId);
      setColumns({ file: savedFile ?? file, isSavedMapping: savedFile !== null });
      return;
    }
    const source = buildImportSource(fileName, columns?.file ?? file, accountIds);
    setReview({ source, previews: await previewImport(ledger, source) });
  }

  return {
    pickedFileName,
    selection,
    columns,
    review,
    pickFile: useFilePick(startPick, readFile),
    advance: useAction(openNextStep),
    goBack: () => (review ? setReview(null) : setColumns(null)),
    selectAccount: (statementIndex, accountId) =>
      setSelection(
        (current) =>
          current && {
            ...current,
            accountIds: current.accountIds.map((id, index) =>
              index === statementIndex ? accountId : id,
            ),
          },
      ),
    setCsvFile: (file) => setColumns({ file, isSavedMapping: false }),
  };
}
