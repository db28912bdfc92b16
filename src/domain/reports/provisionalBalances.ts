import type { IsoDate } from '../dates';
import type { LoanStatus } from '../loans/loanStatus';
import type { KnownBalance } from '../openingEntries';

interface OpeningSources {
  knownBalances: readonly KnownBalance[];
  loanStatuses: readonly LoanStatus[];
  /** The accounts that have a line after the end of the year. */
  laterAccountIds: ReadonlySet<number>;
}

/**
 * The accounts whose opening entry follows from a balance known after `endDate`, while the entries
 * in between are not in the books. Until they are, the balance at `endDate` includes them.
 */
export function listProvisionalAccountIds(
  endDate: IsoDate,
  { knownBalances, loanStatuses, laterAccountIds }: OpeningSources,
): number[] {
  const balances = knownBalances.filter(
    ({ isOpening, date, accountId }) =>
      isOpening && date > endDate && !laterAccountIds.has(accountId),
  );
  const statuses = loanStatuses.filter(({ instalments }) =>
    instalments.some(
      ({ state, entryId, dueDate }) => state === 'paid' && entryId === null && dueDate > endDate,
    ),
  );
  return [
    ...balances.map(({ accountId }) => accountId),
    ...statuses.map(({ loan }) => loan.accountId),
  ];
}
