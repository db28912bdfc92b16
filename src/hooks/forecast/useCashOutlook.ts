import { useIsFocused } from '@react-navigation/native';
import { yieldToEventLoop } from '../../domain/chunks';
import type { RecurringSeries } from '../../domain/forecast/recurringSeries';
import {
  dismissSeries,
  getCashOutlook,
  restoreSeries,
  type CashOutlook,
} from '../../services/forecast/forecast';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

/**
 * It reads thousands of lines, so it starts after the screen's other queries, and a change to the
 * books recomputes it only once its screen is in view again.
 */
export function useCashOutlook(): LedgerQuery<CashOutlook> {
  const isFocused = useIsFocused();
  return useLedgerQuery(
    ['cashOutlook'],
    async (ledger) => {
      await yieldToEventLoop();
      return getCashOutlook(ledger);
    },
    { isEnabled: isFocused },
  );
}

/** Dismisses a series, or restores one that is dismissed. */
export function useToggleDismissal(): Action<RecurringSeries, void> {
  return useLedgerMutation(
    (ledger, { dismissalId, lastPayment }: RecurringSeries) =>
      dismissalId === null
        ? dismissSeries(ledger, lastPayment)
        : restoreSeries(ledger, dismissalId),
    SUBMIT_OPTIONS,
  );
}
