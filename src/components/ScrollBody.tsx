import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layoutStyles, SPACING } from '@/theme';

/** The scrolling content of a screen whose length is bounded. Long lists use `PanelList`. */
export function ScrollBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.screen, gap: SPACING.section },
});
