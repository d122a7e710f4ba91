import { memoizeByReference } from '../memoize';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { createSearchIndex, createSearchMatcher } from '../search';
import { compareStrings } from '../text';
import { compareScouts, getFullName, getNormalizedName, type ScoutName } from './names';
import { getPatrolKey } from './profileFields';

/** Scouts in name order. */
export type Roster = readonly ScoutRecords[];

/** Every scout that is not deleted, archived scouts included. */
export const getFullRoster = memoizeByReference((troop: Troop): Roster =>
  [...troop.recordsByScoutId.values()]
    .filter(({ scout }) => !scout.deleted)
    .sort((first, second) => compareScouts(first.scout, second.scout)),
);

/** The scouts shown in charts, pickers and current lists. */
export const getActiveRoster = memoizeByReference((troop: Troop): Roster =>
  getFullRoster(troop).filter(({ scout }) => scout.archivedOn === null),
);

export const getArchivedRoster = memoizeByReference((troop: Troop): Roster =>
  getFullRoster(troop).filter(({ scout }) => scout.archivedOn !== null),
);

const getScoutPatrolKey = memoizeByReference((scout: Scout) => getPatrolKey(scout.patrol ?? ''));

/** Distinct patrol names, sorted. Spellings that differ only in case or accents are one patrol. */
export const listPatrols = memoizeByReference((roster: Roster): readonly string[] => {
  const patrolByKey = new Map<string, string>();
  for (const { scout } of roster) {
    const key = getScoutPatrolKey(scout);
    if (scout.patrol && !patrolByKey.has(key)) patrolByKey.set(key, scout.patrol);
  }
  return [...patrolByKey]
    .sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey))
    .map(([, patrol]) => patrol);
});

/** A null `patrol` selects every scout. */
export function filterByPatrol(roster: Roster, patrol: string | null): Roster {
  if (patrol === null) return roster;
  const patrolKey = getPatrolKey(patrol);
  return roster.filter(({ scout }) => getScoutPatrolKey(scout) === patrolKey);
}

const getSearchIndex = memoizeByReference((scout: Scout) =>
  createSearchIndex(`${getFullName(scout)} ${scout.nickname ?? ''}`),
);

export function searchRoster(roster: Roster, query: string): Roster {
  if (query === '') return roster;
  const matchesQuery = createSearchMatcher(query);
  return roster.filter(({ scout }) => matchesQuery(getSearchIndex(scout)));
}

export function findScoutByName(roster: Roster, name: ScoutName): Scout | undefined {
  return roster.find(({ scout }) => getNormalizedName(scout) === getNormalizedName(name))?.scout;
}
