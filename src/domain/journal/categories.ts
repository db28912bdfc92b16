import { isCategoryAccount, type Account, type DebitCredit } from '../accounts';
import type { LineDraft } from '../entries';

export type AccountsById<Item extends Account = Account> = ReadonlyMap<number, Item>;

export function findAccount<Item extends Account>(
  accountsById: AccountsById<Item>,
  accountId: number | null | undefined,
): Item | undefined {
  return typeof accountId === 'number' ? accountsById.get(accountId) : undefined;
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

/** The account that stands for an entry: its largest category, or else its equity account. */
export function findMainAccount<Item extends Account>(
  lines: readonly LineDraft[],
  accountsById: AccountsById<Item>,
): Item | undefined {
  const accounts = sortByAmount(lines).flatMap((line) => accountsById.get(line.accountId) ?? []);
  return accounts.find(isCategoryAccount) ?? accounts.find(({ type }) => type === 'equity');
}

/** The accounts that an entry debits or credits, largest amount first. */
export function listSideAccounts<Item extends Account>(
  lines: readonly LineDraft[],
  side: keyof DebitCredit,
  accountsById: AccountsById<Item>,
): Item[] {
  const sideLines = sortByAmount(lines).filter((line) => line[side] > 0);
  return sideLines.flatMap((line) => accountsById.get(line.accountId) ?? []);
}

function sortByAmount(lines: readonly LineDraft[]): LineDraft[] {
  const getAmount = (line: LineDraft): number => line.debitCents + line.creditCents;
  return [...lines].sort((first, second) => getAmount(second) - getAmount(first));
}
