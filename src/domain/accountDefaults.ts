import { suggestAccountCode } from './accountRules';
import type { Account, AccountType } from './accounts';

export type AccountPlacement = Pick<
  Account,
  'type' | 'parentId' | 'code' | 'isCash' | 'icon' | 'color'
>;

const APPEARANCE_BY_TYPE: Record<AccountType, Pick<Account, 'icon' | 'color'>> = {
  asset: { icon: 'wallet', color: 'blue' },
  liability: { icon: 'document-text', color: 'orange' },
  equity: { icon: 'flag', color: 'violet' },
  income: { icon: 'cash', color: 'green' },
  expense: { icon: 'pricetag', color: 'pink' },
};

export function getTypeAppearance(type: AccountType): Pick<Account, 'icon' | 'color'> {
  return APPEARANCE_BY_TYPE[type];
}

/** A new asset is most often a bank account, so it starts among the cash accounts. */
export function findDefaultParentId(
  accounts: readonly Account[],
  type: AccountType,
): number | null {
  const cashGroup = accounts.find(({ seedKey }) => seedKey === 'cashAndSavings');
  return type === 'asset' && cashGroup && !cashGroup.isArchived ? cashGroup.id : null;
}

/** What a new account inherits from its position in the tree. */
export function getAccountDefaults(
  accounts: readonly Account[],
  type: AccountType,
  parentId: number | null,
): AccountPlacement {
  const parent = accounts.find((account) => account.id === parentId);
  const { icon, color } = parent ?? getTypeAppearance(type);
  const code = suggestAccountCode(accounts, type, parentId);
  return { type, parentId, code, isCash: parent?.isCash ?? false, icon, color };
}
