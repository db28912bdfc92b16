import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CardSkeleton } from '../../components/Skeleton';
import { sumRemainingCents } from '../../domain/loans/loanProjection';
import { isLoanRepaid, type LoanStatus } from '../../domain/loans/loanStatus';
import { useInstalmentMatches, useLoanStatuses } from '../../hooks/loans/useLoanQueries';
import { useLayout } from '../../theme';
import { QueryContent } from '../shared/QueryContent';
import { CardGrid } from '../wealth/CardGrid';
import { WealthTabLayout } from '../wealth/WealthTabLayout';
import { LoanCard } from './LoanCard';
import { LoanProjectionCard } from './LoanProjectionCard';
import { ProposalCard } from './ProposalCard';

export function LoansScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasRail } = useLayout();
  const query = useLoanStatuses();
  const { data: matches = [] } = useInstalmentMatches();
  const addLoan = (): void => navigation.navigate('LoanEditor');

  function renderLoans(statuses: LoanStatus[]): ReactElement {
    if (statuses.length === 0) {
      return (
        <EmptyState
          icon="document-text"
          title={t('loans.empty.title')}
          message={t('loans.empty.message')}
          action={{ label: t('loans.addLoan'), icon: 'add', onPress: addLoan }}
        />
      );
    }
    const renderCards = (isRepaid: boolean): ReactElement[] =>
      statuses
        .filter((status) => isLoanRepaid(status) === isRepaid)
        .map((status) => <LoanCard key={status.loan.id} status={status} />);
    return (
      <>
        <CardGrid cards={renderCards(false)} />
        <ProposalCard proposals={matches} />
        <LoanProjectionCard chartHeight={hasRail ? 260 : undefined} />
        <CardGrid title={t('loans.card.repaidSection')} cards={renderCards(true)} />
      </>
    );
  }

  return (
    <WealthTabLayout
      label={t('loans.leftToRepay')}
      todayLabel={t('loans.leftToRepayToday')}
      totalCents={query.data && sumRemainingCents(query.data)}
      isError={query.isError}
      addLabel={t('loans.addLoan')}
      onAdd={addLoan}
    >
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {renderLoans}
      </QueryContent>
    </WealthTabLayout>
  );
}
