import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { CashForecast, Projection, ReadyForecast } from '../../domain/forecast/cashForecast';
import type { RecurringSeries } from '../../domain/forecast/recurringSeries';
import { useToday } from '../../hooks/useToday';
import { useFindAccount } from './useFindAccount';

interface ForecastTexts {
  getProjectionName(projection: Projection): string;
  /** The payee, or else the category. */
  getPayeeName(item: Pick<RecurringSeries, 'name' | 'counterAccountId'>): string;
  formatLowestPointLabel(projection: Projection): string;
  formatOverdraft(projection: Projection): string;
  formatMissingReason(forecast: Exclude<CashForecast, ReadyForecast>): string;
}

export function useForecastTexts(): ForecastTexts {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const findAccount = useFindAccount();
  const today = useToday();
  const getProjectionName = ({ accountId }: Projection): string =>
    findAccount(accountId)?.name ?? t('forecast.allCash');

  return {
    getProjectionName,
    getPayeeName: ({ name, counterAccountId }) =>
      name ?? findAccount(counterAccountId)?.name ?? t('forecast.unnamedPayee'),
    formatLowestPointLabel: ({ lowestPoint: { date } }) =>
      date === today
        ? t('forecast.lowestPointToday')
        : t('forecast.lowestPointOn', { date: formatDate(date, 'dayMonth') }),
    formatOverdraft(projection) {
      const date = projection.firstNegativeDate ?? today;
      return t(date === today ? 'forecast.overdrawn' : 'forecast.overdraft', {
        name: getProjectionName(projection),
        date: formatDate(date, 'dayMonth'),
      });
    },
    formatMissingReason: (forecast) =>
      forecast.status === 'outdated'
        ? t('forecast.outdated.message', { date: formatDate(forecast.lastDate, 'long') })
        : t('forecast.shortHistory.message'),
  };
}
