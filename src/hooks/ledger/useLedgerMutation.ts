import { useLedger } from '../../contexts/LedgerContext';
import type { Ledger } from '../../services/ledger/Ledger';
import { useAction, type Action, type ActionOptions } from '../useAction';

/** Runs a service that writes to the books. Queries refetch on their own once it commits. */
export function useLedgerMutation<Input = void, Result = void>(
  service: (ledger: Ledger, input: Input) => Promise<Result>,
  options?: ActionOptions,
): Action<Input, Result> {
  const ledger = useLedger();
  return useAction((input: Input) => service(ledger, input), options);
}
