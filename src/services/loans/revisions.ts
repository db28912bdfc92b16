import type { Db } from '../../db/Db';
import { findFirstOtherEntryDate } from '../../db/entries/openingEntries';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { deleteRevisionById, insertRevision } from '../../db/loans/loans';
import type { IsoDate } from '../../domain/dates';
import { buildLine, omitZeroLines } from '../../domain/entries';
import { isDateLocked } from '../../domain/fiscalYears';
import { buildExpectedDebit } from '../../domain/loans/instalmentSplits';
import { findNewRevisionError, type Loan } from '../../domain/loans/loans';
import type { EarlyRepayment, RateChange, ScheduleRevision } from '../../domain/loans/loanSchedule';
import { assertDateUnlocked } from '../ledger/fiscalYears';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { ensureSeedAccount } from '../linkedAccounts/linkedAccounts';
import { findPaymentMatch, postPayment, releasePayments } from '../linkedAccounts/linkedEntries';
import { loadLoan } from './loadLoan';
import { synchronizeLoan } from './synchronizeLoan';

export interface RepaymentInput extends Omit<EarlyRepayment, 'kind'> {
  loanId: number;
  /** The lender's charge, debited with the repayment. */
  feeCents?: number;
  /** Posts an entry even when a matching debit is already in the books. */
  isNewEntry?: boolean;
}

export interface RateChangeInput extends Omit<RateChange, 'kind'> {
  loanId: number;
}

export function repayLoanEarly(ledger: Ledger, input: RepaymentInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'repayLoanEarly' }, async (db) => {
    const loan = await loadLoan(db, input.loanId);
    const revision = { ...input, kind: 'earlyRepayment' } as const;
    await assertValidRevision(db, loan, revision);
    await insertRevision(db, loan.id, revision, await postRepayment(db, ledger, loan, input));
    await synchronizeLoan(db, ledger, loan);
  });
}

export function changeLoanRate(ledger: Ledger, input: RateChangeInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'changeLoanRate' }, async (db) => {
    const loan = await loadLoan(db, input.loanId);
    const revision = { ...input, kind: 'rateChange' } as const;
    await assertValidRevision(db, loan, revision);
    await insertRevision(db, loan.id, revision, null);
    await synchronizeLoan(db, ledger, loan);
  });
}

/** An imported repayment returns to suspense; one that was recorded by hand is deleted. */
export function deleteLoanRevision(
  ledger: Ledger,
  loanId: number,
  revisionId: number,
): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteLoanRevision' }, async (db) => {
    const loan = await loadLoan(db, loanId);
    const revision = loan.revisions.find(({ id }) => id === revisionId);
    if (!revision) return;
    await assertRevisionUnlocked(db, loan, revision.date);
    await deleteRevisionById(db, revisionId);
    if (revision.entryId !== null) await releasePayments(db, loan.accountId, [revision.entryId]);
    await synchronizeLoan(db, ledger, loan);
  });
}

/** Returns the entry's id, or null for a repayment that only the opening entry accounts for. */
async function postRepayment(
  db: Db,
  ledger: Ledger,
  loan: Loan,
  { date, amountCents, feeCents = 0, isNewEntry }: RepaymentInput,
): Promise<number | null> {
  const debit = buildExpectedDebit(loan, date, amountCents + feeCents);
  const match = isNewEntry ? null : await findPaymentMatch({ db }, debit);
  const hasUnlockedMatch = match !== null && !match.isLocked;
  if (!hasUnlockedMatch && date < loan.addedOn && (await isBeforeUnlockedEntries(db, ledger, date)))
    return null;

  const lines = omitZeroLines([
    buildLine(loan.accountId, amountCents),
    buildLine(await ensureSeedAccount(db, 'bankFees'), feeCents),
    buildLine(loan.payingAccountId, debit.netCents),
  ]);
  return postPayment(db, ledger, { date, description: loan.name, lines }, match);
}

async function isBeforeUnlockedEntries(db: Db, ledger: Ledger, date: IsoDate): Promise<boolean> {
  const firstDate = (await findFirstOtherEntryDate(db)) ?? getToday(ledger);
  return date < firstDate || isDateLocked(date, (await getLedgerDates(db)).lockedThroughDate);
}

async function assertValidRevision(db: Db, loan: Loan, revision: ScheduleRevision): Promise<void> {
  const error = findNewRevisionError(loan, revision);
  if (error) throw error;
  await assertRevisionUnlocked(db, loan, revision.date);
}

/** A locked date is open to a loan that has nothing in the locked years: that is its history. */
async function assertRevisionUnlocked(db: Db, loan: Loan, date: IsoDate): Promise<void> {
  if (loan.isLocked) await assertDateUnlocked(db, date);
}
