import { useMemo, useState } from 'react';
import { usePlatform } from '../../contexts/SessionContext';
import {
  countRowActions,
  type ImportCounts,
  type ImportResult,
  isRowUndecided,
  type PreviewRow,
  type RowAction,
  type RowDecisions,
} from '../../domain/imports/importPreview';
import { importStatement } from '../../services/imports/importStatement';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { SUBMIT_OPTIONS, type Action } from '../useAction';
import type { ImportReview } from './useImportFlow';

export interface ImportConfirmation {
  decisions: RowDecisions;
  decide(rows: readonly PreviewRow[], action: RowAction): void;
  undecidedRows: PreviewRow[];
  counts: ImportCounts;
  openingAccountIds: readonly number[];
  setOpeningBalance(accountId: number, isAccepted: boolean): void;
  confirm: Action<void, ImportResult>;
  /** From 0 to 1. */
  progress: number;
}

/** The user's choices in the review, and the import that applies them. */
export function useImportConfirmation({ source, previews }: ImportReview): ImportConfirmation {
  const { crypto } = usePlatform();
  const [decisions, setDecisions] = useState<RowDecisions>(new Map());
  const [progress, setProgress] = useState(0);
  const [openingAccountIds, setOpeningAccountIds] = useState(() =>
    previews
      .filter(({ balance }) => balance?.canSetOpeningBalance && balance.isFirstImport)
      .map(({ accountId }) => accountId),
  );
  const { counts, undecidedRows } = useMemo(() => {
    const rows = previews.flatMap((preview) => preview.rows);
    return {
      counts: countRowActions(rows, decisions),
      undecidedRows: rows.filter((row) => isRowUndecided(row, decisions)),
    };
  }, [previews, decisions]);

  const confirm = useLedgerMutation((ledger) => {
    setProgress(0);
    const request = { ...source, decisions, openingAccountIds };
    return importStatement(ledger, crypto, request, setProgress);
  }, SUBMIT_OPTIONS);

  return {
    decisions,
    decide: (rows, action) =>
      setDecisions(
        (current) => new Map([...current, ...rows.map((row) => [row.rowNumber, action] as const)]),
      ),
    undecidedRows,
    counts,
    openingAccountIds,
    setOpeningBalance: (accountId, isAccepted) =>
      setOpeningAccountIds((ids) =>
        isAccepted ? [...ids, accountId] : ids.filter((id) => id !== accountId),
      ),
    confirm,
    progress,
  };
}
