import { mapInChunks } from '../../domain/chunks';
import { countMatches } from '../../domain/collections';
import type { DateOrder } from '../../domain/dates';
import type { DecimalSeparator } from '../../domain/imports/csvMapping';
import { detectDecimalSeparator } from '../statementAmounts';
import { detectDateOrder } from './csvDates';

export interface Inference<Value> {
  value: Value;
  /** True when another value would read the column as well, but differently. */
  isAmbiguous: boolean;
}

/** Reads every date, because a single day above 12 settles the order. */
export async function inferDateOrder(
  texts: readonly string[],
  deviceOrder: DateOrder,
): Promise<Inference<DateOrder>> {
  const orders = await mapInChunks(texts, detectDateOrder);
  const dayFirstCount = countMatches(orders, (order) => order === 'dayFirst');
  const monthFirstCount = countMatches(orders, (order) => order === 'monthFirst');
  if (dayFirstCount === monthFirstCount) {
    return { value: deviceOrder, isAmbiguous: orders.some((order) => order !== null) };
  }
  return { value: dayFirstCount > monthFirstCount ? 'dayFirst' : 'monthFirst', isAmbiguous: false };
}

export async function inferDecimalSeparator(
  texts: readonly string[],
  exponent: number,
): Promise<Inference<DecimalSeparator>> {
  const separators = await mapInChunks(texts, detectDecimalSeparator);
  const commaCount = countMatches(separators, (separator) => separator === ',');
  const pointCount = countMatches(separators, (separator) => separator === '.');
  const ambiguousText = texts[separators.indexOf('ambiguous')];
  if (commaCount + pointCount > 0 || ambiguousText === undefined) {
    return { value: commaCount > pointCount ? ',' : '.', isAmbiguous: false };
  }
  // In `1,234`, three digits are decimals only in a currency that has three.
  const isCommaDecimal = ambiguousText.includes(',') === (exponent === 3);
  return { value: isCommaDecimal ? ',' : '.', isAmbiguous: exponent === 2 };
}
