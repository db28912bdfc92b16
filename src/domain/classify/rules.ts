import { findMerchant, type Merchant } from './merchants';
import { normalizeSearchText } from '../text';

export const MAX_RULE_PATTERN_LENGTH = 200;

export interface RuleDraft {
  pattern: string;
  accountId: number;
  /** The pattern must be the merchant's name, so that "UBER" leaves out "UBER EATS". */
  isMerchantOnly: boolean;
}

export interface ClassifyRule extends RuleDraft {
  id: number;
}

/** Two letters can be a merchant's whole name, but occur inside too many labels. */
export function getMinimumPatternLength(isMerchantOnly: boolean): number {
  return isMerchantOnly ? 2 : 3;
}

/** Rules ignore letter case and accents, and the longest matching pattern wins. */
export function createRuleMatcher<Rule extends RuleDraft>(
  rules: readonly Rule[],
): (description: string) => Rule | undefined {
  const candidates = rules
    .map((rule) => ({ rule, searchText: normalizeSearchText(rule.pattern) }))
    .sort((first, second) => second.searchText.length - first.searchText.length);
  return (description) => {
    const descriptionText = normalizeSearchText(description);
    return candidates.find(
      ({ rule, searchText }) =>
        descriptionText.includes(searchText) &&
        (!rule.isMerchantOnly || isMerchantName(searchText, findMerchant(description))),
    )?.rule;
  };
}

/** "carrefour market" also names "CARREFOUR MARKET LYON"; "carrefour" does not. */
function isMerchantName(searchText: string, merchant: Merchant | null): boolean {
  if (!merchant || searchText.length < merchant.stem.length) return false;
  return `${merchant.key} `.startsWith(`${searchText} `);
}
