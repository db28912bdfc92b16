import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatCard } from '../../components/StatCard';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { Dashboard } from '../../domain/reports/dashboard';
import { calculateChange } from '../../domain/reports/reportRows';
import { spacing, useLayout } from '../../theme';
import { useCellStyle } from './DashboardRow';

const FIGURES = [
  { key: 'income', icon: 'arrow-down', color: 'green', isRiseFavorable: true },
  { key: 'expenses', icon: 'arrow-up', color: 'blue', isRiseFavorable: false },
  { key: 'surplus', icon: 'leaf', color: 'violet', isRiseFavorable: true },
] as const;

/** Income, expenses and surplus, each against the same period of the prior year. */
export function YearFigures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatPercent } = useFormatters();
  const { fiscalYears } = useFiscalYears();
  const { hasRail } = useLayout();
  const { priorRange } = dashboard;
  const priorYear = fiscalYears.find(({ startDate }) => startDate === priorRange?.startDate);

  function renderFigure({
    key,
    icon,
    color,
    isRiseFavorable,
  }: (typeof FIGURES)[number]): ReactElement {
    const { changeRatio } = calculateChange(dashboard[key]);
    const change =
      changeRatio === null
        ? { text: '—', isFavorable: false }
        : {
            text: formatPercent(changeRatio, { sign: 'always' }),
            isFavorable: isRiseFavorable ? changeRatio > 0 : changeRatio < 0,
          };
    return (
      <StatCard
        key={key}
        label={t(`dashboard.figures.${key}`)}
        value={formatAmount(dashboard[key].amountCents, { isRounded: true })}
        icon={icon}
        color={color}
        change={priorYear && change}
        caption={priorYear && t('dashboard.figures.versus', { year: priorYear.label })}
        onPress={() => navigation.navigate('Tabs', { screen: 'ProfitAndLoss' })}
      />
    );
  }

  return (
    <View style={[styles.cards, { gap: hasRail ? spacing.md : spacing.sm }, useCellStyle('main')]}>
      {FIGURES.map(renderFigure)}
    </View>
  );
}

/** Names the period of the figures while the year is running. */
export function YearFiguresPeriod({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isWide } = useLayout();
  const { range, priorRange, isElapsedPeriod } = dashboard;
  if (!isElapsedPeriod) return null;
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align={isWide ? 'left' : 'center'}
      style={styles.period}
    >
      {t(priorRange ? 'dashboard.figures.samePeriod' : 'dashboard.figures.period', {
        start: formatDate(range.startDate, 'dayMonthShort'),
        end: formatDate(range.endDate, 'dayMonthShort'),
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row' },
  period: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
});
