import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '@/i18n';
import type { SelectionStore } from '@/store/selectionStore';
import { createStyleHook, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import type { ListRowProps } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Stack } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';
import { CheckboxRow } from './Checkbox';

interface SelectionSummaryProps {
  /** The ids that "Select all" selects. */
  listedIds: readonly string[];
  selection: SelectionStore;
  /** Defaults to "3 selected". */
  formatSummary?: (selectedCount: number) => string;
}

export function SelectionSummary({ listedIds, selection, formatSummary }: SelectionSummaryProps) {
  const styles = useStyles();
  const { selectedIds, setSelected } = useStore(selection);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));
  return (
    <Panel>
      <View style={styles.summary}>
        <AppText variant="label" style={styles.count}>
          {formatSummary?.(selectedIds.size) ??
            t('common.selection.selectedCount', { count: selectedIds.size })}
        </AppText>
        <Stack direction="row" gap="screen">
          {selectedIds.size > 0 && !areAllSelected && (
            <TextButton
              label={t('common.selection.clear')}
              accessibilityLabel={t('common.selection.clearLabel')}
              onPress={() => setSelected([...selectedIds], false)}
            />
          )}
          <TextButton
            label={
              areAllSelected ? t('common.selection.deselectAll') : t('common.selection.selectAll')
            }
            onPress={() => setSelected(listedIds, !areAllSelected)}
          />
        </Stack>
      </View>
    </Panel>
  );
}

interface SelectableRowProps extends ListRowProps {
  rowId: string;
  selection: SelectionStore;
}

export const SelectableRow = memo(function SelectableRow({
  rowId,
  selection,
  ...rowProps
}: SelectableRowProps) {
  const isSelected = useStore(selection, (state) => state.selectedIds.has(rowId));
  return (
    <CheckboxRow
      {...rowProps}
      isChecked={isSelected}
      onPress={() => selection.getState().setSelected([rowId], !isSelected)}
    />
  );
});

const useStyles = createStyleHook((palette) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.screen,
    paddingHorizontal: SPACING.row,
    backgroundColor: palette.surface,
  },
  count: { flexGrow: 1, paddingVertical: SPACING.small },
}));
