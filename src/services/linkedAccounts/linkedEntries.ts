import { getSystemAccountId } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import {
  deleteEntriesById,
  insertEntries,
  listEntriesById,
  replaceEntryLines,
} from '../../db/entries/entries';
import { countOtherEntries } from '../../db/linkedAccounts/accountLinks';
import { listBankLines, listPaymentCandidates } from '../../db/linkedAccounts/paymentMatches';
import {
  assertValidEntry,
  buildLine,
  getNetCents,
  sumLines,
  type EntryDraft,
} from '../../domain/entries';
import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import {
  selectBestMatches,
  type ExpectedPayment,
  type PaymentMatch,
} from '../../domain/linkedAccounts/matchPayments';
import type { Ledger } from '../ledger/Ledger';

export async function matchPayments(
  db: Db,
  payments: readonly ExpectedPayment[],
): Promise<PaymentMatch[]> {
  return selectBestMatches(payments, await listPaymentCandidates(db, payments));
}

/** The entry that recording `payment` would reuse, so that the money moves only once. */
export async function findPaymentMatch(
  { db }: { db: Db },
  payment: ExpectedPayment,
): Promise<PaymentMatch | null> {
  const [match] = await matchPayments(db, [payment]);
  return match ?? null;
}

/** Posts `draft`, or gives its lines to the entry of `match`. Returns the entry's id. */
export async function postPayment(
  db: Db,
  ledger: Ledger,
  draft: EntryDraft,
  match: PaymentMatch | null,
): Promise<number> {
  assertValidEntry(draft);
  const [entry] = match
    ? await listEntriesById(db, [match.entryId])
    : await insertEntries(db, [draft], { createdAt: ledger.clock.getNow() });
  if (!entry) throw new Error(`Missing payment entry: entryId=${match?.entryId}`);
  if (match) await replaceEntryLines(db, [{ entry, lines: draft.lines }]);
  return entry.id;
}

/** Returns the payments that a statement confirms to suspense, and deletes the others. */
export async function releasePayments(
  db: Db,
  linkedAccountId: number,
  entryIds: readonly number[],
): Promise<void> {
  const bankLines = await listBankLines(db, entryIds, linkedAccountId);
  const bankLineIds = new Set(bankLines.map(({ lineId }) => lineId));
  const importedEntryIds = new Set(bankLines.map(({ entryId }) => entryId));
  const suspenseAccountId = await getSystemAccountId(db, 'suspense');

  const changes = (await listEntriesById(db, [...importedEntryIds])).map((entry) => {
    const keptLines = entry.lines.filter(({ id }) => bankLineIds.has(id));
    const suspenseLine = buildLine(suspenseAccountId, -getNetCents(sumLines(keptLines)));
    return { entry, lines: [...keptLines, suspenseLine] };
  });
  await replaceEntryLines(db, changes);
  await deleteEntriesById(
    db,
    entryIds.filter((id) => !importedEntryIds.has(id)),
  );
}

/** What `releasePayments` would do with the same parameters. */
export async function countReleasedPayments(
  db: Db,
  linkedAccountId: number,
  entryIds: readonly number[],
): Promise<Omit<DeletionEffects, 'isLocked'>> {
  const bankLines = await listBankLines(db, entryIds, linkedAccountId);
  const unclassifiedCount = new Set(bankLines.map(({ entryId }) => entryId)).size;
  return {
    unclassifiedCount,
    deletedCount: entryIds.length - unclassifiedCount,
    keptCount: await countOtherEntries(db, linkedAccountId, entryIds),
  };
}
