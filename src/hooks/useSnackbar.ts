import { useCallback } from 'react';
import { useSession } from '../contexts/SessionContext';
import type { SnackbarMessage } from '../stores/snackbarStore';

/** Returns the function that shows a snackbar, or hides it when given null. */
export function useSnackbar(): (snackbar: SnackbarMessage | null) => void {
  const { snackbarStore } = useSession();
  return useCallback((snackbar) => snackbarStore.setState({ snackbar }), [snackbarStore]);
}
