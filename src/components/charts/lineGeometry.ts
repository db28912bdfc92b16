import type { Plot } from './valueAxis';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

export type Coordinates = [x: number, y: number];

export interface LabelBox {
  left: number;
  top: number;
  width: number;
}

export const LABEL_HEIGHT = 16;
const LABEL_OFFSET = 7;

/** Maps the extent of `values` onto `range`; a single value maps to its middle. */
export function createExtentScale(
  values: readonly number[],
  range: [number, number],
): (value: number) => number {
  const minimum = values.reduce((result, value) => Math.min(result, value), Infinity);
  const maximum = values.reduce((result, value) => Math.max(result, value), -Infinity);
  return scaleLinear(values.length > 0 ? [minimum, maximum] : [0, 0], range);
}

export function createLinePath(points: readonly Coordinates[]): string {
  return line()(points) ?? '';
}

export function createAreaPath(points: readonly Coordinates[], baseY: number): string {
  return (
    area()
      .x(([x]) => x)
      .y0(baseY)
      .y1(([, y]) => y)(points) ?? ''
  );
}

/** Centres a label of `width` on `x`, without leaving the span from `minX` to `maxX`. */
export function clampLabelLeft(x: number, width: number, minX: number, maxX: number): number {
  return Math.max(minX, Math.min(x - width / 2, maxX - width));
}

function doLabelsOverlap(first: LabelBox, second: LabelBox): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    Math.abs(first.top - second.top) < LABEL_HEIGHT
  );
}

/**
 * Places each label above its point (below with `isBelow`), or in the nearest free row when that position is taken.
 * A label is centred on its point, or starts at it with `isAfterPoint`.
 */
export function placePointLabels(
  labels: readonly {
    point: Coordinates;
    width: number;
    isAfterPoint?: boolean;
    isBelow?: boolean;
  }[],
  plot: Plot,
): LabelBox[] {
  const minTop = plot.top - LABEL_OFFSET - LABEL_HEIGHT;
  const boxes: LabelBox[] = [];
  for (const {
    point: [x, y],
    width,
    isAfterPoint,
    isBelow,
  } of labels) {
    const left = clampLabelLeft(isAfterPoint ? x + width / 2 : x, width, plot.left, plot.right);
    const above = y - LABEL_OFFSET - LABEL_HEIGHT;
    const below = y + LABEL_OFFSET;
    const candidates = [
      ...(isBelow ? [below, above] : [above, below]),
      above - LABEL_HEIGHT,
      below + LABEL_HEIGHT,
      above - 2 * LABEL_HEIGHT,
    ]
      .filter((top) => top >= minTop && top + LABEL_HEIGHT <= plot.bottom)
      .map((top) => ({ left, top, width }));
    const freeBox = candidates.find(
      (candidate) => !boxes.some((box) => doLabelsOverlap(box, candidate)),
    );
    boxes.push(freeBox ?? { left, top: above, width });
  }
  return boxes;
}

/** Drops the axis labels that would overlap, keeping the last one. */
export function removeOverlappingLabels<Label extends LabelBox>(labels: readonly Label[]): Label[] {
  return labels.reduceRight<Label[]>(
    (keptLabels, label) =>
      keptLabels.some((kept) => doLabelsOverlap(kept, label)) ? keptLabels : [label, ...keptLabels],
    [],
  );
}
