import type { ReactElement } from 'react';
import { useInstalmentMatches } from '../../hooks/loans/useLoanQueries';
import { ProposalCard } from './ProposalCard';

/** The unclassified debits that match a loan instalment. Renders nothing when there are none. */
export function InstalmentProposalCard(): ReactElement {
  const { data: matches = [] } = useInstalmentMatches();
  return <ProposalCard proposals={matches.filter(({ isUnclassified }) => isUnclassified)} />;
}
