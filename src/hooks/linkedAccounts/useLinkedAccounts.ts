import type { AccountLink } from '../../domain/linkedAccounts/linkedAccounts';
import type { ExpectedPayment, PaymentMatch } from '../../domain/linkedAccounts/matchPayments';
import { getAccountLinks } from '../../services/linkedAccounts/linkedAccounts';
import { findPaymentMatch } from '../../services/linkedAccounts/linkedEntries';
import { useLedgerQuery } from '../ledger/useLedgerQuery';

/** Empty while it loads; the services check the links again when they write. */
export function useAccountLinks(): AccountLink[] {
  return useLedgerQuery(['accountLinks'], getAccountLinks).data ?? [];
}

/** The entry that recording `payment` would reuse. `payment` is null while a form is incomplete. */
export function usePaymentMatch(payment: ExpectedPayment | null): PaymentMatch | null {
  const query = useLedgerQuery(['paymentMatch', payment], async (ledger) =>
    payment ? findPaymentMatch(ledger, payment) : null,
  );
  return query.data ?? null;
}
