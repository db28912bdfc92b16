import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormatters } from '../../contexts/FormattersContext';
import { sumOverduePrincipalCents, type LoanStatus } from '../../domain/loans/loanStatus';
import { useInstalmentMatches } from '../../hooks/loans/useLoanQueries';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { ProposalCard } from './ProposalCard';

/** Everything that sets the books apart from the schedule, with its remedy. */
export function LoanAlerts({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const openJournal = useOpenJournal();
  const { data: matches = [] } = useInstalmentMatches();
  const { loan, overdueCount, gapCents } = status;

  return (
    <>
      <ProposalCard proposals={matches.filter(({ loanId }) => loanId === loan.id)} />
      {overdueCount > 0 && (
        <Banner
          tone="warning"
          title={t('loans.card.overdue', { count: overdueCount })}
          message={t('loans.schedule.overdueMessage', {
            amount: formatAmount(sumOverduePrincipalCents(status)),
          })}
        />
      )}
      {gapCents !== 0 && (
        <Banner
          tone="warning"
          title={t('loans.schedule.gapTitle')}
          message={t(gapCents > 0 ? 'loans.schedule.gapMore' : 'loans.schedule.gapLess', {
            amount: formatAmount(gapCents, { sign: 'never' }),
          })}
          action={{
            label: t('loans.proposals.review'),
            onPress: () => openJournal({ accountIds: [loan.accountId], range: {} }),
          }}
        />
      )}
    </>
  );
}
