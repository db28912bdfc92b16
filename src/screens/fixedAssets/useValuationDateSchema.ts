import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';
import { useFormatters } from '../../contexts/FormattersContext';
import type { IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';

/** The date of a valuation or a sale: from `earliestDate` to today. */
export function useValuationDateSchema(earliestDate: IsoDate): StringSchema<string> {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const message = t('errors.valuationDateInvalid', {
    earliestDate: formatDate(earliestDate, 'long'),
  });
  return string()
    .required()
    .test('date', message, (date) => date >= earliestDate && date <= today);
}
