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
  textVariant: 'footnote' | 'caption' | 'caption2';
  /** The amounts are beside the date, on one line under it, or in a grid with their own labels. */
  arrangement: 'beside' | 'under' | 'grid';
}

type LayoutOption = Omit<ScheduleLayout, 'columns'> & { columnGap: number };

/** In order of preference. The grid is used when none fits. */
const LAYOUT_OPTIONS: readonly LayoutOption[] = [
  { arrangement: 'beside', textVariant: 'footnote', columnGap: spacing.lg },
  { arrangement: 'beside', textVariant: 'caption', columnGap: spacing.sm },
  { arrangement: 'beside', textVariant: 'caption2', columnGap: spacing.sm },
  { arrangement: 'under', textVariant: 'caption', columnGap: spacing.sm },
  { arrangement: 'under', textVariant: 'caption2', columnGap: spacing.sm },
];

// In points.
export const FIRST_COLUMN_WIDTH = 72;
const MIN_COLUMN_WIDTH = 52;
const SIDE_MARGINS = 2 * (spacing.lg + spacing.md);

// In ems, for Inter's tabular figures.
const DIGIT_WIDTH = 0.65;
const SEPARATOR_WIDTH = 0.28;

/** Sizes each column for its largest amount, because an amount is never truncated or wrapped. */
export function useScheduleLayout(rows: readonly ScheduleAmounts[]): ScheduleLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { formatAmount } = useFormatters();
  const availableWidth = (Math.min(windowWidth, sizes.readableWidth) - SIDE_MARGINS) / fontScale;

  function buildLayout({ columnGap, ...option }: LayoutOption): ScheduleLayout {
    const columns = COLUMNS.map((column) => {
      const largestCents = rows.reduce((cents, row) => Math.max(cents, row[column.field]), 0);
      const text = formatAmount(largestCents, { hasSymbol: false });
      const textWidth = estimateAmountWidth(text) * typography[option.textVariant].fontSize;
      return { ...column, width: Math.max(textWidth + columnGap, MIN_COLUMN_WIDTH) };
    });
    return { ...option, columns };
  }

  return (
    LAYOUT_OPTIONS.map(buildLayout).find((layout) => getRequiredWidth(layout) <= availableWidth) ??
    buildLayout({ arrangement: 'grid', textVariant: 'caption', columnGap: 0 })
  );
}

function getRequiredWidth({ columns, arrangement }: ScheduleLayout): number {
  const dateWidth = arrangement === 'beside' ? FIRST_COLUMN_WIDTH : 0;
  return columns.reduce((total, { width }) => total + width, dateWidth);
}

/** In ems. */
function estimateAmountWidth(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount * DIGIT_WIDTH + (text.length - digitCount) * SEPARATOR_WIDTH;
}
