import { searchAccounts } from './accountNames';
import {
  ACCOUNT_TYPES,
  sumBalances,
  type AccountType,
  type DebitCredit,
  type NamedAccount,
} from './accounts';
import { buildAccountTree, listSubtreeIds, type AccountNode } from './accountTree';

export interface OutlineRow {
  account: NamedAccount;
  depth: number;
  /** Sub-accounts included. */
  balanceCents: number;
  hasChildren: boolean;
}

export interface OutlineSection {
  type: AccountType;
  balanceCents: number;
  rows: OutlineRow[];
}

export interface OutlineView {
  searchText: string;
  showsArchived: boolean;
  collapsedIds: ReadonlySet<number>;
}

type GetTotals = (account: NamedAccount) => DebitCredit | undefined;

/**
 * The chart of accounts as rows, by type. A search lists its matches flat, archived ones included,
 * and leaves out the types without a match. Balances always include the hidden accounts.
 */
export function buildAccountOutline(
  accounts: readonly NamedAccount[],
  getTotals: GetTotals,
  view: OutlineView,
): OutlineSection[] {
  const isSearching = view.searchText.trim() !== '';

  function buildRow(account: NamedAccount, depth: number, hasChildren: boolean): OutlineRow {
    const balanceCents = calculateSubtreeBalance(accounts, account.id, getTotals);
    return { account, depth, balanceCents, hasChildren };
  }

  function listTreeRows(nodes: readonly AccountNode<NamedAccount>[]): OutlineRow[] {
    return nodes.flatMap(({ account, depth, children }) => [
      buildRow(account, depth, children.length > 0),
      ...(view.collapsedIds.has(account.id) ? [] : listTreeRows(children)),
    ]);
  }

  const sections = ACCOUNT_TYPES.map((type) => {
    const typeAccounts = accounts.filter((account) => account.type === type);
    const shownAccounts = typeAccounts.filter(
      ({ isArchived }) => view.showsArchived || !isArchived,
    );
    const rows = isSearching
      ? searchAccounts(typeAccounts, view.searchText).map((account) => buildRow(account, 0, false))
      : listTreeRows(buildAccountTree(shownAccounts));
    return { type, balanceCents: sumBalances(typeAccounts, getTotals), rows };
  });
  return isSearching ? sections.filter(({ rows }) => rows.length > 0) : sections;
}

export function calculateSubtreeBalance(
  accounts: readonly NamedAccount[],
  accountId: number,
  getTotals: GetTotals,
): number {
  const subtreeIds = listSubtreeIds(accounts, accountId);
  return sumBalances(
    accounts.filter(({ id }) => subtreeIds.includes(id)),
    getTotals,
  );
}
