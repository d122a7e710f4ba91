import { useMemo, useState } from 'react';
import { filterByAttendance, listActivities } from '@/domain/activities/attendance';
import {
  filterByPatrol,
  getArchivedRoster,
  listPatrols,
  searchRoster,
  type Roster,
} from '@/domain/scouts/roster';
import { useTroop } from './useTroop';

/** Holds the search text, patrol filter and attendance filter of a scout list. */
export function useRosterFilter(roster: Roster, initialPatrol: string | null = null) {
  const troop = useTroop();
  const [query, setQuery] = useState('');
  const [chosenPatrol, setPatrol] = useState(initialPatrol);
  const patrols = listPatrols(roster);
  // A patrol ceases to exist when its last scout leaves it.
  const patrol = chosenPatrol !== null && patrols.includes(chosenPatrol) ? chosenPatrol : null;
  const [chosenActivityId, setActivityId] = useState<string | null>(null);
  const chosenActivity = chosenActivityId ? troop.activityById.get(chosenActivityId) : undefined;
  const activity = chosenActivity && !chosenActivity.deleted ? chosenActivity : null;
  const attendees = useMemo(
    () => filterByAttendance(roster, activity?.id ?? null),
    [roster, activity],
  );
  const matchingScouts = useMemo(
    () => searchRoster(filterByPatrol(attendees, patrol), query),
    [attendees, patrol, query],
  );
  const archivedRoster = getArchivedRoster(troop);
  const archivedMatches = useMemo(() => {
    if (query.trim() === '') return [];
    const listedIds = new Set(matchingScouts.map(({ scout }) => scout.id));
    return searchRoster(filterByPatrol(archivedRoster, patrol), query).filter(
      ({ scout }) => !listedIds.has(scout.id),
    );
  }, [archivedRoster, matchingScouts, patrol, query]);

  function clearFilter() {
    setQuery('');
    setPatrol(null);
    setActivityId(null);
  }

  return {
    roster,
    query,
    setQuery,
    patrols,
    patrol,
    setPatrol,
    activities: listActivities(troop.activityById),
    /** When set, only its attendees match. */
    activity,
    setActivityId,
    clearFilter,
    matchingScouts,
    /** The archived scouts outside `roster` that match a non-blank `query`. */
    archivedMatches,
    totalCount: roster.length,
  };
}

export type RosterFilter = ReturnType<typeof useRosterFilter>;
