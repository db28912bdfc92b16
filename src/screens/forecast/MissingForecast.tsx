import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { CashForecast, ReadyForecast } from '../../domain/forecast/cashForecast';
import { useForecastTexts } from './useForecastTexts';

export function MissingForecast({
  forecast,
}: {
  forecast: Exclude<CashForecast, ReadyForecast>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMissingReason } = useForecastTexts();
  return (
    <EmptyState
      illustration="chart"
      icon="time"
      title={t(`forecast.${forecast.status}.title`)}
      message={formatMissingReason(forecast)}
      action={{
        label: t('forecast.import'),
        icon: 'download-outline',
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
