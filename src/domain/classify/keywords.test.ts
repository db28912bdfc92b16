import { EXPENSE_KEYWORDS, INCOME_KEYWORDS } from './keywordCatalog';
import { findKeywordSeedKey } from './keywords';
import { parseTerms } from './labelVocabulary';

it.each([
  ['CB CARREFOUR MARKET', 'groceries'],
  ['CB PÂTISSERIE LÉVÊQUE', 'groceries'],
  ['CB UBER *EATS', 'restaurants'],
  ['CB UBER *TRIP', 'publicTransport'],
  ['CB CAFE DU THEATRE', 'restaurants'],
  ["POS MCDONALD'S #112", 'restaurants'],
  ['WEXMOOR COUNCIL TAX', 'taxes'],
  ['VIR LOYER MARS', 'rent'],
  ['RETRAIT DAB 12/03 GARE DU NORD', 'wallet'],
  ['CB BARBARA LEMOINE', undefined],
  ['VIR SALAIRE NOUNOU', 'childcare'],
])('files money out labelled %j under %j', (description, expectedSeedKey) => {
  expect(findKeywordSeedKey(description, false)).toBe(expectedSeedKey);
});

it.each([
  ['VIR CARREFOUR SALAIRE MARS', 'salaries'],
  ['VIR LOYER MARS', 'rentalIncome'],
  ['AVOIR CB KIABI', 'clothing'],
])('files money in labelled %j under %j', (description, expectedSeedKey) => {
  expect(findKeywordSeedKey(description, true)).toBe(expectedSeedKey);
});

it.each([
  ['income', INCOME_KEYWORDS],
  ['expense', EXPENSE_KEYWORDS],
])('has no %s keyword that is repeated or could never match', (_, catalog) => {
  const keywords = Object.values(catalog).flatMap(parseTerms);
  const invalidKeywords = keywords.filter(
    (keyword, index) => !/^\w+( \w+){0,2}$/.test(keyword) || keywords.indexOf(keyword) !== index,
  );
  expect(invalidKeywords).toEqual([]);
});
