import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { BudgetFigures } from '../../domain/budget/budgetReport';
import { splitDate, toIsoMonth, type DateRange } from '../../domain/dates';
import type { AmountOptions } from '../../i18n/formatAmounts';

interface BudgetTexts {
  /** "€120.00 of €400.00". */
  formatUsage(figures: BudgetFigures, options?: AmountOptions): string;
  /** "€280.00 left" or "€15.00 over". */
  formatRemainder(figures: BudgetFigures, options?: AmountOptions): string;
  /** "June 2026" or "Sep 2025 – Jun 2026". */
  formatMonths(range: DateRange): string;
}

export function useBudgetTexts(): BudgetTexts {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  return {
    formatUsage: ({ spentCents, budgetCents }, options) =>
      t('budget.usage', {
        spent: formatAmount(spentCents, options),
        budget: formatAmount(budgetCents, options),
      }),
    formatRemainder: ({ remainingCents }, options) =>
      t(remainingCents < 0 ? 'budget.amountOver' : 'budget.amountLeft', {
        amount: formatAmount(remainingCents, { ...options, sign: 'never' }),
      }),
    formatMonths({ startDate, endDate }) {
      const [startMonth, endMonth] = [toIsoMonth(startDate), toIsoMonth(endDate)];
      if (startMonth === endMonth) return formatMonth(endMonth, 'long');
      const isSameYear = splitDate(startDate).year === splitDate(endDate).year;
      const start = formatMonth(startMonth, isSameYear ? 'shortName' : 'medium');
      return `${start} – ${formatMonth(endMonth, 'medium')}`;
    },
  };
}
