import type { KnownBalance } from '../../domain/openingEntries';
import {
  archiveAccount,
  createAccount,
  deleteAccount,
  unarchiveAccount,
  updateAccount,
  type NewAccount,
} from '../../services/accounts/accounts';
import { createBank, deleteBank, renameBank } from '../../services/accounts/banks';
import {
  addBalanceAssertion,
  deleteKnownBalance,
  setOpeningBalances,
  type BalanceInput,
} from '../../services/accounts/knownBalances';
import { useLedgerMutation } from '../ledger/useLedgerMutation';
import { SUBMIT_OPTIONS, type Action } from '../useAction';

/** Creates an account when `id` is undefined. Resolves to the account's id. */
export function useSaveAccount(id: number | undefined): Action<NewAccount, number> {
  return useLedgerMutation(async (ledger, { type, ...fields }: NewAccount) => {
    if (id === undefined) return createAccount(ledger, { ...fields, type });
    await updateAccount(ledger, id, fields);
    return id;
  }, SUBMIT_OPTIONS);
}

export function useSetAccountArchived(id: number): Action<boolean, void> {
  return useLedgerMutation((ledger, isArchived: boolean) =>
    isArchived ? archiveAccount(ledger, id) : unarchiveAccount(ledger, id),
  );
}

export function useDeleteAccount(): Action<number, void> {
  return useLedgerMutation(deleteAccount, SUBMIT_OPTIONS);
}

/** Creates a bank when `id` is undefined. Resolves to the bank's id. */
export function useSaveBank(id: number | undefined): Action<string, number> {
  return useLedgerMutation(async (ledger, name: string) => {
    if (id === undefined) return createBank(ledger, name);
    await renameBank(ledger, { id, name });
    return id;
  }, SUBMIT_OPTIONS);
}

export function useDeleteBank(): Action<number, void> {
  return useLedgerMutation(deleteBank);
}

export function useSaveKnownBalance(isOpening: boolean): Action<BalanceInput, void> {
  return useLedgerMutation(
    (ledger, input: BalanceInput) =>
      isOpening ? setOpeningBalances(ledger, [input]) : addBalanceAssertion(ledger, input),
    SUBMIT_OPTIONS,
  );
}

export function useDeleteKnownBalance(): Action<KnownBalance, void> {
  return useLedgerMutation(deleteKnownBalance);
}
