import type { UndoStep } from '../../domain/undo';
import type { Db } from '../Db';
import { getRow } from '../queries';

/*
 * The undo log lives in temporary tables, in memory. For each table of the books, triggers copy
 * every row to `undo_<table>` the first time that the current step changes it; a row that the step
 * inserted is logged with `existed = 0`. Restoring those copies is itself logged, as the step that
 * reverses it, so redo needs no code of its own.
 */

/** Comma-separated column names, by table name. */
export type UndoTables = ReadonlyMap<string, string>;

export async function createUndoLog(db: Db): Promise<UndoTables> {
  const tables = await db.getAll<{ name: string; columns: string }>(
    `SELECT t.name, group_concat(c.name) AS columns
     FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
     WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*' AND t.name NOT GLOB '*_total'
     GROUP BY t.name`,
  );
  await db.exec(`
    CREATE TEMP TABLE undo_state AS SELECT 0 AS step_id;
    ${tables.map(({ name, columns }) => buildTableLogSql(name, columns)).join('')}`);
  return new Map(tables.map(({ name, columns }) => [name, columns]));
}

function buildTableLogSql(table: string, columns: string): string {
  const stepId = '(SELECT step_id FROM undo_state)';
  const logOldRow = `BEGIN
    INSERT INTO undo_${table} (step_id, existed, ${columns})
    VALUES (${stepId}, 1, ${columns.replace(/\w+/g, 'OLD.$&')}) ON CONFLICT DO NOTHING; END;`;
  return `
    CREATE TEMP TABLE undo_${table} (step_id, existed, ${columns}, PRIMARY KEY (step_id, id))
      WITHOUT ROWID;
    CREATE TEMP TRIGGER undo_${table}_insert AFTER INSERT ON main.${table} BEGIN
      INSERT INTO undo_${table} (step_id, existed, id) VALUES (${stepId}, 0, NEW.id)
      ON CONFLICT DO NOTHING; END;
    CREATE TEMP TRIGGER undo_${table}_update AFTER UPDATE ON main.${table} ${logOldRow}
    CREATE TEMP TRIGGER undo_${table}_delete AFTER DELETE ON main.${table} ${logOldRow}`;
}

/** Starts logging under a new step id. Foreign keys are then checked at commit, in any order. */
export async function beginUndoStep(db: Db): Promise<number> {
  await db.exec('PRAGMA defer_foreign_keys = ON');
  const { stepId } = await getRow<{ stepId: number }>(
    db,
    'UPDATE undo_state SET step_id = step_id + 1 RETURNING step_id AS stepId',
  );
  return stepId;
}

export async function listChangedTables(
  db: Db,
  tables: UndoTables,
  stepId: number,
): Promise<string[]> {
  const selects = [...tables.keys()].map(
    (table) =>
      `SELECT '${table}' AS name WHERE EXISTS (SELECT 1 FROM undo_${table} WHERE step_id = ?1)`,
  );
  const rows = await db.getAll<{ name: string }>(selects.join(' UNION ALL '), [stepId]);
  return rows.map(({ name }) => name);
}

/** Puts every row that `step` changed back as it was before that step. */
export async function restoreRows(db: Db, tables: UndoTables, step: UndoStep): Promise<void> {
  const statements = step.changedTables.map((table) => {
    const loggedRows = `FROM undo_${table} WHERE step_id = ${step.id}`;
    return `
      DELETE FROM ${table} WHERE id IN (SELECT id ${loggedRows});
      INSERT INTO ${table} (${tables.get(table)}) SELECT ${tables.get(table)} ${loggedRows} AND existed;`;
  });
  await db.exec(statements.join(''));
}

export async function deleteUndoSteps(
  db: Db,
  steps: readonly Pick<UndoStep, 'id' | 'changedTables'>[],
): Promise<void> {
  const statements = steps.flatMap(({ id, changedTables }) =>
    changedTables.map((table) => `DELETE FROM undo_${table} WHERE step_id = ${id};`),
  );
  if (statements.length > 0) await db.exec(statements.join(''));
}
