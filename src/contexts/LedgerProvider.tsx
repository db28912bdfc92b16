import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useAccountsValue, useFiscalYearsValue } from '../hooks/ledger/useLedgerContextValues';
import { useLedgerQueryClient } from '../hooks/ledger/useLedgerQueryClient';
import type { Ledger } from '../services/ledger/Ledger';
import { AccountsContext, FiscalYearsContext, LedgerContext } from './LedgerContext';

/** Holds all the cached data of an open profile, so unmounting it drops that data. */
export function LedgerProvider({
  ledger,
  children,
}: {
  ledger: Ledger;
  children: ReactNode;
}): ReactElement {
  return (
    <LedgerContext value={ledger}>
      <QueryClientProvider client={useLedgerQueryClient(ledger)}>
        <ReferenceDataProvider>{children}</ReferenceDataProvider>
      </QueryClientProvider>
    </LedgerContext>
  );
}

function ReferenceDataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const accounts = useAccountsValue();
  const fiscalYears = useFiscalYearsValue();
  if (!accounts || !fiscalYears) return null;
  return (
    <AccountsContext value={accounts}>
      <FiscalYearsContext value={fiscalYears}>{children}</FiscalYearsContext>
    </AccountsContext>
  );
}
