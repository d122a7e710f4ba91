import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SelectionStore } from '@/store/selectionStore';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { TextButton } from '../ui/TextButton';
import { CheckboxRow } from './Checkbox';

interface SelectionSummaryProps {
  /** The ids that "Select all" selects. */
  listedIds: readonly string[];
  selection: SelectionStore;
}

export function SelectionSummary({ listedIds, selection }: SelectionSummaryProps) {
  const { t } = useTranslation();
  const { selectedIds, setSelected } = useStore(selection);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));
  return (
    <Panel>
      <ListRow
        title={t('common.selection.selectedCount', { count: selectedIds.size })}
        trailing={
          <TextButton
            label={
              areAllSelected ? t('common.selection.deselectAll') : t('common.selection.selectAll')
            }
            onPress={() => setSelected(listedIds, !areAllSelected)}
          />
        }
      />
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
