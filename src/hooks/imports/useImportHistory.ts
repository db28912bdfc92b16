import type { ImportBatch } from '../../domain/imports/importBatch';
import { deleteImport, getImportHistory } from '../../services/imports/importHistory';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { type LedgerQuery, useLedgerQuery } from '../ledger/useLedgerQuery';
import type { Action } from '../useAction';

export function useImportHistory(): LedgerQuery<ImportBatch[]> {
  return useLedgerQuery(['importHistory'], getImportHistory);
}

export function useDeleteImport(): Action<number, void> {
  return useLedgerMutation(deleteImport, { hasInlineError: true });
}
