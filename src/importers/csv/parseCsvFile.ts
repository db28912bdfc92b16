import { countMatches } from '../../domain/collections';
import type { Currency } from '../../domain/currencies';
import { AppError } from '../../domain/errors';
import type { CsvAmbiguity, CsvMapping, SavedCsvMapping } from '../../domain/imports/csvMapping';
import type { Statement } from '../../domain/imports/statement';
import { applyCsvMapping } from './applyCsvMapping';
import { splitWords } from './csvVocabulary';
import { detectDelimiter, findHeaderIndex } from './detectCsvLayout';
import { inferCsvMapping, type ParseOptions } from './inferCsvMapping';
import { type CsvRecord, tokenizeCsv } from './tokenizeCsv';

export type CsvLayout = Partial<Pick<CsvMapping, 'delimiter' | 'headerIndex'>>;

/** A CSV file as one mapping reads it. */
export interface CsvFile {
  format: 'csv';
  text: string;
  records: CsvRecord[];
  mapping: CsvMapping;
  ambiguities: CsvAmbiguity[];
  statements: [Statement];
}

/** Infers everything that `layout` does not give. Rejects text that is not a table of amounts. */
export async function parseCsvFile(
  text: string,
  options: ParseOptions,
  layout: CsvLayout = {},
): Promise<CsvFile> {
  if (/^\s*</.test(text)) throw new AppError('fileUnrecognized');
  const delimiter = layout.delimiter ?? (await detectDelimiter(text));
  const records = await tokenizeCsv(text, delimiter);
  const { headerIndex = findHeaderIndex(records) } = layout;
  const inferred = await inferCsvMapping(records, { delimiter, headerIndex }, options);
  if (!inferred) throw new AppError('fileUnrecognized');

  const statement = await applyCsvMapping(records, inferred.mapping, options.currency);
  const positiveCount = countMatches(statement.rows, ({ amountCents }) => amountCents > 0);
  const isMostlyPositive = positiveCount * 2 > statement.rows.length;
  const ambiguities = inferred.ambiguities.filter((kind) => kind !== 'sign' || isMostlyPositive);
  const { mapping } = inferred;
  return { format: 'csv', text, records, mapping, ambiguities, statements: [statement] };
}

/** Reads `file` again with other columns or notations. Its delimiter does not change. */
export async function remapCsvFile(
  file: CsvFile,
  mapping: CsvMapping,
  currency: Currency,
): Promise<CsvFile> {
  const statement = await applyCsvMapping(file.records, mapping, currency);
  return { ...file, mapping, statements: [statement] };
}

/**
 * Reads `file`, fresh from `parseCsvFile`, with the mapping that the user confirmed earlier.
 * Returns null when the layout has changed or the saved mapping reads fewer rows.
 */
export async function applySavedMapping(
  file: CsvFile,
  saved: SavedCsvMapping,
  currency: Currency,
): Promise<CsvFile | null> {
  if (saved.layoutKey !== buildLayoutKey(file)) return null;
  const inferred = file.mapping;
  const mapping: CsvMapping = {
    ...saved.mapping,
    headerIndex: saved.mapping.headerIndex === null ? null : inferred.headerIndex,
    // An earlier file may have had no fee, no credit or no decimals to show these.
    feeColumn: saved.mapping.feeColumn ?? inferred.feeColumn,
    statusColumn: saved.mapping.statusColumn ?? inferred.statusColumn,
    decimalSeparator: (file.ambiguities.includes('decimalSeparator') ? saved.mapping : inferred)
      .decimalSeparator,
  };
  const remappedFile = await remapCsvFile(file, mapping, currency);
  const countRows = ({ statements }: CsvFile) => statements[0].rows.length;
  return countRows(remappedFile) < countRows(file) ? null : { ...remappedFile, ambiguities: [] };
}

/** The delimiter and the header, or the number of columns in a file with no header. */
export function buildLayoutKey({ records, mapping }: CsvFile): string {
  const header = records[mapping.headerIndex ?? -1];
  const middleRecord = records[Math.floor(records.length / 2)];
  const columns = header ? header.cells.map(splitWords) : middleRecord?.cells.length;
  return JSON.stringify([mapping.delimiter, columns]);
}
