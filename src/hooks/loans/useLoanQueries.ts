import type { DeletionEffects } from '../../domain/linkedAccounts/deletionEffects';
import type { InstalmentProposal } from '../../domain/loans/instalmentSplits';
import type { LoanStatus } from '../../domain/loans/loanStatus';
import { getInstalmentMatches } from '../../services/loans/instalments';
import { getLoanDeletionEffects, getLoanStatuses } from '../../services/loans/loans';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';

export function useLoanStatuses(): LedgerQuery<LoanStatus[]> {
  return useLedgerQuery(['loans'], getLoanStatuses);
}

export function useInstalmentMatches(): LedgerQuery<InstalmentProposal[]> {
  return useLedgerQuery(['instalmentMatches'], getInstalmentMatches);
}

export function useLoanDeletionEffects(
  loanId: number,
  isEnabled: boolean,
): LedgerQuery<DeletionEffects> {
  return useLedgerQuery(
    ['loanDeletionEffects', loanId],
    (ledger) => getLoanDeletionEffects(ledger, loanId),
    { isEnabled },
  );
}
