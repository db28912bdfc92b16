import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { findFirstOverdraft, type ReadyForecast } from '../../domain/forecast/cashForecast';
import { useCashOutlook } from '../../hooks/forecast/useCashOutlook';
import { spacing } from '../../theme';
import { useCellStyle } from '../dashboard/DashboardRow';
import { PlanningPrompt } from '../shared/PlanningPrompt';
import { ForecastChart } from './ForecastChart';
import { useForecastTexts } from './useForecastTexts';

const CHART_HEIGHT = 136;

/** The next 90 days of all cash on the dashboard, and the first bank account at risk. */
export function ForecastCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMissingReason } = useForecastTexts();
  const { data, isError } = useCashOutlook();
  const cellStyle = useCellStyle('side');
  const forecast = isError ? undefined : data?.forecast;
  const openForecast = (): void => navigation.navigate('Forecast');

  if (isError || (forecast && forecast.status !== 'ready')) {
    return (
      <PlanningPrompt
        icon="trending-up"
        color="teal"
        title={t('forecast.card.promptTitle')}
        message={
          forecast && forecast.status !== 'ready'
            ? formatMissingReason(forecast)
            : t('forecast.card.failed')
        }
        progress={forecast?.status === 'shortHistory' ? forecast.progress : undefined}
        onPress={openForecast}
        style={cellStyle}
      />
    );
  }
  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('forecast.title')}
        subtitle={t('forecast.card.subtitle')}
        action={{
          label: t('forecast.card.details'),
          accessibilityLabel: t('forecast.card.open'),
          onPress: openForecast,
        }}
      />
      {forecast ? (
        <ForecastSummary forecast={forecast} />
      ) : (
        <>
          <Skeleton width="50%" height={26} />
          <Skeleton height={CHART_HEIGHT} />
        </>
      )}
    </Card>
  );
}

function ForecastSummary({ forecast }: { forecast: ReadyForecast }): ReactElement {
  const { formatLowestPointLabel, formatOverdraft } = useForecastTexts();
  const { allCash } = forecast;
  const overdraft = findFirstOverdraft(forecast);
  return (
    <>
      <View accessible style={styles.figure}>
        <AmountText cents={allCash.lowestPoint.balanceCents} variant="title2" isRounded />
        <AppText variant="footnote" color="textMuted">
          {formatLowestPointLabel(allCash)}
        </AppText>
      </View>
      <ForecastChart projection={allCash} height={CHART_HEIGHT} />
      {overdraft && <Banner tone="warning" icon="warning" message={formatOverdraft(overdraft)} />}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
