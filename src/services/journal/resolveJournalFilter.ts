import { listAccounts } from '../../db/accounts/accounts';
import type { Db } from '../../db/Db';
import type { JournalQuery } from '../../db/journal/journalConditions';
import { isPaymentAccount, type AccountType } from '../../domain/accounts';
import { listSubtreeIds } from '../../domain/accountTree';
import type { JournalFilter } from '../../domain/journal/journal';
import { negateCents } from '../../domain/money';

export interface ResolvedJournalFilter {
  query: JournalQuery;
  /** The type that the accounts of `filter.accountIds` share. */
  accountType: AccountType | null;
  /** Converts an amount of `query` to money received (positive) or paid, and the reverse. */
  applyRowSign(cents: number): number;
}

export async function resolveJournalFilter(
  db: Db,
  { accountIds, excludesDescendants, bankId, range, cashFlow, searchTerms = [] }: JournalFilter,
): Promise<ResolvedJournalFilter> {
  const accounts = accountIds || bankId !== undefined ? await listAccounts(db) : [];
  const addDescendants = (ids: readonly number[]): number[] => [
    ...new Set(ids.flatMap((id) => listSubtreeIds(accounts, id))),
  ];
  const accountGroups: number[][] = [];
  if (accountIds) accountGroups.push(excludesDescendants ? accountIds : addDescendants(accountIds));
  if (bankId !== undefined) {
    const bankAccounts = accounts.filter((account) => account.bankId === bankId);
    accountGroups.push(addDescendants(bankAccounts.map(({ id }) => id)));
  }

  const selectedAccounts = accounts.filter(({ id }) => accountIds?.includes(id));
  const [firstType = null, ...otherTypes] = new Set(selectedAccounts.map(({ type }) => type));
  // A debit is money received on a bank account or a card, and money paid on a category.
  const isDebitReceived = selectedAccounts.every(isPaymentAccount);
  return {
    query: { range, cashFlow, searchTerms, accountGroups },
    accountType: otherTypes.length === 0 ? firstType : null,
    applyRowSign: (cents) => (isDebitReceived ? cents : negateCents(cents)),
  };
}
