import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { DEFAULT_CURRENCY_CODE, getCurrency, type Currency } from '../domain/currencies';
import { getDateOrder } from '../domain/dates';
import type { ThemePreference } from '../domain/profiles';
import { getLocaleLanguage, type Language } from '../domain/text';
import { createI18n } from '../i18n/createI18n';
import { createAmountFormatters } from '../i18n/formatAmounts';
import { createDateFormatters } from '../i18n/formatDates';
import type { DeviceLocale } from '../platform/PlatformServices';
import { FormattersContext } from './FormattersContext';
import { ThemeProvider } from './ThemeContext';

interface PresentationProviderProps {
  locale: DeviceLocale;
  language?: Language;
  theme?: ThemePreference;
  currency?: Currency;
  areAmountsHidden?: boolean;
  children: ReactNode;
}

/** Provides the theme, the translations and the formatters. Each default follows the device. */
export function PresentationProvider({
  locale,
  language = getLocaleLanguage(locale.languageTag),
  theme = 'system',
  currency = getCurrency(DEFAULT_CURRENCY_CODE),
  areAmountsHidden = false,
  children,
}: PresentationProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [i18n] = useState(() => createI18n(language));
  const formatters = useMemo(
    () => ({
      language,
      currency,
      ...createAmountFormatters(language, currency, areAmountsHidden),
      ...createDateFormatters(language, getDateOrder(locale.regionCode)),
    }),
    [language, currency, areAmountsHidden, locale],
  );

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider colorScheme={theme === 'system' ? systemColorScheme : theme}>
          {children}
        </ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}
