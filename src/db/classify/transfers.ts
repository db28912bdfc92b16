import type { DirectTransfer, ImportedSide, TransferPair } from '../../domain/classify/transfers';
import { MATCH_WINDOW_DAYS } from '../../domain/matchWindow';
import type { Db } from '../Db';
import { insertRows } from '../queries';
import { LOCKED_THROUGH_DATE } from '../subqueries';

const PAIR_COLUMNS = 'outgoing_entry_id AS outgoingEntryId, incoming_entry_id AS incomingEntryId';

const HAS_CHANGED_SIDE = `(outgoing_entry_id IN (SELECT id FROM changed_entry)
  OR incoming_entry_id IN (SELECT id FROM changed_entry))`;

const SIDE_COLUMNS = `bank.entry_id AS entryId, bank.account_id AS accountId, bank.date,
  bank.debit_cents - bank.credit_cents AS amountCents`;

/** Joins the other line of `bank`, an imported line, when there is one and no import has linked it. */
const JOIN_COUNTER_LINE = `
  CROSS JOIN bank_row ON bank_row.id = bank.id
  CROSS JOIN entry_line AS counter ON counter.entry_id = bank.entry_id AND counter.id <> bank.id
  CROSS JOIN account AS counter_account ON counter_account.id = counter.account_id
    AND NOT EXISTS (SELECT 1 FROM bank_row WHERE id = counter.id)
    AND (SELECT count(*) FROM entry_line WHERE entry_id = bank.entry_id) = 2`;

export function insertPairs(
  db: Db,
  table: 'transfer_pair' | 'declined_transfer',
  pairs: readonly TransferPair[],
): Promise<void> {
  return insertRows(
    db,
    table,
    ['outgoing_entry_id', 'incoming_entry_id'],
    pairs.map((pair) => [pair.outgoingEntryId, pair.incomingEntryId]),
  );
}

export function listDeclinedPairs(db: Db): Promise<TransferPair[]> {
  return db.getAll(`SELECT ${PAIR_COLUMNS} FROM declined_transfer`);
}

/** Deletes the declined proposals of the entries that the current command deleted. */
export function deleteOrphanedDeclinedPairs(db: Db): Promise<void> {
  return db.run(
    `DELETE FROM declined_transfer
     WHERE (SELECT count(*) FROM entry WHERE id IN (outgoing_entry_id, incoming_entry_id)) < 2`,
  );
}

/** Deletes and returns the changed pairs whose sides no longer cancel out on the clearing account. */
export function deleteBrokenPairs(db: Db): Promise<(TransferPair & { isLocked: number })[]> {
  return db.getAll(
    `DELETE FROM transfer_pair
     WHERE ${HAS_CHANGED_SIDE} AND (
       SELECT count(DISTINCT l.entry_id) = 2 AND sum(l.debit_cents - l.credit_cents) = 0
       FROM entry_line AS l CROSS JOIN account AS a ON a.id = l.account_id
       WHERE l.entry_id IN (outgoing_entry_id, incoming_entry_id) AND a.role = 'transferClearing'
     ) IS NOT 1
     RETURNING ${PAIR_COLUMNS}, EXISTS (
       SELECT 1 FROM entry
       WHERE entry.id IN (outgoing_entry_id, incoming_entry_id) AND date <= ${LOCKED_THROUGH_DATE}
     ) AS isLocked`,
  );
}

/** The imported rows that the current command posted straight to an account that has imports. */
export function listChangedDirectTransfers(db: Db): Promise<DirectTransfer[]> {
  return db.getAll(
    `SELECT ${SIDE_COLUMNS}, counter.account_id AS targetAccountId,
       (SELECT description FROM entry WHERE id = bank.entry_id) AS description
     FROM changed_entry CROSS JOIN entry_line AS bank ON bank.entry_id = changed_entry.id
     ${JOIN_COUNTER_LINE}
     WHERE counter.account_id IN (SELECT account_id FROM import_batch)
       AND bank.date > ${LOCKED_THROUGH_DATE}`,
  );
}

/** The imported rows that could be the other side of one of `transfers`. */
export async function listImportedSides(
  db: Db,
  transfers: readonly DirectTransfer[],
): Promise<ImportedSide[]> {
  if (transfers.length === 0) return [];
  const sides = await db.getAll<ImportedSide>(
    `WITH transfer AS MATERIALIZED (
       SELECT DISTINCT value ->> 0 AS account_id, value ->> 1 AS date, value ->> 2 AS amount_cents
       FROM json_each(?) WHERE value ->> 0 IN (SELECT account_id FROM import_batch)
     )
     SELECT DISTINCT ${SIDE_COLUMNS}, counter.account_id AS counterAccountId,
       counter_account.type IN ('income', 'expense') AS hasCategory,
       counter_account.role IS 'suspense' AS isUnclassified,
       bank.date <= ${LOCKED_THROUGH_DATE} AS isLocked
     FROM transfer CROSS JOIN entry_line AS bank ON bank.account_id = transfer.account_id
       AND bank.date BETWEEN date(transfer.date, '-${MATCH_WINDOW_DAYS} days')
         AND date(transfer.date, '+${MATCH_WINDOW_DAYS} days')
       AND bank.credit_cents - bank.debit_cents = transfer.amount_cents
     ${JOIN_COUNTER_LINE}`,
    [JSON.stringify(transfers.map((side) => [side.targetAccountId, side.date, side.amountCents]))],
  );
  return sides.map((side) => ({
    ...side,
    hasCategory: Boolean(side.hasCategory),
    isUnclassified: Boolean(side.isUnclassified),
    isLocked: Boolean(side.isLocked),
  }));
}
