import { CHUNK_SIZE, yieldToEventLoop } from '../../domain/chunks';
import type { CsvDelimiter } from '../../domain/imports/csvMapping';
import { assertRowCount } from '../importLimits';

export interface CsvRecord {
  /** From 1, blank records included, as a spreadsheet numbers them. */
  rowNumber: number;
  /** Trimmed, without their quotes. */
  cells: string[];
}

interface Field {
  value: string;
  /** Index of the delimiter or line break that follows the field. */
  end: number;
}

/** A header is looked for in this many records, which do not count towards the row limit. */
export const MAX_PREAMBLE_RECORD_COUNT = 100;
const MAX_COLUMN_COUNT = 100;
/** Also bounds the search for a closing quote, which keeps the tokeniser linear. */
const MAX_FIELD_LENGTH = 4000;
/** Spreadsheets keep leading zeros with `="0012"`. */
const OPENING_QUOTE = /^ *=?"/;

/** Splits `text` into its non-blank records. */
export async function tokenizeCsv(text: string, delimiter: CsvDelimiter): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  const fieldEnd = new RegExp(`[${delimiter}\\r\\n]|$`, 'g');
  let position = 0;

  for (let rowNumber = 1; position < text.length; rowNumber++) {
    const cells: string[] = [];
    let field: Field;
    do {
      field = readField(text, position, delimiter, fieldEnd);
      if (cells.length < MAX_COLUMN_COUNT)
        cells.push(field.value.slice(0, MAX_FIELD_LENGTH).trim());
      position = field.end + (text.startsWith('\r\n', field.end) ? 2 : 1);
    } while (text[field.end] === delimiter);

    if (rowNumber % CHUNK_SIZE === 0) await yieldToEventLoop();
    if (!cells.some(Boolean)) continue;
    records.push({ rowNumber, cells });
    assertRowCount(records.length - MAX_PREAMBLE_RECORD_COUNT);
  }
  return records;
}

/** Rows may be shorter than the header, and an unmapped column is null. */
export function getCell(record: CsvRecord, column: number | null): string {
  return column === null ? '' : (record.cells[column] ?? '');
}

function readField(text: string, start: number, delimiter: string, fieldEnd: RegExp): Field {
  const end = findMatchIndex(text, fieldEnd, start);
  const value = text.slice(start, end);
  const openingQuote = OPENING_QUOTE.exec(value);
  if (!openingQuote) return { value, end };

  const contentStart = start + openingQuote[0].length;
  const content = text.slice(contentStart, contentStart + MAX_FIELD_LENGTH);
  const length = findStrictClosingQuote(content, delimiter) ?? findClosingQuote(content, delimiter);
  if (length === null) return { value, end };
  return {
    value: content.slice(0, length).replace(/""/g, '"'),
    end: findMatchIndex(text, fieldEnd, contentStart + length),
  };
}

function findMatchIndex(text: string, pattern: RegExp, start: number): number {
  pattern.lastIndex = start;
  return pattern.exec(text)?.index ?? text.length;
}

/** RFC 4180: the first quote that is not doubled, provided that the field ends there. */
function findStrictClosingQuote(content: string, delimiter: string): number | null {
  let index = content.indexOf('"');
  while (index !== -1 && content[index + 1] === '"') index = content.indexOf('"', index + 2);
  return index !== -1 && isFieldEnd(content, index + 1, delimiter) ? index : null;
}

/**
 * For a field whose inner quotes are not escaped: the first quote that ends a field and leaves the
 * inner quotes paired, else the first that ends a field.
 */
function findClosingQuote(content: string, delimiter: string): number | null {
  let firstCandidate: number | null = null;
  let innerQuoteCount = 0;
  for (let index = content.indexOf('"'); index !== -1; index = content.indexOf('"', index + 1)) {
    if (firstCandidate !== null && /[\r\n]/.test(content.slice(firstCandidate, index))) break;
    if (content[index - 1] === delimiter) break;
    if (isFieldEnd(content, index + 1, delimiter)) {
      if (innerQuoteCount % 2 === 0) return index;
      firstCandidate ??= index;
    }
    innerQuoteCount++;
  }
  return firstCandidate;
}

function isFieldEnd(content: string, start: number, delimiter: string): boolean {
  let index = start;
  while (content[index] === ' ') index++;
  const character = content[index] ?? '\n';
  return character === delimiter || character === '\n' || character === '\r';
}
