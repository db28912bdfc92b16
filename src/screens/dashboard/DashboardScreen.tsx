import type { ReactElement } from 'react';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { hasCashFlow, type Dashboard } from '../../domain/reports/dashboard';
import { useDashboard } from '../../hooks/dashboard/useDashboard';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { useLayout } from '../../theme';
import { BackupReminder } from '../backup/BackupReminder';
import { LoanProjectionCard } from '../loans/LoanProjectionCard';
import { LockedYearBanner } from '../shared/LockedYearBanner';
import { QueryContent } from '../shared/QueryContent';
import { CashFigure } from './CashFigure';
import { CashFlowCard } from './CashFlowCard';
import { ClassifyPrompt } from './ClassifyPrompt';
import { DashboardRow } from './DashboardRow';
import { DashboardSkeleton } from './DashboardSkeleton';
import { EmptyDashboard } from './EmptyDashboard';
import { OpeningBalancesPrompt } from './OpeningBalancesPrompt';
import { PlanningRow } from './PlanningRow';
import { TopExpensesCard } from './TopExpensesCard';
import { YearFigures, YearFiguresPeriod } from './YearFigures';
import { YearTrendCard } from './YearTrendCard';

export function DashboardScreen(): ReactElement {
  const query = useDashboard();
  return (
    <ScreenLayout
      isTab
      topBar={<TabScreenHeader />}
      hero={<CashFigure dashboard={query.data} isError={query.isError} />}
    >
      <LockedYearBanner />
      <BackupReminder />
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => <DashboardCards dashboard={dashboard} />}
      </QueryContent>
    </ScreenLayout>
  );
}

function DashboardCards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { fiscalYears, selectedYear } = useFiscalYears();
  const hasEarlierYear = fiscalYears.some(({ id }) => id < selectedYear.id);
  const { isWide } = useLayout();
  const period = <YearFiguresPeriod dashboard={dashboard} />;
  return (
    <>
      {hasActivity(dashboard) ? (
        <>
          <DashboardRow>
            <YearFigures dashboard={dashboard} />
            {!isWide && period}
            <ClassifyPrompt />
          </DashboardRow>
          {isWide && period}
          <OpeningBalancesPrompt />
          <DashboardRow>
            <CashFlowCard key={dashboard.yearRange.startDate} flows={dashboard.monthlyCashFlows} />
            <TopExpensesCard dashboard={dashboard} />
          </DashboardRow>
          <PlanningRow />
        </>
      ) : (
        <>
          <EmptyDashboard />
          <DashboardRow>
            <ClassifyPrompt />
          </DashboardRow>
          {hasEarlierYear && <PlanningRow />}
        </>
      )}
      <DashboardRow>
        <LoanProjectionCard />
        <YearTrendCard />
      </DashboardRow>
    </>
  );
}

/** Opening entries and valuations alone leave every figure and chart of the year empty. */
function hasActivity({ income, expenses, monthlyCashFlows }: Dashboard): boolean {
  return (
    income.amountCents !== 0 || expenses.amountCents !== 0 || monthlyCashFlows.some(hasCashFlow)
  );
}
