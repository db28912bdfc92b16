import { createContext, use, useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/*
 * An iOS view controller presents one modal at a time, and ignores a request that arrives while
 * another modal is dismissing. A modal that leaves together with its nested one stays on screen,
 * empty, and blocks every touch. This module orders the modals of all sheets accordingly.
 */

export const SHEET_EXIT_MS = 140;
/** Time for the native modal, which has no animation of its own, to leave the screen. */
const NATIVE_DISMISSAL_MS = 60;
/** The exit transition, and the dismissals of three sheets that close together. */
const SHEET_DISMISSAL_MS = SHEET_EXIT_MS + 3 * NATIVE_DISMISSAL_MS;

interface SheetRequest {
  id: string;
  parentId: string | null;
}

interface PresentationState {
  /** Sheets whose `isVisible` is true, oldest first. */
  requests: SheetRequest[];
  /** Each sheet is nested in the previous one. */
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

/** A sheet is open while its parent is, and while it is the newest visible one of its siblings. */
export function useSheetPresentation(isVisible: boolean): SheetPresentation {
  const id = useId();
  const parentId = use(ParentSheetContext);
  const isNewest = usePresentationStore(
    ({ requests }) => requests.filter((request) => request.parentId === parentId).at(-1)?.id === id,
  );
  const isParentVisible = usePresentationStore(
    ({ requests }) => parentId === null || requests.some((request) => request.id === parentId),
  );
  const isMounted = usePresentationStore(({ mountedIds }) => mountedIds.includes(id));
  const isBlocked = usePresentationStore(({ dismissingIds }) => dismissingIds.length > 0);
  const isOpen = isVisible && isNewest && isParentVisible;

  useEffect(() => {
    if (!isVisible) return;
    setState(({ requests }) => ({ requests: [...requests, { id, parentId }] }));
    return () =>
      setState(({ requests }) => ({ requests: requests.filter((request) => request.id !== id) }));
  }, [id, parentId, isVisible]);

  useEffect(() => {
    if (!isOpen) return;
    return () => dismissSheet(id);
  }, [id, isOpen]);

  useEffect(() => {
    // Reads the store again, because a dismissal may have started in this same commit.
    if (isOpen && !isMounted && getState().dismissingIds.length === 0) {
      setState(({ mountedIds }) => ({ mountedIds: [...mountedIds, id] }));
    }
  }, [id, isOpen, isMounted, isBlocked]);

  return { id, isMounted, isOpen };
}

function dismissSheet(id: string): void {
  const mountedIndex = getState().mountedIds.indexOf(id);
  if (mountedIndex === -1) return;
  const removeId = (ids: string[]): string[] => ids.filter((otherId) => otherId !== id);
  const nestedSheetCount = getState().mountedIds.length - 1 - mountedIndex;
  const unmountDelayMs = SHEET_EXIT_MS + nestedSheetCount * NATIVE_DISMISSAL_MS;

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

/** Call it to unmount screens under open sheets. On iOS, nested sheets leave first, one by one. */
export function runAfterNestedSheetRemoval(callback: () => void): void {
  const { requests, mountedIds } = getState();
  if (Platform.OS !== 'ios' || mountedIds.length < 2) return callback();

  setState({
    requests: requests.filter(({ id }) => id !== mountedIds.at(-1)),
    mountedIds: mountedIds.slice(0, -1),
  });
  setTimeout(() => runAfterNestedSheetRemoval(callback), NATIVE_DISMISSAL_MS);
}
