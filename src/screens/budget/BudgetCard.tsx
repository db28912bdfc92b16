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
import { useAccounts } from '../../contexts/LedgerContext';
import { getSpentRatio, listLinesByUsage, type BudgetLine } from '../../domain/budget/budgetReport';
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
export function BudgetCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonths, formatRemainder, formatUsage } = useBudgetTexts();
  const { data: report, isError } = useBudgetReport(toIsoMonth(useToday()), 'month');
  const cellStyle = useCellStyle('main');
  const openBudget = (): void => navigation.navigate('Budget');
  if (!report && !isError) return null;

  if (!report || report.lines.length === 0) {
    return (
      <PlanningPrompt
        icon="speedometer"
        color="violet"
        title={t('budget.card.promptTitle')}
        message={t(report ? 'budget.card.promptMessage' : 'budget.card.failed')}
        onPress={openBudget}
        style={cellStyle}
      />
    );
  }

  const isOverspent = report.remainingCents < 0;
  const mostUsedLines = listLinesByUsage(report.lines).slice(0, SHOWN_LINE_COUNT);
  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('budget.title')}
        subtitle={capitalize(formatMonths(report.range))}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('budget.card.open'),
          onPress: openBudget,
        }}
      />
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
    </Card>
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
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
