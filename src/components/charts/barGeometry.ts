import type { ChartFrame } from './valueAxis';

export interface Bar {
  x: number;
  width: number;
  /** The y coordinates of the zero line and of the value. */
  baseY: number;
  endY: number;
}

const BAR_GAP = 1;
const MAX_BAR_WIDTH = 16;
const MIN_BAR_HEIGHT = 2;
/** The share of a group's width that its bars fill. */
const FILL_RATIO = 0.66;
const CORNER_RADIUS = 4;

/** Returns the bars of each group, centred in equal columns. */
export function layOutBars(
  valuesByGroup: readonly (readonly number[])[],
  { plot, getY }: Pick<ChartFrame, 'plot' | 'getY'>,
): Bar[][] {
  const columnWidth = (plot.right - plot.left) / valuesByGroup.length;
  const baseY = getY(0);

  return valuesByGroup.map((values, groupIndex) => {
    const width = Math.min((columnWidth * FILL_RATIO) / values.length, MAX_BAR_WIDTH);
    const groupWidth = values.length * (width + BAR_GAP) - BAR_GAP;
    const groupX = plot.left + columnWidth * (groupIndex + 0.5) - groupWidth / 2;
    return values.map((cents, index) => {
      const height = Math.max(Math.abs(getY(cents) - baseY), MIN_BAR_HEIGHT);
      return {
        x: groupX + index * (width + BAR_GAP),
        width,
        baseY,
        endY: baseY - Math.sign(cents) * height,
      };
    });
  });
}

/** An SVG path that is rounded only at the value's end. */
export function createBarPath({ x, width, baseY, endY }: Bar): string {
  const radius = Math.min(CORNER_RADIUS, width / 2, Math.abs(baseY - endY));
  const cornerY = endY + Math.sign(baseY - endY) * radius;
  const right = x + width;
  return `M${x} ${baseY}V${cornerY}Q${x} ${endY} ${x + radius} ${endY}H${right - radius}Q${right} ${endY} ${right} ${cornerY}V${baseY}Z`;
}
