import type { ClassifyRule } from '../../domain/rules';
import type { Db } from '../Db';

/** Leaves out the rules of archived accounts. */
export function listActiveRules(db: Db): Promise<ClassifyRule[]> {
  return db.getAll(
    `SELECT r.id, r.pattern, r.account_id AS accountId
     FROM classify_rule AS r JOIN account AS a ON a.id = r.account_id
     WHERE NOT a.is_archived ORDER BY r.pattern COLLATE NOCASE`,
  );
}
