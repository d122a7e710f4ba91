import { z } from 'zod';
import { createLookup } from './createLookup';
import badgeData from './meritBadges.json';

const meritBadgeSchema = z.object({
  id: z.string(),
  name: z.string(),
  required: z.boolean(),
  alternativeGroup: z.string().nullable(),
  active: z.boolean(),
  formerName: z.string().nullable(),
});

export type MeritBadge = z.infer<typeof meritBadgeSchema>;

/** In alphabetical order, discontinued badges included. */
export const MERIT_BADGES: readonly MeritBadge[] = z.array(meritBadgeSchema).parse(badgeData);

export const { find: findBadge, get: getBadge } = createLookup(
  'merit badge',
  MERIT_BADGES,
  (badge) => badge.id,
);

/** One Eagle-required slot. Any one of its `badges` fills it. */
export interface EagleSlot {
  id: string;
  badges: readonly MeritBadge[];
}

const requiredBadges = MERIT_BADGES.filter((badge) => badge.required);
const getSlotId = (badge: MeritBadge) => badge.alternativeGroup ?? badge.id;

export const EAGLE_SLOTS: readonly EagleSlot[] = [...new Set(requiredBadges.map(getSlotId))].map(
  (id) => ({ id, badges: requiredBadges.filter((badge) => getSlotId(badge) === id) }),
);

/** Returns the other badges of `badge.alternativeGroup`. */
export function getAlternativeBadges(badge: MeritBadge): MeritBadge[] {
  return requiredBadges.filter(
    (other) => other.id !== badge.id && getSlotId(other) === getSlotId(badge),
  );
}
