import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarMessage {
  message: string;
  tone?: 'positive' | 'error';
  action?: { label: string; onPress: () => void };
}

export type SnackbarStore = StoreApi<{ snackbar: SnackbarMessage | null }>;

export function createSnackbarStore(): SnackbarStore {
  return createStore<{ snackbar: SnackbarMessage | null }>(() => ({ snackbar: null }));
}
