import { useAccounts } from '../../contexts/LedgerContext';
import type { NamedAccount } from '../../domain/accounts';
import { isUsablePaymentAccount } from '../../domain/linkedAccounts/linkedAccounts';
import { useAccountLinks } from '../linkedAccounts/useLinkedAccounts';

const GROUP_SEED_KEYS = ['cashAndSavings', 'fixedAssets', 'loans'];

/** The accounts whose balance the user can read on a statement, cash accounts first, then the card. */
export function useBankAccounts(): NamedAccount[] {
  const { accounts } = useAccounts();
  const links = useAccountLinks();
  return accounts
    .filter((account) => isUsablePaymentAccount(account, links))
    .filter(({ seedKey }) => !GROUP_SEED_KEYS.includes(seedKey ?? ''))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
}

function getSortRank({ isCash, seedKey }: NamedAccount): number {
  if (isCash) return 0;
  return seedKey === 'creditCard' ? 1 : 2;
}
