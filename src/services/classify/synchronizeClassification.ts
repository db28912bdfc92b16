import { getSystemAccountId } from '../../db/accounts/accounts';
import { listChangedChoices, replaceChangedChoices } from '../../db/classify/merchantChoices';
import {
  deleteBrokenPairs,
  deleteOrphanedDeclinedPairs,
  insertPairs,
  listChangedDirectTransfers,
} from '../../db/classify/transfers';
import { moveLines } from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import { mapInChunks } from '../../domain/chunks';
import { findMerchant } from '../../domain/classify/merchants';
import { getChoiceKey } from '../../domain/classify/suggestions';
import { buildTransferPair } from '../../domain/classify/transfers';
import { AppError } from '../../domain/errors';
import { matchDirectTransfers } from './matchDirectTransfers';

/** Keeps transfer pairs and past choices true to the changed entries, whichever feature wrote them. */
export async function synchronizeClassification(db: Db): Promise<void> {
  await deleteOrphanedDeclinedPairs(db);
  await dissolveBrokenPairs(db);
  await pairDirectTransfers(db);
  await recordChoices(db);
}

/** When one side is deleted or changed, whatever is left on the clearing account is unclassified. */
async function dissolveBrokenPairs(db: Db): Promise<void> {
  const pairs = await deleteBrokenPairs(db);
  if (pairs.length === 0) return;
  if (pairs.some((pair) => pair.isLocked)) throw new AppError('transferSideLocked');

  const fromAccountId = await getSystemAccountId(db, 'transferClearing');
  const toAccountId = await getSystemAccountId(db, 'suspense');
  const entryIds = pairs.flatMap((pair) => [pair.outgoingEntryId, pair.incomingEntryId]);
  await moveLines(
    db,
    entryIds.map((entryId) => ({ entryId, fromAccountId, toAccountId })),
  );
}

/** A row posted straight to an account that already holds its other side would count twice there. */
async function pairDirectTransfers(db: Db): Promise<void> {
  const transfers = await listChangedDirectTransfers(db);
  const matches = await matchDirectTransfers(db, transfers);
  if (matches.length === 0) return;
  if (matches.some(([, side]) => side.isLocked)) throw new AppError('transferSideLocked');

  const toAccountId = await getSystemAccountId(db, 'transferClearing');
  await moveLines(
    db,
    matches.flatMap(([transfer, side]) => [
      { entryId: transfer.entryId, fromAccountId: transfer.targetAccountId, toAccountId },
      { entryId: side.entryId, fromAccountId: side.counterAccountId, toAccountId },
    ]),
  );
  const pairs = matches.map(([transfer, side]) => buildTransferPair(transfer, side));
  await insertPairs(db, 'transfer_pair', pairs);
}

async function recordChoices(db: Db): Promise<void> {
  const choices = await mapInChunks(await listChangedChoices(db), (choice) => {
    const key = getChoiceKey(choice.description, findMerchant(choice.description));
    return key === null ? [] : { ...choice, key };
  });
  await replaceChangedChoices(db, choices.flat());
}
