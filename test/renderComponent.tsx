import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FormattersContext } from '../src/contexts/FormattersContext';
import { ThemeProvider } from '../src/contexts/ThemeContext';
import { createI18n } from '../src/i18n/createI18n';
import { createAmountFormatters } from '../src/i18n/formatAmounts';
import { createDateFormatters } from '../src/i18n/formatDates';

const i18n = createI18n('en');
const currency = { code: 'EUR', exponent: 2, symbol: '€' };
const formatters = {
  language: 'en' as const,
  currency,
  ...createAmountFormatters('en', currency, false),
  ...createDateFormatters('en', 'dayFirst'),
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider colorScheme="light">{children}</ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}

/** Renders a presentational component in English, with euros and the light theme. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
