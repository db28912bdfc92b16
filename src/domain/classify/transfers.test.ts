import { pairOppositeSides } from './transfers';

const buildSide = (entryId, accountId, date, amountCents) => ({
  entryId,
  accountId,
  date,
  amountCents,
});
const listPairIds = (sides, candidates) =>
  pairOppositeSides(sides, candidates, () => true).map((pair) => pair.map((side) => side.entryId));

it.each([
  ['7 days later', buildSide(2, 20, '2026-03-17', 5000), [[1, 2]]],
  ['7 days earlier', buildSide(2, 20, '2026-03-03', 5000), [[1, 2]]],
  ['8 days later', buildSide(2, 20, '2026-03-18', 5000), []],
  ['in the same account', buildSide(2, 10, '2026-03-10', 5000), []],
  ['one cent apart', buildSide(2, 20, '2026-03-10', 5001), []],
  ['in the same direction', buildSide(2, 20, '2026-03-10', -5000), []],
])('handles a candidate %s', (_, candidate, expectedPairs) => {
  expect(listPairIds([buildSide(1, 10, '2026-03-10', -5000)], [candidate])).toEqual(expectedPairs);
});

it('gives a candidate to the nearest side only', () => {
  const sides = [buildSide(1, 10, '2026-03-05', -5000), buildSide(2, 10, '2026-03-09', -5000)];
  expect(listPairIds(sides, [buildSide(3, 20, '2026-03-10', 5000)])).toEqual([[2, 3]]);
});
