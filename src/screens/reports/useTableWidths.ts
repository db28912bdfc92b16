import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { useMeasuredWidth } from '../../components/useMeasuredWidth';
import { useFormatters } from '../../contexts/FormattersContext';
import { MAX_FONT_SCALE, spacing, typography, useLayout } from '../../theme';

export const COLUMN_GAP = spacing.sm;

/** Room for a title such as "2025–2026" when the amounts are short. */
const MIN_COLUMN_WIDTH = 70;

export interface TableWidths {
  /** Inside a card's padding. */
  contentWidth: number;
  /** What the longest amount needs. */
  columnWidth: number;
  /** For the view that spans the table's cards. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Sizes a table from its amounts, in points, so that it can pick a layout that cuts no digit. */
export function useTableWidths(amountsCents: readonly number[]): TableWidths {
  const { formatAmount } = useFormatters();
  const { width: windowWidth } = useWindowDimensions();
  const { fontScale } = useLayout();
  const [measuredWidth, handleLayout] = useMeasuredWidth();
  const textWidth = amountsCents.reduce((width, cents) => {
    const text = formatAmount(cents, { hasSymbol: false });
    return Math.max(width, estimateTextWidth(text, typography.footnote.fontSize));
  }, MIN_COLUMN_WIDTH);
  const cardWidth = measuredWidth || windowWidth - 2 * spacing.lg;
  return {
    contentWidth: cardWidth - 2 * spacing.lg,
    columnWidth: textWidth * Math.min(fontScale, MAX_FONT_SCALE),
    handleLayout,
  };
}
