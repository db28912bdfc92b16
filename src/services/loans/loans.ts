import { getLastIds } from '../../db/entries/entries';
import { countOtherEntries } from '../../db/linkedAccounts/accountLinks';
import { deleteLoanById, insertLoan, listLoans, rewriteLoan } from '../../db/loans/loans';
import type { Account } from '../../domain/accounts';
import { AppError } from '../../domain/errors';
import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import {
  assertValidLoan,
  findRevisionError,
  hasSameTerms,
  listLoanEntryIds,
  type LoanFields,
} from '../../domain/loans/loans';
import { buildLoanStatus, type LoanStatus } from '../../domain/loans/loanStatus';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import {
  assertPaymentAccount,
  changeLinkedAccount,
  linkAccount,
  renameLinkedAccount,
  unlinkAccount,
} from '../linkedAccounts/linkedAccounts';
import { unclassifyPayments } from '../linkedAccounts/linkedEntries';
import { loadLoan } from './loadLoan';
import { synchronizeLoan } from './synchronizeLoan';

export interface LoanInput extends LoanFields {
  /** The icon and colour of the loan's account. */
  appearance?: Pick<Account, 'icon' | 'color'>;
}

export interface NewLoan extends LoanInput {
  /** An existing liability account; without it, the loan gets a new one. */
  accountId?: number | null;
}

const DEFAULT_APPEARANCE = { icon: 'document-text', color: 'orange' } as const;

export async function getLoanStatuses(ledger: Ledger): Promise<LoanStatus[]> {
  const today = getToday(ledger);
  return (await listLoans(ledger.db)).map((loan) => buildLoanStatus(loan, today));
}

export function createLoan(ledger: Ledger, newLoan: NewLoan): Promise<number> {
  return runLedgerCommand(ledger, { action: 'saveLoan' }, async (db) => {
    assertValidLoan(newLoan);
    const accountId = await linkAccount(db, {
      accountId: newLoan.accountId ?? null,
      parentKey: 'loans',
      name: newLoan.name,
      ...(newLoan.appearance ?? DEFAULT_APPEARANCE),
    });
    const { lastEntryId } = await getLastIds(db);
    const id = await insertLoan(db, newLoan, { accountId, addedOn: getToday(ledger), lastEntryId });
    // After the insertion, so that the loan's own account is refused too.
    await assertPaymentAccount(db, newLoan.payingAccountId);
    await synchronizeLoan(db, ledger, await loadLoan(db, id));
    return id;
  });
}

/** A loan keeps its account. Its terms are frozen once one of its entries is locked. */
export function updateLoan(ledger: Ledger, id: number, input: LoanInput): Promise<void> {
  return runLedgerCommand(ledger, { action: 'saveLoan' }, async (db) => {
    assertValidLoan(input);
    const loan = await loadLoan(db, id);
    const hasNewTerms = !hasSameTerms(loan, input);
    if (hasNewTerms && loan.isLocked) throw new AppError('yearLocked');
    const revisionError = hasNewTerms && findRevisionError({ ...loan, ...input });
    if (revisionError) throw revisionError;
    if (input.payingAccountId !== loan.payingAccountId) {
      await assertPaymentAccount(db, input.payingAccountId);
    }

    await rewriteLoan(db, id, input);
    await renameLinkedAccount(db, loan, input.name);
    await changeLinkedAccount(db, loan.accountId, () => input.appearance ?? {});
    if (hasNewTerms) await synchronizeLoan(db, ledger, loan);
  });
}

export async function getLoanDeletionEffects(ledger: Ledger, id: number): Promise<DeletionEffects> {
  const loan = await loadLoan(ledger.db, id);
  const entryIds = listLoanEntryIds(loan);
  return {
    isLocked: loan.isLocked,
    unclassifiedCount: entryIds.length,
    keptCount: await countOtherEntries(ledger.db, loan.accountId, entryIds),
  };
}

export function deleteLoan(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteLoan' }, async (db) => {
    const loan = await loadLoan(db, id);
    await deleteLoanById(db, id);
    await unclassifyPayments(db, loan.accountId, listLoanEntryIds(loan));
    await unlinkAccount(db, loan);
  });
}
