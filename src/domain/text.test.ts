import { normalizeSearchText } from './text';

it.each([
  ['CAVE  SAINT-ÉLOI ', 'cave saint-eloi'],
  ['L’Œuf à la coque', "l'oeuf a la coque"],
  ['100%_Bio', '100%_bio'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
