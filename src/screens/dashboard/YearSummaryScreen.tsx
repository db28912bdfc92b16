import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { HeaderFigure } from '../../components/HeaderFigure';
import { Icon } from '../../components/Icon';
import { CardSkeleton } from '../../components/Skeleton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isYearRunning } from '../../domain/reports/reportPeriod';
import type { YearSummary } from '../../domain/reports/yearSummaries';
import { useYearSummaries } from '../../hooks/dashboard/useDashboard';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { QueryContent } from '../shared/QueryContent';
import { YearTrendChart } from './YearTrendChart';

export function YearSummaryScreen({ navigation }: StackScreenProps<'YearSummary'>): ReactElement {
  const { t } = useTranslation();
  const query = useYearSummaries();
  const netWorthCents = query.data && (query.data.at(-1)?.netWorthCents ?? 0);

  return (
    <StackScreenLayout
      title={t('dashboard.years.title')}
      onBack={navigation.goBack}
      hero={
        <HeaderFigure
          label={t('dashboard.years.netWorth')}
          cents={netWorthCents}
          isError={query.isError}
        />
      }
    >
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState illustration="chart" title={t('dashboard.empty.title')} />
          ) : (
            <>
              <Card>
                <YearTrendChart summaries={summaries} />
              </Card>
              {[...summaries].reverse().map((summary) => (
                <YearCard key={summary.fiscalYear.id} summary={summary} />
              ))}
            </>
          )
        }
      </QueryContent>
    </StackScreenLayout>
  );
}

/** Opens the year's P&L. */
function YearCard({ summary }: { summary: YearSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatters();
  const { selectYear } = useFiscalYears();
  const { fiscalYear, savingsRate } = summary;
  const isRunning = isYearRunning(fiscalYear, useToday());

  function openProfitAndLoss(): void {
    selectYear(fiscalYear.id);
    navigation.navigate('Tabs', { screen: 'ProfitAndLoss' }, { pop: true });
  }

  return (
    <Card onPress={openProfitAndLoss} style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="headline">{fiscalYear.label}</AppText>
        {isRunning && <Badge tone="info" label={t('dashboard.years.running')} />}
        {fiscalYear.isLocked && <Badge icon="lock-closed" label={t('navigation.locked')} />}
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={17} color="outline" />
        </View>
      </View>
      <FigureRow label={t('dashboard.figures.income')}>
        <AmountText cents={summary.incomeCents} weight="regular" />
      </FigureRow>
      <FigureRow label={t('dashboard.figures.expenses')}>
        <AmountText cents={summary.expenseCents} weight="regular" />
      </FigureRow>
      <FigureRow label={t('dashboard.figures.surplus')}>
        <AmountText cents={summary.surplusCents} kind="signed" />
      </FigureRow>
      <FigureRow label={t('dashboard.years.savingsRate')}>
        <AppText isTabular>{savingsRate === null ? '—' : formatPercent(savingsRate)}</AppText>
      </FigureRow>
      <Divider />
      <FigureRow label={t('dashboard.years.netWorth')}>
        <AmountText cents={summary.netWorthCents} />
      </FigureRow>
    </Card>
  );
}

function FigureRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.figureRow}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chevron: { marginLeft: 'auto' },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
