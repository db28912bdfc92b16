import { negateCents, sumCents } from './money';

export const ACCOUNT_TYPES = ['asset', 'liability', 'equity', 'income', 'expense'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export type AccountRole = 'suspense' | 'openingBalance' | 'revaluationReserve' | 'transferClearing';

export const ACCOUNT_COLORS = [
  'blue',
  'orange',
  'pink',
  'violet',
  'teal',
  'green',
  'slate',
  'amber',
] as const;
export type AccountColor = (typeof ACCOUNT_COLORS)[number];

export interface Account {
  id: number;
  code: string;
  /** Null while a seeded account keeps its name, which follows the language. */
  customName: string | null;
  /** Key in the seeded chart of accounts; null for an account that the user created. */
  seedKey: string | null;
  type: AccountType;
  parentId: number | null;
  bankId: number | null;
  isCash: boolean;
  isArchived: boolean;
  role: AccountRole | null;
  /** An Ionicons glyph name. */
  icon: string;
  color: AccountColor;
}

export interface NamedAccount extends Account {
  name: string;
}

export interface Bank {
  id: number;
  name: string;
}

export interface DebitCredit {
  debitCents: number;
  creditCents: number;
}

export interface AccountTotals extends DebitCredit {
  lineCount: number;
}

export function isBalanceSheetType(type: AccountType): boolean {
  return type !== 'income' && type !== 'expense';
}

/** What money was for: an income or expense account, or suspense while that is unknown. */
export function isCategoryAccount({ type, role }: Account): boolean {
  return type === 'income' || type === 'expense' || role === 'suspense';
}

/** Where money is held or owed. */
export function isPaymentAccount({ type }: Pick<Account, 'type'>): boolean {
  return type === 'asset' || type === 'liability';
}

/** Converts debit minus credit to the balance of an account of `type`, and the reverse. */
export function applyAccountSign(type: AccountType, cents: number): number {
  return type === 'asset' || type === 'expense' ? cents : negateCents(cents);
}

export function calculateAccountBalance(type: AccountType, totals?: DebitCredit): number {
  return totals ? applyAccountSign(type, totals.debitCents - totals.creditCents) : 0;
}

export function sumBalances<Item extends Account>(
  accounts: readonly Item[],
  getTotals: (account: Item) => DebitCredit | undefined,
): number {
  return sumCents(accounts, (account) => calculateAccountBalance(account.type, getTotals(account)));
}

export function getSystemAccount<Item extends Account>(
  accounts: readonly Item[],
  role: AccountRole,
): Item {
  const account = accounts.find((candidate) => candidate.role === role);
  if (!account) throw new Error(`Missing system account: role=${role}`);
  return account;
}
