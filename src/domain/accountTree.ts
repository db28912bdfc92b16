import type { Account } from './accounts';
import { groupByKey } from './collections';

export interface AccountNode<Item extends Account> {
  account: Item;
  depth: number;
  children: AccountNode<Item>[];
}

/** Siblings keep the order of `accounts`. An account whose parent is absent becomes a root. */
export function buildAccountTree<Item extends Account>(
  accounts: readonly Item[],
): AccountNode<Item>[] {
  const accountIds = new Set<number | null>(accounts.map((account) => account.id));
  const childrenByParentId = groupByKey(accounts, ({ parentId }) =>
    accountIds.has(parentId) ? parentId : null,
  );
  const buildNodes = (parentId: number | null, depth: number): AccountNode<Item>[] =>
    (childrenByParentId.get(parentId) ?? []).map((account) => ({
      account,
      depth,
      children: buildNodes(account.id, depth + 1),
    }));
  return buildNodes(null, 0);
}

/** Depth first: each node precedes its children. */
export function flattenAccountTree<Item extends Account>(
  nodes: readonly AccountNode<Item>[],
): AccountNode<Item>[] {
  return nodes.flatMap((node) => [node, ...flattenAccountTree(node.children)]);
}

/** `accountId` followed by the ids of its descendants. */
export function listSubtreeIds(accounts: readonly Account[], accountId: number): number[] {
  const children = accounts.filter((account) => account.parentId === accountId);
  return [accountId, ...children.flatMap((child) => listSubtreeIds(accounts, child.id))];
}
