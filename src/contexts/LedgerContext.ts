import { createContext, use, type Context } from 'react';
import type { NamedAccount } from '../domain/accounts';
import type { FiscalYear } from '../domain/fiscalYears';
import type { FiscalCalendar } from '../services/ledger/fiscalYears';
import type { Ledger } from '../services/ledger/Ledger';

export interface Accounts {
  /** Ordered by code, archived accounts included. */
  accounts: NamedAccount[];
  /** Just after an undo, a list can still hold the id of an account that is gone. */
  accountsById: ReadonlyMap<number, NamedAccount>;
}

export interface FiscalYears extends Omit<FiscalCalendar, 'defaultFiscalYearId'> {
  selectedYear: FiscalYear;
  selectYear(id: number): void;
  /** Selects the year that holds `date`. */
  selectYearOfDate(date: string): void;
}

export const LedgerContext = createContext<Ledger | null>(null);
export const AccountsContext = createContext<Accounts | null>(null);
export const FiscalYearsContext = createContext<FiscalYears | null>(null);

export function useLedger(): Ledger {
  return useOpenProfileContext(LedgerContext);
}

export function useAccounts(): Accounts {
  return useOpenProfileContext(AccountsContext);
}

export function useFiscalYears(): FiscalYears {
  return useOpenProfileContext(FiscalYearsContext);
}

function useOpenProfileContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook requires an open profile: render it in LedgerProvider');
  return value;
}
