import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_COLUMNS_WIDTH = 280;

/** The window width divided by the text scale: large text has the effect of a narrow screen. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone or with enlarged text. */
export function useIsCompactLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True when text is so large that side-by-side content must stack. */
export function useIsStackedLayout(): boolean {
  return useScaledWidth() < MIN_COLUMNS_WIDTH;
}

export function useGridColumnCount(): number {
  const isCompact = useIsCompactLayout();
  if (useIsStackedLayout()) return 1;
  return isCompact ? 2 : 3;
}
