import { mapInChunks } from '../../domain/chunks';
import { groupByKey } from '../../domain/collections';
import { type Currency, findCurrency } from '../../domain/currencies';
import type { CsvMapping } from '../../domain/imports/csvMapping';
import {
  type SkippedRow,
  type SkipReason,
  splitSkippedRows,
  type Statement,
  type StatementRow,
} from '../../domain/imports/statement';
import { sumCents } from '../../domain/money';
import { assertRowCount } from '../importLimits';
import { joinDescription } from '../joinDescription';
import { isAmountText } from '../statementAmounts';
import { createAmountReader, getAmountText, listAmountColumns } from './createAmountReader';
import { isDateText, parseCsvDate } from './csvDates';
import { isNotPostedStatus } from './csvVocabulary';
import { selectBodyRecords } from './detectCsvLayout';
import { isWordText } from './profileColumns';
import { classifyLabel, hasSummaryKeyword } from './summaryLines';
import { type CsvRecord, getCell } from './tokenizeCsv';

interface DescribedRecord extends CsvRecord {
  description: string;
}

export async function applyCsvMapping(
  records: readonly CsvRecord[],
  mapping: CsvMapping,
  defaultCurrency: Currency,
): Promise<Statement> {
  const headerCellCount = records[mapping.headerIndex ?? -1]?.cells.length ?? Infinity;
  const candidates = await mapInChunks(
    selectBodyRecords(records, mapping.headerIndex),
    (record) => {
      const mergedRecord = mergeSplitDescription(record, headerCellCount, mapping);
      const describedRecord = {
        ...mergedRecord,
        description: readDescription(mergedRecord, mapping),
      };
      return isTransaction(describedRecord, mapping) ? describedRecord : null;
    },
  );
  const transactions = candidates.filter((record) => record !== null);
  assertRowCount(transactions.length);

  const currency = findStatementCurrency(transactions, mapping.currencyColumn, defaultCurrency);
  const readAmount = createAmountReader(
    transactions,
    mapping,
    (currency ?? defaultCurrency).exponent,
  );
  const results = await mapInChunks(transactions, (record) =>
    readRow(record, readAmount(record), mapping, currency),
  );
  const { rows, skippedRows } = splitSkippedRows(results);
  return {
    accountNumber: null,
    isCreditCard: false,
    currencyCode: currency?.code ?? null,
    closingBalance: null,
    rows: removeAmbiguousSummaries(removeUnlabelledBalances(rows)),
    skippedRows,
  };
}

/** In a file of several currencies: `preferredCurrency` when present, else the commonest. */
export function findStatementCurrency(
  records: readonly CsvRecord[],
  currencyColumn: number | null,
  preferredCurrency: Currency,
): Currency | null {
  if (currencyColumn === null) return null;
  const recordsByCode = groupByKey(records, (record) =>
    getCell(record, currencyColumn).toUpperCase(),
  );
  if (recordsByCode.has(preferredCurrency.code)) return preferredCurrency;
  const currencies = [...recordsByCode]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([code]) => findCurrency(code));
  return currencies.find((currency) => currency !== undefined) ?? null;
}

/** An unquoted delimiter in the description pushes text into the amount column: joins it back. */
function mergeSplitDescription(
  record: CsvRecord,
  headerCellCount: number,
  mapping: CsvMapping,
): CsvRecord {
  const extraCount = record.cells.length - headerCellCount;
  if (extraCount <= 0) return record;
  const amountColumn = Math.min(...listAmountColumns(mapping));
  const column = mapping.descriptionColumns.filter((index) => index < amountColumn).pop();
  const amountCell = getCell(record, amountColumn);
  if (column === undefined || !isWordText(amountCell) || isAmountText(amountCell)) return record;

  const cells = [...record.cells];
  const parts = cells.slice(column, column + extraCount + 1);
  cells.splice(column, parts.length, parts.join(`${mapping.delimiter} `));
  return { ...record, cells };
}

/** When the mapped columns are empty, any text of the record is better than none. */
function readDescription(record: CsvRecord, mapping: CsvMapping): string {
  const otherColumns = [mapping.statusColumn, mapping.currencyColumn, mapping.directionColumn];
  const isFreeText = (cell: string, column: number) =>
    !otherColumns.includes(column) && isWordText(cell) && !isDateText(cell) && !isAmountText(cell);
  return (
    joinDescription(mapping.descriptionColumns.map((column) => getCell(record, column))) ||
    joinDescription(record.cells.filter(isFreeText))
  );
}

/** False for preamble, repeated header, balance, total and footer lines. */
function isTransaction(record: DescribedRecord, mapping: CsvMapping): boolean {
  if (isNotPostedStatus(getCell(record, mapping.statusColumn))) return true;

  const amountText = getAmountText(record, mapping);
  if (isDateText(getCell(record, mapping.dateColumn))) {
    if (amountText === '' && record.description === '') return false;
    const [firstLabel = ''] = mapping.descriptionColumns.map((column) => getCell(record, column));
    // "Solde" alone, before other text, is rather the purpose of a payment.
    if (firstLabel.includes(' ') && classifyLabel(firstLabel) === 'summary') return false;
    const labelKind = classifyLabel(record.description);
    return labelKind === 'transaction' || (labelKind === 'ambiguous' && isSingleAmount(amountText));
  }
  const hasLabel = mapping.descriptionColumns.some((column) => isWordText(getCell(record, column)));
  const hasAmount = amountText.split(' ').some(isAmountText) && !isDateText(amountText);
  return hasAmount && hasLabel && !hasSummaryKeyword(record.cells.join(' '));
}

/** A total line fills both the debit and the credit column. */
function isSingleAmount(amountText: string): boolean {
  return isAmountText(amountText.replace(/(?:^| )0+[.,]0+(?: |$)/, ''));
}

function readRow(
  record: DescribedRecord,
  amountCents: number | null,
  mapping: CsvMapping,
  currency: Currency | null,
): StatementRow | SkippedRow {
  const { rowNumber, description } = record;
  const buildSkippedRow = (reason: SkipReason, value: string) => ({
    rowNumber,
    description,
    reason,
    value,
  });

  const status = getCell(record, mapping.statusColumn);
  if (isNotPostedStatus(status)) return buildSkippedRow('notPosted', status);
  const dateText = getCell(record, mapping.dateColumn);
  const date = parseCsvDate(dateText, mapping.dateOrder);
  if (!date) return buildSkippedRow('invalidDate', dateText);
  if (amountCents === null) return buildSkippedRow('invalidAmount', getAmountText(record, mapping));
  if (amountCents === 0) return buildSkippedRow('zeroAmount', getAmountText(record, mapping));
  const currencyCode = getCell(record, mapping.currencyColumn).toUpperCase();
  if (currencyCode !== currency?.code && findCurrency(currencyCode)) {
    return buildSkippedRow('otherCurrency', currencyCode);
  }
  return { rowNumber, date, amountCents, description, fitId: null };
}

/** A first and a last row with no description, where the rows between lead from one to the other. */
function removeUnlabelledBalances(rows: StatementRow[]): StatementRow[] {
  const [first, last] = [rows[0], rows.at(-1)];
  if (rows.length < 3 || first?.description !== '' || last?.description !== '') return rows;
  const innerRows = rows.slice(1, -1);
  const movementCents = sumCents(innerRows, ({ amountCents }) => amountCents);
  return Math.abs(last.amountCents - first.amountCents) === Math.abs(movementCents) &&
    innerRows.every(({ description }) => description !== '')
    ? innerRows
    : rows;
}

/** At either end of the file, "Total" that sums the other rows, or a positive "New balance". */
function removeAmbiguousSummaries(rows: StatementRow[]): StatementRow[] {
  const totalCents = sumCents(rows, ({ amountCents }) => amountCents);
  return rows.filter(({ description, amountCents }, index) => {
    const isAtEnd = index === 0 || index === rows.length - 1;
    if (!isAtEnd || rows.length < 3 || classifyLabel(description) !== 'ambiguous') return true;
    return /balance/i.test(description) ? amountCents < 0 : amountCents * 2 !== totalCents;
  });
}
