import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { findBudgetCents, type BudgetPeriod } from '../../domain/budget/budgetReport';
import { toIsoMonth } from '../../domain/dates';
import { isDateLocked } from '../../domain/fiscalYears';
import { useBudgetPlan, useBudgetReport } from '../../hooks/budget/useBudgets';
import { useResumableState } from '../../hooks/session/useResume';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryContent } from '../shared/QueryContent';
import { useResumableSheet, useSheet } from '../shared/useSheet';
import { BudgetActionSheet, type BudgetSubject } from './BudgetActionSheet';
import { BudgetEditorSheet } from './BudgetEditorSheet';
import { BudgetHero } from './BudgetHero';
import { BudgetLineCard } from './BudgetLineCard';
import { BudgetProposalSheet } from './BudgetProposalSheet';
import { UnbudgetedList } from './UnbudgetedList';
import { UnclassifiedSpendingNotice } from './UnclassifiedSpendingNotice';

export function BudgetScreen({ navigation, route }: StackScreenProps<'Budget'>): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useResumableState(`${route.key}/month`, toIsoMonth(useToday()));
  const [period, setPeriod] = useState<BudgetPeriod>('month');
  const reportQuery = useBudgetReport(month, period);
  const planQuery = useBudgetPlan(month);
  const isLocked = isDateLocked(`${month}-01`, useFiscalYears().lockedThroughDate);
  const actionSheet = useSheet<BudgetSubject>();
  const editorSheet = useResumableSheet<number | null>('budgetEditor');
  const proposalSheet = useSheet();

  const plan = planQuery.data;
  const canPropose = !isLocked && plan !== undefined && plan.proposals.length > 0;
  const addAction = {
    label: t('budget.add'),
    icon: 'add',
    isDisabled: isLocked,
    onPress: () => editorSheet.open(null),
  } as const;
  const proposeAction = {
    label: t('budget.proposals.open'),
    icon: 'sparkles',
    onPress: () => proposalSheet.open(),
  } as const;

  return (
    <StackScreenLayout
      title={t('budget.title')}
      onBack={navigation.goBack}
      action={<IconButton variant="header" accessibilityLabel={addAction.label} {...addAction} />}
      hero={
        <BudgetHero
          report={reportQuery.data}
          isError={reportQuery.isError}
          month={month}
          onMonthChange={setMonth}
          period={period}
          onPeriodChange={setPeriod}
        />
      }
    >
      {isLocked && <Banner tone="info" icon="lock-closed" message={t('budget.locked')} />}
      <QueryContent query={planQuery.isError ? { ...planQuery, data: undefined } : reportQuery}>
        {(report) => (
          <>
            <UnclassifiedSpendingNotice range={report.range} />
            {report.lines.length === 0 && (
              <EmptyState
                illustration="chart"
                icon="speedometer"
                title={t('budget.empty.title')}
                message={t(canPropose ? 'budget.empty.withHistory' : 'budget.empty.withoutHistory')}
                action={canPropose ? proposeAction : addAction}
                secondaryAction={canPropose ? addAction : undefined}
              />
            )}
            {report.lines.map((line) => (
              <BudgetLineCard
                key={line.accountId}
                line={line}
                reportRange={report.range}
                onSelect={({ accountId, range }) => actionSheet.open({ accountId, range })}
              />
            ))}
            <UnbudgetedList
              report={report}
              onSelect={(line) => actionSheet.open({ ...line, excludesDescendants: true })}
            />
            {report.lines.length > 0 && canPropose && (
              <ListGroup>
                <ListRow
                  title={proposeAction.label}
                  subtitle={t('budget.proposals.source', { count: plan.averages.monthCount })}
                  leading={<CategoryIcon icon="sparkles" color="violet" />}
                  onPress={proposeAction.onPress}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryContent>

      {plan && actionSheet.subject && (
        <BudgetActionSheet
          isVisible={actionSheet.isVisible}
          onClose={actionSheet.close}
          subject={actionSheet.subject}
          month={month}
          budgetCents={findBudgetCents(plan.changes, actionSheet.subject.accountId, month)}
          isLocked={isLocked}
          onEdit={editorSheet.open}
        />
      )}
      {plan && editorSheet.subject !== undefined && (
        <BudgetEditorSheet
          key={`editor-${editorSheet.key}`}
          isVisible={editorSheet.isVisible}
          onClose={editorSheet.close}
          accountId={editorSheet.subject}
          month={month}
          plan={plan}
          onSaved={(startMonth) => setMonth(startMonth > month ? startMonth : month)}
        />
      )}
      {plan && proposalSheet.key > 0 && (
        <BudgetProposalSheet
          key={`proposals-${proposalSheet.key}`}
          isVisible={proposalSheet.isVisible}
          onClose={proposalSheet.close}
          month={month}
          plan={plan}
        />
      )}
    </StackScreenLayout>
  );
}
