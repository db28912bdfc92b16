const NARROW_CHARACTER = /[\s.,:'’iljI]/;
const WIDE_CHARACTER = /[%MWmw]/;

/**
 * An upper estimate, in points, of a figure's width in Inter. Native text measurement is
 * asynchronous, so figures and chart labels are sized from this instead.
 */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce((width, character) => width + getEmWidth(character) * fontSize, 0);
}

function getEmWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.3;
  return WIDE_CHARACTER.test(character) ? 1 : 0.65;
}
