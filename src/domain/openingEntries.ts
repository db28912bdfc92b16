import { getEarlierDate, getLaterDate, type IsoDate } from './dates';
import { findFirstUnlockedDate, isDateLocked } from './fiscalYears';
import { sumCents } from './money';

/** The opening entry that an account needs. */
export interface OpeningTarget {
  accountId: number;
  /** Debit minus credit on the account; zero means no entry. */
  netCents: number;
  /** A loan's start date or an asset's acquisition date: the entry is never earlier. */
  earliestDate?: IsoDate;
  /**
   * For a loan's debt or an asset's cost: once the entry is locked, a second one takes any change.
   * A bank's balance becomes an assertion instead.
   */
  holdsWhenLocked?: boolean;
}

export interface KnownBalance {
  id: number;
  accountId: number;
  date: IsoDate;
  /** With the account's own sign: a card debt is positive. */
  balanceCents: number;
  /** The opening entry follows this balance. Any other is only an assertion. */
  isOpening: boolean;
  /** The account's balance in the books at the same moment. */
  bookBalanceCents: number;
}

/** Positive when the books show more than the bank. */
export function getBalanceGap({ bookBalanceCents, balanceCents }: KnownBalance): number {
  return bookBalanceCents - balanceCents;
}

export interface OpeningEntry {
  entryId: number;
  accountId: number;
  date: IsoDate;
  netCents: number;
}

/** Debit minus credit of the account's entries among `entries`. */
export function sumOpeningCents(entries: readonly OpeningEntry[], accountId: number): number {
  return sumCents(entries, (entry) => (entry.accountId === accountId ? entry.netCents : 0));
}

interface OpeningState {
  targets: readonly OpeningTarget[];
  storedEntries: readonly OpeningEntry[];
  /** The date of the earliest entry that is not an opening entry. */
  firstEntryDate: IsoDate | null;
  today: IsoDate;
  lockedThroughDate: IsoDate | null;
}

type NewOpeningEntry = Omit<OpeningEntry, 'entryId'>;

/** Compares the stored opening entries with the targets. A locked entry stays as it is. */
export function planOpeningEntries(state: OpeningState): {
  staleEntries: OpeningEntry[];
  newEntries: NewOpeningEntry[];
} {
  const isLocked = ({ date }: OpeningEntry): boolean => isDateLocked(date, state.lockedThroughDate);
  const lockedEntries = state.storedEntries.filter(isLocked);
  const lockedAccountIds = lockedEntries.map(({ accountId }) => accountId);
  const unlockedEntries = state.storedEntries.filter((entry) => !isLocked(entry));

  const openingDate = getOpeningDate(state);
  const expectedEntries = state.targets
    .filter(
      ({ accountId, holdsWhenLocked }) => holdsWhenLocked || !lockedAccountIds.includes(accountId),
    )
    .map(({ accountId, netCents, earliestDate = openingDate }) => ({
      accountId,
      netCents: netCents - sumOpeningCents(lockedEntries, accountId),
      date: getLaterDate(openingDate, earliestDate),
    }))
    .filter(({ netCents }) => netCents !== 0);

  return {
    staleEntries: unlockedEntries.filter((entry) => !includesEntry(expectedEntries, entry)),
    newEntries: expectedEntries.filter((entry) => !includesEntry(unlockedEntries, entry)),
  };
}

/** The first day of the books: that of the earliest other entry, never after today or locked. */
function getOpeningDate({ firstEntryDate, today, lockedThroughDate }: OpeningState): IsoDate {
  const firstDate = getEarlierDate(firstEntryDate ?? today, today);
  return getLaterDate(firstDate, findFirstUnlockedDate(lockedThroughDate) ?? firstDate);
}

function includesEntry(entries: readonly NewOpeningEntry[], entry: NewOpeningEntry): boolean {
  return entries.some(
    ({ accountId, date, netCents }) =>
      accountId === entry.accountId && date === entry.date && netCents === entry.netCents,
  );
}
