import { useLedger } from '../../contexts/LedgerContext';
import { lockFiscalYear, unlockFiscalYear } from '../../services/yearLock/yearLock';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import type { Action } from '../useAction';

export function useLockFiscalYear(): Action<number, void> {
  return useLedgerMutation(lockFiscalYear, { hasInlineError: true });
}

/** Not an action: the password sheet that calls it shows its progress and its failure. */
export function useUnlockFiscalYear(): (fiscalYearId: number) => Promise<void> {
  const ledger = useLedger();
  return (fiscalYearId) => unlockFiscalYear(ledger, fiscalYearId);
}
