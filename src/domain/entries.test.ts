import { assertValidEntry, assignLineIds, buildLine, buildLinePair } from './entries';

describe('assertValidEntry', () => {
  it.each([
    ['entryUnbalanced', '2025-03-01', [buildLine(1, 10000), buildLine(2, -9000)]],
    ['entryLineInvalid', '2025-03-01', []],
    ['entryLineInvalid', '2025-03-01', buildLinePair(1, 2, 0)],
    ['entryLineInvalid', '2025-03-01', buildLinePair(1, 2, 10.5)],
    ['entryLineInvalid', '2025-03-01', [{ accountId: 1, debitCents: 5, creditCents: 5 }]],
    ['dateInvalid', '2025-02-30', buildLinePair(1, 2, 100)],
  ])('throws %s for date %s and lines %j', (expectedCode, date, lines) => {
    expect(() => assertValidEntry({ date, description: '', lines })).toThrow(expectedCode);
  });
});

describe('assignLineIds', () => {
  const storedLines = [
    { id: 10, ...buildLine(1, -500) },
    { id: 11, ...buildLine(2, 500) },
  ];

  it('keeps the id of the line on the same account when the other side is split', () => {
    const drafts = [buildLine(3, 200), buildLine(4, 300), buildLine(1, -500)];
    expect(assignLineIds(storedLines, drafts).map(({ id }) => id)).toEqual([11, null, 10]);
  });

  it('keeps the id of a line whose side changes', () => {
    const drafts = buildLinePair(1, 2, 500);
    expect(assignLineIds(storedLines, drafts).map(({ id }) => id)).toEqual([10, 11]);
  });
});
