import type { ReactNode } from 'react';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Roster } from '@/domain/scouts/roster';
import { useRosterFilter } from '@/hooks/useRosterFilter';
import { t } from '@/i18n';
import { PanelList } from '../layout/PanelList';
import { NoScouts } from './NoScouts';
import {
  getFilterControlsHeight,
  NoMatchingScouts,
  RosterFilterControls,
} from './RosterFilterControls';

interface RosterListProps {
  roster: Roster;
  renderRow: (records: ScoutRecords) => ReactNode;
  footer?: ReactNode;
}

/** A scout list with search and patrol chips that fills the body of a screen. */
export function RosterList({ roster, ...listProps }: RosterListProps) {
  const filter = useRosterFilter(roster);
  return (
    <PanelList
      {...listProps}
      sections={[
        { key: 'scouts', data: filter.matchingScouts },
        { key: 'archived', title: t('scouts.archive.label'), data: filter.archivedMatches },
      ]}
      getRowKey={({ scout }) => scout.id}
      minHeaderHeight={getFilterControlsHeight(filter)}
      header={roster.length > 0 && <RosterFilterControls filter={filter} />}
      emptyState={roster.length > 0 ? <NoMatchingScouts filter={filter} /> : <NoScouts />}
    />
  );
}
