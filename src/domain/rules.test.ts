import { createRuleMatcher } from './rules';

const findRule = createRuleMatcher([
  { id: 1, pattern: 'Carrefour', accountId: 10 },
  { id: 2, pattern: 'carrefour station', accountId: 20 },
  { id: 3, pattern: 'Crèche', accountId: 30 },
]);

it.each([
  ['CB CARREFOUR MARKET', 1],
  ['CB CARREFOUR  STATION 12/03', 2],
  ['PRLV CRECHE LES LUTINS', 3],
  ['CB LIDL', undefined],
])('matches %j with rule %j', (description, expectedRuleId) => {
  expect(findRule(description)?.id).toBe(expectedRuleId);
});
