import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeaderFigure } from '../../components/HeaderFigure';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import {
  getSpentRatio,
  type BudgetPeriod,
  type BudgetReport,
} from '../../domain/budget/budgetReport';
import { shiftMonth, toIsoMonth, type IsoMonth } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { capitalize } from '../../i18n/formatDates';
import { spacing } from '../../theme';
import { Statistics } from '../shared/Statistics';
import { useBudgetTexts } from './useBudgetTexts';

const PERIODS = ['month', 'yearToDate'] as const;
const MAX_FUTURE_MONTH_COUNT = 12;

interface BudgetHeroProps {
  report: BudgetReport | undefined;
  isError: boolean;
  month: IsoMonth;
  onMonthChange: (month: IsoMonth) => void;
  period: BudgetPeriod;
  onPeriodChange: (period: BudgetPeriod) => void;
}

export function BudgetHero(props: BudgetHeroProps): ReactElement {
  const { report, isError, month, onMonthChange, period, onPeriodChange } = props;
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { formatMonths } = useBudgetTexts();
  const today = useToday();
  const firstMonth = toIsoMonth(useFiscalYears().fiscalYears[0]?.startDate ?? today);
  const lastMonth = shiftMonth(toIsoMonth(today), MAX_FUTURE_MONTH_COUNT);

  return (
    <>
      <SegmentedControl
        variant="header"
        accessibilityLabel={t('budget.period')}
        options={PERIODS.map((value) => ({ value, label: t(`budget.periods.${value}`) }))}
        value={period}
        onChange={onPeriodChange}
      />
      <View style={styles.monthRow}>
        <AppText variant="headline" color="onHeader" aria-live="polite" style={styles.month}>
          {capitalize(report ? formatMonths(report.range) : formatMonth(month, 'long'))}
        </AppText>
        <IconButton
          variant="header"
          icon="chevron-back"
          accessibilityLabel={t('budget.previousMonth')}
          isDisabled={month <= firstMonth}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          variant="header"
          icon="chevron-forward"
          accessibilityLabel={t('budget.nextMonth')}
          isDisabled={month >= lastMonth}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      {report?.lines.length === 0 ? (
        <HeaderFigure label={t('budget.spent')} cents={report.unbudgetedCents} />
      ) : (
        <HeaderFigure
          label={t(report && report.remainingCents < 0 ? 'budget.overBudget' : 'budget.remaining')}
          cents={report?.remainingCents}
          isError={isError}
          sign="never"
        >
          {report && <BudgetTotals report={report} />}
        </HeaderFigure>
      )}
    </>
  );
}

function BudgetTotals({ report }: { report: BudgetReport }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatUsage } = useBudgetTexts();
  return (
    <View style={styles.totals}>
      <ProgressBar
        isOnHeader
        progress={getSpentRatio(report)}
        accessibilityLabel={formatUsage(report)}
      />
      <Statistics
        isOnHeader
        items={[
          { label: t('budget.budgeted'), value: formatAmount(report.budgetCents) },
          { label: t('budget.spent'), value: formatAmount(report.spentCents) },
          { label: t('budget.overspent'), value: formatAmount(report.overspentCents) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  monthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    marginBottom: -spacing.xs,
  },
  month: { flex: 1 },
  totals: { gap: spacing.xs, paddingTop: spacing.sm },
});
