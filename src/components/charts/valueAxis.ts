import { estimateTextWidth } from '../estimateTextWidth';
import { scaleLinear } from 'd3-scale';

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueAxis {
  minCents: number;
  maxCents: number;
  tickCents: number[];
}

export interface ChartFrame {
  plot: Plot;
  ticks: { y: number; label: string; isZero: boolean }[];
  getY: (cents: number) => number;
}

export const AXIS_FONT_SIZE = 11;
export const AXIS_LABEL_GAP = 6;
const X_AXIS_HEIGHT = 24;
const TOP_PADDING = 12;
const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/**
 * An axis that includes zero, with two round steps on the side of the largest magnitude. The other
 * side extends only as far as its values. Steps are multiples of `unitCents`, one currency unit.
 */
export function calculateValueAxis(values: readonly number[], unitCents: number): ValueAxis {
  const lowest = values.reduce((minimum, value) => Math.min(minimum, value), 0);
  const highest = values.reduce((maximum, value) => Math.max(maximum, value), 0);
  const step = roundUpStep(Math.max(highest, -lowest) / 2 / unitCents) * unitCents;
  const isMostlyNegative = -lowest > highest;
  const minCents = isMostlyNegative ? -2 * step : lowest;
  const maxCents = isMostlyNegative ? highest : 2 * step;
  const tickCents = [-2, -1, 0, 1, 2]
    .map((index) => index * step)
    .filter((cents) => cents >= minCents && cents <= maxCents);
  return { minCents, maxCents, tickCents };
}

function roundUpStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimumStep, 1)));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= minimumStep) ?? 10 * magnitude;
}

/** Places the plot in a chart of `size`, leaving room for the labels of both axes. */
export function layOutChartFrame(
  axis: ValueAxis,
  size: { width: number; height: number },
  formatTick: (cents: number) => string,
): ChartFrame {
  const labelWidths = axis.tickCents.map((cents) =>
    estimateTextWidth(formatTick(cents), AXIS_FONT_SIZE),
  );
  const plot = {
    left: Math.ceil(Math.max(...labelWidths)) + AXIS_LABEL_GAP,
    right: size.width,
    top: TOP_PADDING,
    bottom: size.height - X_AXIS_HEIGHT,
  };
  const getY = scaleLinear([axis.minCents, axis.maxCents], [plot.bottom, plot.top]);
  const ticks = axis.tickCents.map((cents) => ({
    y: getY(cents),
    label: formatTick(cents),
    isZero: cents === 0,
  }));
  return { plot, ticks, getY };
}
