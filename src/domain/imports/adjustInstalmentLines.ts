import { buildLine, type Entry, getNetCents, type LineDraft, sumLines } from '../entries';
import type { UnlinkedLine } from './matchRows';

/** The lines of a recorded instalment with the bank's amount; the difference goes to interest. */
export function adjustInstalmentLines(
  entry: Entry,
  bankLine: UnlinkedLine,
  bankAmountCents: number,
): LineDraft[] {
  const { interestAccountId } = bankLine;
  if (interestAccountId === null) return entry.lines;

  const otherLines = entry.lines
    .filter(({ accountId }) => accountId !== interestAccountId)
    .map((line) =>
      line.id === bankLine.lineId ? buildLine(line.accountId, bankAmountCents) : line,
    );
  const interestCents = -getNetCents(sumLines(otherLines));
  return interestCents === 0
    ? otherLines
    : [...otherLines, buildLine(interestAccountId, interestCents)];
}
