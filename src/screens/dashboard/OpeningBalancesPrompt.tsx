import type { ReactElement } from 'react';
import { useHasKnownBalance } from '../../hooks/accounts/useAccountQueries';
import { OpeningBalancesLink } from '../accounts/OpeningBalancesLink';

/** Until one balance is known, the cash figure is only the sum of the entries. */
export function OpeningBalancesPrompt(): ReactElement | null {
  const { data: hasKnownBalance } = useHasKnownBalance();
  return hasKnownBalance === false ? <OpeningBalancesLink /> : null;
}
