import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { getNormalizedName } from '../scouts/names';
import { getFullRoster } from '../scouts/roster';
import { normalizeText } from '../text';

export type DuplicatePair = readonly [ScoutRecords, ScoutRecords];

const getNormalizedFirstName = memoizeByReference((scout: Scout) => normalizeText(scout.firstName));

export function getPairKey(pair: DuplicatePair): string {
  return pair
    .map(({ scout }) => scout.id)
    .sort()
    .join();
}

/**
 * Lists the pairs that may be one person: equal member ids, or equal names that no birth date or
 * member id contradicts. A scout without a last name matches by first name.
 */
export const listDuplicatePairs = memoizeByReference((troop: Troop): readonly DuplicatePair[] => {
  const roster = getFullRoster(troop);
  const scoutsByMemberId = groupBy(roster, ({ scout }) => scout.memberId);
  const scoutsByFullName = groupBy(roster, ({ scout }) => getNormalizedName(scout));
  const scoutsByFirstName = groupBy(roster, ({ scout }) => getNormalizedFirstName(scout));

  function listMatches(scout: Scout): ScoutRecords[] {
    const scoutsByName = scout.lastName === null ? scoutsByFirstName : scoutsByFullName;
    const nameMatches = scoutsByName.get(getNormalizedName(scout)) ?? [];
    const memberIdMatches = scout.memberId ? (scoutsByMemberId.get(scout.memberId) ?? []) : [];
    return nameMatches
      .filter((match) => !hasConflictingIdentity(scout, match.scout))
      .concat(memberIdMatches)
      .filter((match) => match.scout !== scout);
  }

  const pairs = roster.flatMap((records) =>
    listMatches(records.scout).map((match): DuplicatePair => [records, match]),
  );
  return [...new Map(pairs.map((pair) => [getPairKey(pair), pair])).values()];
});

function hasConflictingIdentity(first: Scout, second: Scout): boolean {
  return (['birthDate', 'memberId'] as const).some(
    (field) => first[field] !== null && second[field] !== null && first[field] !== second[field],
  );
}
