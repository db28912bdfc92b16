import {
  calculateAccountBalance,
  sumBalances,
  type Account,
  type AccountType,
  type DebitCredit,
} from '../accounts';
import { buildAccountTree, type AccountNode } from '../accountTree';
import { calculateChangeRatio, sumCents } from '../money';

/** Has an item only for the accounts that a report shows. */
export type TotalsByAccountId = ReadonlyMap<number, DebitCredit>;

export interface ComparedAmount {
  amountCents: number;
  /** Null when there is no prior year, which differs from zero. */
  priorCents: number | null;
}

export interface ReportRow extends ComparedAmount {
  accountId: number;
  /** The lines posted to a parent account itself, listed among its children so that they add up. */
  isOwnLines: boolean;
  /** False for an account that only the prior year uses. */
  hasCurrentLines: boolean;
  children: ReportRow[];
}

export interface ReportSection extends ComparedAmount {
  rows: ReportRow[];
}

/** The accounts of `type` that have totals in either period, with subtotals, largest first. */
export function buildReportSection(
  accounts: readonly Account[],
  type: AccountType,
  totals: TotalsByAccountId,
  priorTotals: TotalsByAccountId | null = null,
): ReportSection {
  const sumRows = (rows: readonly ReportRow[]): ComparedAmount => ({
    amountCents: sumCents(rows, (row) => row.amountCents),
    priorCents: priorTotals && sumCents(rows, (row) => row.priorCents ?? 0),
  });

  function buildRow({ account, children }: AccountNode<Account>): ReportRow | null {
    const ownRow: ReportRow = {
      accountId: account.id,
      isOwnLines: false,
      hasCurrentLines: totals.has(account.id),
      amountCents: calculateAccountBalance(type, totals.get(account.id)),
      priorCents: priorTotals && calculateAccountBalance(type, priorTotals.get(account.id)),
      children: [],
    };
    const hasOwnLines = ownRow.hasCurrentLines || Boolean(priorTotals?.has(account.id));
    const childRows = buildRows(children);
    if (childRows.length === 0) return hasOwnLines ? ownRow : null;

    if (hasOwnLines) childRows.push({ ...ownRow, isOwnLines: true });
    const hasCurrentLines = childRows.some((row) => row.hasCurrentLines);
    return { ...ownRow, ...sumRows(childRows), hasCurrentLines, children: childRows };
  }

  function buildRows(nodes: readonly AccountNode<Account>[]): ReportRow[] {
    const rows = nodes.map(buildRow).filter((row) => row !== null);
    return rows.sort((first, second) => second.amountCents - first.amountCents);
  }

  const rows = buildRows(buildAccountTree(accounts.filter((account) => account.type === type)));
  return { ...sumRows(rows), rows };
}

/** Income minus expenses. */
export function calculateSurplus(accounts: readonly Account[], totals: TotalsByAccountId): number {
  const sumType = (type: AccountType): number =>
    sumBalances(
      accounts.filter((account) => account.type === type),
      ({ id }) => totals.get(id),
    );
  return sumType('income') - sumType('expense');
}

/** Both are null without a prior year; the ratio is also null when the prior amount is zero. */
export function calculateChange({ amountCents, priorCents }: ComparedAmount): {
  changeCents: number | null;
  changeRatio: number | null;
} {
  return {
    changeCents: priorCents === null ? null : amountCents - priorCents,
    changeRatio: calculateChangeRatio(amountCents, priorCents),
  };
}
