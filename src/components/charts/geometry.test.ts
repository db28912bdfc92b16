import { createBarPath, layOutBars } from './barGeometry';
import { createExtentScale, placePointLabels, removeOverlappingLabels } from './lineGeometry';
import { calculatePercentages, createDonutPaths, findSliceIndex } from './shareGeometry';
import { calculateValueAxis } from './valueAxis';

const plot = { left: 0, right: 200, top: 0, bottom: 100 };

describe('calculateValueAxis', () => {
  it.each([
    ['no data', [], [0, 100, 200]],
    ['only zeros', [0, 0], [0, 100, 200]],
    ['a few units', [290], [0, 200, 400]],
    ['thousands', [654_835, 700_000], [0, 400_000, 800_000]],
    ['millions', [1_234_567_800], [0, 800_000_000, 1_600_000_000]],
    ['negative values', [-90_000], [-100_000, -50_000, 0]],
    ['both signs', [-60_000, 100_000], [-50_000, 0, 50_000, 100_000]],
  ])('has round ticks for %s', (_, values, expectedTicks) => {
    expect(calculateValueAxis(values, 100).tickCents).toEqual(expectedTicks);
  });

  it('extends below zero only as far as a small negative value', () => {
    expect(calculateValueAxis([-500, 100_000], 100).minCents).toBe(-500);
  });
});

describe('bars', () => {
  const frame = { plot, getY: (cents: number) => 50 - cents / 100 };

  it('centres a pair in its column', () => {
    expect(layOutBars([[100, 100]], frame)[0].map(({ x }) => x)).toEqual([83.5, 100.5]);
  });

  it.each([
    ['a positive value above', 3000, 20],
    ['a negative value below', -3000, 80],
    ['a tiny value visibly above', 1, 48],
    ['zero on', 0, 50],
  ])('ends %s the zero line', (_, cents, expectedY) => {
    expect(layOutBars([[cents]], frame)[0][0].endY).toBe(expectedY);
  });

  it('rounds the lower end of a negative bar', () => {
    expect(createBarPath({ x: 0, width: 10, baseY: 50, endY: 80 })).toBe(
      'M0 50V76Q0 80 4 80H6Q10 80 10 76V50Z',
    );
  });
});

describe('lines', () => {
  it('centres a single point', () => {
    expect(createExtentScale([2026], [0, 200])(2026)).toBe(100);
  });

  it('keeps a label inside the plot', () => {
    expect(placePointLabels([{ point: [200, 50], width: 60 }], plot)).toEqual([
      { left: 140, top: 27, width: 60 },
    ]);
  });

  it('moves a label below its point when the position above is taken', () => {
    const boxes = placePointLabels(
      [
        { point: [100, 50], width: 60 },
        { point: [100, 52], width: 60 },
      ],
      plot,
    );
    expect(boxes.map(({ top }) => top)).toEqual([27, 59]);
  });

  it('keeps the last of overlapping axis labels', () => {
    const labels = [0, 20, 40, 60].map((left) => ({ left, top: 0, width: 30 }));
    expect(removeOverlappingLabels(labels).map(({ left }) => left)).toEqual([20, 60]);
  });
});

describe('shares', () => {
  it.each([
    [
      [1, 1, 1],
      [34, 33, 33],
    ],
    [
      [300, -50, 100],
      [75, 0, 25],
    ],
    [[0], [0]],
  ])('converts %j to the percentages %j', (values, expectedPercentages) => {
    expect(calculatePercentages(values)).toEqual(expectedPercentages);
  });

  it('draws a slice only for a positive value', () => {
    expect(createDonutPaths([5, 0, -5], 60, 15)).toEqual([expect.any(String), null, null]);
  });

  it.each([
    ['the upper right', 40, -40, 0],
    ['the left', -50, 0, 2],
    ['the centre', 5, 5, -1],
  ])('finds the slice pressed at %s', (_, x, y, expectedIndex) => {
    expect(findSliceIndex([25, 0, 75], x, y, 30)).toBe(expectedIndex);
  });
});
