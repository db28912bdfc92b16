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
  const { formatAmount, formatDate, formatPercent } = useFormatters();
  const { fiscalYears } = useFiscalYears();
  const { hasRail } = useLayout();
  const { range, priorRange, isElapsedPeriod } = dashboard;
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
    <View style={[styles.figures, useCellStyle('main')]}>
      <View style={[styles.cards, { gap: hasRail ? spacing.md : spacing.sm }]}>
        {FIGURES.map(renderFigure)}
      </View>
      {isElapsedPeriod && (
        <AppText variant="caption" color="textMuted" align="center">
          {t(priorYear ? 'dashboard.figures.samePeriod' : 'dashboard.figures.period', {
            start: formatDate(range.startDate, 'dayMonthShort'),
            end: formatDate(range.endDate, 'dayMonthShort'),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  cards: { flexGrow: 1, flexDirection: 'row' },
});
