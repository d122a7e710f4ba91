import {
  EDITION_YEARS,
  findBadge,
  getBadgeEdition,
  getEditionYear,
  hasBadgeRequirements,
  type EditionYear,
  type MeritBadge,
} from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { groupBy } from '../arrays';
import type { CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { RecordOf } from '../records/collections';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { BadgeStart, Scout } from '../records/types';
import type { Roster } from '../scouts/roster';
import { compareStrings } from '../text';
import { computeEditionProgress, type EditionProgress } from './requirementProgress';

export type BadgeRequirementCompletion = RecordOf<'badgeRequirementCompletions'>;

/** A scout's work on one badge: a start record, requirement completions, or both. */
export interface BadgeAttempt {
  scout: Scout;
  badge: MeritBadge;
  start: BadgeStart | undefined;
  /** Null when unknown. Without a start record, the date of the earliest completion. */
  startedOn: CalendarDate | null;
  editionYear: EditionYear;
  /** The live completions of every edition. */
  completionByRequirementId: ReadonlyMap<string, BadgeRequirementCompletion>;
}

export function getDefaultEditionYear(startedOn: CalendarDate | null): EditionYear {
  return startedOn ? getEditionYear(Number(startedOn.slice(0, 4))) : EDITION_YEARS[0];
}

/** Includes the attempts at earned badges. It loads no badge file. */
export const getAttemptByBadgeId = memoizeByReference(
  (records: ScoutRecords): ReadonlyMap<string, BadgeAttempt> => {
    const startByBadgeId = new Map(
      excludeDeleted(records.badgeStarts).map((start) => [start.badgeId, start]),
    );
    const completionsByBadgeId = groupBy(
      excludeDeleted(records.badgeRequirementCompletions),
      (row) => row.badgeId,
    );
    const attemptByBadgeId = new Map<string, BadgeAttempt>();
    for (const badgeId of new Set([...startByBadgeId.keys(), ...completionsByBadgeId.keys()])) {
      const badge = findBadge(badgeId);
      const start = startByBadgeId.get(badgeId);
      const completions = completionsByBadgeId.get(badgeId) ?? [];
      if (!badge) continue;
      const [startedOn = null] = start
        ? [start.startedOn]
        : completions.map((row) => row.completedOn).sort();
      attemptByBadgeId.set(badgeId, {
        scout: records.scout,
        badge,
        start,
        startedOn,
        editionYear: start?.editionYear
          ? getEditionYear(start.editionYear)
          : getDefaultEditionYear(startedOn),
        completionByRequirementId: new Map(completions.map((row) => [row.requirementId, row])),
      });
    }
    return attemptByBadgeId;
  },
);

const compareByBadge = (first: BadgeAttempt, second: BadgeAttempt) =>
  compareStrings(first.badge.name, second.badge.name);

/** Returns the attempts at badges that are not earned, ordered by badge name. */
export const listPartials = memoizeByReference((records: ScoutRecords): readonly BadgeAttempt[] =>
  [...getAttemptByBadgeId(records).values()]
    .filter(({ badge }) => !getBadgeProgress(records).awardByBadgeId.has(badge.id))
    .sort(compareByBadge),
);

export function findPartial(records: ScoutRecords, badgeId: string): BadgeAttempt | undefined {
  return listPartials(records).find(({ badge }) => badge.id === badgeId);
}

/** The keys are ordered by badge name, and each badge's partials as in `roster`. */
export const getPartialsByBadge = memoizeByReference(
  (roster: Roster): ReadonlyMap<MeritBadge, readonly BadgeAttempt[]> =>
    groupBy(roster.flatMap(listPartials).sort(compareByBadge), ({ badge }) => badge),
);

const computeAttemptProgress = memoizeByReference(
  ({ badge, editionYear, completionByRequirementId }: BadgeAttempt) =>
    computeEditionProgress(getBadgeEdition(badge.id, editionYear), completionByRequirementId),
);

/** Returns null for a discontinued badge, whose requirements are not bundled. */
export function getAttemptProgress(attempt: BadgeAttempt): EditionProgress | null {
  return hasBadgeRequirements(attempt.badge.id) ? computeAttemptProgress(attempt) : null;
}
