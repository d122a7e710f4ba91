import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { formatRankAndPatrol } from '@/i18n/formatters';
import type { SelectionStore } from '@/store/selectionStore';
import { CheckboxRow } from './Checkbox';
import { ListRow } from './ListRow';
import { NoScouts } from './NoScouts';
import { Panel } from './Panel';
import { PanelList } from './PanelList';
import { NoMatchingScouts, RosterFilterControls } from './RosterFilterControls';
import { TextButton } from './TextButton';

export interface ScoutOption {
  detail: string;
  /** A disabled row ignores taps. "Select all" still selects it, so it counts as skipped. */
  isDisabled?: boolean;
}

interface ScoutPickerProps {
  roster: Roster;
  selection: SelectionStore;
  getOption?: (records: ScoutRecords) => ScoutOption;
  header?: ReactNode;
  footer?: ReactNode;
}

function getDefaultOption(records: ScoutRecords): ScoutOption {
  return { detail: formatRankAndPatrol(records) };
}

/** The multi-select scout list of every bulk flow. It fills the body of a screen. */
export function ScoutPicker({
  roster,
  selection,
  getOption = getDefaultOption,
  header,
  footer,
}: ScoutPickerProps) {
  const filter = useRosterFilter(roster);
  const hasMatches = filter.matchingScouts.length > 0;
  return (
    <PanelList
      sections={[{ key: 'scouts', data: filter.matchingScouts }]}
      getRowKey={({ scout }) => scout.id}
      renderRow={(records) => (
        <ScoutOptionRow records={records} selection={selection} {...getOption(records)} />
      )}
      isHeaderAttached={hasMatches}
      header={
        <>
          {header}
          {roster.length > 0 && <RosterFilterControls filter={filter} />}
          {hasMatches && (
            <SelectionSummary listedScouts={filter.matchingScouts} selection={selection} />
          )}
        </>
      }
      footer={footer}
      emptyState={roster.length > 0 ? <NoMatchingScouts filter={filter} /> : <NoScouts />}
    />
  );
}

function SelectionSummary({
  listedScouts,
  selection,
}: {
  listedScouts: Roster;
  selection: SelectionStore;
}) {
  const { t } = useTranslation();
  const { selectedIds, setSelected } = useStore(selection);
  const listedIds = listedScouts.map(({ scout }) => scout.id);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));
  return (
    <Panel>
      <ListRow
        title={t('common.scoutPicker.selectedCount', { count: selectedIds.size })}
        trailing={
          <TextButton
            label={
              areAllSelected
                ? t('common.scoutPicker.deselectAll')
                : t('common.scoutPicker.selectAll')
            }
            onPress={() => setSelected(listedIds, !areAllSelected)}
          />
        }
      />
    </Panel>
  );
}

interface ScoutOptionRowProps extends ScoutOption {
  records: ScoutRecords;
  selection: SelectionStore;
}

const ScoutOptionRow = memo(function ScoutOptionRow({
  records: { scout },
  selection,
  ...option
}: ScoutOptionRowProps) {
  const isSelected = useStore(selection, (state) => state.selectedIds.has(scout.id));
  return (
    <CheckboxRow
      {...option}
      title={getFullName(scout)}
      isChecked={isSelected}
      onPress={() => selection.getState().setSelected([scout.id], !isSelected)}
    />
  );
});
