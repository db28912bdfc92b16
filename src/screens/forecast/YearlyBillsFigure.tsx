import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderFigure } from '../../components/HeaderFigure';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  getMonthlyCents,
  sumYearlyCents,
  type RecurringSeries,
} from '../../domain/forecast/recurringSeries';
import { Statistics } from '../shared/Statistics';

export function YearlyBillsFigure({
  seriesList,
}: {
  seriesList: readonly RecurringSeries[] | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <HeaderFigure
      label={t('forecast.recurring.yearlyBills')}
      cents={seriesList && sumYearlyCents(seriesList, 'bill')}
    >
      {seriesList && (
        <Statistics
          isOnHeader
          items={(['bill', 'income'] as const).map((group) => ({
            label: t(`forecast.recurring.monthly.${group}`),
            value: formatAmount(getMonthlyCents(sumYearlyCents(seriesList, group))),
          }))}
        />
      )}
    </HeaderFigure>
  );
}
