import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import type { TrialBalanceAmounts, TrialBalanceYears } from '../../domain/reports/trialBalance';
import { FigureLine, NO_FIGURE, type Figure } from './FigureLine';
import { useYearLabels } from './useYearLabels';

export const AMOUNT_COLUMNS = [
  { column: 'debitCents', titleKey: 'common.debit' },
  { column: 'creditCents', titleKey: 'common.credit' },
  { column: 'balanceCents', titleKey: 'reports.trialBalance.balance' },
] as const;

export interface TrialBalanceLayout {
  /** Three, two or one amount per line. */
  mode: 'yearRows' | 'yearColumns' | 'list';
  columnWidth: number;
  /** The account's name fits left of its figures. */
  isNameInline: boolean;
}

interface TrialBalanceFiguresProps {
  years: TrialBalanceYears;
  layout: TrialBalanceLayout;
}

export function TrialBalanceFigures({ years, layout }: TrialBalanceFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { year, priorYear } = useYearLabels();
  const yearColumns = [
    { key: 'current', label: year },
    { key: 'prior', label: priorYear },
  ] as const;

  function getFigure(yearKey: keyof TrialBalanceYears, column: keyof TrialBalanceAmounts): Figure {
    const cents = years[yearKey]?.[column];
    const text = cents === undefined ? NO_FIGURE : formatAmount(cents, { hasSymbol: false });
    if (yearKey === 'prior') return { text, color: 'textMuted' };
    return { text, weight: column === 'balanceCents' ? 'semibold' : 'regular' };
  }

  function buildLines(): { label?: string; figures: Figure[] }[] {
    if (layout.mode === 'yearRows') {
      return yearColumns.map(({ key, label }) => ({
        label,
        figures: AMOUNT_COLUMNS.map(({ column }) => getFigure(key, column)),
      }));
    }
    if (layout.mode === 'list') {
      return yearColumns.flatMap(({ key, label }) =>
        AMOUNT_COLUMNS.map(({ column, titleKey }) => ({
          label: `${t(titleKey)} ${label}`,
          figures: [getFigure(key, column)],
        })),
      );
    }
    const titles = yearColumns.map(({ label }): Figure => ({
      text: label,
      variant: 'caption',
      color: 'textMuted',
    }));
    const amountLines = AMOUNT_COLUMNS.map(({ column, titleKey }) => ({
      label: t(titleKey),
      figures: yearColumns.map(({ key }) => getFigure(key, column)),
    }));
    return [{ figures: titles }, ...amountLines];
  }

  return (
    <View>
      {buildLines().map((line, index) => (
        <FigureLine key={index} {...line} columnWidth={layout.columnWidth} />
      ))}
    </View>
  );
}

/** Returns the function that reads a row aloud, since its figures have no titles of their own. */
export function useTrialBalanceDescription(): (name: string, years: TrialBalanceYears) => string {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { year, priorYear } = useYearLabels();
  const describeYear = (label: string, amounts: TrialBalanceAmounts): string =>
    [
      label,
      ...AMOUNT_COLUMNS.map(
        ({ column, titleKey }) => `${t(titleKey)} ${formatAmount(amounts[column])}`,
      ),
    ].join(', ');
  return (name, { current, prior }) =>
    [name, describeYear(year, current), prior && describeYear(priorYear, prior)]
      .filter(Boolean)
      .join('. ');
}
