import { useStore } from 'zustand';
import type { Roster } from '@/domain/scouts/roster';
import type { SendFlow } from './useSendFlow';

/** Excludes a selected scout who was since deleted or merged into another. */
export function useSelectedScouts({ roster, selection }: SendFlow): Roster {
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  return roster.filter(({ scout }) => selectedIds.has(scout.id));
}
