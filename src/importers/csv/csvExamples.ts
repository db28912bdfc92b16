import type { DateOrder, IsoDate } from '../../domain/dates';
import type { DecimalSeparator } from '../../domain/imports/csvMapping';
import { detectDecimalSeparator, parseStatementAmount } from '../statementAmounts';
import { listAmountColumns } from './createAmountReader';
import { detectDateOrder, parseCsvDate } from './csvDates';
import { selectBodyRecords } from './detectCsvLayout';
import type { CsvFile } from './parseCsvFile';
import { getCell } from './tokenizeCsv';

export interface CsvColumn {
  index: number;
  /** As a spreadsheet names it: A, B ... Z, AA. */
  letter: string;
  header: string;
  example: string;
}

interface Example<Reading> {
  text: string;
  readings: Reading[];
}

const SAMPLE_SIZE = 200;
const LETTER_COUNT = 26;

export function listCsvColumns({ records, mapping }: CsvFile): CsvColumn[] {
  const headers = records[mapping.headerIndex ?? -1]?.cells ?? [];
  const sample = selectBodyRecords(records.slice(0, SAMPLE_SIZE), mapping.headerIndex);
  const columnCount = Math.max(headers.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    letter: getColumnLetter(index),
    header: headers[index] ?? '',
    example: sample.map((record) => getCell(record, index)).find(Boolean) ?? '',
  }));
}

/** A date of the file in both orders, one that they read differently when there is one. */
export function findDateExample({
  records,
  mapping,
}: CsvFile): Example<{ dateOrder: DateOrder; date: IsoDate | null }> {
  const texts = records.map((record) => getCell(record, mapping.dateColumn));
  const isAmbiguous = (text: string) => detectDateOrder(text) === 'either';
  const isAsymmetric = (text: string) =>
    isAmbiguous(text) && parseCsvDate(text, 'dayFirst') !== parseCsvDate(text, 'monthFirst');
  const example = texts.find(isAsymmetric);
  return {
    text: example ?? texts.find(isAmbiguous) ?? '',
    readings: (['dayFirst', 'monthFirst'] as const).map((dateOrder) => ({
      dateOrder,
      date: parseCsvDate(example ?? '', dateOrder),
    })),
  };
}

/** An amount of the file such as `1,250`, with each decimal separator. */
export function findAmountExample(
  { records, mapping }: CsvFile,
  exponent: number,
): Example<{ decimalSeparator: DecimalSeparator; cents: number }> {
  const text =
    listAmountColumns(mapping)
      .flatMap((column) => records.map((record) => getCell(record, column)))
      .find((cell) => detectDecimalSeparator(cell) === 'ambiguous') ?? '';
  return {
    text,
    readings: (['.', ','] as const).map((decimalSeparator) => ({
      decimalSeparator,
      cents: parseStatementAmount(text, decimalSeparator, exponent) ?? 0,
    })),
  };
}

function getColumnLetter(index: number): string {
  const prefix = index < LETTER_COUNT ? '' : getColumnLetter(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
}
