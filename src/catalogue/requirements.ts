import { z } from 'zod';
import { createLookup } from './createLookup';
import { rankCodeSchema, RANKS, type RankCode } from './ranks';
import requirementData from './requirements.json';

const requirementSchema = z.object({
  id: z.string(),
  rankCode: rankCodeSchema,
  number: z.string(),
  order: z.int(),
  topic: z.string(),
  label: z.string(),
  /** The tests, counts, items and conditions that `label` omits. */
  details: z.string(),
  kind: z.enum([
    'skill',
    'fitness',
    'spirit',
    'activities',
    'service',
    'tenure',
    'badges',
    'position',
    'project',
    'conference',
    'board_of_review',
  ]),
  /** The quantities that the requirement counts; 0 where it counts none. */
  targets: z.strictObject({
    monthCount: z.int().default(0),
    badgeCount: z.int().default(0),
    requiredBadgeCount: z.int().default(0),
    serviceHours: z.int().default(0),
    conservationHours: z.int().default(0),
    nightCount: z.int().default(0),
    activityCount: z.int().default(0),
    outdoorActivityCount: z.int().default(0),
    overnightActivityCount: z.int().default(0),
  }),
});

export type Requirement = z.infer<typeof requirementSchema>;

/** In handbook order, lowest rank first. */
export const REQUIREMENTS: readonly Requirement[] = z
  .array(requirementSchema)
  .parse(requirementData);

export const { find: findRequirement, get: getRequirement } = createLookup(
  'requirement',
  REQUIREMENTS,
  (requirement) => requirement.id,
);

const requirementsByRankCode = new Map(
  RANKS.map(({ code }) => [code, REQUIREMENTS.filter(({ rankCode }) => rankCode === code)]),
);

export function getRankRequirements(rankCode: RankCode): readonly Requirement[] {
  return requirementsByRankCode.get(rankCode) ?? [];
}

/** Returns the first requirement of `rankCode` that has `kind`. */
export function findRankRequirement(
  rankCode: RankCode,
  kind: Requirement['kind'],
): Requirement | undefined {
  return getRankRequirements(rankCode).find((requirement) => requirement.kind === kind);
}
