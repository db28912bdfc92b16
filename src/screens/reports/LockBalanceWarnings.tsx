import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAccounts, useFiscalYears } from '../../contexts/LedgerContext';
import { addDays } from '../../domain/dates';
import { listProvisionalAccountIds } from '../../domain/reports/provisionalBalances';
import {
  useAccountIdsWithoutKnownBalance,
  useAccountTotals,
  useKnownBalances,
} from '../../hooks/accounts/useAccountQueries';
import { useLoanStatuses } from '../../hooks/loans/useLoanQueries';

/** Names the accounts whose balance at the end of the selected year is not final yet. */
export function LockBalanceWarnings(): ReactElement | null {
  const { t } = useTranslation();
  const { accounts } = useAccounts();
  const { label: year, endDate } = useFiscalYears().selectedYear;
  const { data: unknownIds = [] } = useAccountIdsWithoutKnownBalance();
  const { data: knownBalances = [] } = useKnownBalances();
  const { data: loanStatuses = [] } = useLoanStatuses();
  const { data: laterTotals } = useAccountTotals({ startDate: addDays(endDate, 1) });
  const { data: earlierTotals } = useAccountTotals({ endDate });
  if (!laterTotals || !earlierTotals) return null;

  const provisionalIds = listProvisionalAccountIds(endDate, {
    knownBalances,
    loanStatuses,
    laterAccountIds: new Set(laterTotals.keys()),
  });
  const formatNames = (accountIds: readonly number[]): string =>
    accounts
      .filter(
        ({ id, isArchived }) => accountIds.includes(id) && earlierTotals.has(id) && !isArchived,
      )
      .map(({ name }) => name)
      .join(', ');
  const unknownNames = formatNames(unknownIds);
  const provisionalNames = formatNames(provisionalIds);

  return (
    <>
      {unknownNames !== '' && (
        <Banner
          tone="warning"
          message={t('reports.lock.unknownBalances', { names: unknownNames })}
        />
      )}
      {provisionalNames !== '' && (
        <Banner
          tone="warning"
          message={t('reports.lock.provisionalBalances', { names: provisionalNames, year })}
        />
      )}
    </>
  );
}
