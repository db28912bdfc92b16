import type { Entry, EntryDraft } from '../../domain/entries';
import type { EntryDefaults } from '../../domain/journal/entryDefaults';
import {
  createEntries,
  deleteEntries,
  findEntry,
  recategorizeEntries,
  updateEntry,
} from '../../services/entries/entries';
import { getEntryDefaults, suggestEntries } from '../../services/entries/entryHistory';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

export interface EntryEditorData {
  /** Null without an `entryId`, or when that entry no longer exists. */
  entry: Entry | null;
  defaults: EntryDefaults;
}

export function useEntryEditorData(entryId: number | undefined): LedgerQuery<EntryEditorData> {
  return useLedgerQuery(['entryEditor', entryId], async (ledger) => ({
    entry: entryId === undefined ? null : await findEntry(ledger, entryId),
    defaults: await getEntryDefaults(ledger),
  }));
}

export function useEntrySuggestions(typedText: string): Entry[] {
  const { data } = useLedgerQuery(['entrySuggestions', typedText], (ledger) =>
    suggestEntries(ledger, typedText),
  );
  return data ?? [];
}

/** Creates the entry, or updates `entryId`. */
export function useSaveEntry(entryId: number | undefined): Action<EntryDraft, void> {
  return useLedgerMutation(async (ledger, draft: EntryDraft) => {
    if (entryId === undefined) await createEntries(ledger, [draft]);
    else await updateEntry(ledger, entryId, draft);
  }, SUBMIT_OPTIONS);
}

export function useDeleteEntries(): Action<readonly number[], void> {
  return useLedgerMutation(deleteEntries, SUBMIT_OPTIONS);
}

export function useRecategorizeEntries(): Action<{ ids: number[]; accountId: number }, void> {
  return useLedgerMutation((ledger, { ids, accountId }) =>
    recategorizeEntries(ledger, ids, accountId),
  );
}
