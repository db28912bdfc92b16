import { useWindowDimensions } from 'react-native';
import { useFormatters } from '../../contexts/FormattersContext';
import type { ScheduleAmounts } from '../../domain/loans/scheduleViews';
import { sizes, spacing, typography } from '../../theme';

const COLUMNS = [
  { field: 'paymentCents', labelKey: 'loans.schedule.payment' },
  { field: 'interestCents', labelKey: 'loans.interest' },
  { field: 'principalCents', labelKey: 'loans.principal' },
  { field: 'remainingCents', labelKey: 'loans.schedule.remaining' },
] as const;

export interface ScheduleLayout {
  /** `width` is the least that the column needs, in points; spare room is shared in proportion. */
  columns: ((typeof COLUMNS)[number] & { width: number })[];
  textVariant: 'caption' | 'caption2';
  /** Five columns do not fit: the amounts go under the date, each with its label. */
  isStacked: boolean;
}

// In points.
export const FIRST_COLUMN_WIDTH = 72;
const MIN_COLUMN_WIDTH = 52;
const COLUMN_GAP = 6;
const SIDE_MARGINS = 2 * (spacing.lg + spacing.md);

// In ems, for Inter's tabular figures.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;

/** Sizes each column for its largest amount, because an amount is never truncated or wrapped. */
export function useScheduleLayout(rows: readonly ScheduleAmounts[]): ScheduleLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { formatAmount } = useFormatters();
  const availableWidth = (Math.min(windowWidth, sizes.readableWidth) - SIDE_MARGINS) / fontScale;

  function buildLayout(textVariant: ScheduleLayout['textVariant']): ScheduleLayout {
    const columns = COLUMNS.map((column) => {
      const largestCents = rows.reduce((cents, row) => Math.max(cents, row[column.field]), 0);
      const text = formatAmount(largestCents, { hasSymbol: false });
      const textWidth = estimateAmountWidth(text) * typography[textVariant].fontSize;
      return { ...column, width: Math.max(textWidth + COLUMN_GAP, MIN_COLUMN_WIDTH) };
    });
    const requiredWidth = columns.reduce((total, { width }) => total + width, FIRST_COLUMN_WIDTH);
    return { columns, textVariant, isStacked: requiredWidth > availableWidth };
  }

  const layout = buildLayout('caption');
  if (!layout.isStacked) return layout;
  const compactLayout = buildLayout('caption2');
  return compactLayout.isStacked ? layout : compactLayout;
}

/** In ems. */
function estimateAmountWidth(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH;
}
