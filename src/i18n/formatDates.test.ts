import { createDateFormatters } from './formatDates';

it.each([
  ['en', 'dayFirst', 'long', '1 March 2025'],
  ['en', 'monthFirst', 'long', 'March 1, 2025'],
  ['en', 'dayFirst', 'numeric', '01/03/2025'],
  ['fr', 'monthFirst', 'numeric', '03/01/2025'],
  ['fr', 'monthFirst', 'long', '1er mars 2025'],
])('formats a date in %s, %s, %s style as %j', (language, dateOrder, style, expectedText) => {
  const { formatDate } = createDateFormatters(language, dateOrder);
  expect(formatDate('2025-03-01', style)).toBe(expectedText);
});
