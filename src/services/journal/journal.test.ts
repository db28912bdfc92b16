import { ACCOUNT_IDS, createTestLedger, postEntry } from '../../../test/createTestLedger';
import { buildLine } from '../../domain/entries';
import { buildJournalItems } from '../../domain/journal/buildJournalItems';
import type { JournalFilter, JournalPage } from '../../domain/journal/journal';
import { parseJournalSearch } from '../../domain/journal/parseJournalSearch';
import { updateAccount } from '../accounts/accounts';
import { createBank } from '../accounts/banks';
import { setOpeningBalances } from '../accounts/knownBalances';
import { createEntries } from '../entries/entries';
import type { Ledger } from '../ledger/Ledger';
import { getJournalPage, getJournalSummary } from './journal';

const { checking, savings, creditCard, groceries, salaries, housing, loans, loanInterest } =
  ACCOUNT_IDS;

let ledger: Ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function parseSearch(text: string) {
  return parseJournalSearch(text, { dateOrder: 'dayFirst', exponent: 2 });
}

async function listRows(filter: Partial<JournalFilter> = {}) {
  return (await getJournalPage(ledger, { range: {}, ...filter })).rows;
}

async function listDescriptions(filter: Partial<JournalFilter>) {
  return (await listRows(filter)).map((row) => row.description);
}

async function listAllPages(filter: Partial<JournalFilter>, pageSize: number) {
  const pages: JournalPage[] = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(await getJournalPage(ledger, { range: {}, ...filter }, cursor, pageSize));
  } while (pages.at(-1)?.nextCursor);
  return pages;
}

function postMortgagePayment(date: string) {
  const lines = [
    buildLine(loans, 82832),
    buildLine(loanInterest, 17012),
    buildLine(checking, -99844),
  ];
  return createEntries(ledger, [{ date, description: 'Mortgage', lines }]);
}

describe('search', () => {
  beforeEach(async () => {
    await postEntry(ledger, '2025-03-14', 'restaurants', 'checking', 4250, 'Café de l’Été');
    await postEntry(ledger, '2025-03-20', 'clothing', 'checking', 4200, 'Sale 50% off');
    await postEntry(ledger, '2025-04-03', 'groceries', 'checking', 100844, 'PAY_PAL café');
    await postMortgagePayment('2026-03-14');
  });

  it.each([
    ['ETE', ['Café de l’Été']],
    ["l'été", ['Café de l’Été']],
    ['cafe', ['PAY_PAL café', 'Café de l’Été']],
    ['ete cafe', ['Café de l’Été']],
    ['%', ['Sale 50% off']],
    ['_', ['PAY_PAL café']],
    ['c_fe', []],
    ['14/03/2025', ['Café de l’Été']],
    ['14/03', ['Mortgage', 'Café de l’Été']],
    ['2025-03', ['Sale 50% off', 'Café de l’Été']],
    ['42,50', ['Café de l’Été']],
    ['42.5', ['Café de l’Été']],
    ['42', ['Sale 50% off']],
    ['1 008,44 €', ['PAY_PAL café']],
    ['998.44', ['Mortgage']],
    ['170.12', ['Mortgage']],
    ['cafe 2025-04', ['PAY_PAL café']],
  ])('for "%s" finds %j', async (text, expectedDescriptions) => {
    expect(await listDescriptions({ searchTerms: parseSearch(text) })).toEqual(
      expectedDescriptions,
    );
  });

  it('counts and totals its result', async () => {
    const summary = await getJournalSummary(ledger, {
      range: {},
      searchTerms: parseSearch('cafe'),
    });

    expect(summary).toEqual({ entryCount: 2, totalCents: -105094, accountType: null });
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await postEntry(ledger, '2025-12-31', 'rent', 'checking', 80000, 'Rent');
    await postEntry(ledger, '2026-01-01', 'checking', 'salaries', 200000, 'Salary');
    await postEntry(ledger, '2026-01-10', 'energy', 'creditCard', 9000, 'Power');
    await postEntry(ledger, '2026-01-31', 'savings', 'checking', 30000, 'Saving');
    await postEntry(ledger, '2026-02-01', 'creditCard', 'checking', 9000, 'Card settlement');
  });

  it.each<[string, Partial<JournalFilter>, string[], number]>([
    [
      'a month',
      { range: { startDate: '2026-01-01', endDate: '2026-01-31' } },
      ['Saving', 'Power', 'Salary'],
      191000,
    ],
    ['an open range', { range: { endDate: '2025-12-31' } }, ['Rent'], -80000],
    ['a category with its children', { accountIds: [housing] }, ['Power', 'Rent'], 89000],
    [
      'a category without its children',
      { accountIds: [housing], excludesDescendants: true },
      [],
      0,
    ],
    ['a card', { accountIds: [creditCard], range: { endDate: '2026-01-31' } }, ['Power'], 9000],
    [
      'income and expenses',
      { accountIds: [housing, salaries] },
      ['Power', 'Salary', 'Rent'],
      111000,
    ],
    ['inflow', { cashFlow: 'inflow' }, ['Salary'], 200000],
    ['outflow', { cashFlow: 'outflow' }, ['Card settlement', 'Rent'], -89000],
    ['cash flow', { cashFlow: 'both' }, ['Card settlement', 'Salary', 'Rent'], 111000],
    ['no account', { accountIds: [] }, [], 0],
  ])('lists and totals %s', async (_, filter, expectedDescriptions, expectedTotalCents) => {
    expect(await listDescriptions(filter)).toEqual(expectedDescriptions);
    expect(await getJournalSummary(ledger, { range: {}, ...filter })).toMatchObject({
      entryCount: expectedDescriptions.length,
      totalCents: expectedTotalCents,
    });
  });

  it('lists an entry once when it has two lines in the selection', async () => {
    expect(await listDescriptions({ accountIds: [checking, savings] })).toEqual([
      'Card settlement',
      'Saving',
      'Salary',
      'Rent',
    ]);
  });

  it('combines a bank with a category', async () => {
    const bankId = await createBank(ledger, 'Card bank');
    await updateAccount(ledger, creditCard, { bankId });

    expect(await listDescriptions({ bankId })).toEqual(['Card settlement', 'Power']);
    expect(await listDescriptions({ bankId, accountIds: [housing] })).toEqual(['Power']);
  });
});

describe('the amount of a row', () => {
  it.each([
    ['an expense', 'groceries', 'checking', -1000],
    ['a card purchase', 'groceries', 'creditCard', -1000],
    ['an unclassified debit', 'suspense', 'checking', -1000],
    ['an income', 'checking', 'salaries', 1000],
    ['a refund', 'checking', 'groceries', 1000],
    ['a transfer', 'savings', 'checking', 0],
    ['a card settlement', 'creditCard', 'checking', 0],
  ] as const)('for %s', async (_, debitAccount, creditAccount, expectedCents) => {
    await postEntry(ledger, '2026-03-01', debitAccount, creditAccount, 1000);

    expect(await listRows()).toMatchObject([{ amountCents: expectedCents }]);
  });

  it('is the whole payment of a split', async () => {
    await postMortgagePayment('2026-03-05');

    expect(await listRows()).toMatchObject([{ amountCents: -99844 }]);
  });

  it('is the filtered account’s part of a split', async () => {
    await postMortgagePayment('2026-03-05');

    expect(await listRows({ accountIds: [loanInterest] })).toMatchObject([{ amountCents: -17012 }]);
  });

  it('is zero for an opening entry', async () => {
    await setOpeningBalances(ledger, [
      { accountId: checking, date: '2026-06-01', balanceCents: 5000 },
    ]);

    expect(await listRows()).toMatchObject([{ kind: 'opening', amountCents: 0 }]);
  });
});

describe('paging', () => {
  beforeEach(async () => {
    await postEntry(ledger, '2026-03-02', 'groceries', 'checking', 100, 'A');
    await postEntry(ledger, '2026-03-02', 'rent', 'checking', 200, 'B');
    await postEntry(ledger, '2026-03-02', 'energy', 'checking', 400, 'C');
    await postEntry(ledger, '2026-03-03', 'rent', 'checking', 800, 'D');
    await postEntry(ledger, '2026-02-28', 'energy', 'checking', 1600, 'E');
  });

  it.each([
    ['all entries', {}, ['DC', 'BA', 'E']],
    ['several accounts', { accountIds: [housing] }, ['DC', 'BE']],
  ])('returns each of %s once, newest first', async (_, filter, expectedPages) => {
    const pages = await listAllPages(filter, 2);

    expect(pages.map(({ rows }) => rows.map((row) => row.description).join(''))).toEqual(
      expectedPages,
    );
  });

  it.each([1, 2, 3])('totals the whole of a split day with %i pages loaded', async (pageCount) => {
    const pages = (await listAllPages({}, 2)).slice(0, pageCount);

    expect(buildJournalItems(pages)).toContainEqual({
      type: 'day',
      date: '2026-03-02',
      totalCents: -700,
    });
  });

  it('carries the running balance across pages', async () => {
    const pages = await listAllPages({ accountIds: [checking] }, 2);

    expect(pages.flatMap(({ rows }) => rows.map((row) => row.balanceCents))).toEqual([
      -3100, -2300, -1900, -1700, -1600,
    ]);
  });
});

describe('the running balance', () => {
  async function listBalances(filter: Partial<JournalFilter>) {
    return (await listRows(filter)).map((row) => row.balanceCents);
  }

  it('counts the entries that the search and the period hide', async () => {
    await postEntry(ledger, '2025-12-01', 'checking', 'salaries', 100000, 'Salary');
    await postEntry(ledger, '2026-01-05', 'groceries', 'checking', 1000, 'Market');
    await postEntry(ledger, '2026-01-05', 'rent', 'checking', 50000, 'Rent');
    await postEntry(ledger, '2026-01-09', 'groceries', 'checking', 2000, 'Market');

    const filter = { accountIds: [checking], range: { startDate: '2026-01-01' } };

    expect(await listBalances({ ...filter, searchTerms: parseSearch('market') })).toEqual([
      47000, 99000,
    ]);
  });

  it('restarts with the fiscal year for a category', async () => {
    ledger = await createTestLedger({ fiscalYearStartMonth: 9 });
    await postEntry(ledger, '2025-08-31', 'groceries', 'checking', 1000);
    await postEntry(ledger, '2025-09-01', 'groceries', 'checking', 200);
    await postEntry(ledger, '2026-01-10', 'groceries', 'checking', 30);

    expect(await listBalances({ accountIds: [groceries] })).toEqual([230, 200, 1000]);
  });

  it('starts from the opening entry on the first day', async () => {
    await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 1000);
    await setOpeningBalances(ledger, [
      { accountId: checking, date: '2026-06-01', balanceCents: 5000 },
    ]);

    expect(await listRows({ accountIds: [checking] })).toMatchObject([
      { kind: 'standard', balanceCents: 5000 },
      { kind: 'opening', balanceCents: 6000 },
    ]);
  });

  it('is absent with several accounts', async () => {
    await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 1000);

    expect(await listBalances({ accountIds: [checking, savings] })).toEqual([undefined]);
  });
});
