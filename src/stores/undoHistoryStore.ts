import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UndoLabel, UndoStep } from '../domain/undo';

export interface LedgerChange {
  kind: 'command' | 'undo' | 'redo';
  /** Null for a change that cannot be undone. */
  label: UndoLabel | null;
}

export interface UndoHistory {
  /** The next step to undo or redo is the last one. */
  undoSteps: readonly UndoStep[];
  redoSteps: readonly UndoStep[];
  lastChange: LedgerChange | null;
}

/** The state changes after every committed write to the books, and only then. */
export type UndoHistoryStore = StoreApi<UndoHistory>;

export function createUndoHistoryStore(): UndoHistoryStore {
  return createStore<UndoHistory>(() => ({ undoSteps: [], redoSteps: [], lastChange: null }));
}
