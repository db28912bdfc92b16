import type { ReactElement } from 'react';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useFindAccount } from './useFindAccount';

/** The icon of a payment's category; an unclassified one has a neutral icon. */
export function PayeeIcon({ accountId }: { accountId: number | null }): ReactElement {
  const findAccount = useFindAccount();
  const account = findAccount(accountId);
  return <CategoryIcon icon={account?.icon ?? 'repeat'} color={account?.color ?? 'slate'} />;
}
