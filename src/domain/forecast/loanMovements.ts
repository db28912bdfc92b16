import { toDayNumber } from '../dates';
import { selectBestMatches } from '../linkedAccounts/matchPayments';
import { buildExpectedDebit } from '../loans/instalmentSplits';
import type { LoanStatus } from '../loans/loanStatus';
import { MATCH_WINDOW_DAYS } from '../matchWindow';
import type { Movement } from './movements';

/**
 * The forecast takes instalments from the schedules, so their past debits must not also become a
 * series or everyday spending: those that are split, and those that only match an instalment,
 * whatever their category and even in a locked year. `movements` are oldest first.
 */
export function omitLoanMovements(
  movements: readonly Movement[],
  statuses: readonly LoanStatus[],
  toleranceCents: number,
): Movement[] {
  const debits = statuses.flatMap(({ loan, instalments }) =>
    instalments
      .filter(({ entryId }) => entryId === null)
      .map(({ dueDate, totalCents }) => buildExpectedDebit(loan, dueDate, totalCents)),
  );
  const otherMovements = movements.filter(({ isLoanPayment }) => !isLoanPayment);
  const lowestCents = debits.reduce((cents, debit) => Math.min(cents, debit.netCents), 0);
  const highestCents = debits.reduce((cents, debit) => Math.max(cents, debit.netCents), -Infinity);
  const similarMovements = otherMovements.filter(
    ({ amountCents }) =>
      amountCents >= lowestCents - toleranceCents && amountCents <= highestCents + toleranceCents,
  );

  const candidates = debits.flatMap((debit, paymentIndex) => {
    const dayNumber = toDayNumber(debit.date);
    return similarMovements
      .filter(
        (movement) =>
          Math.abs(movement.dayNumber - dayNumber) <= MATCH_WINDOW_DAYS &&
          movement.accountId === debit.bankAccountId &&
          Math.abs(movement.amountCents - debit.netCents) <= toleranceCents,
      )
      .map((movement) => ({
        ...movement,
        paymentIndex,
        netCents: movement.amountCents,
        isUnclassified: movement.counterAccountId === null,
      }));
  });
  const matchedIds = new Set(selectBestMatches(debits, candidates).map(({ entryId }) => entryId));
  return otherMovements.filter(({ entryId }) => !matchedIds.has(entryId));
}
