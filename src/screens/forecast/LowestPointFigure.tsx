import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderFigure } from '../../components/HeaderFigure';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  FORECAST_DAY_COUNT,
  getProjectedCents,
  type Projection,
} from '../../domain/forecast/cashForecast';
import { Statistics } from '../shared/Statistics';
import { useForecastTexts } from './useForecastTexts';

const HORIZON_DAY_COUNTS = [30, FORECAST_DAY_COUNT];

export function LowestPointFigure({
  projection,
}: {
  projection: Projection | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatLowestPointLabel } = useForecastTexts();
  return (
    <HeaderFigure
      label={projection ? formatLowestPointLabel(projection) : t('forecast.lowestPoint')}
      cents={projection?.lowestPoint.balanceCents}
    >
      {projection && (
        <Statistics
          isOnHeader
          items={[
            { label: t('forecast.bookBalance'), value: formatAmount(projection.bookCents) },
            ...HORIZON_DAY_COUNTS.map((count) => ({
              label: t('forecast.inDays', { days: count }),
              value: formatAmount(getProjectedCents(projection, count)),
            })),
          ]}
        />
      )}
    </HeaderFigure>
  );
}
