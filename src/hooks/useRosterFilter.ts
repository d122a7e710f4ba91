import { useMemo, useState } from 'react';
import {
  filterByPatrol,
  getArchivedRoster,
  listPatrols,
  searchRoster,
  type Roster,
} from '@/domain/scouts/roster';
import { useTroop } from './useTroop';

/** Holds the search text and patrol filter of a scout list. */
export function useRosterFilter(roster: Roster) {
  const [query, setQuery] = useState('');
  const [chosenPatrol, setPatrol] = useState<string | null>(null);
  const patrols = listPatrols(roster);
  // A patrol ceases to exist when its last scout leaves it.
  const patrol = chosenPatrol !== null && patrols.includes(chosenPatrol) ? chosenPatrol : null;
  const matchingScouts = useMemo(
    () => searchRoster(filterByPatrol(roster, patrol), query),
    [roster, patrol, query],
  );
  const archivedRoster = getArchivedRoster(useTroop());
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
  }

  return {
    query,
    setQuery,
    patrols,
    patrol,
    setPatrol,
    clearFilter,
    matchingScouts,
    /** The archived scouts outside `roster` that match a non-blank `query`. */
    archivedMatches,
    totalCount: roster.length,
  };
}

export type RosterFilter = ReturnType<typeof useRosterFilter>;
