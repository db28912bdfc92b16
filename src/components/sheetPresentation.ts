import { createContext, use, useEffect, useId } from 'react';
import { create } from 'zustand';

/*
 * An iOS view controller presents one modal at a time, and ignores a request that arrives while
 * another modal is dismissing. This module orders the modals of all sheets accordingly.
 */

export const SHEET_EXIT_MS = 140;
/** Time for the native modal, which has no animation of its own, to leave the screen. */
const NATIVE_DISMISSAL_MS = 60;
/** The exit transition, the dismissals of a nested sheet and its parent, and one more as a margin. */
const SHEET_DISMISSAL_MS = SHEET_EXIT_MS + 3 * NATIVE_DISMISSAL_MS;

interface SheetRequest {
  id: string;
  parentId: string | null;
}

interface PresentationState {
  /** Sheets whose `isVisible` is true, oldest first. */
  requests: SheetRequest[];
  mountedIds: string[];
  dismissingIds: string[];
}

export const usePresentationStore = create<PresentationState>(() => ({
  requests: [],
  mountedIds: [],
  dismissingIds: [],
}));
const { getState, setState } = usePresentationStore;

export const ParentSheetContext = createContext<string | null>(null);

interface SheetPresentation {
  id: string;
  /** True while the modal exists, which includes its exit transition. */
  isMounted: boolean;
  isOpen: boolean;
}

/** Of several visible sheets with the same parent, only the newest is open. */
export function useSheetPresentation(isVisible: boolean): SheetPresentation {
  const id = useId();
  const parentId = use(ParentSheetContext);
  const isNewest = usePresentationStore(
    ({ requests }) => requests.filter((request) => request.parentId === parentId).at(-1)?.id === id,
  );
  const isMounted = usePresentationStore(({ mountedIds }) => mountedIds.includes(id));
  const isBlocked = usePresentationStore(({ dismissingIds }) => dismissingIds.length > 0);
  const isOpen = isVisible && isNewest;

  useEffect(() => {
    if (!isVisible) return;
    setState(({ requests }) => ({ requests: [...requests, { id, parentId }] }));
    return () =>
      setState(({ requests }) => ({ requests: requests.filter((request) => request.id !== id) }));
  }, [id, parentId, isVisible]);

  useEffect(() => {
    if (!isOpen) return;
    return () => dismissSheet({ id, parentId });
  }, [id, parentId, isOpen]);

  useEffect(() => {
    // Reads the store again, because a dismissal may have started in this same commit.
    if (isOpen && !isMounted && getState().dismissingIds.length === 0) {
      setState(({ mountedIds }) => ({ mountedIds: [...mountedIds, id] }));
    }
  }, [id, isOpen, isMounted, isBlocked]);

  return { id, isMounted, isOpen };
}

function dismissSheet({ id, parentId }: SheetRequest): void {
  if (!getState().mountedIds.includes(id)) return;
  const removeId = (ids: string[]): string[] => ids.filter((otherId) => otherId !== id);
  // When a sheet and its nested sheet close together, iOS needs the nested one to leave first.
  const unmountDelayMs = SHEET_EXIT_MS + (parentId === null ? NATIVE_DISMISSAL_MS : 0);

  setState(({ dismissingIds }) => ({ dismissingIds: [...dismissingIds, id] }));
  setTimeout(
    () => setState(({ mountedIds }) => ({ mountedIds: removeId(mountedIds) })),
    unmountDelayMs,
  );
  runAfterSheetDismissal(() =>
    setState(({ dismissingIds }) => ({ dismissingIds: removeId(dismissingIds) })),
  );
}

/** Call it right after closing a sheet, to open a system picker, a share sheet or a modal screen. */
export function runAfterSheetDismissal(callback: () => void): void {
  setTimeout(callback, SHEET_DISMISSAL_MS);
}
