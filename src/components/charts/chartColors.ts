import type { AccountColor } from '../../domain/accounts';
import { applyOpacity, type Palette } from '../../theme';

/** `other` is the faded slate of a remainder. */
export type ChartColor = AccountColor | 'other';

export function getChartColor(palette: Palette, color: ChartColor): string {
  return color === 'other' ? applyOpacity(palette.slate, 0.4) : palette[color];
}
