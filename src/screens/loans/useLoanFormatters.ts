import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import { toIsoMonth, type IsoDate } from '../../domain/dates';
import { getRepaidPercent, type LoanStatus } from '../../domain/loans/loanStatus';

interface LoanFormatters {
  /** `4.20%`, with more decimals when the rate has them. */
  formatRate(annualRatePct: number): string;
  /** The value of a rate field. */
  formatRateInput(annualRatePct: number): string;
  /** `20 years`, `10 months`, `2 years and 3 months`. */
  formatTerm(monthCount: number): string;
  /** `25% repaid`. */
  formatRepaidShare(status: LoanStatus): string;
  /** `June 2041`. */
  formatMonthOf(date: IsoDate): string;
}

export function useLoanFormatters(): LoanFormatters {
  const { t } = useTranslation();
  const { formatPercent, formatMonth, language } = useFormatters();
  return {
    formatRate(annualRatePct) {
      const [, decimals = ''] = String(annualRatePct).split('.');
      return formatPercent(annualRatePct / 100, { decimalCount: Math.max(decimals.length, 2) });
    },
    formatRateInput: (annualRatePct) =>
      String(annualRatePct).replace('.', language === 'fr' ? ',' : '.'),
    formatTerm(monthCount) {
      const years = t('loans.years', { count: Math.floor(monthCount / 12) });
      const months = t('loans.months', { count: monthCount % 12 });
      if (monthCount < 12) return months;
      return monthCount % 12 === 0 ? years : t('loans.yearsAndMonths', { years, months });
    },
    formatRepaidShare: (status) =>
      t('loans.card.repaid', {
        percent: formatPercent(getRepaidPercent(status) / 100, { decimalCount: 0 }),
      }),
    formatMonthOf: (date) => formatMonth(toIsoMonth(date), 'long'),
  };
}
