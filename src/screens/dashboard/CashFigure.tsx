import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Sparkline } from '../../components/charts/Sparkline';
import { HeaderFigure } from '../../components/HeaderFigure';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { Dashboard } from '../../domain/reports/dashboard';
import { useToday } from '../../hooks/useToday';
import { useLayout } from '../../theme';

interface CashFigureProps {
  dashboard: Dashboard | undefined;
  isError: boolean;
}

export function CashFigure({ dashboard, isError }: CashFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { hasRail, isNarrow } = useLayout();
  const { endDate } = useFiscalYears().selectedYear;
  const isPastYear = endDate < useToday();
  const balances = dashboard?.cash.monthEndBalances.map(({ balanceCents }) => balanceCents) ?? [];

  return (
    <HeaderFigure
      variant="display"
      label={
        isPastYear
          ? t('dashboard.cash.labelAt', { date: formatDate(endDate, 'medium') })
          : t('dashboard.cash.label')
      }
      cents={dashboard?.cash.balanceCents}
      isError={isError}
      accessory={
        balances.length > 1 &&
        !isNarrow && (
          <Sparkline
            values={balances}
            width={hasRail ? 200 : undefined}
            accessibilityLabel={t('dashboard.cash.sparkline')}
          />
        )
      }
    >
      <View style={styles.change}>
        {dashboard && <CashChange dashboard={dashboard} />}
        {!dashboard && !isError && <Skeleton isOnHeader width={160} />}
      </View>
    </HeaderFigure>
  );
}

function CashChange({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { label: year } = useFiscalYears().selectedYear;
  const { changeCents } = dashboard.cash;
  const color = changeCents > 0 ? 'onHeaderPositive' : 'onHeader';

  if (!dashboard.hasYearEntries) {
    return (
      <AppText variant="footnote" color="onHeaderMuted">
        {t('dashboard.cash.noEntries', { year })}
      </AppText>
    );
  }
  return (
    <>
      {changeCents !== 0 && (
        <Icon name={changeCents > 0 ? 'trending-up' : 'trending-down'} size={16} color={color} />
      )}
      <AppText variant="footnote" color="onHeaderMuted" style={styles.text}>
        <AppText variant="footnote" weight="semibold" color={color} isTabular>
          {formatAmount(changeCents, { sign: 'always' })}
        </AppText>{' '}
        {t('dashboard.cash.since', { date: formatDate(dashboard.yearRange.startDate, 'dayMonth') })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  change: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
