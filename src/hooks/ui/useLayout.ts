import { useContext } from 'react';
import { ScaledWidthContext } from '@/context/LayoutProvider';

const MIN_REGULAR_WIDTH = 360;
const MIN_COLUMNS_WIDTH = 280;

/** True on a small phone or with enlarged text. */
export function useIsCompactLayout(): boolean {
  return useContext(ScaledWidthContext) < MIN_REGULAR_WIDTH;
}

/** True when text is so large that side-by-side content must stack. */
export function useIsStackedLayout(): boolean {
  return useContext(ScaledWidthContext) < MIN_COLUMNS_WIDTH;
}

export function useGridColumnCount(): number {
  const isCompact = useIsCompactLayout();
  if (useIsStackedLayout()) return 1;
  return isCompact ? 2 : 3;
}
