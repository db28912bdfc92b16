import { useStore } from 'zustand';
import { useFiscalYears, useLedger } from '../../contexts/LedgerContext';
import { redoLastStep, undoLastStep } from '../../services/ledger/runLedgerCommand';
import { useLedgerMutation } from './useLedgerMutation';

export interface UndoControls {
  /** Both are false while the selected year is locked. */
  canUndo: boolean;
  canRedo: boolean;
  undo(): void;
  redo(): void;
}

export function useUndoHistory(): UndoControls {
  const { history } = useLedger();
  const { isLocked } = useFiscalYears().selectedYear;
  const hasUndoStep = useStore(history, (state) => state.undoSteps.length > 0);
  const hasRedoStep = useStore(history, (state) => state.redoSteps.length > 0);
  const undo = useLedgerMutation(undoLastStep);
  const redo = useLedgerMutation(redoLastStep);
  return {
    canUndo: hasUndoStep && !isLocked,
    canRedo: hasRedoStep && !isLocked,
    undo: () => undo.run(),
    redo: () => redo.run(),
  };
}
