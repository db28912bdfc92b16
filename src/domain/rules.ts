import { normalizeSearchText } from './text';

export interface ClassifyRule {
  id: number;
  pattern: string;
  accountId: number;
}

/** Rules ignore letter case and accents, and the longest matching pattern wins. */
export function createRuleMatcher(
  rules: readonly ClassifyRule[],
): (description: string) => ClassifyRule | undefined {
  const candidates = rules
    .map((rule) => ({ rule, searchText: normalizeSearchText(rule.pattern) }))
    .sort((first, second) => second.searchText.length - first.searchText.length);
  return (description) => {
    const descriptionText = normalizeSearchText(description);
    return candidates.find(({ searchText }) => descriptionText.includes(searchText))?.rule;
  };
}
