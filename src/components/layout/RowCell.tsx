import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SIZES } from '@/theme';
import { usePanelRowStyle } from '../ui/Panel';

/** Plain data that describes one row. */
export interface RowDescriptor {
  /** Unique within the list. */
  key: string;
  /** Draws a panel's rules on the list's own cell, which saves a `PanelRow` view in each row. */
  panelPosition?: 'first' | 'following';
}

/** Everything that the content of a cell depends on. */
export interface CellItem<Row> {
  row: Row;
  renderRow: (row: Row) => ReactNode;
  /** Mounts the content in a background render, for a cell below the viewport. */
  isDeferred: boolean;
}

function CellContent<Row>({ item: { row, renderRow } }: { item: CellItem<Row> }) {
  return renderRow(row);
}

export function renderCellContent<Row>({ item }: { item: CellItem<Row> }) {
  return <CellContent item={item} />;
}

function Cell<Row extends RowDescriptor>({
  item: { row, isDeferred },
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<CellItem<Row>>) {
  const panelStyle = usePanelRowStyle(row.panelPosition === 'first');
  const hasContent = useDeferredValue(true, !isDeferred) || !isDeferred;
  const handlers = { onLayout, onFocusCapture };
  if (!hasContent) return <View {...handlers} testID="placeholder" style={styles.placeholder} />;
  return (
    <View {...handlers} style={row.panelPosition && panelStyle}>
      {children}
    </View>
  );
}

/** FlatList passes new `children` on every render, so only `item` is compared. */
export const RowCell = memo(
  Cell,
  ({ item: previous }, { item: next }) =>
    previous.renderRow === next.renderRow &&
    previous.isDeferred === next.isDeferred &&
    shallow(previous.row, next.row),
  // The assertion restores the type parameter, which memo erases.
) as typeof Cell;

const styles = StyleSheet.create({ placeholder: { height: SIZES.row } });
