import { isPaymentAccount, type Account, type AccountTotals } from '../accounts';
import type { Entry } from '../entries';
import type { SeedKey } from '../seedAccounts';
import { listCategoryLines, type AccountsById } from './categories';
import type { SimpleKind } from './entryForm';

/** What the editor proposes, learnt from the books. */
export interface EntryDefaults {
  accountIds: Record<SimpleKind, number | null>;
  /** Active categories, most used first. */
  categoryIds: Record<'expense' | 'income', number[]>;
}

/** Proposed in this order until the books show which categories the household uses. */
const COMMON_CATEGORY_KEYS: readonly (string | null)[] = [
  'groceries',
  'restaurants',
  'transport',
  'housing',
  'shopping',
  'leisure',
  'health',
] satisfies SeedKey[];

export function rankCategories(
  accounts: readonly Account[],
  type: 'expense' | 'income',
  totalsByAccountId: ReadonlyMap<number, AccountTotals>,
): number[] {
  const countLines = ({ id }: Account): number => totalsByAccountId.get(id)?.lineCount ?? 0;
  const getSeedRank = ({ seedKey }: Account): number =>
    COMMON_CATEGORY_KEYS.includes(seedKey)
      ? COMMON_CATEGORY_KEYS.indexOf(seedKey)
      : Number.MAX_VALUE;
  return accounts
    .filter((account) => account.type === type && !account.isArchived)
    .sort(
      (first, second) =>
        countLines(second) - countLines(first) || getSeedRank(first) - getSeedRank(second),
    )
    .map(({ id }) => id);
}

/**
 * The account that paid or received the last of `typedEntries` (most recent first) of `kind`, or
 * else the most used cash account.
 */
export function chooseDefaultAccount(
  kind: SimpleKind,
  typedEntries: readonly Entry[],
  accountsById: AccountsById,
  totalsByAccountId: ReadonlyMap<number, AccountTotals>,
): number | null {
  const isUsable = (account: Account | undefined): account is Account =>
    account !== undefined && !account.isArchived && account.role === null;
  const lastAccount = typedEntries
    .map((entry) => findPaymentAccount(entry, kind, accountsById))
    .find(isUsable);
  if (lastAccount) return lastAccount.id;

  const accounts = [...accountsById.values()];
  const countLines = ({ id }: Account): number => totalsByAccountId.get(id)?.lineCount ?? 0;
  const [mostUsedAccount] = accounts
    .filter((account) => account.isCash && isUsable(account))
    .filter(({ id }) => !accounts.some(({ parentId }) => parentId === id))
    .sort((first, second) => countLines(second) - countLines(first));
  return mostUsedAccount?.id ?? null;
}

/** Undefined unless `entry` is a two-line entry of `kind`. A transfer is paid by its credit line. */
function findPaymentAccount(
  { lines }: Entry,
  kind: SimpleKind,
  accountsById: AccountsById,
): Account | undefined {
  const categoryLines = listCategoryLines(lines, accountsById);
  const [categoryLine] = categoryLines;
  const entryKind = categoryLine ? accountsById.get(categoryLine.accountId)?.type : 'transfer';
  if (lines.length !== 2 || entryKind !== kind) return undefined;
  const line = lines.find((item) => (categoryLine ? item !== categoryLine : item.creditCents > 0));
  const account = line && accountsById.get(line.accountId);
  return account && isPaymentAccount(account) ? account : undefined;
}
