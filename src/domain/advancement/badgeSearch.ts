import { MERIT_BADGES, type MeritBadge } from '@/catalogue';
import { memoizeByReference } from '../memoize';
import { createSearchMatcher, normalizeText } from '../text';

export const ACTIVE_BADGES = MERIT_BADGES.filter((badge) => badge.active);

const getSearchText = memoizeByReference((badge: MeritBadge) =>
  normalizeText(`${badge.name} ${badge.formerName ?? ''}`),
);

/** Matches current and former names. Discontinued badges are returned only for a non-blank `query`. */
export function searchBadges(query: string): readonly MeritBadge[] {
  if (query.trim() === '') return ACTIVE_BADGES;
  const matchesQuery = createSearchMatcher(query);
  return MERIT_BADGES.filter((badge) => matchesQuery(getSearchText(badge)));
}
