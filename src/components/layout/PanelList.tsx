import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { PanelRow } from '../ui/Panel';
import { SectionHeader } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { RowList, type RowListHandle } from './RowList';

const TITLE_HEIGHT = 30;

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
  /** Returns a key that is unique within the row's section. */
  getRowKey: (row: Row, index: number) => string;
  /** While this function keeps its identity, only the rows that changed render again. */
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  /** A lower bound of the height of `header` and of anything pinned above the list. */
  minHeaderHeight?: number;
  /** For rows that are all taller than `SIZES.row`. */
  minRowHeight?: number;
  /** Set when `header` ends with a panel row that the first list row continues. */
  isHeaderAttached?: boolean;
  footer?: ReactNode;
  emptyState?: ReactElement;
  /** `scrollToRow` takes the result of `getPanelRowKey`. */
  ref?: Ref<RowListHandle>;
}

/** One row. The first row of a section also has the section's headings. */
interface PanelItem<Row> extends Omit<PanelSection<Row>, 'data'> {
  row: Row;
  position: 'listStart' | 'sectionStart' | 'following';
}

export const getPanelRowKey = (sectionKey: string, rowKey: string) => `${sectionKey}:${rowKey}`;

function listPanelItems<Row>(
  sections: PanelListProps<Row>['sections'],
  getRowKey: PanelListProps<Row>['getRowKey'],
): PanelItem<Row>[] {
  return sections
    .filter(({ data }) => data.length > 0)
    .flatMap(({ key: sectionKey, data, groupTitle, title, caption }, sectionIndex) =>
      data.map((row, index): PanelItem<Row> => {
        const key = getPanelRowKey(sectionKey, getRowKey(row, index));
        if (index > 0) return { key, row, position: 'following' };
        const position = sectionIndex === 0 ? 'listStart' : 'sectionStart';
        return { key, row, position, groupTitle, title, caption };
      }),
    );
}

/** A virtualized list of ruled panels that fills the body of a screen. */
export function PanelList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  isHeaderAttached = false,
  minRowHeight = SIZES.row,
  footer,
  ...listProps
}: PanelListProps<Row>) {
  const items = useMemo(() => listPanelItems(sections, getRowKey), [sections, getRowKey]);
  const renderItem = useCallback(
    ({ row, position, groupTitle, title, caption }: PanelItem<Row>) => (
      <>
        {position !== 'following' && (
          <Stack style={position === 'sectionStart' && styles.followingBlock}>
            {groupTitle ? (
              <AppText role="heading" variant="title" tone="accent">
                {groupTitle}
              </AppText>
            ) : null}
            {title ? <SectionHeader title={title} caption={caption} /> : null}
          </Stack>
        )}
        <PanelRow isFirst={position !== 'following' && !isHeaderAttached}>
          {renderRow(row)}
        </PanelRow>
      </>
    ),
    [renderRow, isHeaderAttached],
  );
  return (
    <RowList
      {...listProps}
      rows={items}
      renderRow={renderItem}
      getMinRowHeight={({ title, position }) =>
        minRowHeight +
        (title ? TITLE_HEIGHT : 0) +
        (position === 'sectionStart' ? SPACING.section : 0)
      }
      header={header ? <Stack style={!isHeaderAttached && styles.header}>{header}</Stack> : null}
      footer={footer ? <Stack style={styles.followingBlock}>{footer}</Stack> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.screen },
  followingBlock: { paddingTop: SPACING.section },
});
