import { listAccounts } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import {
  deleteEntriesById,
  insertEntries,
  listEntriesById,
  replaceEntryLines,
  rewriteEntry,
} from '../../db/entries/entries';
import { listEntryBankRows } from '../../db/imports/bankRows';
import { indexById } from '../../domain/collections';
import { assertValidEntry, type Entry, type EntryDraft } from '../../domain/entries';
import { AppError } from '../../domain/errors';
import { listCategoryLines } from '../../domain/journal/categories';
import { releaseMovedBankRows } from '../imports/releaseBankRows';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';

export async function findEntry(ledger: Ledger, id: number): Promise<Entry | null> {
  const [entry] = await listEntriesById(ledger.db, [id]);
  return entry ?? null;
}

export function createEntries(ledger: Ledger, drafts: readonly EntryDraft[]): Promise<Entry[]> {
  return runLedgerCommand(ledger, { action: 'createEntries', count: drafts.length }, (db) => {
    drafts.forEach(assertValidEntry);
    return insertEntries(db, drafts, { createdAt: ledger.clock.getNow() });
  });
}

export function updateEntry(ledger: Ledger, id: number, draft: EntryDraft): Promise<void> {
  return runLedgerCommand(ledger, { action: 'updateEntry' }, async (db) => {
    assertValidEntry(draft);
    const bankRows = await listEntryBankRows(db, id);
    for (const entry of await getEditableEntries(db, [id])) await rewriteEntry(db, entry, draft);
    await releaseMovedBankRows(db, ledger, id, bankRows);
  });
}

export function deleteEntries(ledger: Ledger, ids: readonly number[]): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteEntries', count: ids.length }, async (db) => {
    await getEditableEntries(db, ids);
    await deleteEntriesById(db, ids);
  });
}

/** Moves the category line of each entry to `accountId`. Each entry must have exactly one. */
export function recategorizeEntries(
  ledger: Ledger,
  ids: readonly number[],
  accountId: number,
): Promise<void> {
  const label = { action: 'recategorizeEntries', count: ids.length } as const;
  return runLedgerCommand(ledger, label, async (db) => {
    const accountsById = indexById(await listAccounts(db));
    if (!accountsById.has(accountId)) throw new AppError('accountNotFound', { accountId });
    const changes = (await getEditableEntries(db, ids)).map((entry) => {
      const categoryLines = listCategoryLines(entry.lines, accountsById);
      if (categoryLines.length !== 1) {
        throw new AppError('entryHasNoSingleCategory', { entryId: entry.id });
      }
      const lines = entry.lines.map((line) =>
        line === categoryLines[0] ? { ...line, accountId } : line,
      );
      return { entry, lines };
    });
    await replaceEntryLines(db, changes);
  });
}

/** Rejects when one of `ids` does not exist or is an entry that Foyer calculates. */
async function getEditableEntries(db: Db, ids: readonly number[]): Promise<Entry[]> {
  const entries = await listEntriesById(db, ids);
  if (entries.length < ids.length) throw new AppError('entryNotFound');
  const managedEntry = entries.find((entry) => entry.kind !== 'standard');
  if (managedEntry) throw new AppError('entryManaged', { entryId: managedEntry.id });
  return entries;
}
