import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { layoutStyles, SIZES, SPACING } from '@/theme';
import { TOAST_CLEARANCE } from '../overlays/Toast';
import { renderCellContent, RowCell, type CellItem, type RowDescriptor } from './RowCell';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';

const SCROLL_RETRY_DELAY_MS = 80;

export interface RowListHandle {
  /** Does nothing when no row has `key`. */
  scrollToRow: (key: string) => void;
}

interface RowListProps<Row> {
  rows: readonly Row[];
  /** While this function keeps its identity, a row renders again only when one of its fields changes. */
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement | null;
  /** A lower bound of the height of `header`. The first frame omits the rows that it displaces. */
  minHeaderHeight?: number;
  /** A lower bound of a row's height, where it is not `SIZES.row`. */
  getMinRowHeight?: (row: Row) => number;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
  ref?: Ref<RowListHandle>;
}

function countVisibleRows<Row>(
  rows: readonly Row[],
  getHeight: (row: Row) => number,
  availableHeight: number,
): number {
  let offset = 0;
  for (const [index, row] of rows.entries()) {
    if (offset >= availableHeight) return index;
    offset += getHeight(row);
  }
  return rows.length;
}

/**
 * The virtualized list that fills the body of a screen. While it is at the top, which is where it
 * opens and where a search changes it, a frame waits only for the rows inside the viewport.
 */
export function RowList<Row extends RowDescriptor>({
  rows,
  renderRow,
  header,
  minHeaderHeight = 0,
  getMinRowHeight = () => SIZES.row,
  footer,
  emptyState,
  ref,
}: RowListProps<Row>) {
  const listRef = useRef<FlatList<CellItem<Row>>>(null);
  const { scrollToView, contentRef, viewportProps } = useScrollToView(
    useCallback((offset) => listRef.current?.scrollToOffset({ offset }), []),
  );
  const [isAtTop, setIsAtTop] = useState(true);
  const availableHeight = useWindowDimensions().height - SIZES.minBarHeight - minHeaderHeight;
  const visibleRowCount = countVisibleRows(rows, getMinRowHeight, availableHeight);
  const items = rows.map((row, index) => ({
    row,
    renderRow,
    isDeferred: isAtTop && index >= visibleRowCount,
  }));

  function scrollToRow(key: string | undefined) {
    const list = listRef.current;
    const index = Array.from(list?.props.data ?? []).findIndex(({ row }) => row.key === key);
    if (index >= 0) list?.scrollToIndex({ index, viewOffset: SPACING.screen });
  }

  useImperativeHandle(ref, () => ({ scrollToRow }));

  return (
    <FlatList<CellItem<Row>>
      ref={listRef}
      {...viewportProps}
      onScroll={(event) => {
        viewportProps.onScroll(event);
        setIsAtTop(event.nativeEvent.contentOffset.y <= 0);
      }}
      data={items}
      keyExtractor={({ row }) => row.key}
      renderItem={renderCellContent}
      CellRendererComponent={RowCell}
      ListHeaderComponent={
        header && (
          <View ref={contentRef}>
            <ScrollToViewContext value={scrollToView}>{header}</ScrollToViewContext>
          </View>
        )
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.max(visibleRowCount, Math.ceil(availableHeight / SIZES.row), 1)}
      // Every mounted row adds to the cost of a keystroke, a save and a navigation.
      windowSize={isAtTop ? 3.5 : 5}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        // A row has no position until it is mounted, and scrolling toward it mounts it.
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollToRow(rows[index]?.key), SCROLL_RETRY_DELAY_MS);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.screen, paddingBottom: TOAST_CLEARANCE },
});

const CONTENT_STYLE = [layoutStyles.contentColumn, styles.content];
