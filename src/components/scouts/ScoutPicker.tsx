import { type ReactNode } from 'react';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import type { SelectionStore } from '@/store/selectionStore';
import { SelectableRow, SelectionSummary } from '../forms/SelectionRows';
import { PanelList } from '../layout/PanelList';
import { NoScouts } from './NoScouts';
import { NoMatchingScouts, RosterFilterControls } from './RosterFilterControls';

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
        <SelectableRow
          rowId={records.scout.id}
          title={getFullName(records.scout)}
          selection={selection}
          {...getOption(records)}
        />
      )}
      isHeaderAttached={hasMatches}
      header={
        <>
          {header}
          {roster.length > 0 && <RosterFilterControls filter={filter} />}
          {hasMatches && (
            <SelectionSummary
              listedIds={filter.matchingScouts.map(({ scout }) => scout.id)}
              selection={selection}
            />
          )}
        </>
      }
      footer={footer}
      emptyState={roster.length > 0 ? <NoMatchingScouts filter={filter} /> : <NoScouts />}
    />
  );
}
