import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/Section';
import { Stack } from '../ui/Stack';
import type { RowDescriptor } from './RowCell';
import { RowList } from './RowList';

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
  /** A lower bound of the height of `header` and of any tabs or footer beside the list. */
  minHeaderHeight?: number;
  /** For rows that are taller than `SIZES.row`. */
  minRowHeight?: number | ((row: Row) => number);
  /** Set when `header` ends with a panel row that the first list row continues. */
  isHeaderAttached?: boolean;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

interface HeadingItem extends Omit<PanelSection<never>, 'data'> {
  type: 'heading';
  isFirst: boolean;
}

type PanelItem<Row> = HeadingItem | (RowDescriptor & { type: 'row'; row: Row });

function listPanelItems<Row>(
  sections: PanelListProps<Row>['sections'],
  getRowKey: PanelListProps<Row>['getRowKey'],
  isHeaderAttached: boolean,
): PanelItem<Row>[] {
  return sections
    .filter(({ data }) => data.length > 0)
    .flatMap(({ key, data, groupTitle, title, caption }, sectionIndex): PanelItem<Row>[] => {
      const isFirst = sectionIndex === 0;
      const rowItems = data.map((row, index): PanelItem<Row> => ({
        type: 'row',
        key: `${key}:${getRowKey(row, index)}`,
        panelPosition: index > 0 || (isFirst && isHeaderAttached) ? 'following' : 'first',
        row,
      }));
      if (isFirst && !groupTitle && !title) return rowItems;
      return [{ type: 'heading', key, groupTitle, title, caption, isFirst }, ...rowItems];
    });
}

function renderHeading({ groupTitle, title, caption, isFirst }: HeadingItem) {
  return (
    <Stack style={!isFirst && styles.followingBlock}>
      {groupTitle ? (
        <AppText role="heading" variant="title" tone="accent">
          {groupTitle}
        </AppText>
      ) : null}
      {title ? <SectionHeader title={title} caption={caption} /> : null}
    </Stack>
  );
}

const getMinHeadingHeight = ({ title, isFirst }: HeadingItem) =>
  (title ? TITLE_HEIGHT : 0) + (isFirst ? 0 : SPACING.section);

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
  const items = useMemo(
    () => listPanelItems(sections, getRowKey, isHeaderAttached),
    [sections, getRowKey, isHeaderAttached],
  );
  const renderItem = useCallback(
    (item: PanelItem<Row>) => (item.type === 'row' ? renderRow(item.row) : renderHeading(item)),
    [renderRow],
  );

  function getMinItemHeight(item: PanelItem<Row>) {
    if (item.type === 'heading') return getMinHeadingHeight(item);
    return typeof minRowHeight === 'number' ? minRowHeight : minRowHeight(item.row);
  }

  return (
    <RowList
      {...listProps}
      rows={items}
      renderRow={renderItem}
      getMinRowHeight={getMinItemHeight}
      header={header ? <Stack style={!isHeaderAttached && styles.header}>{header}</Stack> : null}
      footer={footer ? <Stack style={styles.followingBlock}>{footer}</Stack> : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.screen },
  followingBlock: { paddingTop: SPACING.section },
});
