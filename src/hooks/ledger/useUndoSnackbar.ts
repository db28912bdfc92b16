import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFiscalYears, useLedger } from '../../contexts/LedgerContext';
import { capitalize } from '../../i18n/formatDates';
import type { LedgerChange } from '../../stores/undoHistoryStore';
import { useSnackbar } from '../useSnackbar';
import { useUndoHistory } from './useUndoHistory';

/** Names each change to the books in a snackbar that offers to reverse it. */
export function useUndoSnackbar(): void {
  const { t } = useTranslation();
  const { history } = useLedger();
  const { isLocked } = useFiscalYears().selectedYear;
  const { undo, redo } = useUndoHistory();
  const showSnackbar = useSnackbar();

  const announceChange = useEffectEvent((change: LedgerChange | null) => {
    if (!change?.label) return showSnackbar(null);
    const step = t(`undo.actions.${change.label.action}`, { count: change.label.count ?? 1 });
    const messages = {
      command: capitalize(step),
      undo: t('undo.undone', { step }),
      redo: t('undo.redone', { step }),
    };
    const action =
      change.kind === 'undo'
        ? { label: t('undo.redo'), onPress: redo }
        : { label: t('undo.undo'), onPress: undo };
    showSnackbar({ message: messages[change.kind], action: isLocked ? undefined : action });
  });

  useEffect(() => history.subscribe(({ lastChange }) => announceChange(lastChange)), [history]);
}
