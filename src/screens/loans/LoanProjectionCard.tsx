import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart, type LinePoint } from '../../components/charts/LineChart';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { splitDate, toDayNumber, toIsoMonth } from '../../domain/dates';
import { buildLoanProjection, type DebtPoint } from '../../domain/loans/loanProjection';
import { useLoanStatuses } from '../../hooks/loans/useLoanQueries';
import { useToday } from '../../hooks/useToday';
import { useCellStyle } from '../dashboard/DashboardRow';

const MAX_ANNOTATION_COUNT = 2;

/** The debt from today to the last instalment. Renders nothing without a running loan. */
export function LoanProjectionCard({
  chartHeight = 136,
}: {
  chartHeight?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const today = useToday();
  const { data: statuses } = useLoanStatuses();
  const projection = useMemo(() => buildLoanProjection(statuses ?? [], today), [statuses, today]);
  const cellStyle = useCellStyle('main');
  if (!projection) return null;

  const { remainingCents, debtFreeDate, points, loanEnds, tickDates } = projection;
  const month = formatMonth(toIsoMonth(debtFreeDate), 'long');
  return (
    <Card style={cellStyle}>
      <SectionHeader
        variant="card"
        title={t('loans.projection.title')}
        subtitle={t('loans.projection.debtFree', { month })}
        trailing={
          <View accessible>
            <AmountText cents={remainingCents} variant="headline" align="right" isRounded />
            <AppText variant="caption" color="textMuted" align="right">
              {t('loans.projection.leftToRepay')}
            </AppText>
          </View>
        }
      />
      <LineChart
        height={chartHeight}
        accessibilityLabel={t('loans.projection.chart', {
          amount: formatAmount(remainingCents, { isRounded: true }),
          month,
        })}
        series={[{ points: points.map(toLinePoint), color: 'blue', hasArea: true }]}
        xTicks={[
          { x: toDayNumber(today), label: t('common.today') },
          ...tickDates.map((date) => ({
            x: toDayNumber(date),
            label: String(splitDate(date).year),
          })),
          { x: toDayNumber(debtFreeDate), label: formatMonth(toIsoMonth(debtFreeDate), 'medium') },
        ]}
        annotations={loanEnds.slice(0, MAX_ANNOTATION_COUNT).map((loanEnd) => ({
          ...toLinePoint(loanEnd),
          label: t('loans.projection.loanEnds', {
            name: loanEnd.loanName,
            month: formatMonth(toIsoMonth(loanEnd.date), 'medium'),
          }),
        }))}
      />
    </Card>
  );
}

function toLinePoint({ date, remainingCents }: DebtPoint): LinePoint {
  return { x: toDayNumber(date), cents: remainingCents };
}
