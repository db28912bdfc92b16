import { ACCOUNT_IDS, createTestLedger } from '../../../test/createTestLedger';
import { getAccounts } from '../../services/accounts/accounts';
import { indexById } from '../collections';
import { buildLine, buildLinePair, type LineDraft } from '../entries';
import { formatPlainAmount } from '../money';
import type { AccountsById } from './categories';
import {
  applyCategoryKind,
  buildFormValues,
  changeSimpleKind,
  clearTransitAccount,
  convertLinesToSimple,
  convertSimpleToLines,
  EMPTY_SIMPLE_VALUES,
  type SimpleValues,
} from './entryForm';

const { checking, savings, creditCard, groceries, salaries, suspense, pets, openingBalance } =
  ACCOUNT_IDS;

let accountsById: AccountsById;

beforeAll(async () => {
  accountsById = indexById(await getAccounts(await createTestLedger()));
});

function openEntry(lines: LineDraft[]) {
  return buildFormValues({ date: '2026-03-01', description: '', lines }, accountsById, {
    exponent: 2,
    formatAmountInput: (cents) => formatPlainAmount(cents, 2, '.'),
  });
}

describe('buildFormValues', () => {
  it.each([
    ['an expense', groceries, checking, 'expense', checking, groceries, false],
    ['a card purchase', groceries, creditCard, 'expense', creditCard, groceries, false],
    ['a refund', creditCard, groceries, 'expense', creditCard, groceries, true],
    ['an income', checking, salaries, 'income', checking, salaries, true],
    ['a transfer', savings, checking, 'transfer', checking, savings, false],
    ['an unclassified debit', suspense, checking, 'expense', checking, suspense, false],
    ['an unclassified credit', checking, suspense, 'income', checking, suspense, true],
  ])(
    'opens %s in the simple mode',
    (_, debitId, creditId, kind, accountId, counterAccountId, isInflow) => {
      expect(openEntry(buildLinePair(debitId, creditId, 4250))).toMatchObject({
        mode: 'simple',
        simple: { kind, amount: '42.50', accountId, counterAccountId, isInflow },
      });
    },
  );

  it('reads an entry whose credit line comes first', () => {
    expect(openEntry(buildLinePair(checking, groceries, -100)).simple).toMatchObject({
      accountId: checking,
      isInflow: false,
    });
  });

  it.each([
    ['a split', [buildLine(groceries, 70), buildLine(pets, 30), buildLine(checking, -100)]],
    ['a move between categories', buildLinePair(pets, groceries, 100)],
    ['an entry against equity', buildLinePair(checking, openingBalance, 100)],
  ])('opens %s in the lines mode', (_, lines) => {
    expect(openEntry(lines).mode).toBe('lines');
  });
});

describe('switching mode', () => {
  it.each<[string, Partial<SimpleValues>]>([
    ['an empty form', {}],
    [
      'an income without a category',
      { kind: 'income', isInflow: true, amount: '12,5', accountId: checking },
    ],
    ['a refund', { isInflow: true, amount: '3', accountId: checking, counterAccountId: pets }],
    ['a transfer without a destination', { kind: 'transfer', accountId: savings }],
  ])('to lines and back keeps %s', (_, changes) => {
    const simple = { ...EMPTY_SIMPLE_VALUES, ...changes };

    expect(convertLinesToSimple(convertSimpleToLines(simple), simple, accountsById, 2)).toEqual(
      simple,
    );
  });

  it('refuses two different amounts', () => {
    const lines = [
      { accountId: groceries, debit: '100', credit: '' },
      { accountId: checking, debit: '', credit: '90' },
    ];

    expect(convertLinesToSimple(lines, EMPTY_SIMPLE_VALUES, accountsById, 2)).toBeNull();
  });
});

describe('the kind', () => {
  const moneyReceived = { ...EMPTY_SIMPLE_VALUES, kind: 'income', isInflow: true } as const;

  it('changes without reversing an unclassified entry', () => {
    const simple = { ...moneyReceived, counterAccountId: suspense };

    expect(changeSimpleKind(simple, 'expense', accountsById)).toEqual({
      ...simple,
      kind: 'expense',
    });
  });

  it('drops the category of the previous kind', () => {
    const simple = { ...moneyReceived, counterAccountId: salaries };

    expect(changeSimpleKind(simple, 'expense', accountsById)).toEqual(EMPTY_SIMPLE_VALUES);
  });

  it('becomes a refund when money received gets an expense category', () => {
    const simple = { ...moneyReceived, counterAccountId: groceries };

    expect(applyCategoryKind(simple, accountsById)).toMatchObject({
      kind: 'expense',
      isInflow: true,
    });
  });
});

it('leaves the other account of a copied transfer side to be chosen', () => {
  const values = openEntry(buildLinePair(ACCOUNT_IDS.transferClearing, checking, 30000));
  expect(clearTransitAccount(values, accountsById).simple).toMatchObject({
    kind: 'transfer',
    accountId: checking,
    counterAccountId: null,
  });
});
