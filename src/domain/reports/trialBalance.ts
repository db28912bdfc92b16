import {
  calculateAccountBalance,
  isBalanceSheetType,
  type Account,
  type AccountType,
  type DebitCredit,
} from '../accounts';
import type { DateRange } from '../dates';
import { getNetCents, sumLines } from '../entries';
import { negateCents } from '../money';
import { normalizeSearchText } from '../text';
import { calculateSurplus, type TotalsByAccountId } from './reportRows';

export interface TrialBalanceAmounts extends DebitCredit {
  /** With the account's own sign. In the total row, debit minus credit. */
  balanceCents: number;
}

export interface TrialBalanceYears {
  current: TrialBalanceAmounts;
  /** Null when there is no prior year. */
  prior: TrialBalanceAmounts | null;
}

export interface TrialBalanceRow extends TrialBalanceYears {
  /** Null for retained earnings. A parent account's row holds its own lines only. */
  accountId: number | null;
}

export interface TrialBalance {
  range: DateRange;
  priorRange: DateRange | null;
  /** In the order of the account codes, then retained earnings. */
  rows: TrialBalanceRow[];
  total: TrialBalanceYears;
}

export interface TrialBalanceYear {
  range: DateRange;
  /** Every line before the year. */
  openingTotals: TotalsByAccountId;
  yearTotals: TotalsByAccountId;
}

export interface TrialBalanceSort {
  column: 'code' | 'name' | keyof TrialBalanceAmounts;
  /** The year whose amounts are compared. */
  year: keyof TrialBalanceYears;
  isDescending: boolean;
}

const NO_MOVEMENT: DebitCredit = { debitCents: 0, creditCents: 0 };

export function buildTrialBalance(
  accounts: readonly Account[],
  year: TrialBalanceYear,
  priorYear: TrialBalanceYear | null,
): TrialBalance {
  const accountRows = accounts.map((account) => ({
    accountId: account.id,
    current: calculateAccountAmounts(account, year),
    prior: priorYear && calculateAccountAmounts(account, priorYear),
  }));
  const retainedEarningsRow = {
    accountId: null,
    current: calculateRetainedEarnings(accounts, year),
    prior: priorYear && calculateRetainedEarnings(accounts, priorYear),
  };
  const rows = [...accountRows, retainedEarningsRow].filter(
    ({ current, prior }) => hasAmounts(current) || hasAmounts(prior),
  );
  return {
    range: year.range,
    priorRange: priorYear?.range ?? null,
    rows,
    total: {
      current: sumAmounts(rows.map((row) => row.current)),
      prior: priorYear && sumAmounts(rows.map((row) => row.prior ?? NO_MOVEMENT)),
    },
  };
}

/** `rows` are in code order, which rows with equal values keep. */
export function sortTrialBalanceRows<Row extends TrialBalanceRow & { name: string }>(
  rows: readonly Row[],
  { column, year, isDescending }: TrialBalanceSort,
): Row[] {
  if (column === 'code') return isDescending ? [...rows].reverse() : [...rows];
  const getValue = (row: Row): string | number =>
    column === 'name' ? normalizeSearchText(row.name) : (row[year]?.[column] ?? 0);
  const direction = isDescending ? -1 : 1;
  return [...rows].sort((first, second) => {
    const [firstValue, secondValue] = [getValue(first), getValue(second)];
    if (firstValue === secondValue) return 0;
    return firstValue < secondValue ? -direction : direction;
  });
}

export function hasAmounts(amounts: DebitCredit | null): boolean {
  return amounts !== null && amounts.debitCents + amounts.creditCents > 0;
}

function calculateAccountAmounts(account: Account, year: TrialBalanceYear): TrialBalanceAmounts {
  const openingTotals = year.openingTotals.get(account.id) ?? NO_MOVEMENT;
  const openingNetCents = isBalanceSheetType(account.type) ? getNetCents(openingTotals) : 0;
  return addOpeningBalance(account.type, openingNetCents, year.yearTotals.get(account.id));
}

function calculateRetainedEarnings(
  accounts: readonly Account[],
  year: TrialBalanceYear,
): TrialBalanceAmounts {
  return addOpeningBalance('equity', negateCents(calculateSurplus(accounts, year.openingTotals)));
}

function addOpeningBalance(
  type: AccountType,
  openingNetCents: number,
  movement: DebitCredit = NO_MOVEMENT,
): TrialBalanceAmounts {
  const totals = {
    debitCents: movement.debitCents + Math.max(openingNetCents, 0),
    creditCents: movement.creditCents + Math.max(-openingNetCents, 0),
  };
  return { ...totals, balanceCents: calculateAccountBalance(type, totals) };
}

function sumAmounts(amounts: readonly DebitCredit[]): TrialBalanceAmounts {
  const totals = sumLines(amounts);
  return { ...totals, balanceCents: getNetCents(totals) };
}
