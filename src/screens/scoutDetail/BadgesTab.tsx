import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowList, type RowListHandle } from '@/components/layout/RowList';
import { PanelRow } from '@/components/ui/Panel';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { useGridColumnCount } from '@/hooks/ui/useLayout';
import { SIZES } from '@/theme';
import { BadgeCell } from './BadgeCell';
import { findAddedElective, listBadgesTabRows, type BadgesTabRow } from './badgeRows';
import { GroupTitleRow, ListSectionHeader } from './ListSectionHeader';
import { ScoutActions } from './ScoutActions';
import type { ScoutTabProps } from './tabProps';

const MIN_HEIGHT_BY_ROW_TYPE = { sectionHeader: 50, groupTitle: 31, cells: 119 };

export function BadgesTab({ records, onShowSheet, onAddBadge }: ScoutTabProps) {
  const rows = listBadgesTabRows(records, useGridColumnCount());

  const listRef = useRef<RowListHandle>(null);
  const previousRecordsRef = useRef(records);
  useEffect(() => {
    const addedBadge = findAddedElective(previousRecordsRef.current, records);
    previousRecordsRef.current = records;
    const addedRow = rows.find(
      (row) => row.type === 'cells' && row.cells.some(({ badge }) => badge === addedBadge),
    );
    if (addedRow) listRef.current?.scrollToRow(addedRow.key);
  }, [records, rows]);

  const showCompletionSheet = useCallback(
    (item: AdvancementItem) => onShowSheet({ type: 'completion', item }),
    [onShowSheet],
  );

  const renderRow = useCallback(
    (row: BadgesTabRow): ReactElement => {
      switch (row.type) {
        case 'sectionHeader':
          return <ListSectionHeader title={row.title} caption={row.caption} />;
        case 'groupTitle':
          return <GroupTitleRow title={row.title} />;
        case 'cells':
          return (
            <PanelRow style={styles.gridRow}>
              {row.cells.map((cell) => (
                <BadgeCell key={cell.badge.id} {...cell} onPress={showCompletionSheet} />
              ))}
            </PanelRow>
          );
      }
    },
    [showCompletionSheet],
  );

  return (
    <RowList
      ref={listRef}
      rows={rows}
      renderRow={renderRow}
      minHeaderHeight={2 * SIZES.button}
      getMinRowHeight={({ type }) => MIN_HEIGHT_BY_ROW_TYPE[type]}
      header={<ScoutActions scoutId={records.scout.id} onAddBadge={onAddBadge} />}
    />
  );
}

const styles = StyleSheet.create({ gridRow: { flexDirection: 'row' } });
