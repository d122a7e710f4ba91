import { useMemo, useState } from 'react';
import { filterByPatrol, listPatrols, searchRoster, type Roster } from '@/domain/scouts/roster';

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
    totalCount: roster.length,
  };
}

export type RosterFilter = ReturnType<typeof useRosterFilter>;
