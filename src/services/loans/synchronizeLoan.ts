import type { Db } from '../../db/Db';
import { listEntriesById, replaceEntryLines } from '../../db/entries/entries';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { listStaleLinks } from '../../db/loans/loanLedger';
import {
  deletePaymentLinks,
  deleteRevisionById,
  insertPaymentLinks,
  rewriteRepayment,
  saveKnownLoanBalance,
} from '../../db/loans/loans';
import { indexById } from '../../domain/collections';
import { countDaysBetween } from '../../domain/dates';
import { isDateLocked } from '../../domain/fiscalYears';
import {
  getInstalmentToleranceCents,
  resplitInstalment,
} from '../../domain/loans/instalmentSplits';
import { calculateRemainingCents, type Loan } from '../../domain/loans/loans';
import { buildLoanSchedule, type ScheduleRow } from '../../domain/loans/loanSchedule';
import type { Ledger } from '../ledger/Ledger';
import { ensureSeedAccount } from '../linkedAccounts/linkedAccounts';
import { loadLoan } from './loadLoan';

const AVERAGE_DAYS_PER_MONTH = 365.25 / 12;

interface MovedPayment {
  entryId: number;
  previous: ScheduleRow;
  next: ScheduleRow;
}

/**
 * Follows a change to the terms or revisions of `previousLoan`: stores the new known balance, and
 * moves each recorded payment to the instalment of the same month, with that instalment's split.
 */
export async function synchronizeLoan(db: Db, ledger: Ledger, previousLoan: Loan): Promise<void> {
  const loan = await loadLoan(db, previousLoan.id);
  const rows = buildLoanSchedule(loan);
  await saveKnownLoanBalance(db, loan.id, {
    balanceCents: calculateRemainingCents(loan, rows, loan.addedOn),
    periodCount: rows.filter(({ dueDate }) => dueDate <= loan.addedOn).length,
  });
  if (loan.payments.length === 0) return;

  const previousRows = buildLoanSchedule(previousLoan);
  const monthShift = Math.round(
    countDaysBetween(previousLoan.startDate, loan.startDate) / AVERAGE_DAYS_PER_MONTH,
  );
  const movedPayments = loan.payments.flatMap(({ period, entryId }) => {
    const previous = previousRows[period - 1];
    const next = rows[period - 1 - monthShift];
    return previous && next ? { entryId, previous, next } : [];
  });
  await deletePaymentLinks(
    db,
    loan.payments.map(({ entryId }) => entryId),
  );
  await insertPaymentLinks(
    db,
    movedPayments.map(({ entryId, next }) => ({ loanId: loan.id, period: next.period, entryId })),
  );
  await resplitPayments(db, ledger, loan, movedPayments);
}

/** Makes instalments and early repayments follow the entries that the command edited or deleted. */
export async function repairLoanLinks(db: Db, ledger: Ledger): Promise<void> {
  const staleLinks = await listStaleLinks(db);
  if (staleLinks.length === 0) return;
  await deletePaymentLinks(
    db,
    staleLinks.map(({ entryId }) => entryId),
  );
  for (const { loanId, revisionId, date, principalCents } of staleLinks) {
    if (revisionId === null) continue;
    const loan = await loadLoan(db, loanId);
    if (date === null || principalCents <= 0) await deleteRevisionById(db, revisionId);
    else await rewriteRepayment(db, revisionId, { date, amountCents: principalCents });
    await synchronizeLoan(db, ledger, loan);
  }
}

async function resplitPayments(
  db: Db,
  ledger: Ledger,
  loan: Loan,
  payments: readonly MovedPayment[],
): Promise<void> {
  const { lockedThroughDate } = await getLedgerDates(db);
  const accountIds = {
    loan: loan.accountId,
    interest: await ensureSeedAccount(db, 'loanInterest'),
  };
  const toleranceCents = getInstalmentToleranceCents(ledger.currency);
  const entryIds = payments.map(({ entryId }) => entryId);
  const entriesById = indexById(await listEntriesById(db, entryIds));

  const changes = payments.flatMap((payment) => {
    const entry = entriesById.get(payment.entryId);
    if (!entry || isDateLocked(entry.date, lockedThroughDate)) return [];
    const lines = resplitInstalment(entry.lines, payment, accountIds, toleranceCents);
    return lines ? { entry, lines } : [];
  });
  await replaceEntryLines(db, changes);
}
