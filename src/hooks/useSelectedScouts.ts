import { useStore } from 'zustand';
import type { Roster } from '@/domain/scouts/roster';
import type { SelectionStore } from '@/store/selectionStore';

/** Excludes a selected scout who has since left `roster`. */
export function useSelectedScouts(roster: Roster, selection: SelectionStore): Roster {
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  return roster.filter(({ scout }) => selectedIds.has(scout.id));
}
