import { createStore } from 'zustand/vanilla';
import type { ScoutFilter } from '@/domain/scouts/scoutGroups';

interface FilterState {
  filters: readonly ScoutFilter[];
  addFilter: (filter: ScoutFilter) => void;
  removeFilter: (filter: ScoutFilter) => void;
  clearFilters: () => void;
}

/** The active filters of one filtered scout list. */
export function createFilterStore(initialFilter: ScoutFilter) {
  return createStore<FilterState>((set) => ({
    filters: [initialFilter],
    addFilter: (filter) => set(({ filters }) => ({ filters: [...filters, filter] })),
    removeFilter: (filter) =>
      set(({ filters }) => ({ filters: filters.filter((other) => other !== filter) })),
    clearFilters: () => set({ filters: [] }),
  }));
}
