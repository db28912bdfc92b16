import { CSV_DELIMITERS, type CsvDelimiter } from '../../domain/imports/csvMapping';
import { isAmountText } from '../statementAmounts';
import { isDateText } from './csvDates';
import { classifyHeader, type HeaderRole } from './csvVocabulary';
import { type CsvRecord, MAX_PREAMBLE_RECORD_COUNT, tokenizeCsv } from './tokenizeCsv';

const SAMPLE_LENGTH = 32_000;
const DATE_ROLES: HeaderRole[] = ['postingDate', 'operationDate', 'otherDate'];
const AMOUNT_ROLES: HeaderRole[] = ['amount', 'debit', 'credit'];

/** The delimiter that yields the most records with a date and an amount. */
export async function detectDelimiter(text: string): Promise<CsvDelimiter> {
  let best: { delimiter: CsvDelimiter; score: number } = { delimiter: ',', score: 0 };
  for (const delimiter of CSV_DELIMITERS) {
    const records = await tokenizeCsv(text.slice(0, SAMPLE_LENGTH), delimiter);
    const score = records
      .slice(0, MAX_PREAMBLE_RECORD_COUNT + 20)
      .filter((record) => isDataRecord(record) || isKnownHeader(record)).length;
    if (score > best.score) best = { delimiter, score };
  }
  return best.delimiter;
}

/** The widest record that names a date and an amount, else a line of text above the data. */
export function findHeaderIndex(records: readonly CsvRecord[]): number | null {
  const leadingRecords = records.slice(0, MAX_PREAMBLE_RECORD_COUNT);
  const [knownHeader] = leadingRecords
    .filter(isKnownHeader)
    .sort((first, second) => countFilledCells(second) - countFilledCells(first));
  const firstTableIndex = findFirstTableIndex(leadingRecords);

  if (knownHeader) {
    // A later section may have a wider header; the rows above it are still transactions.
    const firstHeader = leadingRecords.slice(0, firstTableIndex).filter(isKnownHeader).pop();
    return records.indexOf(firstHeader ?? knownHeader);
  }
  const firstData = leadingRecords[firstTableIndex];
  if (!firstData) return null;
  const dateColumn = firstData.cells.findIndex(isDateText);
  const header = leadingRecords
    .slice(0, firstTableIndex)
    .filter((record) => isTextRecord(record) && record.cells[dateColumn])
    .filter((record) => countFilledCells(record) >= Math.min(3, countFilledCells(firstData)))
    .pop();
  return header ? records.indexOf(header) : null;
}

/** The records below the header or, with none, the table without its balance lines. */
export function selectBodyRecords(
  records: readonly CsvRecord[],
  headerIndex: number | null,
): CsvRecord[] {
  if (headerIndex !== null) return records.slice(headerIndex + 1);

  const firstIndex = records.findIndex(isDataRecord);
  let lastIndex = records.length - 1;
  while (lastIndex > firstIndex && !records[lastIndex]?.cells.some(isDateText)) lastIndex--;
  const innerCellCounts = new Set(
    records.slice(firstIndex + 1, lastIndex).map((record) => record.cells.length),
  );
  const isBalanceLine = (record: CsvRecord, index: number) =>
    (index === firstIndex || index === lastIndex) &&
    innerCellCounts.size > 0 &&
    !innerCellCounts.has(record.cells.length);
  return records.filter((record, index) => !isBalanceLine(record, index));
}

export function isDataRecord({ cells }: CsvRecord): boolean {
  const dateColumn = cells.findIndex(isDateText);
  return (
    dateColumn !== -1 && cells.some((cell, column) => column !== dateColumn && isAmountText(cell))
  );
}

/** The first data record of the commonest shape: a preamble may hold a date and an amount too. */
function findFirstTableIndex(records: readonly CsvRecord[]): number {
  const shapes = records.map((record) =>
    isDataRecord(record) ? `${record.cells.length}:${record.cells.findIndex(isDateText)}` : null,
  );
  let best = { index: records.length, count: 0 };
  shapes.forEach((shape, index) => {
    if (shape === null || shapes.indexOf(shape) !== index) return;
    const count = shapes.filter((other) => other === shape).length;
    if (count >= best.count) best = { index, count };
  });
  return best.index;
}

function isKnownHeader(record: CsvRecord): boolean {
  if (!isTextRecord(record)) return false;
  const roles = record.cells.map(classifyHeader);
  return [DATE_ROLES, AMOUNT_ROLES].every((group) => roles.some((role) => group.includes(role)));
}

function isTextRecord({ cells }: CsvRecord): boolean {
  return !cells.some((cell) => isDateText(cell) || isAmountText(cell));
}

function countFilledCells({ cells }: CsvRecord): number {
  return cells.filter(Boolean).length;
}
