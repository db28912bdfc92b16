import { mapInChunks } from '../chunks';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  toDayNumber,
  type DateRange,
  type IsoDate,
} from '../dates';
import { MATCH_WINDOW_DAYS } from '../matchWindow';
import { collapseWhitespace } from '../text';
import { findLastDate, type StatementFormat, type StatementRow } from './statement';

/** A line of the account. For an imported line, the values are the bank's, not the entry's. */
export interface BookLine {
  lineId: number;
  entryId: number;
  date: IsoDate;
  amountCents: number;
  description: string;
}

export interface ImportedLine extends BookLine {
  fitId: string | null;
  format: StatementFormat;
}

/** A line with no bank identity yet: typed by hand, or the far side of a transfer. */
export interface UnlinkedLine extends BookLine {
  /** Set for a recorded loan instalment: the account that takes a small difference. */
  interestAccountId: number | null;
}

export type RowMatch =
  | { kind: 'duplicate' | 'similarImport'; line: ImportedLine }
  | { kind: 'similarEntry'; line: UnlinkedLine };

interface MatchInput {
  rows: readonly StatementRow[];
  format: StatementFormat;
  importedLines: readonly ImportedLine[];
  unlinkedLines: readonly UnlinkedLine[];
  instalmentToleranceCents: number;
}

type RowIdentity = Pick<StatementRow, 'date' | 'amountCents' | 'description'>;
type KeyBuilder = (item: RowIdentity & { fitId?: string | null }) => string | null;

const buildAmountKey: KeyBuilder = ({ amountCents }) => String(amountCents);
const buildFitIdKey: KeyBuilder = ({ amountCents, fitId }) =>
  fitId ? `${amountCents}|${fitId}` : null;
const buildFitIdAndIdentityKey: KeyBuilder = (item) =>
  item.fitId ? `${item.fitId}|${buildIdentityText(item)}` : null;

/** What makes two rows the same transaction when there is no FITID. */
export function buildIdentityText({ date, amountCents, description }: RowIdentity): string {
  return `${date}|${amountCents}|${collapseWhitespace(description).normalize().toLowerCase()}`;
}

/** The dates of the lines that `rows` can match, or null when there is no row. */
export function getMatchRange(rows: readonly StatementRow[]): DateRange | null {
  const lastDate = findLastDate(rows);
  if (!lastDate) return null;
  const firstDate = rows.reduce((first, { date }) => getEarlierDate(first, date), lastDate);
  return {
    startDate: addDays(firstDate, -MATCH_WINDOW_DAYS),
    endDate: addDays(lastDate, MATCH_WINDOW_DAYS),
  };
}

/** The rows whose opposite amount is among another account's `lines`, a few days apart at most. */
export async function findOppositeRows(
  rows: readonly StatementRow[],
  lines: readonly BookLine[],
): Promise<StatementRow[]> {
  const oppositeLines = lines.map((line) => ({ ...line, amountCents: -line.amountCents }));
  const pairs = await pairNearest(rows, oppositeLines, buildAmountKey, MATCH_WINDOW_DAYS);
  return pairs.map(([row]) => row);
}

/**
 * Pairs rows with the linked lines that they are nearer to than the row that each one holds. In
 * `heldRows`, `date` is the bank's and `lineDate` the line's.
 */
export async function findNearerRows<HeldRow extends RowIdentity & { lineDate: IsoDate }>(
  rows: readonly StatementRow[],
  heldRows: readonly HeldRow[],
): Promise<[StatementRow, HeldRow][]> {
  const lines = heldRows.map((heldRow) => ({ ...heldRow, date: heldRow.lineDate, heldRow }));
  const pairs = await pairNearest(rows, lines, buildAmountKey, MATCH_WINDOW_DAYS);
  return pairs
    .filter(([row, line]) => countDaysApart(row, line) < countDaysApart(line.heldRow, line))
    .map(([row, { heldRow }]) => [row, heldRow]);
}

/** Pairs rows with lines one to one, the surest evidence first. Keyed by row number. */
export async function matchRows(input: MatchInput): Promise<Map<number, RowMatch>> {
  const matches = new Map<number, RowMatch>();
  const matchedLineIds = new Set<number>();

  async function pairByKey<Line extends BookLine>(
    lines: readonly Line[],
    buildKey: KeyBuilder,
    createMatch: (line: Line) => RowMatch,
    windowDays = 0,
  ): Promise<void> {
    const freeRows = input.rows.filter((row) => !matches.has(row.rowNumber));
    const freeLines = lines.filter((line) => !matchedLineIds.has(line.lineId));
    for (const [row, line] of await pairNearest(freeRows, freeLines, buildKey, windowDays)) {
      matches.set(row.rowNumber, createMatch(line));
      matchedLineIds.add(line.lineId);
    }
  }

  const { importedLines, unlinkedLines } = input;
  const asDuplicate = (line: ImportedLine) => ({ kind: 'duplicate', line }) as const;
  const asSimilarImport = (line: ImportedLine) => ({ kind: 'similarImport', line }) as const;
  const asSimilarEntry = (line: UnlinkedLine) => ({ kind: 'similarEntry', line }) as const;
  const otherFormatLines = importedLines.filter(({ format }) => format !== input.format);

  // Where a bank repeats one FITID, the description tells which of its rows is already there.
  await pairByKey(importedLines, buildFitIdAndIdentityKey, asDuplicate);
  await pairByKey(importedLines, buildFitIdKey, asDuplicate);
  await pairByKey(importedLines, buildIdentityText, asDuplicate);
  await pairByKey(importedLines, buildFitIdKey, asSimilarImport, MATCH_WINDOW_DAYS);
  await pairByKey(otherFormatLines, buildAmountKey, asSimilarImport);
  await pairByKey(unlinkedLines, buildAmountKey, asSimilarEntry, MATCH_WINDOW_DAYS);

  for (const line of unlinkedLines) {
    if (line.interestAccountId === null || matchedLineIds.has(line.lineId)) continue;
    const [row] = input.rows
      .filter(({ amountCents }) => isSimilarAmount(amountCents, line, input))
      .filter(
        (row) => !matches.has(row.rowNumber) && countDaysApart(row, line) <= MATCH_WINDOW_DAYS,
      )
      .sort((first, second) => countDaysApart(first, line) - countDaysApart(second, line));
    if (row) matches.set(row.rowNumber, asSimilarEntry(line));
  }
  return matches;
}

/** Pairs rows and lines of equal key, same-day pairs first, then one day apart, and so on. */
async function pairNearest<Line extends RowIdentity>(
  rows: readonly StatementRow[],
  lines: readonly Line[],
  buildKey: KeyBuilder,
  windowDays: number,
): Promise<[StatementRow, Line][]> {
  if (rows.length === 0 || lines.length === 0) return [];
  // By key, then by day number. Reversed, so that `pop` takes the earliest line.
  const index = new Map<string, Map<number, Line[]>>();
  await mapInChunks([...lines].reverse(), (line) => {
    const key = buildKey(line);
    if (key === null) return;
    const linesByDay = index.get(key) ?? new Map<number, Line[]>();
    const day = toDayNumber(line.date);
    const dayLines = linesByDay.get(day) ?? [];
    dayLines.push(line);
    index.set(key, linesByDay.set(day, dayLines));
  });
  if (index.size === 0) return [];

  const located = await mapInChunks(rows, (row) => ({
    row,
    day: toDayNumber(row.date),
    linesByDay: index.get(buildKey(row) ?? ''),
  }));
  let freeRows = located.filter(({ linesByDay }) => linesByDay !== undefined);
  const pairs: [StatementRow, Line][] = [];
  for (let distance = 0; distance <= windowDays; distance++) {
    freeRows = freeRows.filter(({ row, day, linesByDay }) => {
      const line = linesByDay?.get(day - distance)?.pop() ?? linesByDay?.get(day + distance)?.pop();
      if (line) pairs.push([row, line]);
      return !line;
    });
  }
  return pairs;
}

function isSimilarAmount(amountCents: number, line: BookLine, input: MatchInput): boolean {
  const isSameDirection = amountCents < 0 === line.amountCents < 0;
  return (
    isSameDirection && Math.abs(amountCents - line.amountCents) <= input.instalmentToleranceCents
  );
}

function countDaysApart(row: RowIdentity, line: RowIdentity): number {
  return Math.abs(countDaysBetween(line.date, row.date));
}
