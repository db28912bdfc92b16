import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { useFormatters } from '../../contexts/FormattersContext';
import { countDaysBetween } from '../../domain/dates';
import {
  FORECAST_DAY_COUNT,
  getProjectedCents,
  type Projection,
} from '../../domain/forecast/cashForecast';
import { useToday } from '../../hooks/useToday';
import { useForecastTexts } from './useForecastTexts';

const TICK_DAY_COUNT = 30;

interface ForecastChartProps {
  projection: Projection;
  height: number;
}

export function ForecastChart({ projection, height }: ForecastChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { getProjectionName } = useForecastTexts();
  const today = useToday();
  const { points, lowestPoint } = projection;
  const lowestAmount = formatAmount(lowestPoint.balanceCents, { isRounded: true });

  return (
    <LineChart
      height={height}
      accessibilityLabel={t('forecast.chart', {
        name: getProjectionName(projection),
        lowest: lowestAmount,
        date: formatDate(lowestPoint.date, 'dayMonth'),
        last: formatAmount(getProjectedCents(projection, FORECAST_DAY_COUNT), { isRounded: true }),
      })}
      series={[
        {
          color: 'blue',
          hasArea: true,
          points: points.map(({ balanceCents }, index) => ({ x: index, cents: balanceCents })),
        },
      ]}
      xTicks={points.flatMap(({ date }, index) => {
        if (index % TICK_DAY_COUNT !== 0) return [];
        const label = index === 0 ? t('common.today') : formatDate(date, 'dayMonthShort');
        return { x: index, label };
      })}
      annotations={[
        {
          x: countDaysBetween(today, lowestPoint.date),
          cents: lowestPoint.balanceCents,
          color: 'orange',
          label: lowestAmount,
          isBelow: true,
        },
      ]}
    />
  );
}
