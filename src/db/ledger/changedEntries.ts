import type { Db } from '../Db';
import { findRow } from '../queries';

/**
 * Creates the temporary table `changed_entry`: the ids of the entries, deleted ones included, whose
 * lines the current command changed. The checks that end a command read only those.
 */
export async function createChangedEntryLog(db: Db): Promise<void> {
  const logEntry = (id: string): string =>
    `BEGIN INSERT INTO changed_entry VALUES (${id}) ON CONFLICT DO NOTHING; END;`;
  await db.exec(`
    CREATE TEMP TABLE changed_entry (id INTEGER PRIMARY KEY);
    CREATE TEMP TRIGGER log_line_insert AFTER INSERT ON main.entry_line ${logEntry('NEW.entry_id')}
    CREATE TEMP TRIGGER log_line_update AFTER UPDATE ON main.entry_line ${logEntry('NEW.entry_id')}
    CREATE TEMP TRIGGER log_line_delete AFTER DELETE ON main.entry_line ${logEntry('OLD.entry_id')}
    CREATE TEMP TRIGGER log_account_update AFTER UPDATE OF is_cash, type ON main.account
    WHEN OLD.is_cash <> NEW.is_cash OR OLD.type <> NEW.type BEGIN
      INSERT INTO changed_entry SELECT entry_id FROM entry_line WHERE account_id = NEW.id
      ON CONFLICT DO NOTHING;
    END;`);
}

export async function clearChangedEntries(db: Db): Promise<void> {
  await db.exec('DELETE FROM changed_entry');
}

/** A changed entry that has no lines, does not balance, or has a line with another date. */
export function findInconsistentEntry(db: Db): Promise<{ id: number } | null> {
  return findRow(
    db,
    `SELECT e.id FROM changed_entry AS c CROSS JOIN entry AS e ON e.id = c.id
     WHERE (
       SELECT sum(debit_cents - credit_cents) = 0 AND min(date = e.date)
       FROM entry_line WHERE entry_id = e.id
     ) IS NOT 1
     LIMIT 1`,
  );
}

/** Recomputes the columns of the changed entries that summarise their lines. */
export async function updateEntryAmounts(db: Db): Promise<void> {
  await db.run(
    `UPDATE entry SET (cash_flow_cents, movement_cents, total_cents, line_count) = (
       SELECT iif(entry.kind = 'opening', 0, cash_cents),
         iif(category_cents <> 0 AND cash_cents <> 0, cash_cents, category_cents),
         debit_cents, line_count
       FROM (
         SELECT coalesce(sum(l.debit_cents - l.credit_cents) FILTER (WHERE a.is_cash), 0) AS cash_cents,
           coalesce(sum(l.credit_cents - l.debit_cents)
             FILTER (WHERE a.type IN ('income', 'expense') OR a.role = 'suspense'), 0) AS category_cents,
           coalesce(sum(l.debit_cents), 0) AS debit_cents, count(*) AS line_count
         FROM entry_line AS l CROSS JOIN account AS a ON a.id = l.account_id
         WHERE l.entry_id = entry.id
       )
     )
     WHERE id IN (SELECT id FROM changed_entry)`,
  );
}
