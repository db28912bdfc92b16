import {
  deleteRulesById,
  insertRules,
  listActiveRules,
  listRulePatterns,
} from '../../db/classify/rules';
import { listUnclassifiedEntries } from '../../db/classify/unclassifiedEntries';
import type { Db } from '../../db/Db';
import { mapInChunks } from '../../domain/chunks';
import { AppError } from '../../domain/errors';
import {
  createRuleMatcher,
  getMinimumPatternLength,
  type ClassifyRule,
  type RuleDraft,
} from '../../domain/classify/rules';
import { collapseWhitespace, normalizeSearchText } from '../../domain/text';
import type { UndoLabel } from '../../domain/undo';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { getInstalmentMatches } from '../loans/instalments';
import { assertAssignableAccounts, assignAccounts } from './assignAccounts';

export function getRules(ledger: Ledger): Promise<ClassifyRule[]> {
  return listActiveRules(ledger.db);
}

/** Adds a rule, or replaces the one with `id`. Returns how many entries it classified. */
export function saveRule(ledger: Ledger, rule: RuleDraft & { id?: number }): Promise<number> {
  const buildLabel = (count: number): UndoLabel =>
    count > 0 ? { action: 'saveAndRunRule', count } : { action: 'saveRule' };
  return runLedgerCommand(ledger, buildLabel, async (db) => {
    const pattern = collapseWhitespace(rule.pattern);
    const searchText = normalizeSearchText(pattern);
    const minimum = getMinimumPatternLength(rule.isMerchantOnly);
    if (searchText.length < minimum) throw new AppError('rulePatternTooShort', { minimum });
    const isTaken = (await listActiveRules(db)).some(
      (other) => other.id !== rule.id && normalizeSearchText(other.pattern) === searchText,
    );
    if (isTaken) throw new AppError('rulePatternTaken', { pattern });
    await assertAssignableAccounts(db, [rule.accountId]);

    if (rule.id !== undefined) await deleteRulesById(db, [rule.id]);
    return saveAndRunRules(db, ledger, [{ ...rule, pattern }]);
  });
}

/** The entries that the rule classified keep their account. */
export function deleteRule(ledger: Ledger, id: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'deleteRule' }, (db) => deleteRulesById(db, [id]));
}

/**
 * Saves `drafts` over the rules with the same pattern, then runs them on the unclassified entries
 * that no longer pattern matches, except loan instalments. Returns how many entries they classified.
 */
export async function saveAndRunRules(
  db: Db,
  ledger: Ledger,
  drafts: readonly RuleDraft[],
): Promise<number> {
  if (drafts.length === 0) return 0;
  const draftsByText = new Map(drafts.map((draft) => [normalizeSearchText(draft.pattern), draft]));
  const hasDraftPattern = ({ pattern }: { pattern: string }): boolean =>
    draftsByText.has(normalizeSearchText(pattern));
  const replacedRules = (await listRulePatterns(db)).filter(hasDraftPattern);
  await deleteRulesById(
    db,
    replacedRules.map(({ id }) => id),
  );
  await insertRules(db, [...draftsByText.values()]);

  const findDraft = createRuleMatcher(drafts);
  const findRule = createRuleMatcher(await listActiveRules(db));
  const instalmentIds = new Set(
    (await getInstalmentMatches(ledger, db)).map(({ entryId }) => entryId),
  );
  const assignments = await mapInChunks(await listUnclassifiedEntries(db), (entry) => {
    if (instalmentIds.has(entry.entryId)) return [];
    const rule = findDraft(entry.description) && findRule(entry.description);
    return rule && hasDraftPattern(rule) ? { ...entry, targetAccountId: rule.accountId } : [];
  });
  return assignAccounts(db, assignments.flat(), 'rule');
}
