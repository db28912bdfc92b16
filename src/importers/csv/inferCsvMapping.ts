import { filterInChunks } from '../../domain/chunks';
import type { Currency } from '../../domain/currencies';
import type { DateOrder } from '../../domain/dates';
import type { CsvAmbiguity, CsvMapping } from '../../domain/imports/csvMapping';
import { findStatementCurrency } from './applyCsvMapping';
import { listAmountColumns } from './createAmountReader';
import { isNotPostedStatus } from './csvVocabulary';
import { isDataRecord, selectBodyRecords } from './detectCsvLayout';
import { inferAmountColumns } from './inferAmountColumns';
import { inspectDirectionColumn, inspectRunningBalance } from './inferDirection';
import { inferDateOrder, inferDecimalSeparator } from './inferNotation';
import {
  inferCurrencyColumn,
  inferDateColumn,
  inferDescriptionColumns,
  inferStatusColumn,
} from './inferTextColumns';
import { profileColumns } from './profileColumns';
import { classifyLabel } from './summaryLines';
import { type CsvRecord, getCell } from './tokenizeCsv';

export interface ParseOptions {
  /** The profile's currency, whose exponent applies to a file that names none. */
  currency: Currency;
  /** The device's order, which only breaks a tie. */
  dateOrder: DateOrder;
}

interface InferredMapping {
  mapping: CsvMapping;
  /** Includes `sign` whenever nothing confirms the direction; the rows decide whether to ask. */
  ambiguities: CsvAmbiguity[];
}

/** Returns null when no column holds dates or none holds amounts. */
export async function inferCsvMapping(
  records: readonly CsvRecord[],
  layout: Pick<CsvMapping, 'delimiter' | 'headerIndex'>,
  options: ParseOptions,
): Promise<InferredMapping | null> {
  const headers = records[layout.headerIndex ?? -1]?.cells ?? [];
  const dataRecords = await selectDataRecords(selectBodyRecords(records, layout.headerIndex));
  const columns = await profileColumns(headers, dataRecords);

  const dateColumn = inferDateColumn(columns);
  const statusColumn = inferStatusColumn(columns);
  const postedRecords = await filterInChunks(
    dataRecords,
    (record) => !isNotPostedStatus(getCell(record, statusColumn)),
  );
  const amountColumns = inferAmountColumns(columns, postedRecords);
  if (dateColumn === null || !amountColumns) return null;

  const amountIndexes = listAmountColumns(amountColumns);
  const amountHeader = amountIndexes.map((index) => headers[index]).join(' ');
  const currencyColumn = inferCurrencyColumn(columns, amountHeader);
  const { exponent } =
    findStatementCurrency(dataRecords, currencyColumn, options.currency) ?? options.currency;
  const listCells = (index: number) => dataRecords.map((record) => getCell(record, index));
  const dateOrder = await inferDateOrder(listCells(dateColumn), options.dateOrder);
  const decimalSeparator = await inferDecimalSeparator(amountIndexes.flatMap(listCells), exponent);

  const usedIndexes = [dateColumn, statusColumn, currencyColumn, ...amountIndexes];
  const freeColumns = columns.filter(({ index }) => !usedIndexes.includes(index));
  const direction = inspectDirectionColumn(freeColumns, postedRecords, amountColumns.amountColumn);
  const mapping: CsvMapping = {
    ...layout,
    ...amountColumns,
    dateColumn,
    dateOrder: dateOrder.value,
    descriptionColumns: inferDescriptionColumns(freeColumns),
    decimalSeparator: decimalSeparator.value,
    directionColumn: null,
    isSignInverted: false,
    feeColumn: null,
    statusColumn,
    currencyColumn,
    ...direction.changes,
  };
  const balance = await inspectRunningBalance(freeColumns, postedRecords, mapping, exponent);

  const ambiguities: CsvAmbiguity[] = [];
  if (dateOrder.isAmbiguous) ambiguities.push('dateFormat');
  if (decimalSeparator.isAmbiguous) ambiguities.push('decimalSeparator');
  if (mapping.amountColumn !== null && !direction.isSignConfirmed && !balance.isSignConfirmed) {
    ambiguities.push('sign');
  }
  return { mapping: { ...mapping, ...balance.changes }, ambiguities };
}

/** Balance, total and footer lines would distort what the columns appear to hold. */
function selectDataRecords(records: readonly CsvRecord[]): Promise<CsvRecord[]> {
  const isSummary = ({ cells }: CsvRecord) =>
    cells.some((cell) => classifyLabel(cell) === 'summary');
  return filterInChunks(records, (record) => isDataRecord(record) && !isSummary(record));
}
