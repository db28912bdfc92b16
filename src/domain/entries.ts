import type { DebitCredit } from './accounts';
import { isIsoDate, type IsoDate } from './dates';
import { AppError } from './errors';
import { isValidAmount, negateCents, sumCents } from './money';

export const MAX_DESCRIPTION_LENGTH = 500;

/**
 * Foyer calculates `opening` and `valuation` entries. Their description is empty, because the
 * label that the user sees follows the language.
 */
export type EntryKind = 'standard' | 'opening' | 'valuation';

export interface LineDraft extends DebitCredit {
  accountId: number;
}

export interface EntryDraft {
  date: IsoDate;
  description: string;
  lines: readonly LineDraft[];
}

export interface EntryLine extends LineDraft {
  id: number;
}

export interface Entry extends EntryDraft {
  id: number;
  kind: EntryKind;
  importBatchId: number | null;
  lines: EntryLine[];
}

/** A positive `netCents` is a debit and a negative one a credit. */
export function buildLine(accountId: number, netCents: number): LineDraft {
  return { accountId, debitCents: Math.max(netCents, 0), creditCents: Math.max(-netCents, 0) };
}

/** Debits `accountId` and credits `otherAccountId`, or the reverse when `netCents` is negative. */
export function buildLinePair(
  accountId: number,
  otherAccountId: number,
  netCents: number,
): LineDraft[] {
  return [buildLine(accountId, netCents), buildLine(otherAccountId, negateCents(netCents))];
}

export function getNetCents({ debitCents, creditCents }: DebitCredit): number {
  return debitCents - creditCents;
}

export function omitZeroLines(lines: readonly LineDraft[]): LineDraft[] {
  return lines.filter((line) => getNetCents(line) !== 0);
}

export function sumLines(lines: readonly DebitCredit[]): DebitCredit {
  return {
    debitCents: sumCents(lines, (line) => line.debitCents),
    creditCents: sumCents(lines, (line) => line.creditCents),
  };
}

export function assertValidEntry({ date, lines }: EntryDraft): void {
  if (!isIsoDate(date)) throw new AppError('dateInvalid', { value: date });
  if (lines.length === 0 || !lines.every(isValidLine)) throw new AppError('entryLineInvalid');
  const { debitCents, creditCents } = sumLines(lines);
  if (debitCents !== creditCents)
    throw new AppError('entryUnbalanced', { debitCents, creditCents });
}

function isValidLine({ debitCents, creditCents }: LineDraft): boolean {
  const hasEmptySide = Math.min(debitCents, creditCents) === 0;
  return hasEmptySide && isValidAmount(Math.max(debitCents, creditCents), 1);
}

/**
 * Gives each draft the id of the stored line that it replaces, or null when it is new, so that a
 * bank line keeps its identity through an edit. Lines pair by account and side first, then by
 * account, then by side.
 */
export function assignLineIds(
  storedLines: readonly EntryLine[],
  drafts: readonly LineDraft[],
): (LineDraft & { id: number | null })[] {
  const hasSameAccount = (first: LineDraft, second: LineDraft): boolean =>
    first.accountId === second.accountId;
  const hasSameSide = (first: LineDraft, second: LineDraft): boolean =>
    first.debitCents > 0 === second.debitCents > 0;
  const hasBoth = (first: LineDraft, second: LineDraft): boolean =>
    hasSameAccount(first, second) && hasSameSide(first, second);

  const lines = drafts.map((draft) => ({ ...draft, id: null as number | null }));
  for (const isMatch of [hasBoth, hasSameAccount, hasSameSide]) {
    for (const storedLine of storedLines) {
      if (lines.some((line) => line.id === storedLine.id)) continue;
      const match = lines.find((line) => line.id === null && isMatch(line, storedLine));
      if (match) match.id = storedLine.id;
    }
  }
  return lines;
}
