import { mapInChunks } from '../chunks';
import { addDays, type IsoDate, isImplausibleDate } from '../dates';
import { isDateLocked } from '../fiscalYears';
import { sumCents } from '../money';
import type { SavedCsvMapping } from './csvMapping';
import type { RowMatch } from './matchRows';
import type { SkippedRow, Statement, StatementFormat, StatementRow } from './statement';

export type RowAction = 'create' | 'link' | 'skip';

/** The user's overrides, by row number. */
export type RowDecisions = ReadonlyMap<number, RowAction>;

export interface ImportSource {
  fileName: string;
  format: StatementFormat;
  /** Several statements may go to one account. */
  targets: readonly { accountId: number; statement: Statement }[];
  /** Saved for the target account of a CSV file. */
  csvMapping?: SavedCsvMapping;
}

export interface ImportRequest extends ImportSource {
  decisions?: RowDecisions;
  /** The accounts whose opening balance follows from the statement's closing balance. */
  openingAccountIds?: readonly number[];
}

export interface PreviewRow extends StatementRow {
  flag: RowMatch | { kind: 'new' | 'implausibleDate' };
}

/** Amounts have the bank's sign: positive when the household holds the money. */
export interface BalancePreview {
  date: IsoDate;
  statementCents: number;
  /** The account's balance on `date` by the bank's dates, before the import. */
  booksCents: number;
  /** The date of the known balance that the account's unlocked opening entry follows. */
  openingBalanceDate: IsoDate | null;
  /** The lines of that day that were typed after that balance. */
  laterTypedLineIds: readonly number[];
  canSetOpeningBalance: boolean;
  isFirstImport: boolean;
}

export interface AccountPreview {
  accountId: number;
  accountNumber: string | null;
  rows: PreviewRow[];
  skippedRows: SkippedRow[];
  balance: BalancePreview | null;
}

export interface ImportCounts {
  createdCount: number;
  linkedCount: number;
  duplicateCount: number;
}

export interface ImportResult extends ImportCounts {
  /** Created entries that no rule classified. */
  unclassifiedCount: number;
  /** The date of the newest created or linked row. */
  lastDate: IsoDate | null;
}

const DEFAULT_ACTIONS: Record<PreviewRow['flag']['kind'], RowAction> = {
  new: 'create',
  implausibleDate: 'skip',
  duplicate: 'skip',
  similarEntry: 'link',
  similarImport: 'create',
};

export async function flagRows(
  rows: readonly StatementRow[],
  matches: ReadonlyMap<number, RowMatch>,
  { today, lockedThroughDate }: { today: IsoDate; lockedThroughDate: IsoDate | null },
): Promise<Pick<AccountPreview, 'rows' | 'skippedRows'>> {
  const isLocked = ({ date }: StatementRow) => isDateLocked(date, lockedThroughDate);
  const flagRow = (row: StatementRow): PreviewRow => ({
    ...row,
    flag: matches.get(row.rowNumber) ?? {
      kind: isImplausibleDate(row.date, today) ? 'implausibleDate' : 'new',
    },
  });
  return {
    rows: await mapInChunks(
      rows.filter((row) => !isLocked(row)),
      flagRow,
    ),
    skippedRows: rows.filter(isLocked).map(({ rowNumber, description, date }) => ({
      rowNumber,
      description,
      reason: 'yearLocked',
      value: date,
    })),
  };
}

export function getRowAction(row: PreviewRow, decisions?: RowDecisions): RowAction {
  const action = decisions?.get(row.rowNumber) ?? DEFAULT_ACTIONS[row.flag.kind];
  return action === 'link' && row.flag.kind !== 'similarEntry' ? 'create' : action;
}

/** The review does not let the user confirm while such a row remains. */
export function isRowUndecided(row: PreviewRow, decisions: RowDecisions): boolean {
  return row.flag.kind === 'similarImport' && !decisions.has(row.rowNumber);
}

export function countRowActions(
  rows: readonly PreviewRow[],
  decisions?: RowDecisions,
): ImportCounts {
  const counts = { createdCount: 0, linkedCount: 0, duplicateCount: 0 };
  for (const row of rows) {
    const action = getRowAction(row, decisions);
    if (action === 'create') counts.createdCount++;
    else if (action === 'link') counts.linkedCount++;
    else if ('line' in row.flag) counts.duplicateCount++;
  }
  return counts;
}

export interface BalanceProjection {
  /** The imported rows up to the balance's date. */
  movementCents: number;
  /** How far the opening entry moves so that the known balance still holds. */
  openingChangeCents: number;
  /**
   * New rows of the known balance's own day, when the statement shows that the bank posted them
   * after it. The known balance then moves by this amount, instead of the opening entry.
   */
  lateCents: number;
  afterCents: number;
  /** The statement's balance minus `afterCents`. */
  differenceCents: number;
}

/** The account's balance on the statement's closing date, once the rows are imported. */
export function projectClosingBalance(
  rows: readonly PreviewRow[],
  balance: BalancePreview,
  decisions?: RowDecisions,
  isOpeningSet = false,
): BalanceProjection {
  // A linked line counts on the bank's date from then on.
  const sumChangesThrough = (endDate: IsoDate, laterLineIds: readonly number[] = []) =>
    sumCents(rows, (row) => {
      const action = getRowAction(row, decisions);
      const rowCents = row.date <= endDate ? row.amountCents : 0;
      if (action === 'create') return rowCents;
      if (action === 'skip' || !('line' in row.flag)) return 0;
      const { lineId, date, amountCents } = row.flag.line;
      if (laterLineIds.includes(lineId)) return row.date === date ? 0 : rowCents;
      return rowCents - (date <= endDate ? amountCents : 0);
    });

  const movementCents = sumChangesThrough(balance.date);
  const gapCents = balance.statementCents - balance.booksCents - movementCents;
  const { openingBalanceDate, laterTypedLineIds } = balance;
  const throughDayCents = openingBalanceDate
    ? sumChangesThrough(openingBalanceDate, laterTypedLineIds)
    : 0;
  const beforeDayCents = openingBalanceDate
    ? sumChangesThrough(addDays(openingBalanceDate, -1))
    : 0;
  const lateCents = gapCents + beforeDayCents === 0 ? throughDayCents - beforeDayCents : 0;
  const openingChangeCents = isOpeningSet ? gapCents : lateCents - throughDayCents;
  const afterCents = balance.booksCents + movementCents + openingChangeCents;
  const differenceCents = balance.statementCents - afterCents;
  return { movementCents, openingChangeCents, lateCents, afterCents, differenceCents };
}
