import { countMatches } from '../../domain/collections';
import { findCurrency } from '../../domain/currencies';
import { classifyDateHeader, isAccountCurrencyHeader, isStatusText } from './csvVocabulary';
import { type ColumnProfile } from './profileColumns';

const DATE_PREFERENCE = ['postingDate', 'operationDate', 'otherDate'];
/** A column with this many distinct values is free text, not a list of transaction types. */
const FREE_TEXT_VALUE_COUNT = 12;
const MIN_LABEL_LENGTH = 10;

/** The posting date, else the operation date. The value date only when there is no other. */
export function inferDateColumn(columns: readonly ColumnProfile[]): number | null {
  const getRank = ({ header }: ColumnProfile) =>
    DATE_PREFERENCE.indexOf(classifyDateHeader(header));
  const dateColumns = columns.filter(({ kind }) => kind === 'date');
  const maxFilledCount = Math.max(...dateColumns.map(({ filledCount }) => filledCount));
  const [dateColumn] = dateColumns
    .filter(({ header, filledCount }) => header !== '' || filledCount * 2 > maxFilledCount)
    .filter(({ role }) => dateColumns.length === 1 || role !== 'ignored')
    .sort((first, second) => getRank(first) - getRank(second));
  const namedColumn = columns.find(({ role }) => DATE_PREFERENCE.includes(role));
  return (dateColumn ?? dateColumns[0] ?? namedColumn)?.index ?? null;
}

export function inferStatusColumn(columns: readonly ColumnProfile[]): number | null {
  const countStatuses = ({ values }: ColumnProfile) => countMatches(values, isStatusText);
  const column =
    columns.find((column) => column.role === 'status' && countStatuses(column) > 0) ??
    columns.find(({ role }) => role === 'status') ??
    columns.find(
      (column) => column.role !== 'description' && countStatuses(column) * 2 > column.values.length,
    );
  return column?.index ?? null;
}

export function inferCurrencyColumn(
  columns: readonly ColumnProfile[],
  amountHeader: string,
): number | null {
  const followsForeignAmount = (index: number) =>
    columns[index - 1]?.role === 'foreign' && columns[index - 1]?.kind === 'number';
  const currencyColumns = columns.filter(
    ({ kind, role, index }) =>
      kind === 'currency' && role !== 'foreign' && !followsForeignAmount(index),
  );
  const constantColumn = currencyColumns.find(({ values }) => new Set(values).size === 1);
  // Beside "Amount (EUR)", a column of several currencies holds the original ones.
  const isCurrencyInHeader = amountHeader.split(/\W+/).some((word) => findCurrency(word));
  const mixedColumn = isCurrencyInHeader
    ? undefined
    : currencyColumns.find(({ role }) => role === 'currency');
  const accountColumn = currencyColumns.find(({ header }) => isAccountCurrencyHeader(header));
  return (accountColumn ?? constantColumn ?? mixedColumn)?.index ?? null;
}

/** The columns that name the counterparty or the purpose, among those with no other use. */
export function inferDescriptionColumns(freeColumns: readonly ColumnProfile[]): number[] {
  const textColumns = freeColumns.filter(({ kind }) => kind === 'text');
  if (textColumns.length === 0) {
    return freeColumns.filter(({ role }) => role === 'description').map(({ index }) => index);
  }
  const namedColumns = freeColumns.filter(
    ({ role, kind }) => role === 'description' && (kind === 'text' || kind === 'empty'),
  );
  const unnamedColumns = textColumns.filter(({ role }) => role === 'unknown');
  const selectedColumns = new Set([...namedColumns, ...unnamedColumns.filter(isFreeText)]);

  if (!namedColumns.some(({ kind }) => kind === 'text')) {
    const [richestColumn] = [...(unnamedColumns.length > 0 ? unnamedColumns : textColumns)].sort(
      (first, second) => countDistinctCharacters(second) - countDistinctCharacters(first),
    );
    if (richestColumn) selectedColumns.add(richestColumn);
  }
  return freeColumns.filter((column) => selectedColumns.has(column)).map(({ index }) => index);
}

function isFreeText({ values, header }: ColumnProfile): boolean {
  const distinctCount = new Set(values).size;
  if (distinctCount >= FREE_TEXT_VALUE_COUNT) return true;
  const isLong = values.some((value) => value.length >= MIN_LABEL_LENGTH);
  return isLong || header !== ''
    ? distinctCount * 2 > values.length
    : distinctCount === values.length && distinctCount > 2;
}

function countDistinctCharacters({ values }: ColumnProfile): number {
  return [...new Set(values)].join('').length;
}
