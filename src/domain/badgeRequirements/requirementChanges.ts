import { flattenTree, type BadgeEdition, type BadgeRequirement } from '@/catalogue';
import { upsertBadgeStart } from '../advancement/badgeStarts';
import { ENTERED } from '../advancement/completions';
import type { CalendarDate } from '../dates';
import { createTombstones, excludeDeleted, upsertItemRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { WritePlan } from '../records/types';
import {
  getAttemptByBadgeId,
  getDefaultEditionYear,
  type BadgeRequirementCompletion,
} from './attempts';
import { computeEditionProgress, getMetIds, listCompletionTargets } from './requirementProgress';

type CompletionFields = Pick<
  BadgeRequirementCompletion,
  'badgeId' | 'requirementId' | 'completedOn' | 'source'
>;

export function createRequirementCompletion(
  records: ScoutRecords,
  fields: CompletionFields,
  now: string,
): BadgeRequirementCompletion {
  return upsertItemRecord('badgeRequirementCompletions', records, { ...ENTERED, ...fields }, now);
}

function getCompletions(records: ScoutRecords, { badgeId }: BadgeEdition) {
  const attempt = getAttemptByBadgeId(records).get(badgeId);
  return new Map(attempt?.completionByRequirementId);
}

/**
 * Writes `rows`. It adds a start record only when their dates would select another edition, because
 * a new start record would win a merge against the real start date on another phone.
 */
function planInEdition(
  records: ScoutRecords,
  edition: BadgeEdition,
  rows: readonly BadgeRequirementCompletion[],
  now: string,
): WritePlan {
  const { badgeId, year: editionYear } = edition;
  const completions = getCompletions(records, edition);
  for (const row of rows) completions.set(row.requirementId, row);
  const [startedOn] = excludeDeleted([...completions.values()])
    .map((row) => row.completedOn)
    .sort();
  const hasStart = getAttemptByBadgeId(records).get(badgeId)?.start !== undefined;
  const badgeStarts =
    !hasStart && startedOn && getDefaultEditionYear(startedOn) !== editionYear
      ? [upsertBadgeStart(records, badgeId, { startedOn, editionYear }, now)]
      : [];
  return { changes: { badgeRequirementCompletions: rows, badgeStarts } };
}

/** Completes `requirement` whole. Its parts that are already met keep their dates. */
export function planRequirementCompletion(
  records: ScoutRecords,
  edition: BadgeEdition,
  requirement: BadgeRequirement,
  completedOn: CalendarDate,
  now: string,
): WritePlan {
  const progress = computeEditionProgress(edition, getCompletions(records, edition));
  const metIds = getMetIds(progress);
  const fields = { badgeId: edition.badgeId, completedOn, source: 'individual' } as const;
  const rows = listCompletionTargets(requirement)
    .filter(({ id }) => !metIds.has(id))
    .map(({ id }) => createRequirementCompletion(records, { ...fields, requirementId: id }, now));
  return planInEdition(records, edition, rows, now);
}

/** Deletes the completions of `requirement` and of its descendants. */
export function planRequirementReset(
  records: ScoutRecords,
  edition: BadgeEdition,
  requirement: BadgeRequirement,
  now: string,
): WritePlan {
  const completions = getCompletions(records, edition);
  const rows = flattenTree([requirement]).flatMap(({ id }) => completions.get(id) ?? []);
  const tombstones = createTombstones('badgeRequirementCompletions', rows, now);
  return planInEdition(records, edition, tombstones, now);
}
