import { memo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { listOpenCellIds } from '@/domain/charts/chartCells';
import type { ChartColumn } from '@/domain/charts/types';
import type { Roster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, createStyleHook, SIZES, SPACING } from '@/theme';
import type { GridContext } from './gridContext';

const MAX_SINGLE_LINE_LENGTH = 5;
const CHARACTER_WIDTH = 7;

/** A long number has its last level on a second line. */
function splitNumber({ number }: ChartColumn): string[] {
  const index = number.lastIndexOf('(');
  if (number.length <= MAX_SINGLE_LINE_LENGTH || index < 0) return [number];
  return [number.slice(0, index), number.slice(index)];
}

/** Returns the width at which every number of `columns` fits. */
export function getColumnWidth(columns: readonly ChartColumn[], fontScale: number): number {
  const characterCount = Math.max(...columns.flatMap(splitNumber).map(({ length }) => length));
  const textWidth = Math.ceil(characterCount * CHARACTER_WIDTH * fontScale);
  return Math.max(SIZES.touchTarget, textWidth + SPACING.small);
}

interface ColumnHeaderProps {
  context: GridContext;
  /** The listed scouts, whose open cells a tap selects or deselects. */
  scouts: Roster;
  column: ChartColumn;
  columnIndex: number;
  columnWidth: number;
}

export const ColumnHeader = memo(function ColumnHeader({
  context: { chart, selection, activeColumn },
  scouts,
  column,
  columnIndex,
  columnWidth,
}: ColumnHeaderProps) {
  const styles = useStyles();
  const isActive = useStore(activeColumn, ({ index }) => index === columnIndex);

  function toggleColumn() {
    const { selectedIds, setSelected } = selection.getState();
    const cellIds = listOpenCellIds(chart, scouts, columnIndex);
    const isSelected = cellIds.some((cellId) => !selectedIds.has(cellId));
    setSelected(cellIds, isSelected);
    activeColumn.setState({ index: columnIndex });
    AccessibilityInfo.announceForAccessibility(
      t('common.selection.selectedCount', { count: isSelected ? cellIds.length : 0 }),
    );
  }

  return (
    <AppPressable
      role="button"
      aria-label={t('badges.chart.columnLabel', { number: column.number, label: column.label })}
      onPress={toggleColumn}
      style={({ pressed }) => [styles.header, { width: columnWidth }, pressed && styles.pressed]}
    >
      <AppText
        variant="smallLabel"
        tone={isActive ? 'accent' : 'default'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={isActive && styles.activeNumber}
      >
        {splitNumber(column).join('\n')}
      </AppText>
    </AppPressable>
  );
});

const useStyles = createStyleHook((palette) => ({
  header: {
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: palette.border,
  },
  pressed: { backgroundColor: palette.accentSurface },
  activeNumber: { textDecorationLine: 'underline' },
}));
