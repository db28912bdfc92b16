import { useAccounts } from '../../contexts/LedgerContext';
import type { NamedAccount } from '../../domain/accounts';

const GROUP_SEED_KEYS = ['cashAndSavings', 'fixedAssets', 'loans'];

/** The accounts whose balance the user can know from a statement, cash accounts first. */
export function useBankAccounts(): NamedAccount[] {
  return useAccounts()
    .accounts.filter(
      ({ type, role, isArchived, seedKey }) =>
        (type === 'asset' || type === 'liability') &&
        !role &&
        !isArchived &&
        !GROUP_SEED_KEYS.includes(seedKey ?? ''),
    )
    .sort((first, second) => Number(second.isCash) - Number(first.isCash));
}
