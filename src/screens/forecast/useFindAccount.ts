import { useAccounts } from '../../contexts/LedgerContext';
import type { NamedAccount } from '../../domain/accounts';

/** A projection of all cash, and a payment without a category, have a null account id. */
export function useFindAccount(): (accountId: number | null) => NamedAccount | undefined {
  const { accountsById } = useAccounts();
  return (accountId) => (accountId === null ? undefined : accountsById.get(accountId));
}
