import { flattenTree, type BadgeEdition, type BadgeRequirement } from '@/catalogue';
import { upsertBadgeStart } from '../advancement/badgeStarts';
import { ENTERED } from '../advancement/completions';
import { groupBy } from '../arrays';
import type { CalendarDate } from '../dates';
import { createTombstones, excludeDeleted, upsertItemRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { BadgeStart, WritePlan } from '../records/types';
import type { Roster } from '../scouts/roster';
import { compareStrings } from '../text';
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

function getCompletions(records: ScoutRecords, badgeId: string) {
  const attempt = getAttemptByBadgeId(records).get(badgeId);
  return new Map(attempt?.completionByRequirementId);
}

/**
 * Returns the start record that keeps `editionYear` when the dates of `rows` would select another
 * edition. It returns none otherwise, because a new start record would win a merge against the real
 * start date on another phone.
 */
function listEditionStarts(
  records: ScoutRecords,
  { badgeId, year: editionYear }: Pick<BadgeEdition, 'badgeId' | 'year'>,
  rows: readonly BadgeRequirementCompletion[],
  now: string,
): BadgeStart[] {
  const completions = getCompletions(records, badgeId);
  for (const row of rows) completions.set(row.requirementId, row);
  const [startedOn] = excludeDeleted([...completions.values()])
    .map((row) => row.completedOn)
    .sort();
  const hasStart = getAttemptByBadgeId(records).get(badgeId)?.start !== undefined;
  return !hasStart && startedOn && getDefaultEditionYear(startedOn) !== editionYear
    ? [upsertBadgeStart(records, badgeId, { startedOn, editionYear }, now)]
    : [];
}

/** Returns the start records that keep each of `scouts` in the current edition when `rows` are written. */
export function preserveEditions(
  scouts: Roster,
  rows: readonly BadgeRequirementCompletion[],
  now: string,
): BadgeStart[] {
  const rowsByScoutId = groupBy(rows, (row) => row.scoutId);
  return scouts.flatMap((records) => {
    const rowsByBadgeId = groupBy(rowsByScoutId.get(records.scout.id) ?? [], (row) => row.badgeId);
    return [...rowsByBadgeId].flatMap(([badgeId, badgeRows]) => {
      const year = getAttemptByBadgeId(records).get(badgeId)?.editionYear;
      return year ? listEditionStarts(records, { badgeId, year }, badgeRows, now) : [];
    });
  });
}

/** Completes `requirement` whole. Its parts that are already met keep their dates. */
export function planRequirementCompletion(
  records: ScoutRecords,
  edition: BadgeEdition,
  requirement: BadgeRequirement,
  completedOn: CalendarDate,
  now: string,
): WritePlan {
  const progress = computeEditionProgress(edition, getCompletions(records, edition.badgeId));
  const metIds = getMetIds(progress);
  const fields = { badgeId: edition.badgeId, completedOn, source: 'individual' } as const;
  const rows = listCompletionTargets(requirement)
    .filter(({ id }) => !metIds.has(id))
    .map(({ id }) => createRequirementCompletion(records, { ...fields, requirementId: id }, now));
  const badgeStarts = listEditionStarts(records, edition, rows, now);
  return { changes: { badgeRequirementCompletions: rows, badgeStarts } };
}

/** Groups `rows` by the write that made them. Those dated `completedOn` are first, then the latest. */
function groupByWrite(rows: readonly BadgeRequirementCompletion[], completedOn: CalendarDate) {
  const sortedRows = [...rows].sort(
    (first, second) =>
      Number(second.completedOn === completedOn) - Number(first.completedOn === completedOn) ||
      compareStrings(second.updatedAt, first.updatedAt),
  );
  return [...groupBy(sortedRows, (row) => `${row.updatedAt} ${row.completedOn}`).values()];
}

/**
 * Deletes the completions of one write after another until `requirement` is unmet, so that it
 * reverses `planRequirementCompletion` without erasing the parts that were completed separately.
 */
export function planRequirementReset(
  records: ScoutRecords,
  edition: BadgeEdition,
  requirement: BadgeRequirement,
  completedOn: CalendarDate,
  now: string,
): WritePlan {
  const completions = getCompletions(records, edition.badgeId);
  const rows = flattenTree([requirement]).flatMap(({ id }) => completions.get(id) ?? []);
  const tombstones: BadgeRequirementCompletion[] = [];
  for (const writtenRows of groupByWrite(rows, completedOn)) {
    if (!getMetIds(computeEditionProgress(edition, completions)).has(requirement.id)) break;
    for (const { requirementId } of writtenRows) completions.delete(requirementId);
    tombstones.push(...createTombstones('badgeRequirementCompletions', writtenRows, now));
  }
  const badgeStarts = listEditionStarts(records, edition, tombstones, now);
  return { changes: { badgeRequirementCompletions: tombstones, badgeStarts } };
}
