import type { Db } from '../../db/Db';
import { listEntriesById, replaceEntryLines } from '../../db/entries/entries';
import { deletePaymentLinks, insertPaymentLinks, listLoans } from '../../db/loans/loans';
import { indexById } from '../../domain/collections';
import { isDateInRange, type DateRange, type IsoDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import type { ExpectedInstalment } from '../../domain/forecast/forecastItems';
import type { ExpectedPayment } from '../../domain/linkedAccounts/matchPayments';
import {
  buildExpectedDebit,
  buildInstalmentLines,
  getInstalmentToleranceCents,
  splitInstalment,
  type SplitAccountIds,
  type InstalmentProposal,
} from '../../domain/loans/instalmentSplits';
import type { Loan } from '../../domain/loans/loans';
import {
  buildInstalments,
  type Instalment,
  listUnlinkedInstalments,
} from '../../domain/loans/loanStatus';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { ensureSeedAccount } from '../linkedAccounts/linkedAccounts';
import {
  findPaymentMatch,
  matchPayments,
  postPayment,
  releasePayments,
} from '../linkedAccounts/linkedEntries';
import { loadLoan } from './loadLoan';

export interface InstalmentRecord {
  loanId: number;
  period: number;
  /** The due date by default. */
  date?: IsoDate;
  /** With insurance; the schedule's by default. */
  amountCents?: number;
  /** Posts an entry even when a matching debit is already in the books. */
  isNewEntry?: boolean;
}

export interface UpcomingInstalment extends ExpectedInstalment {
  loanId: number;
}

/** The debits in the books that match an instalment, classified or not, oldest first. */
export async function getInstalmentMatches(
  ledger: Ledger,
  db: Db = ledger.db,
): Promise<InstalmentProposal[]> {
  return matchInstalments(db, ledger, await listLoans(db));
}

/** The debits of the instalments that have no entry yet. */
export async function listExpectedDebits(db: Db, ledger: Ledger): Promise<ExpectedPayment[]> {
  return listOpenInstalments(ledger, await listLoans(db)).map(({ debit }) => debit);
}

/** The splits for unclassified entries only: a category that the user chose is never replaced. */
export async function proposeInstalmentSplits(ledger: Ledger): Promise<InstalmentProposal[]> {
  return (await getInstalmentMatches(ledger)).filter(({ isUnclassified }) => isUnclassified);
}

export function acceptInstalmentSplits(ledger: Ledger, entryIds: readonly number[]): Promise<void> {
  const label = { action: 'recordInstalments', count: entryIds.length } as const;
  return runLedgerCommand(ledger, label, (db) => applyInstalmentSplits(db, ledger, entryIds));
}

/**
 * `acceptInstalmentSplits` as one part of a larger command. It matches again inside the
 * transaction, and leaves alone those of `entryIds` that no longer match an instalment.
 */
export async function applyInstalmentSplits(
  db: Db,
  ledger: Ledger,
  entryIds: readonly number[],
): Promise<void> {
  if (entryIds.length === 0) return;
  const loans = await listLoans(db);
  const loansById = indexById(loans);
  const entriesById = indexById(await listEntriesById(db, entryIds));
  const proposals = (await matchInstalments(db, ledger, loans)).filter(({ entryId }) =>
    entriesById.has(entryId),
  );
  const splitAccountIds = await ensureSplitAccounts(db);

  const changes = proposals.flatMap((proposal) => {
    const entry = entriesById.get(proposal.entryId);
    const loan = loansById.get(proposal.loanId);
    if (!entry || !loan) return [];
    return { entry, lines: buildInstalmentLines(loan, proposal, splitAccountIds) };
  });
  await replaceEntryLines(db, changes);
  await insertPaymentLinks(db, proposals);
}

/** Splits the debit of that date and amount if it is in the books, and otherwise posts one. */
export function recordInstalment(ledger: Ledger, record: InstalmentRecord): Promise<void> {
  return runLedgerCommand(ledger, { action: 'recordInstalments', count: 1 }, async (db) => {
    const { loanId, period } = record;
    const loan = await loadLoan(db, loanId);
    const instalment = buildInstalments(loan, getToday(ledger))[period - 1];
    if (instalment?.entryId !== null) throw new AppError('instalmentNotPayable', { period });

    const { date = instalment.dueDate, amountCents = instalment.totalCents } = record;
    const toleranceCents = getInstalmentToleranceCents(ledger.currency);
    const minimumCents = instalment.principalCents + loan.insuranceCents;
    if (amountCents < minimumCents - toleranceCents) {
      throw new AppError('instalmentAmountTooLow', { minimumCents });
    }
    const debit = buildExpectedDebit(loan, date, amountCents, toleranceCents);
    const match = record.isNewEntry ? null : await findPaymentMatch({ db }, debit);
    const split = splitInstalment(loan, instalment, -(match ?? debit).netCents);
    const lines = buildInstalmentLines(loan, split, await ensureSplitAccounts(db));
    const entryId = await postPayment(db, ledger, { date, description: loan.name, lines }, match);
    await insertPaymentLinks(db, [{ loanId, period, entryId }]);
  });
}

/** An imported payment returns to suspense; one that was recorded by hand is deleted. */
export function cancelInstalment(ledger: Ledger, loanId: number, period: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'cancelInstalment' }, async (db) => {
    const loan = await loadLoan(db, loanId);
    const entryIds = loan.payments.flatMap((item) => (item.period === period ? item.entryId : []));
    await deletePaymentLinks(db, entryIds);
    await releasePayments(db, loan.accountId, entryIds);
  });
}

/** The instalments due in `range` whose debit is not in the books yet, loan by loan. */
export async function listUpcomingInstalments(
  ledger: Ledger,
  range: DateRange,
): Promise<UpcomingInstalment[]> {
  const loans = await listLoans(ledger.db);
  const matches = await matchInstalments(ledger.db, ledger, loans);
  return loans.flatMap((loan) =>
    buildInstalments(loan, getToday(ledger))
      .filter(({ entryId, dueDate }) => entryId === null && isDateInRange(dueDate, range))
      .filter(
        ({ period }) =>
          !matches.some((match) => match.loanId === loan.id && match.period === period),
      )
      .map(({ dueDate, totalCents }) => ({
        loanId: loan.id,
        loanName: loan.name,
        date: dueDate,
        payingAccountId: loan.payingAccountId,
        loanAccountId: loan.accountId,
        totalCents,
      })),
  );
}

function listOpenInstalments(
  ledger: Ledger,
  loans: readonly Loan[],
): { loan: Loan; instalment: Instalment; debit: ExpectedPayment }[] {
  const toleranceCents = getInstalmentToleranceCents(ledger.currency);
  return loans.flatMap((loan) =>
    listUnlinkedInstalments(loan, getToday(ledger)).map((instalment) => ({
      loan,
      instalment,
      debit: buildExpectedDebit(loan, instalment.dueDate, instalment.totalCents, toleranceCents),
    })),
  );
}

async function matchInstalments(
  db: Db,
  ledger: Ledger,
  loans: readonly Loan[],
): Promise<InstalmentProposal[]> {
  const openInstalments = listOpenInstalments(ledger, loans);
  const debits = openInstalments.map(({ debit }) => debit);
  return (await matchPayments(db, debits)).flatMap(
    ({ paymentIndex, netCents, isLocked, ...entry }) => {
      const item = openInstalments[paymentIndex];
      if (!item || netCents > 0) return [];
      const { loan, instalment } = item;
      const split = splitInstalment(loan, instalment, -netCents);
      return {
        loanId: loan.id,
        loanName: loan.name,
        period: instalment.period,
        ...entry,
        ...split,
      };
    },
  );
}

async function ensureSplitAccounts(db: Db): Promise<SplitAccountIds> {
  return {
    interest: await ensureSeedAccount(db, 'loanInterest'),
    insurance: await ensureSeedAccount(db, 'loanInsurance'),
  };
}
