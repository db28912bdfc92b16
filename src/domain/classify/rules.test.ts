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

describe('a merchant-only rule', () => {
  it.each([
    ['EDF', 'PRLV SEPA EDF REF 1A2B3C', true],
    ['EDF', 'CB REDFERN BOOKS', false],
    ['UBER', 'CB UBER EATS 12/03', false],
    ['MARIE', 'CB MARIE BLACHERE', false],
    ['JEAN MARTIN', 'VIR JEAN MARTINEZ', false],
    ['CARREFOUR MARKET', 'CB CARREFOUR MARKET LYON', true],
  ])('for %j on %j gives %j', (pattern, description, expected) => {
    const findMerchantRule = createRuleMatcher([{ pattern, accountId: 10, isMerchantOnly: true }]);
    expect(findMerchantRule(description) !== undefined).toBe(expected);
  });
});
