import type { IsoDate } from '../dates';
import { buildLinePair, type Entry, type EntryDraft, MAX_DESCRIPTION_LENGTH } from '../entries';
import type { StatementRow } from './statement';

/** The entry of a statement row. Its first line is the bank's. */
export function buildRowEntry(
  { date, description, amountCents }: Pick<StatementRow, 'date' | 'description' | 'amountCents'>,
  bankAccountId: number,
  otherAccountId: number,
): EntryDraft {
  return {
    date,
    description: description.slice(0, MAX_DESCRIPTION_LENGTH),
    lines: buildLinePair(bankAccountId, otherAccountId, amountCents),
  };
}

/** Adds to each row the bank line of the entry that was created for it, in the same order. */
export function assignBankLines<Row>(
  rows: readonly Row[],
  entries: readonly Entry[],
): (Row & { lineId: number; lineDate: IsoDate; isLinked: boolean })[] {
  return rows.map((row, index) => {
    const entry = entries[index];
    const bankLine = entry?.lines[0];
    if (!bankLine) throw new Error(`Missing entry for a statement row: index=${index}`);
    return { ...row, lineId: bankLine.id, lineDate: entry.date, isLinked: false };
  });
}
