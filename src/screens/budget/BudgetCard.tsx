import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Divider } from '../../components/Divider';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import {
  getSpentRatio,
  listLinesByUsage,
  type BudgetLine,
  type BudgetReport,
} from '../../domain/budget/budgetReport';
import { toIsoMonth } from '../../domain/dates';
import { useBudgetReport } from '../../hooks/budget/useBudgets';
import { useToday } from '../../hooks/useToday';
import { capitalize } from '../../i18n/formatDates';
import { spacing } from '../../theme';
import { useCellStyle } from '../dashboard/DashboardRow';
import { PlanningPrompt } from '../shared/PlanningPrompt';
import { useBudgetTexts } from './useBudgetTexts';

const SHOWN_LINE_COUNT = 3;
const ROUNDED = { isRounded: true };

/** This month's budget on the dashboard, with the categories that have used most of theirs. */
export function BudgetCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const month = toIsoMonth(useToday());
  const { data: report, isError } = useBudgetReport(month, 'month');
  const cellStyle = useCellStyle('main');
  const openBudget = (): void => navigation.navigate('Budget');

  if (isError || report?.lines.length === 0) {
    return (
      <PlanningPrompt
        icon="speedometer"
        color="violet"
        title={t('budget.card.promptTitle')}
        message={t(isError ? 'budget.card.failed' : 'budget.card.promptMessage')}
        onPress={openBudget}
        style={cellStyle}
      />
    );
  }
  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('budget.title')}
        subtitle={capitalize(formatMonth(month, 'long'))}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('budget.card.open'),
          onPress: openBudget,
        }}
      />
      {report ? (
        <BudgetSummary report={report} />
      ) : (
        <>
          <Skeleton width="50%" height={26} />
          <Skeleton height={136} />
        </>
      )}
    </Card>
  );
}

function BudgetSummary({ report }: { report: BudgetReport }): ReactElement {
  const { formatRemainder, formatUsage } = useBudgetTexts();
  const isOverspent = report.remainingCents < 0;
  const mostUsedLines = listLinesByUsage(report.lines).slice(0, SHOWN_LINE_COUNT);
  return (
    <>
      <View accessible style={styles.figures}>
        <AppText variant="title2" color={isOverspent ? 'error' : 'text'} isTabular>
          {formatRemainder(report, ROUNDED)}
        </AppText>
        <AppText variant="footnote" color="textMuted" isTabular>
          {formatUsage(report, ROUNDED)}
        </AppText>
      </View>
      <ProgressBar
        progress={getSpentRatio(report)}
        color={isOverspent ? 'error' : 'blue'}
        accessibilityLabel={formatUsage(report, ROUNDED)}
      />
      <Divider />
      {mostUsedLines.map((line) => (
        <LineSummary key={line.accountId} line={line} />
      ))}
    </>
  );
}

function LineSummary({ line }: { line: BudgetLine }): ReactElement | null {
  const { formatRemainder } = useBudgetTexts();
  const account = useAccounts().accountsById.get(line.accountId);
  if (!account) return null;
  return (
    <View accessible style={styles.line}>
      <CategoryIcon icon={account.icon} color={account.color} size={30} />
      <AppText variant="footnote" weight="medium" style={styles.name}>
        {account.name}
      </AppText>
      <AppText
        variant="footnote"
        weight="semibold"
        color={line.remainingCents < 0 ? 'error' : 'text'}
        isTabular
        style={styles.remainder}
      >
        {formatRemainder(line, ROUNDED)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { flexGrow: 1, flexBasis: '35%' },
  remainder: { marginLeft: 'auto' },
});
