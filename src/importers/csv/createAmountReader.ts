import { countMatches } from '../../domain/collections';
import type { CsvMapping } from '../../domain/imports/csvMapping';
import { negateCents } from '../../domain/money';
import { parseStatementAmount } from '../statementAmounts';
import { parseDirection } from './csvVocabulary';
import { isBlankCell } from './profileColumns';
import { type CsvRecord, getCell } from './tokenizeCsv';

/** Returns a record's amount, positive for money in, or null when it cannot be read. */
type AmountReader = (record: CsvRecord) => number | null;

export function createAmountReader(
  records: readonly CsvRecord[],
  mapping: CsvMapping,
  exponent: number,
): AmountReader {
  const parseCell = (record: CsvRecord, column: number | null) =>
    parseStatementAmount(getCell(record, column), mapping.decimalSeparator, exponent);

  /** The bank's usual sign in the column counts as positive, so the other sign is a reversal. */
  function createMagnitudeReader(column: number | null): AmountReader {
    if (column === null) return () => 0;
    const cells = records.map((record) => getCell(record, column));
    const amountCells = cells.filter((cell) => /[1-9]/.test(cell));
    const negativeCount = countMatches(amountCells, (cell) => /[-−–(]|D[RB]?$/.test(cell));
    const isUsuallyNegative = negativeCount * 2 > amountCells.length;
    return (record) => {
      if (isEmptyAmount(getCell(record, column))) return 0;
      const cents = parseCell(record, column);
      return cents !== null && isUsuallyNegative ? negateCents(cents) : cents;
    };
  }

  const readDebit = createMagnitudeReader(mapping.debitColumn);
  const readCredit = createMagnitudeReader(mapping.creditColumn);
  const readFee = createMagnitudeReader(mapping.feeColumn);

  function readPair(record: CsvRecord): number | null {
    if (getAmountText(record, mapping) === '') return null;
    return subtractCents(readCredit(record), readDebit(record));
  }

  function readSingle(record: CsvRecord): number | null {
    const cents = parseCell(record, mapping.amountColumn);
    if (!cents) return cents;
    if (mapping.directionColumn === null) return mapping.isSignInverted ? -cents : cents;
    const direction = parseDirection(getCell(record, mapping.directionColumn));
    return direction === null ? null : direction * Math.abs(cents);
  }

  const readAmount = mapping.amountColumn === null ? readPair : readSingle;
  return (record) => subtractCents(readAmount(record), readFee(record));
}

/** The filled amount cells of a record, as the file spells them. */
export function getAmountText(record: CsvRecord, mapping: CsvMapping): string {
  return listAmountColumns(mapping)
    .map((column) => getCell(record, column))
    .filter((cell) => !isEmptyAmount(cell))
    .join(' ');
}

export function listAmountColumns(
  mapping: Pick<CsvMapping, 'amountColumn' | 'debitColumn' | 'creditColumn'>,
): number[] {
  if (mapping.amountColumn !== null) return [mapping.amountColumn];
  return [mapping.debitColumn, mapping.creditColumn].filter((column) => column !== null);
}

function isEmptyAmount(cell: string): boolean {
  return cell === '-' || isBlankCell(cell);
}

function subtractCents(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : first - second;
}
