import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowList } from '@/components/layout/RowList';
import { Button } from '@/components/ui/Button';
import { PanelRow } from '@/components/ui/Panel';
import type { AdvancementItem } from '@/domain/advancement/completions';
import { useGridColumnCount } from '@/hooks/ui/useLayout';
import { BadgeCell } from './BadgeCell';
import { listBadgesTabRows, type BadgesTabRow } from './badgeRows';
import { GroupTitleRow, ListSectionHeader } from './ListSectionHeader';
import type { ScoutTabProps } from './tabProps';

export function BadgesTab({ records, listRef, onShowSheet, onAddBadge }: ScoutTabProps) {
  const { t } = useTranslation();
  const columnCount = useGridColumnCount();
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
      rows={listBadgesTabRows(records, columnCount)}
      renderRow={renderRow}
      header={<Button icon={Plus} label={t('scoutDetail.addBadge')} onPress={onAddBadge} />}
    />
  );
}

const styles = StyleSheet.create({ gridRow: { flexDirection: 'row' } });
