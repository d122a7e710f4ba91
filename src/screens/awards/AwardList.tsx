import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CheckboxRow } from '@/components/forms/Checkbox';
import { SelectionSummary } from '@/components/forms/SelectionRows';
import { PanelList } from '@/components/layout/PanelList';
import type { ListRowProps } from '@/components/ui/ListRow';
import type { AwardGroup } from '@/domain/awards/awardGroups';
import type { Award } from '@/domain/awards/awards';
import type { SelectionStore } from '@/store/selectionStore';

/** The tabs, a notice or a field, and the selection summary. */
export const MIN_HEADER_HEIGHT = 190;

export interface AwardTabProps {
  awards: readonly Award[];
  /** Holds award keys. */
  selection: SelectionStore;
}

interface AwardListProps extends AwardTabProps {
  groups: readonly AwardGroup[];
  renderHeading: (group: AwardGroup, selection: SelectionStore) => ReactNode;
  renderAward: (award: Award, selection: SelectionStore) => ReactNode;
  header: ReactNode;
  emptyState: ReactElement;
}

export const getKey = ({ key }: Award | AwardGroup) => key;

/** One panel for each group: its heading, then its awards. */
export function AwardList({
  awards,
  selection,
  groups,
  renderHeading,
  renderAward,
  header,
  emptyState,
}: AwardListProps) {
  const sections = useMemo(
    () => groups.map((group) => ({ key: group.key, data: [group, ...group.awards] })),
    [groups],
  );
  const renderRow = useCallback(
    (row: Award | AwardGroup) =>
      'awards' in row ? renderHeading(row, selection) : renderAward(row, selection),
    [renderAward, renderHeading, selection],
  );
  return (
    <PanelList
      sections={sections}
      getRowKey={getKey}
      renderRow={renderRow}
      minHeaderHeight={MIN_HEADER_HEIGHT}
      emptyState={emptyState}
      header={
        header && (
          <>
            {header}
            {awards.length > 0 && (
              <SelectionSummary listedIds={awards.map(getKey)} selection={selection} />
            )}
          </>
        )
      }
    />
  );
}

/** A checkbox that selects all of `awards`. */
export function GroupCheckboxRow({ awards, selection, ...rowProps }: AwardTabProps & ListRowProps) {
  const isChecked = useStore(selection, ({ selectedIds }) =>
    awards.every(({ key }) => selectedIds.has(key)),
  );
  return (
    <CheckboxRow
      {...rowProps}
      isChecked={isChecked}
      onPress={() => selection.getState().setSelected(awards.map(getKey), !isChecked)}
    />
  );
}
