import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppPressable } from '@/components/ui/AppPressable';
import { Deferred } from '@/components/ui/Deferred';
import { CheckMark } from '@/components/ui/RowMarks';
import { getCellId } from '@/domain/charts/chartCells';
import type { ChartColumn } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatRowProgress } from '@/formatting/charts';
import { t } from '@/i18n';
import { createStyleHook } from '@/theme';
import { ROW_HEIGHT, type GridContext } from './gridContext';
import { RowStatuses } from './RowStatuses';
import type { IndexRange } from './useVisibleRange';

const LABEL_BY_STATUS = t('badges.chart.cellStatuses', { returnObjects: true });

interface RowProps {
  context: GridContext;
  records: ScoutRecords;
}

interface CellRowProps extends RowProps {
  columnWidth: number;
  columnRange: IndexRange;
}

/** The columns of one scout that are within `columnRange`: the saved statuses, under transparent cells. */
export const CellRow = memo(function CellRow(props: CellRowProps) {
  const styles = useStyles();
  const { context, records, columnWidth, columnRange } = props;
  const { statuses } = context.chart.getRow(records);
  return (
    <View style={[styles.row, { width: Math.min(columnRange.end, statuses.length) * columnWidth }]}>
      <RowStatuses statuses={statuses} columnRange={columnRange} columnWidth={columnWidth} />
      <Deferred>
        <Cells {...props} />
      </Deferred>
    </View>
  );
});

/** The first cell is always mounted, so that a screen reader enters each row at its start. */
function Cells({ context, records, columnWidth, columnRange: { start, end } }: CellRowProps) {
  const { chart, selection } = context;
  const progressText = formatRowProgress(chart.getRow(records));
  const cells = chart.columns
    .slice(0, end)
    .map((column, columnIndex) => ({ column, columnIndex }))
    .filter(({ columnIndex }) => columnIndex === 0 || columnIndex >= start);
  const selectionFlags = useStore(
    selection,
    useShallow(({ selectedIds }) =>
      cells.map(({ columnIndex }) => selectedIds.has(getCellId(records.scout.id, columnIndex))),
    ),
  );
  return cells.map((cell, index) => (
    <Cell
      key={cell.column.id}
      {...cell}
      context={context}
      records={records}
      marginLeft={index === 1 ? (cell.columnIndex - 1) * columnWidth : 0}
      isInSelection={selectionFlags[index] ?? false}
      progressText={progressText}
    />
  ));
}

interface CellProps extends RowProps {
  column: ChartColumn;
  columnIndex: number;
  /** The width of the unmounted columns before this one. */
  marginLeft: number;
  isInSelection: boolean;
  progressText: string;
}

const Cell = memo(function Cell({
  context: { chart, selection, activeColumn, onPressCompleted },
  records,
  column,
  columnIndex,
  marginLeft,
  isInSelection,
  progressText,
}: CellProps) {
  const styles = useStyles();
  const cellId = getCellId(records.scout.id, columnIndex);
  const status = chart.getRow(records).statuses[columnIndex] ?? 'open';
  const isOpen = status === 'open';
  const isSelected = isOpen && isInSelection;
  const label = `${getFullName(records.scout)}, ${column.number}`;

  function handlePress() {
    activeColumn.setState({ index: columnIndex });
    if (isOpen) selection.getState().setSelected([cellId], !isSelected);
    if (status === 'completed') onPressCompleted(records, column);
  }

  return (
    <AppPressable
      role={isOpen ? 'checkbox' : 'button'}
      aria-checked={isOpen ? isSelected : undefined}
      aria-label={[label, !isOpen && LABEL_BY_STATUS[status], column.label]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={progressText}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.cell,
        marginLeft > 0 && { marginLeft },

        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {isSelected && <CheckMark />}
    </AppPressable>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: palette.accent },
  pressed: { backgroundColor: palette.border },
}));
