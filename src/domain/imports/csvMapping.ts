import type { DateOrder } from '../dates';

/** In order of preference: a comma is the most likely to occur inside a field. */
export const CSV_DELIMITERS = [';', '\t', '|', ','] as const;
export type CsvDelimiter = (typeof CSV_DELIMITERS)[number];

export type DecimalSeparator = '.' | ',';

/** How to read a CSV file. Columns are indexes from 0. */
export interface CsvMapping {
  delimiter: CsvDelimiter;
  /** Index among the non-blank records, or null for a file with no header. */
  headerIndex: number | null;
  dateColumn: number;
  dateOrder: DateOrder;
  descriptionColumns: number[];
  /** When null, `debitColumn` and `creditColumn` give the amount. */
  amountColumn: number | null;
  debitColumn: number | null;
  creditColumn: number | null;
  /** Holds D or C for an unsigned `amountColumn`. */
  directionColumn: number | null;
  /** True when `amountColumn` shows money out as positive. */
  isSignInverted: boolean;
  decimalSeparator: DecimalSeparator;
  /** A fee that the amount excludes. */
  feeColumn: number | null;
  statusColumn: number | null;
  currencyColumn: number | null;
}

/** A choice that the file does not settle, so the user confirms it. */
export type CsvAmbiguity = 'dateFormat' | 'sign' | 'decimalSeparator';

export interface SavedCsvMapping {
  mapping: CsvMapping;
  /** Identifies the layout of the file that `mapping` was confirmed for. */
  layoutKey: string;
}

/** Switches between one amount column and a debit and credit pair, from the column in use. */
export function switchAmountColumns(mapping: CsvMapping, isSingle: boolean): Partial<CsvMapping> {
  const column = mapping.amountColumn ?? mapping.debitColumn ?? mapping.creditColumn ?? 0;
  if (isSingle === (mapping.amountColumn !== null)) return {};
  return isSingle
    ? { amountColumn: column, debitColumn: null, creditColumn: null }
    : { amountColumn: null, debitColumn: column, creditColumn: null };
}
