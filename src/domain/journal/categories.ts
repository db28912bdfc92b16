import type { Account } from '../accounts';
import type { LineDraft } from '../entries';

export type AccountsById<Item extends Account = Account> = ReadonlyMap<number, Item>;

/** What money was for: an income or expense account, or suspense while that is unknown. */
export function isCategoryAccount({ type, role }: Account): boolean {
  return type === 'income' || type === 'expense' || role === 'suspense';
}

/** Where money is held or owed. */
export function isPaymentAccount({ type }: Account): boolean {
  return type === 'asset' || type === 'liability';
}

export function listCategoryLines<Line extends LineDraft>(
  lines: readonly Line[],
  accountsById: AccountsById,
): Line[] {
  return lines.filter((line) => {
    const account = accountsById.get(line.accountId);
    return account !== undefined && isCategoryAccount(account);
  });
}

/** False for a transfer, and for a split over several categories. */
export function hasSingleCategory(
  lines: readonly LineDraft[],
  accountsById: AccountsById,
): boolean {
  return listCategoryLines(lines, accountsById).length === 1;
}
