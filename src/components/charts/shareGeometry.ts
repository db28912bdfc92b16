import { allocateProportionally } from '../../domain/money';
import { arc, pie, type PieArcDatum } from 'd3-shape';

const SLICE_GAP = 2.5;

/** One SVG path per value, clockwise from the top around the origin; null for a value of 0 or less. */
export function createDonutPaths(
  values: readonly number[],
  outerRadius: number,
  thickness: number,
): (string | null)[] {
  const createArc = arc();
  return layOutSlices(values).map(({ value, startAngle, endAngle }) =>
    value > 0
      ? createArc({
          startAngle,
          endAngle,
          outerRadius,
          innerRadius: outerRadius - thickness,
          padAngle: SLICE_GAP / outerRadius / Math.SQRT2,
        })
      : null,
  );
}

/** Whole percentages that sum to 100. A negative value counts as 0. */
export function calculatePercentages(values: readonly number[]): number[] {
  return allocateProportionally(
    100,
    values.map((value) => Math.max(value, 0)),
  );
}

/**
 * The index of the slice in the direction of (`x`, `y`) from the centre, with y pointing down.
 * Returns -1 within `minRadius` of the centre.
 */
export function findSliceIndex(
  values: readonly number[],
  x: number,
  y: number,
  minRadius: number,
): number {
  if (Math.hypot(x, y) < minRadius) return -1;
  const angle = (Math.atan2(x, -y) + 2 * Math.PI) % (2 * Math.PI);
  return layOutSlices(values).findIndex(({ endAngle }) => angle < endAngle);
}

function layOutSlices(values: readonly number[]): PieArcDatum<number>[] {
  return pie<number>().sort(null)(values.map((value) => Math.max(value, 0)));
}
