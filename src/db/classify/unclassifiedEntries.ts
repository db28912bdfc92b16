import type { UnclassifiedEntry } from '../../domain/classify/classifyQueue';
import type { Db } from '../Db';
import { getRow } from '../queries';
import { LOCKED_THROUGH_DATE, SUSPENSE_ACCOUNT_ID } from '../subqueries';

/** The accounts of an entry besides that of `s`, its suspense line. */
const OTHER_ACCOUNT_IDS = `SELECT l.account_id FROM entry_line AS l
  WHERE l.entry_id = s.entry_id AND l.account_id <> s.account_id`;

/** Newest first, without those of locked years. `entryIds` narrows the list. */
export function listUnclassifiedEntries(
  db: Db,
  entryIds?: readonly number[],
): Promise<UnclassifiedEntry[]> {
  return db.getAll(
    `SELECT s.entry_id AS entryId, s.date, e.description,
       sum(s.credit_cents - s.debit_cents) AS amountCents, e.line_count AS lineCount,
       coalesce(
         (${OTHER_ACCOUNT_IDS} AND EXISTS (SELECT 1 FROM bank_row WHERE id = l.id)),
         (${OTHER_ACCOUNT_IDS}),
         s.account_id
       ) AS accountId
     FROM entry_line AS s CROSS JOIN entry AS e ON e.id = s.entry_id
     WHERE s.account_id = ${SUSPENSE_ACCOUNT_ID} AND s.date > ${LOCKED_THROUGH_DATE}
       AND (?1 IS NULL OR s.entry_id IN (SELECT value FROM json_each(?1)))
     GROUP BY s.date, s.entry_id ORDER BY s.date DESC, s.entry_id DESC`,
    [entryIds ? JSON.stringify(entryIds) : null],
  );
}

export async function countLockedUnclassifiedEntries(db: Db): Promise<number> {
  const { entryCount } = await getRow<{ entryCount: number }>(
    db,
    `SELECT count(DISTINCT entry_id) AS entryCount FROM entry_line
     WHERE account_id = ${SUSPENSE_ACCOUNT_ID} AND date <= ${LOCKED_THROUGH_DATE}`,
  );
  return entryCount;
}

export interface LineMove {
  entryId: number;
  fromAccountId: number;
  toAccountId: number;
}

/** Moves the lines that each entry has on one account to another. */
export async function moveLines(db: Db, moves: readonly LineMove[]): Promise<void> {
  if (moves.length === 0) return;
  await db.run(
    `WITH moved AS MATERIALIZED (
       SELECT l.id, move.value ->> 2 AS account_id
       FROM json_each(?) AS move
       CROSS JOIN entry_line AS l INDEXED BY entry_line_by_entry ON l.entry_id = move.value ->> 0
       WHERE l.account_id = move.value ->> 1
     )
     UPDATE entry_line SET account_id = moved.account_id FROM moved
     WHERE entry_line.id = moved.id`,
    [JSON.stringify(moves.map((move) => [move.entryId, move.fromAccountId, move.toAccountId]))],
  );
}
