import {
  acceptInstalmentSplits,
  cancelInstalment,
  recordInstalment,
  type InstalmentRecord,
} from '../../services/loans/instalments';
import { createLoan, deleteLoan, updateLoan, type NewLoan } from '../../services/loans/loans';
import {
  changeLoanRate,
  deleteLoanRevision,
  repayLoanEarly,
  type RateChangeInput,
  type RepaymentInput,
} from '../../services/loans/revisions';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import type { Action } from '../useAction';

const IN_FORM = { hasInlineError: true, runsOnce: true };

/** Creates a loan when `loanId` is undefined. */
export function useSaveLoan(loanId: number | undefined): Action<NewLoan, unknown> {
  return useLedgerMutation<NewLoan, unknown>(
    (ledger, input) =>
      loanId === undefined ? createLoan(ledger, input) : updateLoan(ledger, loanId, input),
    IN_FORM,
  );
}

export function useDeleteLoan(): Action<number, void> {
  return useLedgerMutation(deleteLoan, IN_FORM);
}

export function useAcceptInstalmentSplits(): Action<readonly number[], void> {
  return useLedgerMutation(acceptInstalmentSplits, { hasInlineError: true });
}

export function useRecordInstalment(): Action<InstalmentRecord, void> {
  return useLedgerMutation(recordInstalment, IN_FORM);
}

export function useCancelInstalment(loanId: number): Action<number, void> {
  return useLedgerMutation((ledger, period: number) => cancelInstalment(ledger, loanId, period));
}

export function useRepayLoanEarly(): Action<RepaymentInput, void> {
  return useLedgerMutation(repayLoanEarly, IN_FORM);
}

export function useChangeLoanRate(): Action<RateChangeInput, void> {
  return useLedgerMutation(changeLoanRate, IN_FORM);
}

export function useDeleteLoanRevision(loanId: number): Action<number, void> {
  return useLedgerMutation(
    (ledger, revisionId: number) => deleteLoanRevision(ledger, loanId, revisionId),
    { hasInlineError: true },
  );
}
