import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';
import { useFormatters } from '../../contexts/FormattersContext';
import { parseAmountCents } from '../../domain/money';

export interface FieldSchemas {
  /** Required text, trimmed. */
  requiredText(maximumLength: number): StringSchema<string>;
  /** An amount field's text. `toCents` converts it once the form is valid. */
  amount(options?: { isOptional?: boolean; minimumCents?: number }): StringSchema<string>;
  /** Zero for an empty field. */
  toCents(text: string): number;
}

/** Four digits without grouping, since "200,000" is refused as ambiguous. */
const EXAMPLE_CENTS = 123_450;

/** The yup rules that forms share, with translated messages. `minimumCents` defaults to 1. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const { currency, formatAmountInput } = useFormatters();

  return useMemo(() => {
    const parseCents = (text: string): number | null => parseAmountCents(text, currency.exponent);
    const example = formatAmountInput(EXAMPLE_CENTS);
    return {
      requiredText: (maximum) =>
        string()
          .trim()
          .required(t('common.validation.required'))
          .max(maximum, t('common.validation.tooLong', { maximum })),
      amount: ({ isOptional = false, minimumCents = 1 } = {}) =>
        string()
          .defined()
          .test((text, { createError }) => {
            if (isOptional && text.trim() === '') return true;
            const cents = parseCents(text);
            if (cents === null) {
              return createError({ message: t('common.validation.amount', { example }) });
            }
            if (cents >= minimumCents) return true;
            return createError({ message: t('common.validation.positiveAmount') });
          }),
      toCents: (text) => parseCents(text) ?? 0,
    };
  }, [t, currency, formatAmountInput]);
}
