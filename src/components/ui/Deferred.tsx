import { useDeferredValue, type PropsWithChildren } from 'react';
import { View } from 'react-native';

interface DeferredProps {
  /** The height to reserve until `children` mount. */
  placeholderHeight?: number;
}

/**
 * Mounts `children` in a background render, which neither delays the current frame nor blocks the
 * next input. For content that is decorative or outside the viewport.
 */
export function Deferred({ placeholderHeight, children }: PropsWithChildren<DeferredProps>) {
  const isMounted = useDeferredValue(true, false);
  if (isMounted) return children;
  return placeholderHeight ? (
    <View testID="placeholder" style={{ height: placeholderHeight }} />
  ) : null;
}
