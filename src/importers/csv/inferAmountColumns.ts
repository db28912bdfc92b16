import { countMatches } from '../../domain/collections';
import type { CsvMapping } from '../../domain/imports/csvMapping';
import { isAmountText, parseStatementAmount } from '../statementAmounts';
import { type HeaderRole, isAccountCurrencyHeader } from './csvVocabulary';
import { type ColumnProfile } from './profileColumns';
import { measureBalanceFit } from './runningBalance';
import { type CsvRecord, getCell } from './tokenizeCsv';

export type AmountColumns = Pick<CsvMapping, 'amountColumn' | 'debitColumn' | 'creditColumn'>;

interface NumericColumn extends ColumnProfile {
  /** One item per sampled record. */
  cents: (number | null)[];
}

const SAMPLE_SIZE = 200;
const MAX_CANDIDATE_COUNT = 6;
/** Above this share of explained steps, a column is the running balance. */
export const MIN_BALANCE_FIT = 0.5;

/** By header where the headers are known, else by values. Null when no column holds amounts. */
export function inferAmountColumns(
  columns: readonly ColumnProfile[],
  records: readonly CsvRecord[],
): AmountColumns | null {
  const findColumn = (role: HeaderRole) => {
    const named = columns.filter((column) => column.role === role && column.kind !== 'date');
    const filled = named.filter(({ values }) => values.some(isAmountText));
    return (
      filled.find(({ header }) => isAccountCurrencyHeader(header)) ??
      filled[0] ??
      named.find(({ kind }) => kind === 'empty')
    );
  };
  const [amount, payment] = [findColumn('amount'), findColumn('payment')];
  let [debit, credit] = [findColumn('debit'), findColumn('credit')];
  // "Payments" is money out beside "Receipts", and money in beside "Charges".
  if (debit) credit ??= payment;
  else if (credit) debit = payment;

  const isPairFilled = debit?.kind !== 'empty' || credit?.kind !== 'empty';
  if (debit && credit && (isPairFilled || !amount)) return createPair(debit, credit);
  if (amount) return createSingle(amount);

  const inferredColumns = inferFromValues(columns, records);
  if (inferredColumns?.amountColumn === null || (!debit && !credit)) return inferredColumns;
  return createPair(debit, credit);
}

function inferFromValues(
  columns: readonly ColumnProfile[],
  records: readonly CsvRecord[],
): AmountColumns | null {
  const sample = records.slice(0, SAMPLE_SIZE);
  const numericColumns = columns
    .filter(({ kind, role }) => kind === 'number' && !['ignored', 'foreign', 'fee'].includes(role))
    .sort((first, second) => Number(hasMoneyNotation(second)) - Number(hasMoneyNotation(first)))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((column) => ({
      ...column,
      cents: sample.map((record) => parseStatementAmount(getCell(record, column.index), '.', 2)),
    }));
  const candidates = numericColumns.filter(({ role }) => role !== 'balance');
  const pairs = candidates.flatMap((first) =>
    candidates
      .filter((second) => second !== first && isExclusivePair(first, second, records))
      .map((second) => [first, second] as const),
  );

  return (
    findByRunningBalance(candidates, pairs, numericColumns) ??
    findPairWithoutBalance(pairs) ??
    findSingleWithoutBalance(candidates, records.length)
  );
}

type ColumnPair = readonly [NumericColumn, NumericColumn];

function findByRunningBalance(
  candidates: readonly NumericColumn[],
  pairs: readonly ColumnPair[],
  balances: readonly NumericColumn[],
): AmountColumns | null {
  const readings = [
    ...pairs.map(([debit, credit]) => ({
      columns: createPair(debit, credit),
      amounts: debit.cents.map(
        (cents, index) => Math.abs(credit.cents[index] ?? 0) - Math.abs(cents ?? 0),
      ),
    })),
    ...candidates.map((column) => ({ columns: createSingle(column), amounts: column.cents })),
    // A falling balance beside positive amounts: debits with no credit, or a card's charges.
    ...candidates.map((column) => ({
      columns: hasNegativeValue(column) ? createSingle(column) : createPair(column, undefined),
      amounts: column.cents.map((cents) => -(cents ?? 0)),
    })),
  ];

  let best: { columns: AmountColumns | null; fit: number } = {
    columns: null,
    fit: MIN_BALANCE_FIT,
  };
  for (const { columns, amounts } of readings) {
    for (const balance of balances) {
      if (Object.values(columns).includes(balance.index) || isCounter(balance)) continue;
      const fit = measureBalanceFit(amounts, balance.cents);
      if (fit > best.fit) best = { columns, fit };
    }
  }
  return best.columns;
}

/** With no balance to tell them apart, the debit is the negative column, else the left one. */
function findPairWithoutBalance(pairs: readonly ColumnPair[]): AmountColumns | null {
  const pair = pairs.find(([first, second]) => first.index < second.index);
  if (!pair) return null;
  const [left, right] = pair;
  const isReversed =
    left.role === 'credit' ||
    right.role === 'debit' ||
    (hasNegativeValue(right) && !hasNegativeValue(left));
  return isReversed ? createPair(right, left) : createPair(left, right);
}

function findSingleWithoutBalance(
  candidates: readonly NumericColumn[],
  recordCount: number,
): AmountColumns | null {
  const filledColumns = candidates.filter(
    (column) => column.filledCount * 2 >= recordCount && !isCounter(column),
  );
  const column = filledColumns.find(hasNegativeValue) ?? filledColumns[0];
  return column ? createSingle(column) : null;
}

/** True when nearly every record has a non-zero amount in exactly one of the two columns. */
function isExclusivePair(
  first: ColumnProfile,
  second: ColumnProfile,
  records: readonly CsvRecord[],
): boolean {
  const hasAmount = (record: CsvRecord, column: number) => /[1-9]/.test(getCell(record, column));
  const sample = records.slice(0, SAMPLE_SIZE);
  const exclusiveCount = countMatches(
    sample,
    (record) => hasAmount(record, first.index) !== hasAmount(record, second.index),
  );
  const isUsed = ({ index }: ColumnProfile) => records.some((record) => hasAmount(record, index));
  // A cheque number beside a full amount column overlaps it wherever it is filled.
  const isOverlapping = (column: ColumnProfile, other: ColumnProfile) =>
    records.every((record) => !hasAmount(record, column.index) || hasAmount(record, other.index));
  return (
    exclusiveCount >= sample.length * 0.75 &&
    isUsed(first) &&
    isUsed(second) &&
    !isOverlapping(first, second) &&
    !isOverlapping(second, first)
  );
}

/** A row number, or an account or reference number. */
function isCounter(column: NumericColumn): boolean {
  if (hasMoneyNotation(column)) return false;
  const numbers = column.values.map(Number);
  const isSequence = numbers.slice(1).every((number, index) => {
    return Math.abs(number - (numbers[index] ?? 0)) === 1;
  });
  return (
    (numbers.length > 1 && isSequence) || column.values.some((value) => /^0\d|\d{9}/.test(value))
  );
}

function hasMoneyNotation({ values }: ColumnProfile): boolean {
  return values.some((value) => /\D/.test(value));
}

function hasNegativeValue({ values }: ColumnProfile): boolean {
  return values.some((value) => (parseStatementAmount(value, '.', 2) ?? 0) < 0);
}

function createSingle({ index }: ColumnProfile): AmountColumns {
  return { amountColumn: index, debitColumn: null, creditColumn: null };
}

function createPair(debit?: ColumnProfile, credit?: ColumnProfile): AmountColumns {
  return {
    amountColumn: null,
    debitColumn: debit?.index ?? null,
    creditColumn: credit?.index ?? null,
  };
}
