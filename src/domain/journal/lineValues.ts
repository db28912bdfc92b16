import type { DebitCredit } from '../accounts';
import { getNetCents, sumLines, type LineDraft } from '../entries';
import { parseAmountCents } from '../money';

/** One line of the editor. Amounts are the text that the user typed. */
export interface LineValues {
  accountId: number | null;
  debit: string;
  credit: string;
}

export const EMPTY_LINE: LineValues = { accountId: null, debit: '', credit: '' };

/** The lines that have an account and an amount. Text that is not an amount counts as zero. */
export function parseLines(lines: readonly LineValues[], exponent: number): LineDraft[] {
  return lines.flatMap((line) => {
    const amounts = parseLineAmounts(line, exponent);
    const hasAmount = amounts.debitCents > 0 || amounts.creditCents > 0;
    return line.accountId !== null && hasAmount ? [{ accountId: line.accountId, ...amounts }] : [];
  });
}

export function sumLineValues(lines: readonly LineValues[], exponent: number): DebitCredit {
  return sumLines(lines.map((line) => parseLineAmounts(line, exponent)));
}

type Side = 'debit' | 'credit';

export interface BalancingChange {
  lowerSide: Side;
  differenceCents: number;
  /** The line to change; one past the last when the difference needs a new line. */
  lineIndex: number;
  /** `lowerSide` when the change adds the difference, and the other side when it takes it off. */
  side: Side;
  amountCents: number;
}

/**
 * Null when the lines balance. The difference goes to a line without an amount. Otherwise a payment
 * that is split over several lines keeps its amount, and the first of those lines gives up the excess.
 */
export function findBalancingChange(
  lines: readonly LineValues[],
  exponent: number,
): BalancingChange | null {
  const netCents = getNetCents(sumLineValues(lines, exponent));
  if (netCents === 0) return null;
  const [lowerSide, higherSide] =
    netCents < 0 ? (['debit', 'credit'] as const) : (['credit', 'debit'] as const);
  const differenceCents = Math.abs(netCents);
  const changeLine = (
    line: LineValues | undefined,
    side: Side,
    cents: number,
  ): BalancingChange => ({
    lowerSide,
    differenceCents,
    lineIndex: line ? lines.indexOf(line) : lines.length,
    side,
    amountCents: parseLineAmounts(line ?? EMPTY_LINE, exponent)[`${side}Cents`] + cents,
  });

  const openLine = lines.find(({ debit, credit }) => debit === '' && credit === '');
  if (openLine) return changeLine(openLine, lowerSide, differenceCents);

  const lowerLines = lines.filter((line) => line[lowerSide] !== '');
  const higherLines = lines.filter((line) => line[higherSide] !== '');
  const reduction = changeLine(higherLines[0], higherSide, -differenceCents);
  const isSplit = lowerLines.length === 1 && higherLines.length > 1;
  return isSplit && reduction.amountCents > 0
    ? reduction
    : changeLine(lowerLines.at(-1), lowerSide, differenceCents);
}

export function isBlankLine({ accountId, debit, credit }: LineValues): boolean {
  return accountId === null && debit === '' && credit === '';
}

function parseLineAmounts({ debit, credit }: LineValues, exponent: number): DebitCredit {
  const parseSide = (text: string): number => Math.max(parseAmountCents(text, exponent) ?? 0, 0);
  return { debitCents: parseSide(debit), creditCents: parseSide(credit) };
}
