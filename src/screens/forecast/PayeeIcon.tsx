import type { ReactElement } from 'react';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useAccounts } from '../../contexts/LedgerContext';

/** The icon of a payment's category; an unclassified one has a neutral icon. */
export function PayeeIcon({ accountId }: { accountId: number | null }): ReactElement {
  const account = useAccounts().accountsById.get(accountId ?? 0);
  return <CategoryIcon icon={account?.icon ?? 'repeat'} color={account?.color ?? 'slate'} />;
}
