import type { Box, MeasuredControl, MeasuredText, PageMeasurements } from './measurePage';

const MINIMUM_TARGET_SIZE = 44;
/** Twelve columns of a chart cannot each be 44 points wide; its arrows select them too. */
const CHART_COLUMN_MINIMUM_HEIGHT = 120;
/** A line's box is taller than its glyphs, so neighbouring lines overlap slightly. */
const OVERLAP_TOLERANCE = { horizontal: 1, vertical: 6 };
const AMOUNT_PATTERN = /[€$£]|\d[.,]\d{2}\b/;
const UNTRANSLATED_PATTERN = /\{\{|^[a-z][A-Za-z]+(\.[a-z]\w{3,})+$|\b(undefined|NaN)\b/;

/** One sentence per problem, without duplicates. */
export function findLayoutProblems({ texts, controls }: PageMeasurements): string[] {
  const problems = [
    ...texts.flatMap(findTextProblems),
    ...findOverlaps(texts),
    ...controls.flatMap(findControlProblems),
  ];
  return [...new Set(problems)];
}

function findTextProblems(measured: MeasuredText): string[] {
  const { text, isTruncated, isOutsideWindow, brokenWords } = measured;
  return [
    isTruncated && AMOUNT_PATTERN.test(text) && `Truncated amount: "${text}"`,
    isOutsideWindow && `Outside the window: "${text}"`,
    UNTRANSLATED_PATTERN.test(text) && `Untranslated text: "${text}"`,
    ...brokenWords.map((word) => !isTruncated && `Broken across lines: "${word}"`),
  ].filter((problem) => problem !== false);
}

function findControlProblems(control: MeasuredControl): string[] {
  const { name, width, height, isOutsideWindow } = control;
  const size = `${Math.round(width)}x${Math.round(height)}`;
  const isTooSmall =
    Math.round(Math.min(width, height)) < MINIMUM_TARGET_SIZE &&
    height < CHART_COLUMN_MINIMUM_HEIGHT;
  return [
    !/[\p{L}\d]/u.test(name) && `Control without an accessible name: ${size}`,
    UNTRANSLATED_PATTERN.test(name) && `Untranslated label: "${name}"`,
    isOutsideWindow && `Outside the window: "${name}"`,
    isTooSmall && `Touch target of ${size}: "${name}"`,
  ].filter((problem) => problem !== false);
}

function findOverlaps(texts: MeasuredText[]): string[] {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => second.layerIndex === first.layerIndex)
      .filter((second) =>
        first.lineBoxes.some((box) => second.lineBoxes.some((other) => hasOverlap(box, other))),
      )
      .map((second) => `Overlap: "${first.text}" and "${second.text}"`),
  );
}

function hasOverlap(first: Box, second: Box): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > OVERLAP_TOLERANCE.horizontal && height > OVERLAP_TOLERANCE.vertical;
}
