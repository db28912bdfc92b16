/** The lower of the two middle values for an even count, and zero for no value. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** The difference between two amounts as a share of the larger one. */
export function getRelativeDifference(firstCents: number, secondCents: number): number {
  return Math.abs(firstCents - secondCents) / Math.max(Math.abs(firstCents), Math.abs(secondCents));
}

export function listConsecutivePairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem === undefined ? [] : [[item, nextItem]];
  });
}
