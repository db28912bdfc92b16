import { listImportedSides } from '../../db/classify/transfers';
import { listUnclassifiedEntries } from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import {
  type DirectTransfer,
  type ImportedSide,
  listRepeatedTransfers,
  matchImportedSides,
} from '../../domain/classify/transfers';

/**
 * Finds each transfer's row in its target account. A row that is nearer to an unclassified repeat
 * of the transfer is left to that repeat.
 */
export async function matchDirectTransfers(
  db: Db,
  transfers: readonly DirectTransfer[],
): Promise<[DirectTransfer, ImportedSide][]> {
  const matches = matchImportedSides(transfers, await listImportedSides(db, transfers));
  if (matches.length === 0) return matches;

  const targetIds = new Set(matches.map(([transfer]) => transfer.targetAccountId));
  const ownTransfers = transfers.filter(({ targetAccountId }) => targetIds.has(targetAccountId));
  const repeats = listRepeatedTransfers(ownTransfers, await listUnclassifiedEntries(db));
  if (repeats.length === 0) return matches;

  const repeatIds = new Set(repeats.map(({ entryId }) => entryId));
  const allTransfers = transfers.concat(repeats);
  return matchImportedSides(allTransfers, await listImportedSides(db, allTransfers)).filter(
    ([transfer]) => !repeatIds.has(transfer.entryId),
  );
}
