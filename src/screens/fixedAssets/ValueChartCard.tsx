import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { toDayNumber, toIsoMonth } from '../../domain/dates';
import {
  getLastValueCents,
  listValuePoints,
  type FixedAsset,
} from '../../domain/fixedAssets/fixedAssets';
import { useToday } from '../../hooks/useToday';
import { ChangeBadge } from './ChangeBadge';

/** Renders nothing until the asset has a valuation later than its purchase. */
export function ValueChartCard({ asset }: { asset: FixedAsset }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const account = useAccounts().accountsById.get(asset.accountId);
  const points = listValuePoints(asset, useToday());
  const valueCents = getLastValueCents(asset);
  if (!asset.valuations.some(({ date }) => date > asset.acquiredOn)) return null;

  return (
    <Card>
      <SectionHeader
        variant="card"
        title={t('assets.history.title')}
        trailing={<ChangeBadge valueCents={valueCents} previousCents={asset.costCents} />}
      />
      <LineChart
        accessibilityLabel={t('assets.history.chart', {
          cost: formatAmount(asset.costCents),
          value: formatAmount(valueCents),
        })}
        series={[
          {
            points: points.map((point) => ({
              x: toDayNumber(point.date),
              cents: point.valueCents,
            })),
            color: account?.color ?? 'blue',
            hasArea: true,
            marker: 'circle',
            labelledPoint: 'last',
          },
        ]}
        xTicks={points.map(({ date }) => ({
          x: toDayNumber(date),
          label: formatMonth(toIsoMonth(date), 'medium'),
        }))}
      />
    </Card>
  );
}
