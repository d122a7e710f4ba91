import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { layoutStyles, SPACING } from '@/theme';
import { TOAST_CLEARANCE } from '../overlays/Toast';
import { AppText } from '../ui/AppText';
import { PanelRow } from '../ui/Panel';
import { SectionHeader } from '../ui/Section';
import { Stack } from '../ui/Stack';

export interface PanelSection<Row> {
  key: string;
  /** A larger heading above `title` that starts a group of sections. */
  groupTitle?: string;
  title?: string;
  caption?: string;
  data: readonly Row[];
}

interface PanelListProps<Row> {
  /** Sections without rows are omitted. */
  sections: readonly PanelSection<Row>[];
  getRowKey: (row: Row, index: number) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  /** Set when `header` ends with a panel row that the first list row continues. */
  isHeaderAttached?: boolean;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized list of ruled panels that fills the body of a screen. */
export function PanelList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  isHeaderAttached = false,
  footer,
  emptyState,
}: PanelListProps<Row>) {
  const visibleSections = sections.filter((section) => section.data.length > 0);
  return (
    <SectionList<Row, PanelSection<Row>>
      {...LIST_PROPS}
      sections={visibleSections}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <PanelRow isFirst={index === 0 && !isHeaderAttached}>{renderRow(item)}</PanelRow>
      )}
      renderSectionHeader={({ section }) => (
        <Stack style={section.key !== visibleSections[0]?.key && styles.followingBlock}>
          {section.groupTitle ? (
            <AppText role="heading" variant="title" tone="accent">
              {section.groupTitle}
            </AppText>
          ) : null}
          {section.title ? <SectionHeader title={section.title} caption={section.caption} /> : null}
        </Stack>
      )}
      ListHeaderComponent={
        header ? <Stack style={!isHeaderAttached && styles.header}>{header}</Stack> : null
      }
      ListFooterComponent={footer ? <Stack style={styles.followingBlock}>{footer}</Stack> : null}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.screen, paddingBottom: TOAST_CLEARANCE },
  header: { paddingBottom: SPACING.screen },
  followingBlock: { paddingTop: SPACING.section },
});

/** The layout and virtualization settings of every list that fills a screen. */
export const LIST_PROPS = {
  contentContainerStyle: [layoutStyles.contentColumn, styles.content],
  keyboardShouldPersistTaps: 'handled' as const,
  initialNumToRender: 16,
  windowSize: 5,
};
