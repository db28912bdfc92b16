import { createContext, use } from 'react';
import type { Currency } from '../domain/currencies';
import type { Language } from '../domain/text';
import type { AmountFormatters } from '../i18n/formatAmounts';
import type { DateFormatters } from '../i18n/formatDates';

export interface Formatters extends AmountFormatters, DateFormatters {
  language: Language;
  currency: Currency;
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersContext provider');
  return formatters;
}
