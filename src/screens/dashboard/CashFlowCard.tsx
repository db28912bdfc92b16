import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { LegendMarker } from '../../components/charts/ChartLegend';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { getMonthRange } from '../../domain/dates';
import type { JournalDrillDown } from '../../domain/journal/journalDrillDown';
import { negateCents } from '../../domain/money';
import { getNetFlowCents, hasCashFlow, type MonthlyCashFlow } from '../../domain/reports/dashboard';
import { capitalize } from '../../i18n/formatDates';
import { useOpenJournal } from '../../navigation/useOpenJournal';
import { sizes, spacing, useLayout } from '../../theme';
import { useCellStyle } from './DashboardRow';

const BAR_COLORS = ['green', 'blue'] as const;
/** Makes the card as tall as the list of top expenses beside it. */
const WIDE_CHART_HEIGHT = 210;

export function CashFlowCard({ flows }: { flows: MonthlyCashFlow[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const openJournal = useOpenJournal();
  const { isWide } = useLayout();
  const cellStyle = useCellStyle('main');
  const [chosenIndex, setChosenIndex] = useState<number>();
  const selectedIndex = chosenIndex ?? flows.findLastIndex(hasCashFlow);
  const selectedFlow = flows[selectedIndex];
  if (!selectedFlow) return null;

  const openEntries = (cashFlow: JournalDrillDown['cashFlow']) => (): void =>
    openJournal({ range: getMonthRange(selectedFlow.month), cashFlow });

  return (
    <Card style={cellStyle}>
      <View style={styles.header}>
        <SectionHeader variant="card" title={t('dashboard.cashFlow.title')} style={styles.title} />
        <View style={styles.monthSelector}>
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('dashboard.cashFlow.previous')}
            isDisabled={selectedIndex === 0}
            onPress={() => setChosenIndex(selectedIndex - 1)}
          />
          <AppText variant="footnote" weight="semibold" color="primaryText" aria-live="polite">
            {formatMonth(selectedFlow.month, 'medium')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel={t('dashboard.cashFlow.next')}
            isDisabled={selectedIndex === flows.length - 1}
            onPress={() => setChosenIndex(selectedIndex + 1)}
          />
        </View>
      </View>
      <View style={styles.figures}>
        <FlowFigure
          label={t('dashboard.cashFlow.inflow')}
          cents={selectedFlow.inflowCents}
          color="green"
          onPress={openEntries('inflow')}
        />
        <FlowFigure
          label={t('dashboard.cashFlow.outflow')}
          cents={negateCents(selectedFlow.outflowCents)}
          color="blue"
          onPress={openEntries('outflow')}
        />
        <FlowFigure
          label={t('dashboard.cashFlow.net')}
          cents={getNetFlowCents(selectedFlow)}
          onPress={openEntries('both')}
        />
      </View>
      <BarChart
        height={isWide ? WIDE_CHART_HEIGHT : undefined}
        colors={BAR_COLORS}
        accessibilityLabel={t('dashboard.cashFlow.chart')}
        selectedIndex={selectedIndex}
        onSelect={setChosenIndex}
        groups={flows.map(({ month, inflowCents, outflowCents }) => ({
          label: capitalize(formatMonth(month, 'shortName')),
          values: [inflowCents, outflowCents],
          accessibilityLabel: t('dashboard.cashFlow.month', {
            month: formatMonth(month, 'long'),
            inflow: formatAmount(inflowCents),
            outflow: formatAmount(outflowCents),
          }),
        }))}
      />
    </Card>
  );
}

interface FlowFigureProps {
  label: string;
  cents: number;
  color?: (typeof BAR_COLORS)[number];
  onPress: () => void;
}

function FlowFigure({ label, cents, color, onPress }: FlowFigureProps): ReactElement {
  const { formatAmount } = useFormatters();
  const { isNarrow } = useLayout();
  return (
    <AppPressable
      role="button"
      accessibilityLabel={`${label}, ${formatAmount(cents, { sign: 'always' })}`}
      onPress={onPress}
      style={styles.figure}
    >
      <View style={styles.legend}>
        {color && <LegendMarker color={color} />}
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
      <AmountText cents={cents} kind="signed" variant={isNarrow ? 'footnote' : 'body'} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.lg },
  title: { flexGrow: 1, flexBasis: 110 },
  monthSelector: { flexDirection: 'row', alignItems: 'center', margin: -spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  figure: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
