import { createContext, useCallback, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, View } from 'react-native';
import { SPACING } from '@/theme';

/** Scrolls a descendant of the enclosing scroll view into its viewport. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

/**
 * Creates the value of `ScrollToViewContext`. Spread `viewportProps` on the scroll view, and attach
 * `contentRef` to the first view of its content.
 */
export function useScrollToView(scrollToOffset: (offset: number) => void) {
  const contentRef = useRef<View>(null);
  const lastTargetRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToView = useCallback(
    (view: View | null) => {
      lastTargetRef.current = view;
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + SPACING.screen - viewport.height;
        const maxOffset = Math.max(top - SPACING.screen, 0);
        const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
        // Scroll events are throttled, so an equal `viewport.offset` can be out of date.
        scrollToOffset(offset);
      });
    },
    [scrollToOffset],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isKeyboardOpening = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    // iOS does not keep a focused multiline input above the keyboard by itself.
    if (isKeyboardOpening) scrollToView(lastTargetRef.current);
  }

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return {
    scrollToView,
    contentRef,
    viewportProps: { onLayout: handleLayout, onScroll: handleScroll },
  };
}
