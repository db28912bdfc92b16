import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import type { RecurringSeries } from '../../domain/forecast/recurringSeries';
import { sizes, spacing, useLayout } from '../../theme';
import { PayeeIcon } from './PayeeIcon';
import { useForecastTexts } from './useForecastTexts';

interface SeriesRowProps {
  series: RecurringSeries;
  onPress: () => void;
}

export function SeriesRow({ series, onPress }: SeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { formatAmount, formatDate } = useFormatters();
  const { getPayeeName } = useForecastTexts();
  const account = useAccounts().accountsById.get(series.accountId);
  const { status, interval, kind } = series;
  const schedule = [
    t(`forecast.intervals.${interval}`),
    status !== 'stopped' &&
      formatDate(series.nextDate, interval === 'yearly' ? 'medium' : 'dayMonthShort'),
    kind === 'transfer' && account?.name,
  ];

  return (
    <AppPressable
      role="button"
      feedback="highlight"
      accessibilityLabel={undefined}
      onPress={onPress}
      style={styles.row}
    >
      {!isNarrow && <PayeeIcon accountId={series.counterAccountId} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText weight="semibold" style={styles.name}>
            {getPayeeName(series)}
          </AppText>
          <AmountText cents={series.amountCents} kind="signed" style={styles.amount} />
        </View>
        <View style={styles.line}>
          <AppText variant="footnote" color="textMuted">
            {schedule.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="caption" color="textMuted" isTabular style={styles.amount}>
            {t('forecast.recurring.perYear', {
              amount: formatAmount(series.yearlyCents, { sign: 'never', isRounded: true }),
            })}
          </AppText>
        </View>
        <SeriesBadge series={series} />
      </View>
    </AppPressable>
  );
}

function SeriesBadge({ series }: { series: RecurringSeries }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { status, priceRise, lastPayment } = series;

  if (status === 'stopped') {
    const label = t('forecast.recurring.stopped', { date: formatDate(lastPayment.date, 'medium') });
    return <Badge icon="pause" label={label} style={styles.badge} />;
  }
  if (status === 'late') {
    const label = t('forecast.upcoming.late');
    return <Badge tone="warning" icon="time" label={label} style={styles.badge} />;
  }
  if (!priceRise) return null;
  const label = t('forecast.recurring.priceRise', {
    amount: formatAmount(priceRise.previousCents, { sign: 'never' }),
  });
  return <Badge tone="warning" icon="trending-up" label={label} style={styles.badge} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  // An amount that would squeeze the name goes under it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '55%' },
  amount: { marginLeft: 'auto' },
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
});
