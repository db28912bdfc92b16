import {
  deleteAccountById,
  insertAccount,
  listAccounts,
  rewriteAccount,
} from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import type { Db } from '../../db/Db';
import { deleteEntriesById } from '../../db/entries/entries';
import { listOpeningEntries } from '../../db/entries/openingEntries';
import {
  insertSeedAccount,
  listAccountLinks,
  releaseOpeningBalance,
} from '../../db/linkedAccounts/accountLinks';
import { suggestAccountCode } from '../../domain/accountRules';
import type { Account } from '../../domain/accounts';
import { AppError, type AppErrorCode } from '../../domain/errors';
import {
  isLinkableAccount,
  isUsablePaymentAccount,
  type AccountLink,
} from '../../domain/linkedAccounts/linkedAccounts';
import { SEED_ACCOUNTS, type SeedKey } from '../../domain/seedAccounts';
import type { Ledger } from '../ledger/Ledger';

interface LinkRequest extends Pick<Account, 'icon' | 'color'> {
  /** Null creates an account under `parentKey`. */
  accountId: number | null;
  parentKey: 'loans' | 'fixedAssets';
  name: string;
}

const LINK_ERROR_CODES: Record<AccountLink['use'], AppErrorCode> = {
  loan: 'accountLinkedToLoan',
  loanPayment: 'accountPaysLoan',
  fixedAsset: 'accountLinkedToFixedAsset',
};

export function getAccountLinks(ledger: Ledger): Promise<AccountLink[]> {
  return listAccountLinks(ledger.db);
}

/** Refuses an account that belongs to a loan or an asset, or that has one of the `extraUses`. */
export async function assertAccountUnlinked(
  db: Db,
  accountId: number,
  extraUses: readonly AccountLink['use'][] = [],
): Promise<void> {
  const uses = ['loan', 'fixedAsset', ...extraUses];
  const link = (await listAccountLinks(db)).find(
    (candidate) => candidate.accountId === accountId && uses.includes(candidate.use),
  );
  if (link) throw new AppError(LINK_ERROR_CODES[link.use], { name: link.name });
}

export async function assertPaymentAccount(db: Db, accountId: number): Promise<void> {
  const account = (await listAccounts(db)).find(({ id }) => id === accountId);
  if (!account || !isUsablePaymentAccount(account, await listAccountLinks(db))) {
    throw new AppError('paymentAccountInvalid', { accountId });
  }
}

/** Takes over or creates the account of a new loan or asset, and returns its id. */
export async function linkAccount(db: Db, request: LinkRequest): Promise<number> {
  const { accountId, parentKey, name, icon, color } = request;
  const { type } = SEED_ACCOUNTS[parentKey];
  const context = { accounts: await listAccounts(db), links: await listAccountLinks(db) };

  if (accountId !== null) {
    const account = context.accounts.find(({ id }) => id === accountId);
    if (!account || !isLinkableAccount(account, type, context)) {
      throw new AppError('linkedAccountInvalid', { accountId });
    }
    await releaseOpeningBalance(db, accountId);
    return accountId;
  }

  const parent = context.accounts.find((item) => item.seedKey === parentKey && !item.isArchived);
  const parentId = parent?.id ?? null;
  return insertAccount(db, {
    code: suggestAccountCode(context.accounts, type, parentId),
    customName: name,
    type,
    parentId,
    bankId: null,
    isCash: false,
    isArchived: false,
    icon,
    color,
  });
}

export async function changeLinkedAccount(
  db: Db,
  accountId: number,
  getChanges: (account: Account) => Partial<Account>,
): Promise<void> {
  const account = (await listAccounts(db)).find(({ id }) => id === accountId);
  if (account) await rewriteAccount(db, { ...account, ...getChanges(account) });
}

/** The account follows the name of its loan or asset, unless the user has named it otherwise. */
export function renameLinkedAccount(
  db: Db,
  owner: { accountId: number; name: string },
  newName: string,
): Promise<void> {
  return changeLinkedAccount(db, owner.accountId, ({ customName }) => ({
    customName: customName === owner.name ? newName : customName,
  }));
}

/** Deletes the opening entry, then the account if it has its owner's name and no other use. */
export async function unlinkAccount(
  db: Db,
  { accountId, name }: { accountId: number; name: string },
): Promise<void> {
  const openingEntry = (await listOpeningEntries(db)).find((item) => item.accountId === accountId);
  if (openingEntry) await deleteEntriesById(db, [openingEntry.entryId]);

  const accounts = await listAccounts(db);
  const isUnused =
    accounts.some(({ id, customName }) => id === accountId && customName === name) &&
    !accounts.some(({ parentId }) => parentId === accountId) &&
    !(await getAccountTotals(db)).has(accountId);
  if (isUnused) await deleteAccountById(db, accountId);
}

/** Returns the id of a seeded account, which it recreates if the user has deleted it. */
export async function ensureSeedAccount(db: Db, seedKey: SeedKey): Promise<number> {
  const accounts = await listAccounts(db);
  const account = accounts.find((candidate) => candidate.seedKey === seedKey);
  if (account) return account.id;
  const { code, type } = SEED_ACCOUNTS[seedKey];
  const isCodeTaken = accounts.some((other) => other.code === code);
  const freeCode = isCodeTaken ? suggestAccountCode(accounts, type, null) : code;
  return insertSeedAccount(db, seedKey, freeCode);
}
