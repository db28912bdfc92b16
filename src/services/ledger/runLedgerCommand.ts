import type { Db } from '../../db/Db';
import { clearChangedEntries } from '../../db/ledger/changedEntries';
import { isYearLockedError } from '../../db/ledger/fiscalYears';
import {
  beginUndoStep,
  deleteUndoSteps,
  listChangedTables,
  restoreRows,
} from '../../db/ledger/undoLog';
import { AppError } from '../../domain/errors';
import { MAX_UNDO_STEP_COUNT, type UndoLabel } from '../../domain/undo';
import type { UndoHistory } from '../../stores/undoHistoryStore';
import { finalizeLedgerCommand } from './finalizeLedgerCommand';
import type { Ledger } from './Ledger';

/**
 * The only way to write to the books: one transaction and one undo step, over every table that
 * `command` touches. A null `labelSource` makes the change permanent and clears the undo
 * history. `command` must query through the `db` that it receives, not `ledger.db`.
 */
export function runLedgerCommand<Result>(
  ledger: Ledger,
  labelSource: UndoLabel | null | ((result: Result) => UndoLabel),
  command: (db: Db) => Promise<Result>,
): Promise<Result> {
  return commitStep(ledger, async (db, stepId, { undoSteps, redoSteps }) => {
    await clearChangedEntries(db);
    const result = await command(db);
    await finalizeLedgerCommand(db, ledger);

    const changedTables = await listChangedTables(db, ledger.undoTables, stepId);
    if (changedTables.length === 0) return { result };

    const label = typeof labelSource === 'function' ? labelSource(result) : labelSource;
    const step = { id: stepId, changedTables };
    const keptSteps = label ? [...undoSteps, { ...step, label }].slice(-MAX_UNDO_STEP_COUNT) : [];
    const discardedSteps = [...undoSteps, ...redoSteps, step].filter(
      ({ id }) => !keptSteps.some((keptStep) => keptStep.id === id),
    );
    await deleteUndoSteps(db, discardedSteps);
    const lastChange = { kind: 'command', label } as const;
    return { result, history: { undoSteps: keptSteps, redoSteps: [], lastChange } };
  });
}

export function undoLastStep(ledger: Ledger): Promise<void> {
  return reverseLastStep(ledger, 'undo');
}

export function redoLastStep(ledger: Ledger): Promise<void> {
  return reverseLastStep(ledger, 'redo');
}

/** Reverses the last step of one stack, and pushes its inverse on the other. */
function reverseLastStep(ledger: Ledger, kind: 'undo' | 'redo'): Promise<void> {
  const [source, target] =
    kind === 'undo' ? (['undoSteps', 'redoSteps'] as const) : (['redoSteps', 'undoSteps'] as const);
  return commitStep(ledger, async (db, stepId, history) => {
    const step = history[source].at(-1);
    if (!step) return { result: undefined };

    await restoreRows(db, ledger.undoTables, step);
    await deleteUndoSteps(db, [step]);
    return {
      result: undefined,
      history: {
        [source]: history[source].slice(0, -1),
        [target]: [...history[target], { ...step, id: stepId }],
        lastChange: { kind, label: step.label },
      },
    };
  });
}

/** Runs `work` as a logged step, and publishes the history that it returns only after the commit. */
async function commitStep<Result>(
  ledger: Ledger,
  work: (
    db: Db,
    stepId: number,
    history: UndoHistory,
  ) => Promise<{ result: Result; history?: Partial<UndoHistory> }>,
): Promise<Result> {
  try {
    const { result, history } = await ledger.db.transaction(async (db) =>
      work(db, await beginUndoStep(db), ledger.history.getState()),
    );
    if (history) ledger.history.setState(history);
    return result;
  } catch (error) {
    throw isYearLockedError(error) ? new AppError('yearLocked', {}, { cause: error }) : error;
  }
}
