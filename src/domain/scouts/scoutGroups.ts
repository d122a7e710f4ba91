import { RANKS, type RankCode } from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import { getAge, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import { compareStrings } from '../text';
import type { Roster } from './roster';

const PROGRAM_AGES = [11, 12, 13, 14, 15, 16, 17];

export const GROUP_DIMENSIONS = ['rank', 'age', 'badge'] as const;
export type GroupDimension = (typeof GROUP_DIMENSIONS)[number];

/** A null `value` selects scouts with no rank, or with no birth date. */
export type ScoutFilter =
  | { dimension: 'rank'; value: RankCode | null }
  | { dimension: 'age'; value: number | null }
  | { dimension: 'badge'; value: string };

export interface ScoutGroup {
  filter: ScoutFilter;
  scouts: Roster;
}

export function getFilterKey({ dimension, value }: ScoutFilter): string {
  return `${dimension}:${value ?? ''}`;
}

function getRankCode(records: ScoutRecords): RankCode | null {
  return getRankProgress(records).currentRank?.code ?? null;
}

function matchesFilter(records: ScoutRecords, filter: ScoutFilter, today: CalendarDate): boolean {
  switch (filter.dimension) {
    case 'rank':
      return getRankCode(records) === filter.value;
    case 'age':
      return getAge(records.scout.birthDate, today) === filter.value;
    case 'badge':
      return getBadgeProgress(records).awardByBadgeId.has(filter.value);
  }
}

/** Returns the scouts that match every one of `filters`. */
export function applyFilters(
  roster: Roster,
  filters: readonly ScoutFilter[],
  today: CalendarDate,
): Roster {
  return roster.filter((records) =>
    filters.every((filter) => matchesFilter(records, filter, today)),
  );
}

export const getHoldersByBadgeId = memoizeByReference(
  (roster: Roster): ReadonlyMap<string, Roster> => {
    const holdersByBadgeId = new Map<string, ScoutRecords[]>();
    for (const records of roster) {
      for (const { badge } of getBadgeProgress(records).awards) {
        const holders = holdersByBadgeId.get(badge.id) ?? [];
        holders.push(records);
        holdersByBadgeId.set(badge.id, holders);
      }
    }
    return holdersByBadgeId;
  },
);

/** One group per rank, empty ones included, after the group with no rank. */
function groupByRank(roster: Roster): ScoutGroup[] {
  const scoutsByRankCode = groupBy(roster, getRankCode);
  return [null, ...RANKS.map((rank) => rank.code)].map((value) => ({
    filter: { dimension: 'rank', value },
    scouts: scoutsByRankCode.get(value) ?? [],
  }));
}

/** Ascending, with unknown age last. A program age between two ages that occur has an empty group. */
function groupByAge(roster: Roster, today: CalendarDate): ScoutGroup[] {
  const scoutsByAge = groupBy(roster, ({ scout }) => getAge(scout.birthDate, today));
  const knownAges = [...scoutsByAge.keys()].filter((age) => age !== null);
  const intermediateAges = PROGRAM_AGES.filter(
    (age) => age > Math.min(...knownAges) && age < Math.max(...knownAges),
  );
  return [...new Set([...scoutsByAge.keys(), ...intermediateAges])]
    .sort((firstAge, secondAge) => (firstAge ?? Infinity) - (secondAge ?? Infinity))
    .map((value) => ({
      filter: { dimension: 'age', value },
      scouts: scoutsByAge.get(value) ?? [],
    }));
}

/** One group per earned badge, descending by holder count. */
function groupByBadge(roster: Roster): ScoutGroup[] {
  return [...getHoldersByBadgeId(roster)]
    .sort(
      ([firstId, firstHolders], [secondId, secondHolders]) =>
        secondHolders.length - firstHolders.length || compareStrings(firstId, secondId),
    )
    .map(([value, scouts]) => ({ filter: { dimension: 'badge', value }, scouts }));
}

export function groupScouts(
  roster: Roster,
  dimension: GroupDimension,
  today: CalendarDate,
): ScoutGroup[] {
  if (dimension === 'age') return groupByAge(roster, today);
  return dimension === 'rank' ? groupByRank(roster) : groupByBadge(roster);
}

export function listNonEmptyGroups(
  roster: Roster,
  dimension: GroupDimension,
  today: CalendarDate,
): ScoutGroup[] {
  return groupScouts(roster, dimension, today).filter((group) => group.scouts.length > 0);
}

export function countAwards(roster: Roster) {
  return {
    rankCount: roster.reduce((count, records) => count + getRankProgress(records).awards.length, 0),
    badgeCount: roster.reduce(
      (count, records) => count + getBadgeProgress(records).awards.length,
      0,
    ),
  };
}
