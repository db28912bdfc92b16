import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccountIdsWithoutKnownBalance,
  useHasKnownBalance,
} from '../../hooks/accounts/useAccountQueries';
import { useBankAccounts } from '../../hooks/accounts/useBankAccounts';
import { OpeningBalancesLink } from '../accounts/OpeningBalancesLink';

/** An account without a known balance counts only the sum of its entries in the cash figure. */
export function OpeningBalancesPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { data: hasKnownBalance } = useHasKnownBalance();
  const { data: accountIds = [] } = useAccountIdsWithoutKnownBalance();
  const names = useBankAccounts()
    .filter(({ id }) => accountIds.includes(id))
    .map(({ name }) => name);

  if (names.length > 0) {
    return (
      <OpeningBalancesLink hint={t('accounts.balances.missing', { names: names.join(', ') })} />
    );
  }
  return hasKnownBalance === false ? <OpeningBalancesLink /> : null;
}
