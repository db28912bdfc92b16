import { createStore, type StoreApi } from 'zustand/vanilla';

/** Null until the user, an import or a save selects a year. */
export type FiscalYearStore = StoreApi<{ selectedId: number | null }>;

export function createFiscalYearStore(): FiscalYearStore {
  return createStore<{ selectedId: number | null }>(() => ({ selectedId: null }));
}
