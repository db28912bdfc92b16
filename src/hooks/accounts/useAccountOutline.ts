import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import {
  buildAccountOutline,
  type OutlineSection,
  type OutlineView,
} from '../../domain/accountOutline';
import { isBalanceSheetType } from '../../domain/accounts';
import { useAccountTotals } from './useAccountQueries';

interface OutlineQuery {
  data: OutlineSection[] | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Balances at the end of the selected year; income and expenses for that year alone. */
export function useAccountOutline(view: OutlineView): OutlineQuery {
  const { accounts } = useAccounts();
  const { startDate, endDate } = useFiscalYears().selectedYear;
  const closing = useAccountTotals({ endDate });
  const year = useAccountTotals({ startDate, endDate });
  return {
    data:
      closing.data &&
      year.data &&
      buildAccountOutline(
        accounts,
        ({ id, type }) => (isBalanceSheetType(type) ? closing.data : year.data).get(id),
        view,
      ),
    isError: closing.isError || year.isError,
    refetch: () => Promise.all([closing.refetch(), year.refetch()]),
  };
}
