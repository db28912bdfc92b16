import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { LineChart } from '../../components/charts/LineChart';
import { useFormatters } from '../../contexts/FormattersContext';
import type { YearSummary } from '../../domain/reports/yearSummaries';

const SERIES = [
  { key: 'netWorth', color: 'blue', marker: 'circle' },
  { key: 'surplus', color: 'violet', marker: 'square' },
] as const;

export function YearTrendChart({ summaries }: { summaries: YearSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const descriptions = summaries.map(({ fiscalYear, netWorthCents, surplusCents }) =>
    t('dashboard.years.point', {
      year: fiscalYear.label,
      netWorth: formatAmount(netWorthCents, { isRounded: true }),
      surplus: formatAmount(surplusCents, { isRounded: true }),
    }),
  );

  return (
    <>
      <ChartLegend
        items={SERIES.map((item) => ({ ...item, label: t(`dashboard.years.${item.key}`) }))}
      />
      <LineChart
        accessibilityLabel={descriptions.join(' ')}
        xTicks={summaries.map(({ fiscalYear }) => ({ x: fiscalYear.id, label: fiscalYear.label }))}
        series={SERIES.map(({ key, color, marker }) => ({
          color,
          marker,
          labelledPoint: 'last',
          points: summaries.map((item) => ({ x: item.fiscalYear.id, cents: item[`${key}Cents`] })),
        }))}
      />
    </>
  );
}
