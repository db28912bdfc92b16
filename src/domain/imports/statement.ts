import { getLaterDate, type IsoDate } from '../dates';
import { AppError } from '../errors';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

export type StatementFormat = 'ofx' | 'csv';

export interface StatementRow {
  /** From 1: the spreadsheet row of a CSV file, or the ordinal of an OFX transaction. */
  rowNumber: number;
  date: IsoDate;
  /** Positive for money into the account. */
  amountCents: number;
  description: string;
  fitId: string | null;
}

export type SkipReason =
  'invalidDate' | 'invalidAmount' | 'zeroAmount' | 'notPosted' | 'otherCurrency' | 'yearLocked';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The text that caused the skip, as the file spells it. */
  value: string;
  description: string;
}

export interface ClosingBalance {
  /** Positive when the household holds the money, negative when it owes it. */
  amountCents: number;
  date: IsoDate | null;
}

/** The transactions of one bank account, in file order. */
export interface Statement {
  accountNumber: string | null;
  isCreditCard: boolean;
  currencyCode: string | null;
  closingBalance: ClosingBalance | null;
  rows: StatementRow[];
  skippedRows: SkippedRow[];
}

export function splitSkippedRows(
  results: readonly (StatementRow | SkippedRow)[],
): Pick<Statement, 'rows' | 'skippedRows'> {
  return {
    rows: results.filter((result): result is StatementRow => !('reason' in result)),
    skippedRows: results.filter((result) => 'reason' in result),
  };
}

export function findLastDate(rows: readonly { date: IsoDate }[]): IsoDate | null {
  return rows.reduce<IsoDate | null>((last, { date }) => getLaterDate(last ?? date, date), null);
}

/** A statement that names no currency is taken to be in the profile's. */
export function hasProfileCurrency({ currencyCode }: Statement, profileCurrency: string): boolean {
  return currencyCode === null || currencyCode === profileCurrency;
}

export function assertStatementCurrency(statement: Statement, profileCurrency: string): void {
  if (hasProfileCurrency(statement, profileCurrency)) return;
  const statementCurrency = statement.currencyCode ?? '';
  throw new AppError('statementCurrencyMismatch', { statementCurrency, profileCurrency });
}

/** Joins the statements of one account. The latest closing balance stands. */
export function mergeStatements(statements: readonly Statement[]): Statement {
  return statements.reduce((merged, statement) => {
    const isLater = (statement.closingBalance?.date ?? '') >= (merged.closingBalance?.date ?? '');
    return {
      ...merged,
      closingBalance: (isLater ? statement.closingBalance : null) ?? merged.closingBalance,
      rows: merged.rows.concat(statement.rows),
      skippedRows: merged.skippedRows.concat(statement.skippedRows),
    };
  });
}

/** Skipped rows included. */
export function countStatementRows(statements: readonly Statement[]): number {
  return statements.reduce(
    (count, { rows, skippedRows }) => count + rows.length + skippedRows.length,
    0,
  );
}
