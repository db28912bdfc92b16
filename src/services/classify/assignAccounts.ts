import { getSystemAccountId, listAccounts } from '../../db/accounts/accounts';
import { moveLines } from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import type { DirectTransfer } from '../../domain/classify/transfers';
import { indexById } from '../../domain/collections';
import { AppError } from '../../domain/errors';
import { matchDirectTransfers } from './matchDirectTransfers';

/** An unclassified entry and the account that takes its suspense line. */
export type Assignment = DirectTransfer;

export async function assertAssignableAccounts(
  db: Db,
  accountIds: readonly number[],
): Promise<void> {
  const accountsById = indexById(await listAccounts(db));
  for (const accountId of accountIds) {
    const account = accountsById.get(accountId);
    if (!account) throw new AppError('accountNotFound', { accountId });
    if (account.isArchived) throw new AppError('accountArchived', { code: account.code });
    if (account.role) throw new AppError('classifyAccountInvalid', { accountId });
  }
}

/**
 * Moves each entry's suspense line to its account, and returns how many entries it classified.
 * It skips an entry sent to its own account, and a transfer that could not be paired with its
 * imported other side: one in a locked year or, for a rule, one that the user gave a category.
 */
export async function assignAccounts(
  db: Db,
  assignments: readonly Assignment[],
  author: 'user' | 'rule',
): Promise<number> {
  const candidates = assignments.filter((entry) => entry.targetAccountId !== entry.accountId);
  const skippedEntryIds = new Set(
    (await matchDirectTransfers(db, candidates))
      .filter(([, side]) => side.isLocked || (author === 'rule' && side.hasCategory))
      .map(([transfer]) => transfer.entryId),
  );
  const fromAccountId = await getSystemAccountId(db, 'suspense');
  const moves = candidates
    .filter(({ entryId }) => !skippedEntryIds.has(entryId))
    .map(({ entryId, targetAccountId }) => ({
      entryId,
      fromAccountId,
      toAccountId: targetAccountId,
    }));
  await moveLines(db, moves);
  return moves.length;
}
