import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomSheet, type SheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import type { RecurringSeries } from '../../domain/forecast/recurringSeries';
import { useToggleDismissal } from '../../hooks/forecast/useCashOutlook';
import { spacing } from '../../theme';
import { ErrorBanner } from '../shared/ErrorBanner';
import { Statistics } from '../shared/Statistics';
import { PayeeIcon } from './PayeeIcon';
import { useFindAccount } from './useFindAccount';
import { useForecastTexts } from './useForecastTexts';

const SHOWN_PAYMENT_COUNT = 6;

interface SeriesSheetProps extends Omit<SheetProps, 'title'> {
  series: RecurringSeries;
}

export function SeriesSheet({ series, ...sheetProps }: SeriesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { getPayeeName } = useForecastTexts();
  const findAccount = useFindAccount();
  const toggleDismissal = useToggleDismissal();
  const { priceRise, status, dismissalId } = series;
  const formatPrice = (cents: number): string => formatAmount(cents, { sign: 'never' });
  const accountNames = [series.counterAccountId, series.accountId].flatMap(
    (id) => findAccount(id)?.name ?? [],
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={getPayeeName(series)}
      footer={
        <>
          <ErrorBanner message={toggleDismissal.errorMessage} />
          <Button
            variant="secondary"
            icon={dismissalId === null ? 'eye-off-outline' : 'refresh'}
            label={t(dismissalId === null ? 'forecast.series.dismiss' : 'forecast.series.restore')}
            isLoading={toggleDismissal.isPending}
            onPress={() => toggleDismissal.run(series, sheetProps.onClose)}
          />
        </>
      }
    >
      <View accessible style={styles.row}>
        <PayeeIcon accountId={series.counterAccountId} />
        <View style={styles.label}>
          <AppText weight="semibold">{t(`forecast.intervals.${series.interval}`)}</AppText>
          <AppText variant="footnote" color="textMuted">
            {accountNames.join(' · ')}
          </AppText>
        </View>
      </View>
      <Statistics
        items={[
          {
            label: t(`forecast.series.${series.isAmountFixed ? 'amount' : 'usualAmount'}`),
            value: formatPrice(series.amountCents),
          },
          { label: t('forecast.series.yearly'), value: formatPrice(series.yearlyCents) },
          {
            label: t(`forecast.series.${status === 'active' ? 'nextDate' : 'missedDate'}`),
            value: formatDate(series.nextDate, 'medium'),
          },
        ]}
      />
      {priceRise && status !== 'stopped' && (
        <Banner
          tone="warning"
          icon="trending-up"
          message={t('forecast.series.priceRise', {
            previous: formatPrice(priceRise.previousCents),
            current: formatPrice(series.amountCents),
            date: formatDate(priceRise.date, 'long'),
          })}
        />
      )}
      <Divider />
      <SectionHeader title={t('forecast.series.payments')} style={styles.header} />
      {series.payments
        .slice(-SHOWN_PAYMENT_COUNT)
        .reverse()
        .map(({ entryId, date, amountCents }) => (
          <View key={entryId} accessible style={styles.row}>
            <AppText style={styles.label}>{formatDate(date, 'medium')}</AppText>
            <AmountText cents={amountCents} kind="signed" />
          </View>
        ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  header: { paddingHorizontal: 0 },
});
