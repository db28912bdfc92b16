import type { DateRange } from '../../domain/dates';
import type { JournalCursor, JournalFilter } from '../../domain/journal/journal';
import type { SearchTerm } from '../../domain/journal/parseJournalSearch';
import type { SqlValue } from '../Db';

/** A `JournalFilter` whose accounts and bank are resolved to every account id that they cover. */
export interface JournalQuery extends Pick<JournalFilter, 'range' | 'cashFlow'> {
  /** An entry needs a line in each group. Amounts are debit minus credit on the first. */
  accountGroups: readonly (readonly number[])[];
  searchTerms: readonly SearchTerm[];
}

/** Adds a parameter to the statement being built, and returns its placeholder. */
export type BindParameter = (value: SqlValue) => string;

export function createParameters(): { params: SqlValue[]; bind: BindParameter } {
  const params: SqlValue[] = [];
  return { params, bind: (value) => `?${params.push(value)}` };
}

const CASH_FLOW_OPERATORS = { inflow: '>', outflow: '<', both: '<>' };

/** The accounts, when the result is all their lines in the range: their index then answers alone. */
export function findSoleAccountGroup(query: JournalQuery): readonly number[] | undefined {
  const hasOtherCondition =
    query.accountGroups.length > 1 || query.searchTerms.length > 0 || query.cashFlow !== undefined;
  return hasOtherCondition ? undefined : query.accountGroups[0];
}

/** `cursor` replaces the end of `range`, so that the index seeks straight to it. */
export function buildRangeCondition(
  [dateColumn, idColumn]: [string, string],
  { startDate = '0000', endDate = '9999-12-31' }: Partial<DateRange>,
  cursor: JournalCursor | null,
  bind: BindParameter,
): string {
  const endCondition = cursor
    ? `(${dateColumn}, ${idColumn}) < (${bind(cursor.date)}, ${bind(cursor.id)})`
    : `${dateColumn} <= ${bind(endDate)}`;
  return `${dateColumn} >= ${bind(startDate)} AND ${endCondition}`;
}

/** The whole of `query`, as a condition on `entry AS e`. */
export function buildEntryCondition(
  query: JournalQuery,
  cursor: JournalCursor | null,
  bind: BindParameter,
): string {
  return [
    buildRangeCondition(['e.date', 'e.id'], query.range, cursor, bind),
    ...query.searchTerms.map((term) => buildTermCondition(term, bind)),
    ...(query.cashFlow ? [`e.cash_flow_cents ${CASH_FLOW_OPERATORS[query.cashFlow]} 0`] : []),
    ...query.accountGroups.map((ids) => `EXISTS (SELECT 1 ${buildGroupLines(ids, bind)})`),
  ].join(' AND ');
}

/** The amount of `entry AS e` that `query` shows and sums. */
export function buildAmountExpression(query: JournalQuery, bind: BindParameter): string {
  const [accountIds] = query.accountGroups;
  if (!accountIds) return query.cashFlow ? 'e.cash_flow_cents' : 'e.movement_cents';
  return `(SELECT sum(debit_cents - credit_cents) ${buildGroupLines(accountIds, bind)})`;
}

// The unary plus keeps SQLite on the index by entry, instead of scanning each account.
function buildGroupLines(accountIds: readonly number[], bind: BindParameter): string {
  return `FROM entry_line WHERE entry_id = e.id
    AND +account_id IN (SELECT value FROM json_each(${bind(JSON.stringify(accountIds))}))`;
}

// Unlike LIKE, instr gives `%` and `_` no meaning.
function buildTermCondition(term: SearchTerm, bind: BindParameter): string {
  const alternatives = [`instr(e.search_text, ${bind(term.text)})`];
  if (term.datePattern) alternatives.push(`e.date GLOB ${bind(term.datePattern)}`);
  if (term.amountCents) {
    const amount = bind(term.amountCents);
    alternatives.push(
      `e.total_cents = ${amount}`,
      `e.line_count > 2 AND EXISTS (
        SELECT 1 FROM entry_line WHERE entry_id = e.id AND debit_cents + credit_cents = ${amount})`,
    );
  }
  return `(${alternatives.join(' OR ')})`;
}
