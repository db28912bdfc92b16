import { ACCOUNT_COLORS, type AccountColor } from './accounts';

/** Keeps the first use of each colour and gives repeats an unused one, so that a legend is clear. */
export function assignDistinctColors(colors: readonly AccountColor[]): AccountColor[] {
  const unusedColors = ACCOUNT_COLORS.filter((color) => !colors.includes(color));
  return colors.map((color, index) =>
    colors.indexOf(color) === index ? color : (unusedColors.shift() ?? color),
  );
}
