import type { AccountTotals, Bank } from '../../domain/accounts';
import type { DateRange } from '../../domain/dates';
import type { KnownBalance } from '../../domain/openingEntries';
import { getRecentAccountIds, getTotalsByAccount } from '../../services/accounts/accounts';
import { getBanks } from '../../services/accounts/banks';
import {
  getAccountIdsWithoutKnownBalance,
  getKnownBalances,
  hasKnownBalance,
} from '../../services/accounts/knownBalances';
import { useLedgerQuery, type LedgerQuery } from '../ledger/useLedgerQuery';

export function useBanks(): LedgerQuery<Bank[]> {
  return useLedgerQuery(['banks'], getBanks);
}

export function useRecentAccountIds(): LedgerQuery<number[]> {
  return useLedgerQuery(['recentAccountIds'], getRecentAccountIds);
}

export function useAccountTotals(
  range: Partial<DateRange> = {},
): LedgerQuery<Map<number, AccountTotals>> {
  return useLedgerQuery(['accountTotals', range.startDate, range.endDate], (ledger) =>
    getTotalsByAccount(ledger, range),
  );
}

export function useKnownBalances(): LedgerQuery<KnownBalance[]> {
  return useLedgerQuery(['knownBalances'], getKnownBalances);
}

export function useHasKnownBalance(): LedgerQuery<boolean> {
  return useLedgerQuery(['hasKnownBalance'], hasKnownBalance);
}

export function useAccountIdsWithoutKnownBalance(): LedgerQuery<number[]> {
  return useLedgerQuery(['accountIdsWithoutKnownBalance'], getAccountIdsWithoutKnownBalance);
}
