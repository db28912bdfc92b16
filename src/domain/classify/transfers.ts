import { groupByKey } from '../collections';
import { toDayNumber, type IsoDate } from '../dates';
import { findMerchant } from './merchants';
import { MATCH_WINDOW_DAYS } from '../matchWindow';

/** A movement of one of the household's own accounts. */
export interface TransferSide {
  entryId: number;
  accountId: number;
  date: IsoDate;
  /** Positive for money into the account. */
  amountCents: number;
}

export interface TransferPair {
  outgoingEntryId: number;
  incomingEntryId: number;
}

export function buildTransferPair(first: TransferSide, second: TransferSide): TransferPair {
  const [outgoing, incoming] = first.amountCents < 0 ? [first, second] : [second, first];
  return { outgoingEntryId: outgoing.entryId, incomingEntryId: incoming.entryId };
}

export function getTransferPairKey({ outgoingEntryId, incomingEntryId }: TransferPair): string {
  return `${outgoingEntryId}|${incomingEntryId}`;
}

/**
 * Pairs `sides` with `candidates` of the opposite amount in another account, one to one: same-day
 * pairs first, then one day apart, and so on. An entry can be in both lists.
 */
export function pairOppositeSides<Side extends TransferSide, Candidate extends TransferSide>(
  sides: readonly Side[],
  candidates: readonly Candidate[],
  canPair: (side: Side, candidate: Candidate) => boolean,
): [Side, Candidate][] {
  const candidateAmounts = new Set(candidates.map(({ amountCents }) => amountCents));
  const candidatesByKey = groupByKey(
    candidates,
    ({ amountCents, date }) => `${amountCents}|${toDayNumber(date)}`,
  );
  const datedSides = sides
    .filter(({ amountCents }) => candidateAmounts.has(-amountCents))
    .map((side) => ({ side, day: toDayNumber(side.date) }));
  const pairedEntryIds = new Set<number>();
  const findCandidate = (side: Side, day: number): Candidate | undefined =>
    candidatesByKey
      .get(`${-side.amountCents}|${day}`)
      ?.find(
        (candidate) =>
          candidate.accountId !== side.accountId &&
          !pairedEntryIds.has(candidate.entryId) &&
          canPair(side, candidate),
      );

  const pairs: [Side, Candidate][] = [];
  for (let distance = 0; distance <= MATCH_WINDOW_DAYS; distance++) {
    for (const { side, day } of datedSides) {
      if (pairedEntryIds.has(side.entryId)) continue;
      const candidate = findCandidate(side, day + distance) ?? findCandidate(side, day - distance);
      if (!candidate) continue;
      pairs.push([side, candidate]);
      pairedEntryIds.add(side.entryId).add(candidate.entryId);
    }
  }
  return pairs;
}

/** An imported row that is posted, or about to be, straight to another own account. */
export interface DirectTransfer extends TransferSide {
  targetAccountId: number;
  description: string;
}

/** An imported row that no pair or link accounts for yet. */
export interface ImportedSide extends TransferSide {
  /** The account of the entry's other line. */
  counterAccountId: number;
  /** The other line is on an income or expense account. */
  hasCategory: boolean;
  isUnclassified: boolean;
  isLocked: boolean;
}

/**
 * The unclassified repeats of `transfers`, as if they went to the same account: those with the same
 * account, amount and payee, such as the other weeks of a standing order.
 */
export function listRepeatedTransfers(
  transfers: readonly DirectTransfer[],
  unclassifiedEntries: readonly Omit<DirectTransfer, 'targetAccountId'>[],
): DirectTransfer[] {
  const getAmountKey = ({ accountId, amountCents }: TransferSide) => `${accountId}|${amountCents}`;
  const getPayeeKey = (description: string) => findMerchant(description)?.key ?? description;
  const transfersByAmount = groupByKey(transfers, getAmountKey);
  const transferEntryIds = new Set(transfers.map(({ entryId }) => entryId));

  return unclassifiedEntries
    .filter(({ entryId }) => !transferEntryIds.has(entryId))
    .flatMap((entry) => {
      const transfer = transfersByAmount
        .get(getAmountKey(entry))
        ?.find(({ description }) => getPayeeKey(description) === getPayeeKey(entry.description));
      return transfer ? { ...entry, targetAccountId: transfer.targetAccountId } : [];
    });
}

/** Finds each transfer's row in its target account, preferring rows that a pair overrides least. */
export function matchImportedSides(
  transfers: readonly DirectTransfer[],
  importedSides: readonly ImportedSide[],
): [DirectTransfer, ImportedSide][] {
  const canPair = (transfer: DirectTransfer, side: ImportedSide): boolean =>
    side.accountId === transfer.targetAccountId &&
    (side.isUnclassified || side.hasCategory || side.counterAccountId === transfer.accountId);

  const freeSides = importedSides.filter((side) => !side.hasCategory && !side.isLocked);
  const freePairs = pairOppositeSides(transfers, freeSides, canPair);
  const pairedEntryIds = new Set(freePairs.flat().map(({ entryId }) => entryId));
  const isUnpaired = ({ entryId }: TransferSide): boolean => !pairedEntryIds.has(entryId);
  return freePairs.concat(
    pairOppositeSides(transfers.filter(isUnpaired), importedSides.filter(isUnpaired), canPair),
  );
}
