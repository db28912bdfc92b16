/** Limit of one line. It keeps the total of any realistic ledger an exact JavaScript integer. */
export const MAX_AMOUNT_CENTS = 999_999_999_999;

/** True for a whole number from `minimumCents` to `MAX_AMOUNT_CENTS`. */
export function isValidAmount(cents: number, minimumCents: number): boolean {
  return Number.isInteger(cents) && cents >= minimumCents && cents <= MAX_AMOUNT_CENTS;
}

/** Converts the digits on each side of a decimal separator to cents, rounding half up. */
export function convertDigitsToCents(
  integerDigits: string,
  fractionDigits: string,
  exponent: number,
): number {
  const paddedFraction = fractionDigits.padEnd(exponent + 1, '0');
  const truncatedCents = Number(integerDigits + paddedFraction.slice(0, exponent));
  return paddedFraction.charAt(exponent) >= '5' ? truncatedCents + 1 : truncatedCents;
}

/** The inverse of `convertDigitsToCents`, for the absolute value of `cents`. */
export function convertCentsToDigits(
  cents: number,
  exponent: number,
): { integerDigits: string; fractionDigits: string } {
  const digits = String(Math.abs(cents)).padStart(exponent + 1, '0');
  const separatorIndex = digits.length - exponent;
  return {
    integerDigits: digits.slice(0, separatorIndex),
    fractionDigits: digits.slice(separatorIndex),
  };
}

/** Writes an amount with no grouping and an ASCII minus: `-1234.50`. */
export function formatPlainAmount(cents: number, exponent: number, separator: '.' | ','): string {
  const { integerDigits, fractionDigits } = convertCentsToDigits(cents, exponent);
  const sign = cents < 0 ? '-' : '';
  return sign + integerDigits + (fractionDigits && separator + fractionDigits);
}

const UNGROUPED_AMOUNT = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED_AMOUNT =
  /^(?<integer>[1-9]\d{0,2}(?<group>[.,])\d{3}(?:\k<group>\d{3})*)(?:(?!\k<group>)[.,](?<fraction>\d*))?$/;

/**
 * Parses an amount that the user typed, with a comma or a point and any spaces. Returns null for
 * other text, for more decimals than `exponent` and above `MAX_AMOUNT_CENTS`. A single separator
 * is the decimal separator, unless the currency has no decimals.
 */
export function parseAmountCents(text: string, exponent: number): number | null {
  const compactText = text.replace(/\s/g, '');
  const unsignedText = compactText.replace(/^[-−+]/, '');
  if (!/\d/.test(unsignedText)) return null;

  const groupedMatch = GROUPED_AMOUNT.exec(unsignedText);
  const ungroupedMatch = UNGROUPED_AMOUNT.exec(unsignedText);
  const match =
    exponent === 0 ? (groupedMatch ?? ungroupedMatch) : (ungroupedMatch ?? groupedMatch);
  if (!match?.groups) return null;

  const { integer = '', fraction = '' } = match.groups;
  if (fraction.length > exponent) return null;
  const cents = convertDigitsToCents(integer.replace(/[.,]/g, ''), fraction, exponent);
  if (cents > MAX_AMOUNT_CENTS) return null;
  return /^[-−]/.test(compactText) ? negateCents(cents) : cents;
}

/** Unlike the unary minus, never returns -0. */
export function negateCents(cents: number): number {
  return 0 - cents;
}

export function sumCents<Item>(items: readonly Item[], getCents: (item: Item) => number): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}

/** (current − previous) / |previous|, or null when there is nothing to compare with. */
export function calculateChangeRatio(
  currentCents: number,
  previousCents: number | null,
): number | null {
  if (previousCents === null || previousCents === 0) return null;
  return (currentCents - previousCents) / Math.abs(previousCents);
}

/** Splits `total` into integers proportional to non-negative `weights`, by largest remainder. */
export function allocateProportionally(total: number, weights: readonly number[]): number[] {
  const weightSum = sumCents(weights, (weight) => weight);
  if (weightSum === 0) return weights.map(() => 0);

  const parts = weights.map((weight) => Math.floor((total * weight) / weightSum));
  const leftover = total - sumCents(parts, (part) => part);
  const roundedUpIndexes = weights
    .map((weight, index) => ({ index, remainder: (total * weight) % weightSum }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, leftover)
    .map(({ index }) => index);
  return parts.map((part, index) => (roundedUpIndexes.includes(index) ? part + 1 : part));
}
