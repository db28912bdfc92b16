import { mapInChunks } from '../../domain/chunks';
import { countMatches } from '../../domain/collections';
import type { CsvMapping } from '../../domain/imports/csvMapping';
import { parseStatementAmount } from '../statementAmounts';
import { createAmountReader } from './createAmountReader';
import { parseDirection } from './csvVocabulary';
import { MIN_BALANCE_FIT } from './inferAmountColumns';
import { inferDecimalSeparator } from './inferNotation';
import { type ColumnProfile } from './profileColumns';
import { measureBalanceFit } from './runningBalance';
import { type CsvRecord, getCell } from './tokenizeCsv';

const SAMPLE_SIZE = 500;
const MAX_BALANCE_CANDIDATE_COUNT = 4;

interface DirectionEvidence {
  changes: Partial<CsvMapping>;
  isSignConfirmed: boolean;
}

/** What a D/C column says of a single amount column. */
export function inspectDirectionColumn(
  columns: readonly ColumnProfile[],
  records: readonly CsvRecord[],
  amountColumn: number | null,
): DirectionEvidence {
  const column = columns.find(
    ({ kind, role, header }) =>
      kind === 'direction' &&
      role !== 'status' &&
      !/card|carte|account|compte|cat[eé]gor/i.test(header),
  );
  if (!column || amountColumn === null) return { changes: {}, isSignConfirmed: false };

  const rows = records
    .slice(0, SAMPLE_SIZE)
    .map((record) => ({
      direction: parseDirection(getCell(record, column.index)),
      sign: Math.sign(parseStatementAmount(getCell(record, amountColumn), '.', 2) ?? 0),
    }))
    .filter(({ sign }) => sign !== 0);
  const negativeCount = countMatches(rows, ({ sign }) => sign < 0);
  const debitCount = countMatches(rows, ({ direction }) => direction === -1);
  const agreementCount = countMatches(rows, ({ direction, sign }) => direction === sign);

  const isUnsigned = negativeCount === 0 || negativeCount * 2 < debitCount;
  const isContradicted = agreementCount === 0 && debitCount > 0;
  if (isUnsigned || isContradicted) {
    return { changes: { directionColumn: column.index }, isSignConfirmed: true };
  }
  return { changes: {}, isSignConfirmed: agreementCount * 2 > rows.length };
}

/** What a running balance says of the sign and of a fee column. */
export async function inspectRunningBalance(
  freeColumns: readonly ColumnProfile[],
  records: readonly CsvRecord[],
  mapping: CsvMapping,
  exponent: number,
): Promise<DirectionEvidence> {
  const numericColumns = freeColumns.filter(({ kind }) => kind === 'number');
  const selectColumns = (role: string) => {
    const namedColumns = numericColumns.filter((column) => column.role === role);
    const unnamedColumns = numericColumns.filter((column) => column.role === 'unknown');
    return (namedColumns.length > 0 ? namedColumns : unnamedColumns).slice(
      0,
      MAX_BALANCE_CANDIDATE_COUNT,
    );
  };
  const readAmounts = (feeColumn: number | null, sample: readonly CsvRecord[]) =>
    mapInChunks(sample, createAmountReader(sample, { ...mapping, feeColumn }, exponent));

  const feeColumns = selectColumns('fee').map(({ index }) => index);
  // The first fee may come on the last row.
  const sample = feeColumns.length > 0 ? records : records.slice(0, SAMPLE_SIZE);
  let best = { feeColumn: null as number | null, fit: 0 };

  for (const { index, values } of selectColumns('balance')) {
    const separator = (await inferDecimalSeparator(values, exponent)).value;
    const balances = await mapInChunks(sample, (record) =>
      parseStatementAmount(getCell(record, index), separator, exponent),
    );
    for (const feeColumn of [null, ...feeColumns.filter((column) => column !== index)]) {
      const fit = measureBalanceFit(await readAmounts(feeColumn, sample), balances);
      if (fit > best.fit) best = { feeColumn, fit };
    }
  }
  const isSignConfirmed = best.fit >= MIN_BALANCE_FIT;
  return { changes: { feeColumn: isSignConfirmed ? best.feeColumn : null }, isSignConfirmed };
}
