import { listAccounts } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import {
  deleteEntriesById,
  insertEntries,
  listEntriesById,
  replaceEntryLines,
} from '../../db/entries/entries';
import {
  listImportedEntryIds,
  listPaymentCandidates,
} from '../../db/linkedAccounts/paymentMatches';
import { getSystemAccount, isPaymentAccount } from '../../domain/accounts';
import {
  assertValidEntry,
  buildLine,
  getNetCents,
  omitZeroLines,
  sumLines,
  type EntryDraft,
} from '../../domain/entries';
import {
  selectBestMatches,
  type ExpectedPayment,
  type PaymentMatch,
} from '../../domain/linkedAccounts/matchPayments';
import type { Ledger } from '../ledger/Ledger';

/** Matches unlocked entries only. */
export async function matchPayments(
  db: Db,
  payments: readonly ExpectedPayment[],
): Promise<PaymentMatch[]> {
  const candidates = await listPaymentCandidates(db, payments);
  return selectBestMatches(
    payments,
    candidates.filter(({ isLocked }) => !isLocked),
  );
}

/**
 * The entry that recording `payment` would reuse, so that the money moves only once. Without an
 * unlocked one it is a locked one, which makes the recording fail rather than post a second.
 */
export async function findPaymentMatch(
  { db }: { db: Db },
  payment: ExpectedPayment,
): Promise<PaymentMatch | null> {
  const candidates = await listPaymentCandidates(db, [payment]);
  const unlockedCandidates = candidates.filter(({ isLocked }) => !isLocked);
  const [match] = selectBestMatches(
    [payment],
    unlockedCandidates.length > 0 ? unlockedCandidates : candidates,
  );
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
  const importedIds = await listImportedEntryIds(db, entryIds);
  await unclassifyPayments(db, linkedAccountId, importedIds);
  await deleteEntriesById(
    db,
    entryIds.filter((id) => !importedIds.includes(id)),
  );
}

/** Keeps the bank's side of each payment, against suspense, so that no bank balance changes. */
export async function unclassifyPayments(
  db: Db,
  linkedAccountId: number,
  entryIds: readonly number[],
): Promise<void> {
  const accounts = await listAccounts(db);
  const suspenseAccountId = getSystemAccount(accounts, 'suspense').id;
  const bankAccountIds = accounts
    .filter((account) => account.id !== linkedAccountId && isPaymentAccount(account))
    .map(({ id }) => id);

  const changes = (await listEntriesById(db, entryIds)).map((entry) => {
    const bankLines = entry.lines.filter(({ accountId }) => bankAccountIds.includes(accountId));
    const suspenseLine = buildLine(suspenseAccountId, -getNetCents(sumLines(bankLines)));
    return { entry, lines: omitZeroLines([...bankLines, suspenseLine]) };
  });
  await replaceEntryLines(db, changes);
  await deleteEntriesById(
    db,
    changes.filter(({ lines }) => lines.length === 0).map(({ entry }) => entry.id),
  );
}
