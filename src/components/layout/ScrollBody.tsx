import { useCallback, useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layoutStyles, SPACING } from '@/theme';
import { TOAST_CLEARANCE } from '../overlays/Toast';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';

interface ScrollBodyProps {
  onScroll?: (offset: number) => void;
}

/** The scrolling content of a screen whose length is bounded. Long lists use `PanelList`. */
export function ScrollBody({ onScroll, children }: PropsWithChildren<ScrollBodyProps>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollToView, contentRef, viewportProps } = useScrollToView(
    useCallback((y) => scrollViewRef.current?.scrollTo({ y }), []),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      {...viewportProps}
      onScroll={(event) => {
        viewportProps.onScroll(event);
        onScroll?.(event.nativeEvent.contentOffset.y);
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
