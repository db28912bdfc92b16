import { buildAccountOutline } from './accountOutline';

const ACCOUNTS = [
  { id: 1, code: '60', name: 'Housing', type: 'expense', parentId: null },
  { id: 2, code: '61', name: 'Énergie', type: 'expense', parentId: 1 },
  { id: 3, code: '62', name: 'Old rent', type: 'expense', parentId: 1, isArchived: true },
];

function listExpenseRows(view) {
  const getTotals = ({ id }) => ({ debitCents: 10 ** id, creditCents: 0 });
  const defaultView = { searchText: '', showsArchived: false, collapsedIds: new Set() };
  const sections = buildAccountOutline(ACCOUNTS, getTotals, { ...defaultView, ...view });
  const { rows } = sections.find(({ type }) => type === 'expense');
  return rows.map(({ account, balanceCents }) => [account.name, balanceCents]);
}

it('counts a hidden archived account in its parent’s balance', () => {
  expect(listExpenseRows({})).toEqual([
    ['Housing', 1110],
    ['Énergie', 100],
  ]);
});

it('hides the children of a collapsed account', () => {
  expect(listExpenseRows({ collapsedIds: new Set([1]) })).toEqual([['Housing', 1110]]);
});

it('searches names without accents', () => {
  expect(listExpenseRows({ searchText: 'ener' })).toEqual([['Énergie', 100]]);
});
