import type { Db } from '../Db';
import { listIds } from '../queries';

/** Bounds the cost of a keystroke, whatever the size of the ledger. */
const SUGGESTION_SOURCE_ENTRY_COUNT = 5000;

/** The entries that the user typed last, most recent first. */
export function listTypedEntryIds(db: Db, limit: number): Promise<number[]> {
  return listIds(
    db,
    `SELECT id FROM entry INDEXED BY entry_typed
     WHERE import_batch_id IS NULL AND kind = 'standard' ORDER BY id DESC LIMIT ?`,
    [limit],
  );
}

/**
 * The last entry of each recent description with a word that starts with `prefix`. Descriptions
 * that start with it come first, then the most used.
 */
export function listEntryIdsByDescription(
  db: Db,
  prefix: string,
  limit: number,
): Promise<number[]> {
  return listIds(
    db,
    `SELECT max(recent.id) AS id
     FROM (SELECT id, search_text FROM entry ORDER BY date DESC, id DESC LIMIT ?1) AS recent
     CROSS JOIN entry AS e ON e.id = recent.id
     WHERE instr(' ' || recent.search_text, ' ' || ?2) AND e.kind = 'standard'
     GROUP BY recent.search_text
     ORDER BY instr(recent.search_text, ?2) = 1 DESC, count(*) DESC, 1 DESC LIMIT ?3`,
    [SUGGESTION_SOURCE_ENTRY_COUNT, prefix, limit],
  );
}
