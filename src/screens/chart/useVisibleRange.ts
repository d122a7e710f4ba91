import { useCallback, useDeferredValue, useMemo, useState } from 'react';

/** The range moves in steps of this many items, so that most scroll events render nothing. */
const STEP_ITEM_COUNT = 3;
const OVERSCAN_ITEM_COUNT = 6;

export interface IndexRange {
  start: number;
  /** Exclusive. It can exceed the item count. */
  end: number;
}

/**
 * Virtualizes one axis of a grid, which a FlatList cannot do for two axes at once. The first frame
 * has only the items in the viewport.
 */
export function useVisibleRange(itemSize: number, viewportSize: number) {
  const [firstIndex, setFirstIndex] = useState(0);
  const overscanCount = useDeferredValue(OVERSCAN_ITEM_COUNT, 0);
  const start = Math.max(0, firstIndex - overscanCount);
  const end = firstIndex + Math.ceil(viewportSize / itemSize) + overscanCount;
  const range = useMemo((): IndexRange => ({ start, end }), [start, end]);
  const setScrollOffset = useCallback(
    (offset: number) =>
      setFirstIndex(Math.round(offset / itemSize / STEP_ITEM_COUNT) * STEP_ITEM_COUNT),
    [itemSize],
  );
  return { range, setScrollOffset };
}
