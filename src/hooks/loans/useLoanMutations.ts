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
import { SUBMIT_OPTIONS, type Action } from '../useAction';

/** Creates a loan when `loanId` is undefined. */
export function useSaveLoan(loanId: number | undefined): Action<NewLoan, unknown> {
  return useLedgerMutation<NewLoan, unknown>(
    (ledger, input) =>
      loanId === undefined ? createLoan(ledger, input) : updateLoan(ledger, loanId, input),
    SUBMIT_OPTIONS,
  );
}

export function useDeleteLoan(): Action<number, void> {
  return useLedgerMutation(deleteLoan, SUBMIT_OPTIONS);
}

export function useAcceptInstalmentSplits(): Action<readonly number[], void> {
  return useLedgerMutation(acceptInstalmentSplits, { hasInlineError: true });
}

export function useRecordInstalment(): Action<InstalmentRecord, void> {
  return useLedgerMutation(recordInstalment, SUBMIT_OPTIONS);
}

export function useCancelInstalment(loanId: number): Action<number, void> {
  return useLedgerMutation((ledger, period: number) => cancelInstalment(ledger, loanId, period));
}

export function useRepayLoanEarly(): Action<RepaymentInput, void> {
  return useLedgerMutation(repayLoanEarly, SUBMIT_OPTIONS);
}

export function useChangeLoanRate(): Action<RateChangeInput, void> {
  return useLedgerMutation(changeLoanRate, SUBMIT_OPTIONS);
}

export function useDeleteLoanRevision(loanId: number): Action<number, void> {
  return useLedgerMutation(
    (ledger, revisionId: number) => deleteLoanRevision(ledger, loanId, revisionId),
    { hasInlineError: true },
  );
}
