import {
  calculateAccountBalance,
  isBalanceSheetType,
  type Account,
  type AccountTotals,
  type AccountType,
} from './accounts';
import { listSubtreeIds } from './accountTree';
import { AppError } from './errors';

export const MAX_ACCOUNT_NAME_LENGTH = 60;
export const MAX_ACCOUNT_CODE_LENGTH = 12;

/** A new account has no id yet. */
type CandidateAccount = Omit<Account, 'id' | 'seedKey' | 'role'> & { id?: number };

const FIRST_CODES: Record<AccountType, number> = {
  asset: 5400,
  liability: 4010,
  equity: 1100,
  income: 7100,
  expense: 6700,
};

/** The first free code after the parent's, or in the usual range of `type`. */
export function suggestAccountCode(
  accounts: readonly Account[],
  type: AccountType,
  parentId: number | null,
): string {
  const usedCodes = new Set(accounts.map((account) => account.code));
  const parentCode = accounts.find((account) => account.id === parentId)?.code ?? '';
  const siblingCodes = accounts
    .filter((account) => parentId !== null && account.parentId === parentId && !account.role)
    .map((account) => account.code);
  const numericCodes = [parentCode, ...siblingCodes].filter((code) => /^\d+$/.test(code));

  let code = numericCodes.length > 0 ? Math.max(...numericCodes.map(Number)) : FIRST_CODES[type];
  while (usedCodes.has(String(code))) code += 1;
  return String(code);
}

/** Checks the code and the position in the tree of a new or edited account. */
export function assertValidAccount(account: CandidateAccount, accounts: readonly Account[]): void {
  const code = account.code.toLowerCase();
  if (accounts.some((other) => other.id !== account.id && other.code.toLowerCase() === code)) {
    throw new AppError('accountCodeTaken', { code: account.code });
  }
  if (account.isCash && account.type !== 'asset') throw new AppError('accountCashNotAsset');
  const parents = listPossibleParents(accounts, account);
  if (account.parentId !== null && !parents.some(({ id }) => id === account.parentId)) {
    throw new AppError('accountParentInvalid', { parentId: account.parentId });
  }
}

/**
 * Accounts of the same type, outside the account's own subtree. An archived parent suits only an
 * archived account.
 */
export function listPossibleParents<Item extends Account>(
  accounts: readonly Item[],
  account: { id?: number; type: AccountType; isArchived?: boolean },
): Item[] {
  const subtreeIds = account.id === undefined ? [] : listSubtreeIds(accounts, account.id);
  return accounts.filter(
    ({ id, type, role, isArchived }) =>
      type === account.type &&
      !role &&
      (!isArchived || account.isArchived) &&
      !subtreeIds.includes(id),
  );
}

export function assertArchivable(
  account: Account,
  accounts: readonly Account[],
  totals: AccountTotals | undefined,
): void {
  if (account.role) throw new AppError('accountIsSystem');
  if (accounts.some((other) => other.parentId === account.id && !other.isArchived)) {
    throw new AppError('accountHasChildren');
  }
  const balanceCents = calculateAccountBalance(account.type, totals);
  if (isBalanceSheetType(account.type) && balanceCents !== 0) {
    throw new AppError('accountHasBalance', { balanceCents });
  }
}

export function assertDeletable(
  account: Account,
  accounts: readonly Account[],
  totals: AccountTotals | undefined,
): void {
  if (account.role) throw new AppError('accountIsSystem');
  if (accounts.some((other) => other.parentId === account.id)) {
    throw new AppError('accountHasChildren');
  }
  if (totals) throw new AppError('accountHasLines');
}
