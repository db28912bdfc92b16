import type { ReactElement } from 'react';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isDateInRange } from '../../domain/dates';
import { useYearSummaries } from '../../hooks/dashboard/useDashboard';
import { useToday } from '../../hooks/useToday';
import { BudgetCard } from '../budget/BudgetCard';
import { ForecastCard } from '../forecast/ForecastCard';
import { DashboardRow } from './DashboardRow';

/** Both cards are about today, so they show only on the running year or the latest with entries. */
export function PlanningRow(): ReactElement | null {
  const { selectedYear } = useFiscalYears();
  const latestYear = useYearSummaries().data?.at(-1)?.fiscalYear;
  const isRunningYear = isDateInRange(useToday(), selectedYear);
  if (!isRunningYear && selectedYear.id !== latestYear?.id) return null;
  return (
    <DashboardRow>
      <BudgetCard />
      <ForecastCard />
    </DashboardRow>
  );
}
