import { createContext, useCallback, useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { layoutStyles, SPACING } from '@/theme';
import { TOAST_CLEARANCE } from '../overlays/Toast';

/** Scrolls a descendant of the enclosing `ScrollBody` into its viewport. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

/** The scrolling content of a screen whose length is bounded. Long lists use `PanelList`. */
export function ScrollBody({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastTargetRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToView = useCallback((view: View | null) => {
    lastTargetRef.current = view;
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.screen - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top - SPACING.screen);
      if (offset !== viewport.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isKeyboardOpening = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    // iOS does not keep a focused multiline input above the keyboard by itself.
    if (isKeyboardOpening) scrollToView(lastTargetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} style={[layoutStyles.contentColumn, styles.content]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.screen, paddingBottom: TOAST_CLEARANCE, gap: SPACING.section },
});
