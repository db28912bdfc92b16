import { execFileSync } from 'node:child_process';
import { addDays, type DateRange } from '../../src/domain/dates';

/** Cents by full account name, without the zero amounts. */
export type CentsByName = Record<string, number>;

interface HledgerAmount {
  aquantity: { decimalMantissa: number; decimalPlaces: number };
}

export interface Journal {
  bytes: Uint8Array;
  currencyExponent: number;
}

export function runHledger(journal: Journal, args: string[]): string {
  return execFileSync('hledger', ['--file=-', ...args], {
    input: journal.bytes,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    maxBuffer: 100_000_000,
  });
}

/** hledger's end date is exclusive. */
export function toPeriodArgs({ startDate, endDate }: Partial<DateRange>): string[] {
  return [
    ...(startDate ? [`--begin=${startDate}`] : []),
    ...(endDate ? [`--end=${addDays(endDate, 1)}`] : []),
  ];
}

/** `hledger balance`: debit minus credit of each account's own postings. */
export function getBalances(journal: Journal, args: string[]): CentsByName {
  const [rows] = JSON.parse(runHledger(journal, ['balance', '--flat', '-O', 'json', ...args]));
  return omitZeros(
    rows.map(([name, , , amounts]: [string, string, number, HledgerAmount[]]) => [
      name,
      toCents(journal, amounts),
    ]),
  );
}

/** `hledger bse` or `is`: every account with its sub-accounts, signed as in a statement. */
export function getStatement(journal: Journal, args: string[]): CentsByName {
  const report = JSON.parse(runHledger(journal, [...args, '--tree', '--no-elide', '-O', 'json']));
  const rows = report.cbrSubreports.flatMap(([, subreport]) => subreport.prRows);
  return omitZeros([
    ...rows.map((row) => [row.prrName, toCents(journal, row.prrAmounts[0] ?? [])]),
    ['net', toCents(journal, report.cbrTotals.prrAmounts[0] ?? [])],
  ]);
}

export function omitZeros(entries: (readonly [string, number])[]): CentsByName {
  return Object.fromEntries(entries.filter(([, cents]) => cents !== 0));
}

function toCents({ currencyExponent }: Journal, [amount]: HledgerAmount[]): number {
  if (!amount) return 0;
  const { decimalMantissa, decimalPlaces } = amount.aquantity;
  return decimalMantissa * 10 ** (currencyExponent - decimalPlaces);
}
