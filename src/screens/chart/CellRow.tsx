import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppPressable } from '@/components/ui/AppPressable';
import { CheckMark } from '@/components/ui/RowMarks';
import { getCellId } from '@/domain/charts/chartCells';
import type { ChartColumn } from '@/domain/charts/types';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatRowProgress } from '@/formatting/charts';
import { t } from '@/i18n';
import { createStyleHook } from '@/theme';
import { ROW_HEIGHT, type GridContext } from './gridContext';
import type { IndexRange } from './useVisibleRange';

const LABEL_BY_STATUS = t('badges.chart.cellStatuses', { returnObjects: true });

interface RowProps {
  context: GridContext;
  records: ScoutRecords;
  columnWidth: number;
}

/**
 * The cells of one scout that are within `columnRange`. The first cell is always mounted, so that a
 * screen reader enters each row at its start.
 */
export const CellRow = memo(function CellRow({
  columnRange: { start, end },
  ...rowProps
}: RowProps & { columnRange: IndexRange }) {
  const styles = useStyles();
  const { chart } = rowProps.context;
  const progressText = formatRowProgress(chart.getRow(rowProps.records));
  return (
    <View style={styles.row}>
      {chart.columns.map(
        (column, index) =>
          (index === 0 || (index >= start && index < end)) && (
            <Cell
              key={column.id}
              {...rowProps}
              column={column}
              columnIndex={index}
              progressText={progressText}
            />
          ),
      )}
    </View>
  );
});

interface CellProps extends RowProps {
  column: ChartColumn;
  columnIndex: number;
  progressText: string;
}

const Cell = memo(function Cell({
  context: { chart, selection, activeColumn, onPressCompleted },
  records,
  column,
  columnIndex,
  columnWidth,
  progressText,
}: CellProps) {
  const styles = useStyles();
  const cellId = getCellId(records.scout.id, columnIndex);
  const status = chart.getRow(records).statuses[columnIndex] ?? 'open';
  const isOpen = status === 'open';
  const isSelected = useStore(selection, ({ selectedIds }) => isOpen && selectedIds.has(cellId));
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
        { left: columnIndex * columnWidth, width: columnWidth },
        styles[status],
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {(status === 'completed' || isSelected) && <CheckMark isAccent={!isSelected} />}
      {status === 'unneeded' && <View style={styles.dash} />}
    </AppPressable>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: { height: ROW_HEIGHT },
  cell: {
    position: 'absolute',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  open: { backgroundColor: palette.surface },
  completed: { backgroundColor: palette.accentSurface },
  unneeded: { backgroundColor: palette.background },
  selected: { backgroundColor: palette.accent },
  pressed: { backgroundColor: palette.border },
  dash: { width: 10, height: 2, backgroundColor: palette.controlBorder },
}));
