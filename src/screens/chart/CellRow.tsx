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

/**
 * The cells of one scout that are within `columnRange`. The first cell is always mounted, so that a
 * screen reader enters each row at its start.
 */
export const CellRow = memo(function CellRow({
  context,
  records,
  columnWidth,
  columnRange,
}: RowProps & { columnWidth: number; columnRange: IndexRange }) {
  const styles = useStyles();
  const { chart, selection } = context;
  const { start, end } = columnRange;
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
  return (
    <View style={[styles.row, { width: Math.min(end, chart.columns.length) * columnWidth }]}>
      <RowStatuses
        statuses={chart.getRow(records).statuses}
        columnRange={columnRange}
        columnWidth={columnWidth}
      />
      <Deferred>
        {cells.map((cell, index) => (
          <Cell
            key={cell.column.id}
            {...cell}
            context={context}
            records={records}
            marginLeft={index === 1 ? (cell.columnIndex - 1) * columnWidth : 0}
            isInSelection={selectionFlags[index] ?? false}
            progressText={progressText}
          />
        ))}
      </Deferred>
    </View>
  );
});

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
