import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import { CURRENCIES } from '../../domain/currencies';
import { shiftMonth } from '../../domain/dates';
import { capitalize } from '../../i18n/formatDates';
import { spacing, useLayout } from '../../theme';
import { OptionField } from '../shared/OptionField';

interface LedgerOptions {
  currencyCode: string;
  fiscalYearStartMonth: number;
}

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD'];

const CURRENCY_OPTIONS = [
  ...COMMON_CURRENCY_CODES.flatMap((code) => CURRENCIES.filter((item) => item.code === code)),
  ...CURRENCIES.filter(({ code }) => !COMMON_CURRENCY_CODES.includes(code)),
].map(({ code, symbol }) => ({
  value: code,
  label: symbol === code ? code : `${code} (${symbol})`,
}));

/** The currency and the start of the fiscal year. Render it inside the form's `FormProvider`. */
export function LedgerOptionFields(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { isNarrow } = useLayout();
  const { field: currency } = useController<LedgerOptions, 'currencyCode'>({
    name: 'currencyCode',
  });
  const { field: startMonth } = useController<LedgerOptions, 'fiscalYearStartMonth'>({
    name: 'fiscalYearStartMonth',
  });
  const monthOptions = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: capitalize(formatMonth(shiftMonth('2000-01', index), 'name')),
  }));
  const fieldStyle = !isNarrow && styles.field;

  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      <OptionField
        isSearchable
        label={t('profiles.currency')}
        options={CURRENCY_OPTIONS}
        value={currency.value}
        onChange={currency.onChange}
        style={fieldStyle}
      />
      <OptionField
        label={t('profiles.yearStart')}
        options={monthOptions}
        value={startMonth.value}
        onChange={startMonth.onChange}
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
