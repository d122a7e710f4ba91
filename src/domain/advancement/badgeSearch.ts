import { MERIT_BADGES, type MeritBadge } from '@/catalogue';
import { memoizeByReference } from '../memoize';
import { createSearchIndex, createSearchMatcher } from '../search';

export const ACTIVE_BADGES = MERIT_BADGES.filter((badge) => badge.active);

const joinNames = (badge: MeritBadge) => `${badge.formerName ?? ''} ${badge.name}`;

const getNameIndex = memoizeByReference((badge: MeritBadge) => createSearchIndex(joinNames(badge)));

const getSuffixedNameIndex = memoizeByReference((badge: MeritBadge) =>
  createSearchIndex(`${joinNames(badge)} merit badges MB`),
);

/** Matches current and former names. Discontinued badges are returned only for a non-blank `query`. */
export function searchBadges(query: string): readonly MeritBadge[] {
  if (query.trim() === '') return ACTIVE_BADGES;
  const matchesQuery = createSearchMatcher(query);
  const nameMatches = MERIT_BADGES.filter((badge) => matchesQuery(getNameIndex(badge)));
  if (nameMatches.length > 0) return nameMatches;
  // Every badge has the suffix, so searching it first would make "me" match them all.
  return MERIT_BADGES.filter((badge) => matchesQuery(getSuffixedNameIndex(badge)));
}
