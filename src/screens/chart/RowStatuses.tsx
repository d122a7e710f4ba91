import { memo } from 'react';
import { View } from 'react-native';
import { CheckMark } from '@/components/ui/RowMarks';
import type { CellStatus } from '@/domain/charts/types';
import { createStyleHook } from '@/theme';
import { ROW_HEIGHT } from './gridContext';
import type { IndexRange } from './useVisibleRange';

/** Adjacent cells that have one status. */
interface StatusRun extends IndexRange {
  status: CellStatus;
}

function listStatusRuns(statuses: readonly CellStatus[], range: IndexRange): StatusRun[] {
  const runs: StatusRun[] = [];
  for (const [offset, status] of statuses.slice(range.start, range.end).entries()) {
    const start = range.start + offset;
    const lastRun = runs.at(-1);
    if (lastRun?.status === status) lastRun.end += 1;
    else runs.push({ status, start, end: start + 1 });
  }
  return runs;
}

interface RowStatusesProps {
  statuses: readonly CellStatus[];
  columnRange: IndexRange;
  columnWidth: number;
}

/** Draws the saved statuses of one scout, with one background for each run and none for open cells. */
export const RowStatuses = memo(function RowStatuses({
  statuses,
  columnRange,
  columnWidth,
}: RowStatusesProps) {
  const styles = useStyles();
  const runs = listStatusRuns(statuses, columnRange).filter(({ status }) => status !== 'open');
  return runs.map(({ status, start, end }) => (
    <View
      key={start}
      style={[
        styles.run,
        status === 'completed' ? styles.completed : styles.unneeded,
        { left: start * columnWidth, width: (end - start) * columnWidth },
      ]}
    >
      {Array.from({ length: end - start }, (_, index) =>
        status === 'completed' ? (
          <CheckMark key={index} isAccent />
        ) : (
          <View key={index} style={styles.dash} />
        ),
      )}
    </View>
  ));
});

const useStyles = createStyleHook((palette) => ({
  run: {
    position: 'absolute',
    height: ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  completed: { backgroundColor: palette.accentSurface },
  unneeded: { backgroundColor: palette.background },
  dash: { width: 10, height: 2, backgroundColor: palette.controlBorder },
}));
