import { createStore, type StoreApi } from 'zustand/vanilla';

interface SelectionState {
  selectedIds: ReadonlySet<string>;
  setSelected: (ids: readonly string[], isSelected: boolean) => void;
}

/** The selection of a bulk flow. Each row subscribes to its own id, so a tap renders one row. */
export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(initialIds: readonly string[] = []): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    selectedIds: new Set(initialIds),
    setSelected(ids, isSelected) {
      const selectedIds = new Set(get().selectedIds);
      for (const id of ids) {
        if (isSelected) selectedIds.add(id);
        else selectedIds.delete(id);
      }
      set({ selectedIds });
    },
  }));
}
