import {
  deleteAccountById,
  insertAccount,
  listAccounts,
  listRecentAccountIds,
  rewriteAccount,
  type AccountFields,
} from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import { endBudget } from '../../db/budget/budgets';
import type { Db } from '../../db/Db';
import { assertArchivable, assertDeletable, assertValidAccount } from '../../domain/accountRules';
import type { Account, AccountTotals } from '../../domain/accounts';
import { shiftMonth, toIsoMonth, type DateRange } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { getToday, type Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { assertAccountUnlinked } from '../linkedAccounts/linkedAccounts';

export type NewAccount = Omit<AccountFields, 'isArchived'>;

/** An account keeps the type that it was created with. */
export type AccountChanges = Partial<Omit<NewAccount, 'type'>>;

export function getAccounts(ledger: Ledger): Promise<Account[]> {
  return listAccounts(ledger.db);
}

/** Most recently used first. */
export async function getRecentAccountIds(ledger: Ledger): Promise<number[]> {
  return [...new Set(await listRecentAccountIds(ledger.db))];
}

export function getTotalsByAccount(
  ledger: Ledger,
  range?: Partial<DateRange>,
): Promise<Map<number, AccountTotals>> {
  return getAccountTotals(ledger.db, range);
}

export function createAccount(ledger: Ledger, newAccount: NewAccount): Promise<number> {
  return runLedgerCommand(ledger, { action: 'createAccount' }, async (db) => {
    const fields = { ...newAccount, isArchived: false };
    assertValidAccount(fields, await listAccounts(db));
    return insertAccount(db, fields);
  });
}

export function updateAccount(ledger: Ledger, id: number, changes: AccountChanges): Promise<void> {
  return runLedgerCommand(ledger, { action: 'updateAccount' }, async (db) => {
    const { account, accounts } = await loadAccount(db, id);
    const updatedAccount = { ...account, ...changes };
    if (account.role && updatedAccount.isCash !== account.isCash) {
      throw new AppError('accountIsSystem');
    }
    assertValidAccount(updatedAccount, accounts);
    await rewriteAccount(db, updatedAccount);
  });
}

export function archiveAccount(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'archiveAccount' }, async (db) => {
    const { account, accounts } = await loadAccount(db, id);
    await assertAccountUnlinked(db, id);
    assertArchivable(account, accounts, (await getAccountTotals(db)).get(id));
    await rewriteAccount(db, { ...account, isArchived: true });
    await endBudget(db, id, shiftMonth(toIsoMonth(getToday(ledger)), 1));
  });
}

/** Also unarchives its ancestors, so that it shows in the tree. */
export function unarchiveAccount(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'unarchiveAccount' }, async (db) => {
    await assertAccountUnlinked(db, id);
    const accounts = await listAccounts(db);
    const findAccount = (accountId: number | null): Account | undefined =>
      accounts.find((account) => account.id === accountId);
    for (
      let account = findAccount(id);
      account?.isArchived;
      account = findAccount(account.parentId)
    ) {
      await rewriteAccount(db, { ...account, isArchived: false });
    }
  });
}

export function deleteAccount(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteAccount' }, async (db) => {
    const { account, accounts } = await loadAccount(db, id);
    await assertAccountUnlinked(db, id, ['loanPayment']);
    assertDeletable(account, accounts, (await getAccountTotals(db)).get(id));
    await deleteAccountById(db, id);
  });
}

async function loadAccount(db: Db, id: number): Promise<{ account: Account; accounts: Account[] }> {
  const accounts = await listAccounts(db);
  const account = accounts.find((candidate) => candidate.id === id);
  if (!account) throw new AppError('accountNotFound', { accountId: id });
  return { account, accounts };
}
