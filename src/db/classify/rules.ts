import type { ClassifyRule, RuleDraft } from '../../domain/classify/rules';
import type { Db } from '../Db';
import { insertRows } from '../queries';

/** Leaves out the rules of archived accounts. */
export async function listActiveRules(db: Db): Promise<ClassifyRule[]> {
  const rules = await db.getAll<ClassifyRule>(
    `SELECT r.id, r.pattern, r.account_id AS accountId, r.is_merchant_only AS isMerchantOnly
     FROM classify_rule AS r JOIN account AS a ON a.id = r.account_id
     WHERE NOT a.is_archived ORDER BY r.pattern COLLATE NOCASE`,
  );
  return rules.map((rule) => ({ ...rule, isMerchantOnly: Boolean(rule.isMerchantOnly) }));
}

/** Includes the rules of archived accounts. */
export function listRulePatterns(db: Db): Promise<Pick<ClassifyRule, 'id' | 'pattern'>[]> {
  return db.getAll('SELECT id, pattern FROM classify_rule');
}

export function insertRules(db: Db, drafts: readonly RuleDraft[]): Promise<void> {
  return insertRows(
    db,
    'classify_rule',
    ['pattern', 'account_id', 'is_merchant_only'],
    drafts.map((draft) => [draft.pattern, draft.accountId, Number(draft.isMerchantOnly)]),
  );
}

export function deleteRulesById(db: Db, ids: readonly number[]): Promise<void> {
  return db.run('DELETE FROM classify_rule WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
