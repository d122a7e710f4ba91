import { memo, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { TOAST_CLEARANCE } from '@/components/overlays/Toast';
import type { Roster } from '@/domain/scouts/roster';
import { COMPACT_FONT_SCALE, createStyleHook } from '@/theme';
import { CellRow } from './CellRow';
import { ColumnHeader, getColumnWidth } from './ColumnHeader';
import { DashLegend } from './DashLegend';
import { ROW_HEIGHT, type GridContext } from './gridContext';
import { NameCell } from './NameCell';
import { useLinkedScroll } from './useLinkedScroll';
import { useVisibleRange } from './useVisibleRange';

const NAME_WIDTH_FRACTION = 0.37;
const MAX_NAME_WIDTH = 220;
/** The height of the screen's header, the filters, the column label, the numbers and the footer. */
const CHROME_HEIGHT = 364;

const HORIZONTAL_PROPS = { horizontal: true, bounces: false, scrollEventThrottle: 16 };

interface ChartGridProps {
  context: GridContext;
  scouts: Roster;
  /** A change scrolls to the first row. */
  filterKey: string;
}

/** The names scroll only vertically and the numbers only horizontally, so both stay in view. */
export const ChartGrid = memo(function ChartGrid({ context, scouts, filterKey }: ChartGridProps) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const { chart } = context;
  const nameWidth = Math.min(MAX_NAME_WIDTH, Math.round(width * NAME_WIDTH_FRACTION));
  const columnWidth = getColumnWidth(chart.columns, Math.min(fontScale, COMPACT_FONT_SCALE));
  const rows = useVisibleRange(ROW_HEIGHT, height - CHROME_HEIGHT);
  const columns = useVisibleRange(columnWidth, width - nameWidth);
  const { headerProps, bodyProps } = useLinkedScroll(columns.setScrollOffset);
  const verticalRef = useRef<ScrollView>(null);
  const previousFilterKeyRef = useRef(filterKey);
  useEffect(() => {
    if (filterKey !== previousFilterKeyRef.current)
      verticalRef.current?.scrollTo({ y: 0, animated: false });
    previousFilterKeyRef.current = filterKey;
  }, [filterKey]);

  const mountedScouts = scouts.slice(rows.range.start, rows.range.end);
  const mountedColumns = chart.columns.slice(columns.range.start, columns.range.end);
  const contentWidth = chart.columns.length * columnWidth;
  const headerExtent = { width: contentWidth, paddingLeft: columns.range.start * columnWidth };
  const verticalExtent = {
    height: scouts.length * ROW_HEIGHT + TOAST_CLEARANCE,
    paddingTop: rows.range.start * ROW_HEIGHT,
  };
  return (
    <>
      <View style={styles.header}>
        <View style={[styles.corner, { width: nameWidth }]}>
          {chart.subject.type === 'badge' && <DashLegend />}
        </View>
        <Animated.ScrollView
          {...HORIZONTAL_PROPS}
          {...headerProps}
          showsHorizontalScrollIndicator={false}
        >
          <View style={[styles.row, headerExtent]}>
            {mountedColumns.map((column, offset) => (
              <ColumnHeader
                key={column.id}
                context={context}
                scouts={scouts}
                column={column}
                columnIndex={columns.range.start + offset}
                columnWidth={columnWidth}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </View>
      <ScrollView
        ref={verticalRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => rows.setScrollOffset(nativeEvent.contentOffset.y)}
      >
        <View style={[styles.row, verticalExtent]}>
          {/* Each cell names its scout, so a screen reader skips this column. */}
          <View aria-hidden style={{ width: nameWidth }}>
            {mountedScouts.map((records) => (
              <NameCell key={records.scout.id} chart={chart} records={records} />
            ))}
          </View>
          <Animated.ScrollView {...HORIZONTAL_PROPS} {...bodyProps}>
            <View style={{ width: contentWidth, height: mountedScouts.length * ROW_HEIGHT }}>
              {mountedScouts.map((records) => (
                <CellRow
                  key={records.scout.id}
                  context={context}
                  records={records}
                  columnRange={columns.range}
                  columnWidth={columnWidth}
                />
              ))}
              {mountedColumns.map(({ id }, offset) => (
                <View
                  key={id}
                  style={[
                    styles.columnRule,
                    { left: (columns.range.start + offset + 1) * columnWidth - 1 },
                  ]}
                />
              ))}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </>
  );
});

const useStyles = createStyleHook((palette) => ({
  header: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  corner: { justifyContent: 'center', borderRightWidth: 1, borderColor: palette.border },
  columnRule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: palette.border,
  },
  row: { flexDirection: 'row' },
}));
