import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';
import { parseRatePct } from '../../domain/loans/loans';

export function useRateSchema(): StringSchema<string> {
  const { t } = useTranslation();
  return string()
    .defined()
    .test('rate', t('loans.editor.rateError'), (text) => parseRatePct(text) !== null);
}
