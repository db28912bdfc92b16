export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CardPlacement {
  x: number;
  y: number;
  /** The centre of the arrow, on the edge of the card. Null without a target. */
  arrow: { x: number; y: number } | null;
}

const CUTOUT_PADDING = 5;
/** Keeps the outline of the cut-out inside the window. */
const CUTOUT_MARGIN = 3;
const MAX_CUTOUT_RADIUS = 48;
const MAX_TALL_CUTOUT_RADIUS = 24;
const CARD_GAP = 18;
/** Keeps the arrow clear of the card's rounded corners. */
const ARROW_INSET = 30;

export function calculateCutout(target: Frame, viewport: Pick<Frame, 'width' | 'height'>): Frame {
  const x = Math.max(target.x - CUTOUT_PADDING, CUTOUT_MARGIN);
  const y = Math.max(target.y - CUTOUT_PADDING, CUTOUT_MARGIN);
  const right = Math.min(target.x + target.width + CUTOUT_PADDING, viewport.width - CUTOUT_MARGIN);
  const bottom = Math.min(
    target.y + target.height + CUTOUT_PADDING,
    viewport.height - CUTOUT_MARGIN,
  );
  return { x, y, width: right - x, height: bottom - y };
}

/** An SVG path: a pill, or a rounded rectangle for a frame much taller than a button. */
export function buildCutoutPath({ x, y, width, height }: Frame): string {
  const halfSide = Math.min(width, height) / 2;
  const radius = halfSide <= MAX_CUTOUT_RADIUS ? halfSide : MAX_TALL_CUTOUT_RADIUS;
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}

/** Keeps the card inside `bounds`: beside a target in the rail, or else on its larger side. */
export function calculateCardPlacement(
  cutout: Frame | null,
  card: Pick<Frame, 'width' | 'height'>,
  bounds: Frame,
): CardPlacement {
  const clampX = (x: number): number => clamp(x, bounds.x, bounds.x + bounds.width - card.width);
  const clampY = (y: number): number => clamp(y, bounds.y, bounds.y + bounds.height - card.height);
  const { x: centerX, y: centerY } = getCenter(cutout ?? bounds);
  const [centeredX, centeredY] = [
    clampX(centerX - card.width / 2),
    clampY(centerY - card.height / 2),
  ];
  if (!cutout) return { x: centeredX, y: centeredY, arrow: null };

  const rightX = cutout.x + cutout.width + CARD_GAP;
  if (cutout.x <= bounds.x && clampX(rightX) === rightX) {
    const arrowY = clamp(centerY, centeredY + ARROW_INSET, centeredY + card.height - ARROW_INSET);
    return { x: rightX, y: centeredY, arrow: { x: rightX, y: arrowY } };
  }

  const isBelow = centerY < getCenter(bounds).y;
  const y = clampY(
    isBelow ? cutout.y + cutout.height + CARD_GAP : cutout.y - CARD_GAP - card.height,
  );
  const arrowX = clamp(centerX, centeredX + ARROW_INSET, centeredX + card.width - ARROW_INSET);
  return { x: centeredX, y, arrow: { x: arrowX, y: isBelow ? y : y + card.height } };
}

function getCenter({ x, y, width, height }: Frame): { x: number; y: number } {
  return { x: x + width / 2, y: y + height / 2 };
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}
