import type { Account, AccountType } from '../accounts';
import { canReceiveStatement } from '../imports/importBatch';

/** How a loan or a fixed asset uses an account. */
export interface AccountLink {
  accountId: number;
  use: 'loan' | 'loanPayment' | 'fixedAsset';
  /** The id and the name of the loan or asset. */
  ownerId: number;
  name: string;
}

export interface LinkContext {
  accounts: readonly Account[];
  links: readonly AccountLink[];
}

/** The balance of a linked account must stand for its loan or asset alone. */
export function isLinkableAccount(
  account: Account,
  type: AccountType,
  { accounts, links }: LinkContext,
): boolean {
  return (
    account.type === type &&
    !account.isCash &&
    !account.isArchived &&
    !accounts.some(({ parentId }) => parentId === account.id) &&
    !links.some(({ accountId }) => accountId === account.id)
  );
}

/** An account that can pay a loan or receive the proceeds of a sale. */
export function isUsablePaymentAccount(account: Account, links: readonly AccountLink[]): boolean {
  return (
    canReceiveStatement(account) &&
    !links.some(({ accountId, use }) => accountId === account.id && use !== 'loanPayment')
  );
}

/** The seeded current account, or else the first bank account. */
export function findDefaultPaymentAccountId(accounts: readonly Account[]): number | null {
  const cashAccounts = accounts.filter((account) => account.isCash && canReceiveStatement(account));
  const account =
    cashAccounts.find(({ seedKey }) => seedKey === 'checking') ??
    cashAccounts.find(({ bankId }) => bankId !== null);
  return account?.id ?? null;
}
