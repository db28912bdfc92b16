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

export interface BalancingChange {
  /** The lower side, and what it lacks. */
  side: 'debit' | 'credit';
  differenceCents: number;
  /** One past the last line when the difference needs a new line. */
  lineIndex: number;
  /** The amount of that line once the difference is added. */
  amountCents: number;
}

/**
 * Null when the lines balance. The difference goes to a line without an amount, or else to the last
 * line of the lower side.
 */
export function findBalancingChange(
  lines: readonly LineValues[],
  exponent: number,
): BalancingChange | null {
  const netCents = getNetCents(sumLineValues(lines, exponent));
  if (netCents === 0) return null;
  const side = netCents < 0 ? 'debit' : 'credit';
  const differenceCents = Math.abs(netCents);
  const line =
    lines.find(({ debit, credit }) => debit === '' && credit === '') ??
    lines.findLast((candidate) => candidate[side] !== '');
  if (!line)
    return { side, differenceCents, lineIndex: lines.length, amountCents: differenceCents };
  const amountCents = parseLineAmounts(line, exponent)[`${side}Cents`] + differenceCents;
  return { side, differenceCents, lineIndex: lines.indexOf(line), amountCents };
}

export function isBlankLine({ accountId, debit, credit }: LineValues): boolean {
  return accountId === null && debit === '' && credit === '';
}

function parseLineAmounts({ debit, credit }: LineValues, exponent: number): DebitCredit {
  const parseSide = (text: string): number => Math.max(parseAmountCents(text, exponent) ?? 0, 0);
  return { debitCents: parseSide(debit), creditCents: parseSide(credit) };
}
