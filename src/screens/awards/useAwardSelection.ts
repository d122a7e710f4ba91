import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Award } from '@/domain/awards/awards';
import { createSelectionStore } from '@/store/selectionStore';
import { getKey, type AwardTabProps } from './AwardList';

/** Returns a selection of `awards`. An award that leaves the list is deselected. */
export function useAwardSelection(awards: readonly Award[]) {
  const [selection, setSelection] = useState(() => createSelectionStore());
  useEffect(() => {
    const { selectedIds, setSelected } = selection.getState();
    if (selectedIds.size === 0) return;
    const listedKeys = new Set(awards.map(getKey));
    const unlistedKeys = [...selectedIds].filter((key) => !listedKeys.has(key));
    setSelected(unlistedKeys, false);
  }, [awards, selection]);
  return { selection, clearSelection: () => setSelection(createSelectionStore()) };
}

export function useSelectedAwards({ awards, selection }: AwardTabProps): Award[] {
  const { selectedIds } = useStore(selection);
  return awards.filter(({ key }) => selectedIds.has(key));
}
