import { isCategoryAccount, isPaymentAccount, type Account } from '../accounts';
import type { IsoDate } from '../dates';
import type { EntryDraft } from '../entries';
import { parseAmountCents } from '../money';
import { findAccount, type AccountsById } from './categories';
import { EMPTY_LINE, isBlankLine, type LineValues } from './lineValues';

export const SIMPLE_KINDS = ['expense', 'income', 'transfer'] as const;
export type SimpleKind = (typeof SIMPLE_KINDS)[number];

/** A two-line entry, described without debits and credits. */
export interface SimpleValues {
  kind: SimpleKind;
  amount: string;
  /** The bank account, card or wallet. */
  accountId: number | null;
  /** The category, or the other account of a transfer. */
  counterAccountId: number | null;
  /** The money enters `accountId`. On an expense, that makes a refund. */
  isInflow: boolean;
}

/** `mode` says whether `simple` or `lines` holds the entry. */
export interface EntryFormValues {
  mode: 'simple' | 'lines';
  date: IsoDate;
  description: string;
  simple: SimpleValues;
  lines: LineValues[];
}

export const EMPTY_SIMPLE_VALUES: SimpleValues = {
  kind: 'expense',
  amount: '',
  accountId: null,
  counterAccountId: null,
  isInflow: false,
};

/** The debit line, then the credit line. */
export function convertSimpleToLines(simple: SimpleValues): [LineValues, LineValues] {
  const { amount, accountId, counterAccountId, isInflow } = simple;
  return [
    { accountId: isInflow ? accountId : counterAccountId, debit: amount, credit: '' },
    { accountId: isInflow ? counterAccountId : accountId, debit: '', credit: amount },
  ];
}

/**
 * Returns null when the simple mode would lose part of `lines`. `previous` settles what the lines
 * leave open, such as the kind of an entry that has no category yet.
 */
export function convertLinesToSimple(
  lines: readonly LineValues[],
  previous: SimpleValues,
  accountsById: AccountsById,
  exponent: number,
): SimpleValues | null {
  const [first = EMPTY_LINE, second = EMPTY_LINE, ...otherLines] = lines;
  if (!otherLines.every(isBlankLine)) return null;
  const [debitLine, creditLine] = first.credit || second.debit ? [second, first] : [first, second];
  if (debitLine.credit || creditLine.debit) return null;
  const { debit } = debitLine;
  const { credit } = creditLine;
  if (debit && credit && parseAmountCents(debit, exponent) !== parseAmountCents(credit, exponent)) {
    return null;
  }

  for (const isInflow of [previous.isInflow, !previous.isInflow]) {
    const [{ accountId }, { accountId: counterAccountId }] = isInflow
      ? [debitLine, creditLine]
      : [creditLine, debitLine];
    const account = findAccount(accountsById, accountId);
    const counterAccount = findAccount(accountsById, counterAccountId);
    const kind = counterAccount ? getSimpleKind(counterAccount, isInflow) : previous.kind;
    if (kind && (!account || isPaymentAccount(account))) {
      return { kind, amount: debit || credit, accountId, counterAccountId, isInflow };
    }
  }
  return null;
}

/** The lines of the current mode. */
export function getFormLines({ mode, simple, lines }: EntryFormValues): LineValues[] {
  return mode === 'simple' ? convertSimpleToLines(simple) : lines;
}

/** Opens `entry` in the simple mode when it fits there. */
export function buildFormValues(
  { date, description, lines }: EntryDraft,
  accountsById: AccountsById,
  notation: { exponent: number; formatAmountInput(cents: number): string },
): EntryFormValues {
  const formatSide = (cents: number): string => (cents ? notation.formatAmountInput(cents) : '');
  const lineValues = lines.map(({ accountId, debitCents, creditCents }) => ({
    accountId,
    debit: formatSide(debitCents),
    credit: formatSide(creditCents),
  }));
  const simple = convertLinesToSimple(
    lineValues,
    EMPTY_SIMPLE_VALUES,
    accountsById,
    notation.exponent,
  );
  return {
    mode: simple ? 'simple' : 'lines',
    date,
    description,
    simple: simple ?? EMPTY_SIMPLE_VALUES,
    lines: lineValues,
  };
}

/** A copy of one side of a pair has no other side: the user picks the real account instead. */
export function clearTransitAccount(
  values: EntryFormValues,
  accountsById: AccountsById,
): EntryFormValues {
  const clearId = (accountId: number | null): number | null =>
    findAccount(accountsById, accountId)?.role === 'transferClearing' ? null : accountId;
  const { simple, lines } = values;
  return {
    ...values,
    simple: {
      ...simple,
      accountId: clearId(simple.accountId),
      counterAccountId: clearId(simple.counterAccountId),
    },
    lines: lines.map((line) => ({ ...line, accountId: clearId(line.accountId) })),
  };
}

/** An unclassified entry keeps its direction, which is the bank's; any other drops its category. */
export function changeSimpleKind(
  simple: SimpleValues,
  kind: SimpleKind,
  accountsById: AccountsById,
): SimpleValues {
  if (kind === simple.kind) return simple;
  if (findAccount(accountsById, simple.counterAccountId)?.role === 'suspense') {
    return { ...simple, kind };
  }
  const isInflow = kind === 'transfer' ? simple.isInflow : kind === 'income';
  return { ...simple, kind, isInflow, counterAccountId: null };
}

/** The category decides the kind, so an expense category on money received makes a refund. */
export function applyCategoryKind(simple: SimpleValues, accountsById: AccountsById): SimpleValues {
  const type = findAccount(accountsById, simple.counterAccountId)?.type;
  return type === 'income' || type === 'expense' ? { ...simple, kind: type } : simple;
}

function getSimpleKind(counterAccount: Account, isInflow: boolean): SimpleKind | null {
  const { type } = counterAccount;
  if (type === 'income' || type === 'expense') return type;
  if (isCategoryAccount(counterAccount)) return isInflow ? 'income' : 'expense';
  return isPaymentAccount(counterAccount) ? 'transfer' : null;
}
