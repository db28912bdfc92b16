import type { SeedKey } from '../seedAccounts';
import { normalizeSearchText } from '../text';
import { EXPENSE_KEYWORDS, INCOME_KEYWORDS, type KeywordCatalog } from './keywordCatalog';
import { parseTerms } from './labelVocabulary';
import { isCashWithdrawal } from './merchants';

const MAX_KEYWORD_WORD_COUNT = 3;
const LOAN_PATTERN = /\b(pret|emprunt|credit (immo|immobilier|auto)|mortgage|loan)\b/;
const INCOME_SEED_KEYS = indexKeywords(INCOME_KEYWORDS);
const EXPENSE_SEED_KEYS = indexKeywords(EXPENSE_KEYWORDS);

/** The seeded account that a label's keywords point to. Money in from a shop is a refund. */
export function findKeywordSeedKey(description: string, isMoneyIn: boolean): SeedKey | undefined {
  if (isCashWithdrawal(description)) return 'wallet';
  const words = normalizeSearchText(description).match(/[a-z0-9]+/g) ?? [];
  const incomeSeedKey = isMoneyIn ? findFirstKeyword(INCOME_SEED_KEYS, words) : undefined;
  return incomeSeedKey ?? findFirstKeyword(EXPENSE_SEED_KEYS, words);
}

/** Whether a label reads like a loan instalment: "ECHEANCE PRET 0012345". */
export function hasLoanKeyword(description: string): boolean {
  return LOAN_PATTERN.test(normalizeSearchText(description));
}

/** The leftmost keyword wins ("CAFE DU THEATRE"), and the longest of those ("UBER EATS"). */
function findFirstKeyword(
  seedKeysByKeyword: ReadonlyMap<string, SeedKey>,
  words: readonly string[],
): SeedKey | undefined {
  for (let index = 0; index < words.length; index++) {
    for (let wordCount = MAX_KEYWORD_WORD_COUNT; wordCount > 0; wordCount--) {
      const seedKey = seedKeysByKeyword.get(words.slice(index, index + wordCount).join(' '));
      if (seedKey) return seedKey;
    }
  }
  return undefined;
}

function indexKeywords(catalog: KeywordCatalog): Map<string, SeedKey> {
  return new Map(
    Object.entries(catalog).flatMap(([seedKey, list]) =>
      parseTerms(list).map((keyword) => [keyword, seedKey as SeedKey] as const),
    ),
  );
}
